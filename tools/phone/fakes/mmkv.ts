import type { Fake } from './fake';

export const mmkv: Fake = ({ device: { disk }, lifetime }) => ({
  createMMKV({ id }: { id: string }) {
    const values = disk.stores.get(id) ?? new Map<string, string>();
    disk.stores.set(id, values);
    return {
      getString: (key: string) => values.get(key),
      getAllKeys: () => [...values.keys()],
      remove: (key: string) => lifetime.isAlive && values.delete(key),
      set(key: string, value: string): void {
        if (typeof value !== 'string' || !key) throw new Error(`MMKV cannot store ${value} under "${key}".`);
        if (!lifetime.isAlive) return;
        disk.beforeWrite?.(`${id}/${key}`, value);
        values.set(key, value);
      },
    };
  },
});
