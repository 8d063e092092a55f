import { ConnectionError } from '@/home-assistant/errors';
import type { Session } from '@/home-assistant/session';
import { watchStates } from '@/home-assistant/states';
import { steadyNow } from '@/platform/steady-now';
import { audienceOf } from '../live/audience';
import type { Outcome } from './outcome';
import { pause } from './pause';

const BEAT_MS = 100;
/** A chatty sensor must not keep the phone drawing. */
const DRAW_GAP_MS = 500;
/** How long to listen after the reply, which does not carry the new state. */
const LISTEN_MS = { proven: 1000, unknownEffects: 4000, underWay: 8000 };

/** A call that is on the wire. Its times are by `steadyNow`. */
export interface Flight {
  accountId: string;
  widgetId: number;
  outcome: Outcome;
  /** When the wait for the reply ends. */
  deadline: number;
  answeredAt?: number;
  /** The server's refusal. */
  refusal?: Error;
}

/**
 * Follows what the account's widgets show, and draws those that change, until the call's effects are in
 * or it has failed. Throws only if the socket has, or no state could be heard.
 */
export async function listen(session: Session, flight: Flight): Promise<void> {
  const { accountId, widgetId, outcome } = flight;
  const audience = await audienceOf(accountId);
  audience.mark(outcome.entityIds, widgetId);
  const entityIds = [...new Set([...outcome.entityIds, ...audience.entityIds])];
  let hasHeard = entityIds.length === 0;
  let hasNews = true;
  let fetchedAt = -Infinity;
  let deafness: unknown;
  const watching = hasHeard
    ? undefined
    : watchStates(session, entityIds, (states) => {
        hasHeard = hasNews = true;
        audience.hear(states);
        outcome.hear(states);
      }).catch((error: unknown) => void (deafness = error));
  let drawnAt = -Infinity;
  try {
    while (!flight.refusal && steadyNow() < endOf(flight)) {
      await pause(BEAT_MS);
      if (hasNews && flight.answeredAt !== undefined && steadyNow() - fetchedAt >= DRAW_GAP_MS) {
        [hasNews, fetchedAt] = [false, steadyNow()];
        await audience.fetchFollowers(session);
      }
      const settled = outcome.settle(flight.answeredAt !== undefined);
      audience.mark(settled);
      if (!session.isOpen) throw new ConnectionError('lost');
      if (settled.length === 0 && steadyNow() - drawnAt < DRAW_GAP_MS) continue;
      await audience.drawMarked();
      drawnAt = steadyNow();
    }
    // Even after a reply: the stored states are from before the call, and would pass for its result.
    if (!hasHeard && !flight.refusal) throw deafness ?? new ConnectionError('timeout');
    audience.mark(outcome.withdraw());
  } finally {
    void watching?.then((stop) => stop?.());
    await audience.drawMarked();
  }
}

function endOf({ answeredAt, deadline, outcome }: Flight): number {
  if (answeredAt === undefined) return deadline;
  if (outcome.isUnderWay()) return answeredAt + LISTEN_MS.underWay;
  return answeredAt + (outcome.isDefinite ? LISTEN_MS.proven : LISTEN_MS.unknownEffects);
}
