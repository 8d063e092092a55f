import { MINUTE } from '@/time';
import { recordedNumber, type HistoryRow, type Span } from './history-rows';
import { patched, plainRow, type Patchwork } from './patchwork';
import type { Row } from './statistic-columns';

/** Of the recorder's short-term statistics. */
export const PERIOD = 5 * MINUTE;

type Summary = Record<'start' | 'mean' | 'min' | 'max', number>;

/**
 * Fills a span from five-minute statistics, given with one more period on each side. They pass over time
 * without a number, so the periods beside one that is absent are left to the history, which has the gap's edges.
 */
export function outlined(work: Patchwork, [start, end]: Span, sent: Row[], rate: number): Patchwork {
  const periods = sent.filter((row): row is Summary & Row =>
    [row.mean, row.min, row.max].every((value) => recordedNumber(value) !== null),
  );
  const runs: { span: Span; rows: HistoryRow[] }[] = [];
  periods.forEach((period, at) => {
    const [before, after] = [periods[at - 1], periods[at + 1]];
    if (before?.start !== period.start - PERIOD || after?.start !== period.end) return;
    if (period.start < start || period.end > end) return;
    if (runs.at(-1)?.span[1] !== period.start) runs.push({ span: [period.start, period.end], rows: [] });
    const run = runs.at(-1) as (typeof runs)[number];
    run.span[1] = period.end;
    run.rows.push(...rowsOfPeriod(period, after.mean >= before.mean, Math.round(rate * PERIOD)));
  });
  if (runs.length === 0) return work;
  const slot = Math.max(PERIOD, work.slot ?? 0);
  // The row just before a run's end opens the slice that follows it.
  return runs.reduce<Patchwork>((filled, { span, rows }) => patched(filled, span, rows, span[1] - 1), {
    ...work,
    slot,
  });
}

/** The extremes, which answer for `count` readings of the period's mean, as the rows of a thinned slot do. */
function rowsOfPeriod({ start, mean, min, max }: Summary, isRising: boolean, count: number): HistoryRow[] {
  const [first, second] = isRising ? [min, max] : [max, min];
  const opening = plainRow(start, String(first), []);
  if (min === max) return [opening];
  const droppedSum = Number((count * mean - min - max).toPrecision(10));
  return [
    { ...opening, droppedCount: count - 2, droppedSum },
    plainRow(start + PERIOD / 2, String(second), []),
  ];
}
