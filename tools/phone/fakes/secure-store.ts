import type { Fake } from './fake';

function checked(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore refuses the key "${key}".`);
  return key;
}

export const secureStore: Fake = ({ device: { disk }, lifetime }) => ({
  getItemAsync: (key: string) => lifetime.call(() => disk.secrets.get(checked(key)) ?? null),
  setItemAsync: (key: string, value: string) =>
    lifetime.call(() => void disk.secrets.set(checked(key), value)),
  deleteItemAsync: (key: string) => lifetime.call(() => void disk.secrets.delete(checked(key))),
});
