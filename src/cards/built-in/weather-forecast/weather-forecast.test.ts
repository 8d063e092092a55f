import { expect, test } from 'vitest';
import { drawCard, TEST_NOW, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { forecast } from '@/snapshot/resources/forecast';
import { weatherForecastCard } from './weather-forecast';

function texts(attributes: object, options: object) {
  const entities = [testEntity('weather.home', 'sunny', { supported_features: 1, ...attributes })];
  const slots = [{ time: TEST_NOW + 86_400_000, temperature: -0.4, templow: -7.5 }];
  const resources = [[forecast('weather.home', 'daily'), { slots, fetchedAt: TEST_NOW }]];
  return textsOf(
    drawCard(
      weatherForecastCard({ entity: 'weather.home', ...options }, testContext({ entities, resources })),
      380,
    ),
  );
}

test('a half below zero is rounded to the colder degree, and zero has no sign', () => {
  expect(texts({ temperature: -2.5 }, { forecast_type: 'daily', round_temperature: true })).toEqual(
    expect.arrayContaining(['-3', '0°', '-8°']),
  );
});

test("gusts have the wind's unit", () => {
  const wind = { wind_gust_speed: 9, wind_speed_unit: 'm/s' };
  expect(texts(wind, { secondary_info_attribute: 'wind_gust_speed' })).toContain('Wind gust speed 9 m/s');
});
