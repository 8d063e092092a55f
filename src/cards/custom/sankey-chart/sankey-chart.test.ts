import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { testEntity } from '@/cards/testing';

const entities = [
  testEntity('sensor.mains', '1.5', { friendly_name: 'Mains', unit_of_measurement: 'kW' }),
  testEntity('sensor.oven', '900', { friendly_name: 'Oven', unit_of_measurement: 'W' }),
  testEntity('sensor.dark', 'unavailable', { unit_of_measurement: 'W' }),
];
const sankey = (config) => shown({ type: 'custom:sankey-chart', ...config }, { entities });
const rest = { type: 'remaining_parent_state', name: 'Other' };
const FLOWS = ['Mains', '1,500 W', 'Oven', '900 W', 'Other', '600 W'];

test('sections: a remainder takes what the measured children leave, in one unit', () => {
  const sections = [
    { entities: [{ entity_id: 'sensor.mains', children: ['rest', 'sensor.oven'] }] },
    { entities: [{ entity_id: 'rest', ...rest }, 'sensor.oven'] },
  ];
  expect(sankey({ sections }).texts).toEqual(FLOWS);
  expect(sankey({ sections, unit_prefix: 'k', round: 1 }).texts).toContain('1.5 kW');
});

test('nodes and links: a passthrough is passed, and a link that leads back is dropped', () => {
  const nodes = [
    { id: 'sensor.mains', section: 0 },
    { id: 'bend', section: 1, type: 'passthrough' },
    { id: 'sensor.oven', section: 2 },
    { id: 'rest', section: 2, ...rest },
  ];
  const links = ['sensor.mains>bend', 'bend>sensor.oven', 'sensor.mains>rest', 'sensor.oven>sensor.mains']
    .map((link) => link.split('>'))
    .map(([source, target]) => ({ source, target }));
  expect(sankey({ nodes, links }).texts).toEqual(FLOWS);
});

const pair = (source, config) =>
  sankey({
    nodes: [
      { id: 'a', entity_id: 'sensor.mains', ...source },
      { id: 'sensor.oven', section: 1 },
    ],
    links: [{ source: 'a', target: 'sensor.oven' }],
    ...config,
  }).texts;

test('a node reads the entity that it names, through its filters', () => {
  expect(pair({ filters: [{ multiply: 2 }, { offset: 1 }] })).toEqual(['Mains', '4,000 W', 'Oven', '900 W']);
});

test('an amount keeps its first digit, and its unit unless that is refused', () => {
  expect(pair({}, { unit_prefix: 'M', show_units: false })).toEqual(['Mains', '0.002', 'Oven', '0.001']);
  expect(pair({}, { unit_prefix: 'auto', round: 1 })).toEqual(['Mains', '1.5 kW', 'Oven', '900 W']);
});

test('a sum that lacks a part is not drawn, and a missing entity is named', () => {
  expect(pair({ subtract_entities: ['sensor.dark'] })).toEqual(['No data for this period']);
  expect(pair({ entity_id: 'sensor.gone' })).toContain('sensor.gone');
});

test('amounts over a period are left to the server', () => {
  expect(sankey({ sections: [], time_period_from: 'now/d' }).drawn).toEqual(['placeholder']);
});

test.each(['children_sum', 'parents_sum'])('amounts that %s reconciles are left to the server', (option) => {
  const mains = { entity_id: 'sensor.mains', [option]: { should_be: 'equal', reconcile_to: 'min' } };
  expect(sankey({ sections: [{ entities: [mains] }] }).drawn).toEqual(['placeholder']);
});
