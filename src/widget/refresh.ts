import { CommandError, ConnectionError } from '@/home-assistant/errors';
import { withSession } from '@/home-assistant/shared-session';
import { withTimeout } from '@/home-assistant/timeout';
import { LimitError } from '@/limits';
import { steadyNow } from '@/platform/steady-now';
import type { Size } from '@/scene/nodes';
import { fetchLateResources } from '@/snapshot/fetch-late';
import { fetchSnapshot, type FirstAnswers } from '@/snapshot/fetch-snapshot';
import type { Needs } from '@/snapshot/open-home';
import { accounts, noteStatus } from '@/storage/accounts';
import { StorageFullError } from '@/storage/store';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { storePlan } from './flight-plan';
import { foresee } from './foresee';
import { placeOf } from './place';
import { rehearse, type Rehearsal } from './rehearse';
import { readMeasures, storeMeasures } from './stored-measures';
import { pause } from './taps/pause';
import { markViewUpdated } from './view-updates';

/** Connecting included. It leaves a task the time to draw the outcome. */
const REFRESH_LIMIT_MS = 22_000;
/** Lets what is bound for the network leave, before this thread is busy. */
const HEAD_START_MS = 2;
/** A server that has not answered by then is far enough away for other work to cost nothing. */
const IDLE_MS = 50;

/** Ways to an earlier picture. */
export interface Shortcuts {
  /** The first flight has left. */
  onAsked(): void;
  /** The server is taking its time. */
  onWaiting(): void;
  /** May draw before the rest of the view has been checked and stored. Says whether it did. */
  drawAhead(answers: FirstAnswers): boolean;
}

const underWay = new Set<Promise<void>>();

/**
 * Fetches what the shown view needs. A failure is stored, and the picture tells of it. So it throws only
 * if the storage is full.
 * `onChange` is called whenever there is something new to draw.
 */
export function refreshWidget(
  config: WidgetConfig,
  size: Size,
  view: string | undefined = placeOf(config.widgetId).view,
  onChange: () => void = () => undefined,
  shortcuts?: Shortcuts,
): Promise<void> {
  const refresh = fetchView(config, size, view, onChange, shortcuts)
    .catch((error: unknown) => {
      recordFailure(config, error);
      onChange();
    })
    .finally(() => underWay.delete(refresh));
  underWay.add(refresh);
  return refresh;
}

/** Resolves once the refreshes that are under way have stored what they fetched. */
export async function refreshesEnded(): Promise<void> {
  await Promise.allSettled([...underWay]);
}

async function fetchView(
  config: WidgetConfig,
  size: Size,
  view: string | undefined,
  onChange: () => void,
  shortcuts: Shortcuts | undefined,
): Promise<void> {
  const account = accounts.get(config.accountId);
  if (!account) return;
  const deadline = steadyNow() + REFRESH_LIMIT_MS;
  const inTime = <T>(work: Promise<T>): Promise<T> => withTimeout(work, deadline - steadyNow());
  const timers: ReturnType<typeof setTimeout>[] = [];
  const stopWaiting = (): void => timers.forEach((timer) => clearTimeout(timer));
  function whileWaiting(needs: Needs | undefined, shortcut: 'onAsked' | 'onWaiting', ms: number): void {
    // Working through every stored entity would outlast the wait.
    if (shortcuts && !needs?.allEntities) timers.push(setTimeout(shortcuts[shortcut], ms));
  }
  const foreseen = pause(HEAD_START_MS).then(() => {
    const needs = foresee(config, size, view);
    whileWaiting(needs, 'onWaiting', IDLE_MS);
    return needs;
  });

  let isDrawn = false;
  function onAnswers(answers: FirstAnswers): void {
    stopWaiting();
    isDrawn = shortcuts?.drawAhead(answers) ?? false;
  }

  await withSession(account, async (session) => {
    const first = await foreseen;
    whileWaiting(first, 'onAsked', HEAD_START_MS);
    const { result, needs, wasForeseen } = await inTime(
      fetchSnapshot(
        session,
        account,
        (...read) => rehearse(config, size, view, ...read),
        first && { needs: first, onAnswers },
      ),
    );
    stopWaiting();
    const hasMoved = storeOutcome(config, result);
    if (!isDrawn || !wasForeseen || hasMoved) onChange();
    // Pictures that come too late do not make the view offline, and those that have come are drawn.
    if (await inTime(fetchLateResources(session, account, needs, onChange)).catch(() => true)) onChange();
  }).finally(() => foreseen.then(stopWaiting));
}

/** Says whether the view's cards may lie elsewhere than they did. */
function storeOutcome(config: WidgetConfig, shown: Rehearsal | undefined): boolean {
  const now = Date.now();
  let hasMoved = true;
  if (shown) {
    const before = readMeasures(shown.showing, shown.view);
    markViewUpdated(config, shown.view, now);
    storeMeasures(shown.showing, shown.view, shown.measures);
    storePlan(config, shown.view, shown.plan);
    hasMoved = before !== readMeasures(shown.showing, shown.view);
  }
  noteStatus(config.accountId, 'ok');
  record(config, {
    lastUpdated: new Date(now).toISOString(),
    lastError: shown === undefined ? 'view-not-found' : null,
    failures: undefined,
  });
  return hasMoved;
}

function recordFailure(config: WidgetConfig, error: unknown): void {
  if (error instanceof StorageFullError) throw error;
  const lastError = causeOf(error);
  if (lastError === 'failed') console.warn('A refresh failed:', error);
  const count = (widgetConfigs.get(config.widgetId)?.failures?.count ?? 0) + 1;
  record(config, {
    lastError,
    failures: { count, lastAt: Date.now() },
  });
}

function causeOf(error: unknown): string {
  if (error instanceof ConnectionError) return error.fault;
  if (error instanceof LimitError) return error.excess;
  if (!(error instanceof CommandError)) return 'failed';
  return error.code === 'unauthorized' ? 'forbidden' : 'refused';
}

/** A preview refreshes a config that is not the stored one, and must not write its outcome there. */
function record(config: WidgetConfig, outcome: Partial<WidgetConfig>): void {
  const stored = widgetConfigs.get(config.widgetId);
  const sameSource = (['accountId', 'dashboardPath', 'viewPath'] as const).every(
    (key) => stored?.[key] === config[key],
  );
  if (sameSource) widgetConfigs.update(config.widgetId, outcome);
}
