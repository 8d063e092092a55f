import { drawPage } from '@/dashboard/draw-page';
import { mentionedEntities } from '@/dashboard/mentioned-entities';
import { CommandError, ConnectionError } from '@/home-assistant/errors';
import { withSession } from '@/home-assistant/shared-session';
import { withTimeout } from '@/home-assistant/timeout';
import { LimitError } from '@/limits';
import { steadyNow } from '@/platform/steady-now';
import type { Size } from '@/scene/nodes';
import { fetchLateResources, fetchSnapshot } from '@/snapshot/fetch-snapshot';
import type { Home } from '@/snapshot/home';
import { accounts } from '@/storage/accounts';
import { StorageFullError } from '@/storage/store';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { layOut } from './lay-out';
import { placeOf } from './place';
import { surroundingsOf } from './surroundings';
import { rehearseTaps } from './taps/rehearse';
import { markViewUpdated } from './view-updates';

/** Connecting included. It leaves a task the time to draw the outcome. */
const REFRESH_LIMIT_MS = 22_000;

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
  await withSession(account, async (session) => {
    const { result: shown, needs } = await inTime(
      fetchSnapshot(session, account, (home) => rehearse(config, size, home, view)),
    );
    const now = Date.now();
    if (shown !== undefined) markViewUpdated(config, shown, now);
    accounts.update(account.id, { lastStatus: 'ok' });
    record(config, {
      lastUpdated: new Date(now).toISOString(),
      lastError: shown === undefined ? 'view-not-found' : null,
      failures: undefined,
    });
    onChange();
    // Pictures that come too late do not make the view offline, and those that have come are drawn.
    if (await inTime(fetchLateResources(session, account, needs, onChange)).catch(() => true)) onChange();
  });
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

/** Draws every page for nothing but what that reads. Returns the view's key. */
export function rehearse(
  config: WidgetConfig,
  size: Size,
  home: Home,
  view: string | undefined,
): string | undefined {
  const s = surroundingsOf(home);
  const layout = layOut(config, canvasFor(size, config.appearance.scale), s, view);
  if (typeof layout === 'string') return undefined;
  // Hidden cards too, since a tap can reveal one before any refresh.
  mentionedEntities(layout.view.config).forEach((entityId) => home.state(entityId));
  layout.pages.forEach((items) => rehearseTaps(drawPage(items, s.theme), s));
  return layout.view.key;
}

/** A preview refreshes a config that is not the stored one, and must not write its outcome there. */
function record(config: WidgetConfig, outcome: Partial<WidgetConfig>): void {
  const stored = widgetConfigs.get(config.widgetId);
  const sameSource = (['accountId', 'dashboardPath', 'viewPath'] as const).every(
    (key) => stored?.[key] === config[key],
  );
  if (sameSource) widgetConfigs.update(config.widgetId, outcome);
}
