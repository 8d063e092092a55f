import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { shown } from './testing';

const power = (id, state, unit = 'W') =>
  testEntity(`sensor.${id}`, state, { unit_of_measurement: unit, friendly_name: id });
const entities = [
  power('grid', '240'),
  power('big', '12345'),
  power('kilo', '1.26', 'kW'),
  power('tv', '9'),
  power('dark', 'unavailable'),
  power('idle', '0'),
  power('volts', '230', 'V'),
];
const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });
const grid = { entity: 'sensor.grid' };
const plus = (config) => card('power-flow-card-plus', { entities: { grid }, ...config });

test.each([
  [{}, '240 W'],
  [{ watt_threshold: 0 }, '240 W'],
  [{ kilo_threshold: 100, kilo_decimals: 2 }, '0.24 kW'],
  [{ base_decimals: 1 }, '240 W'],
  [{ base_decimals: 1, keep_trailing_zeros: true }, '240.0 W'],
  [{ entities: { grid: { ...grid, unit_of_measurement: 'kW', decimals: 3 } } }, '0.24 kW'],
])('power-flow-card-plus with %j shows %s', (config, text) => {
  expect(plus(config).texts).toContain(text);
});

test('power-flow-card-plus puts the largest devices first on request', () => {
  const individual = ['tv', 'kilo', 'big'].map((id) => ({ entity: `sensor.${id}` }));
  const { texts } = plus({ sort_individual_devices: true, entities: { grid, individual } });
  expect(texts.filter((text) => ['tv', 'kilo', 'big'].includes(text)).sort()).toEqual(['big', 'kilo']);
});

const words = (parts) => plus({ entities: parts }).texts.join();

test('a source without a number is not 0 W, and leaves the home unknown unless that has a meter', () => {
  const battery = { entity: 'sensor.dark' };
  expect(words({ grid, battery })).toBe('0 W,240 W,Grid,—,Home,—,—,Battery');
  const home = { entity: 'sensor.tv', override_state: true };
  expect(words({ grid, battery, home })).toContain('9 W,Home');
  expect(words({ grid, home: { ...home, entity: 'sensor.dark' } })).toContain('240 W,Home');
  expect(words({ grid, individual: [{ ...battery, display_zero: true }] })).toContain('dark,Unavailable');
});

test.each([
  ['below_horizon', '240 W'],
  ['above_horizon', '—'],
])('with the sun %s and the inverter offline, the home reads %s', (state, text) => {
  const config = {
    type: 'custom:power-flow-card',
    watt_threshold: 1000,
    entities: { grid: 'sensor.grid', solar: 'sensor.dark' },
  };
  const { texts } = shown(config, { entities: [...entities, testEntity('sun.sun', state)] });
  expect(texts.join()).toBe(`Solar,—,0 W,240 W,Grid,${text},Home`);
});

test('a circle shows one way, a second reading, or nothing at zero, as it is asked to', () => {
  const secondary_info = { entity: 'sensor.volts' };
  expect(words({ grid: { ...grid, display_state: 'one_way', secondary_info } })).toBe(
    '230 V,240 W,Grid,240 W,Home',
  );
  expect(words({ grid, solar: { entity: 'sensor.idle', display_zero: false } })).not.toContain('Solar');
});

test.each([
  ['power-flow-card', { entities: { grid: 'sensor.grid', gas: 'sensor.tv' } }],
  ['power-flow-card-plus', { entities: { grid }, topology: 'battery_hub' }],
  ['power-flow-card-plus', { entities: { grid: { entity: 'sensor.grid | sensor.tv' } } }],
  ['power-flow-card-plus', { entities: { grid, fossil_fuel_percentage: { entity: 'sensor.tv' } } }],
  [
    'power-flow-card-plus',
    { entities: { grid: { ...grid, power_outage: { entity: 'sensor.tv', state_alert: 9 } } } },
  ],
  ['power-wheel-card', { grid_power_entity: 'sensor.grid', initial_auto_toggle_view: true }],
])('%s with %j is left to the server', (type, config) => {
  expect(card(type, config).drawn).toEqual(['placeholder']);
});

test('devices are subtracted from the home on request', () => {
  const parts = { grid, home: { subtract_individual: true }, individual: [{ entity: 'sensor.tv' }] };
  expect(plus({ entities: parts }).texts).toEqual(expect.arrayContaining(['240 W', '231 W', '9 W']));
  expect(plus({ entities: { ...parts, home: {} } }).texts).not.toContain('231 W');
});

test.each([
  ['sensor.kilo', 2, '1.26 kW'],
  ['sensor.big', undefined, '12,345 W'],
])('power-wheel-card keeps the unit of %s', (grid_power_entity, power_decimals, text) => {
  expect(card('power-wheel-card', { grid_power_entity, power_decimals }).texts).toContain(text);
});
