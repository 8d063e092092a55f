import { describe, expect, test } from 'vitest';
import { nodesOf, testEntity } from '@/cards/testing';
import { callsOf, servicesOf, shown } from './testing';

const entities = [
  testEntity('sensor.power', '1520', { friendly_name: 'Power', unit_of_measurement: 'W', share: 0.25 }),
  testEntity('sensor.run', '65', { device_class: 'duration', unit_of_measurement: 'min' }),
  testEntity('sensor.gone', 'unavailable', { share: 0.25 }),
  testEntity('sensor.price', '0.0042', { unit_of_measurement: '€', tariff: 'off peak', net: '1.250' }),
  testEntity('media_player.den', 'on', { volume_level: 0.2, supported_features: 4 | 8 | 256 }),
  testEntity('light.desk', 'on', { brightness: 128, supported_color_modes: ['brightness'] }),
  testEntity('switch.pump', 'off'),
  testEntity('timer.egg', 'paused', { remaining: '0:04:00' }),
  testEntity('button.restart', 'unknown'),
  testEntity('cover.blind', 'open', { current_position: 100 }),
  testEntity('scene.night', 'unknown'),
];
const row = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });
const inList = (type, config) =>
  shown({ type: 'entities', entities: [{ type: `custom:${type}`, ...config }] }, { entities });

describe('multiple-entity-row', () => {
  const multiple = (config) => row('multiple-entity-row', { entity: 'sensor.power', ...config });

  test.each([
    [{ format: 'kilo1', unit: 'kW' }, '1.5 kW'],
    [{ format: 'mega3', unit: 'MW' }, '0.002 MW'],
    [{ format: 'milli', unit: 'mW' }, '1,520,000 mW'],
    [{ format: 'invert, kilo, precision1', unit: 'kW' }, '-1.5 kW'],
    [{ attribute: 'share', format: 'percent' }, '25%'],
    [{ entity: 'sensor.run', unit: 'minutes' }, '65 minutes'],
    [{ entity: 'sensor.gone', attribute: 'share' }, 'Unavailable'],
    [{ entity: 'light.desk', attribute: 'brightness' }, '50%'],
    [{ entity: 'sensor.price', format: 'invert' }, '-0.0042 €'],
    [{ entity: 'sensor.price', attribute: 'net', unit: 'ct' }, '1.250 ct'],
    [{ entity: 'sensor.price', attribute: 'tariff', format: 'title' }, 'Off Peak'],
    [{ attribute: 'missing', format: 'kilo' }, '—'],
    [{ time_format: 'kilo1', unit: 'kW' }, '1.5 kW'],
    [{ entities: ['sensor.price'], show_state_first: true }, '0.0042 €'],
    [{ entity: 'timer.egg' }, expect.stringMatching(/^4:00/)],
  ])('with %j reads %s', (config, value) => {
    expect(multiple(config).texts.at(-1)).toEqual(value);
  });

  test.each([
    [{ entity: 'switch.pump', value: 'off' }, false],
    [{ attribute: 'share', below: 1 }, false],
    [true, true],
    [{ below: null, above: null }, true],
    [1520, false],
    ['1520.0', true],
    [{ entity: 'switch.pump', value: 'on' }, true],
  ])('hide_if %j leaves an item shown: %s', (hide_if, isShown) => {
    expect(multiple({ entities: [{ name: 'Item', hide_if }] }).texts.includes('Item')).toBe(isShown);
  });

  test("hides the row's own value too", () => {
    expect(multiple({ hide_if: { above: 1000 }, default: 'high' }).texts).toEqual(['Power', 'high']);
  });

  test('a switch asks where its tap_action has a confirmation', () => {
    const pump = { entity: 'switch.pump', toggle: true, tap_action: { action: 'none', confirmation: true } };
    for (const config of [pump, { entities: [pump] }])
      expect(callsOf(multiple(config)).map(({ confirm }) => !!confirm)).toEqual([true]);
  });

  test('toggles the entity that an action names', () => {
    const item = { entity: 'light.desk', tap_action: { action: 'toggle', entity: 'switch.pump' } };
    for (const config of [item, { entities: [item] }])
      expect(callsOf(multiple(config))).toMatchObject([
        { service: 'turn_on', target: { entity_id: 'switch.pump' } },
      ]);
  });

  test("gives way to its entity's own name and state where Jinja decides a value", () => {
    expect(
      inList('multiple-entity-row', { entity: 'sensor.power', name: 'Cost', template: '{{ 1 }}' }).texts,
    ).toEqual(['Power', '1,520 W']);
    expect(callsOf(inList('multiple-entity-row', { entity: 'switch.pump', name: '{{ 1 }}' }))).toEqual([]);
    expect(multiple({ name: 'Cost', styles: { color: '{{ 1 }}' } }).drawn).toEqual(['native']);
  });
});

