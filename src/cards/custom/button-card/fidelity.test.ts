import { describe, expect, test } from 'vitest';
import { callsOf, servicesOf, shown } from '@/cards/custom/tests/testing';
import { nodesOf, testEntity } from '@/cards/testing';
import { currentUser } from '@/snapshot/resources/server';

const entities = [
  testEntity('light.desk', 'on'),
  testEntity('light.porch', 'off'),
  testEntity('button.restart', 'unknown'),
  testEntity('input_button.bell', 'unknown'),
  testEntity('valve.main', 'open'),
  testEntity('timer.egg', 'paused', { remaining: '0:04:00' }),
  testEntity('sensor.run', '65', { device_class: 'duration', unit_of_measurement: 'min' }),
];
const resources = [[currentUser, { id: 'u1', name: 'Owner' }]];
const button = (config) =>
  shown({ type: 'custom:button-card', entity: 'light.desk', name: 'A', ...config }, { entities, resources });

test.each([
  [{ entity: 'button.restart' }, []],
  [{ entity: 'valve.main' }, []],
  [{ entity: 'input_button.bell' }, ['press']],
  [{ press_action: { action: 'toggle' }, release_action: { action: 'toggle' } }, []],
  [{ press_action: { action: 'none' } }, ['turn_off']],
  [{ lock: { enabled: true, exemptions: [{ user: 'u2' }] } }, []],
  [{ lock: { enabled: true, exemptions: [{ user: 'u1' }] } }, ['turn_off']],
  [{ lock: { enabled: true, exemptions: [{ username: 'Owner' }] } }, ['turn_off']],
  [{ protect: { pin: '1' }, tap_action: { action: 'toggle', protect: { failure_message: 'No' } } }, []],
  [{ state: [{ value: 'on', tap_action: { action: 'call-service', service: 'script.a' } }] }, ['turn_off']],
])('with %j it calls %j', (config, services) => {
  expect(servicesOf(button(config))).toEqual(services);
});

test("it toggles the entity that its action names, by that entity's state", () => {
  expect(callsOf(button({ tap_action: { action: 'toggle', entity: 'light.porch' } }))).toMatchObject([
    { service: 'turn_on', target: { entity_id: 'light.porch' } },
  ]);
});

test.each([
  { confirmation: { text: 'Sure?' }, tap_action: { action: 'toggle', confirmation: false } },
  { confirmation: { exemptions: [{ user: 'u1' }] }, lock: { enabled: true } },
])('with %j it asks first', (config) => {
  expect(callsOf(button(config))[0].confirm).toBeDefined();
});

test.each([
  [{ entity: 'light.desk' }, true],
  [{ entity: 'light.porch' }, false],
  [{ entity: undefined, icon: 'mdi:home' }, true],
  [{ entity: 'light.porch', color: 'blue', state: [{ value: 'off', color: '#ff0000' }] }, true],
])('with %j its colour shows: %s', (config, shows) => {
  const icon = nodesOf(button({ color: '#ff0000', ...config }).nodes, 'icon')[0];
  const ground = nodesOf(button({ color: '#ff0000', color_type: 'card', ...config }).nodes, 'box')[0];
  expect([icon.color.startsWith('#ff0000'), ground.fill === '#ff0000']).toEqual([shows, shows]);
});

test('a timer tells the time that is left', () => {
  expect(button({ entity: 'timer.egg', show_state: true }).texts[1]).toMatch(/^4:00/);
});

test.each([{ numeric_precision: 0 }, { units: 'minutes' }])(
  'a duration keeps its units with %j',
  (config) => {
    const run = { entity: 'sensor.run', show_state: true };
    expect(button({ ...run, ...config }).texts).toEqual(button(run).texts);
  },
);

test('a default state that names a button without an entity is up to the script before it', () => {
  const state = [
    { operator: 'template', value: '[[[ return false ]]]', color: 'red' },
    { operator: 'default', name: 'B' },
  ];
  expect(button({ entity: undefined, state }).drawn).toEqual(['placeholder']);
});

