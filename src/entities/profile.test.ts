import { expect, onTestFinished, test, vi } from 'vitest';
import { timeInRange } from '@/cards/core/conditions/time';
import { testContext, testHome } from '@/cards/testing';
import { formatTime } from '@/i18n/format';
import { createLocale } from '@/i18n/locale';
import { numericDate } from '@/i18n/numeric-date';
import { startOfUnit } from '@/scene/chart/calendar';
import { frontendData } from '@/snapshot/resources/dashboards';
import { serverConfig } from '@/snapshot/resources/server';
import { profileLocale } from './profile';
import { numberText } from './quantity';
import { calendarDay } from './relative-time';

const MOMENT = Date.parse('2026-03-04T15:30:00Z');

function localeOf(profile, { tag = 'en-US', phoneZone = 'UTC', serverZone = 'Asia/Shanghai' } = {}) {
  const resources = [
    [frontendData('user', 'language'), profile],
    [serverConfig, { timeZone: serverZone }],
  ];
  const phone = createLocale('system', { tags: [tag], hour12: false, timeZone: phoneZone });
  return profileLocale(testHome({ resources }), phone);
}

const plain = (text) => text.replace(/\s/g, ' ').replaceAll('’', "'");

test.each([
  ['comma_decimal', 'de-DE', '12,345.678'],
  ['decimal_comma', 'en-US', '12.345,678'],
  ['space_comma', 'en-US', '12 345,678'],
  ['quote_decimal', 'en-US', "12'345.678"],
  ['none', 'de-DE', '12345.678'],
  ['language', 'de-DE', '12.345,678'],
  ['system', 'de-DE', '12.345,678'],
  ['constructor', 'de-DE', '12.345,678'],
])('the number format %s on a phone in %s gives %s', (number_format, tag, text) => {
  expect(plain(numberText(localeOf({ number_format }, { tag }), 12345.678, 3))).toBe(text);
});

test.each([
  [{ time_format: '12', time_zone: 'server' }, '11:30 PM'],
  [{ time_format: '24', time_zone: 'server' }, '23:30'],
  [{ time_format: 'language', time_zone: 'local' }, '15:30'],
  [undefined, '15:30'],
])('the profile %j shows the time %s', (profile, text) => {
  expect(plain(formatTime(localeOf(profile), MOMENT))).toBe(text);
});

test.each([
  [{ date_format: 'DMY' }, 'en-US', '4/3/2026'],
  [{ date_format: 'YMD' }, 'de-DE', '2026.3.4'],
  [{ date_format: 'MDY' }, 'ko-KR', '3. 4. 2026.'],
  [{ date_format: 'custom', date_format_custom: 'YYYY-MM-DD' }, 'ja-JP', '2026-03-04'],
  [{ date_format: 'custom', date_format_custom: 'DD.MM.YY' }, 'en-US', '04.03.26'],
  [{ date_format: 'custom', date_format_custom: 'DD.DD.YY' }, 'en-US', '3/4/2026'],
  [{ date_format: 'language', date_format_custom: 'DD.MM.YY' }, 'en-US', '3/4/2026'],
])('the profile %j on a phone in %s shows the date %s', (profile, tag, text) => {
  expect(numericDate(localeOf(profile, { tag }), MOMENT)).toBe(text);
});

test.each([
  [{ time_zone: 'server' }, { serverZone: 'Asia/Tokyo' }, '00:30', 'thu', '2026-03-04T15:00:00Z'],
  [{}, { phoneZone: 'GMT+05:30' }, '21:00', 'wed', '2026-03-03T18:30:00Z'],
  [{}, { phoneZone: 'GMT-03:30' }, '12:00', 'wed', '2026-03-04T03:30:00Z'],
  [{ time_zone: 'server' }, { serverZone: 'Mars/Olympus' }, '15:30', 'wed', '2026-03-04T00:00:00Z'],
])('with %j and %j, clocks, conditions and days agree on %s', (profile, zones, time, weekday, dayStart) => {
  const locale = localeOf(profile, zones);
  const condition = { after: time, before: time, weekdays: [weekday] };
  expect(formatTime(locale, MOMENT)).toBe(time);
  expect(timeInRange(condition, testContext({}, { locale, now: MOMENT }))).toBe(true);
  expect(calendarDay(locale, MOMENT).format('ddd').toLowerCase()).toBe(weekday);
  expect(startOfUnit(MOMENT, 'day', locale.timeZone)).toBe(Date.parse(dayStart));
});

test("a phone that knows the server's zone only by its former name uses that", () => {
  const { DateTimeFormat } = Intl;
  const android = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (tag, options) {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(tag, options);
  });
  onTestFinished(() => android.mockRestore());
  expect(formatTime(localeOf({ time_zone: 'server' }, { serverZone: 'Europe/Kyiv' }), MOMENT)).toBe('17:30');
});
