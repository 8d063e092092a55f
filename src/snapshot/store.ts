import type { EntityState } from '@/home-assistant/entity';
import type { States } from '@/home-assistant/states';
import { version as release } from '@/libraries/release';
import { remembered } from '@/remembered';
import { cacheOf } from '@/storage/account-cache';
import { snapshotKeys, type SnapshotSource, type StoredResource } from './keys';

/** An account's stored snapshot, which never lets an older answer replace a newer one. */
export interface SnapshotStore extends SnapshotSource {
  /** Whether a newer value has been stored since this one was asked for. */
  isOutdated(key: string, value: unknown, askedAt: number): boolean;
  /** Says whether that has changed what is stored. Without `askedAt`, the value has just been heard. */
  set(key: string, value: unknown, askedAt?: number): boolean;
}

let moments = 0;

/** Orders the questions and writes of this process, without trusting any clock. */
export function nextMoment(): number {
  return (moments += 1);
}

const STATES = snapshotKeys.state('');
const RESOURCES = snapshotKeys.resource('');

const stores = new Map<string, SnapshotStore>();

export function snapshotStore(accountId: string): SnapshotStore {
  return remembered(stores, accountId, () => openStore(accountId));
}

function openStore(accountId: string): SnapshotStore {
  const cache = cacheOf(accountId);
  const writes = new Map<string, { askedAt: number; at: number }>();

  function isOutdated(key: string, value: unknown, askedAt: number): boolean {
    const last = writes.get(key);
    if (!last || last.at < askedAt) return false;
    // States carry the server's own time, which orders answers that have overlapped.
    const rival = value && key.startsWith(STATES) ? cache.get<EntityState | null>(key) : undefined;
    return rival ? rival.lastUpdated > (value as EntityState).lastUpdated : last.askedAt > askedAt;
  }

  return {
    isOutdated,
    get<T>(key: string) {
      const stored = cache.get<T>(key);
      const isForeign = key.startsWith(RESOURCES) && (stored as StoredResource | null)?.release !== release;
      return isForeign ? undefined : stored;
    },
    set(key, value, askedAt = nextMoment()) {
      if (isOutdated(key, value, askedAt)) return false;
      writes.set(key, { askedAt, at: nextMoment() });
      return cache.set(key, value);
    },
  };
}

/** Stores states that have just been heard, and returns the ids of those that are news. */
export function storeStates(accountId: string, states: States): string[] {
  const store = snapshotStore(accountId);
  return [...states].flatMap(([entityId, state]) =>
    store.set(snapshotKeys.state(entityId), state) ? entityId : [],
  );
}
