import { readFileSync } from 'node:fs';
import path from 'node:path';
import { exportedBuild } from '../expo/export';

export interface MetroModule {
  /** From the project's root, such as `/src/widget/draw.ts`. */
  source: string;
  id: number;
  /** Its `__d(…)` call, minified. */
  code: string;
}

export interface MetroBundle {
  text: string;
  /** Metro's module system and polyfills. */
  prelude: string;
  modules: MetroModule[];
  /** The calls that start the app. */
  start: string;
}

/** The production Android bundle in its parts. Metro builds it only if the sources have changed. */
export async function readMetroBundle(): Promise<MetroBundle> {
  const build = await exportedBuild('android');
  const { fileMetadata } = JSON.parse(readFileSync(path.join(build, 'metadata.json'), 'utf8'));
  const file = path.join(build, fileMetadata.android.bundle);
  const text = readFileSync(file, 'utf8');
  const startAt = text.indexOf('\n__r(');
  const [prelude = '', ...codes] = text.slice(0, startAt).split(/\n(?=__d\()/);
  // The map lists the polyfills, and then the modules in the bundle's order.
  const sources: string[] = JSON.parse(readFileSync(`${file}.map`, 'utf8')).sources.slice(-codes.length);
  const modules = codes.map((code, at) => ({ source: sources[at] ?? '', id: idOf(code), code }));
  return { text, prelude, modules, start: text.slice(startAt) };
}

/** It follows the factory, which is the call's first argument. */
function idOf(code: string): number {
  return Number([...code.matchAll(/\},(\d+),[[{]/g)].at(-1)?.[1]);
}
