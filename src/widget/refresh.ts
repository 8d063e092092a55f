import { CommandError, ConnectionError } from '@/home-assistant/errors';
import { withSession } from '@/home-assistant/shared-session';
import { withTimeout } from '@/home-assistant/timeout';
import { LimitError } from '@/limits';
import { steadyNow } from '@/platform/steady-now';
import type { Size } from '@/scene/nodes';
import { fetchLateResources, fetchSnapshot } from '@/snapshot/fetch-snapshot';
import type { Needs } from '@/snapshot/open-home';
import { accounts } from '@/storage/accounts';
import { StorageFullError } from '@/storage/store';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { placeOf } from './place';
import { rehearse, rehearseStored } from './rehearse';
import { storeMeasures } from './stored-measures';
import { pause } from './taps/pause';
import { markViewUpdated } from './view-updates';

/** Connecting included. It leaves a task the time to draw the outcome. */
const REFRESH_LIMIT_MS = 22_000;
/** Lets the token be read and the socket be asked for, before this thread is busy. */
const HEAD_START_MS = 2;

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
): Promise<void> {
  const refresh = fetchView(config, size, view, onChange)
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
): Promise<void> {
  const account = accounts.get(config.accountId);
  if (!account) return;
  const deadline = steadyNow() + REFRESH_LIMIT_MS;
  const inTime = <T>(work: Promise<T>): Promise<T> => withTimeout(work, deadline - steadyNow());
  const foreseen = foresee(config, size, view);
  await withSession(account, async (session) => {
    const { result: shown, needs } = await inTime(
      fetchSnapshot(session, account, (home) => rehearse(config, size, home, view), await foreseen),
    );
    const now = Date.now();
    if (shown) {
      markViewUpdated(config, shown.view, now);
      storeMeasures(shown.showing, shown.view, shown.measures);
    }
    accounts.update(account.id, { lastStatus: 'ok' });
    record(config, {
      lastUpdated: new Date(now).toISOString(),
      lastError: shown === undefined ? 'view-not-found' : null,
      failures: undefined,
    });
    onChange();
    // Pictures that come too late do not make the view offline, and those that have come are drawn.
    if (await inTime(fetchLateResources(session, account, needs, onChange)).catch(() => true)) onChange();
  }).finally(() => foreseen);
}

/** Works out the first flight while the socket is connecting, which also evaluates the code that draws. */
async function foresee(
  config: WidgetConfig,
  size: Size,
  view: string | undefined,
): Promise<Needs | undefined> {
  await pause(HEAD_START_MS);
  try {
    return rehearseStored(config, size, view).needs;
  } catch {
    // The refresh meets the same fault, and knows how to mend or report it.
    return undefined;
  }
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
