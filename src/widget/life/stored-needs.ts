import type { Size } from '@/scene/nodes';
import { goodUntil } from '@/snapshot/fetch-resource';
import { snapshotKeys, type StoredResource } from '@/snapshot/keys';
import type { Needs } from '@/snapshot/open-home';
import type { Resource } from '@/snapshot/resource';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { placeOf } from '../place';
import { rehearseStored } from '../rehearse';
import { viewUpdatedAt } from '../view-updates';

const LONGEST_REFRESH_MS = 30_000;

/** The cache keys that hold what is needed. */
export function keysOf(needs: Needs, accountId: string): string[] {
  const listed = needs.allEntities ? (cacheOf(accountId).get<string[]>(snapshotKeys.entityIds) ?? []) : [];
  return [
    ...[...needs.entityIds, ...listed].flatMap((id) => [snapshotKeys.state(id), snapshotKeys.display(id)]),
    ...[...needs.resources.keys()].map(snapshotKeys.resource),
    ...(needs.allEntities ? [snapshotKeys.entityIds] : []),
  ];
}

/** A new size, language, setting or state can call for something that the last refresh did not ask for. */
export function lacksData(config: WidgetConfig, size: Size): boolean {
  const { shown, needs } = rehearseStored(config, size, placeOf(config.widgetId).view);
  if (shown !== undefined && viewUpdatedAt(config, shown) === undefined) return true;
  const cache = cacheOf(config.accountId);
  return (
    keysOf(needs, config.accountId).some((key) => cache.get(key) === undefined) ||
    [...needs.resources.values()].some((resource) => {
      const stored = cache.get<StoredResource>(snapshotKeys.resource(resource.key));
      return !stored || stored.language !== resource.language || wasPassedOver(resource, stored, config);
    })
  );
}

/** As is the value of a card that was hidden then. It is older than the footer says. */
function wasPassedOver({ keep }: Resource<unknown>, stored: StoredResource, config: WidgetConfig): boolean {
  return goodUntil(keep, stored) + LONGEST_REFRESH_MS < Date.parse(config.lastUpdated ?? '');
}
