import { describe, expect, test } from 'vitest';
import { seriesContext, testHistory } from '@/cards/kit/series/testing';
import { fittedToPage } from '@/cards/registry/small-page';
import { drawCard, nodesOf, TEST_NOW, testEntity } from '@/cards/testing';
import { pairs } from '@/libraries/d3-array';
import { axisReader, lineOf, marksOf } from '@/scene/chart/testing';
import { textsOf } from '@/scene/transform';
import { serverConfig } from '@/snapshot/resources/server';
import { HOUR } from '@/time';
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

test('statistics that were kept in another unit are not drawn', () => {
  const keyIn = (unit: string) => {
    const context = seriesContext(
      { entities: [testEntity('sensor.a', '21', { unit_of_measurement: unit })] },
      { 'history/sensor.a': { ...day, from: day.from - 48 * HOUR } },
    );
    historyGraphCard({ entities: ['sensor.a'] }, context);
    return [...context.home.readKeys].find((key) => key.startsWith('statistics/'));
  };
  expect(keyIn('°F')).not.toBe(keyIn('°C'));
});

describe('several charts on pages that are too low for them', () => {
  function cardOn(height: number, more: object = {}) {
    const config = { title: 'Title', entities: ['switch.c', 'sensor.a', 'sensor.b'], ...more };
    const series = Object.fromEntries(config.entities.map((id) => [`history/${id}`, day]));
    const context = { ...seriesContext({ entities }, series), page: { width: 364, height } };
    return fittedToPage(historyGraphCard(config, context)!, historyGraphCard, config, context);
  }

  test.each([80, 112, 162, 250])('at %d dp each lies whole between two breaks that a page spans', (page) => {
    const card = cardOn(page);
    const parts = pairs([0, ...card.breaks!(364), card.height(364)]);
    const nodes = drawCard(card, 364);
    expect(nodesOf(nodes, 'vector')).toHaveLength(3);
    expect(parts.filter(([top, bottom]) => bottom - top > page)).toEqual([]);
    const isCut = ({ y, height }: { y: number; height: number }) =>
      !parts.some(([top, bottom]) => y >= top && y + height <= bottom);
    expect([...nodesOf(nodes, 'vector'), ...nodesOf(nodes, 'text')].filter(isCut)).toEqual([]);
  });

  test('rows are kept only if a page holds them', () => {
    expect([6, 7].map((rows) => cardOn(412, { grid_options: { rows } }).grid?.rows)).toEqual([6, 'auto']);
  });
});

test('it tells loading from an empty past, and needs an entity', () => {
  expect(textsOf(draw({ entities: ['sensor.b'] }, {}))).toEqual(['Loading…']);
  expect(textsOf(draw({ entities: ['sensor.gone'] }, { 'history/sensor.gone': testHistory([]) }))).toContain(
    'No data for this period',
  );
  expect(() => draw({ entities: [] }, {})).toThrow();
});

test('a line that is named after an area which it lacks goes by its own name', () => {
  const entries = [{ entity: 'sensor.a', name: { type: 'area' } }];
  expect(textsOf(draw({ entities: entries }, { 'history/sensor.a': day }))).toContain('a');
});

const drawOne = (entity: ReturnType<typeof testEntity>, history: unknown, more: object = {}) => {
  const context = seriesContext({ entities: [entity] }, { [`history/${entity.entityId}`]: history, ...more });
  return drawCard(historyGraphCard({ entities: [entity.entityId] }, context), 364);
};
const hoursAgoAt = (nodes: ReturnType<typeof draw>, x: number) => {
  const plot = nodesOf(nodes, 'vector')[0]!;
  return Math.round(24 * (1 - (x - plot.x) / plot.width));
};

test('a statistic that stands in for forgotten states counts from the end of its hour', () => {
  const starts = [20, 19].map((hours) => TEST_NOW - hours * HOUR);
  const nodes = drawOne(
    testEntity('sensor.meter', '30', { unit_of_measurement: 'kWh' }),
    { ...testHistory([[10, 30]]), from: TEST_NOW - 24 * HOUR },
    { 'statistics/sensor.meter': { starts, minutes: [60, 60], values: { state: [10, 20] } } },
  );
  const corners = lineOf(nodes, '#4269d080')[0]!;
  const reaches = (value: number) => corners.find(({ y }) => Math.round(axisReader(nodes)(y)) === value)!;
  expect([10, 20].map((value) => hoursAgoAt(nodes, reaches(value).x))).toEqual([19, 18]);
});

test('an entity that is not recorded has its present state since it was set', () => {
  const lastUpdated = new Date(TEST_NOW - 6 * HOUR).toISOString();
  const entity = { ...testEntity('sensor.new', '42', { unit_of_measurement: 'W' }), lastUpdated };
  const nodes = drawOne(entity, { ...testHistory([]), from: TEST_NOW - 24 * HOUR });
  const [first] = lineOf(nodes, '#4269d0')[0]!;
  expect([hoursAgoAt(nodes, first!.x), Math.round(axisReader(nodes)(first!.y))]).toEqual([6, 42]);
});

test('an entity that is gone keeps its recorded line, unit and name', () => {
  const attributes = { unit_of_measurement: ['W', 'W'], friendly_name: ['Kettle', null] };
  const nodes = draw({ entities: ['sensor.gone'] }, { 'history/sensor.gone': { ...day, attributes } });
  expect(lineOf(nodes, '#4269d0')).toHaveLength(1);
  expect(textsOf(nodes)).toEqual(expect.arrayContaining(['W', 'Kettle']));
});

test.each([
  ['device_tracker.a', ['home', 'Gym', 'Work'], ['#4caf50', '#4269d0', '#f4bd4a']],
  ['media_player.a', ['playing', 'paused', 'idle'], ['#03a9f4', '#44c1ff', '#67daff']],
])('the states of %s can be told apart', (entityId, states, colors) => {
  const history = testHistory(states.map((state, at) => [24 - 8 * at, state]));
  const fills = marksOf(drawOne(testEntity(entityId, 'unknown'), history)).map(({ path }) => path.fill);
  expect(fills).toEqual(expect.arrayContaining(colors));
});

test.each([
  ['preheating', 'climate.a', ['heat', 'heat', 'heat'], { hvac_action: ['idle', 'preheating', 'idle'] }],
  ['a fan', 'climate.a', ['auto', 'auto', 'auto'], { hvac_action: ['idle', 'fan', 'idle'] }],
  ['a thermostat without actions', 'climate.a', ['off', 'cool', 'off'], {}],
  ['a humidifier without actions', 'humidifier.a', ['off', 'on', 'off'], {}],
])('the time at work is shaded for %s', (_, entityId, states, actions) => {
  const attributes = { current_temperature: [18, 19, 20], humidity: [40, 50, 60], ...actions };
  const history = { ...testHistory(states.map((state, at) => [24 - 8 * at, state])), attributes };
  const context = seriesContext(
    { entities: [testEntity(entityId, 'off')], resources: [[serverConfig, { temperatureUnit: '°C' }]] },
    { [`history/${entityId}`]: history },
  );
  const nodes = drawCard(historyGraphCard({ entities: [entityId] }, context), 364);
  const shaded = marksOf(nodes)
    .filter(({ path }) => path.fill)
    .flatMap(({ shapes }) => shapes.flat().map(({ x }) => hoursAgoAt(nodes, x)));
  expect(new Set(shaded)).toEqual(new Set([16, 8]));
});
