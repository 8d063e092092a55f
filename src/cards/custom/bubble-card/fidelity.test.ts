import { expect, test } from 'vitest';
import { callsOf, servicesOf, shown } from '@/cards/custom/tests/testing';
import { nodesOf, testEntity } from '@/cards/testing';
import { isLit } from './colors';

const entities = [
  testEntity('light.desk', 'on', {
    supported_color_modes: ['hs'],
    color_mode: 'hs',
    brightness: 128,
    hs_color: [9, 40],
  }),
  testEntity('switch.pump', 'off'),
  testEntity('cover.blind', 'open', { supported_features: 4, current_position: 30 }),
  testEntity('valve.main', 'open', { supported_features: 4, current_position: 30 }),
  testEntity('humidifier.den', 'on', { humidity: 40 }),
  testEntity('climate.hall', 'off', { supported_features: 1, temperature: 20 }),
  testEntity('media_player.den', 'playing', { supported_features: 4, volume_level: 0.2 }),
  testEntity('input_select.mode', 'a', { options: ['a', 'b'] }),
  testEntity('timer.egg', 'paused', { remaining: '0:04:00' }),
  testEntity('sensor.bin', 'due', { days: 3, next: [{ kind: 'paper' }] }),
];
const bubble = (config) =>
  shown({ type: 'custom:bubble-card', card_type: 'button', name: 'A', ...config }, { entities });
const slider = (entity, config = {}) => bubble({ button_type: 'slider', entity, ...config });
const tap_action = {
  action: 'perform-action',
  perform_action: 'light.turn_on',
  target: { entity_id: 'entity' },
};

test.each([
  { entity: 'light.desk', tap_action },
  { entity: 'light.desk', button_action: { tap_action } },
  { entity: 'light.desk', button_type: 'switch', button_action: { tap_action } },
  { entity: 'sensor.bin', sub_button: [{ entity: 'light.desk', tap_action }] },
])('the target `entity` in %j is its own entity', (config) => {
  expect(callsOf(bubble({ button_type: 'state', ...config }))).toMatchObject([
    { target: { entity_id: 'light.desk' } },
  ]);
});

test('the bar acts on the entity that button_action names', () => {
  expect(callsOf(bubble({ entity: 'light.desk', button_action: { entity: 'switch.pump' } }))).toMatchObject([
    { service: 'turn_on', target: { entity_id: 'switch.pump' } },
  ]);
});

test.each([
  [{ entity: 'input_select.mode' }, ['select_option']],
  [{ entity: 'input_select.mode', sub_button_type: 'default' }, ['turn_on']],
  [{ entity: 'light.desk', select_attribute: 'unheard_of' }, []],
  [{ entity: 'light.desk', sub_button_type: 'slider', read_only_slider: true }, []],
])('a sub-button with %j and a tap_action calls %j', (config, services) => {
  expect(servicesOf(bubble({ sub_button: [{ ...config, tap_action }] }))).toEqual(services);
});

test.each([
  [{ entity: 'sensor.bin', attribute: 'days' }, 'Due · 3'],
  [{ entity: 'sensor.bin', attribute: 'next[0].kind', show_attribute: true }, 'Due · paper'],
  [{ entity: 'timer.egg' }, expect.stringMatching(/^4:00/)],
])('a state button with %j reads %s', (config, text) => {
  expect(bubble({ button_type: 'state', ...config }).texts).toEqual(['A', text]);
});

test.each([
  ['sensor.washer', 'Running', {}, true],
  ['sensor.air', '0', { unit_of_measurement: '°C' }, true],
  ['sensor.air', 'unavailable', { unit_of_measurement: '°C' }, false],
  ['sensor.power', '0.0', {}, false],
  ['person.a', 'Work', {}, false],
  ['vacuum.robot', 'returning', {}, false],
  ['lock.door', 'locked', {}, true],
])('%s in the state %s with %j is lit: %s', (entityId, state, attributes, lit) => {
  expect(isLit(testEntity(entityId, state, attributes))).toBe(lit);
});

test.each(['valve.main', 'humidifier.den', 'climate.hall'])('the slider of %s sets nothing', (entity) => {
  expect(servicesOf(slider(entity)).filter((service) => service.startsWith('set_'))).toEqual([]);
});

test('a slider button keeps to max_volume', () => {
  const levels = callsOf(slider('media_player.den', { max_volume: 40 }), 'volume_set');
  expect(Math.max(...levels.map(({ data }) => data.volume_level))).toBe(0.4);
});

test('an inverted slider runs the other way', () => {
  const positions = (config) =>
    callsOf(slider('cover.blind', config), 'set_cover_position').map(({ data }) => data.position);
  expect(positions({ invert_slider_value: true })).toEqual(positions({}).reverse());
  const levels = callsOf(slider('light.desk', { invert_slider_value: true }), 'turn_on');
  expect([levels[0].data.brightness, levels.at(-1).data.brightness]).toEqual([255, 3]);
});

test.each([
  [{ light_transition: true }, { brightness: 255, transition: 0.5 }],
  [
    { light_transition: true, light_transition_time: 2000 },
    { brightness: 255, transition: 2 },
  ],
  [{ light_slider_type: 'hue', hue_force_saturation: true }, { hs_color: [300, 100] }],
  [
    { light_slider_type: 'hue', hue_force_saturation: true, hue_force_saturation_value: 70 },
    { hs_color: [300, 70] },
  ],
])("the end of a light's slider with %j sends %j", (config, data) => {
  expect(callsOf(slider('light.desk', config), 'turn_on').at(-1).data).toEqual(data);
});

test('a slider that fills from the right has its highest value on the left', () => {
  const { nodes } = slider('cover.blind', { slider_fill_orientation: 'right' });
  const zones = nodesOf(nodes, 'tap').filter(({ tap }) => tap.data?.position !== undefined);
  const positions = zones.sort((one, other) => one.x - other.x).map(({ tap }) => tap.data.position);
  expect([positions[0], positions.at(-1)]).toEqual([100, 0]);
});

test.each([
  ['left', true],
  ['right', false],
])('a sub-button slider that fills from the %s sets a value: %s', (slider_fill_orientation, sets) => {
  const sub = {
    entity: 'cover.blind',
    sub_button_type: 'slider',
    always_visible: true,
    slider_fill_orientation,
  };
  const card = bubble({ button_type: 'name', sub_button: { bottom: [sub] } });
  expect(servicesOf(card).includes('set_cover_position')).toBe(sets);
});
