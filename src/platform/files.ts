import { Directory, File, Paths } from 'expo-file-system';

/** Not in the cache directory, which Android may empty under a widget that is about to be drawn. */
const folder = (): Directory => new Directory(Paths.document, 'pictures');

/** The `file://` address that a file of this name has or would have. */
export function fileUri(name: string): string {
  return new File(folder(), name).uri;
}

export function fileExists(uri: string): boolean {
  return new File(uri).exists;
}

export function writeFile(uri: string, bytes: Uint8Array): void {
  folder().create({ intermediates: true, idempotent: true });
  new File(uri).write(bytes);
}

export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
