import type { Sample } from '@/cards/kit/series/history-points';
import type { Statistics } from '@/snapshot/resources/statistics';
import { floorTo, HOUR } from '@/time';

const NOISE = 1e-6;

/** Hourly statistics as the states that were recorded before a moment. An hour without them is a gap. */
export function olderSamples({ starts, values }: Statistics, before: number, isRaw: boolean): Sample[] {
  const { state, change, mean, min, max } = values;
  function meterSamples(start: number, at: number): Sample[] {
    const reading = state?.[at] ?? null;
    const previous = starts[at - 1] === start - HOUR ? (state?.[at - 1] ?? null) : null;
    const closing = { time: start + HOUR - 1, value: reading };
    if (reading === null || previous === null) return [closing];
    // The recorder counts on across a reset, and the meter does not.
    const wasReset =
      reading < previous && Math.abs(previous + (change?.[at] ?? 0) - reading) > NOISE * previous;
    return [{ time: start, value: wasReset ? 0 : previous }, closing];
  }
  const samples = starts.flatMap((start, at): Sample[] => {
    const time = isRaw ? start + HOUR / 2 : start;
    const own = state
      ? meterSamples(start, at)
      : [mean, min, max].flatMap((column) => (column ? { time, value: column[at] ?? null } : []));
    const next = starts[at + 1] ?? floorTo(before, HOUR);
    return next > start + HOUR ? [...own, { time: start + HOUR, value: null }] : own;
  });
  return samples.filter(({ time }) => time < before);
}
