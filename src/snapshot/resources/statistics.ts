import type { Session } from '@/home-assistant/session';
import * as v from '@/libraries/valibot';
import { DAY, HOUR, isoTime, MINUTE, SERIES_PATIENCE_MS, storedRange, type SeriesRange } from '@/time';
import type { FetchSource, Resource } from '../resource';
import { batched, rowsFor } from './series/batch';
import {
  extended,
  NO_ROWS,
  sliced,
  STATISTIC_TYPES,
  within,
  withoutEmpty,
  type Columns,
  type Row,
  type StatisticType,
} from './series/statistic-columns';
import { fetchMetadata, type StatisticMetadata } from './statistics-metadata';

export { STATISTIC_TYPES, type StatisticType } from './series/statistic-columns';

export const PERIODS = ['5minute', 'hour', 'day', 'week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export interface StatisticsQuery {
  range: SeriesRange;
  /** Days and longer periods are those of the server's time zone. */
  period: Period;
  types: readonly StatisticType[];
  /** The unit to convert to, by unit class: `{ energy: 'kWh' }`. */
  units?: Record<string, string>;
}

export interface Statistics extends Columns {
  /** The unit that the values are in. */
  unit?: string;
  from: number;
  /** Nothing is known after this moment. */
  until: number;
  fetchedWholeAt: number;
}

const sentRows = v.custom<Row[]>(
  (rows) => Array.isArray(rows) && rows.every((row) => Number.isFinite(row?.start + row?.end)),
);
const reply = v.record(v.string(), sentRows);

export const FIXED_LENGTHS: Partial<Record<Period, number>> = { '5minute': 5 * MINUTE, hour: HOUR };
/** Owners correct and import old statistics, and the server tells nobody. */
const TRUSTED_FOR = DAY;
/** A year of hours. */
const MOST_ROWS = 8800;

export function statistics(statisticId: string, query: StatisticsQuery): Resource<Statistics> {
  const { range, period, types, units = {} } = query;
  return {
    key: ['statistics', statisticId, range.name, period, types.join(), ...Object.values(units)].join('/'),
    request: ['statistics', statisticId, storedRange(range), { period, types, units: query.units }],
    patienceMs: SERIES_PATIENCE_MS,
    fetch: (source) =>
      fetchStatistics(source.isForced ? { ...source, previous: undefined } : source, statisticId, query),
  };
}

/** The unit in which the server answers the query. */
export function unitOf({ units }: StatisticsQuery, metadata?: StatisticMetadata | null): string | undefined {
  return units?.[metadata?.unitClass ?? ''] ?? metadata?.unit;
}

async function fetchStatistics(
  { session, previous, now }: Pick<FetchSource<Statistics>, 'session' | 'previous' | 'now'>,
  statisticId: string,
  query: StatisticsQuery,
): Promise<Statistics> {
  const { range, period, types } = query;
  const length = FIXED_LENGTHS[period];
  const from = length ? Math.ceil(range.start / length) * length : range.start;
  const end = range.end ?? Infinity;
  const age = now - (previous?.fetchedWholeAt ?? 0);
  const trusted = previous && previous.from <= from && age >= 0 && age < TRUSTED_FOR ? previous : undefined;
  const inRange = trusted ? within(trusted, from, end) : NO_ROWS;
  // The last period may have been unfinished, so it is asked for again.
  const since = inRange.starts.at(-1) ?? from;
  const known = sliced(inRange, 0, -1);
  const isResumed = trusted && known.starts.length > 0;
  const [metadata, fresh] = await Promise.all([
    fetchMetadata(session, statisticId),
    fetchRows(session, statisticId, query, since),
  ]);
  const unit = unitOf(query, metadata);
  // The server converts the whole past to an entity's new unit, or may have forgotten the statistic.
  if (isResumed && (unit !== trusted.unit || fresh[0]?.start !== since)) {
    return fetchStatistics({ session, now, previous: undefined }, statisticId, query);
  }
  return {
    ...withoutEmpty(sliced(within(extended(known, fresh, types), from, end), -MOST_ROWS)),
    unit,
    from,
    until: Math.min(now, end),
    fetchedWholeAt: isResumed ? trusted.fetchedWholeAt : now,
  };
}

async function fetchRows(
  session: Session,
  statisticId: string,
  { range, period, types, units }: StatisticsQuery,
  since: number,
): Promise<Row[]> {
  const command = {
    type: 'recorder/statistics_during_period',
    start_time: isoTime(since),
    // The server includes the whole calendar period in which the end falls.
    end_time: range.end && isoTime(range.end - 1),
    period,
    // All by default, and a short command is sent uncompressed.
    types: STATISTIC_TYPES.every((type) => types.includes(type)) ? undefined : types,
    units,
  };
  return rowsFor(statisticId, await batched(session, command, 'statistic_ids', statisticId, reply));
}
