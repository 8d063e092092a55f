import { openStore, type KeyValueStore } from '@/platform/key-value';

export const STORAGE_FORMAT = 1;

/** The data was written by a later release. It is left as it is. */
export class NewerStorageError extends Error {
  constructor(readonly format: string) {
    super(`The stored data has format ${format}, and this release reads format ${STORAGE_FORMAT}.`);
  }
}

/** A write has failed, which MMKV reports when it cannot grow its file. */
export class StorageFullError extends Error {
  constructor() {
    super('The phone’s storage is full.');
  }
}

let records: KeyValueStore | undefined;
let cache: KeyValueStore | undefined;

/** What the owner entered: accounts, widgets and settings. */
export function recordStore(): KeyValueStore {
  if (records) return records;
  const store = open('records');
  const format = store.getString('format');
  if (format !== undefined && Number(format) > STORAGE_FORMAT) throw new NewerStorageError(format);
  if (format === undefined) store.set('format', String(STORAGE_FORMAT));
  return (records = store);
}

/** What can be fetched again. It has its own file, so that damage to it never costs an account. */
export function cacheStore(): KeyValueStore {
  recordStore();
  return (cache ??= open('cache'));
}

function open(id: string): KeyValueStore {
  const store = openStore(id);
  return {
    getString: (key) => store.getString(key),
    getAllKeys: () => store.getAllKeys(),
    remove: (key) => store.remove(key),
    set(key, value) {
      try {
        store.set(key, value);
      } catch {
        throw new StorageFullError();
      }
    },
  };
}

/** A damaged value reads as absent. */
export function readJson(store: KeyValueStore, key: string): unknown {
  return parseJson(store.getString(key));
}

export function parseJson(stored: string | undefined): unknown {
  try {
    return stored === undefined ? undefined : JSON.parse(stored);
  } catch {
    return undefined;
  }
}
