import type { Environment } from '@/entities/environment';
import { formatDate } from '@/i18n/format';
import type { RawConfig } from '../card';
import { listOf } from '../fields';

/** A range that ends before it starts runs over midnight. */
export function timeInRange({ after, before, weekdays }: RawConfig, { locale, now }: Environment): boolean {
  const plain = { ...locale, tag: 'en-GB', hour12: false };
  const weekday = formatDate(plain, now, { weekday: 'short' }).toLowerCase();
  if (listOf(weekdays).length > 0 && !listOf(weekdays).includes(weekday)) return false;
  const time = secondsOfDay(
    formatDate(plain, now, { hour: '2-digit', minute: '2-digit', second: '2-digit' }),
  );
  const from = after ? secondsOfDay(after) : 0;
  const to = before ? secondsOfDay(before) : Infinity;
  return to < from ? time >= from || time <= to : time >= from && time <= to;
}

function secondsOfDay(time: unknown): number {
  const [hours = 0, minutes = 0, seconds = 0] = String(time).split(':').map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}
