import { afterAll, beforeAll, expect, test } from 'vitest';
import { Bench } from './bench';
import type { Trial } from './trials';

let bench: Bench;
beforeAll(async () => void (bench = await Bench.open()));
afterAll(() => bench.phone.kill());

const alone = (card, more?: Partial<Trial>): Trial => ({ view: { sections: [{ cards: [card] }] }, ...more });

// What random trials have found, kept here because any change to a kind changes the trials of a seed.
test.each<[string, Trial, RegExp]>([
  [
    'an axis whose top is below its data ends at that top',
    alone({ type: 'history-graph', max_y_axis: 9, entities: ['number.doorbell_volume'] }),
    /8\.8 9\.0 %/,
  ],
  [
    'a statistic named constructor has no data',
    alone({ type: 'statistics-graph', entities: ['constructor'] }),
    /No data/,
  ],
  [
    "a clock in an unknown zone has the phone's time",
    alone({ type: 'clock', time_zone: 'Hall' }),
    /^as of 12:0\d/,
  ],
  [
    'half a surrogate pair in a title is harmless',
    { view: { title: '\ud83d', cards: [{ type: 'sensor', entity: 'sensor.outside_temperature' }] } },
    /°C/,
  ],
  [
    'a picture with an empty title is drawn',
    alone({ type: 'picture-glance', image: '/local/a.png', title: '' }),
    /^updated/,
  ],
  [
    'rows of badges on a low page keep clear of one another',
    { size: '380x100', view: { badges: Array(6).fill('sensor.outside_temperature') } },
    /°C/,
  ],
  [
    'a badge keeps clear of the button beside it',
    { size: '110x48', view: { badges: ['sensor.outside_temperature', {}] } },
    /°C|…/,
  ],
  [
    'a card with too few rows stays within them',
    alone({
      type: 'custom:xiaomi-vacuum-map-card',
      entity: 'vacuum.robot',
      grid_options: { rows: 2, max_rows: 0 },
    }),
    /updated/,
  ],
  [
    'an object as a reading is shown as JSON',
    alone(
      { type: 'plant-status', entity: 'plant.fern' },
      { states: { 'plant.fern': { attributes: { temperature: { a: 1 } } } } },
    ),
    /\{"a":1\}/,
  ],
  [
    'a colour slider beside a mirrored tile’s name keeps clear of it',
    {
      language: 'ar-EG',
      view: {
        sections: [
          {
            cards: [
              {
                type: 'tile',
                entity: 'light.tv_strip',
                features: [{ type: 'light-color-temp' }],
                features_position: 'inline',
              },
            ],
          },
        ],
      },
    },
    /TV strip/,
  ],
  [
    'the demo names the option that it refuses',
    alone({
      type: 'statistic',
      entity: 'sensor.outside_temperature',
      stat_type: 'max',
      period: { calendar: {} },
    }),
    /calendar\.period/,
  ],
])('%s', async (_, trial, shown) => {
  expect(await bench.flawsOf(trial)).toEqual([]);
  expect(bench.phone.report(bench.widgetId).texts.join(' ')).toMatch(shown);
});
