import type { Environment } from '@/entities/environment';
import { startOfUnit, type CalendarUnit } from '@/scene/chart/calendar';
import { HOUR, type ClosedRange } from '@/time';

/** The present day, week, month or year on the user's clock, or one `shift` of them later. */
export function calendarRange(
  { now, locale }: Environment,
  unit: CalendarUnit,
  shift: number = 0,
): ClosedRange {
  return {
    name: `${unit}@${shift}`,
    start: startOfUnit(now, unit, locale.timeZone, shift),
    end: startOfUnit(now, unit, locale.timeZone, shift + 1),
  };
}

/** The day at which the frontend's energy date picker opens: today, but yesterday until today's first hour is over. */
export function shownDay(env: Environment): ClosedRange {
  const today = calendarRange(env, 'day');
  return { ...(env.now < today.start + HOUR ? calendarRange(env, 'day', -1) : today), name: 'energy-day' };
}
