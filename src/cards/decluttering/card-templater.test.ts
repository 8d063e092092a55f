import { expect, test } from 'vitest';
import { templateRendering } from '@/snapshot/resources/template';
import { shown } from '../adapters/testing';
import { testEntity } from '../testing';

const entities = [testEntity('sensor.a', '1', { friendly_name: 'A' })];
const card = { type: 'entities', title_template: '{{ title }}', entities: [{ string_template: '{{ id }}' }] };
const resources = [
  [templateRendering('{{ title }}', {}), { result: 'Hall' }],
  [templateRendering('{{ id }}', {}), { result: 'sensor.a' }],
];
const templater = (config, known) =>
  shown({ type: 'custom:card-templater', card, ...config }, { entities, resources: known });

test('options and list items are rendered by the server', () => {
  expect(templater({}, resources).texts).toEqual(['Hall', 'A', '1']);
});

test('it is a placeholder while a result is missing, and where it rewrites states', () => {
  expect(templater({}, resources.slice(1)).drawn).toEqual(['placeholder']);
  const rewritten = [{ entity: 'sensor.a', state_template: '{{ 2 }}' }];
  expect(templater({ entities: rewritten }, resources).drawn).toEqual(['placeholder']);
});
