import { describe, expect, test } from 'vitest';
import { TEST_NOW, testEntity } from '@/cards/testing';
import { logbookEntries } from '@/snapshot/resources/logbook';
import { serverConfig } from '@/snapshot/resources/server';
import { templateRendering } from '@/snapshot/resources/template';
import { callsOf, servicesOf, shown } from './testing';

const inHours = (hours) => new Date(TEST_NOW + hours * 3_600_000).toISOString();

const entities = [
  testEntity('climate.hall', 'heat', {
    friendly_name: 'Hall',
    supported_features: 17,
    temperature: 20,
    current_temperature: 27,
    hvac_modes: ['off', 'heat'],
    preset_modes: ['none', 'eco', 'Night Time'],
    batteries: JSON.stringify({ 'climate.valve': { battery: '8' }, 'sensor.probe': { battery: '90' } }),
  }),
  testEntity('sensor.room', '18.46', { friendly_name: 'Room', unit_of_measurement: '°C' }),
  testEntity('sensor.lost', 'unavailable', { friendly_name: 'Lost', unit_of_measurement: '°C' }),
  testEntity('sensor.total', '1234567.891', { unit_of_measurement: 'Wh' }),
  testEntity('light.dim', 'on', { supported_color_modes: ['brightness'], brightness: 128 }),
  testEntity('sensor.rate', '0.4', { friendly_name: 'Rate' }),
  testEntity('sensor.cell', 'low', { friendly_name: 'Door Battery', volts: 0.29, note: 'at 45 % now' }),
  testEntity('switch.boiler', 'on', { friendly_name: 'Boiler' }),
  testEntity('media_player.den', 'playing', { supported_features: 4, volume_level: 0.2, source: 'Radio' }),
  testEntity('cover.blind', 'open', { friendly_name: 'Blind', supported_features: 15, current_position: 30 }),
  testEntity('vacuum.robo', 'docked', {
    supported_features: 8192 + 16,
    main_brush_left: 7300,
    component_filter: 4560,
  }),
  testEntity('sensor.robo_filter_left', '120', { unit_of_measurement: 'h' }),
  testEntity('select.water', 'low', { options: ['low', 'high'] }),
  testEntity('weather.home', 'sunny', { temperature: 30, temperature_unit: '°C', humidity: 60 }),
  testEntity('input_datetime.wake', '19:30:58'),
  testEntity('switch.schedule_a', 'on', { friendly_name: 'Porch', timeslots: [], entities: ['light.porch'] }),
  testEntity('sun.sun', 'below_horizon', {
    next_rising: inHours(900),
    next_noon: inHours(1),
    elevation: -3.25,
  }),
];
const resources = [
  [serverConfig, { timeZone: 'Asia/Tokyo', temperatureUnit: '°C', unitSystem: {} }],
  [templateRendering('{{ value | int(0) }}', { value: 'unavailable' }), { result: 0 }],
  [
    logbookEntries({ entityIds: ['switch.boiler'], hours: 120, states: [] }),
    ['on', 'off', 'on'].map((state, at) => ({
      when: TEST_NOW / 1000 - at * 60,
      entity_id: 'switch.boiler',
      state,
    })),
  ],
];
const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities, resources });
const sent = (type, config, field) => callsOf(card(type, config)).flatMap(({ data }) => data?.[field] ?? []);

const hall = { entity: 'climate.hall' };
const robo = { entity: 'vacuum.robo' };
const cell = (options) => ({ entities: [{ entity: 'sensor.cell', ...options }] });

