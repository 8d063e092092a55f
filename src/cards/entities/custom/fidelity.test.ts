import { describe, expect, test } from 'vitest';
import { callsOf, servicesOf, shown } from '../../adapters/testing';
import { nodesOf, testEntity } from '../../testing';

const entities = [
  testEntity('sensor.power', '1520', { friendly_name: 'Power', unit_of_measurement: 'W', share: 0.25 }),
  testEntity('sensor.run', '65', { device_class: 'duration', unit_of_measurement: 'min' }),
  testEntity('sensor.gone', 'unavailable', { share: 0.25 }),
  testEntity('light.desk', 'on', { brightness: 128, supported_color_modes: ['brightness'] }),
  testEntity('switch.pump', 'off'),
  testEntity('timer.egg', 'paused', { remaining: '0:04:00' }),
  testEntity('button.restart', 'unknown'),
  testEntity('cover.blind', 'open'),
  testEntity('scene.night', 'unknown'),
];
const row = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });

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
    [{ entity: 'timer.egg' }, expect.stringMatching(/^4:00/)],
  ])('with %j reads %s', (config, value) => {
    expect(multiple(config).texts.at(-1)).toEqual(value);
  });

  test.each([
    [{ entity: 'switch.pump', value: 'off' }, false],
    [{ attribute: 'share', below: 1 }, false],
    [true, false],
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

  test("gives way to its entity's own row where Jinja decides a value", () => {
    expect(multiple({ entities: [{ name: 'Cost', template: '{{ 1 }}' }] }).texts).toEqual([
      'Power',
      '1,520 W',
    ]);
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
