import { expect, test } from 'vitest';
import { seriesContext, testHistory } from '@/cards/kit/series/testing';
import { drawCard, nodesOf, TEST_NOW, testEntity } from '@/cards/testing';
import { lineOf } from '@/scene/chart/testing';
import { textsOf } from '@/scene/transform';
import { HOUR } from '@/time';
import { apexchartsCard } from './apexcharts-card';

// The present is noon on Wednesday 17 June.
const FIRST_OF_JUNE = 16 * 24 + 12;

function draw(
  config,
  series,
  rows,
  { state = '8', attributes = {}, hourly = undefined, entity = 'sensor.a' } = {},
) {
  const entities = [testEntity(entity, state, { friendly_name: 'A', ...attributes })];
  const stored = { [`history/${entity}`]: testHistory(rows), [`statistics/${entity}`]: hourly };
  const card = apexchartsCard(
    { series: [{ entity, ...series }], ...config },
    seriesContext({ entities }, stored),
  );
  return drawCard(card, 364);
}
const headline = (...all: Parameters<typeof draw>) => textsOf(draw(...all))[0];

function hours(ago: number[], values: object) {
  const starts = ago.map((each) => TEST_NOW - each * HOUR);
  return { starts, minutes: starts.map(() => 60), values, from: starts[0], until: TEST_NOW };
}

const thisMonth = { graph_span: '3month', span: { end: 'month' } };
const monthly = { type: 'column', group_by: { func: 'diff', duration: '1month', start_with_last: true } };

test("a month's group begins on its first day", () => {
  const rows = [
    [2000, 100],
    [FIRST_OF_JUNE - 0.1, 107],
  ];
  expect(headline(thisMonth, monthly, rows)).toBe('7');
});

test('what the recorder has purged is read from hourly statistics, and nothing is shown before they come', () => {
  const attributes = { state_class: 'total_increasing' };
  const hourly = hours([FIRST_OF_JUNE + 1, FIRST_OF_JUNE], { state: [100, 104], change: [1, 4] });
  const rows = [
    [48, 110],
    [1, 112],
  ];
  expect(headline(thisMonth, monthly, rows, { attributes, hourly })).toBe('12');
  expect(headline(thisMonth, monthly, rows, { attributes })).toBe('–');
});

test('a group that begins before the span is fetched whole', () => {
  const context = seriesContext({ entities: [testEntity('sensor.a', '1')] }, {});
  const starts = [];
  const read = ({ request: [kind, , range] }) => void (kind === 'history' && starts.push(range.start));
  const series = [{ entity: 'sensor.a', group_by: { func: 'diff', duration: '1month' } }];
  apexchartsCard(
    { graph_span: '2d', span: { end: 'month' }, series },
    { ...context, home: { ...context.home, read } },
  );
  expect(starts[0]).toBe(Date.UTC(2026, 5, 1));
});

test.each([
  [{}, {}],
  [{ span: { offset: '-3h' } }, { offset: '-1d', group_by: { func: 'max', duration: '25min' } }],
  [{ span: { end: 'hour' } }, { group_by: { func: 'avg' } }],
  [{ graph_span: '1h', span: { start: 'minute' } }, {}],
  [{ graph_span: '7d' }, { offset: '-7d', statistics: { type: 'mean' } }],
])('what a chart that moves with the clock asks for can be stored: %j %j', (card, series) => {
  const context = seriesContext({ entities: [testEntity('sensor.a', '1')] }, {});
  function requestsAt(now) {
    const requests = [];
    const home = { ...context.home, read: ({ request }) => void requests.push(request) };
    apexchartsCard({ ...card, series: [{ entity: 'sensor.a', ...series }] }, { ...context, home, now });
    return requests.filter(([kind]) => kind === 'history' || kind === 'statistics');
  }
  expect(requestsAt(TEST_NOW + 4321)).toHaveLength(2);
  expect(requestsAt(TEST_NOW + 4321)).toEqual(requestsAt(TEST_NOW + 5_678_901));
});

const meter = [
  [30, 10],
  [10, 14],
  [6, 1],
  [3, 4],
];

test.each([
  ['increase', '8'],
  ['diff', '-6'],
  ['time_avg', '7.6'],
])('%s over a day on which the meter was reset is %s', (func, value) => {
  const group_by = { func, duration: '1d', start_with_last: true };
  expect(headline({ span: { start: 'day' } }, { group_by }, meter)).toBe(value);
});

