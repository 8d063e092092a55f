import { expect, test } from 'vitest';
import { testContext } from '@/cards/testing';
import { createLocale } from '@/i18n/locale';
import { timeText, wallClockText } from './time-text';

const locale = createLocale('cs', { tags: ['cs'], hour12: false, timeZone: 'UTC' });
const shown = (format: unknown) =>
  timeText(testContext({}, { locale }), Date.parse('2026-03-04T08:05:09Z'), format);

test('a time by itself has no leading zero where its language writes none', () => {
  expect([wallClockText(locale, '08:05:09'), shown('time')]).toEqual(['8:05', '8:05']);
});

test('it has one with seconds and beside a long date', () => {
  expect(shown({ type: 'time', style: 'long' })).toBe('08:05:09');
  expect(wallClockText(locale, '2026-03-04 08:05:09')).toMatch(/08:05$/);
});
