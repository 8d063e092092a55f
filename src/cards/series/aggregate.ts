import { max, median, min, range, sum } from '@/libraries/d3-array';
import { startOfUnit } from '@/scene/chart/calendar';
import type { Bar, TimeSpan } from '@/scene/chart/chart';
import { DAY } from '@/snapshot/resources/series/range';
import type { Sample } from './history-points';

export const AGGREGATES = ['avg', 'median', 'min', 'max', 'first', 'last', 'sum', 'delta', 'diff'] as const;
export type Aggregate = (typeof AGGREGATES)[number];

export interface Bucket extends TimeSpan {
  value: number | null;
}

export interface Grouping {
  aggregate: Aggregate;
  /** The moments between which the buckets lie, in rising order. */
  edges: number[];
  /** Buckets that begin later are unknown, and are left out. */
  until: number;
  /** What a bucket without a number holds. `last` does not reach across a gap. */
  fill: 'last' | 'zero' | 'null';
  /** Each bucket also holds the value with which the one before it ended. */
  startWithLast?: boolean;
}

interface Gathered {
  values: number[];
  droppedCount: number;
  droppedSum: number;
}

const total = ({ values, droppedSum }: Gathered): number => sum(values) + droppedSum;

const FUNCTIONS: Record<Aggregate, (gathered: Gathered) => number | undefined> = {
  avg: (gathered) => total(gathered) / (gathered.values.length + gathered.droppedCount),
  median: ({ values }) => median(values),
  min: ({ values }) => min(values),
  max: ({ values }) => max(values),
  first: ({ values }) => values[0],
  last: ({ values }) => values.at(-1),
  sum: total,
  delta: ({ values }) => (max(values) ?? 0) - (min(values) ?? 0),
  diff: ({ values }) => (values.at(-1) ?? 0) - (values[0] ?? 0),
};

/** More than any widget has dp for. */
const MOST_BUCKETS = 3000;

/** Edges a length apart, from `end` back to `start` or just before it. */
export function evenEdges({ start, end }: TimeSpan, length: number): number[] {
  const step = length * Math.ceil((end - start) / length / MOST_BUCKETS);
  const count = Math.ceil((end - start) / step - 1e-9);
  return range(count + 1).map((at) => end - (count - at) * step);
}

/** Edges that are midnights on the user's clock, `days` apart, from the midnight `end` backwards. */
export function dayEdges({ start, end }: TimeSpan, days: number, timeZone: string): number[] {
  const count = Math.min(MOST_BUCKETS, Math.ceil(Math.round((end - start) / DAY) / days));
  return range(count + 1).map((at) => startOfUnit(end, 'day', timeZone, (at - count) * days));
}

/** The value in force at the first edge counts as the first bucket's first. */
export function aggregated(samples: Sample[], grouping: Grouping): Bucket[] {
  const { aggregate, edges, until, fill, startWithLast } = grouping;
  const buckets: Bucket[] = [];
  let next = 0;
  let held: number | null = null;
  const take = (): Sample => {
    const sample = samples[next++] as Sample;
    held = sample.value;
    return sample;
  };
  const nextTime = (): number => samples[next]?.time ?? Infinity;

  while (nextTime() < (edges[0] ?? 0)) take();
  for (let at = 1; at < edges.length && (edges[at - 1] as number) <= until; at += 1) {
    const [start, end] = [edges[at - 1] as number, edges[at] as number];
    const opening = held as number | null;
    const carries = opening !== null && (startWithLast || (at === 1 && nextTime() > start));
    const gathered: Gathered = { values: carries ? [opening] : [], droppedCount: 0, droppedSum: 0 };
    while (nextTime() < end) {
      const { value, droppedCount = 0, droppedSum = 0 } = take();
      if (value !== null) gathered.values.push(value);
      gathered.droppedCount += droppedCount;
      gathered.droppedSum += droppedSum;
    }
    if (gathered.values.length === 0) {
      const filler = fill === 'zero' ? 0 : fill === 'null' ? null : held;
      if (filler !== null) gathered.values.push(filler);
    }
    const value = gathered.values.length > 0 ? FUNCTIONS[aggregate](gathered) : undefined;
    buckets.push({ start, end, value: value ?? null });
  }
  return buckets;
}

export function barsOf(buckets: Bucket[]): Bar[] {
  return buckets.filter((bucket): bucket is Bar => bucket.value !== null);
}
