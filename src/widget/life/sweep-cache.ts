import { loadDashboard } from '@/dashboard/load-dashboard';
import { uniq } from '@/libraries/es-toolkit';
import { deleteFile } from '@/platform/files';
import { snapshotKeys, type StoredResource } from '@/snapshot/keys';
import { keysOf, NO_NEEDS } from '@/snapshot/needs';
import { panels } from '@/snapshot/resources/dashboards';
import type { StoredPicture } from '@/snapshot/resources/picture';
import { forgetLostPictures, reusePicture } from '@/snapshot/resources/picture-store';
import { cacheOf } from '@/storage/account-cache';
import { accounts } from '@/storage/accounts';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { DAY } from '@/time';
import { environmentOf, storedHome } from '../environment';
import { refreshesEnded } from '../refresh';
import { MEASURES, measuresKey } from '../stored-measures';
import { NEEDS, needsKey, readNeeds, shownView } from '../stored-needs';
import { VIEW_UPDATES, viewUpdatedAt, viewUpdateKey } from '../view-updates';
import { readPlacements } from './placements';

const FETCHED_PREFIXES = [
  snapshotKeys.state(''),
  snapshotKeys.display(''),
  snapshotKeys.resource(''),
  snapshotKeys.fetchedAt(''),
  // Left by the first release.
  'entity-ids',
  VIEW_UPDATES,
  MEASURES,
  NEEDS,
];

/** No view needs it, but the widget list and set-up name dashboards by it, offline too. */
const NAMES = [snapshotKeys.resource(panels.key)];

const SWEPT_AT = 'swept-at';
/** Counted back from the widget's last refresh, so that a long outage costs no tab. */
const UNVISITED_VIEW_KEPT_MS = 14 * DAY;

/** Edits to a dashboard leave data behind. A sweep reads every key, so it is done once a day. */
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
    const users = placed
      .flatMap(({ widgetId }) => widgetConfigs.get(widgetId) ?? [])
      .filter(({ accountId }) => accountId === id);
    // What a widget needs is known only once it has been refreshed by this release.
    if (!users.every((config) => config.lastUpdated === null || readNeeds(config, shownView(config))))
      continue;
    const used = new Set([...NAMES, ...users.flatMap(keysInUse)]);
    const isUnused = (key: string): boolean =>
      users.length === 0 || (!used.has(key) && FETCHED_PREFIXES.some((prefix) => key.startsWith(prefix)));
    drop(id, cacheOf(id).keys().filter(isUnused));
  }
  forgetLostPictures();
}

/** For every view that has been fetched of late, since a tab shows its view from storage at once. */
function keysInUse(config: WidgetConfig): string[] {
  const dashboard = loadDashboard(environmentOf(storedHome(config.accountId)), config.dashboardPath);
  const views = typeof dashboard === 'string' ? [] : dashboard.views.map(({ key }) => key);
  const since = (Date.parse(config.lastUpdated ?? '') || 0) - UNVISITED_VIEW_KEPT_MS;
  const recent = views.filter((view) => (viewUpdatedAt(config, view) ?? -Infinity) > since);
  const kept = [shownView(config), shownView(config, config.viewPath), ...recent];
  const cache = cacheOf(config.accountId);
  const widgetIds = cache
    .keys()
    .flatMap((key) => (key.startsWith(NEEDS) ? parseInt(key.slice(NEEDS.length)) : []));
  const fetchers = [config, ...uniq(widgetIds).map((widgetId) => ({ ...config, widgetId }))];
  return uniq(kept).flatMap((view) => {
    // A tab that only another widget has fetched is shown from storage too.
    const fetcher = fetchers.find((each) => readNeeds(each, view)) ?? config;
    const needs = readNeeds(fetcher, view) ?? NO_NEEDS;
    return [
      ...[viewUpdateKey, measuresKey].map((keyOf) => keyOf(config, view ?? '')),
      needsKey(fetcher, view),
      ...keysOf(needs),
      ...needs.resources.map(({ key }) => snapshotKeys.fetchedAt(key)),
    ];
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
