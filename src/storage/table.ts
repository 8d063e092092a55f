import * as v from '@/libraries/valibot';
import { readJson, recordStore } from './store';

/** Rows are shared, so never change one in place. */
export interface Table<Row> {
  get(id: string | number): Row | undefined;
  all(): Row[];
  put(id: string | number, row: Row): void;
  /** Changes the row as it is stored now, and does nothing if it has been removed meanwhile. */
  update(id: string | number, change: Partial<Row>): void;
  remove(id: string | number): void;
}

const listeners = new Set<(table: string) => void>();

/** Calls back with a table's name after any of its rows has changed. Returns the way to stop. */
export function onRecordsChanged(listener: (table: string) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A damaged field takes its default, so the row is lost only with a field that has none. */
function salvaged<Row>(schema: v.Schema<Row>, stored: unknown): Row | undefined {
  if (typeof stored !== 'object' || stored === null) return undefined;
  const { success, output, issues } = v.safeParse(schema, stored);
  if (success) return output;
  const damaged = issues.map(({ path }) => path?.[0].key);
  const sound = Object.entries(stored).filter(([field]) => !damaged.includes(field));
  return v.parsed(schema, Object.fromEntries(sound));
}

/** Says whether that has changed what is stored. */
function write(key: string, value: unknown): boolean {
  const json: string | undefined = JSON.stringify(value);
  if (json === recordStore().getString(key)) return false;
  if (json === undefined) recordStore().remove(key);
  else recordStore().set(key, json);
  return true;
}

/**
 * Rows are stored one to a key, so that a damaged one takes no other with it. A `bulky` field, which must be
 * optional, has a key of its own, so that it is not written again with every change of the others.
 */
export function table<Row extends object>(
  name: string,
  schema: v.Schema<Row>,
  bulky?: keyof Row & string,
): Table<Row> {
  const prefix = `${name}/`;
  const annexOf = (key: string): string => `${bulky}/${key}`;
  // One draw reads the same few rows many times, and checking a row costs far more than comparing its text.
  const lastRead = new Map<string, { json: string | undefined; row: Row | undefined }>();
  const read = (key: string): Row | undefined => {
    const own = recordStore().getString(key);
    const json = own && bulky ? own + recordStore().getString(annexOf(key)) : own;
    if (lastRead.get(key)?.json !== json) {
      const stored = readJson(recordStore(), key);
      const annex = bulky && readJson(recordStore(), annexOf(key));
      const whole = annex && typeof stored === 'object' ? { ...stored, [bulky]: annex } : stored;
      lastRead.set(key, { json, row: salvaged(schema, whole) });
    }
    return lastRead.get(key)?.row;
  };
  const changed = (): void => listeners.forEach((listener) => listener(name));
  const put = (id: string | number, row: Row): void => {
    const parsed = v.parse(schema, row);
    const isAnnexNew = bulky && write(annexOf(prefix + id), parsed[bulky]);
    if (write(prefix + id, bulky ? { ...parsed, [bulky]: undefined } : parsed) || isAnnexNew) changed();
  };
  return {
    get: (id) => read(prefix + id),
    all: () =>
      recordStore()
        .getAllKeys()
        .flatMap((key) => (key.startsWith(prefix) ? (read(key) ?? []) : [])),
    put,
    update(id, change) {
      const row = read(prefix + id);
      if (row) put(id, { ...row, ...change });
    },
    remove(id) {
      if (bulky) write(annexOf(prefix + id), undefined);
      recordStore().remove(prefix + id);
      changed();
    },
  };
}
