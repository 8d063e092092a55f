import { describe, expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { currentUser } from '@/snapshot/resources/server';
import { templateRendering } from '@/snapshot/resources/template';
import { callsOf, shown } from './testing';

const entity = 'switch.pump';
const entities = [
  testEntity(entity, 'on', { friendly_name: 'Pump' }),
  testEntity('sensor.guests', '2'),
  testEntity('script.flush', 'off'),
];
const resources = [
  [currentUser, { id: 'u1', name: 'Owner', isAdmin: false }],
  [templateRendering('{{ yes }}', {}), { result: true }],
  [templateRendering('{{ no }}', {}), { result: 'false' }],
];
const tile = { type: 'tile', entity };
const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities, resources });
const row = (type, config) =>
  shown({ type: 'entities', entities: [{ type: `custom:${type}`, ...config }] }, { entities, resources });

describe('restriction-card', () => {
  test.each([
    ['u1', 1],
    ['u2', 0],
  ])('with %s exempt, the card inside has %i calls', (user, count) => {
    expect(callsOf(card('restriction-card', { card: tile, exemptions: [{ user }] }))).toHaveLength(count);
  });

  const guests = (value) => ({ condition: { entity: 'sensor.guests', operator: '>', value } });

  test.each([
    [true, []],
    [guests(1), []],
    [guests(5), ['Pump', 'On']],
    [{ exemptions: [{ user: 'u2' }] }, []],
    [{ exemptions: [{ user: 'u1' }] }, ['Pump', 'On']],
  ])('with hide: %j shows %j', (hide, texts) => {
    const restricted = card('restriction-card', { card: tile, restrictions: { hide } });
    expect(restricted.texts).toEqual(texts);
    expect(callsOf(restricted)).toEqual([]);
  });
});

test.each([
  ['restriction-card', { card: { entity }, restrictions: { hide: true } }],
  ['restriction-card', { card: { type: 'custom:unknown' } }],
  ['unknown', { tap_action: { action: 'toggle', confirmation: true } }],
  ['unknown', { tap_action: { action: 'none' }, hold_action: { action: 'toggle' } }],
  ['button-card', { name: '[[[ return 1 ]]]', lock: { enabled: true } }],
])('a guarded row of %s with %j does not give way to a plain switch', (type, config) => {
  expect(callsOf(row(type, { entity, ...config }))).toEqual([]);
  expect(callsOf(row('unknown', { entity }))).toHaveLength(1);
});

test.each([
  [{ template: '{{ yes }}' }, true],
  [{ template: '{{ no }}' }, false],
  [{ entity, state: 'on' }, true],
  [{ entity, state: 'off' }, false],
  [{ entity: 'sensor.guests', state: '>= 2' }, true],
  [{ entity: 'sensor.guests', state: '< 2' }, false],
  [{ user: ['Owner'] }, true],
  [{ user: 'u2' }, false],
])('a tab of simple-tabs under %j is shown: %s', (condition, isShown) => {
  const tabs = [{ card: tile, conditions: [condition] }];
  expect(card('simple-tabs', { tabs }).texts.includes('Pump')).toBe(isShown);
});

test.each([
  [{ 'show-button-users': ['Other'] }, false],
  [{ 'show-button-users': ['Owner'] }, true],
  [{ 'show-button-users': ['Other'], expanded: true, templates: [{ template: 'expanded' }] }, false],
  [{ 'show-button-users': ['Other'], expanded: true }, true],
  [{ 'show-button-users': ['Other'], 'start-expanded-users': ['Owner'] }, true],
])('expander-card with %j shows its cards: %s', (config, isShown) => {
  expect(card('expander-card', { cards: [tile], ...config }).texts.includes('Pump')).toBe(isShown);
});

test('the row that stands in for an unknown card asks before it runs a script', () => {
  expect(callsOf(row('unknown', { entity: 'script.flush' }))[0].confirm).toBeDefined();
});

test('a tab of simple-tabs counts its badges', () => {
  const tab = {
    title: 'Well',
    card: tile,
    badge_display: 'count',
    badge_templates: ['{{ yes }}', '{{ no }}'],
  };
  expect(card('simple-tabs', { tabs: [tab] }).texts[0]).toBe('Well (1)');
});

test.each([
  ['tabbed-card-programmable', { hide: '{{ yes }}' }, false],
  ['tabbed-card-programmable', { hide: '{{ no }}' }, true],
  ['tabbed-card-programmable', { hide: '{{ unfetched }}' }, false],
  ['tabbed-card-programmable', { disable: 'True' }, false],
  ['tabbed-card', { hide: true }, true],
])('a tab of %s with %j is shown: %s', (type, attributes, isShown) => {
  expect(card(type, { tabs: [{ card: tile, attributes }] }).texts.includes('Pump')).toBe(isShown);
});

test.each([
  ['d-none', false],
  ['d-none d-md-block', false],
  ['col-6 d-md-none', true],
])('a card of bootstrap-grid-card in the class %s is shown on a phone: %s', (classes, isShown) => {
  const cards = [{ type: 'row', cards: [{ ...tile, class: classes }] }];
  expect(card('bootstrap-grid-card', { cards }).texts.includes('Pump')).toBe(isShown);
});

test.each([
  ['vertical-stack-in-card', { cards: [{ type: 'divider' }, tile] }, ['native']],
  ['hui-element', { row_type: 'default', entity }, ['native']],
  ['layout-card', { cards: [tile, tile], entities: [entity] }, ['native']],
  ['layout-card', { layout_type: 'custom:other-layout', cards: [tile] }, ['placeholder']],
  ['stack-in-card', { mode: 'diagonal', cards: [tile] }, ['placeholder']],
])('%s with %j is drawn as %j', (type, config, drawn) => {
  expect(card(type, config).drawn).toEqual(drawn);
});

describe('fold-entity-row', () => {
  const tap_action = { action: 'perform-action', perform_action: 'script.flush' };
  const fold = (config) => callsOf(row('fold-entity-row', { entities: ['sensor.guests'], ...config }));

  test('gives group_config to the rows inside, and not to the head', () => {
    const config = { head: 'sensor.guests', group_config: { tap_action } };
    expect(fold(config)).toEqual([]);
    expect(fold({ ...config, open: true })).toHaveLength(1);
  });

  test('a clickable head only folds', () => {
    const head = { entity: 'sensor.guests', tap_action };
    expect(fold({ head, clickable: true })).toEqual([]);
    expect(fold({ head })).toHaveLength(1);
  });
});
