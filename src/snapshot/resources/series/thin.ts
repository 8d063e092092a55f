import { LIMITS } from '@/limits';
import { DAY, HOUR, MINUTE } from '@/time';
import { recordedNumber, type HistoryRow } from './history-rows';

/** About one for each dp of a wide chart. */
const MOST_SLOTS = 400;
const MOST_WORDS_IN_SLOT = 2;
/** Each divides the next, so thinning again with a wider slot loses nothing that it would have kept. */
const SLOTS = [1000, 5000, 15_000, MINUTE, 5 * MINUTE, 15 * MINUTE, 30 * MINUTE, HOUR, 6 * HOUR, DAY];

/** Too long a series keeps, of each slot of time, its first and last rows, its extremes and its gaps. A seam parts a slot. */
export function thinned(
  rows: HistoryRow[],
  earlierSlot: number | undefined,
  seams: number[],
): { rows: HistoryRow[]; slot?: number } {
  if (rows.length <= LIMITS.historyPoints) return { rows, slot: earlierSlot };
  const extent = (rows.at(-1)?.time ?? 0) - (rows[0]?.time ?? 0);
  const fitting = SLOTS.find((width) => extent / width <= MOST_SLOTS) ?? DAY;
  const slot = Math.max(fitting, earlierSlot ?? 0);
  const kept: HistoryRow[] = [];
  let first = 0;
  rows.forEach((row, at) => {
    const next = rows[at + 1];
    const isInSlot = next && Math.floor(next.time / slot) === Math.floor(row.time / slot);
    if (isInSlot && !seams.some((seam) => row.time < seam && seam <= next.time)) return;
    kept.push(...thinnedSlot(rows.slice(first, at + 1)));
    first = at + 1;
  });
  return { rows: kept, slot };
}

function thinnedSlot(rows: HistoryRow[]): HistoryRow[] {
  if (rows.length <= 4) return rows;
  const plotted = rows.map((row) => (row.values.length > 0 ? row.values[0] : row.state));
  const numbers = plotted.map(recordedNumber);
  const wanted = new Set([0, rows.length - 1, ...extremesAt(numbers), ...firstWordsAt(plotted, numbers)]);
  const kept: HistoryRow[] = [];
  rows.forEach((row, at) => {
    if (wanted.has(at)) return void kept.push({ ...row });
    const keeper = kept.at(-1) as HistoryRow;
    keeper.droppedCount += row.droppedCount + (numbers[at] === null ? 0 : 1);
    keeper.droppedSum += row.droppedSum + (numbers[at] ?? 0);
  });
  return kept;
}

function extremesAt(numbers: (number | null)[]): number[] {
  let [lowest, highest] = [0, 0];
  numbers.forEach((number, at) => {
    if (number === null) return;
    if (number < (numbers[lowest] ?? Infinity)) lowest = at;
    if (number > (numbers[highest] ?? -Infinity)) highest = at;
  });
  return [lowest, highest];
}

function firstWordsAt(values: unknown[], numbers: (number | null)[]): number[] {
  const firsts = new Map<unknown, number>();
  values.forEach((value, at) => {
    if (numbers[at] === null && firsts.size < MOST_WORDS_IN_SLOT && !firsts.has(value)) firsts.set(value, at);
  });
  return [...firsts.values()];
}
