import { meanBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { DAY, HOUR, isoTime, MINUTE, SERIES_PATIENCE_MS, storedRange, type SeriesRange } from '@/time';
import type { FetchSource, Resource } from '../resource';
import { batched, FEW_ROWS, inTurn, notingLateness, onSideLane, rowsFor, type Lane } from './series/lanes';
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
  /** A meter's total as the last period began. A correction of any earlier period moves it. */
  sumBefore?: number;
  /** The server has been asked for newer periods, and is slow to answer. */
  isLate?: boolean;
}

const sentRows = v.custom<Row[]>(
  (rows) => Array.isArray(rows) && rows.every((row) => Number.isFinite(row?.start + row?.end)),
);
const reply = v.record(v.string(), sentRows);

export const FIXED_LENGTHS: Partial<Record<Period, number>> = { '5minute': 5 * MINUTE, hour: HOUR };
/** For the rare correction that moves neither a meter's total nor a whole day's mean. */
const TRUSTED_FOR = DAY;
/** A year of hours. */
const MOST_ROWS = 8800;
/** Up to so many periods of levels cost hardly more to fetch again than to check. */
const FEW_PERIODS = 50;
/** A period takes about the bytes of so many rows of history. */
export const PERIOD_ROWS = 3;
const LEVELS = ['mean', 'min', 'max'] as const;

export function statistics(statisticId: string, query: StatisticsQuery): Resource<Statistics> {
  const { range, period, types, units = {} } = query;
  return {
    key: ['statistics', statisticId, range.name, period, types.join(), ...Object.values(units)].join('/'),
    request: ['statistics', statisticId, storedRange(range), { period, types, units: query.units }],
    patienceMs: SERIES_PATIENCE_MS,
    fetch: (source) =>
      notingLateness(
        source,
        fetchStatistics(source, statisticId, query, source.isForced ? undefined : source.previous),
      ),
  };
}

/** The unit in which the server answers the query. */
export function unitOf({ units }: StatisticsQuery, metadata?: StatisticMetadata | null): string | undefined {
  return units?.[metadata?.unitClass ?? ''] ?? metadata?.unit;
}

/** Owners correct and import old statistics, and the server tells nobody. So what is kept is checked each time. */
async function fetchStatistics(
  source: FetchSource<Statistics>,
  statisticId: string,
  query: StatisticsQuery,
  previous: Statistics | undefined,
): Promise<Statistics> {
  const { now } = source;
  const { range, period, types } = query;
  const length = FIXED_LENGTHS[period];
  const [from, end] = [
    length ? Math.ceil(range.start / length) * length : range.start,
    range.end ?? Infinity,
  ];
  const until = Math.min(now, end);
  const level = LEVELS.find((type) => previous?.values[type]);
  const age = now - (previous?.fetchedWholeAt ?? 0);
  // Only hours can be imported, so five-minute levels never change.
  const isCheckable =
    !level || period === '5minute' || (period === 'hour' && until - from > FEW_PERIODS * HOUR);
  const isTrusted = previous && previous.from <= from && age >= 0 && age < TRUSTED_FOR && isCheckable;
  const inRange = isTrusted ? within(previous, from, end) : NO_ROWS;
  // The last period may have been unfinished, so it is asked for again.
  const known = sliced(inRange, 0, -1);
  const resumed = known.starts.length > 0 ? previous : undefined;
  const since =
    (resumed && inRange.starts.at(-1)) ?? Math.max(from, until - MOST_ROWS * (length ?? Infinity));
  const isMeter = types.includes('change') || types.includes('sum');
  const asked = isMeter ? { ...query, types: [...new Set([...types, 'change', 'sum'] as const)] } : query;
  const rows = (PERIOD_ROWS * Math.max(0, until - since)) / (length ?? DAY);
  const ask = (lane: Lane): Promise<[StatisticMetadata | null, Row[], Row[]]> =>
    inTurn(lane, rows, () =>
      Promise.all([
        fetchMetadata(lane, statisticId),
        fetchPeriods(lane, statisticId, asked, since, range.end),
        resumed && level && period === 'hour'
          ? fetchPeriods(lane, statisticId, { ...query, period: 'day', types: [level] }, from, range.end)
          : [],
      ]),
    );
  const [metadata, fresh, days] = await (rows > FEW_ROWS ? onSideLane(source, ask) : ask(source));
  const unit = unitOf(query, metadata);
  const columns = within(extended(known, fresh, types), from, end);
  // The server also converts the whole past to an entity's new unit, or may have forgotten the statistic.
  const isIntact = (): boolean =>
    unit === resumed?.unit &&
    fresh[0]?.start === since &&
    isClose(sumBefore(fresh[0]), resumed?.sumBefore) &&
    days.every((day) => !level || day.start < from || day.end > end || agrees(columns, day, level));
  if (resumed && !isIntact()) return fetchStatistics(source, statisticId, query, undefined);
  return {
    ...withoutEmpty(sliced(columns, -MOST_ROWS)),
    ...{ unit, from, until },
    fetchedWholeAt: resumed?.fetchedWholeAt ?? now,
    sumBefore: sumBefore(fresh.findLast(({ start }) => start < end)),
  };
}

function sumBefore(row: Row | undefined): number | undefined {
  return typeof row?.sum === 'number' ? row.sum - Number(row.change ?? 0) : undefined;
}

function isClose(one: number = 0, other: number = 0): boolean {
  return Math.abs(one - other) <= 1e-9 * Math.max(1, Math.abs(one));
}

/** Whether the stored hours of a day give the figure that the server has for it. */
function agrees(hours: Columns, day: Row, level: (typeof LEVELS)[number]): boolean {
  const values = within(hours, day.start, day.end).values[level]?.filter((value) => value !== null) ?? [];
  if (values.length === 0 || typeof day[level] !== 'number') return values.length === 0 && day[level] == null;
  return isClose(level === 'mean' ? meanBy(values, Number) : Math[level](...values), day[level]);
}

export async function fetchPeriods(
  lane: Lane,
  statisticId: string,
  { period, types, units }: Omit<StatisticsQuery, 'range'>,
  start: number,
  end: number | undefined,
): Promise<Row[]> {
  const command = {
    type: 'recorder/statistics_during_period',
    start_time: isoTime(start),
    // The server includes the whole calendar period in which the end falls.
    end_time: end && isoTime(end - 1),
    period,
    // All by default, and a short command is sent uncompressed.
    types: STATISTIC_TYPES.every((type) => types.includes(type)) ? undefined : types,
    units,
  };
  return rowsFor(statisticId, await batched(lane, command, 'statistic_ids', statisticId, reply));
}
