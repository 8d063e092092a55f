import dayjs, { type Dayjs } from 'dayjs';
import { formatDate } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { daysIntoWeek } from '@/i18n/week';
import type { Environment } from './environment';

type Unit = 'second' | 'minute' | 'hour' | 'day' | 'week' | 'month' | 'year';
type Distance = [amount: number, unit: Unit];

/** "5 minutes ago", "tomorrow". Hermes has no Intl.RelativeTimeFormat. */
export function relativeTime({ locale, now }: Pick<Environment, 'locale' | 'now'>, time: number): string {
  const [amount, unit] = distance(locale, now, time);
  if (amount === 0) return locale.t('entity.now');
  const count = Math.abs(amount);
  if (count === 1 && unit !== 'second' && unit !== 'minute' && unit !== 'hour') {
    return locale.t(`entity.${amount < 0 ? 'previous' : 'next'}.${unit}`);
  }
  return locale.t(`entity.${amount < 0 ? 'past' : 'future'}.${unit}`, { count });
}

/** "5 minutes", whichever side of now the time lies on. */
export function timeSpan({ locale, now }: Pick<Environment, 'locale' | 'now'>, time: number): string {
  const [amount, unit] = distance(locale, time, now);
  return locale.t(`entity.span.${unit}`, { count: Math.abs(amount) });
}

/** Changes unit where the frontend does: by the clock up to 22 hours, then by the calendar. */
function distance(locale: Locale, from: number, to: number): Distance {
  const seconds = (to - from) / 1000;
  if (Math.abs(seconds) < 59) return [Math.round(seconds), 'second'];
  if (Math.abs(seconds) < 59 * 60) return [Math.round(seconds / 60), 'minute'];
  const hours: Distance = [Math.round(seconds / 3600), 'hour'];
  if (Math.abs(seconds) < 22 * 3600) return hours;

  const [start, end] = [calendarDay(locale, from), calendarDay(locale, to)];
  const days = end.diff(start, 'day');
  if (days === 0) return hours;
  const weeks = Math.floor((daysIntoWeek(start, locale.firstWeekday) + days) / 7);
  if (Math.abs(days) < 5 || weeks === 0) return [days, 'day'];
  const months = end.startOf('month').diff(start.startOf('month'), 'month');
  if (Math.abs(weeks) < 4 || months === 0) return [weeks, 'week'];
  const years = end.year() - start.year();
  return Math.abs(months) < 11 || years === 0 ? [months, 'month'] : [years, 'year'];
}

/** The date in the locale's time zone. dayjs's time zone plugin parses text that Hermes cannot. */
export function calendarDay(locale: Locale, time: number): Dayjs {
  const digits = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
  const date = formatDate({ ...locale, tag: 'en-US' }, time, digits);
  const [month = 1, day = 1, year = 0] = date.split('/').map(Number);
  return dayjs(new Date(year, month - 1, day));
}
