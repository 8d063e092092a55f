import { isEntityId, type EntityDisplay, type EntityState } from '@/home-assistant/entity';
import type { Home } from './home';
import { snapshotKeys, type SnapshotSource, type StoredResource } from './keys';
import type { Needs } from './needs';
import { withExpectation, type PendingStates } from './pending';
import type { Resource } from './resource';

export interface OpenHome {
  home: Home;
  /** All that has been read from the home so far. */
  needs(): Needs;
}

export function openHome(source: SnapshotSource, pending: PendingStates = {}): OpenHome {
  const entityIds = new Set<string>();
  const bareIds = new Set<string>();
  const resources = new Map<string, Resource<unknown>>();

  function need(entityId: string): boolean {
    if (entityIds.has(entityId)) return true;
    if (!isEntityId(entityId)) return false;
    entityIds.add(entityId);
    return true;
  }

  function stateOf(entityId: string): EntityState | undefined {
    const stored = source.get<EntityState | null>(snapshotKeys.state(entityId));
    if (!stored?.attributes) return undefined;
    const expected = pending[entityId];
    return expected ? withExpectation(stored, expected) : stored;
  }

  function stored(resource: Resource<unknown>): StoredResource | undefined {
    // One reader that will not have it kept outweighs the others.
    const known = resources.get(resource.key);
    if (!known || known.keep || !resource.keep) resources.set(resource.key, resource);
    return source.get<StoredResource>(snapshotKeys.resource(resource.key));
  }

  const home: Home = {
    state: (entityId) => (need(entityId) ? stateOf(entityId) : undefined),
    isFetched: (entityId) => !need(entityId) || source.get(snapshotKeys.state(entityId)) !== undefined,
    display: (entityId) =>
      need(entityId)
        ? (source.get<EntityDisplay | null>(snapshotKeys.display(entityId)) ?? undefined)
        : undefined,
    bareState: (entityId) => (bareIds.add(entityId), stateOf(entityId)),
    isPending: (entityId) => pending[entityId] !== undefined,
    read: <T>(resource: Resource<T>) => stored(resource)?.value as T | undefined,
    failure: (resource) => stored(resource)?.failure,
  };
  return {
    home,
    needs: () => ({
      entityIds: [...entityIds],
      bareIds: [...bareIds].filter((entityId) => !entityIds.has(entityId)),
      resources: [...resources.values()].map(({ key, request, keep }) => ({ key, request, keep })),
    }),
  };
}
