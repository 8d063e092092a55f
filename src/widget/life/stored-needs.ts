import type { Size } from '@/scene/nodes';
import { snapshotKeys, type StoredResource } from '@/snapshot/keys';
import type { Needs } from '@/snapshot/open-home';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { placeOf } from '../place';
import { rehearseStored } from '../rehearse';
import { viewUpdatedAt } from '../view-updates';

/** The cache keys that hold what is needed. */
export function keysOf(needs: Needs, accountId: string): string[] {
  const listed = needs.allEntities ? (cacheOf(accountId).get<string[]>(snapshotKeys.entityIds) ?? []) : [];
  return [
    ...[...needs.entityIds, ...listed].flatMap((id) => [snapshotKeys.state(id), snapshotKeys.display(id)]),
    ...[...needs.resources.keys()].map(snapshotKeys.resource),
    ...(needs.allEntities ? [snapshotKeys.entityIds] : []),
  ];
}

/** A new size, language or setting can call for something that no refresh has asked for yet. */
export function lacksData(config: WidgetConfig, size: Size): boolean {
  const { shown, needs } = rehearseStored(config, size, placeOf(config.widgetId).view);
  if (shown !== undefined && viewUpdatedAt(config, shown) === undefined) return true;
  const cache = cacheOf(config.accountId);
  return (
    keysOf(needs, config.accountId).some((key) => cache.get(key) === undefined) ||
    [...needs.resources.values()].some(
      ({ key, language }) => cache.get<StoredResource>(snapshotKeys.resource(key))?.language !== language,
    )
  );
}