// What button-card 7.1 showed and called in the real frontend.
describe('beside the real card', () => {
  const unit = (unit_of_measurement, device_class) => ({ unit_of_measurement, device_class });
  const stateOf = (entityId, state, attributes, config) =>
    shown(
      { type: 'custom:button-card', entity: entityId, show_name: false, show_state: true, ...config },
      { entities: [testEntity(entityId, state, attributes)] },
    ).texts.join();

  test.each([
    ['sensor.a', '0.0042', unit('€/kWh'), {}, '0.0042 €/kWh'],
    ['sensor.a', '0.0042', unit('€/kWh'), { units: 'kW', numeric_precision: 3 }, '0.004 kW'],
    ['sensor.a', '12345.60', unit('W'), { show_units: false }, '12,345.60'],
    ['sensor.a', 'low', unit('W'), { units: 'kW' }, 'low kW'],
    ['sensor.a', '12.5', unit('EUR', 'monetary'), { show_units: false }, '€12.50'],
    ['sensor.a', '12.5', unit('EUR', 'monetary'), { units: 'USD' }, '$12.50'],
    ['sensor.a', '65', unit('min', 'duration'), {}, '1:05:00'],
    ['sensor.a', '1.5', unit('d', 'duration'), {}, '36:00:00'],
    ['sensor.a', '4.25', unit('s', 'duration'), {}, '4.250'],
    ['sensor.a', '1234.5', { device_class: 'aqi' }, { units: 'kW', numeric_precision: 0 }, '1234.5'],
    ['counter.a', '1200', { step: 1 }, { units: 'kW' }, '1,200'],
    ['update.a', 'on', { latest_version: '2' }, {}, '2'],
    ['update.a', 'off', { latest_version: '2', skipped_version: '2' }, {}, '2'],
  ])('%s at %s with %j and %j reads %s', (entityId, state, attributes, config, text) => {
    expect(stateOf(entityId, state, attributes, config)).toBe(text);
  });

  test.each([
    ['9', { operator: '<', value: 10 }, true],
    ['9', { operator: '<', value: '10' }, false],
    ['21.0', { value: 21 }, true],
    ['21.0', { value: '21' }, false],
    ['on', { value: true }, false],
    ['on', { operator: '=', value: 'on' }, false],
    ['unavailable', { operator: '!=', value: 0 }, true],
    ['unavailable', { operator: '<', value: 10 }, false],
  ])('the state %s matches %j: %s', (state, rule, matches) => {
    expect(stateOf('sensor.a', state, {}, { state: [{ ...rule, state_display: 'Hit' }] }) === 'Hit').toBe(
      matches,
    );
  });

  test.each([
    [{ name: ' ' }, []],
    [{ name: [] }, []],
    [{ name: 0 }, ['desk']],
    [{ name: [{ type: 'text', text: 'Hi' }, { type: 'entity' }] }, ['Hi desk']],
    [{ entity: undefined, name: { type: 'text', text: 'Only' } }, ['Only']],
    [{ entity: 'light.gone' }, ['A']],
    [{ show_label: true, label: 0 }, ['A']],
    [
      { custom_fields: { a: 0, b: 'Field' }, styles: { custom_fields: { b: [{ display: 'none' }] } } },
      ['A', '0'],
    ],
  ])('with %j it reads %j', (config, texts) => {
    expect(button(config).texts).toEqual(texts);
  });

  test.each([
    { tap_action: null },
    { tap_action: {} },
    { tap_action: 'toggle' },
    { tap_action: { action: 'default' } },
    { tap_action: { confirmation: true } },
    { spinner: true },
    { state: [{ value: 'on', spinner: true }] },
  ])('with %j a tap does nothing', (config) => {
    expect(button(config).taps).toEqual([]);
  });

  test('an icon that is only held keeps its taps from the card', () => {
    const kinds = (config) => button(config).taps.map(({ kind }) => kind);
    expect(kinds({ icon_hold_action: { action: 'toggle' } })).toEqual(['call', 'open']);
    expect(kinds({ icon_tap_action: { action: 'none' } })).toEqual(['call']);
  });

  test('the word `entity` stands for its own in the data alone', () => {
    const named = { entity_id: 'entity' };
    const tap_action = {
      action: 'call-service',
      perform_action: '',
      service: 'script.a',
      data: named,
      target: named,
    };
    expect(callsOf(button({ tap_action }))).toMatchObject([
      { service: 'a', data: { entity_id: 'light.desk' }, target: named },
    ]);
  });
});

test.each([
  { protect: '[[[ return { pin: 1 } ]]]' },
  { spinner: '[[[ return true ]]]' },
  { state: [{ operator: 'template', value: '[[[ return true ]]]', spinner: true }] },
])('a script that may guard the button, as in %j, keeps it from acting', (config) => {
  expect(button(config).taps).toEqual([{ kind: 'open', entityId: config.protect && 'light.desk' }]);
});

test('a lock lies over the cards in its fields too', () => {
  const custom_fields = { porch: { card: { type: 'tile', entity: 'light.porch' } } };
  expect(servicesOf(button({ custom_fields }))).toEqual(['turn_off', 'turn_on']);
  expect(servicesOf(button({ custom_fields, lock: { enabled: true } }))).toEqual(['turn_off']);
});
