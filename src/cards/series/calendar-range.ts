import type { Surroundings } from '@/entities/surroundings';
import { startOfUnit, type CalendarUnit } from '@/scene/chart/calendar';
import type { SeriesRange } from '@/snapshot/resources/series/range';

/** The present day, week, month or year on the user's clock, or one `shift` of them later. */
export function calendarRange(
  { now, locale }: Surroundings,
  unit: CalendarUnit,
  shift: number = 0,
): Required<SeriesRange> {
  return {
    name: `${unit}@${shift}`,
    start: startOfUnit(now, unit, locale.timeZone, shift),
    end: startOfUnit(now, unit, locale.timeZone, shift + 1),
  };
}
