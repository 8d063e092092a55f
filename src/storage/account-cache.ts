import { cacheStore, readJson } from './store';

/** What has been fetched from one account's server. Values are shared, so never change one in place. */
export interface AccountCache {
  get<T>(key: string): T | undefined;
  /** Says whether the value is new. One that is not is not written again. */
  set(key: string, value: unknown): boolean;
  remove(key: string): void;
  keys(): string[];
  clear(): void;
}

const caches = new Map<string, AccountCache>();

export function cacheOf(accountId: string): AccountCache {
  const cache = caches.get(accountId) ?? openCache(`${accountId}/`);
  caches.set(accountId, cache);
  return cache;
}

/** The items of a stored list that have the right shape. */
export function soundItems<T>(stored: unknown, isItem: (item: T) => boolean): T[] {
  return Array.isArray(stored) ? stored.filter((item) => item !== null && isItem(item)) : [];
}

function openCache(prefix: string): AccountCache {
  const store = cacheStore();
  const parsed = new Map<string, unknown>();
  const cache: AccountCache = {
    get<T>(key: string) {
      if (!parsed.has(key)) parsed.set(key, readJson(store, prefix + key));
      return parsed.get(key) as T | undefined;
    },
    set(key, value) {
      const json = JSON.stringify(value);
      const unchanged = json === store.getString(prefix + key);
      // An unchanged value keeps its identity, which lets work that was derived from it be reused.
      if (!unchanged || !parsed.has(key)) parsed.set(key, value);
      if (!unchanged) store.set(prefix + key, json);
      return !unchanged;
    },
    remove(key) {
      parsed.delete(key);
      store.remove(prefix + key);
    },
    keys: () => store.getAllKeys().flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
    clear() {
      cache.keys().forEach(cache.remove);
      parsed.clear();
    },
  };
  return cache;
}
