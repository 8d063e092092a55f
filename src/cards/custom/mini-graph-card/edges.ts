import { calendarEdges, evenEdges } from '@/cards/kit/series/aggregate';
import { lookUp } from '@/look-up';
import { fromWallClock, startOfUnit, toWallClock } from '@/scene/chart/calendar';
import { floorTo, HOUR } from '@/time';
import { aggregateOf, isBar, type MiniGraphConfig } from './config';

const MOST_BARS = 96;
const GROUP_HOURS = { week: 168, date: 24, '12h': 12, hour: 1, '30min': 0.5, '15min': 0.25 };
/** Groups of this many hours or more keep their time of day when the clocks change. */
const ON_THE_CALENDAR = 12;

/** The card groups only a span that holds whole groups. */
function groupHours({ group_by, hours_to_show }: MiniGraphConfig): number | undefined {
  const hours = lookUp(GROUP_HOURS, group_by);
  return hours && hours_to_show % hours === 0 ? hours : undefined;
}

export function hoursFetched(config: MiniGraphConfig): number {
  return Math.ceil(config.hours_to_show) + ((groupHours(config) ?? 0) >= ON_THE_CALENDAR ? 1 : 0);
}

/** The buckets' edges for a series that was fetched at a moment. */
export function edgesAt(config: MiniGraphConfig, moment: number, timeZone: string): number[] {
  const span = config.hours_to_show * HOUR;
  const hours = groupHours(config);
  const bars = config.entities.filter((entry) => entry.show_graph !== false && isBar(config, entry)).length;
  const wanted = HOUR * (hours ?? 1 / config.points_per_hour);
  const length = Math.max(wanted, (span * bars) / MOST_BARS);
  let end = moment + 1;
  if (hours) {
    const wall = toWallClock(moment, timeZone);
    const wallEnd =
      config.group_by === 'week'
        ? toWallClock(startOfUnit(moment, 'week', timeZone, 1), timeZone)
        : floorTo(wall, wanted) + wanted;
    const back = (by: number): number => fromWallClock(wallEnd - by, timeZone);
    if (hours >= ON_THE_CALENDAR && length === wanted) {
      return calendarEdges(back(span), (count) => back(count * length));
    }
    end = moment + wallEnd - wall;
  }
  // Buckets are counted from the start, so the last may be cut short.
  const start = end - span;
  const whole = { start, end: start + Math.ceil(span / length - 1e-9) * length };
  const aggregates = config.entities.map((entry) => aggregateOf(config, entry));
  return evenEdges(whole, length, aggregates);
}
