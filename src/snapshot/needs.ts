import { enforce } from '@/limits';
import { snapshotKeys } from './keys';
import { resourceFor } from './requests';
import type { Resource } from './resource';

/** What has been read from a home, which is what a refresh must fetch. Plain data, so that it can be stored. */
export interface Needs {
  entityIds: string[];
  /** Further entities, of which only the states are needed. */
  bareIds: string[];
  resources: Need[];
}

export type Need = Pick<Resource<unknown>, 'key' | 'request' | 'keep'>;

export const NO_NEEDS: Needs = { entityIds: [], bareIds: [], resources: [] };

export function resourceOf({ request, keep }: Need): Resource<unknown> {
  return { ...resourceFor(request), keep };
}

/** Only those of the shown page are downloaded. */
export function isPicture({ request: [kind] }: Need): boolean {
  return kind === 'picture' || kind === 'tile';
}

/** Throws for a view that would flood the server or the picture store, before any of it is asked for. */
export function checkNeeds({ resources }: Needs): void {
  enforce('templates', resources.filter(({ request }) => request[0] === 'template').length);
  enforce('pictures', resources.filter(isPicture).length);
  enforce('requests', resources.length);
}

export function stateIdsOf({ entityIds, bareIds }: Needs): string[] {
  return entityIds.concat(bareIds);
}

/** The keys that hold what is needed. */
export function keysOf(needs: Needs): string[] {
  return [
    ...stateIdsOf(needs).map(snapshotKeys.state),
    ...needs.entityIds.map(snapshotKeys.display),
    ...needs.resources.map(({ key }) => snapshotKeys.resource(key)),
  ];
}
