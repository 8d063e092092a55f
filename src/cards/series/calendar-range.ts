import type { Surroundings } from '@/entities/surroundings';
import { startOfUnit, type CalendarUnit } from '@/scene/chart/calendar';
import { HOUR, type ClosedRange } from '@/snapshot/resources/series/range';

/** The present day, week, month or year on the user's clock, or one `shift` of them later. */
export function calendarRange(
  { now, locale }: Surroundings,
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
export function shownDay(s: Surroundings): ClosedRange {
  const today = calendarRange(s, 'day');
  return { ...(s.now < today.start + HOUR ? calendarRange(s, 'day', -1) : today), name: 'energy-day' };
}
