import { isEntityId, type EntityDisplay, type EntityState } from '@/home-assistant/entity';
import type { Home } from './home';
import { snapshotKeys, type SnapshotSource, type StoredResource } from './keys';
import { withExpectation, type PendingStates } from './pending';
import type { Resource } from './resource';

/** What has been read from a home, which is what a refresh must fetch. */
export interface Needs {
  entityIds: Set<string>;
  allEntities: boolean;
  resources: Map<string, Resource<unknown>>;
}

export function openHome(source: SnapshotSource, pending: PendingStates = {}): { home: Home; needs: Needs } {
  const needs: Needs = { entityIds: new Set(), allEntities: false, resources: new Map() };
  let everyState: EntityState[] | undefined;

  function need(entityId: string): boolean {
    if (needs.entityIds.has(entityId)) return true;
    if (!isEntityId(entityId)) return false;
    needs.entityIds.add(entityId);
    return true;
  }

  function stateOf(entityId: string): EntityState | undefined {
    const stored = source.get<EntityState | null>(snapshotKeys.state(entityId)) ?? undefined;
    const expected = pending[entityId];
    return stored && expected ? withExpectation(stored, expected) : stored;
  }

  function stored(resource: Resource<unknown>): StoredResource | undefined {
    needs.resources.set(resource.key, resource);
    return source.get<StoredResource>(snapshotKeys.resource(resource.key));
  }

  const home: Home = {
    state: (entityId) => (need(entityId) ? stateOf(entityId) : undefined),
    isFetched: (entityId) => !need(entityId) || source.get(snapshotKeys.state(entityId)) !== undefined,
    display: (entityId) =>
      need(entityId)
        ? (source.get<EntityDisplay | null>(snapshotKeys.display(entityId)) ?? undefined)
        : undefined,
    allStates() {
      needs.allEntities = true;
      return (everyState ??= (source.get<string[]>(snapshotKeys.entityIds) ?? []).flatMap(
        (id) => stateOf(id) ?? [],
      ));
    },
    isPending: (entityId) => pending[entityId] !== undefined,
    read: <T>(resource: Resource<T>) => stored(resource)?.value as T | undefined,
    failure: (resource) => stored(resource)?.failure,
  };
  return { home, needs };
}
