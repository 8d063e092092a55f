import * as z from '@/libraries/zod';
import type { AskTap } from '@/scene/tap';
import { table } from '@/storage/table';

const UNTOUCHED: TapState = { turn: 0, claims: [] };

const tapStateSchema = z.lazy(() => {
  const shown = { id: z.string(), since: z.number(), until: z.number() };
  return z.object({
    toast: z.optional(z.lazy(() => z.object({ ...shown, text: z.string() }))),
    question: z.optional(
      z.lazy(() => z.object({ ...shown, accountId: z.string(), ask: z.custom<AskTap>() })),
    ),
    /** The last question that was confirmed, to tell a repeated Confirm from a late one. */
    confirmedId: z.optional(z.string()),
    /** Counts the taps that acted. Each picture carries it, so that a task's picture can be told. */
    turn: z._default(z.number(), 0),
    claims: z._default(z.array(z.object({ key: z.string(), process: z.string(), at: z.number() })), []),
  });
});

/** What one widget's taps have left behind. It outlasts the process. */
export type TapState = z.output<typeof tapStateSchema>;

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
