import { describe, expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { callsOf, servicesOf, shown } from './testing';

const entities = [
  testEntity('climate.hall', 'heat', { supported_features: 1, temperature: 20, target_temp_step: 0.1 }),
  testEntity('vacuum.robo', 'docked', {
    supported_features: 8192 + 512 + 16,
    battery_level: 80,
    left: 7200,
    map: { area: 12 },
  }),
  testEntity('sensor.robo_area', '31'),
  testEntity('climate.den', 'heat', { supported_features: 1, temperature: 20, current_temperature: 27 }),
  testEntity('input_datetime.wake', '06:30:15'),
  testEntity('fan.air', 'on'),
  testEntity('valve.main', 'open'),
  testEntity('sensor.run', '65', { device_class: 'duration', unit_of_measurement: 'min', spare: 3 }),
  testEntity('sensor.door', '40', { friendly_name: 'Door', device_class: 'battery' }),
  testEntity('sensor.lost', 'unavailable', { friendly_name: 'Lost', device_class: 'battery' }),
  testEntity('binary_sensor.low', 'off', { friendly_name: 'Low', device_class: 'battery' }),
  testEntity('lock.gate', 'locked', { friendly_name: 'Gate', battery: 70 }),
];
const card = (type, config, dashboard?) =>
  shown({ type: `custom:${type}`, ...config }, { entities }, dashboard);

describe('simple-thermostat', () => {
  const thermostat = (config) => card('simple-thermostat', { entity: 'climate.hall', ...config });

  test.each([
    [{}, [-0.1, 0.1]],
    [{ decimals: 0, step_size: 0.5 }, [-0.5, 0.5]],
    [{ hide_setpoint: true }, []],
    [{ disable_setpoint_change: true }, []],
    [{ disable_setpoint_change_when_off: true }, [-0.1, 0.1]],
    [{ setpoints: { temperature: { hide_when: ['heat'] } } }, []],
    [{ setpoints: { temperature: { hide: true } } }, []],
    [{ setpoints: { temperature: null } }, [-0.1, 0.1]],
  ])('with %j steps by %j', (config, steps) => {
    expect(thermostat(config).taps.flatMap((tap) => (tap.kind === 'step' ? tap.by : []))).toEqual(steps);
  });

  test('keeps the unit of a duration that it rounds', () => {
    expect(thermostat({ sensors: [{ entity: 'sensor.run', decimals: 0 }] }).texts).toContain('65 min');
  });

  test('leaves the templates of its sensors to the server', () => {
    const sensors = [{ entity: 'sensor.run', template: '{{state.raw / 60}}' }];
    expect(thermostat({ version: 3, sensors }).drawn).toEqual(['placeholder']);
  });
});

test('vacuum-card shows the battery attribute, and a stat from inside an attribute', () => {
  const { texts } = card('vacuum-card', {
    entity: 'vacuum.robo',
    stats: { default: [{ attribute: 'map.area' }] },
  });
  expect(texts).toEqual(expect.arrayContaining(['Docked · 80%', '12']));
});

describe('xiaomi-vacuum-card', () => {
  const vacuum = (config) => card('xiaomi-vacuum-card', { entity: 'vacuum.robo', ...config });

  test.each([
    [{ vendor: 'deebot' }, ['turn_on', 'locate', 'return_to_base']],
    [{ buttons: { start: false, locate: { show: false } } }, ['return_to_base']],
  ])('with %j calls %j', (config, services) => {
    expect(servicesOf(vacuum(config))).toEqual(services);
  });

  test('sends service_data as it is', () => {
    const tell = { icon: 'mdi:bell', service: 'notify.home', service_data: { message: 'Hi' } };
    expect(callsOf(vacuum({ buttons: { tell } }), 'home')[0].data).toEqual({ message: 'Hi' });
  });

  test.each([
    [{ attributes: { main_brush: { key: 'left' } } }, '2 h'],
    [{ vendor: 'valetudo', attributes: { main_brush: { key: 'left' } } }, '7,200 h'],
    [{ attributes: { area: { key: 'area', unit: ' m²' } } }, '31 m²'],
  ])('with %j reads %s', (config, value) => {
    expect(vacuum(config).texts).toContain(value);
  });
});

describe('purifier-card', () => {
  const shortcut = (each) =>
    callsOf(card('purifier-card', { entity: 'fan.air', shortcuts: [each] })).slice(1);

  test("aims a shortcut's service at its own fan, unless it names a target", () => {
    expect(shortcut({ service: 'fan.oscillate', service_data: { oscillating: true } })).toMatchObject([
      { target: { entity_id: 'fan.air' }, data: { oscillating: true } },
    ]);
    expect(
      shortcut({ service: 'fan.turn_on', service_data: { entity_id: 'fan.other' } })[0].target,
    ).toBeUndefined();
  });

  test('does not send half of a shortcut that takes two calls', () => {
    expect(shortcut({ preset_mode: 'Favorite', percentage: 25 })).toEqual([]);
  });
});

describe('battery-state-card', () => {
  test('leaves out binary sensors, and puts a lost battery first', () => {
    expect(card('battery-state-card', {}).texts).toEqual(['Lost', 'Unavailable', 'Door', '40%']);
  });

  test('sorts by the level that it shows, also from an attribute', () => {
    const config = { entities: ['sensor.door', 'lock.gate'], sort: { by: 'state', desc: true }, collapse: 1 };
    expect(card('battery-state-card', config).texts).toEqual(['Gate', '70%']);
  });

  test('shows the state of a non_battery_entity', () => {
    const config = { entities: [{ entity: 'lock.gate', non_battery_entity: true }] };
    expect(card('battery-state-card', config).texts).toEqual(['Gate', 'Locked']);
  });
});

describe('mini-climate', () => {
  const climate = (config) => card('mini-climate', { entity: 'climate.den', ...config });

  test("shows its temperature's source in place of the device's own", () => {
    const { texts } = climate({ temperature: { source: { entity: 'sensor.door' } } });
    expect(texts).toContain('Heat · 40');
  });

  test('steps by whole degrees, within its own limits', () => {
    const { taps } = climate({ target_temperature: { min: 18, max: 24 } });
    expect(taps.filter(({ kind }) => kind === 'step')).toMatchObject([
      { by: -1, min: 18 },
      { by: 1, max: 24 },
    ]);
  });
});

test.each([
  ['mini-climate', { entity: 'climate.den', temperature: { source: { mapper: 'value => value - 2' } } }],
  ['modern-circular-gauge', { entity: 'sensor.door', state_text: '{{ 1 }}' }],
  ['modern-circular-gauge', { entity: 'sensor.door', inverted_mode: true }],
  ['modern-circular-gauge', { entity: 'sensor.door', combine_gauges: true }],
  ['modern-circular-gauge', { entity: 'sensor.door', max: '{{ unfetched }}' }],
])('%s with %j is left to the server', (type, config) => {
  expect(card(type, config).drawn).toEqual(['placeholder']);
});

test.each(['entity', 'entity_id'])('navbar-card toggles the %s of an action', (key) => {
  const routes = [{ icon: 'mdi:fan', tap_action: { action: 'toggle', [key]: 'fan.air' } }];
  expect(callsOf(card('navbar-card', { routes }))).toMatchObject([{ target: { entity_id: 'fan.air' } }]);
});

test('time-picker-card keeps the seconds', () => {
  expect(callsOf(card('time-picker-card', { entity: 'input_datetime.wake' }))[0].data).toEqual({
    time: '05:30:15',
  });
});

test('minimalistic-area-card does not close a valve', () => {
  expect(servicesOf(card('minimalistic-area-card', { entities: ['valve.main', 'fan.air'] }))).toEqual([
    'turn_off',
  ]);
});

test("banner-card gives an attribute its entity's unit", () => {
  expect(card('banner-card', { entities: [{ entity: 'sensor.run', attribute: 'spare' }] }).texts).toContain(
    '3 min',
  );
});

test("a default of streamline-card may use the card's variables", () => {
  const room = { default: { id: 'sensor.[[room]]' }, card: { type: 'tile', entity: '[[id]]' } };
  const config = { template: 'room', variables: { room: 'door' } };
  expect(card('streamline-card', config, { streamline_templates: { room } }).texts).toEqual(['Door', '40']);
});
