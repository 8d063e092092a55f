import type { Dayjs } from 'dayjs';
import type { Environment } from '@/entities/environment';
import { calendarDay } from '@/entities/relative-time';
import { capitalised } from '@/entities/words';
import { formatDate } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';

const NEAR_DAYS = ['entity.previous.day', 'list.today', 'entity.next.day'] as const;

/** A day of the calendar, which is the same in every time zone. */
export function dayText(locale: Locale, day: Dayjs, options: Intl.DateTimeFormatOptions): string {
  return formatDate(locale, Date.UTC(day.year(), day.month(), day.date()), { ...options, timeZone: 'UTC' });
}

/** "Yesterday", "Today" or "Tomorrow", and undefined for any other day. */
export function nearDayName({ locale, now }: Environment, day: Dayjs): string | undefined {
  const key = NEAR_DAYS[day.diff(calendarDay(locale, now), 'day') + 1];
  return key && capitalised(locale.t(key));
}

/** "Today · January 6, 2027", or "Friday · January 8, 2027". */
export function dayHeading(env: Environment, day: Dayjs): string {
  const name = nearDayName(env, day) ?? dayText(env.locale, day, { weekday: 'long' });
  return `${name} · ${dayText(env.locale, day, { year: 'numeric', month: 'long', day: 'numeric' })}`;
}
