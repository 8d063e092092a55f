import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createCardContext } from '@/cards/registry/resolve-card';
import { drawCard, nodesOf, TEST_NOW, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { forecast } from '@/snapshot/resources/forecast';

const HOUR = 3_600_000;
const entity = 'weather.home';
const SPACING = { daily: 24, hourly: 1, twice_daily: 12 };
const FEATURE = { daily: 1, hourly: 2, twice_daily: 4 };
const ATTRIBUTES = {
  temperature: 18.46,
  temperature_unit: '°C',
  humidity: 61,
  wind_speed: 18,
  wind_bearing: 90,
  wind_speed_unit: 'km/h',
  pressure: 29.92,
  pressure_unit: 'inHg',
  precipitation_unit: 'mm',
};
const SENSORS = [
  testEntity('sensor.porch', '68', { unit_of_measurement: '°F' }),
  testEntity('sensor.gusts', '3', { unit_of_measurement: 'm/s' }),
  testEntity('sensor.broken', 'unavailable', { unit_of_measurement: '°C' }),
];
const TODAY = { temperature: 25, templow: 11, wind_speed: 14, precipitation: 2 };

function nodes(config, figures = [TODAY], kind = 'daily') {
  const slots = figures.map((each, at) => ({
    time: TEST_NOW + at * SPACING[kind] * HOUR,
    condition: 'sunny',
    ...each,
  }));
  const entities = [
    testEntity(entity, 'sunny', { ...ATTRIBUTES, supported_features: FEATURE[kind] }),
    ...SENSORS,
  ];
  const resources = [[forecast(entity, kind), { slots, fetchedAt: TEST_NOW }]];
  return drawCard(createCardContext(testContext({ entities, resources })).card({ entity, ...config }), 380);
}
const texts = (...given) => textsOf(nodes(...given));
const custom = (name) => (options) => ({ type: `custom:${name}`, ...options });
const [clock, simple, chart, hourly] = [
  'clock-weather-card',
  'simple-weather-card',
  'weather-chart-card',
  'hourly-weather',
].map(custom);
const builtIn = { type: 'weather-forecast', forecast_type: 'daily' };
const list = (options) =>
  clock({ sections: { header: { hide: true }, forecast_strip: { hide: true }, forecast_list: options } });

describe('a forecast with nulls and gaps', () => {
  test('has no high where today has only a low', () => {
    expect(texts(builtIn, [{ templow: -3 }])).toEqual([
      'Sunny',
      'home',
      '18.46',
      '°C',
      '61%',
      'Wed',
      '—',
      '-3°',
    ]);
    expect(texts(simple(), [{ templow: -3 }])).toContain('-3 °C / —');
    expect(texts(list(), [{ templow: -3 }])).toEqual(['Today', '-3°', '—']);
  });

  test('has no low where today has only a high', () => {
    expect(texts(builtIn, [{ temperature: 25 }])).toContain('25 °C / —');
    expect(texts(list(), [{ temperature: 25 }])).toEqual(['Today', '—', '25°']);
  });

  test('keeps an empty day in a list, and leaves it out of the built-in card as the frontend does', () => {
    const days = [TODAY, {}, TODAY];
    expect(texts(list(), days).slice(3, 6)).toEqual(['Thu', '—', '—']);
    expect(texts(builtIn, days)).not.toContain('Thu');
  });

  test("takes no night's temperature for the day's high", () => {
    const halves = [{ is_daytime: true }, { is_daytime: false, temperature: 4, time: TEST_NOW + 8 * HOUR }];
    expect(texts(list(), halves, 'twice_daily')).toEqual(['Today', '4°', '—']);
  });

  test("breaks a chart's line", () => {
    const days = [20, 21, undefined, 23, 24].map((temperature) => ({ temperature }));
    const lines = nodesOf(nodes(chart(), days), 'vector').flatMap(({ paths }) => paths);
    expect(lines.find(({ stroke }) => stroke === '#ff9800').d.match(/M/g)).toHaveLength(2);
  });

  test('has no mark for an unknown amount of rain, and a stub for none', () => {
    const marks = (...amounts) =>
      nodesOf(
        nodes(
          { type: 'tile', features: [{ type: 'precipitation-forecast' }] },
          amounts.map((precipitation) => ({ precipitation })),
        ),
        'box',
      ).length;
    expect(marks(1, 0) - marks(1, undefined)).toBe(1);
  });

  test('shows only temperatures that it has, in every card', () => {
    const figure = (min, max) => fc.option(fc.integer({ min, max }), { nil: undefined, freq: 2 });
    const days = fc.array(fc.record({ temperature: figure(30, 39), templow: figure(1, 9) }), {
      maxLength: 5,
    });
    const cards = [
      builtIn,
      list(),
      simple(),
      chart(),
      hourly({ label_spacing: 1 }),
      custom('weather-card')(),
    ];
    fc.assert(
      fc.property(fc.constantFrom(...cards), days, (config, figures) => {
        const shown = texts(config, figures).join(' ');
        const known = [18.46, 18.5, 18, ...figures.flatMap(Object.values)];
        expect(known).toEqual(expect.arrayContaining((shown.match(/-?[\d.]+(?= ?°)/g) ?? []).map(Number)));
        expect(shown).not.toMatch(/NaN|undefined|∞/);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

test.each([
  [clock({ additional_sensors: { temperature: 'sensor.porch' } }), '20 °C Today 11° 25°'],
  [clock({ temperature_unit: 'fahrenheit' }), '65 °F Today 52° 77°'],
  [clock({ round_temperatures: false }), '18.46 °C'],
  [clock({ time_zone: 'Pacific/Kiritimati' }), 'Thu, Jun 18'],
  [simple({ custom: [{ temp: 'sensor.porch' }] }), '68 °F home Sunny 11 °C / 25 °C'],
  [simple({ custom: [{ high: 'sensor.porch' }] }), '11 °C / 68 °F'],
  [simple({ custom: [{ low: 'sensor.broken' }] }), '— / 25 °C'],
  [chart({ windspeed: 'sensor.gusts' }), '11 km/h (E)'],
  [chart({ speed: 'm/s', show_wind_direction: false }), '18.5 °C 61% 1,013 hPa 5 m/s 25°'],
  [
    chart({ units: { pressure: 'mmHg', speed: 'mph' }, show_humidity: false }),
    '°C 760 mmHg 11 mph (E) 25° 11° Wed 2 mm 9 mph',
  ],
  [chart({ show_feels_like: true, feels_like: 'sensor.porch' }), '18.5 °C Feels like 68 °F'],
  [chart({ show_temperature: false, show_time: true, show_day: true }), 'Sunny Wednesday 61%'],
])('%j shows %s', (config, expected) => {
  expect(texts(config).join(' ')).toContain(expected);
});

test.each([
  clock({ additional_sensors: { temperature: 'sensor.broken' } }),
  simple({ custom: [{ temp: 'sensor.broken' }] }),
  chart({ temp: 'sensor.broken' }),
])("%j does not put the weather's temperature in place of its sensor's", (config) => {
  expect(texts(config).join(' ')).toMatch(/^(?!.*18[.\d]* °C).*Sunny/);
});

test('clock-weather-card has a strip of hours, and makes days of them', () => {
  const hours = Array.from({ length: 36 }, (_, at) => ({
    temperature: at,
    precipitation_probability: 24 + at,
  }));
  const sections = { header: { hide: true }, forecast_strip: { count: 2 } };
  expect(texts(clock({ sections }), hours, 'hourly').join(' ')).toBe(
    '12:00 0° 20% 13:00 1° 30% Today 0° 18° Thu 12° 35°',
  );
  expect(texts(list({ forecast_type: 'hourly', count: 2 }), hours, 'hourly').join(' ')).toBe(
    '12:00 0° 18° 13:00 0° 1°',
  );
});

test('hourly-weather adds up the rain under each label, unless some of it is unknown', () => {
  const hours = [1, 2, 3, undefined].map((precipitation) => ({
    precipitation,
    precipitation_probability: 50,
  }));
  const config = hourly({
    name: null,
    hide_bar: true,
    hide_temperatures: true,
    show_precipitation_amounts: true,
    show_precipitation_probability: true,
  });
  expect(texts(config, hours, 'hourly')).toEqual(['12:00', '3 mm', '75%', '14:00', '—', '75%']);
});

test.each([
  [clock({ sections: { header: { rows: [{ segments: [] }] } } }), 'placeholder'],
  [list({ attribute: 'uv_index' }), 'placeholder'],
  [clock({ locale: 'sv' }), 'placeholder'],
  [clock({ locale: 'en-GB', weather_animation: true, forecast_rows: 'many' }), 'native'],
  [chart({ units: { speed: 'Bft' } }), 'placeholder'],
  [chart({ units: { speed: 'km/h', pressure: '' } }), 'native'],
  [hourly({ show_current: true }), 'placeholder'],
  [simple({ tap_action: { action: 'toggle' } }), 'placeholder'],
  [simple({ primary_info: false, backdrop: true }), 'native'],
  [custom('weather-card')({ forecast_type: 'legacy' }), 'placeholder'],
])('%j is drawn as %s', (config, drawn) => {
  expect(nodes(config)[0].card.drawn).toBe(drawn);
});
