import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { nodesOf, TEST_NOW, testEntity } from '@/cards/testing';

const inMinutes = (minutes) => new Date(TEST_NOW + minutes * 60_000).toISOString();
// Each last changed five minutes ago.
const entities = [
  testEntity('timer.tea', 'active', { duration: '0:10:00', finishes_at: inMinutes(2) }),
  testEntity('switch.hose', 'on', { start_time: inMinutes(-10), end_time: inMinutes(30) }),
  testEntity('switch.fan', 'on'),
  testEntity('switch.pump', 'off', { end_time: inMinutes(30) }),
  testEntity('timer.egg', 'paused', { remaining: '0:04:00' }),
  testEntity('sensor.lawn', 'waiting', { start_time: inMinutes(60) }),
  testEntity('script.airing', 'on', { last_action: 'delay 0:20:00' }),
  testEntity('sensor.minutes_left', '75'),
];
const bar = (config) => shown({ type: 'custom:timer-bar-card', ...config }, { entities });

test.each([
  [{ entity: 'timer.tea' }, '2:00'],
  [{ entity: 'switch.hose' }, '30:00'],
  [{ entities: ['switch.fan'], duration: { fixed: '0:20:00' } }, '15:00'],
  [{ entity: 'switch.fan', remain_time: { entity: 'sensor.minutes_left', units: 'minutes' } }, '1:15:00'],
  [{ entity: 'switch.fan', duration: { fixed: '0:01:00' } }, 'On'],
  [{ entity: 'switch.hose', remain_time: { fixed: '0:05:00' } }, '30:00'],
  [{ entity: 'switch.pump', state: { fixed: 'active' } }, '30:00'],
  [{ entity: 'switch.hose', state: { fixed: 'idle' } }, 'Idle'],
  [{ entity: 'switch.pump' }, 'Off'],
  [{ entity: 'switch.pump', guess_mode: true }, '30:00'],
  [{ entity: 'switch.fan', duration: { script: 'script.airing' } }, '15:00'],
  [{ entity: 'timer.egg' }, 'Paused · 4:00'],
  [{ entity: 'sensor.lawn' }, 'Waiting · 13:00'],
  [{ entity: 'switch.pump', translations: { off: 'Resting' } }, 'Resting'],
  [{ entity: 'switch.hose', format: 'h' }, '1'],
  [{ entity: 'switch.hose', resolution: 'minutes' }, '30'],
  [{ entity: 'switch.fan', duration: { fixed: '1:09:30' }, resolution: 'automatic' }, '1:05'],
])('%j shows %s', (config, time) => {
  expect(bar(config).texts.at(-1)).toBe(time);
});

test.each([
  [false, 0.25],
  [true, 0.75],
])('with invert: %s the bar is filled to %s', (invert, share) => {
  const [track, fill] = nodesOf(bar({ entity: 'switch.hose', invert }).nodes, 'box').slice(-2);
  expect(fill.width / track.width).toBeCloseTo(share);
});

test.each([
  [
    { entities: ['timer.egg', 'switch.pump', 'timer.tea'], filter: true },
    ['tea', '2:00', 'egg', 'Paused · 4:00'],
  ],
  [{ entities: ['switch.pump'], filter: true }, []],
  [{ entities: ['switch.pump'], filter: true, show_empty: 'None' }, ['None']],
  [{ entities: ['timer.tea'], name: 'Timers', header_entity: 'switch.fan' }, ['fan', 'On', 'tea', '2:00']],
  [{ entity: 'timer.tea', layout: 'hide_name' }, ['2:00']],
])('%j lists %j', (config, texts) => {
  expect(bar(config).texts).toEqual(texts);
});

test('a running timer has its active_icon', () => {
  const iconOf = (entity) =>
    nodesOf(bar({ entity, icon: 'mdi:water-outline', active_icon: 'mdi:water' }).nodes, 'icon')[0].name;
  expect(['timer.tea', 'switch.pump'].map(iconOf)).toEqual(['water', 'water-outline']);
});

test.each([
  { format: '%perc%' },
  { modifications: [{ elapsed: '50%', format: 'm' }] },
  { debug: true },
  { entity: undefined },
])('%j is left to the server', (config) => {
  expect(bar({ entity: 'timer.tea', ...config }).drawn).toEqual(['placeholder']);
});
