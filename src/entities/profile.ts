import type { Locale } from '@/i18n/locale';
import { isDatePattern } from '@/i18n/numeric-date';
import { usableTimeZone } from '@/i18n/time-zone';
import { firstWeekdayIn, WEEKDAYS } from '@/i18n/week';
import type { Home } from '@/snapshot/home';
import { frontendData } from '@/snapshot/resources/dashboards';
import { serverConfig } from '@/snapshot/resources/server';
import { lookUp } from '@/look-up';

/** Each choice of the profile, by a language that writes its numbers so. */
const NUMBER_FORMATS: Record<string, Locale['numberFormat']> = {
  comma_decimal: { tag: 'en-US' },
  decimal_comma: { tag: 'de' },
  space_comma: { tag: 'fr' },
  quote_decimal: { tag: 'de-CH' },
  none: { tag: 'en-US', useGrouping: false },
};
const HOUR_12: Record<string, boolean> = { 12: true, 24: false };
const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;

/** The formats that the user chose on the server. Undefined until it has been asked. */
export function readProfile(home: Home): Record<string, unknown> | undefined {
  const resource = frontendData('user', 'language');
  return home.read(resource) ?? (home.failure(resource) && {});
}

/** The phone's locale under every explicit choice of the user's profile. */
export function profileLocale(home: Home, phone: Locale): Locale {
  const profile = readProfile(home) ?? {};
  const { language, date_format: dateFormat, date_format_custom: pattern } = profile;
  const serverZone = profile.time_zone === 'server' ? home.read(serverConfig)?.timeZone : undefined;
  const hasPattern = dateFormat === 'custom' && typeof pattern === 'string' && isDatePattern(pattern);
  return {
    ...phone,
    numberFormat: lookUp(NUMBER_FORMATS, String(profile.number_format)),
    hour12: lookUp(HOUR_12, String(profile.time_format)) ?? phone.hour12,
    dateOrder: DATE_ORDERS.find((order) => order === dateFormat),
    datePattern: hasPattern ? pattern : undefined,
    timeZone: (serverZone && serverZone !== phone.timeZone && usableTimeZone(serverZone)) || phone.timeZone,
    firstWeekday:
      WEEKDAYS.find((day) => String(profile.first_weekday).startsWith(day)) ??
      (typeof language === 'string' ? firstWeekdayIn(language) : phone.firstWeekday),
  };
}
