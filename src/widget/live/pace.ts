import { domainOf, type EntityState } from '@/home-assistant/entity';
import { steadyNow } from '@/platform/steady-now';
import { snapshotKeys } from '@/snapshot/keys';
import type { Change } from '@/snapshot/watch';
import { MINUTE } from '@/time';

/** Each draw costs Android two PNGs, so what never rests is drawn at these gaps. */
const RESTLESS_GAP_MS = { watched: 10_000, idle: MINUTE };
const IDLE_AFTER_MS = 2 * MINUTE;
/** A value that has stood for so long is news again. */
const REST_MS = 5 * MINUTE;
/** Changes that are closer count as one, as when a slider is dragged. */
const STEP_MS = 1000;
/** How many changes in a row are drawn at once. */
const PROMPT_CHANGES = { reading: 1, figureInText: 3, other: 12 };

let attendedAt = -Infinity;

/** A tap or an unlock: somebody is looking. */
export function noteAttention(): void {
  attendedAt = steadyNow();
}

export function isIdle(): boolean {
  return steadyNow() >= attendedAt + IDLE_AFTER_MS;
}

/** When what is restless may be drawn again, by `steadyNow`. */
export function restlessDueAt(drawnAt: number): number {
  const soon = drawnAt + RESTLESS_GAP_MS.watched;
  return !isIdle() && soon < attendedAt + IDLE_AFTER_MS ? soon : drawnAt + RESTLESS_GAP_MS.idle;
}

/** Makes a judge that must be shown every change, and says whether it is one of a value that never rests. */
export function restlessness(): (change: Change) => boolean {
  const runs = new Map<string, { length: number; at: number }>();
  return (change) => {
    const [allowed, now] = [promptChanges(change), steadyNow()];
    const run = runs.get(change.key);
    if (allowed === Infinity) runs.delete(change.key);
    else if (!run || now - run.at >= REST_MS) runs.set(change.key, { length: 1, at: now });
    else if (allowed === PROMPT_CHANGES.reading || now - run.at >= STEP_MS)
      runs.set(change.key, { length: run.length + 1, at: now });
    return (runs.get(change.key)?.length ?? 0) > allowed;
  };
}

/** Whether only a sensor's digits have changed. */
export function isReading(change: Change): boolean {
  return promptChanges(change) === PROMPT_CHANGES.reading;
}

function promptChanges({ key, before, after }: Change): number {
  if (key.startsWith(snapshotKeys.resource('template/')))
    return wordsOf(JSON.stringify(before ?? null)) === wordsOf(JSON.stringify(after))
      ? PROMPT_CHANGES.figureInText
      : PROMPT_CHANGES.other;
  if (!key.startsWith(snapshotKeys.state('')) || !before || !after) return Infinity;
  const [last, next] = [before, after] as [EntityState, EntityState];
  const hasNewWords = wordsOf(last.state) !== wordsOf(next.state);
  if (domainOf(next.entityId) !== 'sensor') return hasNewWords ? Infinity : PROMPT_CHANGES.other;
  if (!hasNewWords) return PROMPT_CHANGES.reading;
  // A meter that stops or starts is news, however restless it was.
  return /\d/.test(last.state) === /\d/.test(next.state) ? PROMPT_CHANGES.other : Infinity;
}

const wordsOf = (text: string): string => text.replace(/-?\d[\d.,]*/g, '0');
