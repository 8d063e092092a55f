import { randomUUID } from 'expo-crypto';
import * as v from '@/libraries/valibot';
import { LIMITS } from '@/limits';
import { deleteFile, fileExists, fileUri, writeFile } from '@/platform/files';
import { cacheOf, soundItems } from '@/storage/account-cache';
import { cacheStore, readJson } from '@/storage/store';
import { HOUR } from '@/time';
import { snapshotKeys, type StoredResource } from '../keys';

const entry = v.fallback(
  // `key` is that of the resource that refers to the file.
  v.object({ accountId: v.string(), key: v.string(), bytes: v.number(), wantedAt: v.number() }),
  { accountId: '', key: '', bytes: 0, wantedAt: 0 },
);

type PictureFile = v.InferOutput<typeof entry> & { uri: string };

/** For the pictures and map tiles of all accounts together. */
export const PICTURE_BOUNDS = { files: LIMITS.pictures, bytes: 40 * 1024 * 1024 };

/** Each file has an entry of its own, so that storing one writes nothing about the others. */
const ENTRIES = 'picture-file/';
/** The first release kept them all in one list. */
const FIRST_RELEASE_LIST = 'picture-files';
/** A server may refuse a path to this user wherever the phone is, or only away from its own network. */
const REJECTED_KEYS = { anywhere: 'rejected-pictures', away: 'rejected-pictures-away' };

type Whereabouts = keyof typeof REJECTED_KEYS;

let files: Map<string, PictureFile> | undefined;

function allFiles(): Map<string, PictureFile> {
  if (files) return files;
  const store = cacheStore();
  const isSound = ({ uri }: PictureFile): boolean => typeof uri === 'string';
  for (const file of soundItems(readJson(store, FIRST_RELEASE_LIST), isSound)) list({ ...file, wantedAt: 0 });
  store.remove(FIRST_RELEASE_LIST);
  const keys = store.getAllKeys().filter((key) => key.startsWith(ENTRIES));
  // A damaged entry still names its file, which is then the first to go.
  const entries = keys.map((key) => ({
    ...v.parse(entry, readJson(store, key)),
    uri: key.slice(ENTRIES.length),
  }));
  return (files = new Map(entries.map((file) => [file.uri, file])));
}

function list({ uri, ...rest }: PictureFile): void {
  cacheStore().set(ENTRIES + uri, JSON.stringify(rest));
  files?.set(uri, { uri, ...rest });
}

function discard(isUnwanted: (file: PictureFile) => boolean): void {
  for (const { accountId, key, uri } of [...allFiles().values()].filter(isUnwanted)) {
    const stored = cacheOf(accountId).get<StoredResource>(snapshotKeys.resource(key));
    // A file that could not be written is listed too, while its resource still has the one before.
    if ((stored?.value as { uri?: string } | undefined)?.uri === uri)
      cacheOf(accountId).remove(snapshotKeys.resource(key));
    deleteFile(uri);
    cacheStore().remove(ENTRIES + uri);
    files?.delete(uri);
  }
}

/** Stores a resource's picture in place of its last, under a new name, so that none is read half written. */
export function storePicture(accountId: string, key: string, bytes: Uint8Array): string {
  const others = [...allFiles().values()].filter((file) => file.accountId !== accountId || file.key !== key);
  const added = { accountId, key, uri: fileUri(randomUUID()), bytes: bytes.length, wantedAt: Date.now() };
  // Listed first: if the process dies here, no file is left that nothing would ever delete.
  list(added);
  writeFile(added.uri, bytes);

  const kept = new Set<string>();
  let total = 0;
  for (const file of [added, ...others.reverse().sort((one, other) => other.wantedAt - one.wantedAt)]) {
    total += file.bytes;
    if (kept.size < PICTURE_BOUNDS.files && total <= PICTURE_BOUNDS.bytes) kept.add(file.uri);
  }
  discard((file) => !kept.has(file.uri));
  return added.uri;
}

/** Whether the file is still there. If so, it goes among the last to be evicted. */
export function reusePicture(uri: string): boolean {
  const known = v.parse(entry, readJson(cacheStore(), ENTRIES + uri));
  const file = known.key ? { ...known, uri } : allFiles().get(uri);
  if (!file || !fileExists(uri)) return false;
  if (Math.abs(Date.now() - file.wantedAt) > HOUR) list({ ...file, wantedAt: Date.now() });
  return true;
}

/** Forgets the pictures whose files are gone, so that cards show their icons again. */
export function forgetLostPictures(): void {
  discard((file) => !fileExists(file.uri));
}

/** Call it when an account is deleted or its address or credentials change. */
export function clearPictures(accountId: string): void {
  discard((file) => file.accountId === accountId);
  Object.values(REJECTED_KEYS).forEach(cacheOf(accountId).remove);
}

/** The paths for which the server has rejected the account's token. */
export function rejectedPaths(accountId: string, where: Whereabouts): string[] {
  return soundItems<string>(cacheOf(accountId).get(REJECTED_KEYS[where]), (path) => typeof path === 'string');
}

export function noteRejectedPath(accountId: string, where: Whereabouts, path: string): void {
  cacheOf(accountId).set(REJECTED_KEYS[where], [...rejectedPaths(accountId, where), path]);
}