test('an entity that has become unavailable has no newest value, grouped or not', () => {
  const rows = [...meter, [2.5, 'unavailable']];
  expect(headline({}, {}, rows)).toBe('–');
  expect(headline({}, { group_by: { func: 'avg' } }, rows)).toBe('–');
  expect(headline({}, { group_by: { func: 'avg', fill: 'zero' } }, [])).toBe('–');
});

test('without a filling, the newest value is that of the last group that has one', () => {
  expect(headline({}, { group_by: { func: 'max', fill: 'null' } }, meter)).toBe('4');
});

test('no group is filled across hours that the statistics lack', () => {
  const hourly = hours([20, 19, 3, 2], { mean: [1, 2, 3, 4] });
  const nodes = draw({}, { statistics: { type: 'mean' }, group_by: { func: 'avg' } }, [], { hourly });
  expect(lineOf(nodes, '#ff9800ff')).toHaveLength(2);
});

test('on and off are a line, and are named in the header and on the axis', () => {
  const rows = [
    [30, 'off'],
    [5, 'on'],
  ];
  const state_map = { true: { label: 'Burning' }, off: { label: 'Idle' } };
  const nodes = draw({}, { state_map }, rows, { entity: 'binary_sensor.a', state: 'on' });
  const [line] = lineOf(nodes, '#ff9800ff');
  expect(line[0].y).toBeGreaterThan(line.at(-1).y);
  expect(textsOf(nodes).slice(0, 4)).toEqual(['Burning', 'A', 'Idle', 'Burning']);
});

test('a precision is kept to the digit, and the unit stands where it is asked to', () => {
  const words = (series) => textsOf(draw({}, { unit: '€', ...series }, meter)).slice(0, 2);
  expect(words({ float_precision: 2 })).toEqual(['4.00', '€']);
  expect(words({ show: { unit: 'before_value' } })).toEqual(['€ 4', 'A']);
  expect(words({ show: { unit: false } })).toEqual(['4', 'A']);
});

test("the extremes of an inverted or stacked series are the series' own", () => {
  const series = { invert: true, float_precision: 2, show: { extremas: 'max' } };
  expect(textsOf(draw({ stacked: true }, series, meter))).toContain('14.00');
});

test('a transform of a known form is followed, but not by the raw state', () => {
  const transform = 'return x / 8;';
  expect(headline({}, { transform }, meter)).toBe('0.5');
  expect(headline({}, { transform, show: { in_header: 'raw' } }, meter)).toBe('8');
  expect(headline({}, { transform, statistics: {} }, [], { hourly: hours([2], { mean: [16] }) })).toBe('2');
});

test('columns can be labelled with their values', () => {
  const series = { type: 'column', float_precision: 2, group_by: { func: 'max', duration: '8h' } };
  const texts = textsOf(draw({}, { ...series, show: { datalabels: true, in_header: false } }, meter));
  expect(texts.filter((each) => each.endsWith('.00'))).toEqual(['10.00', '14.00', '4.00']);
});

test('a week begins on the day that the language says', () => {
  const rows = [
    [200, 0],
    [80, 5],
    [1, 9],
  ];
  const weekly = { group_by: { func: 'diff', duration: '1w', start_with_last: true } };
  expect(headline({ graph_span: '1w', span: { start: 'week' } }, weekly, rows)).toBe('9');
  expect(headline({ graph_span: '1w', span: { start: 'isoWeek' } }, weekly, rows)).toBe('4');
});

test('a missing entity is named, and a pie with an unknown slice has no total', () => {
  const entities = [testEntity('sensor.a', '3'), testEntity('sensor.b', 'unavailable')];
  const texts = (...ids) => {
    const config = {
      chart_type: 'donut',
      header: { show: false },
      series: ids.map((entity) => ({ entity })),
    };
    return textsOf(drawCard(apexchartsCard(config, seriesContext({ entities }, {})), 364));
  };
  expect(texts('sensor.a', 'sensor.gone')).toContain('sensor.gone');
  expect(texts('sensor.a', 'sensor.a')).toContain('6');
  expect(texts('sensor.a', 'sensor.b')).not.toContain('3');
});

test("a series' value in the header has its own action", () => {
  const header_actions = { tap_action: { action: 'navigate', navigation_path: '/energy' } };
  const kinds = (config) =>
    nodesOf(draw(config, { header_actions }, meter), 'tap').map(({ tap }) => tap.kind);
  expect(kinds({})).toEqual(['open', 'navigate']);
  expect(kinds({ header: { disable_actions: true } })).toEqual(['open']);
});
