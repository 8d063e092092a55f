import { setTimeout as sleep } from 'node:timers/promises';

/** Home Assistant compiles its statistics ten seconds after the mark. */
const AFTER_MARK_MS = 15_000;

/**
 * A real server's clock cannot be fixed. Where its answers change at each multiple of `stepMs`, this waits
 * until the next `lengthMs` hold no such mark.
 */
export async function awaitCalm(stepMs: number, lengthMs: number): Promise<void> {
  const since = Date.now() % stepMs;
  if (since < AFTER_MARK_MS) await sleep(AFTER_MARK_MS - since);
  else if (stepMs - since < lengthMs) await sleep(stepMs - since + AFTER_MARK_MS);
}
