import { expect, test } from 'vitest';
import { lineOf, marksOf } from '@/scene/chart/testing';
import { textsOf } from '@/scene/transform';
import { HOUR } from '@/snapshot/resources/series/range';
import { seriesContext, testHistory } from '../series/testing';
import { drawCard, nodesOf, TEST_NOW, testEntity } from '../testing';
import { historyGraphCard } from './history-graph';

const entities = [
  testEntity('sensor.a', '21', { unit_of_measurement: '°C', state_class: 'measurement' }),
  testEntity('sensor.b', '40', { unit_of_measurement: '%' }),
  testEntity('switch.c', 'off'),
];
const draw = (config: Record<string, unknown>, series: Record<string, unknown>) =>
  drawCard(historyGraphCard(config, seriesContext({ entities }, series)), 364);
const day = testHistory([
  [24, 20],
  [12, 21],
]);

test('each unit has a chart, and states have a timeline', () => {
  const series = {
    'history/sensor.a': day,
    'history/sensor.b': day,
    'history/switch.c': testHistory([
      [24, 'on'],
      [6, 'off'],
    ]),
  };
  const nodes = draw({ entities: ['sensor.a', 'sensor.b', 'switch.c'] }, series);
  expect(nodesOf(nodes, 'vector')).toHaveLength(3);
  expect(textsOf(nodes)).toEqual(expect.arrayContaining(['°C', '%', 'On', 'Off', '21 °C']));
});

test('a series fetched six hours ago ends there', () => {
  const nodes = draw(
    { entities: ['sensor.a'] },
    { 'history/sensor.a': { ...day, until: TEST_NOW - 6 * HOUR } },
  );
  const plot = nodesOf(nodes, 'vector')[0]!;
  expect((lineOf(nodes, '#4269d0')[0]!.at(-1)!.x - plot.x) / plot.width).toBeCloseTo(0.75, 2);
});

test('an event of a second shows on a timeline', () => {
  const history = testHistory([
    [24, 'off'],
    [6, 'on'],
    [6 - 1 / 3600, 'off'],
  ]);
  const { path, shapes } = marksOf(draw({ entities: ['switch.c'] }, { 'history/switch.c': history })).at(-1)!;
  expect(path.fill).toBe('#ffc107');
  expect(shapes[0]![1]!.x - shapes[0]![0]!.x).toBeCloseTo(1, 1);
});

test('statistics are asked for only where the recorder has forgotten', () => {
  const asksStatistics = (history: unknown) => {
    const context = seriesContext({ entities }, { 'history/sensor.a': history });
    historyGraphCard({ entities: ['sensor.a'] }, context);
    return [...context.home.readKeys].some((key) => key.startsWith('statistics/'));
  };
  expect(asksStatistics(day)).toBe(false);
  expect(asksStatistics({ ...day, from: day.from - 48 * HOUR })).toBe(true);
});

test('it tells loading from an empty past, and needs an entity', () => {
  expect(textsOf(draw({ entities: ['sensor.b'] }, {}))).toEqual(['Loading…']);
  expect(textsOf(draw({ entities: ['sensor.b'] }, { 'history/sensor.b': testHistory([]) }))).toContain(
    'No data for this period',
  );
  expect(() => draw({ entities: [] }, {})).toThrow();
});

test('a line that is named after an area which it lacks goes by its own name', () => {
  const entries = [{ entity: 'sensor.a', name: { type: 'area' } }];
  expect(textsOf(draw({ entities: entries }, { 'history/sensor.a': day }))).toContain('a');
});
