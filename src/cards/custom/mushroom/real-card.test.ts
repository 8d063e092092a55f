import { expect, test } from 'vitest';
import { servicesOf, shown } from '@/cards/custom/tests/testing';
import { nodesOf, tapAt, testEntity } from '@/cards/testing';
import { templateRendering } from '@/snapshot/resources/template';

// The values are those of Mushroom 5.5.1 in Home Assistant's frontend.

const resources = [[templateRendering('{{ [1, 2] }}', {}), { result: [1, 2] }]];
const card = (kind, [id, state, attributes], config = {}) =>
  shown(
    { type: `custom:mushroom-${kind}-card`, entity: id, primary_info: 'none', ...config },
    { entities: [testEntity(id, state, attributes)], resources },
  );
const chip = (entity, config) => card('chips', entity, { chips: [{ entity: entity[0], ...config }] });
const PUMP = ['switch.pump', 'on'];

test.each([
  ['light', ['light.a', 'on', { brightness: 0 }], '0%'],
  ['fan', ['fan.a', 'on', { percentage: 66.7 }], '67%'],
  ['fan', ['fan.a', 'on', { percentage: 0 }], '0%'],
  ['cover', ['cover.a', 'open', { current_position: 33.4 }], /^open · 33%$/i],
  ['cover', ['cover.a', 'closed', { current_position: 0 }], /^closed$/i],
  ['climate', ['climate.a', 'cool', { current_temperature: 22, current_humidity: 54.2 }], /22.* · 54\.2%$/],
  ['entity', ['datetime.a', '2020-01-01T12:00:00+00:00'], /^January 1, 2020/],
  ['entity', ['sensor.a', '2026-06-17T15:00:00+00:00', { device_class: 'timestamp' }], /^in 3 hours$/i],
])('a %s card of %j reads %s', (kind, entity, text) => {
  expect(card(kind, entity).texts).toEqual([typeof text === 'string' ? text : expect.stringMatching(text)]);
});

const flips = { show_oscillate_control: true, show_direction_control: true };
const player = { media_controls: ['play_pause_stop'], volume_controls: ['volume_buttons'] };

test.each([
  ['fan', ['fan.a', 'off', { supported_features: 6 }], flips, []],
  ['fan', ['fan.a', 'on', { supported_features: 6 }], flips, ['oscillate', 'set_direction']],
  [
    'cover',
    ['cover.a', 'closed', { supported_features: 4 }],
    { show_position_control: true, collapsible_controls: true },
    ['set_cover_position'],
  ],
  [
    'vacuum',
    ['vacuum.a', 'docked', { supported_features: 8192 }],
    { commands: ['on_off', 'start_pause'], collapsible_controls: true },
    ['start'],
  ],
  [
    'vacuum',
    ['vacuum.a', 'returning', { supported_features: 536 }],
    { commands: ['stop', 'locate', 'return_home'] },
    ['return_to_base'],
  ],
  ['media-player', ['media_player.a', 'buffering', { supported_features: 16_388 }], player, []],
  [
    'media-player',
    ['media_player.a', 'standby', { supported_features: 17_408 }],
    player,
    ['volume_down', 'volume_up'],
  ],
  ['legacy-template', PUMP, { icon: 'mdi:pump', icon_tap_action: { action: 'toggle' } }, []],
])('a %s card of %j with %j and no tap action calls %j', (kind, entity, config, services) => {
  expect(servicesOf(card(kind, entity, { ...config, tap_action: { action: 'none' } }))).toEqual(services);
});

test('a thermostat without a target has no stepper', () => {
  const entity = ['climate.a', 'off', { supported_features: 1, temperature: null }];
  expect(card('climate', entity, { show_temperature_control: true }).texts).toHaveLength(1);
});

test.each([
  ['fan', 'on'],
  ['cover', 'open'],
  ['humidifier', 'on'],
  ['vacuum', 'cleaning'],
  ['media-player', 'playing'],
])('a %s card takes an icon_color', (kind, state) => {
  const { nodes } = card(kind, [`${kind.replace('-', '_')}.a`, state], { icon_color: '255, 0, 0' });
  expect(nodesOf(nodes, 'icon')[0].color).toBe('#ff0000');
});

test('a chip ignores the options of other chips and of the badge', () => {
  expect(chip(PUMP, { type: 'template', content: 'A', label: 'B' }).texts).toEqual(['A']);
  const weather = { type: 'weather', show_temperature: true, content_info: 'name' };
  expect(chip(['weather.a', 'rainy', { temperature: 3, temperature_unit: '°C' }], weather).texts).toEqual([
    '3 °C',
  ]);
  expect(chip(['weather.a', 'rainy', { temperature: null }], weather).texts).toEqual(['Unknown']);
});

test("a template's list is joined by commas", () => {
  expect(card('template', PUMP, { primary: '{{ [1, 2] }}' }).texts).toEqual(['1,2']);
});

test.each([
  ['entity', { secondary_info: 'area' }],
  ['vacuum', { commands: ['mop'] }],
  ['media-player', { volume_controls: ['dial'] }],
  ['chips', { chips: [{ type: 'entity', entity: 'switch.pump', content_info: 'area' }] }],
])('a %s card with the unknown choice %j is a placeholder', (kind, config) => {
  expect(card(kind, PUMP, config).drawn).toEqual(['placeholder']);
});

test.each([
  [{}, 'call'],
  [{ hold_action: { action: 'toggle' } }, 'open'],
])('the name of a template card with %j is a tap to %s', (config, kind) => {
  const { nodes } = card('template', PUMP, { primary: 'A', icon: 'mdi:pump', ...config });
  expect(tapAt(nodes, 120, 28).tap.kind).toBe(kind);
});
