import { LeftToServer } from '@/cards/core/left-to-server';
import { max, median, min, pairs, range, sum } from '@/libraries/d3-array';
import type { Bar, TimeSpan } from '@/scene/chart/chart';
import type { Span } from '@/snapshot/resources/series/history-rows';
import type { Sample } from './history-points';

export const AGGREGATES = ['avg', 'median', 'min', 'max', 'first', 'last', 'sum', 'delta', 'diff'] as const;
export type Aggregate = (typeof AGGREGATES)[number] | 'increase' | 'time_avg';

export interface Bucket extends TimeSpan {
  value: number | null;
}

export interface Grouping {
  aggregate: Aggregate;
  /** The moments between which the buckets lie, in rising order. */
  edges: number[];
  /** Buckets that begin later are unknown, and are left out. */
  until: number;
  /** Time that has not been fetched. A bucket that reaches into it has no value. */
  missing?: Span[];
  /** What a bucket without a number holds. `last` does not reach across a gap. */
  fill: 'last' | 'zero' | 'null';
  /** Each bucket in which something was recorded also holds the last number before it. */
  startWithLast?: boolean;
}

/** A bucket with at least one number. */
interface Gathered {
  samples: Sample[];
  values: number[];
  end: number;
}

/** A meter that falls below this share of its reading has been reset. */
const RESET_BELOW = 0.9;

const total = ({ value, droppedSum = 0 }: Sample): number => (value ?? 0) + droppedSum;
const count = ({ value, droppedCount = 0 }: Sample): number => (value === null ? 0 : 1) + droppedCount;

function timeWeighted({ samples, end }: Gathered): number | null | undefined {
  const held = (sample: Sample, at: number): number =>
    sample.value === null ? 0 : (samples[at + 1]?.time ?? end) - sample.time;
  const length = sum(samples, held);
  const area = sum(samples, (sample, at) => (held(sample, at) * total(sample)) / (count(sample) || 1));
  return length > 0 ? area / length : samples.at(-1)?.value;
}

const FUNCTIONS: Record<Aggregate, (gathered: Gathered) => number | null | undefined> = {
  avg: ({ samples }) => sum(samples, total) / sum(samples, count),
  time_avg: timeWeighted,
  median: ({ values }) => median(values),
  min: ({ values }) => min(values),
  max: ({ values }) => max(values),
  first: ({ samples }) => samples[0]?.value,
  last: ({ samples }) => samples.at(-1)?.value,
  sum: ({ samples }) => sum(samples, total),
  delta: ({ values }) => (max(values) ?? 0) - (min(values) ?? 0),
  diff: ({ values }) => (values.at(-1) ?? 0) - (values[0] ?? 0),
  increase: ({ values }) => sum(pairs(values, (one, next) => (next < RESET_BELOW * one ? next : next - one))),
};

/** Their values grow with the length of a bucket. */
const ADDITIVE: Aggregate[] = ['sum', 'delta', 'diff', 'increase'];
/** More than any widget has dp for. */
const MOST_BUCKETS = 3000;

/** Edges a length apart, from `end` back to `start` or just before it. Too many are thinned out, where that is harmless. */
export function evenEdges({ start, end }: TimeSpan, length: number, aggregates: Aggregate[] = []): number[] {
  const step = length * Math.ceil((end - start) / length / MOST_BUCKETS);
  if (step > length && aggregates.some((each) => ADDITIVE.includes(each))) throw new LeftToServer();
  const steps = Math.ceil((end - start) / step - 1e-9);
  return range(steps + 1).map((at) => end - (steps - at) * step);
}

/** The same for lengths on the calendar, where `back` gives the edge so many lengths before the end. */
export function calendarEdges(start: number, back: (lengths: number) => number): number[] {
  const edges = [back(0)];
  while ((edges.at(-1) as number) > start) {
    if (edges.length > MOST_BUCKETS) throw new LeftToServer();
    edges.push(back(edges.length));
  }
  return edges.reverse();
}

/** The value in force at the first edge counts as the first bucket's first. */
export function aggregated(all: Sample[], grouping: Grouping): Bucket[] {
  const { aggregate, edges, until, fill, startWithLast, missing = [] } = grouping;
  let next = 0;
  let held: number | null = null;
  let lastNumber: number | null = null;
  function takeBefore(time: number): Sample[] {
    const from = next;
    for (; (all[next]?.time ?? Infinity) < time; next += 1) {
      held = (all[next] as Sample).value;
      lastNumber = held ?? lastNumber;
    }
    return all.slice(from, next);
  }
  function valueOf(samples: Sample[], end: number): number | null {
    const values = samples.flatMap(({ value }) => value ?? []);
    return values.length > 0 ? (FUNCTIONS[aggregate]({ samples, values, end }) ?? null) : null;
  }

  takeBefore(edges[0] ?? 0);
  return pairs(edges)
    .filter(([start]) => start <= until)
    .map(([start, end], at) => {
      const first = all[next]?.time ?? Infinity;
      const inForce = aggregate === 'time_avg' || (at === 0 && first > start) ? held : null;
      const opening =
        inForce ?? (startWithLast && first < end && aggregate !== 'time_avg' ? lastNumber : null);
      const samples = [...(opening === null ? [] : [{ time: start, value: opening }]), ...takeBefore(end)];
      if (missing.some((span) => span[0] < end && start < span[1])) return { start, end, value: null };
      const known = Math.min(end, until);
      const isEmpty = samples.every(({ value }) => value === null);
      const filler = { time: start, value: fill === 'zero' ? 0 : fill === 'null' ? null : held };
      return { start, end, value: valueOf(isEmpty ? [filler] : samples, known) };
    });
}

export function barsOf(buckets: Bucket[]): Bar[] {
  return buckets.filter((bucket): bucket is Bar => bucket.value !== null);
}
