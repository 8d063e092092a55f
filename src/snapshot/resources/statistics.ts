import type { Session } from '@/home-assistant/session';
import * as v from '@/libraries/valibot';
import type { FetchSource, Resource } from '../resource';
import { batched, rowsFor } from './series/batch';
import { recordedNumber } from './series/history-rows';
import { asRolling, DAY, HOUR, isoTime, MINUTE, type SeriesRange } from './series/range';
import { fetchMetadata } from './statistics-metadata';

export const PERIODS = ['5minute', 'hour', 'day', 'week', 'month', 'year'] as const;
export const STATISTIC_TYPES = ['change', 'state', 'sum', 'min', 'max', 'mean'] as const;
export type Period = (typeof PERIODS)[number];
export type StatisticType = (typeof STATISTIC_TYPES)[number];

export interface StatisticsQuery {
  range: SeriesRange;
  /** Days and longer periods are those of the server's time zone. */
  period: Period;
  types: readonly StatisticType[];
  /** The unit to convert to, by unit class: `{ energy: 'kWh' }`. */
  units?: Record<string, string>;
}

/** A statistic in columns of equal length, oldest first. Periods without data have no row. */
export interface Statistics {
  /** Milliseconds since the epoch. */
  starts: number[];
  /** The length of each period in minutes. */
  minutes: number[];
  /** Only the types that have a value in some row. */
  values: Partial<Record<StatisticType, (number | null)[]>>;
  /** The unit that the values are in. */
  unit?: string;
  from: number;
  /** Nothing is known after this moment. */
  until: number;
  fetchedWholeAt: number;
}

type Row = { start: number; end: number } & Partial<Record<StatisticType, unknown>>;

const sentRows = v.custom<Row[]>(
  (rows) => Array.isArray(rows) && rows.every((row) => Number.isFinite(row?.start + row?.end)),
);
const reply = v.record(v.string(), sentRows);

export const FIXED_LENGTHS: Partial<Record<Period, number>> = { '5minute': 5 * MINUTE, hour: HOUR };
/** Owners correct and import old statistics, and the server tells nobody. */
const TRUSTED_FOR = DAY;
/** A year of hours. */
const MOST_ROWS = 8800;
/** More than a sensor measures, and few enough to drop the noise of floating-point sums. */
const STORED_DIGITS = 12;

export function statistics(statisticId: string, query: StatisticsQuery): Resource<Statistics> {
  const { range, period, types, units = {} } = query;
  const rolling = asRolling(range);
  return {
    key: ['statistics', statisticId, range.name, period, types.join(), ...Object.values(units)].join('/'),
    recipe: rolling && ['statistics', statisticId, rolling, { period, types, units: query.units }],
    fetch: (source) => fetchStatistics(source, statisticId, query),
  };
}

async function fetchStatistics(
  { session, previous, now }: Omit<FetchSource<Statistics>, 'account'>,
  statisticId: string,
  query: StatisticsQuery,
): Promise<Statistics> {
  const { range, period, types, units } = query;
  const length = FIXED_LENGTHS[period];
  const from = length ? Math.ceil(range.start / length) * length : range.start;
  const end = range.end ?? Infinity;
  const isInRange = (row: Row): boolean => row.end > from && row.start < end;

  const age = now - (previous?.fetchedWholeAt ?? 0);
  const trusted = previous && previous.from <= from && age >= 0 && age < TRUSTED_FOR ? previous : undefined;
  const known = trusted ? rowsOf(trusted).filter(isInRange) : [];
  // The last period may have been unfinished, so it is asked for again.
  const since = known.pop()?.start ?? from;
  const [metadata, fresh] = await Promise.all([
    fetchMetadata(session, statisticId),
    fetchRows(session, statisticId, query, since),
  ]);
  const unit = units?.[metadata?.unitClass ?? ''] ?? metadata?.unit;
  // The server converts the whole past to an entity's new unit, or may have forgotten the statistic.
  if (known.length > 0 && (unit !== trusted?.unit || fresh[0]?.start !== since)) {
    return fetchStatistics({ session, now, previous: undefined }, statisticId, query);
  }
  return {
    ...columnsOf([...known, ...fresh.filter(isInRange)].slice(-MOST_ROWS), types),
    unit,
    from,
    until: Math.min(now, end),
    fetchedWholeAt: trusted && known.length > 0 ? trusted.fetchedWholeAt : now,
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
    types,
    units,
  };
  return rowsFor(statisticId, await batched(session, command, 'statistic_ids', statisticId, reply));
}

function rowsOf({ starts, minutes, values }: Statistics): Row[] {
  const types = Object.keys(values) as StatisticType[];
  return starts.map((start, at) => {
    const row: Row = { start, end: start + (minutes[at] as number) * MINUTE };
    for (const type of types) row[type] = values[type]?.[at];
    return row;
  });
}

function columnsOf(
  rows: Row[],
  types: readonly StatisticType[],
): Pick<Statistics, 'starts' | 'minutes' | 'values'> {
  const stored = (value: number | null): number | null => value && Number(value.toPrecision(STORED_DIGITS));
  const columns = types.map((type) => [type, rows.map((row) => stored(recordedNumber(row[type])))] as const);
  return {
    starts: rows.map((row) => row.start),
    minutes: rows.map((row) => (row.end - row.start) / MINUTE),
    values: Object.fromEntries(columns.filter(([, column]) => column.some((value) => value !== null))),
  };
}
