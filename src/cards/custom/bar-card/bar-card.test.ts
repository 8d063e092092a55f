import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { nodesOf, testEntity } from '@/cards/testing';

const entities = [
  testEntity('light.desk', 'on', { brightness: 128 }),
  testEntity('sensor.run', '65', { device_class: 'duration', unit_of_measurement: 'min' }),
  testEntity('sensor.tank', '10.4', { unit_of_measurement: 'L', spare: 3 }),
  testEntity('sensor.pump', 'running'),
];
const bar = (config) => shown({ type: 'custom:bar-card', name: 'A', ...config }, { entities });
const greens = (config) =>
  nodesOf(bar(config).nodes, 'box').filter(({ fill }) => fill?.startsWith('#00ff00'));

test.each([
  [{ entity: 'light.desk', attribute: 'brightness', max: 255 }, '128'],
  [{ entity: 'light.desk', attribute: 'brightness', decimal: 0 }, '128'],
  [{ entity: 'sensor.run', decimal: 0 }, '65 min'],
  [{ entity: 'sensor.run', unit_of_measurement: 'minutes' }, '65 minutes'],
  [{ entity: 'sensor.tank', attribute: 'spare' }, '3 L'],
])('%j reads %s', (config, value) => {
  expect(bar(config).texts).toEqual(['A', value]);
});

test('a state in words fills the bar', () => {
  const [track, fill] = greens({ entity: 'sensor.pump', severity: [{ text: 'running', color: '#00ff00' }] });
  expect(fill?.width).toBe(track.width);
});

test('a severity is chosen by the rounded value', () => {
  const severity = [{ from: 0, to: 10, color: '#00ff00' }];
  expect(greens({ entity: 'sensor.tank', decimal: 0, severity })).not.toEqual([]);
});

test("a bar's severities add to the card's", () => {
  const own = { entity: 'sensor.tank', severity: [{ from: 50, to: 60, color: 'red' }] };
  expect(bar({ entities: [own], severity: [{ from: 0, to: 20, hide: true }] }).texts).toEqual([]);
});

test('the ends are shown on request, and a limit without a number is not taken for 100', () => {
  const tank = { entity: 'sensor.tank', positions: { minmax: 'inside' } };
  expect(bar({ ...tank, max: 20 }).texts).toContain('0 L / 20 L · 10.4 L');
  expect(bar({ entity: 'sensor.tank', max: 'sensor.pump', complementary: true }).texts).toEqual(['A', '—']);
});

test('a reversed bar is left to the server', () => {
  expect(bar({ entities: [{ entity: 'sensor.tank', direction: 'right-reverse' }] }).drawn).toEqual([
    'placeholder',
  ]);
});
