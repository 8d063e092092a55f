import { expect, test } from 'vitest';
import { statisticsGraphCard } from '@/cards/built-in/statistics-graph/statistics-graph';
import { TEST_NOW, testContext } from '@/cards/testing';
import { createLocale } from '@/i18n/locale';
import { frontendData } from '@/snapshot/resources/dashboards';
import { statisticSummary } from '@/snapshot/resources/statistics-summary';
import { HOUR } from '@/time';
import { statisticCard } from './statistic';

interface Phone {
  profile?: object;
  tag?: string;
  timeZone?: string;
  now?: number;
}

/** The commands for statistics that a refresh would send for a card. */
async function commandsFor(config: object, phone: Phone, card = statisticCard): Promise<object[]> {
  const { profile, tag = 'en-US', timeZone = 'UTC', now = TEST_NOW } = phone;
  const locale = createLocale('system', { tags: [tag], hour12: false, timeZone });
  const context = testContext({ resources: [[frontendData('user', 'language'), profile]] }, { locale, now });
  const sent: object[] = [];
  const session = {
    async command(command) {
      if (!command.type.endsWith('during_period')) return [];
      sent.push(command);
      return {};
    },
  };
  const fetches: Promise<unknown>[] = [];
  const read = (resource) => {
    if (/^statistics(-summary)?\//.test(resource.key)) fetches.push(resource.fetch({ session, now }));
    return context.home.read(resource);
  };
  card(
    { entity: 'sensor.a', stat_type: 'change', ...config },
    { ...context, home: { ...context.home, read } },
  );
  await Promise.all(fetches);
  return sent;
}

const LAST_WEEK = { period: 'week', offset: -1 };

test.each([
  ['sun', { tag: 'en-US' }],
  ['mon', { tag: 'en-GB' }],
  ['mon', { tag: 'de-DE' }],
  ['sat', { tag: 'ar-EG' }],
  ['mon', { tag: 'is-IS' }],
  ['mon', { profile: { language: 'de', first_weekday: 'language' } }],
  ['sun', { tag: 'de-DE', profile: { language: 'en' } }],
  ['wed', { profile: { language: 'en', first_weekday: 'wednesday' } }],
])('a week begins on %s for %j', async (first_weekday, phone) => {
  expect(await commandsFor({ period: { calendar: LAST_WEEK } }, { profile: {}, ...phone })).toMatchObject([
    { calendar: { ...LAST_WEEK, first_weekday } },
  ]);
});

test('no week is asked for before the profile is known, unless the card names its first day', async () => {
  const calendar = { ...LAST_WEEK, first_weekday: 'fri' };
  expect(await commandsFor({ period: { calendar: LAST_WEEK } }, {})).toEqual([]);
  expect(await commandsFor({ period: { calendar } }, {})).toMatchObject([{ calendar }]);
});

test.each([
  ['today on the phone', TEST_NOW, '2026-06-16T18:30:00.000Z', '2026-06-17T18:29:59.999Z'],
  [
    'yesterday until one o’clock',
    TEST_NOW - 17 * HOUR,
    '2026-06-15T18:30:00.000Z',
    '2026-06-16T18:29:59.999Z',
  ],
])('the energy date is %s', async (_, now, start_time, end_time) => {
  const phone = { timeZone: 'Asia/Kolkata', now };
  expect(await commandsFor({ period: 'energy_date_selection' }, phone)).toMatchObject([
    { fixed_period: { start_time, end_time } },
  ]);
  const graph = { entities: ['sensor.a'], energy_date_selection: true, period: '5minute' };
  expect(await commandsFor(graph, phone, statisticsGraphCard)).toMatchObject([{ start_time, end_time }]);
});

test('the mean of a meter is empty, though the server fails when asked for it alone', async () => {
  const command = async ({ types }) => {
    if (types.join() === 'mean') throw new Error('Unknown error');
    return { mean: null, max: null };
  };
  expect(await statisticSummary('sensor.a', 'mean', {}).fetch({ session: { command } })).toBeNull();
});
