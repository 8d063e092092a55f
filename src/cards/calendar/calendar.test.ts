import { expect, test } from 'vitest';
import { textsOf } from '@/scene/transform';
import { calendarEvents } from '@/snapshot/resources/calendar';
import { drawCard, testContext, testLocale } from '../testing';
import { calendarCard } from './calendar';

function week(events: object[] | undefined, timeZone = 'UTC') {
  const resources = events ? [[calendarEvents('calendar.home', 1, 8), events]] : [];
  const context = testContext({ resources }, { locale: { ...testLocale(), timeZone } });
  const card = calendarCard({ entities: ['calendar.home'], initial_view: 'listWeek' }, context);
  return textsOf(drawCard(card, 360)).slice(1);
}

test('an event of whole days ends the day before its end, in any zone', () => {
  expect(week([{ summary: 'Fair', start: '2026-06-18', end: '2026-06-19' }], 'America/Los_Angeles')).toEqual([
    'Tomorrow · June 18, 2026',
    'Fair',
    'All day',
  ]);
});

test("an event that passes midnight in the phone's zone is on both days", () => {
  const party = { summary: 'Party', start: '2026-06-17T20:00:00+00:00', end: '2026-06-17T23:00:00+00:00' };
  expect(week([party], 'Europe/Berlin')).toEqual([
    ...['Today · June 17, 2026', 'Party', 'From 22:00'],
    ...['Tomorrow · June 18, 2026', 'Party', 'Until 01:00'],
  ]);
});

test('a calendar that is not fetched does not claim to be empty', () => {
  expect(week(undefined)).toEqual(['Loading…']);
  expect(week([])).toEqual(['No events']);
});
