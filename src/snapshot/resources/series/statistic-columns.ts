import { mapValues, omitBy } from '@/libraries/es-toolkit';
import { MINUTE } from '@/time';
import { recordedNumber } from './history-rows';

export const STATISTIC_TYPES = ['change', 'state', 'sum', 'min', 'max', 'mean'] as const;
export type StatisticType = (typeof STATISTIC_TYPES)[number];

/** As the server sends it. */
export type Row = { start: number; end: number } & Partial<Record<StatisticType, unknown>>;

/** A statistic in columns of equal length, oldest first. Periods without data have no row. */
export interface Columns {
  /** Milliseconds since the epoch. */
  starts: number[];
  /** The length of each period in minutes. */
  minutes: number[];
  /** Only the types that have a value in some row. */
  values: Partial<Record<StatisticType, (number | null)[]>>;
}

export const NO_ROWS: Columns = { starts: [], minutes: [], values: {} };

/** More than a sensor measures, and few enough to drop the noise of floating-point sums. */
const STORED_DIGITS = 12;

export function extended(known: Columns, rows: Row[], types: readonly StatisticType[]): Columns {
  const stored = (value: number | null): number | null => value && Number(value.toPrecision(STORED_DIGITS));
  const column = (type: StatisticType): (number | null)[] =>
    (known.values[type] ?? Array(known.starts.length).fill(null)).concat(
      rows.map((row) => stored(recordedNumber(row[type]))),
    );
  return {
    starts: known.starts.concat(rows.map((row) => row.start)),
    minutes: known.minutes.concat(rows.map((row) => (row.end - row.start) / MINUTE)),
    values: Object.fromEntries(types.map((type) => [type, column(type)])),
  };
}

export function sliced({ starts, minutes, values }: Columns, first: number, end?: number): Columns {
  return {
    starts: starts.slice(first, end),
    minutes: minutes.slice(first, end),
    values: mapValues(values, (column) => column?.slice(first, end)),
  };
}

/** The periods that reach into the time between the two moments. */
export function within(columns: Columns, from: number, until: number): Columns {
  const { starts, minutes } = columns;
  const first = starts.findIndex((start, at) => start + (minutes[at] as number) * MINUTE > from);
  return first < 0 ? NO_ROWS : sliced(columns, first, starts.findLastIndex((start) => start < until) + 1);
}

export function withoutEmpty(columns: Columns): Columns {
  return { ...columns, values: omitBy(columns.values, (column) => !column?.some((value) => value !== null)) };
}
