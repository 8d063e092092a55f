import type { Tap } from '@/scene/tap';
import { randomId } from './random-id';
import { changeTapState, tapStateOf } from './tap-state';

/** A tap as it comes back from Android. */
type StampedTap = Tap & { turn?: number };

const PROCESS = randomId();
/** Presses on one picture reach a running process within this of the first. */
const BURST_MS = 5000;
const MOST_CLAIMS = 12;

export function stamped(widgetId: number): (tap: Tap) => StampedTap {
  const { turn } = tapStateOf(widgetId);
  return (tap) => (tap.kind === 'call' || tap.kind === 'step' || tap.kind === 'ask' ? { ...tap, turn } : tap);
}

/**
 * WorkManager runs a click's task again, at any later time, if the process dies or the work is stopped.
 * Acting changes the picture's turn, so a tap with a turn that it has already had is such a rerun, and
 * this returns false for it.
 */
export function claim(widgetId: number, tap: StampedTap): boolean {
  if (tap.turn === undefined) return true;
  const { turn, claims } = tapStateOf(widgetId);
  const key = JSON.stringify(tap);
  const at = Date.now();
  const earlier = claims.find((each) => each.key === key);
  changeTapState(widgetId, {
    turn: turn + 1,
    claims: earlier ? claims : [...claims.slice(1 - MOST_CLAIMS), { key, process: PROCESS, at }],
  });
  return !earlier || (earlier.process === PROCESS && Math.abs(at - earlier.at) < BURST_MS);
}
