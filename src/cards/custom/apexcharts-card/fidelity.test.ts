import { expect, test } from 'vitest';
import { lineColor } from '@/cards/kit/series/custom-colors';
import { seriesContext, testHistory } from '@/cards/kit/series/testing';
import { drawCard, nodesOf, testEntity } from '@/cards/testing';
import { contrast } from '@/scene/color';
import { textsOf } from '@/scene/transform';
import { apexchartsCard } from './apexcharts-card';

const entities = [testEntity('sensor.a', '42', { friendly_name: 'A', unit_of_measurement: 'kWh' })];
const header = { show: true, show_states: true };
const today = { span: { start: 'day' } };

/** The header's value, unit and name. The test's present is noon. */
function headline(config, series, rows = [[48, 1]]) {
  const context = seriesContext({ entities }, { 'history/sensor.a': testHistory(rows) });
  const card = apexchartsCard({ header, series: [{ entity: 'sensor.a', ...series }], ...config }, context);
  return textsOf(drawCard(card, 364)).slice(0, 3);
}

test.each(['pie', 'donut', 'radialBar'])(
  'a %s shows the present state, whatever was recorded',
  (chart_type) => {
    expect(headline({ chart_type }, {})[0]).toBe('42');
    expect(headline({ chart_type }, { group_by: { func: 'max' } })[0]).toBe('1');
  },
);

test('a series from another time says so in its name', () => {
  expect(headline({}, { offset: '-1d' })[2]).toBe('A (-1d)');
  expect(headline({}, { offset: '-1d', show: { offset_in_name: false } })[2]).toBe('A');
});

test.each([
  [true, '9'],
  ['before_now', '3'],
  ['after_now', '5'],
])("with in_header %s, yesterday's series reads %s", (in_header, value) => {
  const rows = [
    [36, 0],
    [25, 3],
    [23, 5],
    [13, 9],
  ];
  expect(headline(today, { offset: '-1d', invert: true, show: { in_header } }, rows)[0]).toBe(value);
});

test("the day before the chart is no part of its first day's group", () => {
  const rows = [
    [12, 20],
    [11.99, 0],
    [1, 7],
  ];
  const daily = (group_by) => headline(today, { group_by: { duration: '1d', ...group_by } }, rows)[0];
  expect([daily({ func: 'max' }), daily({ func: 'diff' })]).toEqual(['7', '7']);
  expect(daily({ func: 'max', start_with_last: true })).toBe('20');
});

test('`entities` is another name for `series`', () => {
  expect(headline({ series: undefined, entities: [{ entity: 'sensor.a' }] }, {})).toEqual(['1', 'kWh', 'A']);
});

test("a radial chart's legend tells each share, as its ring does", () => {
  const config = {
    chart_type: 'radialBar',
    layout: 'classic',
    header: { show: false },
    series: [84, 168].map((max) => ({ entity: 'sensor.a', max })),
  };
  expect(textsOf(drawCard(apexchartsCard(config, seriesContext({ entities }, {})), 364))).toEqual([
    'A',
    '50%',
    'A',
    '25%',
  ]);
});

test('a white series and its value show on a white card', () => {
  const context = seriesContext({ entities }, { 'history/sensor.a': testHistory([[48, 1]]) });
  const series = [{ entity: 'sensor.a', color: 'white' }];
  const nodes = drawCard(
    apexchartsCard({ header: { ...header, colorize_states: true }, series }, context),
    364,
  );
  const [value] = nodesOf(nodes, 'text');
  expect(contrast(value.color, context.theme.card)).toBeGreaterThan(2);
  expect(contrast(lineColor(context.theme, 'white'), context.theme.card)).toBeGreaterThan(1.28);
  expect(JSON.stringify(nodes)).toContain(lineColor(context.theme, 'white'));
});
