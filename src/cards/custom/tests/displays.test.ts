import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { shown } from './testing';

const watts = (id, state) => testEntity(id, state, { unit_of_measurement: 'W' });
const entities = [
  testEntity('sensor.bearing', '225'),
  testEntity('sensor.wind', '12.34', { unit_of_measurement: 'km/h', gusts_from: 'ene' }),
  testEntity('sensor.garden', '17.5'),
  testEntity('weather.home', 'sunny', { temperature: 30, temperature_unit: '°C' }),
  testEntity('camera.porch', 'idle', { friendly_name: 'Porch' }),
  testEntity('camera.yard', 'idle', { friendly_name: 'Yard' }),
  watts('sensor.roof', '900'),
  watts('sensor.meter', '200'),
];
const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });

test('compass-card names the point of a bearing or of letters, under its value', () => {
  const value_sensors = [{ sensor: 'sensor.wind', decimals: 0 }];
  const compass = (sensor) =>
    card('compass-card', { indicator_sensors: [sensor], value_sensors }).texts.slice(-2);
  expect(compass({ sensor: 'sensor.bearing' })).toEqual(['12 km/h', 'SW']);
  expect(compass({ sensor: 'sensor.wind', attribute: 'gusts_from' })).toEqual(['12 km/h', 'ENE']);
});

test("weather-forecast-card shows its sensor's temperature", () => {
  const { texts } = card('weather-forecast-card', {
    entity: 'weather.home',
    temperature_entity: 'sensor.garden',
  });
  expect(texts).toContain('17.5');
  expect(texts).not.toContain('30');
});

test('power-wheel-card takes a positive grid power for export, unless it is told otherwise', () => {
  const wheel = (config) =>
    card('power-wheel-card', {
      solar_power_entity: 'sensor.roof',
      grid_power_entity: 'sensor.meter',
      ...config,
    });
  expect(wheel({}).texts).toContain('700 W');
  expect(wheel({ production_is_positive: false }).texts).toContain('1,100 W');
  expect(wheel({ initial_view: 'money' }).drawn).toEqual(['placeholder']);
});

test('surveillance-card has each camera', () => {
  const { taps } = card('surveillance-card', {
    cameras: [{ entity: 'camera.porch' }, { entity: 'camera.yard' }],
  });
  expect(taps.map(({ entityId }) => entityId)).toEqual(['camera.porch', 'camera.yard']);
});

test('html-template-card shows the words of its HTML, unless that holds a script', () => {
  const html = (content) => card('html-template-card', { content, ignore_line_breaks: true });
  expect(html('<style>p {}</style>\n    <p>Bins\n    today</p>').texts).toEqual(['Bins today']);
  expect(html('<b onclick="go()">Go</b>').drawn).toEqual(['placeholder']);
});
