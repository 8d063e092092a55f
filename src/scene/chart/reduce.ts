import { bisector } from '@/libraries/d3-array';
import type { Curve, Point, Reading, TimeSpan } from './chart';

const byTime = bisector((point: Point) => point.time);

/** Unbroken stretches of readings. A step holds its value up to the moment at which a gap begins. */
function runsOf(points: Point[], curve: Curve): Reading[][] {
  const runs: Reading[][] = [];
  let run: Reading[] | undefined;
  for (const point of points) {
    if (point.value === null) {
      if (curve === 'step') run?.push({ time: point.time, value: (run.at(-1) as Reading).value });
      run = undefined;
    } else if (run) run.push(point as Reading);
    else runs.push((run = [point as Reading]));
  }
  return runs;
}

/**
 * Keeps the lowest and highest reading of each column of time, so that no spike is lost, and for a
 * step the last, which holds on. Columns count from the epoch, so a line does not shimmer as it moves.
 */
export function reduced(run: Reading[], column: number, curve: Curve): Reading[] {
  const kept: Reading[] = [];
  for (let first = 0, next = 1; first < run.length; first = next++) {
    let [low, high] = [first, first];
    const columnEnd = (Math.floor((run[first] as Reading).time / column) + 1) * column;
    for (; next < run.length && (run[next] as Reading).time < columnEnd; next += 1) {
      const { value } = run[next] as Reading;
      if (value < (run[low] as Reading).value) low = next;
      if (value > (run[high] as Reading).value) high = next;
    }
    const [earlier, later] = low < high ? [low, high] : [high, low];
    if (first === 0 && earlier > 0) kept.push(run[0] as Reading);
    kept.push(run[earlier] as Reading);
    if (later > earlier) kept.push(run[later] as Reading);
    if (next - 1 > later && (curve === 'step' || next === run.length)) kept.push(run[next - 1] as Reading);
  }
  return kept;
}

/** The part of a run within a span, cut exactly at its ends. */
function clipped(run: Reading[], { start, end }: TimeSpan, curve: Curve): Reading[] {
  const [from, to] = [byTime.left(run, start), byTime.right(run, end)];
  const crossing = (at: number, time: number): Reading[] => {
    const [before, after] = [run[at - 1], run[at]];
    if (!before || !after || before.time === time || after.time === time) return [];
    const share = curve === 'step' ? 0 : (time - before.time) / (after.time - before.time);
    return [{ time, value: before.value + share * (after.value - before.value) }];
  };
  return [...crossing(from, start), ...run.slice(from, to), ...crossing(to, end)];
}

// A view is laid out several times in each refresh, from the same stored series.
const reductions = new WeakMap<Point[], { key: string; runs: Reading[][] }>();

/** What is drawn of the points in a chart with so many columns. */
export function visibleRuns(points: Point[], curve: Curve, span: TimeSpan, columns: number): Reading[][] {
  const column = Math.max(1, Math.round((span.end - span.start) / Math.max(1, columns)));
  const key = `${curve}/${column}`;
  let known = reductions.get(points);
  if (known?.key !== key) {
    known = { key, runs: runsOf(points, curve).map((run) => reduced(run, column, curve)) };
    reductions.set(points, known);
  }
  return known.runs.map((run) => clipped(run, span, curve)).filter((run) => run.length > 0);
}

/** The value of the last point at or before a moment. */
export function valueAt(points: Point[], time: number): number | null {
  return points[byTime.right(points, time) - 1]?.value ?? null;
}
