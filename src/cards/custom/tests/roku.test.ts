import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { shown } from './testing';

const entities = [testEntity('media_player.den', 'playing', { friendly_name: 'Den', app_name: 'News' })];
const roku = (config = {}) =>
  shown({ type: 'custom:roku-card', entity: 'media_player.den', ...config }, { entities });
const commands = (config) => roku(config).taps.flatMap(({ data }) => data?.command ?? []);

test("a key sends its command to the remote of the player's name", () => {
  expect(roku().texts).toEqual(['Den', 'News']);
  expect(roku().taps.find(({ data }) => data?.command === 'up')).toMatchObject({
    service: 'send_command',
    target: { entity_id: 'remote.den' },
  });
});

test('only a TV has volume and power, and a key can be hidden', () => {
  const added = commands({ tv: true, volume_mute: { show: false } }).slice(commands({}).length);
  expect(added).toEqual(['volume_down', 'volume_up', 'power']);
});

test("an app is chosen as the source, and a key's own action wins", () => {
  const home = { tap_action: { action: 'call-service', service: 'script.tv_home' } };
  const { taps, texts } = roku({ apps: [{ app: 'Films' }], home });
  expect(texts).toContain('Films');
  expect(taps.filter(({ service }) => ['tv_home', 'select_source'].includes(service))).toMatchObject([
    { service: 'tv_home' },
    { data: { source: 'Films' }, target: { entity_id: 'media_player.den' } },
  ]);
  expect(commands({ home })).not.toContain('home');
});
