import { expect, test } from 'vitest';
import { LeftToServer } from '@/cards/core/left-to-server';
import { seriesContext, testHistory } from '@/cards/kit/series/testing';
import { drawCard, nodesOf, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { uptimeCard } from './uptime-card';

const entities = [testEntity('sensor.link', 'up', { friendly_name: 'Link' })];
const history = testHistory([
  [3, 'up'],
  [2.5, 'down'],
  [1, 'up'],
]);
const color = { ok: '#00ff00', ko: '#ff0000', half: '#ffff00', none: '#888888' };
const resolve = (config = {}) =>
  uptimeCard(
    {
      type: 'custom:uptime-card',
      entity: 'sensor.link',
      ok: 'up',
      hours_to_show: 4,
      bar: { amount: 4 },
      color,
      ...config,
    },
    seriesContext({ entities }, { 'history/sensor.link': history }),
  );
const bars = (config?) =>
  nodesOf(drawCard(resolve(config), 364), 'box')
    .slice(-4)
    .map(({ fill }) => fill);

test('each bar tells whether its period was unknown, partly down, down or up', () => {
  expect(bars()).toEqual([color.none, color.half, color.ko, color.ok]);
  expect(bars({ severity: 50 })[1]).toBe(color.ko);
});

test('the footer has the share of the whole time that it was up', () => {
  const texts = textsOf(drawCard(resolve({ alias: { ok: 'Online' } }), 364));
  expect(texts).toEqual(['Link', 'Online', '4 hours ago', '37.5%', 'now']);
});

test('a script makes a placeholder only in a text that is shown', () => {
  const status_template = '[[[ return 1 ]]]';
  expect(() => resolve({ status_template })).toThrow(LeftToServer);
  expect(resolve({ status_template, show: { status: false } }).drawn).toBeUndefined();
});

test('a time of which nothing is known has no share of uptime', () => {
  expect(textsOf(drawCard(resolve({ ok: undefined }), 364))).toContain('—');
});
