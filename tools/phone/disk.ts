/** The app's storage, which outlives its processes. */
export interface Disk {
  /** MMKV's values, by store and key. */
  stores: Map<string, Map<string, string>>;
  /** By `file://` address. */
  files: Map<string, Uint8Array>;
  secrets: Map<string, string>;
  /** Hears of each write to a store or a file before it happens. Throwing fails it, as a full disk does. */
  beforeWrite?: (place: string, content: string | Uint8Array) => void;
}

export function emptyDisk(): Disk {
  return { stores: new Map(), files: new Map(), secrets: new Map() };
}
