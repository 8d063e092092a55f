import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from './key-value';

const escaped = (key: string): string => key.replace(/[%\\]/g, encodeURIComponent);
const unescaped = (key: string): string => key.replace(/%(25|5C)/g, decodeURIComponent);

/** In a browser MMKV uses local storage, and refuses the backslashes that a template's key may hold. */
export function openStore(id: string): KeyValueStore {
  const store = createMMKV({ id });
  return {
    getString: (key) => store.getString(escaped(key)),
    set: (key, value) => store.set(escaped(key), value),
    remove: (key) => store.remove(escaped(key)),
    getAllKeys: () => store.getAllKeys().map(unescaped),
  };
}
