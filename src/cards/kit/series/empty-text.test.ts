import { expect, test } from 'vitest';
import { historyGraphCard } from '@/cards/built-in/history-graph/history-graph';
import { sensorCard } from '@/cards/built-in/sensor/sensor';
import { apexchartsCard } from '@/cards/custom/apexcharts-card/apexcharts-card';
import { miniGraphCard } from '@/cards/custom/mini-graph-card/mini-graph-card';
import { uptimeCard } from '@/cards/custom/uptime-card/uptime-card';
import { TEST_NOW, testEntity } from '@/cards/testing';
import { HOUR } from '@/time';
import { seriesContext, testHistory } from './testing';

const entity = 'sensor.a';
const whole = testHistory([
  [30, 11],
  [5, 77],
  [1, 33],
]);
const partial = { ...whole, missing: [[TEST_NOW - 20 * HOUR, TEST_NOW - 6 * HOUR]] };

const textsIn = (nodes) => nodes.flatMap((node) => node.text ?? textsIn(node.children ?? []));

function drawn(kind, config, history, failure?) {
  const entities = [testEntity(entity, '33', { unit_of_measurement: 'W' })];
  const context = seriesContext({ entities }, { [`history/${entity}`]: history });
  const card = kind(config, { ...context, home: { ...context.home, failure: () => failure } });
  return textsIn(card.draw({ width: 400, height: card.height(400) }));
}

const total = { entity, group_by: { func: 'sum', duration: '24h' }, show: { extremas: true } };

test.each([
  ['history-graph', historyGraphCard, { entities: [entity] }],
  ['sensor', sensorCard, { entity, graph: 'line' }],
  ['mini-graph', miniGraphCard, { entities: [entity] }],
  ['apexcharts', apexchartsCard, { series: [{ entity }] }],
  ['uptime', uptimeCard, { entity }],
])('%s says when its series is partial, late or failed, and only then', (_, kind, config) => {
  const notes = (...given) => drawn(kind, config, ...given).filter((text) => /loaded|up to date/.test(text));
  expect(notes(whole)).toEqual([]);
  expect(notes(partial)).toEqual(['Partly loaded']);
  expect(notes({ ...whole, isLate: true })).toEqual(['Not up to date']);
  expect(notes(whole, { code: 'timeout', message: '' })).toEqual(['Not up to date']);
});

test.each([
  [/^77/, miniGraphCard, { entities: [entity], show: { extrema: true } }],
  [/^40/, miniGraphCard, { entities: [entity], show: { average: true } }],
  [/^121/, miniGraphCard, { entities: [entity], show: { state: 'overall_sum' } }],
  [/^110/, apexchartsCard, { header: { show: true, show_states: true }, series: [total] }],
  [/^77/, apexchartsCard, { series: [{ entity, show: { extremas: true } }] }],
  [/%$/, uptimeCard, { entity, ok: ['11'] }],
])('a figure such as %s is not taken from a partial series', (figure, kind, config) => {
  expect(drawn(kind, config, whole)).toContainEqual(expect.stringMatching(figure));
  expect(drawn(kind, config, partial)).not.toContainEqual(expect.stringMatching(figure));
});
