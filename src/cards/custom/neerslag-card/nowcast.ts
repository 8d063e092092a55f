import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { Point } from '@/scene/chart/chart';
import { DAY, MINUTE } from '@/time';

const buienalarm = v.object({
  start: v.number(),
  delta: v.number(),
  precip: v.array(v.nullable(v.number())),
});

const dutchClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Amsterdam',
  hourCycle: 'h23',
  hour: '2-digit',
  minute: '2-digit',
});

/** Both services give levels on one logarithmic scale. */
const millimetresPerHour = (level: number): number => Math.round(100 * 10 ** ((level - 109) / 32)) / 100;

function sinceMidnight(clock: string): number {
  const [hours = NaN, minutes = NaN] = clock.split(':').map(Number);
  return (hours * 60 + minutes) * MINUTE;
}

/** Buienradar lists `level|14:05` in Dutch time with no date, so each is the one nearest to the update. */
function buienradar(data: string, updated: number): Point[] {
  if (Number.isNaN(updated)) return [];
  const anchor = updated - (updated % MINUTE);
  const anchorClock = sinceMidnight(dutchClock.format(anchor));
  return [...data.matchAll(/(\d+)\|(\d\d:\d\d)/g)].map(([, level, clock = '']) => {
    const ahead = sinceMidnight(clock) - anchorClock;
    return { time: anchor + ahead - DAY * Math.round(ahead / DAY), value: millimetresPerHour(Number(level)) };
  });
}

/** The rain of the next two hours in mm/h, from the `data` attribute of a Buienalarm or Buienradar sensor. */
export function nowcastOf({ attributes: { data }, lastUpdated }: EntityState): Point[] {
  if (typeof data === 'string') return buienradar(data, Date.parse(lastUpdated));
  const { start = 0, delta = 0, precip = [] } = v.parsed(buienalarm, data) ?? {};
  return precip.map((level, at) => ({
    time: (start + at * delta) * 1000,
    value: level === null ? null : millimetresPerHour(level),
  }));
}
