// Pictures would fill a browser's local storage, so they last only as long as the page.
const objectUrls = new Map<string, string>();

const BLANK = `data:image/svg+xml,${encodeURIComponent('<svg xmlns="http://www.w3.org/2000/svg"/>')}`;

export function fileUri(name: string): string {
  return `file:///pictures/${name}`;
}

export function fileExists(uri: string): boolean {
  return objectUrls.has(uri);
}

export function writeFile(uri: string, bytes: Uint8Array): void {
  objectUrls.set(uri, URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>])));
}

export function deleteFile(uri: string): void {
  URL.revokeObjectURL(objectUrls.get(uri) ?? '');
  objectUrls.delete(uri);
}

/** An address that the page can load. As on Android, a file that is gone draws nothing. */
export function fileUrl(uri: string): string {
  return objectUrls.get(uri) ?? BLANK;
}
