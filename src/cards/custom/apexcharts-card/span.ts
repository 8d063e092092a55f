import { calendarEdges, evenEdges } from '@/cards/kit/series/aggregate';
import type { Environment } from '@/entities/environment';
import { firstWeekday } from '@/entities/first-weekday';
import { WEEKDAYS } from '@/i18n/week';
import { fromWallClock, startOfUnit, toWallClock } from '@/scene/chart/calendar';
import { DAY, HOUR, MINUTE, type ClosedRange } from '@/time';
import type { ApexConfig, ApexSeries, Duration } from './config';

export type ApexSpan = ClosedRange & {
  /** It moves with the clock, and is tied to no hour or day. */
  rolls: boolean;
  /** It moves with the clock, but a whole minute or hour at a time. */
  step?: number;
  timeZone: string;
};

type Calendar = Pick<ApexSpan, 'rolls' | 'timeZone'>;

const isOnCalendar = ({ ms, months }: Duration, { rolls }: Calendar): boolean =>
  Boolean(months) || (!rolls && ms !== 0 && ms % DAY === 0);

/** Months and whole days are counted on the calendar, so that a day stays midnight to midnight when clocks change. */
export function shifted(time: number, by: Duration | undefined, times: number, calendar: Calendar): number {
  if (!by || !isOnCalendar(by, calendar)) return time + (by?.ms ?? 0) * times;
  const { timeZone } = calendar;
  const wall = toWallClock(time, timeZone);
  if (!by.months) return fromWallClock(wall + by.ms * times, timeZone);
  const date = new Date(wall);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + by.months * times);
  // A month after the 31st is the last day of the next.
  if (date.getUTCDate() !== day) date.setUTCDate(0);
  return fromWallClock(date.getTime(), timeZone);
}

export function spanOf(env: Environment, config: ApexConfig): ApexSpan {
  const { timeZone } = env.locale;
  const { graph_span: length = { ms: DAY } } = config;
  const { start: from, end: to, offset } = config.span;
  const unit = from ?? to;
  const calendar = { rolls: !unit, timeZone };
  const weekday = unit === 'week' ? (firstWeekday(env) ?? env.locale.firstWeekday) : 'mon';
  const lead = { ms: ((8 - WEEKDAYS.indexOf(weekday)) % 7) * DAY };
  const ahead = shifted(env.now, lead, 1, calendar);
  const edge = unit ? startOfUnit(ahead, unit === 'isoWeek' ? 'week' : unit, timeZone, from ? 0 : 1) : ahead;
  const anchor = shifted(edge, lead, -1, calendar);
  const ends = [anchor, shifted(anchor, length, from ? 1 : -1, calendar)].map((time) =>
    shifted(time, offset, 1, calendar),
  );
  const name = [length.ms, from, to, offset?.ms ?? 0, ...(lead.ms ? [weekday] : [])].join();
  const step = unit === 'minute' ? MINUTE : unit === 'hour' ? HOUR : undefined;
  return { ...calendar, name, step, start: Math.min(...ends), end: Math.max(...ends) };
}

/** Groups are counted back from the span's end, so the first may begin before the span. */
export function groupEdges(
  span: ApexSpan,
  { func, duration = { ms: HOUR } }: ApexSeries['group_by'],
): number[] {
  if (!func || func === 'raw') return [];
  return isOnCalendar(duration, span)
    ? calendarEdges(span.start, (count) => shifted(span.end, duration, -count, span))
    : evenEdges(span, duration.ms, [func]);
}
