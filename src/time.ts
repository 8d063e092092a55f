export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The stretch of time that a series covers, in milliseconds since the epoch. */
export interface SeriesRange {
  /** Stays the same while the range moves on, such as `24h` or `this-month`, so that the series is reused. */
  name: string;
  start: number;
  /** Exclusive. Without it the series runs up to the present. */
  end?: number;
  /** Set if it moves with the clock, and always starts so many hours before the present. */
  hours?: number;
}

export type ClosedRange = SeriesRange & { end: number };

/** A range as it is stored for the next refresh. One that moves with the clock names no moment. */
export type StoredRange = SeriesRange | { name: string; hours: number; length?: number };

/** The first picture waits this long for a series. On most servers that saves drawing it twice. */
export const SERIES_PATIENCE_MS = 150;

/** Beyond any recording, and well within the dates that the server can read. */
const LONGEST_HOURS = 50 * 366 * 24;

export function lastHours(now: number, hours: number): SeriesRange {
  return { name: `${hours}h`, start: now - Math.round(Math.min(hours, LONGEST_HOURS) * HOUR), hours };
}

export function storedRange(range: SeriesRange): StoredRange {
  const { name, start, end, hours } = range;
  return hours === undefined ? range : { name, hours, length: end && end - start };
}

export function rangeAt(now: number, range: StoredRange): SeriesRange {
  if ('start' in range) return range;
  const { start, hours } = lastHours(now, range.hours);
  return { name: range.name, start, end: range.length && start + range.length, hours };
}

export function floorTo(time: number, step: number): number {
  return Math.floor(time / step) * step;
}

export function isoTime(time: number): string {
  return new Date(time).toISOString();
}
