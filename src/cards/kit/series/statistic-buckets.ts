import { range } from '@/libraries/d3-array';
import type { Bar } from '@/scene/chart/chart';
import type { Statistics, StatisticType } from '@/snapshot/resources/statistics';
import { MINUTE } from '@/time';
import { barsOf, type Bucket } from './aggregate';
import { derived } from './history-points';

/** One for each recorded period. */
export function statisticBuckets(stored: Statistics, type: StatisticType): Bucket[] {
  const column = stored.values[type] ?? [];
  return stored.starts.map((start, at) => ({
    start,
    end: start + (stored.minutes[at] as number) * MINUTE,
    value: column[at] ?? null,
  }));
}

/** With a bucket without a value for each period that the recorder missed. */
export function withGaps(buckets: Bucket[]): Bucket[] {
  return buckets.flatMap((bucket, at) => {
    const from = buckets[at - 1]?.end ?? bucket.start;
    const count = Math.round((bucket.start - from) / (bucket.end - bucket.start));
    const edge = (index: number): number => from + (index * (bucket.start - from)) / count;
    return [
      ...range(count).map((index) => ({ start: edge(index), end: edge(index + 1), value: null })),
      bucket,
    ];
  });
}

export function statisticBars(stored: Statistics, type: StatisticType): Bar[] {
  return derived(stored, `bars/${type}`, () => barsOf(statisticBuckets(stored, type)));
}
