import type { Fake } from './fake';

type Part = string | { uri: string };

const joined = (parts: Part[]): string =>
  parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');

/** The `File`, `Directory` and `Paths` classes, in memory. A directory exists while it holds a file. */
export const fileSystem: Fake = ({ device: { disk }, lifetime }) => {
  class File {
    readonly uri: string;
    constructor(...parts: Part[]) {
      this.uri = joined(parts);
    }
    get name(): string {
      return this.uri.slice(this.uri.lastIndexOf('/') + 1);
    }
    get exists(): boolean {
      return disk.files.has(this.uri);
    }
    get size(): number {
      return disk.files.get(this.uri)?.length ?? 0;
    }
    create(): void {
      this.write('');
    }
    write(content: string | Uint8Array, options?: { encoding?: 'utf8' | 'base64' }): void {
      const bytes = typeof content === 'string' ? Buffer.from(content, options?.encoding) : content;
      if (!lifetime.isAlive) return;
      disk.beforeWrite?.(this.uri, bytes);
      disk.files.set(this.uri, Uint8Array.from(bytes));
    }
    bytesSync(): Uint8Array {
      const bytes = disk.files.get(this.uri);
      if (!bytes) throw new Error(`${this.uri} does not exist.`);
      return bytes;
    }
    bytes(): Promise<Uint8Array> {
      return lifetime.call(() => this.bytesSync());
    }
    delete(): void {
      if (!this.exists) throw new Error(`${this.uri} does not exist.`);
      if (lifetime.isAlive) disk.files.delete(this.uri);
    }
  }

  class Directory {
    readonly uri: string;
    constructor(...parts: Part[]) {
      this.uri = `${joined(parts)}/`;
    }
    get exists(): boolean {
      return this.contents().length > 0;
    }
    create(): void {}
    list(): (File | Directory)[] {
      const names = this.contents().map((uri) => uri.slice(this.uri.length).replace(/\/.*/, '/'));
      return [...new Set(names)].map((name) =>
        name.endsWith('/') ? new Directory(this, name) : new File(this, name),
      );
    }
    delete(): void {
      this.contents().forEach((uri) => new File(uri).delete());
    }
    private contents(): string[] {
      return [...disk.files.keys()].filter((uri) => uri.startsWith(this.uri));
    }
  }

  const Paths = { cache: new Directory('file:///app/cache'), document: new Directory('file:///app/files') };
  return { File, Directory, Paths };
};
