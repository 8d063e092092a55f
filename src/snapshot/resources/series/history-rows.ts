export type Span = [start: number, end: number];

/** An entity's recorded past, in columns of equal length, oldest first. */
export interface History {
  /** Milliseconds since the epoch. The first row is the state in force at `from`, if there was one. */
  times: number[];
  states: string[];
  /** A column for each attribute that was asked for, with null where a row lacks it. */
  attributes: Record<string, unknown[]>;
  /** Set once the series has been thinned. */
  thinned?: {
    slot: number;
    /** How many numbers were dropped after each row, and their total, which keeps means and sums true. */
    counts: number[];
    sums: number[];
  };
  from: number;
  /** Nothing is known after this moment. */
  until: number;
  /** By the server's clock, the moment up to which no row can be missing. */
  completeUntil: number;
  /** Time that has yet to be fetched, oldest first. No total, mean or extreme that reaches into it is true. */
  missing?: Span[];
  /** Time whose rows are drawn, but have not been fetched again since the owner pressed Refresh. */
  doubted?: Span[];
  /** The server has been asked for newer rows, and is slow to answer. */
  isLate?: boolean;
}

export interface HistoryRow {
  time: number;
  state: string;
  /** In the order of the attributes that were asked for. */
  values: unknown[];
  droppedCount: number;
  droppedSum: number;
}

export function rowsOf({ times, states, attributes, thinned }: History, names: string[]): HistoryRow[] {
  return times.map((time, at) => ({
    time,
    state: states[at] as string,
    values: names.map((name) => attributes[name]?.[at] ?? null),
    droppedCount: thinned?.counts[at] ?? 0,
    droppedSum: thinned?.sums[at] ?? 0,
  }));
}

export function columnsOf(
  rows: HistoryRow[],
  names: string[],
  slot: number | undefined,
): Pick<History, 'times' | 'states' | 'attributes' | 'thinned'> {
  return {
    times: rows.map((row) => row.time),
    states: rows.map((row) => row.state),
    attributes: Object.fromEntries(names.map((name, at) => [name, rows.map((row) => row.values[at])])),
    ...(slot && {
      thinned: { slot, counts: rows.map((row) => row.droppedCount), sums: rows.map((row) => row.droppedSum) },
    }),
  };
}

/** A recorded state or attribute as a number, or null if it is none. */
export function recordedNumber(value: unknown): number | null {
  const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

/** An attribute by its name, or by a dotted path into it. */
export function attributeAt(attributes: Record<string, unknown> | undefined, path: string): unknown {
  const step = (from: unknown, key: string): unknown =>
    typeof from === 'object' && from !== null && Object.hasOwn(from, key)
      ? (from as Record<string, unknown>)[key]
      : undefined;
  return step(attributes, path) ?? path.split('.').reduce(step, attributes) ?? null;
}
