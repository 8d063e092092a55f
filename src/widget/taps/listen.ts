import { ConnectionError } from '@/home-assistant/errors';
import type { Session } from '@/home-assistant/session';
import { watchStates } from '@/home-assistant/states';
import { pause } from '@/pause';
import { steadyNow } from '@/platform/steady-now';
import { refreshWidgets } from '../refresh';
import type { Outcome } from './outcome';
import { subscribersOf } from './subscribers';

const BEAT_MS = 100;
/** A chatty sensor must not keep the phone drawing. */
const DRAW_GAP_MS = 500;
/** A reply that takes this long may be lost, and a list is read without it. */
const OVERDUE_MS = 2000;
/** How long to listen after the reply, which does not carry the new state. */
const LISTEN_MS = { proven: 1000, unknownEffects: 4000, pending: 8000 };
/** Counted from the reply's deadline. A garage door takes some 15 seconds, and a task may last 25. */
const MOVING_MS = 8000;

/** A call that is on the wire. Its times are by `steadyNow`. */
export interface SentCall {
  accountId: string;
  widgetId: number;
  outcome: Outcome;
  /** When the wait for the reply ends. */
  deadline: number;
  answeredAt?: number;
  /** Its reply comes only when a script ends, so the answer to any later command stands in for it. */
  isOpenEnded?: boolean;
  /** The server's refusal. */
  refusal?: Error;
}

/**
 * Follows what the account's widgets show, and draws those that change, until the call's effects are in
 * or it has failed. Says whether they are all in. Throws only if the socket has failed, or no state could
 * be heard.
 */
export async function listen(session: Session, sent: SentCall): Promise<boolean> {
  const { accountId, widgetId, outcome } = sent;
  const subscribers = await subscribersOf(accountId);
  subscribers.mark(outcome.entityIds, widgetId);
  const entityIds = [...new Set([...outcome.entityIds, ...subscribers.entityIds])];
  let hasHeard = entityIds.length === 0;
  let hasNews = true;
  let fetchedAt = -Infinity;
  let deafness: unknown;
  const watching = hasHeard
    ? undefined
    : watchStates(session, entityIds, (states) => {
        hasHeard = hasNews = true;
        if (sent.isOpenEnded) sent.answeredAt ??= steadyNow();
        outcome.hear(states, subscribers.hear(states));
      }).catch((error: unknown) => void (deafness = error));
  let drawnAt = -Infinity;
  const overdueAt = steadyNow() + OVERDUE_MS;
  try {
    while (!sent.refusal && steadyNow() < endOf(sent)) {
      await pause(BEAT_MS);
      const isDue = sent.answeredAt !== undefined || (hasHeard && steadyNow() >= overdueAt);
      if (hasNews && isDue && steadyNow() - fetchedAt >= DRAW_GAP_MS) {
        [hasNews, fetchedAt] = [false, steadyNow()];
        await subscribers.fetchFollowers(session);
      }
      const settled = outcome.settle(sent.answeredAt !== undefined);
      subscribers.mark(settled);
      if (!session.isOpen) throw new ConnectionError('lost');
      if (settled.length === 0 && steadyNow() - drawnAt < DRAW_GAP_MS) continue;
      await subscribers.drawMarked();
      drawnAt = steadyNow();
    }
    // Even after a reply: the stored states are from before the call, and would pass for its result.
    if (!hasHeard && !sent.refusal) throw deafness ?? new ConnectionError('timeout');
    const isOver = !outcome.isPending() && !outcome.isMoving();
    subscribers.mark(outcome.withdraw());
    // A list that was out of date is the usual reason for refusing to change it.
    if (sent.refusal) await subscribers.fetchFollowers(session);
    // Late in the task there is no time for a refresh, which is then left to the next tick.
    if (sent.answeredAt === undefined || steadyNow() > sent.deadline) return false;
    // A template can depend on an entity that nobody has watched.
    if (hasNews || !outcome.isConfined) await subscribers.fetchFollowers(session);
    await subscribers.drawMarked();
    await refreshWidgets(subscribers.outgrown());
    return isOver;
  } finally {
    void watching?.then((stop) => stop?.());
    await subscribers.drawMarked();
  }
}

function endOf({ answeredAt, deadline, outcome }: SentCall): number {
  if (answeredAt === undefined) return deadline;
  if (outcome.isFutile()) return answeredAt;
  if (outcome.isMoving()) return deadline + MOVING_MS;
  if (outcome.isPending()) return answeredAt + LISTEN_MS.pending;
  return answeredAt + (outcome.isDefinite ? LISTEN_MS.proven : LISTEN_MS.unknownEffects);
}
