import { expect, test } from 'vitest';
import { forecast } from '@/snapshot/resources/forecast';
import { shown } from '../adapters/testing';
import { TEST_NOW, testEntity } from '../testing';

const entity = 'weather.home';
const entities = [
  testEntity(entity, 'sunny', {
    supported_features: 1,
    temperature: 18,
    temperature_unit: '°C',
    humidity: 61,
    wind_speed_unit: 'km/h',
    pressure_unit: 'hPa',
  }),
  testEntity('sensor.porch', '68', { unit_of_measurement: '°F' }),
  testEntity('sensor.gusts', '3', { unit_of_measurement: 'm/s' }),
];
const today = { time: TEST_NOW, condition: 'sunny', temperature: 25, templow: 11, wind_speed: 14 };
const resources = [[forecast(entity, 'daily'), { slots: [today], fetchedAt: TEST_NOW }]];
const card = (type, config) => shown({ type: `custom:${type}`, entity, ...config }, { entities, resources });
const text = (type, config) => card(type, config).texts.join(' ');

test.each([
  ['clock-weather-card', { temperature_sensor: 'sensor.porch' }, '20 °C'],
  ['clock-weather-card', { apparent_sensor: 'sensor.porch' }, '20 °C'],
  ['simple-weather-card', { custom: [{ temp: 'sensor.porch' }] }, '25 °C / 11 °C'],
  ['weather-chart-card', { windspeed: 'sensor.gusts' }, '14 km/h'],
])('%s with %j mixes no units, and shows %s', (type, config, expected) => {
  expect(text(type, config)).toContain(expected);
});

test('weather-chart-card follows show_humidity', () => {
  expect(text('weather-chart-card', {})).toContain('61%');
  expect(text('weather-chart-card', { show_humidity: false })).not.toContain('61%');
});

test.each([
  [{ units: { speed: 'Bft' } }, 'placeholder'],
  [{ units: { pressure: 'mmHg' } }, 'placeholder'],
  [{ units: { speed: 'km/h', pressure: '' } }, 'native'],
])('weather-chart-card with %j is %s', (config, drawn) => {
  expect(card('weather-chart-card', config).drawn).toEqual([drawn]);
});
