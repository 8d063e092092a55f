import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { currentUser } from '@/snapshot/resources/server';
import { templateRendering } from '@/snapshot/resources/template';
import { shown } from './testing';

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

const withResult = (inner, result, outer = {}) =>
  templater({ card: inner, ...outer }, [[templateRendering('{{ x }}', {}), { result }]]);

test('`user` is an object there', () => {
  const user = { id: 'u1', name: 'Owner', is_admin: true };
  const known = [
    [currentUser, { id: 'u1', name: 'Owner', isAdmin: true }],
    [templateRendering('{{ user.name }}', { user }), { result: 'Owner' }],
  ];
  const inner = { type: 'tile', entity: 'sensor.a', name_template: '{{ user.name }}' };
  expect(templater({ card: inner }, known).texts).toContain('Owner');
});

test('a result of "true" is a flag', () => {
  const inner = { type: 'tile', entity: 'sensor.a', hide_state_template: '{{ x }}' };
  expect(withResult(inner, 'true').texts).toEqual(['A']);
});

test('a list card without entities gets those of the templater', () => {
  expect(withResult({ type: 'entities' }, '', { entities: ['sensor.a'] }).texts).toEqual(['A', '1']);
});

test.each([
  [{ type: 'entities', entities_template: '{{ x }}' }, '- sensor.a'],
  [{ type: 'tile', entity: 'sensor.a', tap_action: { target_template: '{{ x }}' } }, null],
])('%j with the result %j is left to the server', (inner, result) => {
  expect(withResult(inner, result).drawn).toEqual(['placeholder']);
});
