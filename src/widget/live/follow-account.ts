import type { Session } from '@/home-assistant/session';
import { withSession } from '@/home-assistant/shared-session';
import { watchStates } from '@/home-assistant/states';
import * as v from '@/libraries/valibot';
import { pause } from '@/pause';
import { accounts } from '@/storage/accounts';
import { widgetConfigs } from '@/storage/widget-configs';
import { MINUTE } from '@/time';
import { redrawAll } from '../draw';
import { refreshWidgets } from '../refresh';
import { subscribersOf } from './subscribers';

const DRAW_GAP_MS = 500;
/** A chatty sensor must not keep the server rendering templates. */
const FETCH_GAP_MS = 2000;
/** Taps share this socket, so one that has gone half open must be found out. */
const PING_MS = 30_000;
const RETRY_MS = { first: 2000, longest: MINUTE };

/** Follows one server, connecting again after a break. Returns the way to stop. */
export function followAccount(accountId: string): () => void {
  let isStopped = false;
  let stop!: () => void;
  const stopped = new Promise<void>((resolve) => (stop = resolve));
  let retryMs = RETRY_MS.first;

  async function follow(session: Session): Promise<void> {
    while (!isStopped) {
      let onEdit!: () => void;
      const edited = new Promise<void>((resolve) => (onEdit = resolve));
      const edits = { type: 'subscribe_events', event_type: 'lovelace_updated' };
      const stopEdits = await session.subscribe(edits, v.unknown(), onEdit);
      try {
        await Promise.race([refreshWidgets(widgetsOf(accountId)), stopped]);
        if (!isStopped) await followStates(session, accountId, Promise.race([edited, stopped]));
      } finally {
        stopEdits();
      }
    }
  }

  async function keepFollowing(): Promise<void> {
    // The caller may be in the middle of a write, and may stop again at once.
    await Promise.resolve();
    for (let account; !isStopped && (account = accounts.get(accountId));) {
      const startedAt = Date.now();
      await withSession(account, follow).catch(() => undefined);
      if (accounts.get(accountId)?.lastStatus !== account.lastStatus) await redrawAll(accountId);
      if (Date.now() - startedAt > RETRY_MS.longest) retryMs = RETRY_MS.first;
      await pause(retryMs, stopped);
      retryMs = Math.min(2 * retryMs, RETRY_MS.longest);
    }
  }

  keepFollowing().catch((error: unknown) => console.warn('Live updates have stopped.', error));
  return () => {
    isStopped = true;
    stop();
  };
}

function widgetsOf(accountId: string): number[] {
  return widgetConfigs.all().flatMap((config) => (config.accountId === accountId ? config.widgetId : []));
}

/** Draws what changes, until `end`, until a widget needs a refresh or until the socket fails. */
async function followStates(session: Session, accountId: string, end: Promise<void>): Promise<void> {
  const subscribers = await subscribersOf(accountId);
  let hasEnded = false;
  const ending = end.then(() => (hasEnded = true));
  let drawTimer: ReturnType<typeof setTimeout> | undefined;
  const draw = (): void => {
    drawTimer = undefined;
    subscribers.drawMarked().catch((error: unknown) => console.warn('A live update was not drawn.', error));
  };
  let onNews!: () => void;
  const nextNews = (): Promise<void> => new Promise((resolve) => (onNews = resolve));
  let news = nextNews();
  const stopStates =
    subscribers.entityIds.length > 0
      ? await watchStates(session, subscribers.entityIds, (states) => {
          if (subscribers.hear(states).length > 0) onNews();
          if (!hasEnded) drawTimer ??= setTimeout(draw, DRAW_GAP_MS);
        })
      : undefined;
  const check = setInterval(() => subscribers.isOutdated() && onNews(), FETCH_GAP_MS);
  try {
    const over = Promise.race([ending, session.closed]);
    for (;;) {
      await pause(PING_MS, Promise.race([over, news]));
      if (hasEnded) return;
      news = nextNews();
      const answers = [session.command({ type: 'ping' }, v.unknown()), subscribers.fetchFollowers(session)];
      await Promise.race([Promise.all(answers), ending]);
      await subscribers.drawMarked();
      if (hasEnded || subscribers.outgrown().length > 0 || subscribers.isOutdated()) return;
      await pause(FETCH_GAP_MS, over);
    }
  } finally {
    hasEnded = true;
    stopStates?.();
    clearInterval(check);
    clearTimeout(drawTimer);
    draw();
  }
}
