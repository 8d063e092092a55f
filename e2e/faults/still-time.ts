import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Phone } from '../../tools/phone';

/** Android stops a task's timers at 30 seconds, and the handler promises to be done by 25. */
export const TASK_LIMIT_MS = 25_000;
const STEP_MS = 250;
/** A frame on loopback can be read in the next turn of the event loop, and a connection takes a few. */
const QUIET_TURNS = 12;

function activityOf({ connections, requests, drawings }: Phone): string {
  const traffic = connections.slice(-10).map(({ sent, receivedBytes }) => sent.length + receivedBytes);
  return [connections.length, requests.length, drawings.length, ...traffic].join();
}

/** Resolves once the phone and the servers in this process have nothing more to say to each other. */
export async function quiet(phone: Phone): Promise<void> {
  for (let before = ''; before !== activityOf(phone);) {
    before = activityOf(phone);
    await sleep(0);
    for (let turn = 0; turn < QUIET_TURNS; turn += 1) await nextTurn();
  }
}

/**
 * Runs tasks on a phone whose clock is stopped. Time passes only while all is quiet, so the outcome does
 * not depend on the machine's speed. Throws if they outlast the limit, and else gives the time they took.
 */
export async function finish(phone: Phone, ...tasks: Promise<unknown>[]): Promise<number> {
  let isDone = false;
  const all = Promise.all(tasks).finally(() => (isDone = true));
  all.catch(() => undefined);
  let took = 0;
  for (await quiet(phone); !isDone; await quiet(phone)) {
    if (took >= TASK_LIMIT_MS) throw new Error(`A task is still running after ${took} ms.`);
    phone.clock.advance(STEP_MS);
    took += STEP_MS;
  }
  await all;
  return took;
}
