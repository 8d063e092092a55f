import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLocale } from '@/i18n/locale';
import { DAY, HOUR } from '@/time';
import { textWidth } from '../measure';
import { startOfUnit } from './calendar';
import { barTicks, TICK_FONT, timeTicks } from './time-ticks';

const localeIn = (timeZone: string, tag = 'en-US', hour12 = false) =>
  createLocale('system', { tags: [tag], hour12, timeZone });
const berlin = localeIn('Europe/Berlin');
const labels = (start: string, hours: number, width: number, locale = berlin) =>
  timeTicks({ start: Date.parse(start), end: Date.parse(start) + hours * HOUR }, width, locale).map(
    ({ label }) => label.replace(/\s/g, ' '),
  );

test('ticks follow the language, the clock and the time zone', () => {
  expect(labels('2026-06-16T10:30Z', 24, 220)).toEqual(['18:00', 'Jun 17', '06:00', '12:00']);
  expect(labels('2026-06-16T10:30Z', 24, 220, localeIn('Europe/Berlin', 'de-DE'))).toContain('17. Juni');
  expect(labels('2026-06-16T10:40Z', 24, 220, localeIn('Asia/Kolkata', 'en-US', true))).toEqual([
    '6 PM',
    'Jun 17',
    '6 AM',
    '12 PM',
  ]);
});

test('the hour that spring skips has no tick, and the one that autumn repeats has two', () => {
  expect(labels('2026-03-28T23:00Z', 3, 180)).toEqual(['Mar 29', '01:00', '03:00', '04:00']);
  expect(labels('2026-10-24T23:00Z', 3, 180)).toEqual(['01:00', '02:00', '02:00', '03:00']);
  expect(labels('2026-10-24T22:00Z', 25, 220)).toEqual(['Oct 25', '06:00', '12:00', '18:00', 'Oct 26']);
});

test('a year is marked among its months', () => {
  expect(labels('2026-10-15T00:00Z', 24 * 120, 300)).toEqual(['Nov', 'Dec', '2027', 'Feb']);
});

test("a day's bar keeps its date when the server is in another zone", () => {
  const start = Date.parse('2026-06-16T22:00Z');
  const bar = { start, end: start + DAY };
  const ticks = barTicks(bar, { start: start - DAY, end: bar.end }, 300, localeIn('America/New_York'));
  expect(ticks.map(({ label }) => label)).toEqual(['Jun 16', 'Jun 17']);
});

test.each([
  ['Europe/Berlin', '2026-03-29T12:00Z', 23],
  ['Europe/Berlin', '2026-10-25T12:00Z', 25],
  ['America/Santiago', '2026-09-06T15:00Z', 23],
  ['Australia/Lord_Howe', '2026-10-04T03:00Z', 23.5],
])('in %s the day of %s has %d hours', (zone, moment, hours) => {
  const time = Date.parse(moment);
  expect((startOfUnit(time, 'day', zone, 1) - startOfUnit(time, 'day', zone)) / HOUR).toBe(hours);
});

test('weeks, months and years begin at local midnight', () => {
  const time = Date.parse('2026-03-31T12:00Z');
  const starts = [
    startOfUnit(time, 'week', 'Europe/Berlin'),
    startOfUnit(time, 'month', 'Europe/Berlin', -1),
    startOfUnit(time, 'year', 'Europe/Berlin', 1),
  ];
  expect(starts).toEqual(['2026-03-29T22:00Z', '2026-01-31T23:00Z', '2026-12-31T23:00Z'].map(Date.parse));
});

test('labels never touch', () => {
  const locales = fc.constantFrom(
    berlin,
    localeIn('Asia/Kathmandu', 'en-US', true),
    localeIn('America/Sao_Paulo', 'pt-BR'),
  );
  const starts = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2027, 0) });
  const hours = fc.constantFrom(0.25, 1, 6, 24, 48, 168, 720, 2400, 9000);
  fc.assert(
    fc.property(
      locales,
      starts,
      hours,
      fc.integer({ min: 120, max: 900 }),
      (locale, start, length, width) => {
        const ticks = timeTicks({ start, end: start + length * HOUR }, width, locale);
        ticks.slice(1).forEach((tick, at) => {
          const room = ((tick.time - ticks[at]!.time) * width) / (length * HOUR);
          expect(room).toBeGreaterThan(
            (textWidth(tick.label, TICK_FONT) + textWidth(ticks[at]!.label, TICK_FONT)) / 2,
          );
        });
      },
    ),
    { seed: 5, numRuns: 150 },
  );
});
