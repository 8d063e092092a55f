import { ConnectionError } from '@/home-assistant/errors';
import type { Session } from '@/home-assistant/session';
import { withSession } from '@/home-assistant/shared-session';
import * as v from '@/libraries/valibot';
import { pause } from '@/pause';
import { onNetworkChanged } from '@/platform/network-state';
import { steadyNow } from '@/platform/steady-now';
import { accounts, type Account } from '@/storage/accounts';
import { widgetConfigs } from '@/storage/widget-configs';
import { MINUTE } from '@/time';
import { lastDrawing, redraw, redrawAll } from '../draw';
import { readPlacements } from '../life/placements';
import { recordFailure } from '../refresh-outcome';
import { followPages, type FollowedPages } from './follow-pages';
import { renewals } from './renewals';

/** A socket that has been silent for so long is pinged, since it may be half open. */
const SILENCE_MS = 30_000;
/** After a change of network the socket is probably dead, so its answer is not waited for long. */
const DOUBTFUL_PING_MS = 3000;
const RETRY_MS = { first: 2000, longest: MINUTE };

export interface FollowedAccount {
  /** Call it when the widgets to follow, or their pace, may have changed. */
  review(): void;
  /** Resolves once the socket is let go and the widgets are drawn as no longer live. */
  stop(): Promise<void>;
}

/** Follows some widgets of one server, connecting again after a break. */
export function followAccount(accountId: string, widgetIds: () => number[]): FollowedAccount {
  let isStopped = false;
  /** Since the last ping or attempt, and since the last attempt. */
  let [hasNewNetwork, hasMoved] = [false, false];
  let caughtUpAt = Infinity;
  let told: string | undefined;
  let pages: FollowedPages | undefined;
  let wake = (): void => undefined;
  // A promise for each wait, as one that lasts would keep every wait in memory.
  const woken = (): Promise<void> => new Promise((resolve) => (wake = resolve));

  /** What a page reads is known only once this process has drawn it. */
  async function drawUnknown(): Promise<void> {
    const isUnknown = (widgetId: number): boolean => widgetIds().includes(widgetId) && !lastDrawing(widgetId);
    if (!widgetIds().some(isUnknown)) return;
    for (const widget of await readPlacements()) if (isUnknown(widget.widgetId)) redraw(widget);
  }

  async function follow(session: Session, account: Account): Promise<void> {
    if (isStopped) return;
    let fault: unknown;
    let isOver = false;
    const onFault = (error: unknown): void => void (isOver || ((fault ??= error), wake()));
    void session.closed.then(() => onFault(new ConnectionError('lost')));
    const renewing = renewals(session, account, widgetIds, onFault);
    function onCaughtUp(widgetId: number): void {
      caughtUpAt = Math.min(caughtUpAt, steadyNow());
      // The account's other widgets say "offline" too.
      if (told) redrawAll(accountId).catch(onFault);
      told = undefined;
      renewing.consider(widgetId);
    }
    const own = (pages = followPages(session, account, {
      widgetIds,
      onFault,
      onCaughtUp,
    }));
    hasNewNetwork = hasMoved = false;
    try {
      while (!isStopped) {
        if (fault) throw fault;
        session.tidy();
        const silence = Math.abs(Date.now() - own.heardAt);
        if (silence < SILENCE_MS && !hasNewNetwork) {
          await pause(SILENCE_MS - silence, woken());
          continue;
        }
        const pong = session.command(
          { type: 'ping' },
          v.unknown(),
          hasNewNetwork ? DOUBTFUL_PING_MS : undefined,
        );
        hasNewNetwork = false;
        await Promise.race([pong.then(() => (own.heardAt = Date.now())), woken()]);
      }
    } finally {
      isOver = true;
      pages = undefined;
      renewing.stop();
      own.stop();
    }
  }

  /** The same fault again is not stored and drawn again. */
  async function tellOf(error: unknown): Promise<void> {
    if (told === String(error)) return;
    told = String(error);
    const configs = widgetIds().flatMap((widgetId) => widgetConfigs.get(widgetId) ?? []);
    configs.forEach((config) => recordFailure(config, error));
    await redrawAll(accountId);
  }

  async function keepFollowing(): Promise<void> {
    let retryMs = RETRY_MS.first;
    // The caller may be in the middle of a write, and may stop again at once.
    await Promise.resolve();
    while (!isStopped) {
      const account = accounts.get(accountId);
      if (!account) return;
      [caughtUpAt, hasNewNetwork, hasMoved] = [Infinity, false, false];
      const ending = withSession(account, (session) => follow(session, account));
      const [error] = await Promise.all([ending.catch((fault: unknown) => fault), drawUnknown()]);
      // A socket that has served well, or whose network has gone, says nothing against the server.
      if (steadyNow() - caughtUpAt >= (hasMoved ? 0 : RETRY_MS.longest)) {
        retryMs = RETRY_MS.first;
        continue;
      }
      if (error) await tellOf(error);
      if (!isStopped && !hasNewNetwork) await pause(retryMs, woken());
      retryMs = hasNewNetwork ? RETRY_MS.first : Math.min(2 * retryMs, RETRY_MS.longest);
    }
  }

  const warn = (error: unknown): void => console.warn('Live updates have failed.', error);
  const stopHearingNetwork = onNetworkChanged(() => ((hasNewNetwork = hasMoved = true), wake()));
  const ended = keepFollowing().catch(warn).finally(stopHearingNetwork);
  return {
    review() {
      pages?.review();
      if (pages) drawUnknown().catch(warn);
    },
    stop() {
      isStopped = true;
      wake();
      return ended;
    },
  };
}
