import { expect, test } from 'vitest';
import { TEST_NOW, testContext } from '@/cards/testing';
import { createLocale } from '@/i18n/locale';
import { frontendData } from '@/snapshot/resources/dashboards';
import { firstWeekday } from './first-weekday';
import { relativeTime } from './relative-time';

function phone(tag: string, profile?: object) {
  const locale = createLocale('system', { tags: [tag], hour12: false, timeZone: 'UTC' });
  return testContext({ resources: [[frontendData('user', 'language'), profile]] }, { locale });
}

test.each([
  ['en', {}, 'sun'],
  ['en-GB', {}, 'mon'],
  ['pt-BR', {}, 'sun'],
  ['pt-PT', {}, 'mon'],
  ['he-IL', {}, 'sun'],
  ['sv-SE', {}, 'mon'],
  ['en-US', { language: 'en-GB', first_weekday: 'language' }, 'mon'],
  ['en-GB', { first_weekday: 'saturday' }, 'sat'],
  ['en-GB', undefined, undefined],
])('with a phone in %s and the profile %j, the week begins on %s', (tag, profile, day) => {
  expect(firstWeekday(phone(tag, profile))).toBe(day);
});

test.each([
  ['en-US', 'in 2 weeks'],
  ['en-GB', 'next week'],
])('in %s the Sunday after next is "%s"', (tag, words) => {
  expect(relativeTime(phone(tag), TEST_NOW + 11 * 86_400_000)).toBe(words);
});
