import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@/time';
import { timePosition } from './time-axis';

const MIDNIGHT = Date.UTC(2026, 5, 1);

test('a chart of a day stands still for moments, so that a refresh sends one picture', () => {
  const noonAt = (passed) =>
    timePosition({ start: MIDNIGHT + passed, end: MIDNIGHT + DAY + passed }, 320)(MIDNIGHT + 12 * HOUR);
  expect([0, 30, 9000].map(noonAt)).toEqual([160, 160, 160]);
  expect(noonAt(MINUTE)).toBeLessThan(160);
});

test('no moment lies more than a two-thousandth of the width from its true place', () => {
  const spans = [fc.integer({ min: 0, max: DAY }), fc.integer({ min: 1, max: 400 * DAY })];
  const property = fc.property(...spans, (passed, length) => {
    const start = MIDNIGHT + passed;
    const x = timePosition({ start, end: start + length }, 2000);
    expect(Math.abs(x(start + length / 2) - 1000)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { seed: 1 });
});