test.each([
  ['simple-thermostat', { ...hall, current_value_entity: 'sensor.room', decimals: 1 }, 'Heat · 18.5 °C'],
  ['simple-thermostat', { ...hall, current_temperature_entity: 'sensor.lost' }, 'Heat · Unavailable'],
  [
    'simple-thermostat',
    { ...hall, state_labels: { heat: 'Warm' }, label: { state: 'Now' }, hide: { temperature: true } },
    'Now: Warm',
  ],
  ['simple-thermostat', { ...hall, entities: [{ entity: 'sensor.room', label: 'Desk' }] }, 'Desk'],
  [
    'mini-climate',
    { ...hall, indicators: { room: { source: { entity: 'sensor.room' }, round: 0 } } },
    '18 °C',
  ],
  ['better-thermostat-mini-climate-card', hall, 'Battery 8%'],
  ['thermostat-dark-card', { ...hall, status_entity: 'switch.boiler' }, 'Boiler'],
  ['rain-gauge-card', { entity: 'sensor.room', hourly_rate_entity: 'sensor.rate' }, '0.4 mm/h'],
  ['rain-gauge-card', { entity: 'sensor.room', hourly_rate_entity: 'sensor.lost' }, 'Unavailable'],
  [
    'modern-circular-gauge',
    { entity: 'sensor.rate', secondary: { entity: 'sensor.room', decimals: 1 } },
    '18.5 °C',
  ],
  ['gauge-card-pro', { entity: 'sensor.rate', entity2: 'sensor.room', inner: {} }, '18.46 °C'],
  ['bignumber-card', { entity: 'sensor.rate', display_entity: 'sensor.room', round: 1 }, '18.5'],
  ['battery-state-card', cell({}), 'Door'],
  ['battery-state-card', cell({ state_map: [{ from: 'low', to: 25 }] }), '25%'],
  ['battery-state-card', cell({ attribute: 'volts', multiplier: 100 }), '29%'],
  ['battery-state-card', cell({ attribute: 'note' }), '45%'],
  ['battery-state-card', cell({ attribute: 'absent' }), 'Unknown'],
  [
    'vacuum-card',
    { ...robo, stats: { default: [{ entity_id: 'sensor.lost', value_template: '{{ value | int(0) }}' }] } },
    'Unavailable',
  ],
  ['xiaomi-vacuum-card', robo, '2 h'],
  ['xiaomi-vacuum-card', robo, '120 h'],
  ['xiaomi-vacuum-card', { ...robo, vendor: 'deebot' }, '46 h'],
  [
    'xiaomi-vacuum-map-card',
    { ...robo, tiles: [{ entity: 'sensor.room', multiplier: 2, precision: 1, unit: 'm' }] },
    '36.9 m',
  ],
  [
    'xiaomi-vacuum-map-card',
    { ...robo, tiles: [{ entity: 'select.water', translations: { low: 'Damp' } }] },
    'Damp',
  ],
  [
    'slider-button-card',
    { entity: 'media_player.den', show_state: false, show_attribute: true, attribute: 'source' },
    'Radio',
  ],
  ['shutter-card', { title: 'South', entities: ['cover.blind'] }, 'South'],
  [
    'weather-forecast-card',
    { entity: 'weather.home', current: { temperature_entity: 'sensor.room', temperature_precision: 0 } },
    '18',
  ],
  ['weather-forecast-card', { entity: 'weather.home', current: { show_attributes: ['humidity'] } }, '60%'],
  ['digital-clock', {}, '21:00'],
  ['digital-clock', { secondLineFormat: "cccc 'the' d" }, 'Wednesday the 17'],
  ['horizon-card', { fields: { elevation: true } }, '-3.3°'],
  ['scheduler-card', { include: ['climate'] }, 'Nothing matches right now'],
  ['scheduler-card', { include: ['climate'], customize: { 'light.porch': {} } }, 'Porch'],
])('%s with %j shows %s', (type, config, text) => {
  expect(card(type, config).texts).toContain(text);
});

test.each([
  ['weather-forecast-card', { entity: 'weather.home', temperature_entity: 'sensor.lost' }, '30'],
  ['horizon-card', {}, 'Sunrise'],
  ['horizon-card', { fields: false }, 'Solar noon'],
  ['simple-thermostat', { ...hall, header: false }, 'Hall'],
  ['simple-thermostat', { ...hall, sensors: [{ entity: 'sensor.room', show: false }] }, 'Room'],
  ['better-thermostat-mini-climate-card', { ...hall, low_battery_threshold: 5 }, 'Battery 8%'],
  ['enhanced-shutter-card', { show_name: false, entities: ['cover.blind'] }, 'Blind'],
  ['logbook-card', { entity: 'switch.boiler', hidden_state: ['o*f'] }, 'Off'],
  ['logbook-card', { entity: 'switch.boiler', max_items: 1 }, 'Off'],
])('%s with %j is drawn without %s', (type, config, text) => {
  const { drawn, texts } = card(type, config);
  expect(drawn).toEqual(['native']);
  expect(texts).not.toContain(text);
});

test('logbook-card lists the states that it does not hide', () => {
  expect(card('logbook-card', { entity: 'switch.boiler', hidden_state: ['on'] }).texts).toContain('Off');
});

test.each([
  [
    'simple-thermostat',
    { ...hall, control: { preset: { night_time: true, eco: {} } } },
    'preset_mode',
    ['Night Time', 'eco'],
  ],
  [
    'better-thermostat-normal-climate-card',
    { ...hall, disable_eco: true },
    'preset_mode',
    ['none', 'Night Time'],
  ],
  ['better-thermostat-ui-card', { ...hall, disable_off: true }, 'hvac_mode', ['heat']],
  ['mini-climate', { ...hall, hvac_mode: { hide: true } }, 'hvac_mode', []],
  [
    'slider-button-card',
    { entity: 'cover.blind', slider: { step: 50, invert: false } },
    'position',
    [0, 50, 100],
  ],
  [
    'time-picker-card',
    { entity: 'input_datetime.wake', hide: { seconds: false } },
    'time',
    ['18:30:58', '20:30:58', '19:25:58', '19:35:58', '19:30:53', '19:30:03'],
  ],
])('%s with %j sends as %s %j', (type, config, field, values) => {
  expect(sent(type, config, field)).toEqual(values);
});

