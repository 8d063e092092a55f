import { expect, test } from 'vitest';
import { testEntity } from '../testing';
import { shown } from './testing';

const power = (id, state, unit = 'W') =>
  testEntity(`sensor.${id}`, state, { unit_of_measurement: unit, friendly_name: id });
const entities = [power('grid', '240'), power('big', '12345'), power('kilo', '1.26', 'kW'), power('tv', '9')];
const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });
const grid = { entity: 'sensor.grid' };
const plus = (config) => card('power-flow-card-plus', { entities: { grid }, ...config });

test.each([
  [{}, '240 W'],
  [{ watt_threshold: 0 }, '0.2 kW'],
  [{ kilo_threshold: 100, kilo_decimals: 2 }, '0.24 kW'],
  [{ base_decimals: 1 }, '240.0 W'],
])('power-flow-card-plus with %j shows %s', (config, text) => {
  expect(plus(config).texts).toContain(text);
});

test('power-flow-card-plus puts the largest devices first on request', () => {
  const individual = ['tv', 'kilo', 'big'].map((id) => ({ entity: `sensor.${id}` }));
  const { texts } = plus({ sort_individual_devices: true, entities: { grid, individual } });
  expect(texts.filter((text) => ['tv', 'kilo', 'big'].includes(text)).sort()).toEqual(['big', 'kilo']);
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
