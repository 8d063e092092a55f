import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const SOURCES = [
  'app',
  'assets',
  'patches',
  'public',
  'src',
  'tools/licences',
  'tools/metro',
  'app.config.ts',
  'index.ts',
  'index.web.ts',
  'metro.config.js',
  'package.json',
  'package-lock.json',
  'tsconfig.json',
];

/** Tests, and the files that a build itself writes. */
const NOT_A_SOURCE = /(\.test\.tsx?|[\\/]notices\.js|[\\/]glyph-parts[\\/].*)$/;

function filesIn(source: string): string[] {
  if (!existsSync(source)) return [];
  if (statSync(source).isFile()) return [source];
  return readdirSync(source)
    .sort()
    .flatMap((name) => filesIn(path.join(source, name)));
}

/** Changes whenever anything that goes into a bundle does. */
export function sourceHash(root: string): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesIn(path.join(root, source)))) {
    if (!NOT_A_SOURCE.test(file)) hash.update(path.relative(root, file)).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}
