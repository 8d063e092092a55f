import type { CardContext } from '@/cards/core/card';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import { min } from '@/libraries/d3-array';
import type { TimeSpan } from '@/scene/chart/chart';
import type { Resource } from '@/snapshot/resource';
import { entityHistory, type History } from '@/snapshot/resources/history';
import { statistics, type Statistics, type StatisticType } from '@/snapshot/resources/statistics';
import { floorTo, HOUR, lastHours, MINUTE, type SeriesRange } from '@/time';
import type { ApexSeries } from './config';
import { groupEdges, shifted, type ApexSpan } from './span';

/** What is stored of a series, and the span that it is taken from. */
export interface Source extends TimeSpan {
  resource: Resource<unknown>;
  stored: History | Statistics | undefined;
  /** Hourly statistics for the time that the recorder has purged. */
  older?: Statistics;
}

export function readSource(
  { home, now }: CardContext,
  series: ApexSeries,
  entity: EntityState | undefined,
  span: ApexSpan,
): Source | undefined {
  const { offset, statistics: wanted, entity: id, attribute, group_by: grouping } = series;
  if (!wanted && !isEntityId(id)) return undefined;
  const [start, end] = [shifted(span.start, offset, 1, span), shifted(span.end, offset, 1, span)];
  const [first = start, second = start] = groupEdges({ ...span, start, end }, grouping);
  // Statistics have no value that is in force at the start, so the group before the first gives it.
  const from = wanted ? first - (second - first) : first;
  const name = [span.name, offset?.ms ?? 0, ...(from < start ? [grouping.duration?.ms ?? HOUR] : [])].join();
  function rangeFrom(earliest: number): SeriesRange {
    // Without an end, the series of a view share their commands.
    const range = { name, start: earliest, end: end < now ? end : undefined };
    // A range that is stored as a distance from the present is still right at the next refresh.
    if (span.rolls) return { ...range, hours: (now - earliest) / HOUR };
    if (!span.step || range.end) return range;
    return { ...lastHours(now, (floorTo(now - earliest, span.step) + span.step) / HOUR), name };
  }
  const range = rangeFrom(from);
  const type = wanted?.type ?? 'mean';
  const resource: Resource<History | Statistics> = wanted
    ? statistics(id, { range, period: wanted.period ?? 'hour', types: [type] })
    : entityHistory(id, range, attribute ? [attribute] : [], isOutline(series));
  const stored = home.read(resource);
  const source = { start, end, resource, stored };
  const types = olderTypes(series, entity);
  const earliest = stored && (('starts' in stored ? stored.starts : stored.times)[0] ?? stored.until);
  if (!types || earliest === undefined || earliest < from + 5 * MINUTE) return source;

  const hourly = statistics(id, { range: rangeFrom(from - 2 * HOUR), period: 'hour', types });
  const older = home.read(hourly);
  // Until they have come, a total would lack its first part.
  return older || home.failure(hourly)
    ? { ...source, older }
    : { ...source, resource: hourly, stored: undefined };
}

/** Whether the card draws only the course of a series, and writes no figure that statistics would give otherwise. */
function isOutline({ group_by: { func = 'raw' }, type, transform, offset, show }: ApexSeries): boolean {
  const isLine = func === 'raw' && type !== 'column' && !show.datalabels && !offset;
  return !transform && (isLine || func === 'min' || func === 'max');
}

/** Which hourly statistics can stand in for a series' purged rows, if any can. */
function olderTypes(series: ApexSeries, entity: EntityState | undefined): StatisticType[] | undefined {
  const { statistics: wanted, group_by: grouping } = series;
  if (wanted) {
    const isLevel = series.type !== 'column' && wanted.type !== 'change';
    return wanted.period === '5minute' && isLevel ? [wanted.type ?? 'mean'] : undefined;
  }
  const stateClass = entity?.attributes.state_class;
  const { func = 'raw', duration } = grouping;
  const isTooFine = ['delta', 'diff', 'increase'].includes(func) && (duration?.ms ?? HOUR) < HOUR;
  if (!stateClass || series.attribute || func === 'sum' || isTooFine) return undefined;
  if (String(stateClass).startsWith('total')) return ['state', 'change'];
  return func === 'delta' ? ['min', 'max'] : [func === 'min' || func === 'max' ? func : 'mean'];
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
