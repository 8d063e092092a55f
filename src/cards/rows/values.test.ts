import { expect, test } from 'vitest';
import { entitiesCard } from '@/cards/built-in/entities/entities';
import { createCardContext } from '@/cards/registry/resolve-card';
import { drawCard, TEST_NOW, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { forecast } from '@/snapshot/resources/forecast';

const HOUR = 3_600_000;

function row(domain: string, state: string, attributes: object, resources = []) {
  const entities = [testEntity(`${domain}.it`, state, attributes)];
  const card = entitiesCard(
    { entities: [`${domain}.it`] },
    createCardContext(testContext({ entities, resources })),
  );
  return textsOf(drawCard(card, 364)).slice(1);
}

test.each([
  ['climate', 'heat', { preset_mode: 'eco', temperature: 21 }, ['Heat 21°', 'Eco']],
  ['climate', 'heat', { preset_mode: 'eco', current_temperature: 19 }, ['Heat', 'Eco · Currently: 19°']],
  ['climate', 'heat', { preset_mode: 'none', temperature: 21, target_temp_low: 18 }, ['Heat 21°']],
  ['climate', 'dry', { target_humidity_low: 30, target_humidity_high: 50 }, ['Dry 30%–50%']],
  ['humidifier', 'on', { mode: 'sleep', humidity: 45 }, ['On 45%', 'Sleep']],
  ['number', '21.25', { min: 0, max: 1000, step: 1, mode: 'box' }, ['21.25']],
  ['select', 'unavailable', { options: ['Low', 'High'] }, ['Unavailable']],
  ['media_player', 'playing', { media_title: 'Pilot', app_name: 'Player' }, ['Player']],
  [
    'media_player',
    'playing',
    { media_content_type: 'tvshow', media_series_title: 'Show', media_artist: 'Band' },
    ['Show'],
  ],
])('a %s row in the state %s with %j says %j', (domain, state, attributes, texts) => {
  expect(row(domain, state, attributes)).toEqual(texts);
});

test.each([
  ['daily', 1, [{ time: TEST_NOW, temperature: 25, templow: 12 }], '25 °C / 12 °C'],
  ['daily', 1, [{ time: TEST_NOW + 24 * HOUR, temperature: 25, precipitation: 3 }], '3 mm'],
  [
    'hourly',
    2,
    [20, 23, 5].map((temperature, at) => ({ time: TEST_NOW + 8 * at * HOUR, temperature })),
    '23 °C / 20 °C',
  ],
  ['daily', 0, [], 'Humidity 40%'],
])(
  'a weather row with a %s forecast and the features %i, of %j, says %s',
  (type, supported_features, slots, detail) => {
    const attributes = {
      temperature: 20,
      temperature_unit: '°C',
      precipitation_unit: 'mm',
      humidity: 40,
      supported_features,
    };
    const resources = [[forecast('weather.it', type), { slots, fetchedAt: TEST_NOW }]];
    expect(row('weather', 'sunny', attributes, resources)).toEqual(['20 °C', detail]);
  },
);
