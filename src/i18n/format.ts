import { remembered } from '@/remembered';
import type { Locale } from './locale';
import { fixedOffset } from './time-zone';

// Making an Intl formatter costs far more than using one, above all on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();
const collators = new Map<string, Intl.Collator>();
const dateFormats = new Map<string, { format: Intl.DateTimeFormat; shift: number }>();

export function formatNumber(locale: Locale, value: number, options: Intl.NumberFormatOptions = {}): string {
  const { tag, ...chosen } = locale.numberFormat ?? { tag: locale.tag };
  const all = { ...options, ...chosen };
  return remembered(numberFormats, tag + JSON.stringify(all), () => new Intl.NumberFormat(tag, all)).format(
    value,
  );
}

/** A moment, in the locale's time zone and clock unless the options say otherwise. */
export function formatDate(locale: Locale, time: number, options: Intl.DateTimeFormatOptions): string {
  const { format, shift } = dateFormatOf(locale, options);
  return format.format(time + shift);
}

export function dateParts(
  locale: Locale,
  time: number,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormatPart[] {
  const { format, shift } = dateFormatOf(locale, options);
  return format.formatToParts(time + shift);
}

/** A zone that is an offset is formatted as UTC, with the moment shifted by it. */
function dateFormatOf(
  locale: Locale,
  { timeZone = locale.timeZone, ...options }: Intl.DateTimeFormatOptions,
): { format: Intl.DateTimeFormat; shift: number } {
  const all: Intl.DateTimeFormatOptions = { hourCycle: locale.hour12 ? 'h12' : 'h23', ...options };
  return remembered(dateFormats, locale.tag + timeZone + JSON.stringify(all), () => {
    const offset = fixedOffset(timeZone);
    const zoned = { ...all, timeZone: offset === undefined ? timeZone : 'UTC' };
    return { format: new Intl.DateTimeFormat(gregorianTag(locale), zoned), shift: offset ?? 0 };
  });
}

/** Android gives these regions another calendar than the cards count by, and ignores the option for it. */
function gregorianTag({ tag, language }: Locale): string {
  return tag.replace(/-(SA|TH|IR|AF)\b/, language === 'ar' ? '-EG' : '');
}

export function formatTime(locale: Locale, time: number): string {
  return formatDate(locale, time, { hour: locale.hour12 ? 'numeric' : '2-digit', minute: '2-digit' });
}

/** For sorting, since `localeCompare` makes a collator at each call. */
export function collatorOf({ tag }: Locale, options: Intl.CollatorOptions = {}): Intl.Collator {
  return remembered(collators, tag + JSON.stringify(options), () => new Intl.Collator(tag, options));
}
