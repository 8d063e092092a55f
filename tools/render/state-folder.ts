import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from '@/libraries/valibot';
import { emptyDisk, type Disk } from '../phone/disk';
import { UsageError } from './usage-error';

const entries = v.array(v.strictTuple([v.string(), v.string()]));
const stateSchema = v.object({ stores: v.array(v.strictTuple([v.string(), entries])), files: entries });

const fileIn = (folder: string): string => path.join(folder, 'storage.json');

export function loadState(folder: string): Disk {
  const file = fileIn(folder);
  if (!existsSync(file)) return emptyDisk();
  try {
    const { stores, files } = v.parse(stateSchema, JSON.parse(readFileSync(file, 'utf8')));
    return {
      stores: new Map(stores.map(([id, values]) => [id, new Map(values)])),
      files: new Map(files.map(([uri, base64]) => [uri, Buffer.from(base64, 'base64')])),
      secrets: new Map(),
    };
  } catch {
    throw new UsageError(`${file} is not what --state writes. Delete it, or name another folder.`);
  }
}

/** Secure storage, which holds the token, is left out. */
export function saveState(folder: string, { stores, files }: Disk): void {
  const state: v.InferOutput<typeof stateSchema> = {
    stores: [...stores].map(([id, values]) => [id, [...values]]),
    files: [...files].map(([uri, bytes]) => [uri, Buffer.from(bytes).toString('base64')]),
  };
  mkdirSync(folder, { recursive: true });
  writeFileSync(fileIn(folder), JSON.stringify(state), { mode: 0o600 });
}
