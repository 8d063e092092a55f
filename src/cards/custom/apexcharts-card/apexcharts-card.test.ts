import { expect, test } from 'vitest';
import { isLeftToServer } from '@/cards/core/left-to-server';
import { seriesContext, testHistory } from '@/cards/kit/series/testing';
import { drawCard, nodesOf, TEST_NOW, testEntity, testLocale } from '@/cards/testing';
import * as v from '@/libraries/valibot';
import { axisReader, barValues, lineOf, marksOf } from '@/scene/chart/testing';
import { textsOf } from '@/scene/transform';
import { HOUR } from '@/time';
import { apexchartsCard } from './apexcharts-card';
import { apexSchema } from './config';
import { spanOf } from './span';

const entities = ['a', 'b'].map((name) =>
  testEntity(`sensor.${name}`, '8.88', { unit_of_measurement: 'kWh' }),
);
const stored = {
  'history/sensor.a': testHistory([
    [47, 1],
    [30, 2],
    [20, 3],
    [13, 5],
    [6, 6],
    [1, 9],
  ]),
  'history/sensor.b': testHistory([[48, 3]]),
};
const context = seriesContext({ entities }, stored);
const resolve = (config: object, series: object = {}, dashboard = {}) =>
  apexchartsCard(
    { type: 'custom:apexcharts-card', series: [{ entity: 'sensor.a', ...series }], ...config },
    { ...context, dashboard },
  );
const draw = (...all: Parameters<typeof resolve>) => drawCard(resolve(...all), 364);
function isPlaceholder(...all: Parameters<typeof resolve>) {
  try {
    draw(...all);
    return false;
  } catch (error) {
    return isLeftToServer(error, 'custom:apexcharts-card');
  }
}
const ORANGE = '#ff9800ff';

test.each([
  [{}, { transform: 'return x * x' }],
  [{ all_series_config: { data_generator: 'return []' } }, {}],
  [{ apex_config: { series: 'EVAL:[]' } }, {}],
  [{ apex_config: { chart: { stackType: '100%' } } }, {}],
  [{ config_templates: 'missing' }, {}],
  [{ chart_type: 'timeline' }, {}],
  [{ range_selector: { presets: ['1d'] } }, {}],
  [{ energy_date_selection: true }, {}],
  [{ header: { title: '[[[ return 1 ]]]' } }, {}],
  [{ yaxis: [{ apex_config: { labels: { formatter: 'EVAL:(x) => x / 1000' } } }] }, {}],
  [{ all_series_config: { compare: true } }, {}],
  [{}, { type: 'rangeArea' }],
  [{}, { offset: '-2span' }],
  [{}, { show: { header_stats: ['sum'] } }],
  [{}, { group_by: { func: 'mode' } }],
])('what would change the data makes a placeholder: %j %j', (config, series) => {
  expect(isPlaceholder(config, series)).toBe(true);
});

test("a tooltip's formatter does not", () => {
  expect(draw({ apex_config: { tooltip: { x: { formatter: 'EVAL:() => 1' } } } })).toEqual(draw({}));
});

test('columns group by day, and can be inverted', () => {
  const group_by = { func: 'diff', duration: '1d', start_with_last: true };
  const nodes = draw({ graph_span: '2d', span: { end: 'day' } }, { type: 'column', group_by, invert: true });
  expect(barValues(nodes, ORANGE)).toEqual([expect.closeTo(-4, 1), expect.closeTo(-4, 1)]);
});

test('a line stops at the present in a span that runs on', () => {
  const nodes = draw({ span: { start: 'day' } });
  const plot = nodesOf(nodes, 'vector')[0]!;
  expect((lineOf(nodes, ORANGE)[0]!.at(-1)!.x - plot.x) / plot.width).toBeCloseTo(0.5, 2);
});

test('templates inherit, and a series has the last word', () => {
  const apexcharts_card_templates = {
    base: { all_series_config: { stroke_width: 1, color: 'blue' } },
    titled: { config_templates: 'base', header: { show: true, title: 'Meter', show_states: true } },
    loop: { config_templates: 'loop' },
  };
  const nodes = draw({ config_templates: ['titled'] }, { stroke_width: 3 }, { apexcharts_card_templates });
  expect(textsOf(nodes).slice(0, 4)).toEqual(['Meter', '9', 'kWh', 'a']);
  expect(marksOf(nodes).at(-1)?.path).toMatchObject({ stroke: '#2196f3ff', strokeWidth: 3 });
  expect(isPlaceholder({ config_templates: 'loop' }, {}, { apexcharts_card_templates })).toBe(true);
});

