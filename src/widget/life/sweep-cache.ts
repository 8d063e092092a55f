import { loadDashboard } from '@/dashboard/load-dashboard';
import { deleteFile } from '@/platform/files';
import type { PlacedWidget } from '@/platform/widget-types';
import { snapshotKeys, type StoredResource } from '@/snapshot/keys';
import type { StoredPicture } from '@/snapshot/resources/picture';
import { forgetLostPictures, reusePicture } from '@/snapshot/resources/picture-store';
import { cacheOf } from '@/storage/account-cache';
import { accounts } from '@/storage/accounts';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { refreshesEnded } from '../refresh';
import { storedHome, surroundingsOf } from '../surroundings';
import { VIEW_UPDATES, viewUpdatedAt, viewUpdateKey } from '../view-updates';
import { hasSize, readPlacements } from './placements';
import { storedNeeds } from './stored-needs';

const FETCHED_PREFIXES = [
  snapshotKeys.state(''),
  snapshotKeys.display(''),
  snapshotKeys.resource(''),
  snapshotKeys.entityIds,
  VIEW_UPDATES,
];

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

/** For every view that has been fetched, since a tab shows its view from storage at once. */
function keysInUse(config: WidgetConfig, widget: PlacedWidget): string[] {
  const dashboard = loadDashboard(surroundingsOf(storedHome(config.accountId)), config.dashboardPath);
  const views = typeof dashboard === 'string' ? [] : dashboard.views.map(({ key }) => key);
  const fetched = views.filter((view) => viewUpdatedAt(config, view) !== undefined);
  return [
    ...fetched.map((view) => viewUpdateKey(config, view)),
    ...[undefined, ...fetched].flatMap((view) => storedNeeds(config, widget, view).keys),
  ];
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
