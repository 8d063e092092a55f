import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEST_NOW, testContext, testLocale } from '@/cards/testing';
import { relativeTime, timeSpan } from './relative-time';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

test.each([
  [400, 'now'],
  [-58_000, '58 seconds ago'],
  [-59_000, '1 minute ago'],
  [21 * HOUR, 'in 21 hours'],
  [-22 * HOUR, 'yesterday'],
  [4 * DAY, 'in 4 days'],
  [5 * DAY, 'next week'],
  [-20 * DAY, '3 weeks ago'],
  [-30 * DAY, 'last month'],
  [300 * DAY, 'in 10 months'],
  [-340 * DAY, 'last year'],
])('%i ms from now is "%s"', (offset, words) => {
  expect(relativeTime(testContext(), TEST_NOW + offset)).toBe(words);
});

test("days are counted in the phone's zone", () => {
  const inAuckland = testContext({}, { locale: { ...testLocale(), timeZone: 'Pacific/Auckland' } });
  expect(relativeTime(testContext(), TEST_NOW - 30 * HOUR)).toBe('yesterday');
  expect(relativeTime(inAuckland, TEST_NOW - 30 * HOUR)).toBe('2 days ago');
});

test('a span has no tense', () => {
  expect(timeSpan(testContext(), TEST_NOW - DAY)).toBe('1 day');
});

test('every time is worded as Intl would word it, in the right tense', () => {
  const intl = new Intl.RelativeTimeFormat('en', { numeric: 'auto' });
  const units = ['second', 'minute', 'hour', 'day', 'week', 'month', 'year'];
  const offsets = fc.tuple(fc.double({ min: 3, max: 11.5, noNaN: true }), fc.constantFrom(-1, 1));
  fc.assert(
    fc.property(offsets, ([magnitude, sign]) => {
      const words = relativeTime(testContext(), TEST_NOW + sign * Math.round(10 ** magnitude));
      const count = Number(/\d+/.exec(words)?.[0] ?? 1);
      expect(units.map((unit) => intl.format(sign * count, unit))).toContain(words);
    }),
    { seed: 1 },
  );
});
