import { expect, test } from 'vitest';
import { shown } from '../adapters/testing';
import { nodesOf, TEST_NOW, testEntity } from '../testing';

const inMinutes = (minutes) => new Date(TEST_NOW + minutes * 60_000).toISOString();
// Each last changed five minutes ago.
const entities = [
  testEntity('timer.tea', 'active', { duration: '0:10:00', finishes_at: inMinutes(2) }),
  testEntity('switch.hose', 'on', { start_time: inMinutes(-10), end_time: inMinutes(30) }),
  testEntity('switch.fan', 'on'),
  testEntity('switch.pump', 'off', { end_time: inMinutes(30) }),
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
  [{ entity: 'switch.hose', state: { fixed: 'idle' } }, 'On'],
  [{ entity: 'switch.pump' }, 'Off'],
  [{ entity: 'switch.pump', guess_mode: true }, '30:00'],
])('%j shows %s', (config, time) => {
  expect(bar(config).texts.at(-1)).toBe(time);
});

test('the bar shows the time gone', () => {
  const [track, fill] = nodesOf(bar({ entity: 'switch.hose' }).nodes, 'box').slice(-2);
  expect(fill.width / track.width).toBeCloseTo(0.25);
});

test("a duration in a script's configuration is left to the server", () => {
  expect(bar({ entity: 'switch.fan', duration: { script: 'script.airing' } }).drawn).toEqual(['placeholder']);
});
