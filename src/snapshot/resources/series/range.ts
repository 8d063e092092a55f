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
}

/** Beyond any recording, and well within the dates that the server can read. */
const LONGEST_HOURS = 50 * 366 * 24;

export function lastHours(now: number, hours: number): SeriesRange {
  return { name: `${hours}h`, start: now - Math.min(hours, LONGEST_HOURS) * HOUR };
}

export function floorTo(time: number, step: number): number {
  return Math.floor(time / step) * step;
}

export function isoTime(time: number): string {
  return new Date(time).toISOString();
}
