import { sumBy } from '@/libraries/es-toolkit';
import { columnsOf, rowsOf, type History, type HistoryRow, type Span } from './history-rows';
import { thinned } from './thin';

/** A history while it is put together from slices. */
export interface Patchwork extends Pick<History, 'from' | 'until' | 'completeUntil'> {
  rows: HistoryRow[];
  slot?: number;
  missing: Span[];
  doubted: Span[];
}

/** The parts of the spans that lie outside another. */
export function without(spans: Span[], [cutStart, cutEnd]: Span): Span[] {
  return spans
    .flatMap(([start, end]): Span[] => [
      [start, Math.min(end, cutStart)],
      [Math.max(start, cutEnd), end],
    ])
    .filter(([start, end]) => start < end);
}

export function reopened(history: History, attributes: string[]): Patchwork {
  const { from, until, completeUntil, missing = [], doubted = [] } = history;
  const rows = rowsOf(history, attributes).filter(({ time }) => !missing.some(([start]) => start === time));
  return { rows, slot: history.thinned?.slot, from, until, completeUntil, missing, doubted };
}

/** Each missing span opens with a row of no value, so that no line is drawn across it. */
export function historyOf(work: Patchwork, attributes: string[]): History {
  const { from, until, completeUntil, missing, doubted } = work;
  const blanks = missing.map(([time]) =>
    plainRow(
      time,
      'unavailable',
      attributes.map(() => null),
    ),
  );
  const rows = blanks.length > 0 ? [...work.rows, ...blanks].sort((a, b) => a.time - b.time) : work.rows;
  return {
    ...columnsOf(startingAt(rows, from), attributes, work.slot),
    ...{ from, until, completeUntil },
    ...(missing.length > 0 && { missing }),
    ...(doubted.length > 0 && { doubted }),
  };
}

export function plainRow(time: number, state: string, values: unknown[]): HistoryRow {
  return { time, state, values, droppedCount: 0, droppedSum: 0 };
}

export function isRepeat(row: HistoryRow, last: HistoryRow | undefined): boolean {
  return last?.state === row.state && row.values.every((value, at) => value === last.values[at]);
}

/**
 * Replaces a span's rows. The first may lie a millisecond before it, and is then the state in force. That
 * row stays only while the time before it has yet to be fetched, whose rows then replace it.
 */
export function patched(work: Patchwork, span: Span, slice: HistoryRow[], keptFrom = span[1]): Patchwork {
  const [start] = span;
  const [missing, doubted] = [without(work.missing, span), without(work.doubted, span)];
  const before = work.rows.filter(({ time }) => time < start - 1);
  const standsAlone = [...missing, ...doubted].some(([, end]) => end === start);
  const isKnown = !standsAlone && slice[0] && slice[0].time < start && isRepeat(slice[0], before.at(-1));
  const rows = before.concat(
    isKnown ? slice.slice(1) : slice,
    work.rows.filter(({ time }) => time >= keptFrom),
  );
  return { ...work, rows, missing, doubted };
}

/** Thinned, but never across a moment at which a later slice will begin or end. */
export function compacted(work: Patchwork, resumesAt: number): Patchwork {
  const seams = [resumesAt, ...work.missing.flat(), ...work.doubted.flat()];
  return { ...work, ...thinned(work.rows, work.slot, seams) };
}

/** Dropped words are not counted, so a series that needed thinning is taken to be at least this busy. */
const LEAST_THINNED_RATE = 1 / 30_000;

/** Rows in a millisecond, on average. */
export function rateOf({ rows, slot, from, until, missing }: Patchwork): number {
  const known = until - from - sumBy(missing, ([start, end]) => end - start);
  const rate = sumBy(rows, (row) => 1 + row.droppedCount) / Math.max(1, known);
  return slot ? Math.max(rate, LEAST_THINNED_RATE) : rate;
}

function startingAt(rows: HistoryRow[], from: number): HistoryRow[] {
  const passed = rows.filter((row) => row.time <= from);
  const inForce = passed.at(-1);
  if (!inForce || inForce.time === from) return rows.slice(Math.max(0, passed.length - 1));
  return [plainRow(from, inForce.state, inForce.values), ...rows.slice(passed.length)];
}
