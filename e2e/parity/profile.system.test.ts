import { beforeAll, expect, test } from 'vitest';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { setUpOwnServer } from '../setup/own-server';
import { onBothSides } from './both-sides';

// The profile is the user's, so on the shared server it would change what every other test sees.
const server = setUpOwnServer();

const SERVER_ZONE = 'Pacific/Kiritimati';
/** A day behind the server's at every hour, with the same time on its clocks. */
const PHONE_ZONE = 'Pacific/Honolulu';
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const STATES = {
  'sensor.load': ['12345.678', { unit_of_measurement: 'W' }],
  'sensor.bill': ['-1234.5', { device_class: 'monetary', unit_of_measurement: 'EUR' }],
  'sensor.share': ['12.5', { unit_of_measurement: '%', highest: 1234.56 }],
  'sensor.due': ['2026-03-04T15:30:00+00:00', { device_class: 'timestamp' }],
  'input_datetime.start': ['2026-03-04 18:05:00', { has_date: true, has_time: true }],
};

const tile = (entity, more) => ({ type: 'tile', entity, grid_options: { columns: 12 }, ...more });
const CARDS = [
  ...['sensor.load', 'sensor.bill', 'input_datetime.start'].map((entity) => tile(entity)),
  tile('sensor.share', { state_content: ['state', 'highest'] }),
  ...['date', 'time', 'datetime'].flatMap((type) =>
    ['short', 'long'].map((style) => tile('sensor.due', { time_format: { type, style } })),
  ),
  { type: 'gauge', entity: 'sensor.load' },
  { type: 'date', date_format: 'short' },
  ...WEEKDAYS.map((day) =>
    tile('sensor.load', { name: day, visibility: [{ condition: 'time', weekdays: [day] }] }),
  ),
];

beforeAll(async () => {
  await server.admin.command({ type: 'config/core/update', time_zone: SERVER_ZONE });
  for (const [entityId, state] of Object.entries(STATES)) await server.admin.setState(entityId, ...state);
  await server.admin.saveDashboard('parity-profile', {
    views: [{ sections: [{ type: 'grid', cards: CARDS }] }],
  });
});

async function chooseProfile(choices) {
  const user = await connectAdmin(server.url, server.userToken);
  const value = { language: 'en', first_weekday: 'language', ...choices };
  await user.command({ type: 'frontend/set_user_data', key: 'language', value }).finally(() => user.close());
}

// Node and Chromium have different releases of ICU, which disagree on these two.
const plain = (text) => text.replace(/\s/g, ' ').replaceAll('’', "'");

test.each([
  ['decimal_comma', '12', 'DMY', 'server', ['12.345,678 W', '5/3/2026, 5:30 AM']],
  ['space_comma', '24', 'YMD', 'local', ['12 345,678 W', '2026/3/4, 05:30']],
  ['quote_decimal', '24', 'MDY', 'server', ["12'345.678 W", '3/5/2026, 05:30']],
  ['none', 'language', 'language', 'local', ['12345.678 W', '3/4/2026, 5:30 AM']],
])(
  'a profile with %s numbers, a %s clock, %s dates and the %s zone reads as in the frontend',
  async (number_format, time_format, date_format, time_zone, samples) => {
    await chooseProfile({ number_format, time_format, date_format, time_zone });
    await onBothSides('parity-profile', { server, timeZone: PHONE_ZONE }, async (read) => {
      await expect
        .poll(async () => {
          const { widget, frontend } = await read();
          const [shown, wanted] = [widget, frontend].map((side) =>
            side.flat().flatMap(({ texts }) => texts.map(plain)),
          );
          expect(shown).toEqual(wanted);
          return shown;
        })
        .toEqual(expect.arrayContaining(samples));
    });
  },
);
