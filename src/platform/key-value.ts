import { createMMKV } from 'react-native-mmkv';

export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

export function openStore(id: string): KeyValueStore {
  // By default MMKV answers a failed checksum by discarding the whole file, and every account in it.
  return createMMKV({ id, recoveryStrategy: 'recover-on-error' });
}
