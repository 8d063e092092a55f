import { dateFollowing } from './date-following';

/** A Wednesday in daylight, with minutes to spare before the next mark on a time axis. */
export const FIXED_TIME = '2026-06-17T10:16:00Z';

const MachineDate = Date;

/**
 * Lets this process's time run on from `FIXED_TIME`, for phones and demo homes alike, and returns the way
 * back. A real server would disagree with it. Where it is fixed already, nothing changes.
 */
export function fixClock(): () => void {
  if (Date !== MachineDate) return () => {};
  const offset = Date.parse(FIXED_TIME) - Date.now();
  globalThis.Date = dateFollowing(() => MachineDate.now() + offset);
  return () => void (globalThis.Date = MachineDate);
}

/** The same for a page or a command that runs this script first. Its time goes on across loads. */
export function fixedClockScript(): string {
  const offset = Date.parse(FIXED_TIME) - MachineDate.now();
  return `{ const { now } = Date; globalThis.Date = (${dateFollowing})(() => now() + ${offset}); }`;
}
