import { randomUUID } from 'expo-crypto';
import { LIMITS } from '@/limits';
import { deleteFile, fileExists, fileUri, writeFile } from '@/platform/files';
import { cacheOf, soundItems } from '@/storage/account-cache';
import { cacheStore, readJson } from '@/storage/store';
import { snapshotKeys, type StoredResource } from '../keys';

interface PictureFile {
  accountId: string;
  /** Of the resource that refers to it. */
  key: string;
  uri: string;
  bytes: number;
}

/** For the pictures and map tiles of all accounts together. */
export const PICTURE_BOUNDS = { files: LIMITS.pictures, bytes: 40 * 1024 * 1024 };

const INDEX_KEY = 'picture-files';
const REJECTED_KEY = 'rejected-pictures';

/** The one that was wanted longest ago comes first. */
function readIndex(): PictureFile[] {
  return soundItems<PictureFile>(readJson(cacheStore(), INDEX_KEY), ({ uri }) => typeof uri === 'string');
}

function writeIndex(index: PictureFile[]): void {
  cacheStore().set(INDEX_KEY, JSON.stringify(index));
}

function discard(isUnwanted: (file: PictureFile) => boolean): void {
  const index = readIndex();
  const unwanted = index.filter(isUnwanted);
  if (unwanted.length === 0) return;
  for (const { accountId, key, uri } of unwanted) {
    const stored = cacheOf(accountId).get<StoredResource>(snapshotKeys.resource(key));
    // A file that could not be written is listed too, while its resource still has the one before.
    if ((stored?.value as { uri?: string } | undefined)?.uri === uri)
      cacheOf(accountId).remove(snapshotKeys.resource(key));
    deleteFile(uri);
  }
  writeIndex(index.filter((file) => !unwanted.includes(file)));
}

/** Stores a resource's picture in place of its last, under a new name, so that none is read half written. */
export function storePicture(accountId: string, key: string, bytes: Uint8Array): string {
  const added = { accountId, key, uri: fileUri(randomUUID()), bytes: bytes.length };
  // Listed first: if the process dies here, no file is left that nothing would ever delete.
  const index = [...readIndex(), added];
  writeIndex(index);
  writeFile(added.uri, bytes);

  const kept = new Set<string>();
  let total = 0;
  for (const file of index.reverse()) {
    if (file !== added && file.accountId === accountId && file.key === key) continue;
    total += file.bytes;
    if (kept.size < PICTURE_BOUNDS.files && total <= PICTURE_BOUNDS.bytes) kept.add(file.uri);
  }
  discard((file) => !kept.has(file.uri));
  return added.uri;
}

/** Whether the file is still there. If so, it becomes the last to be evicted. */
export function reusePicture(uri: string): boolean {
  const index = readIndex();
  const file = index.find((each) => each.uri === uri);
  if (!file || !fileExists(uri)) return false;
  // Rewriting the index for every picture of every refresh would buy nothing while there is room.
  if (index.length > PICTURE_BOUNDS.files / 2) writeIndex([...index.filter((each) => each !== file), file]);
  return true;
}

/** Forgets the pictures whose files are gone, so that cards show their icons again. */
export function forgetLostPictures(): void {
  discard((file) => !fileExists(file.uri));
}

/** Call it when an account is deleted or its address or credentials change. */
export function clearPictures(accountId: string): void {
  discard((file) => file.accountId === accountId);
  cacheOf(accountId).remove(REJECTED_KEY);
}

/** The paths for which the server has rejected the account's token. */
export function rejectedPaths(accountId: string): string[] {
  return soundItems<string>(cacheOf(accountId).get(REJECTED_KEY), (path) => typeof path === 'string');
}

export function noteRejectedPath(accountId: string, path: string): void {
  cacheOf(accountId).set(REJECTED_KEY, [...rejectedPaths(accountId), path]);
}
