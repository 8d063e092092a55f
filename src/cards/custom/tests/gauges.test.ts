import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { templateRendering } from '@/snapshot/resources/template';
import { shown } from './testing';

const entity = 'sensor.load';
const entities = [
  testEntity(entity, '12.3456', { friendly_name: 'Load', unit_of_measurement: 'kW', peak: 45.678 }),
  testEntity('sensor.run', '65.44', { device_class: 'duration', unit_of_measurement: 'min' }),
  testEntity('sensor.bare', '3.14159'),
  testEntity('sensor.lost', 'unavailable', { unit_of_measurement: 'kW' }),
];
const resources = [[templateRendering('{{ state_attr(entity, "peak") }}', { entity }), { result: 45 }]];
const card = (type, config) => shown({ type: `custom:${type}`, entity, ...config }, { entities, resources });

test.each([
  ['modern-circular-gauge', { decimals: 1 }, '12.3 kW'],
  ['modern-circular-gauge', { decimals: 0, show_unit: false }, '12'],
  ['modern-circular-gauge', { decimals: 1, attribute: 'peak' }, '45.7'],
  ['modern-circular-gauge', { decimals: 1, entity: 'sensor.run' }, '65.4 min'],
  ['modern-circular-gauge', { decimals: 2, entity: 'sensor.bare' }, '3.14'],
  ['modern-circular-gauge', { decimals: 2, entity: 'sensor.lost' }, 'Unavailable'],
  ['modern-circular-gauge', { needle: true, segments: [{ from: 0, label: 'Low' }] }, '12.3456 kW'],
  ['gauge-card-pro', { value_texts: { primary_unit: 'kVA' } }, '12.3456 kVA'],
  ['gauge-card-pro', { value_texts: { primary: { unit_of_measurement: '' } } }, '12.3456'],
  ['gauge-card-pro', { titles: { primary: { value: 'Oven' } } }, 'Oven'],
  ['gauge-card-pro', { max: '{{ state_attr(entity, "peak") }}' }, '12.3456 kW'],
  ['canvas-gauge-card', { gauge: { valueDec: 1 } }, '12.3 kW'],
  ['rain-gauge-card', { entity: 'sensor.bare', is_imperial: true }, '3.14159 in'],
])('%s with %j shows %s', (type, config, text) => {
  const { texts, drawn } = card(type, config);
  expect(drawn).toEqual(['native']);
  expect(texts).toContain(text);
});

test.each([{ primary: '{{ 1 }}' }, { primary: { value: '{{ 1 }}' } }])(
  'gauge-card-pro with the text %j is left to the server',
  (value_texts) => expect(card('gauge-card-pro', { value_texts }).drawn).toEqual(['placeholder']),
);

test.each([
  [{ round: 1 }, ['12.3', 'kW']],
  [{ round: 0, hideunit: true }, ['12']],
  [{ round: 1, attribute: 'peak' }, ['45.7', 'kW']],
])('bignumber-card with %j shows %j', (config, texts) => {
  expect(card('bignumber-card', config).texts).toEqual(['Load', ...texts]);
});