describe('paper-buttons-row', () => {
  test.each([
    ['button.restart', []],
    ['cover.blind', ['close_cover']],
    ['scene.night', ['turn_on']],
  ])('a button of %s calls %j', (entity, services) => {
    expect(servicesOf(row('paper-buttons-row', { buttons: [entity] }))).toEqual(services);
  });

  test.each([
    [{ entity: 'sensor.power', state: 'Hidden' }, 'Power'],
    [{ entity: 'switch.pump', layout: 'icon|state' }, 'OFF'],
    [{ entity: 'switch.pump', layout: ['icon', ['state']], state_text: { off: 'Still' } }, 'Still'],
    [{ entity: 'switch.pump', name: { entity: 'sensor.power', postfix: ' W' } }, '1520 W'],
    [{ entity: 'sensor.power', name: { attribute: 'missing' } }, '—'],
  ])('%j reads %s', (button, text) => {
    expect(row('paper-buttons-row', { buttons: [button] }).texts).toEqual([text]);
  });

  test.each([
    { action: 'perform-action', perform_action: 'script.a' },
    { action: 'call-service', service: 'light.turn_on', data: { entity_id: 'light.desk' } },
  ])('%j, which the row does not know, calls nothing', (tap_action) => {
    expect(callsOf(row('paper-buttons-row', { buttons: [{ entity: 'switch.pump', tap_action }] }))).toEqual(
      [],
    );
  });

  test("a button keeps the question of the dashboard's preset", () => {
    const presets = { careful: { tap_action: { confirmation: true } } };
    const config = { type: 'custom:paper-buttons-row', preset: 'careful', buttons: ['switch.pump'] };
    expect(callsOf(shown(config, { entities }, { paper_buttons_row: { presets } }))[0].confirm).toBeDefined();
  });

  test("a button's action adds to that of base_config, and keeps its question", () => {
    const base_config = { tap_action: { action: 'toggle', confirmation: { text: 'Sure?' } } };
    const buttons = [{ entity: 'switch.pump', tap_action: { action: 'call-service', service: 'script.a' } }];
    expect(callsOf(row('paper-buttons-row', { base_config, buttons }))).toMatchObject([
      { service: 'a', confirm: { text: 'Sure?' } },
    ]);
  });
});

test('slider-entity-row counts the limits of `brightness` up to 255', () => {
  const config = { entity: 'light.desk', attribute: 'brightness', max: 102, full_row: true };
  expect(Math.max(...callsOf(row('slider-entity-row', config)).map(({ data }) => data.brightness))).toBe(102);
});

test('the switch of template-entity-row shows `active`, and so acts the other way', () => {
  const config = { entity: 'switch.pump', toggle: true };
  expect(servicesOf(row('template-entity-row', { ...config, active: true }))).toEqual(['turn_off']);
  expect(servicesOf(row('template-entity-row', config))).toEqual(['turn_on']);
});

test('multiple-entity-row moves its values closer, or below the name, sooner than cut words', () => {
  const names = ['Duration', 'Remaining', 'Complete'];
  const { nodes } = row('multiple-entity-row', {
    entity: 'switch.pump',
    name: 'Bed',
    secondary_info: 'Drip line',
    state_header: 'Status',
    entities: names.map((name) => ({ entity: 'switch.pump', name })),
  });
  const drawn = nodesOf(nodes, 'text').map(({ text }) => text);
  expect(drawn).toEqual(expect.arrayContaining([...names, 'Status', 'Drip line']));
});

test.each([
  [{ entity: 'media_player.den', toggle: true }, ['volume_set', 'volume_mute']],
  [{ entity: 'light.desk', attribute: 'red' }, []],
  [{ entity: 'light.desk', attribute: 'hue' }, []],
  [{ entity: 'timer.egg' }, []],
])('slider-entity-row with %j calls %j', (config, services) => {
  expect(servicesOf(inList('slider-entity-row', config))).toEqual(services);
});

test("template-entity-row leaves the frontend's own words to the server", () => {
  expect(row('template-entity-row', { name: 'Pump', state: '_(state.default.off)' }).drawn).toEqual([
    'placeholder',
  ]);
});
