import fc from 'fast-check';
import { expect, test } from 'vitest';
import { weatherIcon } from '@/cards/kit/weather/icons';
import { cardKind, cardTypes } from '@/cards/registry';
import { drawCard, nodesOf, TEST_NOW, testContext, testEntity } from '@/cards/testing';
import { pairs } from '@/libraries/d3-array';
import { contains } from '@/scene/areas';
import { rect } from '@/scene/shapes';
import { lightTheme } from '@/scene/theme';
import { textsOf } from '@/scene/transform';
import { forecast } from '@/snapshot/resources/forecast';

const HOUR = 3_600_000;
const entity = 'weather.home';
const series = (length, hours, figures) =>
  Array.from({ length }, (_, at) => ({
    time: TEST_NOW + at * hours * HOUR,
    condition: 'sunny',
    ...figures(at),
  }));
const hourly = series(48, 1, (at) => ({ temperature: at, condition: at < 4 ? 'rainy' : 'sunny' }));
const daily = series(7, 24, (at) => ({ temperature: 20 + at, templow: -0.3 + at, precipitation: at }));

function card(type, options = {}, { features = 3, now = TEST_NOW } = {}) {
  const attributes = {
    temperature: 18.4,
    temperature_unit: '°C',
    humidity: 60,
    supported_features: features,
  };
  const entities = [
    testEntity(entity, 'sunny', {
      ...attributes,
      wind_speed: 9,
      wind_speed_unit: 'km/h',
      wind_bearing: 355,
      friendly_name: 'Home',
    }),
    testEntity('sun.sun', 'above_horizon', {
      next_rising: '2026-06-18T04:30:00Z',
      next_setting: '2026-06-17T20:30:00Z',
    }),
  ];
  const resources = Object.entries({ hourly, daily }).map(([kind, slots]) => [
    forecast(entity, kind),
    { slots, fetchedAt: TEST_NOW },
  ]);
  return cardKind(type)({ entity, ...options }, testContext({ entities, resources }, { now }));
}
const texts = (...choice) => textsOf(drawCard(card(...choice), 380));
const drawing = (condition, isNight) => weatherIcon(rect(0, 0, 48, 48), condition, isNight, lightTheme).paths;

test('every condition but the exceptional has a drawing of its own, and two have a night form', () => {
  const conditions =
    'clear-night cloudy fog hail lightning lightning-rainy partlycloudy pouring rainy snowy snowy-rainy sunny windy windy-variant'.split(
      ' ',
    );
  expect(new Set(conditions.map((each) => JSON.stringify(drawing(each, false)))).size).toBe(
    conditions.length,
  );
  expect(drawing('sunny', true)).toEqual(drawing('clear-night', false));
  expect(drawing('partlycloudy', true)).not.toEqual(drawing('partlycloudy', false));
});

test('hours between sunset and sunrise get the night form', () => {
  const nodes = drawCard(
    card('weather-forecast', { forecast_type: 'hourly', forecast_slots: 19, show_current: false }),
    1000,
  );
  const moon = JSON.stringify(drawing('sunny', true));
  const nights = nodesOf(nodes, 'vector').flatMap(({ paths }, at) =>
    JSON.stringify(paths) === moon ? (12 + at) % 24 : [],
  );
  expect(nights).toEqual([21, 22, 23, 0, 1, 2, 3, 4]);
});

test('a stored forecast moves on while the widget is offline', () => {
  const shown = texts(
    'weather-forecast',
    { forecast_type: 'hourly', show_current: false },
    { now: TEST_NOW + 3.5 * HOUR },
  );
  expect(shown.slice(0, 2)).toEqual(['15:00', '3°']);
});

test('a stored forecast ends with its last day', () => {
  const after = (days) =>
    texts(
      'weather-forecast',
      { forecast_type: 'daily', show_current: false },
      { now: TEST_NOW + days * 24 * HOUR },
    );
  expect(after(6.5)).toContain('26°');
  expect(after(20)).toEqual(['No forecast']);
});

