import { remembered } from '@/remembered';
import type { Locale } from './locale';

// Making an Intl formatter costs far more than using one, above all on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();
const collators = new Map<string, Intl.Collator>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function formatNumber(locale: Locale, value: number, options: Intl.NumberFormatOptions = {}): string {
  const key = locale.tag + JSON.stringify(options);
  return remembered(numberFormats, key, () => new Intl.NumberFormat(locale.tag, options)).format(value);
}

/** A moment, in the phone's time zone and clock unless the options say otherwise. */
export function formatDate(locale: Locale, time: number, options: Intl.DateTimeFormatOptions): string {
  const all: Intl.DateTimeFormatOptions = {
    timeZone: locale.timeZone,
    hourCycle: locale.hour12 ? 'h12' : 'h23',
    ...options,
  };
  const key = locale.tag + JSON.stringify(all);
  return remembered(dateFormats, key, () => new Intl.DateTimeFormat(gregorianTag(locale), all)).format(time);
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
