import { expect, test } from 'vitest';
import { seriesContext, testHistory } from '@/cards/kit/series/testing';
import { drawCard, nodesOf, TEST_NOW, testEntity } from '@/cards/testing';
import { lineOf, marksOf } from '@/scene/chart/testing';
import { textsOf } from '@/scene/transform';
import { miniGraphCard } from './mini-graph-card';

const entities = [
  testEntity('sensor.a', '1234.567', { unit_of_measurement: 'W', friendly_name: 'Power' }),
  testEntity('sun.sun', 'up'),
];
const series = {
  'history/sensor.a': testHistory([
    [24, 100],
    [13, 400],
    [3, 1000],
  ]),
  'history/sun.sun': testHistory([
    [24, 'down'],
    [5, 'up'],
  ]),
};
const draw = (config: object) =>
  drawCard(miniGraphCard({ entities: ['sensor.a'], ...config }, seriesContext({ entities }, series)), 500);

test('line width, colour and fill follow the config', () => {
  const paths = (config: object) => marksOf(draw(config)).map(({ path }) => path);
  expect(paths({})).toMatchObject([{ fill: '#ff980026' }, { stroke: '#ff9800', strokeWidth: 5 }]);
  expect(paths({ line_width: 2, line_color: 'red', show: { fill: false } })).toMatchObject([
    { stroke: '#ff0000', strokeWidth: 2 },
  ]);
});

test('the state, its extremes and its mean are scaled and rounded', () => {
  const texts = textsOf(
    draw({ value_factor: -3, decimals: 1, unit: 'kW', show: { extrema: true, average: true } }),
  );
  expect(texts.join(' ')).toBe('Power 1.2 kW 0.1 kW Min · 12:00 0.5 kW Average 1.0 kW Max · 09:00');
});

test('bars take the colour of their threshold', () => {
  const color_thresholds = [{ value: 0, color: '#00ff00' }, '#0000ff', { value: 600, color: '#ff0000' }];
  const marks = marksOf(
    draw({
      show: { graph: 'bar' },
      points_per_hour: 1,
      color_thresholds,
      color_thresholds_transition: 'hard',
    }),
  );
  expect(marks.map(({ path }) => path.fill)).toEqual(['#00ff00', '#0000ff', '#ff0000']);
  expect(marks.flatMap(({ shapes }) => shapes)).toHaveLength(24);
});

test('a state map plots words, and names them on the axis', () => {
  const state_map = [
    { value: 'down', label: 'Night' },
    { value: 'up', label: 'Day' },
  ];
  const nodes = draw({ entities: ['sun.sun'], state_map, show: { labels: true, name: false } });
  const [line] = lineOf(nodes, '#ff9800');
  expect(textsOf(nodes)).toEqual(['Day', 'Day', 'Night']);
  expect(line![0]!.y).toBeGreaterThan(line!.at(-1)!.y);
});

test('the icon can stand beside the state, and a dot before it', () => {
  const top = (config: object) => nodesOf(draw(config), 'icon')[0].y;
  expect(top({ align_icon: 'state' })).toBeGreaterThan(top({}) + 20);
  const fills = (config: object) => nodesOf(draw(config), 'box').map(({ fill }) => fill);
  const marked = { entities: [{ entity: 'sensor.a', color: '#123456', show_indicator: true }] };
  expect(fills({ ...marked, group: true })).toEqual(['#123456']);
  expect(fills(marked)).toHaveLength(2);
});

test('the first entity has the headline, and no other takes its place', () => {
  const sun = { entity: 'sun.sun', show_state: true };
  expect(textsOf(draw({ entities: [{ entity: 'sensor.a', show_state: false }, sun] }))).toContain('1,234.57');
  expect(textsOf(draw({ entities: ['sensor.gone', 'sensor.a'] }))).not.toContain('1,234.57');
});

test('the extremes of a graph by date are those of its days', () => {
  const texts = textsOf(draw({ group_by: 'date', show: { extrema: true } }));
  expect([texts.includes('400'), texts.includes('100')]).toEqual([true, false]);
});

test('a missing entity is named, wherever it is listed', () => {
  expect(textsOf(draw({ entities: ['sensor.a', 'sensor.gone'] }))).toContain('sensor.gone');
});

test('bars keep their places side by side when another widget has renewed one of the series', () => {
  const placesWith = (until: number) => {
    const fetched = { ...series, 'history/sun.sun': testHistory([[25, 500]], until) };
    const config = { entities: ['sensor.a', 'sun.sun'], show: { graph: 'bar' } };
    const marks = marksOf(drawCard(miniGraphCard(config, seriesContext({ entities }, fetched)), 500));
    return marks.flatMap(({ shapes }) => shapes.map(([corner]) => corner!.x));
  };
  expect(placesWith(TEST_NOW)).toHaveLength(24);
  expect(placesWith(TEST_NOW - 30 * 60_000)).toEqual(placesWith(TEST_NOW));
});