test('a long reading takes the room that it needs', () => {
  const stats = Array.from({ length: 5 }, () => ({ entity_id: 'sensor.total' }));
  expect(card('vacuum-card', { ...robo, stats: { default: stats } }).texts).toContain('1,234,567.891 Wh');
});

test.each([
  [{ action: 'call-service', service: 'script.tidy', service_data: { room: 1 } }, ['tidy']],
  [{ action: 'call-service', service: 'script.tidy', data: { room: 1 } }, []],
  [{ action: 'perform-action', perform_action: 'script.tidy' }, []],
])('slider-button-card with the action %j calls %j', (tap_action, services) => {
  const drawn = card('slider-button-card', { entity: 'media_player.den', action_button: { tap_action } });
  expect(servicesOf(drawn)).toEqual([...services, 'volume_set']);
});

test('my-slider keeps the volume below its maxSet', () => {
  expect(sent('my-slider', { entity: 'media_player.den', maxSet: 40 }, 'volume_level').at(-1)).toBe(0.4);
});

test('slider-button-card sets the brightness of a light that has no colour temperature', () => {
  const config = { entity: 'light.dim', slider: { attribute: 'color_temp' } };
  expect(sent('slider-button-card', config, 'brightness').at(-1)).toBe(255);
});

test('shutter-card has a button for its partial position', () => {
  const entities = [{ entity: 'cover.blind', partial_close_percentage: 37 }];
  expect(sent('shutter-card', { entities }, 'position')).toContain(37);
});

test("simple-thermostat switches its header's toggle", () => {
  const drawn = card('simple-thermostat', { ...hall, header: { toggle: { entity: 'switch.boiler' } } });
  expect(callsOf(drawn, 'turn_off')).toMatchObject([{ target: { entity_id: 'switch.boiler' } }]);
});

test.each([
  ['enhanced-shutter-card', { passive_mode: true, entities: ['cover.blind'] }],
  ['enhanced-shutter-card', { entities: [{ entity: 'cover.blind', passive_mode: true }] }],
  ['better-thermostat-normal-climate-card', { ...hall, disable_slider: true }],
])('%s with %j only opens the server', (type, config) => {
  expect(new Set(card(type, config).taps.map(({ kind }) => kind))).toEqual(new Set(['open']));
});

test.each([
  ['enhanced-shutter-card', { entities: [{ entity: 'cover.blind', invert_open_close_cover: true }] }],
  ['enhanced-shutter-card', { invert_percentage_cover: true, entities: ['cover.blind'] }],
  ['enhanced-shutter-card', { shutter_preset: 'awning', entities: ['cover.blind'] }],
  ['my-slider-v2', { entity: 'media_player.den', attribute: 'bass' }],
  ['my-slider-v2', { entity: 'script.dim' }],
  ['slider-button-card', { entity: 'cover.blind', slider: { toggle_on_click: true } }],
  ['simple-thermostat', { ...hall, control: { fan: { entity: 'select.water' } } }],
  ['simple-thermostat', { entity: 'fan.air' }],
  ['mini-climate', { ...hall, fan_mode: { state: { entity: 'select.water' } } }],
  ['modern-circular-gauge', { entity: 'sensor.room', state_format: 'percentage' }],
  ['battery-state-card', cell({ name: '{device.name}' })],
  ['weather-forecast-card', { entity: 'weather.home', forecast: { hourly_group_size: 3 } }],
])('%s with %j is left to the server', (type, config) => {
  expect(card(type, config).drawn).toEqual(['placeholder']);
});

describe("xiaomi-vacuum-map-card's own icons", () => {
  const call = (service, service_data) => ({ action: 'call-service', service, service_data });
  const icon = (service, condition) => ({
    icon: 'mdi:play',
    conditions: [{ ...robo, ...condition }],
    tap_action: call(service, { entity_id: '[[vacuum_entity_id]]' }),
  });
  const map = (config) => card('xiaomi-vacuum-map-card', { ...robo, ...config });

  test('replace the usual buttons, each under its conditions', () => {
    const icons = [icon('script.tidy', { value: 'docked' }), icon('vacuum.pause', { value_not: 'docked' })];
    expect(callsOf(map({ icons }))).toMatchObject([{ service: 'tidy', data: { entity_id: 'vacuum.robo' } }]);
    expect(servicesOf(map({ icons, append_icons: true }))).toEqual(['start', 'return_to_base', 'tidy']);
  });

  test("send a menu's value, and never a variable's name", () => {
    const tap_action = call('select.select_option', { entity_id: '[[entity_id]]', option: '[[value]]' });
    const menu = { type: 'menu', entity: 'select.water', available_values_attribute: 'options', tap_action };
    const unfilled = { icon: 'mdi:play', tap_action: call('script.tidy', { rooms: '[[selection]]' }) };
    expect(callsOf(map({ icons: [menu, unfilled] })).map(({ data }) => data)).toEqual([
      { entity_id: 'select.water', option: 'low' },
      { entity_id: 'select.water', option: 'high' },
    ]);
  });
});
