import { expect, test } from 'vitest';
import { servicesOf, shown } from '@/cards/custom/tests/testing';
import { TEST_NOW, testEntity } from '@/cards/testing';

const attributes = {
  friendly_name: 'Den',
  supported_features: 2 ** 19 - 1,
  volume_level: 0.2,
  media_title: 'Song',
  media_duration: 200,
  media_position: 65,
  media_position_updated_at: new Date(TEST_NOW - 10 * 60_000).toISOString(),
};
const player = (config, state = 'paused', more = {}) =>
  shown(
    { type: 'custom:mini-media-player', entity: 'media_player.den', ...config },
    { entities: [testEntity('media_player.den', state, { ...attributes, ...more })] },
  );
const pair = { group_members: ['media_player.den', 'media_player.hall'] };

test.each([
  [{ name: '' }, {}, ['Den', 'Song']],
  [{ hide: { name: true } }, {}, ['Song']],
  [{ hide: { info: true } }, {}, ['Den']],
  [{ hide: { runtime: false, runtime_remaining: false } }, {}, ['Den', '1:05 / 3:20 · −2:15 · Song']],
  [{ hide: { runtime: false } }, { media_position: null }, ['Den', 'Song']],
  [{ hide: { volume_level: false } }, {}, ['Den', '20% · Song']],
  [{ hide: { volume_level: false } }, { volume_level: null }, ['Den', 'Song']],
  [{}, pair, ['Den +1', 'Song']],
  [{ speaker_group: { show_group_count: false } }, pair, ['Den', 'Song']],
])('with %j and %j it reads %j', (config, more, texts) => {
  expect(player(config, 'paused', more).texts).toEqual(texts);
});

test.each([
  [{ idle_view: { after: 5 } }, 'paused', ['media_play', 'turn_off']],
  [{ idle_view: { when_idle: true } }, 'idle', ['turn_off']],
  [{ hide: { controls: true, volume: true, shuffle: false } }, 'playing', ['turn_off']],
  [
    { hide: { controls: true, mute: true, shuffle: false } },
    'playing',
    ['shuffle_set', 'turn_off', 'volume_set'],
  ],
])('with %j, while %s, it offers %j', (config, state, services) => {
  expect(servicesOf(player(config, state))).toEqual(services);
});

test('a player that is off offers its sources', () => {
  expect(servicesOf(player({}, 'off', { source_list: ['Radio', 'Disc'] }))).toContain('select_source');
});

test('buttons that jump from the present position are left to the server', () => {
  expect(player({ hide: { jump: false } }).drawn).toEqual(['placeholder']);
});
