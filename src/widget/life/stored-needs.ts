import type { Size } from '@/scene/nodes';
import { snapshotKeys } from '@/snapshot/keys';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { placeOf } from '../place';
import { rehearseStored } from '../rehearse';
import { viewUpdatedAt } from '../view-updates';

/** The cache keys that a refresh of the view would fill, as far as what is stored reveals them. */
export function storedNeeds(
  config: WidgetConfig,
  size: Size,
  view: string | undefined,
): { shown: string | undefined; keys: string[] } {
  const { shown, needs } = rehearseStored(config, size, view);
  const keys = [
    ...[...needs.entityIds].flatMap((id) => [snapshotKeys.state(id), snapshotKeys.display(id)]),
    ...[...needs.resources.keys()].map(snapshotKeys.resource),
    ...(needs.allEntities ? [snapshotKeys.entityIds] : []),
  ];
  return { shown, keys };
}

/** A new size, language or setting can call for something that no refresh has asked for yet. */
export function lacksData(config: WidgetConfig, size: Size): boolean {
  const { shown, keys } = storedNeeds(config, size, placeOf(config.widgetId).view);
  if (shown !== undefined && viewUpdatedAt(config, shown) === undefined) return true;
  const cache = cacheOf(config.accountId);
  return keys.some((key) => cache.get(key) === undefined);
}
