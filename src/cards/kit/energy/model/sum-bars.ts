import { rollup, sum } from '@/libraries/d3-array';
import type { Bar } from '@/scene/chart/chart';

/** One bar for each period that any of them has, oldest first. */
export function sumBars(bars: Bar[]): Bar[] {
  const periods = rollup(
    bars,
    (same) => ({ ...(same[0] as Bar), value: sum(same, (bar) => bar.value) }),
    (bar) => bar.start,
  );
  return [...periods.values()].sort((one, other) => one.start - other.start);
}

export function mapBars(bars: Bar[], change: (value: number) => number): Bar[] {
  return bars.map((bar) => ({ ...bar, value: change(bar.value) }));
}

export function negated(bars: Bar[]): Bar[] {
  return mapBars(bars, (value) => -value);
}
