import type { EntityState } from '@/home-assistant/entity';
import type { States } from '@/home-assistant/states';
import type { AccountCache } from '@/storage/account-cache';
import { snapshotKeys } from './keys';

/** Counts writes in this process, so that states can be ordered without trusting any clock. */
let writes = 0;
const lastWrite = new WeakMap<AccountCache, Map<string, number>>();

/** Take it before asking for states that will be stored only later. */
export function presentMoment(): number {
  return writes;
}

/** Stores states, except over one that was heard after `askedAt` and is newer. */
export function storeStates(cache: AccountCache, states: States, askedAt: number = writes): void {
  const written = lastWrite.get(cache) ?? new Map<string, number>();
  lastWrite.set(cache, written);
  writes += 1;
  for (const [entityId, state] of states) {
    const key = snapshotKeys.state(entityId);
    const rival = (written.get(entityId) ?? 0) > askedAt ? cache.get<EntityState | null>(key) : undefined;
    if (rival && state && rival.lastUpdated >= state.lastUpdated) continue;
    cache.set(key, state);
    written.set(entityId, writes);
  }
}
