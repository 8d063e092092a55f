import type { Session } from '@/home-assistant/session';
import { attempt } from '@/libraries/es-toolkit';
import { steadyNow } from '@/platform/steady-now';
import { startWatch } from '@/snapshot/watch';
import { noteStatus, type Account } from '@/storage/accounts';
import { widgetConfigs } from '@/storage/widget-configs';
import { MINUTE } from '@/time';
import { lastDrawing, onDrawn, redraw } from '../draw';
import { returnIfIdle } from '../place';
import { viewUpdatedAt, viewUpdateKey } from '../view-updates';
import { restlessDueAt, restlessness } from './pace';
import { sampledMeters } from './sampled-meters';
import { isLive, noteLive, noteNotLive, shownPageId } from './status';

/** News is drawn at once, but a scene that changes twenty lamps one by one is not drawn twenty times. */
const BURST = { draws: 3, gapMs: 250 };
/** A picture that a killed process leaves says "live", so its clock time must be recent. */
const CLOCK_GAP_MS = MINUTE;

/** A widget's shown page. Its times are by `steadyNow`. */
interface Page {
  keys: Set<string>;
  /** What it has heard since it was drawn. */
  news?: 'prompt' | 'restless';
  drawnAt: number;
  /** No news is drawn before this. */
  busyUntil: number;
}

export interface FollowedPages {
  /** Looks again at which widgets are wanted, what they read and when they are due. */
  review(): void;
  /** When the server was last heard from, by the time of day. */
  heardAt: number;
  /** Stores what is held, and draws the widgets as no longer live. */
  stop(): void;
}

export interface PagesOwner {
  widgetIds(): number[];
  /** The widget has been drawn with all that its page reads. */
  onCaughtUp(widgetId: number): void;
  onFault(error: unknown): void;
}

/** Subscribes to what the widgets' shown pages read, and draws each when its news is due. */
export function followPages(session: Session, account: Account, owner: PagesOwner): FollowedPages {
  const pages = new Map<number, Page>();
  const isRestless = restlessness();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let [isQueued, isStopped, mayReadOther] = [false, false, true];

  const watch = startWatch(session, account, {
    onFault: owner.onFault,
    onHeard(change) {
      followed.heardAt = Date.now();
      if (!change) return queue();
      const isSample = meters.hear(change);
      const news = isRestless(change) && !isSample ? 'restless' : 'prompt';
      for (const [widgetId, page] of pages) {
        if (!page.keys.has(change.key)) continue;
        // Its timer is set already.
        if (page.news && news === 'restless' && isLive(widgetId)) continue;
        if (page.news !== 'prompt') page.news = news;
        queue();
      }
    },
  });

  const meters = sampledMeters(watch, queue, owner.onFault);

  /** Waits for the rest of a frame's events, and for the end of a draw. */
  function queue(): void {
    if (isQueued) return;
    isQueued = true;
    Promise.resolve().then(advance).catch(owner.onFault);
  }

  function review(): void {
    mayReadOther = true;
    queue();
  }

  function advance(): void {
    isQueued = false;
    clearTimeout(timer);
    if (isStopped) return;
    if (mayReadOther) subscribe();
    let next = meters.advance();
    for (const [widgetId, page] of pages) {
      if (!watch.hasHeard(page.keys)) {
        noteNotLive(widgetId);
        continue;
      }
      if (meters.isSampling() && page.news !== 'prompt' && isLive(widgetId)) continue;
      const dueAt = dueAtOf(widgetId, page);
      if (dueAt <= steadyNow()) draw(widgetId, page);
      else next = Math.min(next, dueAt);
    }
    if (next < Infinity) timer = setTimeout(queue, next - steadyNow());
  }

  function subscribe(): void {
    const widgetIds = owner.widgetIds();
    for (const widgetId of widgetIds) {
      const drawing = lastDrawing(widgetId);
      if (drawing && drawing.page !== shownPageId(widgetId)) redraw(drawing.widget);
    }
    mayReadOther = false;
    const drawings = widgetIds.flatMap((widgetId) => lastDrawing(widgetId) ?? []);
    for (const widgetId of pages.keys())
      if (!drawings.some(({ widget }) => widget.widgetId === widgetId)) release(widgetId);
    watch.keepTo(drawings.map(({ needs }) => needs())).forEach((keys, at) => {
      const { widgetId } = drawings[at]!.widget;
      const page = pages.get(widgetId) ?? { keys, drawnAt: -Infinity, busyUntil: -Infinity };
      pages.set(widgetId, Object.assign(page, { keys }));
    });
  }

  function dueAtOf(widgetId: number, { news, drawnAt, busyUntil }: Page): number {
    if (news === 'prompt') return busyUntil;
    if (!isLive(widgetId) && fetchedView(widgetId)) return busyUntil;
    return news ? restlessDueAt(drawnAt) : drawnAt + CLOCK_GAP_MS;
  }

  function draw(widgetId: number, page: Page): void {
    const [drawing, now] = [lastDrawing(widgetId), steadyNow()];
    const busyUntil = Math.max(page.busyUntil, now - (BURST.draws - 1) * BURST.gapMs) + BURST.gapMs;
    Object.assign(page, { news: undefined, drawnAt: now, busyUntil });
    store(widgetId, page);
    noteStatus(account.id, 'ok');
    if (drawing) redraw(drawing.widget);
    owner.onCaughtUp(widgetId);
  }

  function store(widgetId: number, { keys }: Page): void {
    watch.store(keys);
    const view = fetchedView(widgetId);
    if (view) noteLive(widgetId, view, followed.heardAt);
  }

  function release(widgetId: number): void {
    const [page, drawing, wasLive] = [pages.get(widgetId), lastDrawing(widgetId), isLive(widgetId)];
    pages.delete(widgetId);
    // With the storage full, the picture keeps its older values and its older time.
    if (page && wasLive) attempt(() => store(widgetId, page));
    noteNotLive(widgetId);
    if (drawing) redraw(drawing.widget);
  }

  const stopReviewing = onDrawn(review);
  const followed: FollowedPages = {
    review,
    heardAt: Date.now(),
    stop() {
      isStopped = true;
      stopReviewing();
      clearTimeout(timer);
      [...pages.keys()].forEach(release);
      watch.stop();
    },
  };
  owner.widgetIds().forEach(returnIfIdle);
  advance();
  return followed;
}

/** Until a view's first refresh its page reads nothing, and is up to date with nothing. */
function fetchedView(widgetId: number): string | undefined {
  const [config, view] = [widgetConfigs.get(widgetId), lastDrawing(widgetId)?.view];
  const isFetched = config && view !== undefined && viewUpdatedAt(config, view) !== undefined;
  return isFetched ? viewUpdateKey(config, view) : undefined;
}
