import { formatDate, formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { range } from '@/libraries/d3-array';
import { DAY, floorTo, HOUR, MINUTE } from '@/time';
import { textWidth, type Font } from '../measure';
import { fromWallClock, toWallClock, zoneOffset } from './calendar';
import type { TimeSpan } from './chart';

export interface TimeTick {
  time: number;
  label: string;
  /** A date among times, or a year among months. */
  major: boolean;
}

export const TICK_FONT: Font = { size: 12 };
const LABEL_GAP = 12;
const MONTH = 30 * DAY;
const FIRST_MONDAY = 4 * DAY;
const STEPS = [
  ...[1, 2, 5, 10, 15, 30].map((count) => count * MINUTE),
  ...[1, 2, 3, 4, 6, 12].map((count) => count * HOUR),
  ...[1, 2, 3, 7, 14].map((count) => count * DAY),
  ...[1, 2, 3, 6, 12, 24, 60, 120].map((count) => count * MONTH),
];

const DATE = { month: 'short', day: 'numeric' } as const;
/** Its labels are as wide as any: 28 September, 22:50 UTC. */
const WIDE_MOMENT = Date.UTC(2000, 8, 28, 22, 50);

/** Round moments on the user's clock, as many as have room for their labels. */
export function timeTicks(span: TimeSpan, width: number, locale: Locale): TimeTick[] {
  const roomFor = (step: number): number => {
    const sample =
      step < MONTH ? [formatDate(locale, WIDE_MOMENT, DATE)] : ['2000', monthText(locale, WIDE_MOMENT)];
    if (step < DAY) sample.push(clockText({ ...locale, timeZone: 'UTC' }, WIDE_MOMENT, step));
    return widest(sample) + LABEL_GAP;
  };
  const stepWidth = (step: number): number => (step * width) / (span.end - span.start);
  const step = STEPS.find((each) => stepWidth(each) > 2 * LABEL_GAP && stepWidth(each) >= roomFor(each));
  if (!step) return [];
  return momentsEvery(step, span, locale.timeZone)
    .filter((time) => time >= span.start && time <= span.end)
    .map((time) => labelled(time, step, locale));
}

/** Bars of a day or longer are named at their middles, which holds in the server's time zone too. */
export function barTicks(bar: TimeSpan, span: TimeSpan, width: number, locale: Locale): TimeTick[] {
  const length = bar.end - bar.start;
  const months = length > 27 * DAY ? Math.round(length / MONTH) : 0;
  const period = months ? (months * 365.25 * DAY) / 12 : Math.round(length / DAY) * DAY;
  const last = bar.start + length / 2;
  const tickAt = (time: number): TimeTick => {
    if (!months) return { time, label: formatDate(locale, time - period / 2 + DAY / 2, DATE), major: false };
    const isYear = months >= 12 || new Date(time).getUTCMonth() === 0;
    return {
      time,
      label: isYear ? yearText(locale, time) : monthText(locale, time),
      major: isYear && months < 12,
    };
  };
  const room = widest([tickAt(WIDE_MOMENT).label, '2000']) + LABEL_GAP / 2;
  const step = period * Math.ceil((room * (span.end - span.start)) / (period * width));
  const first = last - floorTo(last - span.start, step);
  return range(first, span.end, step).map(tickAt);
}

function widest(labels: string[]): number {
  return Math.max(...labels.map((label) => textWidth(label, TICK_FONT)));
}

function momentsEvery(step: number, { start, end }: TimeSpan, timeZone: string): number[] {
  if (step <= HOUR) {
    // Counted in real time, so that the hour that autumn repeats is there twice.
    const offset = zoneOffset(start, timeZone);
    return range(floorTo(start + offset, step) - offset, end + 1, step);
  }
  const [from, to] = [toWallClock(start, timeZone), toWallClock(end, timeZone)];
  const walls = step < MONTH ? evenWalls(from, to, step) : monthWalls(from, to, step / MONTH);
  return walls.flatMap((wall) => {
    const time = fromWallClock(wall, timeZone);
    return step < DAY && toWallClock(time, timeZone) !== wall ? [] : time;
  });
}

function evenWalls(from: number, to: number, step: number): number[] {
  return range(floorTo(from - FIRST_MONDAY, step) + FIRST_MONDAY, to + 1, step);
}

function monthWalls(from: number, to: number, months: number): number[] {
  const monthOf = (wall: number): number =>
    new Date(wall).getUTCFullYear() * 12 + new Date(wall).getUTCMonth();
  return range(floorTo(monthOf(from), months), monthOf(to) + 1, months).map((month) =>
    Date.UTC(Math.floor(month / 12), month % 12),
  );
}

function labelled(time: number, step: number, locale: Locale): TimeTick {
  const wall = toWallClock(time, locale.timeZone);
  if (step >= MONTH) {
    const major = new Date(wall).getUTCMonth() === 0;
    return { time, major, label: major ? yearText(locale, time) : monthText(locale, time) };
  }
  if (step < DAY && wall % DAY !== 0) return { time, major: false, label: clockText(locale, time, step) };
  return { time, major: step < DAY, label: formatDate(locale, time, DATE) };
}

function clockText(locale: Locale, time: number, step: number): string {
  return locale.hour12 && step >= HOUR
    ? formatDate(locale, time, { hour: 'numeric' })
    : formatTime(locale, time);
}

function monthText(locale: Locale, time: number): string {
  return formatDate(locale, time, { month: 'short' });
}

function yearText(locale: Locale, time: number): string {
  return formatDate(locale, time, { year: 'numeric' });
}
