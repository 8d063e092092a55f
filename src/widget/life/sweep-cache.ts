import { loadDashboard } from '@/dashboard/load-dashboard';
import { deleteFile } from '@/platform/files';
import type { PlacedWidget } from '@/platform/widget-types';
import { snapshotKeys, type StoredResource } from '@/snapshot/keys';
import type { StoredPicture } from '@/snapshot/resources/picture';
import { forgetLostPictures, reusePicture } from '@/snapshot/resources/picture-store';
import { cacheOf } from '@/storage/account-cache';
import { accounts } from '@/storage/accounts';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { DAY } from '@/time';
import { environmentOf, storedHome } from '../environment';
import { planKey, PLANS } from '../flight-plan';
import { placeOf } from '../place';
import { refreshesEnded } from '../refresh';
import { rehearseStored } from '../rehearse';
import { MEASURES, measuresKey } from '../stored-measures';
import { VIEW_UPDATES, viewUpdatedAt, viewUpdateKey } from '../view-updates';
import { hasSize, readPlacements } from './placements';
import { keysOf } from './stored-needs';

const FETCHED_PREFIXES = [
  snapshotKeys.state(''),
  snapshotKeys.display(''),
  snapshotKeys.resource(''),
  snapshotKeys.entityIds,
  VIEW_UPDATES,
  MEASURES,
  PLANS,
];

const SWEPT_AT = 'swept-at';
/** Counted back from the widget's last refresh, so that a long outage costs no tab. */
const UNVISITED_VIEW_KEPT_MS = 14 * DAY;

/** Edits to a dashboard leave data behind. A sweep draws every stored view, so it is done once a day. */
export async function sweepIfDue(widgetId: number): Promise<void> {
  const config = widgetConfigs.get(widgetId);
  if (!config || !accounts.get(config.accountId)) return;
  const cache = cacheOf(config.accountId);
  const sweptAt = cache.get<number>(SWEPT_AT);
  if (sweptAt !== undefined && Math.abs(Date.now() - sweptAt) < DAY) return;
  cache.set(SWEPT_AT, Date.now());
  if (sweptAt !== undefined) await sweepCaches();
}

/** Drops what no placed widget shows any more. All accounts, since a cancelled set-up names none. */
export async function sweepCaches(): Promise<void> {
  await refreshesEnded();
  const placed = await readPlacements();
  for (const { id } of accounts.all()) {
    const users = placed.flatMap((widget) => {
      const config = widgetConfigs.get(widget.widgetId);
      return config?.accountId === id ? [{ config, widget }] : [];
    });
    // What a widget without a size needs cannot be told.
    if (!users.every(({ widget }) => hasSize(widget))) continue;
    const used = new Set(users.flatMap(({ config, widget }) => keysInUse(config, widget)));
    const isUnused = (key: string): boolean =>
      users.length === 0 || (!used.has(key) && FETCHED_PREFIXES.some((prefix) => key.startsWith(prefix)));
    drop(id, cacheOf(id).keys().filter(isUnused));
  }
  forgetLostPictures();
}

/** For every view that has been fetched of late, since a tab shows its view from storage at once. */
function keysInUse(config: WidgetConfig, widget: PlacedWidget): string[] {
  const dashboard = loadDashboard(environmentOf(storedHome(config.accountId)), config.dashboardPath);
  const views = typeof dashboard === 'string' ? [] : dashboard.views.map(({ key }) => key);
  const since = (Date.parse(config.lastUpdated ?? '') || 0) - UNVISITED_VIEW_KEPT_MS;
  const recent = views.filter((view) => (viewUpdatedAt(config, view) ?? -Infinity) > since);
  return [...new Set([undefined, placeOf(config.widgetId).view, ...recent])].flatMap((view) => {
    const { shown, needs } = rehearseStored(config, widget, view);
    const own =
      shown === undefined ? [] : [viewUpdateKey, measuresKey, planKey].map((keyOf) => keyOf(config, shown));
    return [...own, ...keysOf(needs, config.accountId)];
  });
}

function drop(accountId: string, keys: string[]): void {
  const cache = cacheOf(accountId);
  for (const key of keys) {
    const uri = (cache.get<StoredResource>(key)?.value as Partial<StoredPicture> | undefined)?.uri;
    // Only a file that the picture store knows, whatever a server's reply may name.
    if (typeof uri === 'string' && reusePicture(uri)) deleteFile(uri);
    cache.remove(key);
  }
}
