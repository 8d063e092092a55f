import { barsOf, type Bucket } from '@/cards/kit/series/aggregate';
import { bucketPoints } from '@/cards/kit/series/bucket-points';
import { derived } from '@/cards/kit/series/history-points';
import { statisticBuckets } from '@/cards/kit/series/statistic-buckets';
import type { LineSeries, Point, Series } from '@/scene/chart/chart';
import { faded } from '@/scene/color';
import type { Color } from '@/scene/nodes';
import type { Statistics, StatisticType } from '@/snapshot/resources/statistics';

export const CHART_TYPES = ['line', 'bar', 'line-stack', 'bar-stack'] as const;
export type ChartType = (typeof CHART_TYPES)[number];

const SPREAD: StatisticType[] = ['min', 'mean', 'max'];
/** Tells apart the bars of one statistic, which share a colour. */
const OPACITIES: Record<StatisticType, number> = {
  mean: 1,
  change: 1,
  max: 0.65,
  state: 0.65,
  min: 0.4,
  sum: 0.4,
};

/** A sum counts from the first period shown. */
function shownBuckets(stored: Statistics, type: StatisticType): Bucket[] {
  return derived(stored, `shown/${type}`, () => {
    const buckets = statisticBuckets(stored, type);
    const origin = type === 'sum' ? barsOf(buckets)[0]?.value : undefined;
    if (origin === undefined) return buckets;
    return buckets.map((bucket) => ({
      ...bucket,
      value: bucket.value === null ? null : bucket.value - origin,
    }));
  });
}

function pointsOf(stored: Statistics, type: StatisticType): Point[] {
  return derived(stored, `line/${type}`, () => bucketPoints(shownBuckets(stored, type), 0, stored.until));
}

/** The lines, band or bars of one statistic. Two or more of min, mean and max make a band. */
export function statisticSeries(
  stored: Statistics,
  wanted: readonly StatisticType[],
  chartType: ChartType,
  color: Color,
): Series[] {
  const types = wanted.filter((type) => stored.values[type]);
  const stack = chartType.endsWith('stack') ? 'all' : undefined;
  const spread = SPREAD.filter((type) => types.includes(type));
  const others = types.filter((type) => !spread.includes(type));
  const shade = (type: StatisticType): Color => (types.length > 1 ? faded(color, OPACITIES[type]) : color);
  if (chartType.startsWith('bar')) {
    return [...others, ...spread].map((type) => ({
      kind: 'bar',
      bars: barsOf(shownBuckets(stored, type)),
      color: shade(type),
      stack,
    }));
  }

  const line = (type: StatisticType): LineSeries => ({
    kind: 'line',
    points: pointsOf(stored, type),
    curve: 'smooth',
    width: 1.5,
    color,
  });
  if (stack) return types.map((type) => ({ ...line(type), stack, fill: { opacity: 0.3 } }));
  const [low, high] = [spread[0], spread.at(-1)];
  if (!low || !high || low === high) return types.map((type) => ({ ...line(type), color: shade(type) }));
  const band = { ...line(high), base: pointsOf(stored, low), width: 0, fill: { opacity: 0.2 } };
  const edges = spread.map((type) =>
    type === 'mean' || spread.length === 2
      ? line(type)
      : { ...line(type), width: 0.75, color: faded(color, 0.45) },
  );
  return [band, ...edges, ...others.map(line)];
}
