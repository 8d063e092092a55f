import * as v from '@/libraries/valibot';
import type { AskTap } from '@/scene/tap';
import { table } from '@/storage/table';

const UNTOUCHED: TapState = { turn: 0, claims: [], layouts: [] };

const shown = { id: v.string(), since: v.number(), until: v.number() };
const tapStateSchema = v.object({
  toast: v.optional(v.object({ ...shown, text: v.string() })),
  question: v.optional(v.object({ ...shown, accountId: v.string(), ask: v.custom<AskTap>(() => true) })),
  /** The last question that was confirmed, to tell a repeated Confirm from a late one. */
  confirmedId: v.optional(v.string()),
  /** Counts the taps that acted. Each picture carries it, so that a task's picture can be told. */
  turn: v.optional(v.number(), 0),
  claims: v.optional(v.array(v.object({ key: v.string(), process: v.string(), at: v.number() })), []),
  /** The tap areas of the latest pictures, the oldest first, and when each gave way to the next. */
  layouts: v.optional(v.array(v.object({ ids: v.string(), until: v.optional(v.number()) })), []),
  lastRun: v.optional(v.object({ areaId: v.string(), at: v.number() })),
});

/** What one widget's taps have left behind. It outlasts the process. */
export type TapState = v.InferOutput<typeof tapStateSchema>;

const tapStates = table('taps', tapStateSchema);

export function tapStateOf(widgetId: number): TapState {
  return tapStates.get(widgetId) ?? UNTOUCHED;
}

export function changeTapState(widgetId: number, change: Partial<TapState>): void {
  tapStates.put(widgetId, { ...tapStateOf(widgetId), ...change });
}

export function forgetTaps(widgetId: number): void {
  tapStates.remove(widgetId);
}

/** A toast or question lapses by the clock, even one that is set back, so any later draw leaves it out. */
export function ifCurrent<Notice extends { since: number; until: number }>(
  notice: Notice | undefined,
  now: number,
): Notice | undefined {
  return notice && notice.since <= now && now < notice.until ? notice : undefined;
}