test.each(['custom:weather-card', 'custom:weather-chart-card', 'custom:clock-weather-card'])(
  'low pages break %s between its parts',
  (type) => {
    for (const page of [80, 112]) {
      const paged = card(type).forPage({ width: 164, height: page });
      const parts = pairs<number>([0, ...paged.breaks(164), paged.height(164)]);
      const lines = nodesOf(drawCard(paged, 164), 'text');
      expect(lines.map(({ text }) => text)).toContain('21°');
      expect(parts.filter(([top, bottom]) => bottom - top > page)).toEqual([]);
      const isCut = ({ y, height }) => !parts.some(([top, bottom]) => y >= top && y + height <= bottom);
      expect(lines.filter(isCut)).toEqual([]);
    }
  },
);

test('a title is not left alone on a low page', () => {
  const paged = card('custom:clock-weather-card', { title: 'Outside' }).forPage({ width: 164, height: 80 });
  const first = nodesOf(drawCard(paged, 164), 'text').filter(({ y }) => y < paged.breaks(164)[0]);
  expect(first.map(({ text }) => text)).toEqual(['Outside', 'Sunny', '18', '°C']);
});

test('a forecast that the entity lacks is not asked for', () => {
  expect(texts('weather-forecast', { forecast_type: 'twice_daily', show_current: false })).toEqual([
    'Sunny',
    'Home',
    '18.4',
    '°C',
    '60%',
  ]);
});

test('rounding leaves no negative zero', () => {
  expect(texts('weather-forecast', { forecast_type: 'daily', round_temperature: true })).toContain(
    '20 °C / 0 °C',
  );
});

test('weather-card shows the parts that are asked for', () => {
  expect(texts('custom:weather-card', { current: false, forecast: false })).toEqual([
    '60%',
    '9 km/h (N)',
    '04:30',
    '20:30',
  ]);
  expect(
    texts('custom:weather-card', {
      current: false,
      details: false,
      forecast_type: 'hourly',
      number_of_forecasts: 2,
    }),
  ).toEqual(['12:00', '0°', '13:00', '1°']);
});

test('simple-weather-card shows the chosen facts', () => {
  const options = { name: 'here', primary_info: ['wind_bearing', 'humidity'], secondary_info: 'extrema' };
  expect(texts('custom:simple-weather-card', options)).toEqual([
    '18.4 °C here',
    'Sunny',
    'N',
    '60%',
    '-0.3 °C / 20 °C',
  ]);
});

test('weather-chart-card draws warmer days higher, and wetter days with taller bars', () => {
  const nodes = drawCard(
    card('custom:weather-chart-card', { show_main: false, show_attributes: false }),
    380,
  );
  const heightOf = (label) => nodesOf(nodes, 'text').find(({ text }) => text === label).y;
  expect(heightOf('26°')).toBeLessThan(heightOf('20°'));
  const bars = nodesOf(nodes, 'box').filter(({ fill }) => fill.startsWith('#84d1fd'));
  expect(bars.map(({ height }) => Math.round(height / bars[0].height))).toEqual([1, 2, 3, 4, 5, 6]);
});

test('hourly-weather joins equal conditions, from its offset', () => {
  const options = { name: null, offset: 1, num_segments: 6, label_spacing: 3, hide_hours: true };
  expect(texts('custom:hourly-weather', options)).toEqual(['Rainy', 'Sunny', '1°', '4°']);
});

test('at any size, every weather card keeps its text inside it', () => {
  const types = cardTypes().filter(
    (type) => type.includes('weather') && type !== 'custom:weather-forecast-card',
  );
  const sizes = [fc.integer({ min: 110, max: 700 }), fc.integer({ min: 56, max: 500 })];
  const property = fc.property(fc.constantFrom(...types), ...sizes, (type, width, height) => {
    const lines = nodesOf(drawCard(card(type, { forecast_type: 'hourly' }), width, height), 'text');
    expect(lines.filter((line) => line.text && !contains(rect(0, 0, width, height), line))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
