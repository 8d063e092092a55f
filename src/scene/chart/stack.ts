import type { Bar, BarSeries, LineSeries, Point } from './chart';
import { valueAt } from './reduce';

export interface StackedBar extends Bar {
  /** Where it stands; it reaches to `base + value`. */
  base: number;
  /** Nothing lies on it, so its end is rounded. */
  outermost: boolean;
}

export interface BarLayer {
  series: BarSeries;
  bars: StackedBar[];
  /** Which of the places side by side in a period it takes. */
  place: number;
}

export function stackBars(all: BarSeries[]): BarLayer[] {
  const stacks = all.map((series, at) => series.stack ?? at);
  const places = [...new Set(stacks)];
  const tops = new Map<string, StackedBar>();
  return all.map((series, at) => {
    const place = places.indexOf(stacks[at] as string | number);
    const bars = series.bars.map((bar) => {
      const key = `${place}/${bar.start}/${bar.value < 0}`;
      const below = tops.get(key);
      const stacked = { ...bar, base: below ? below.base + below.value : 0, outermost: true };
      if (bar.value === 0) return stacked;
      if (below) below.outermost = false;
      tops.set(key, stacked);
      return stacked;
    });
    return { series, bars, place };
  });
}

/** Lifts each stacked line onto the earlier ones of its stack, which become its base. */
export function stackLines(all: LineSeries[]): LineSeries[] {
  return all.map((series, at) => {
    const under = all.slice(0, at).filter(({ stack }) => stack !== undefined && stack === series.stack);
    if (under.length === 0) return series;
    const times = new Set([series, ...under].flatMap(({ points }) => points.map(({ time }) => time)));
    const last = series.points.at(-1)?.time ?? -Infinity;
    const points: Point[] = [];
    const base: Point[] = [];
    for (const time of [...times].filter((each) => each <= last).sort((one, other) => one - other)) {
      const own = valueAt(series.points, time);
      const beneath = under
        .map((layer) => valueAt(layer.points, time) ?? 0)
        .reduce((total, value) => (value < 0 === (own ?? 0) < 0 ? total + value : total), 0);
      points.push({ time, value: own === null ? null : beneath + own });
      base.push({ time, value: own === null ? null : beneath });
    }
    return { ...series, points, base };
  });
}
