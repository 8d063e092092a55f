import { expect, test } from 'vitest';
import { drawCard, testContext, testLocale } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { calendarEvents } from '@/snapshot/resources/calendar';
import { frontendData } from '@/snapshot/resources/dashboards';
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

test("a day's events are in order of start, then of length, then of name", () => {
  const day = (summary: string) => ({ summary, start: '2026-06-17', end: '2026-06-18' });
  const timed = (summary: string, start: string, end: string) => ({
    summary,
    start: `2026-06-${start}:00:00Z`,
    end: `2026-06-${end}:00:00Z`,
  });
  const ordered = [
    timed('Trip', '16T20', '17T20'),
    day('Ball'),
    day('Fair'),
    timed('Walk', '17T14', '17T18'),
    timed('Call', '17T14', '17T15'),
    timed('Tea', '17T14', '17T15'),
  ];
  const names = ordered.map(({ summary }) => summary);
  expect(week([...ordered].reverse()).filter((text) => names.includes(text))).toEqual(names);
});

test.each([
  [{}, 'S M T W T F S 31 1'],
  [{ language: 'en-GB' }, 'M T W T F S S 1 2'],
  [{ first_weekday: 'saturday' }, 'S S M T W T F 30 31'],
])('with the profile %j the month begins with %s', (profile, cells) => {
  const context = testContext({ resources: [[frontendData('user', 'language'), profile]] });
  const texts = textsOf(drawCard(calendarCard({ entities: ['calendar.home'] }, context), 360));
  expect(texts.slice(1, 10).join(' ')).toBe(cells);
});
