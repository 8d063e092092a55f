import type { EntityState } from '@/home-assistant/entity';
import type { Point } from '@/scene/chart/chart';
import type { History } from '@/snapshot/resources/history';
import { recordedNumber } from '@/snapshot/resources/series/history-rows';

/** A recorded value. In a thinned series it also answers for the numbers dropped after it. */
export interface Sample extends Point {
  droppedCount?: number;
  droppedSum?: number;
}

/** One for each row, of the state or of an attribute. */
export function historySamples(
  history: History,
  attribute?: string,
  toNumber: (recorded: unknown) => number | null = recordedNumber,
): Sample[] {
  const { times, thinned } = history;
  const column = attribute === undefined ? history.states : (history.attributes[attribute] ?? []);
  return times.map((time, at) => {
    const count = thinned?.counts[at] ?? 0;
    const mean = count > 0 ? toNumber((thinned?.sums[at] ?? 0) / count) : null;
    const value = toNumber(column[at]);
    return mean === null ? { time, value } : { time, value, droppedCount: count, droppedSum: mean * count };
  });
}

/** Carries the last value on to a moment, which is never later than the series was fetched. */
export function heldUntil(points: Point[], until: number): Point[] {
  const last = points.at(-1);
  return last && last.time < until ? [...points, { time: until, value: last.value }] : points;
}

const derivations = new WeakMap<object, Map<string, unknown>>();

/** Works something out once for a stored series, which keeps its identity until it changes. */
export function derived<T>(series: object, name: string, derive: () => T): T {
  const known = derivations.get(series) ?? new Map<string, unknown>();
  derivations.set(series, known);
  if (!known.has(name)) known.set(name, derive());
  return known.get(name) as T;
}

export function historyPoints(history: History, attribute?: string): Point[] {
  return derived(history, `points/${attribute}`, () =>
    heldUntil(historySamples(history, attribute), history.until),
  );
}

/** An entity that the recorder leaves out has its present state since that was set. */
export function orPresentState(history: History, entity: EntityState | undefined): History {
  if (history.times.length > 0 || !entity) return history;
  const since = Math.max(history.from, Date.parse(entity.lastUpdated));
  if (!(since <= history.until)) return history;
  const columns = Object.keys(history.attributes).map((name) => [name, [entity.attributes[name] ?? null]]);
  return { ...history, times: [since], states: [entity.state], attributes: Object.fromEntries(columns) };
}