test('the header can show the raw state, or a duration', () => {
  const header = { show: true, show_states: true };
  expect(textsOf(draw({ header }, { show: { in_header: 'raw' } }))[0]).toBe('8.9');
  expect(textsOf(draw({ header }, { show: { as_duration: 'hour' } }))[0]).toBe('9h');
});

test('round charts of groups show the last values', () => {
  const [group_by, header] = [{ func: 'last' }, { show: false }];
  const series = ['sensor.a', 'sensor.b'].map((entity) => ({ entity, group_by }));
  expect(textsOf(draw({ chart_type: 'donut', header, series })).slice(0, 3)).toEqual([
    '75%',
    '25%',
    '12 kWh',
  ]);
  expect(textsOf(draw({ chart_type: 'radialBar', header }, { min: 4, max: 14, group_by }))).toEqual(['50%']);
});

test('a day is midnight to midnight when the clocks change', () => {
  const autumn = {
    ...context,
    now: Date.parse('2026-10-25T12:00Z'),
    locale: { ...testLocale(), timeZone: 'Europe/Berlin' },
  };
  const { start, end } = spanOf(
    autumn,
    v.parse(apexSchema, { series: [{ entity: 'sensor.a' }], span: { start: 'day' } }),
  );
  expect([start, (end - start) / HOUR]).toEqual([Date.parse('2026-10-24T22:00Z'), 25]);
});

test('a script decides nothing in a series that neither the chart nor the header shows', () => {
  const series = [
    { entity: 'sensor.a' },
    { entity: 'sensor.b', transform: 'return 1', show: { in_chart: false } },
  ];
  expect(textsOf(draw({ series, header: { show_states: false } }))).toContain('kWh');
  expect(isPlaceholder({ series })).toBe(true);
});

test("ApexCharts' own colours, strokes and titles are followed, also from lists", () => {
  const apex_config = {
    colors: ['#123456'],
    stroke: { width: [3], dashArray: [6] },
    title: { text: 'Meter' },
  };
  const nodes = draw({
    apex_config,
    header: { show: false },
    yaxis: [{ apex_config: { title: { text: 'Used' } } }],
  });
  expect(marksOf(nodes).at(-1).path).toMatchObject({ stroke: '#123456ff', strokeWidth: 3, dash: [6] });
  expect(textsOf(nodes)).toEqual(expect.arrayContaining(['Meter', 'Used']));
});

test('an annotation is a line at its level, unless that lies beyond the axis', () => {
  const lines = (y: number) =>
    marksOf(draw({ apex_config: { annotations: { yaxis: [{ y, borderColor: '#00ff00' }] } } })).filter(
      ({ path }) => path.stroke === '#00ff00',
    );
  expect([lines(6).length, lines(600).length]).toEqual([1, 0]);
});

test.each(['legend', 'stroke', 'fill'])('a `%s` that is no mapping is left out', (option) => {
  expect(draw({ apex_config: { [option]: false } })).toEqual(draw({}));
});

test('a long name in the header is whole where its neighbours leave room', () => {
  const series = ['Wind speed over five minutes', 'A', 'B'].map((name) => ({ entity: 'sensor.a', name }));
  const nodes = draw({
    header: { show: true, show_states: true },
    series,
    apex_config: { legend: { show: false } },
  });
  expect(nodesOf(nodes, 'text').map(({ text }) => text)).toContain('Wind speed over five minutes');
});

test.each([1, HOUR / 4])('columns stack though their series were fetched %d ms apart', (apart) => {
  const fetched = {
    'history/sensor.a': testHistory([[48, 4]]),
    'history/sensor.b': testHistory([[48, 3]], TEST_NOW - apart),
  };
  const series = ['sensor.a', 'sensor.b'].map((entity) => ({
    entity,
    type: 'column',
    group_by: { func: 'avg', duration: '8h' },
  }));
  const card = apexchartsCard({ stacked: true, series }, seriesContext({ entities }, fetched));
  const nodes = drawCard(card, 364);
  const tops = marksOf(nodes)
    .at(-1)!
    .shapes.map((corners) => Math.round(axisReader(nodes)(Math.min(...corners.map(({ y }) => y)))));
  expect(tops).toEqual([7, 7, 7]);
});
