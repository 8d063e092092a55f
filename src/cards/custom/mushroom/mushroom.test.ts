import { expect, test } from 'vitest';
import { resolveBadges } from '@/cards/badges/resolve-badges';
import { shown } from '@/cards/custom/tests/testing';
import { cardKind, customKinds } from '@/cards/registry';
import { drawCard, nodesOf, tapAt, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { templateRendering } from '@/snapshot/resources/template';

const dimmable = { supported_color_modes: ['color_temp'], brightness: 128 };
const entities = [
  testEntity('light.desk', 'on', { friendly_name: 'Desk', ...dimmable }),
  testEntity('light.porch', 'off', { friendly_name: 'Porch', ...dimmable }),
  testEntity('switch.pump', 'on', { friendly_name: 'Pump' }),
  testEntity('lock.door', 'locked', { friendly_name: 'Door' }),
  testEntity('alarm_control_panel.house', 'armed_away', { supported_features: 3 }),
  testEntity('fan.attic', 'on', { supported_features: 2, oscillating: true }),
  testEntity('media_player.den', 'playing', {
    supported_features: 33,
    media_title: 'Prelude',
    media_content_type: 'music',
    media_artist: 'Strings',
  }),
  testEntity('climate.hall', 'heat', {
    supported_features: 1,
    temperature: 20,
    hvac_modes: ['off', 'heat', 'cool'],
  }),
];
const resources = [
  [templateRendering('{{ states(entity) }}', { entity: 'switch.pump' }), { result: 'running' }],
];
const context = () => testContext({ entities, resources });
const card = (kind, config) => cardKind(`custom:mushroom-${kind}-card`)(config, context());
const draw = (kind, config, width?, height?) => drawCard(card(kind, config), width, height);
const effect = (area) => area && (area.tap.service ?? area.tap.kind);
const effects = (nodes) => [...new Set(nodesOf(nodes, 'tap').map(effect))];

test.each([
  ['entity', { entity: 'switch.pump' }, ['open']],
  ['entity', { entity: 'switch.pump', tap_action: { action: 'none' } }, []],
  ['light', { entity: 'light.desk' }, ['turn_off']],
  [
    'light',
    { entity: 'light.porch', show_brightness_control: true, collapsible_controls: true },
    ['turn_on'],
  ],
  ['lock', { entity: 'lock.door' }, ['open', 'unlock']],
  [
    'alarm-control-panel',
    { entity: 'alarm_control_panel.house', states: ['armed_home'] },
    ['open', 'alarm_disarm'],
  ],
  [
    'media-player',
    { entity: 'media_player.den', media_controls: ['next', 'play_pause_stop', 'shuffle'] },
    ['open', 'media_pause', 'media_next_track'],
  ],
  [
    'template',
    { entity: 'switch.pump', primary: 'A', icon: 'mdi:pump', tap_action: { action: 'more-info' } },
    ['open', 'turn_off'],
  ],
  ['template', { primary: 'A' }, []],
  ['legacy-template', { entity: 'lock.door', primary: 'A' }, ['unlock']],
])('%s with %j offers %j', (kind, config, expected) => {
  expect(effects(draw(kind, config))).toEqual(expected);
});

test.each([
  ['light', { entity: 'light.desk' }, ['Desk', '50%']],
  [
    'entity',
    { entity: 'switch.pump', primary_info: 'last-changed', secondary_info: 'name' },
    ['5 minutes ago', 'Pump'],
  ],
  ['entity', { entity: 'switch.pump', hide_state: true }, ['Pump']],
  ['media-player', { entity: 'media_player.den', use_media_info: true }, ['Prelude', 'Strings']],
  ['template', { entity: 'switch.pump', primary: '{{ states(entity) }}', secondary: '{{ 1 }}' }, ['running']],
  ['title', { title: 'Garden', subtitle: 'Beds' }, ['Garden', 'Beds']],
])('%s with %j reads %j', (kind, config, expected) => {
  expect(textsOf(draw(kind, config))).toEqual(expected);
});

test.each([
  [{}, { columns: 6, rows: 1 }],
  [
    { show_brightness_control: true, show_color_temp_control: true },
    { columns: 6, rows: 2 },
  ],
  [
    { show_brightness_control: true, layout: 'vertical' },
    { columns: 6, rows: 3 },
  ],
  [{ layout: 'horizontal' }, { columns: 12 }],
  [
    { primary_info: 'none', secondary_info: 'none' },
    { columns: 3, rows: 1 },
  ],
])('a light with %j takes %j', (config, grid) => {
  expect(card('light', { entity: 'light.desk', ...config }).grid).toMatchObject(grid);
});

test('an icon keeps its colour only while its entity is on', () => {
  const color = (entity) => nodesOf(draw('light', { entity, icon_color: '255, 0, 0' }), 'icon')[0].color;
  expect([color('light.desk'), color('light.porch')]).toEqual(['#ff0000', '#9e9e9e']);
});

test('controls stand side by side where they fit, and else a button leads to the others', () => {
  const config = { entity: 'climate.hall', show_temperature_control: true, hvac_modes: ['heat', 'off'] };
  expect(effect(tapAt(draw('climate', config, 364), 340, 78))).toBe('set_hvac_mode');
  expect(tapAt(draw('climate', config, 178), 150, 78)).toMatchObject({ width: 40, tap: { kind: 'open' } });
});

test('a tap that misses a slider does not switch the light', () => {
  expect(effect(tapAt(draw('light', { entity: 'light.desk', show_brightness_control: true }), 4, 80))).toBe(
    'open',
  );
});

test('the oscillation button asks for the opposite of what it shows', () => {
  const nodes = draw('fan', { entity: 'fan.attic', show_oscillate_control: true });
  expect(tapAt(nodes, 80, 78).tap.data).toEqual({ oscillating: false });
});

test('a multiline text makes the card taller, and stays inside a card that is too low for it', () => {
  const config = { primary: 'Notes', secondary: 'one\ntwo\nthree\nfour', multiline_secondary: true };
  expect(textsOf(draw('template', config))).toEqual(['Notes', 'one', 'two', 'three', 'four']);
  const bottoms = nodesOf(draw('template', config, 178, 56), 'text').map(({ y, height }) => y + height);
  expect(Math.max(...bottoms)).toBeLessThanOrEqual(56);
});

test.each([
  { primary: '[[[ return 1 ]]]' },
  { primary: 'A', tap_action: { action: 'url', url_path: '${x}' } },
  { primary: '{{ 1 }}' },
])('a template card with %j is left to the server, and shows no source', (config) => {
  const { drawn, texts } = shown({ type: 'custom:mushroom-template-card', ...config });
  expect(drawn).toEqual(['placeholder']);
  expect(texts.join()).not.toMatch(/[[{]/);
});

test('a price and scripted styling leave a card native', () => {
  expect(
    card('template', { primary: 'Cost', secondary: '${{ 1 }}', card_mod: { style: '${x}' } }).drawn,
  ).toBeUndefined();
});

test('chips follow their conditions, and a spacer pushes the rest to the end', () => {
  const when = (state) => ({
    type: 'conditional',
    conditions: [{ entity: 'switch.pump', state }],
    chip: { type: 'template', content: state },
  });
  const chips = [
    { type: 'back' },
    when('on'),
    when('off'),
    { type: 'entity', entity: 'light.gone' },
    { type: 'spacer' },
    { type: 'light', entity: 'light.desk', content_info: 'name' },
  ];
  const nodes = draw('chips', { chips }, 364);
  expect(textsOf(nodes)).toEqual(['on', 'Desk']);
  expect([effect(tapAt(nodes, 10, 20)), effect(tapAt(nodes, 362, 20))]).toEqual(['back', 'turn_off']);
});

test('the template badge is rendered by the server', () => {
  const config = {
    type: 'custom:mushroom-template-badge',
    entity: 'switch.pump',
    label: 'Pump',
    content: '{{ states(entity) }}',
  };
  expect(resolveBadges([config], { ...context(), ...customKinds })).toMatchObject([
    { label: 'Pump', content: 'running', control: undefined },
  ]);
});
