import { aggregated, barsOf, type Bucket } from '@/cards/kit/series/aggregate';
import { bucketPoints } from '@/cards/kit/series/bucket-points';
import { derived, heldUntil, historySamples, type Sample } from '@/cards/kit/series/history-points';
import { statisticBuckets, withGaps } from '@/cards/kit/series/statistic-buckets';
import { median, pairs } from '@/libraries/d3-array';
import type { Bar, Point, TimeSpan } from '@/scene/chart/chart';
import type { History } from '@/snapshot/resources/history';
import type { Statistics } from '@/snapshot/resources/statistics';
import { HOUR } from '@/time';
import type { ApexSeries } from './config';
import { olderSamples } from './older-samples';
import type { Source } from './source';
import { groupEdges, shifted, type ApexSpan } from './span';
import { valueReader } from './states';

export interface SeriesData {
  /** At the times and with the sign at which they are drawn. */
  points: Point[];
  bars: Bar[];
  /** One for each reading, period or group: at the time at which it is drawn, and with its own sign. */
  marks: Point[];
  /** The same at their own times, by which the header picks one. */
  readings: Point[];
  /** Each mark is in force until the next. */
  holds: boolean;
}

export const NO_DATA: SeriesData = { points: [], bars: [], marks: [], readings: [], holds: false };
const ALONG: Record<string, number | undefined> = { start: 0, middle: 0.5, end: 1 };

export function seriesData(
  source: Source | undefined,
  series: ApexSeries,
  span: ApexSpan,
  lag: number,
): SeriesData {
  if (!source?.stored) return NO_DATA;
  const { start, end, stored, older } = source;
  const fetched = { ...span, start: start - lag, end: end - lag };
  return derived(stored, JSON.stringify([series, fetched, older?.until]), () => {
    const data = dataOf(stored, older, series, fetched);
    const isSteady = span.start - start === span.end - end;
    const back = (time: number): number =>
      isSteady ? time + span.start - start : shifted(time, series.offset, -1, span);
    return asDrawn(data, series, back);
  });
}

function periodsOf(stored: Statistics, older: Statistics | undefined, series: ApexSeries): Bucket[] {
  const type = series.statistics?.type ?? 'mean';
  const first = stored.starts[0] ?? Infinity;
  const hours = older ? statisticBuckets(older, type).filter(({ start }) => start + HOUR / 2 < first) : [];
  const joined = hours.map((hour) => ({ ...hour, end: Math.min(hour.end, first) }));
  return filled(
    withGaps(transformed([...joined, ...statisticBuckets(stored, type)], series)),
    series.fill_raw,
  );
}

function dataOf(
  stored: History | Statistics,
  older: Statistics | undefined,
  series: ApexSeries,
  span: ApexSpan,
): SeriesData {
  const { func = 'raw', fill = 'last', start_with_last: startWithLast, align } = series.group_by;
  const until = Math.min(stored.until, span.end);
  const along = ALONG[series.statistics?.align ?? ''] ?? 0.5;
  const pointsAt = (buckets: Bucket[], place: number, last: number = Infinity): Point[] =>
    buckets.map(({ start, end, value }) => ({ time: start + place * (Math.min(end, last) - start), value }));
  const ofBuckets = (buckets: Bucket[], place: number, readAt: number): SeriesData => ({
    bars: barsOf(buckets),
    points: bucketPoints(buckets, place, until),
    marks: series.type === 'column' ? pointsAt(buckets, 0.5) : pointsAt(buckets, place, until),
    readings: pointsAt(buckets, readAt),
    holds: false,
  });

  let samples: Sample[];
  if ('starts' in stored) {
    const periods = periodsOf(stored, older, series);
    if (func === 'raw') return ofBuckets(periods, along, along);
    // A period that is under way counts at once, though its middle is still to come.
    const latest = until < span.end ? until : Infinity;
    samples = pointsAt(periods, along).map((each) => ({ ...each, time: Math.min(each.time, latest) }));
  } else {
    const recent = historySamples(stored, series.attribute, valueReader(series));
    const purged = older ? olderSamples(older, recent[0]?.time ?? until, func === 'raw') : [];
    samples = filled([...transformed(purged, series), ...recent], series.fill_raw).filter(
      ({ time }) => time <= until,
    );
  }
  if (func === 'raw') {
    return {
      points: series.extend_to === false ? samples : heldUntil(samples, until),
      bars: series.type === 'column' ? barsAround(samples, span) : [],
      marks: samples,
      readings: samples,
      holds: true,
    };
  }
  // Not even zero fills a time of which nothing is known.
  if (samples.length === 0) return NO_DATA;
  const edges = groupEdges(span, series.group_by);
  // The state in force at the start, such as a meter's total of the day before, belongs to no group of the
  // chart. So it gets one of its own, from which it only fills an empty group.
  const [first = span.start] = edges;
  const [opening, ...later] = samples;
  const isCarried = opening?.time === first && !('starts' in stored) && !older;
  const earlier = isCarried ? [{ ...opening, time: first - 1 }, ...later] : samples;
  const missing = 'starts' in stored ? undefined : stored.missing;
  const grouping = { aggregate: func, edges: [first - 1, ...edges], until, missing, fill, startWithLast };
  const groups = aggregated(earlier, grouping).slice(1);
  // Without a filling, the series ends with the last group in which something was recorded.
  const last = fill === 'null' && func !== 'time_avg' ? (earlier.at(-1)?.time ?? -Infinity) : Infinity;
  return ofBuckets(
    groups.filter(({ start }) => start <= last),
    ALONG[align ?? ''] ?? 0,
    0,
  );
}

function transformed<T extends { value: number | null }>(items: T[], series: ApexSeries): T[] {
  const read = valueReader(series);
  return items.map((item) => (item.value === null ? item : { ...item, value: read(item.value) }));
}

function filled<T extends { value: number | null }>(items: T[], filling: ApexSeries['fill_raw']): T[] {
  if (filling !== 'last' && filling !== 'zero') return items;
  let last: number | null = null;
  return items.map((item) => {
    last = item.value ?? last;
    return item.value === null ? { ...item, value: filling === 'zero' ? 0 : last } : item;
  });
}

/** Single readings as bars, as wide as they usually lie apart. */
function barsAround(samples: Sample[], { start, end }: TimeSpan): Bar[] {
  const usual = median(pairs(samples, (one, next) => next.time - one.time)) ?? Infinity;
  const half = Math.min(usual, (end - start) / 24, 12 * HOUR) / 2;
  return barsOf(samples.map(({ time, value }) => ({ start: time - half, end: time + half, value })));
}

function asDrawn(data: SeriesData, series: ApexSeries, back: (time: number) => number): SeriesData {
  const { invert, offset, time_delta: delta } = series;
  if (!offset && !delta && !invert) return data;
  const sign = invert ? -1 : 1;
  const moved = (time: number): number => back(time) + (delta?.ms ?? 0);
  // The last days of a long month have no place in a short one.
  const inOrder = (points: Point[]): Point[] => {
    let latest = -Infinity;
    return points.filter(({ time }) => time >= latest && (latest = time));
  };
  return {
    ...data,
    points: inOrder(
      data.points.map(({ time, value }) => ({ time: moved(time), value: value && value * sign })),
    ),
    marks: inOrder(data.marks.map(({ time, value }) => ({ time: moved(time), value }))),
    bars: data.bars
      .map(({ start, end, value }) => ({ start: moved(start), end: moved(end), value: value * sign }))
      .filter(({ start, end }) => end > start),
  };
}
