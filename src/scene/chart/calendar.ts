import { fixedOffset } from '@/i18n/time-zone';
import { DAY, floorTo, HOUR, MINUTE } from '@/time';

// Dates in a named time zone. Day.js's plugin for that parses `toLocaleString`, which Hermes cannot.

export type CalendarUnit = 'minute' | 'hour' | 'day' | 'week' | 'month' | 'year';

const FIXED_UNITS: Partial<Record<CalendarUnit, number>> = { minute: MINUTE, hour: HOUR };
/** Clocks change on a quarter of an hour. */
const STEADY_FOR = 15 * MINUTE;

const zones = new Map<string, { format: Intl.DateTimeFormat; offsets: Map<number, number> }>();

/** How far the zone's clocks are ahead of UTC at a moment. */
export function zoneOffset(time: number, timeZone: string): number {
  const fixed = zones.has(timeZone) ? undefined : fixedOffset(timeZone);
  if (fixed !== undefined) return fixed;
  const zone = zones.get(timeZone) ?? { format: numericFormat(timeZone), offsets: new Map<number, number>() };
  zones.set(timeZone, zone);
  const moment = floorTo(time, STEADY_FOR);
  const known = zone.offsets.get(moment);
  if (known !== undefined) return known;
  const fields = zone.format.format(moment).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields.map(Number);
  const offset = Date.UTC(year, month - 1, day, hour % 24, minute) - moment;
  zone.offsets.set(moment, offset);
  return offset;
}

function numericFormat(timeZone: string): Intl.DateTimeFormat {
  const date = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
  const clock = { hour: 'numeric', minute: 'numeric', hourCycle: 'h23' } as const;
  return new Intl.DateTimeFormat('en-US', { ...date, ...clock, timeZone });
}

/** What the zone's clocks show, as the moment at which UTC clocks show the same. */
export function toWallClock(time: number, timeZone: string): number {
  return time + zoneOffset(time, timeZone);
}

/** A time that the clocks show twice is the first; one that they skip moves on by the jump. */
export function fromWallClock(wall: number, timeZone: string): number {
  const before = wall - zoneOffset(wall - DAY, timeZone);
  if (toWallClock(before, timeZone) === wall) return before;
  const after = wall - zoneOffset(wall + DAY, timeZone);
  return toWallClock(after, timeZone) === wall ? after : before;
}

/** The start of the unit in which a moment lies, or of one `shift` units later. Weeks begin on Monday. */
export function startOfUnit(time: number, unit: CalendarUnit, timeZone: string, shift: number = 0): number {
  const wall = toWallClock(time, timeZone);
  const length = FIXED_UNITS[unit];
  if (length) return time - (wall - floorTo(wall, length)) + shift * length;
  const date = new Date(floorTo(wall, DAY));
  if (unit === 'day') date.setUTCDate(date.getUTCDate() + shift);
  if (unit === 'week') date.setUTCDate(date.getUTCDate() - ((date.getUTCDay() + 6) % 7) + 7 * shift);
  if (unit === 'month') date.setUTCMonth(date.getUTCMonth() + shift, 1);
  if (unit === 'year') date.setUTCFullYear(date.getUTCFullYear() + shift, 0, 1);
  return fromWallClock(date.getTime(), timeZone);
}
