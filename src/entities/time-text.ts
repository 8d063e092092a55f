import dayjs from 'dayjs';
import { formatDate } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { numericDate } from '@/i18n/numeric-date';
import * as v from '@/libraries/valibot';
import type { Environment } from './environment';
import { relativeTime, timeSpan } from './relative-time';
import { capitalised } from './words';

const formatType = v.picklist(['relative', 'total', 'date', 'time', 'datetime']);
const timeFormat = v.union([
  v.mapped(formatType, (type) => ({ type, style: undefined })),
  v.object({ type: formatType, style: v.optional(v.string()) }),
]);

export type TimeFormat = v.InferOutput<typeof formatType>;

const LONG_DATE = { year: 'numeric', month: 'long', day: 'numeric' } as const;
const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

/** Milliseconds since the epoch. A time without a zone is taken as the phone's, as a browser does. */
export function parseTime(value: unknown): number | undefined {
  const looksLikeTime = typeof value === 'number' || (typeof value === 'string' && /^\d{4}-\d\d/.test(value));
  const time = looksLikeTime ? dayjs(value).valueOf() : NaN;
  return Number.isNaN(time) ? undefined : time;
}

/** Beside a long date, and with seconds, the frontend gives a 24-hour clock two digits for the hour. */
function paddedClock(locale: Locale): Intl.DateTimeFormatOptions {
  return { hour: locale.hour12 ? 'numeric' : '2-digit', minute: '2-digit' };
}

export function dateTimeText(locale: Locale, time: number, seconds?: '2-digit'): string {
  return formatDate(locale, time, { ...LONG_DATE, ...paddedClock(locale), second: seconds });
}

/** "2020-01-01", "07:30:00" or both, which name no zone and so are never shifted. */
export function wallClockText(locale: Locale, value: string, style?: 'short'): string | undefined {
  const [, date, time] = /^(\d{4}-\d\d-\d\d)? ?(\d\d:\d\d(?::\d\d)?)?$/.exec(value) ?? [];
  const moment = Date.parse(`${date ?? '2000-01-01'}T${time ?? '00:00'}Z`);
  if (!(date || time) || Number.isNaN(moment)) return undefined;
  const type = date ? (time ? 'datetime' : 'date') : 'time';
  return momentText({ ...locale, timeZone: 'UTC' }, moment, type, style);
}

/** A moment as a card's `time_format` asks: a type, or a type with a style. */
export function timeText(
  env: Environment,
  time: number,
  formatConfig?: unknown,
  fallback: TimeFormat = 'relative',
): string {
  const { type, style } = v.parsed(timeFormat, formatConfig) ?? { type: fallback };
  if (type === 'relative') return capitalised(relativeTime(env, time));
  return type === 'total' ? capitalised(timeSpan(env, time)) : momentText(env.locale, time, type, style);
}

function momentText(
  locale: Locale,
  time: number,
  type: 'date' | 'time' | 'datetime',
  style?: string,
): string {
  switch (type) {
    case 'date':
      return style === 'short' ? numericDate(locale, time) : formatDate(locale, time, LONG_DATE);
    case 'time':
      return formatDate(
        locale,
        time,
        style === 'long' ? { ...paddedClock(locale), second: '2-digit' } : CLOCK,
      );
    case 'datetime':
      return style === 'short'
        ? `${numericDate(locale, time)}, ${formatDate(locale, time, CLOCK)}`
        : dateTimeText(locale, time);
  }
}
