import type { Bar } from '@/scene/chart/chart';
import { MINUTE } from '@/snapshot/resources/series/range';
import type { Statistics, StatisticType } from '@/snapshot/resources/statistics';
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

export function statisticBars(stored: Statistics, type: StatisticType): Bar[] {
  return derived(stored, `bars/${type}`, () => barsOf(statisticBuckets(stored, type)));
}
