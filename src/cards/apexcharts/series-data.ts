import { isEntityId } from '@/home-assistant/entity';
import { median, min, pairs } from '@/libraries/d3-array';
import { startOfUnit } from '@/scene/chart/calendar';
import type { Bar, Point, TimeSpan } from '@/scene/chart/chart';
import type { Resource } from '@/snapshot/resource';
import { entityHistory, type History } from '@/snapshot/resources/history';
import { DAY, HOUR, type SeriesRange } from '@/snapshot/resources/series/range';
import { statistics, type Statistics } from '@/snapshot/resources/statistics';
import type { CardContext } from '../card';
import { aggregated, barsOf, dayEdges, evenEdges, type Bucket } from '../series/aggregate';
import { bucketPoints } from '../series/bucket-points';
import { derived, heldUntil, historySamples, type Sample } from '../series/history-points';
import { statisticBuckets } from '../series/statistic-buckets';
import type { ApexSeries } from './config';
import { shifted, type ApexSpan } from './span';

/** At the times and with the sign at which they are drawn. */
export interface SeriesData {
  points: Point[];
  bars: Bar[];
  /** The newest value, before it is inverted. */
  last: number | null;
}

const NO_DATA: SeriesData = { points: [], bars: [], last: null };
const ALONG: Record<string, number | undefined> = { start: 0, end: 1 };

/** What is stored of a series, and the span that it is taken from. */
interface Source extends TimeSpan {
  resource: Resource<unknown>;
  stored: History | Statistics | undefined;
}

export function readSource(context: CardContext, series: ApexSeries, span: ApexSpan): Source | undefined {
  const { timeZone } = context.locale;
  const { offset = 0, statistics: wanted, entity, attribute } = series;
  const move = (time: number): number => (span.rolls ? time + offset : shifted(time, offset, timeZone));
  const [start, end] = [move(span.start), move(span.end)];
  // Without an end, the series of a view share their commands.
  const range: SeriesRange = {
    name: `${span.name},${offset}`,
    start,
    end: end < context.now ? end : undefined,
  };
  if (!wanted && !isEntityId(entity)) return undefined;
  const resource: Resource<History | Statistics> = wanted
    ? statistics(entity, { range, period: wanted.period ?? 'hour', types: [wanted.type ?? 'mean'] })
    : entityHistory(entity, range, attribute ? [attribute] : []);
  return { start, end, resource, stored: context.home.read(resource) };
}

/**
 * How long ago the newest of a card's series was fetched. A rolling chart keeps the buckets that it had
 * then, and all its series share them, since only equal buckets stack.
 */
export function lagOf(sources: (Source | undefined)[], now: number): number {
  const lags = sources.flatMap((source) =>
    source?.stored ? Math.min(source.end, now) - source.stored.until : [],
  );
  return Math.max(0, min(lags) ?? 0);
}

export function seriesData(
  source: Source | undefined,
  series: ApexSeries,
  { span, lag, timeZone }: { span: ApexSpan; lag: number; timeZone: string },
): SeriesData {
  if (!source?.stored) return NO_DATA;
  const { start, end, stored } = source;
  const fetched = { ...span, start: start - lag, end: end - lag };
  return derived(stored, JSON.stringify([series, fetched, timeZone]), () =>
    asDrawn(dataOf(stored, series, fetched, timeZone), series, span.start - start),
  );
}

function dataOf(
  stored: History | Statistics,
  series: ApexSeries,
  span: ApexSpan,
  timeZone: string,
): SeriesData {
  const { func = 'raw', duration = HOUR, fill = 'last', start_with_last: startWithLast } = series.group_by;
  const until = Math.min(stored.until, span.end);
  const along = ALONG[series.statistics?.align ?? ''] ?? 0.5;
  const ofBuckets = (buckets: Bucket[], place: number): SeriesData => {
    const bars = barsOf(buckets);
    return { bars, points: bucketPoints(buckets, place, until), last: bars.at(-1)?.value ?? null };
  };

  let samples: Sample[];
  if ('starts' in stored) {
    const periods = filled(statisticBuckets(stored, series.statistics?.type ?? 'mean'), series.fill_raw);
    if (func === 'raw') return ofBuckets(periods, along);
    samples = periods.map(({ start, end, value }) => ({
      time: start + along * (Math.min(end, until) - start),
      value,
    }));
  } else {
    samples = filled(historySamples(stored, series.attribute), series.fill_raw).filter(
      ({ time }) => time <= until,
    );
  }
  if (func === 'raw') {
    const points = series.extend_to === false ? samples : heldUntil(samples, until);
    return {
      points,
      bars: series.type === 'column' ? barsAround(samples, span) : [],
      last: samples.at(-1)?.value ?? null,
    };
  }
  const byDays = duration % DAY === 0 && startOfUnit(span.end, 'day', timeZone) === span.end;
  const edges = byDays ? dayEdges(span, duration / DAY, timeZone) : evenEdges(span, duration);
  // The state in force at the start, such as a meter's total of the day before, belongs to no group of the
  // chart. So it gets one of its own, from which it only fills an empty group.
  const [first = span.start] = edges;
  const earlier = samples.map((sample) =>
    sample.time === first && !('starts' in stored) ? { ...sample, time: first - 1 } : sample,
  );
  const grouping = { aggregate: func, edges: [first - 1, ...edges], until, fill, startWithLast };
  return ofBuckets(aggregated(earlier, grouping).slice(1), 0);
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
function barsAround(samples: Sample[], { start, end }: ApexSpan): Bar[] {
  const usual = median(pairs(samples, (one, next) => next.time - one.time)) ?? Infinity;
  const half = Math.min(usual, (end - start) / 24, 12 * HOUR) / 2;
  return barsOf(samples.map(({ time, value }) => ({ start: time - half, end: time + half, value })));
}

function asDrawn(
  data: SeriesData,
  { invert, time_delta: delta = 0 }: ApexSeries,
  offset: number,
): SeriesData {
  const [by, sign] = [offset + delta, invert ? -1 : 1];
  if (by === 0 && !invert) return data;
  return {
    last: data.last,
    points: data.points.map(({ time, value }) => ({ time: time + by, value: value && value * sign })),
    bars: data.bars.map(({ start, end, value }) => ({
      start: start + by,
      end: end + by,
      value: value * sign,
    })),
  };
}
