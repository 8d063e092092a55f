import type { Surroundings } from '@/entities/surroundings';
import { fromWallClock, startOfUnit, toWallClock } from '@/scene/chart/calendar';
import { DAY, type ClosedRange } from '@/snapshot/resources/series/range';
import type { ApexConfig } from './config';

export type ApexSpan = ClosedRange & {
  /** It moves with the clock, and is tied to no hour or day. */
  rolls: boolean;
};

/** Whole days are counted on the calendar, so that a day stays midnight to midnight when clocks change. */
export function shifted(time: number, by: number, timeZone: string): number {
  return by !== 0 && by % DAY === 0 ? fromWallClock(toWallClock(time, timeZone) + by, timeZone) : time + by;
}

export function spanOf({ now, locale: { timeZone } }: Surroundings, config: ApexConfig): ApexSpan {
  const { graph_span: length = DAY } = config;
  const { start: from, end: to, offset = 0 } = config.span;
  const name = [length, from, to, offset].join();
  const unit = from ?? to;
  if (!unit) return { name, start: now + offset - length, end: now + offset, rolls: true };

  // The card's plain week begins on Sunday.
  const lead = unit === 'week' ? DAY : 0;
  const edge = startOfUnit(
    shifted(now, lead, timeZone),
    unit === 'isoWeek' ? 'week' : unit,
    timeZone,
    from ? 0 : 1,
  );
  const anchor = shifted(shifted(edge, -lead, timeZone), offset, timeZone);
  const other = shifted(anchor, from ? length : -length, timeZone);
  return { name, start: Math.min(anchor, other), end: Math.max(anchor, other), rolls: false };
}
