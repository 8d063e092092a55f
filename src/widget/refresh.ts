import { drawPage } from '@/dashboard/draw-page';
import { mentionedEntities } from '@/dashboard/mentioned-entities';
import { ConnectionError } from '@/home-assistant/errors';
import { withSession } from '@/home-assistant/shared-session';
import type { Size } from '@/scene/nodes';
import { fetchLateResources, fetchSnapshot } from '@/snapshot/fetch-snapshot';
import type { Home } from '@/snapshot/home';
import { accounts } from '@/storage/accounts';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { layOut } from './lay-out';
import { placeOf } from './place';
import { surroundingsOf } from './surroundings';
import { rehearseTaps } from './taps/rehearse';
import { markViewUpdated } from './view-updates';

/**
 * Fetches what the shown view needs. It never throws: a failure is stored, and the picture tells of it.
 * `onChange` is called whenever there is something new to draw.
 */
export async function refreshWidget(
  config: WidgetConfig,
  size: Size,
  view: string | undefined = placeOf(config.widgetId).view,
  onChange: () => void = () => undefined,
): Promise<void> {
  const account = accounts.get(config.accountId);
  if (!account) return;
  try {
    await withSession(account, async (session) => {
      const { result: shown, needs } = await fetchSnapshot(session, account, (home) =>
        rehearse(config, size, home, view),
      );
      const now = Date.now();
      if (shown !== undefined) markViewUpdated(config, shown, now);
      accounts.update(account.id, { lastStatus: 'ok' });
      record(config, {
        lastUpdated: new Date(now).toISOString(),
        lastError: shown === undefined ? 'view-not-found' : null,
      });
      onChange();
      if (await fetchLateResources(session, account, needs)) onChange();
    });
  } catch (error) {
    record(config, { lastError: error instanceof ConnectionError ? error.fault : 'failed' });
    onChange();
  }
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
