import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { canUseApt, findOnPath, installWithApt } from '../home-assistant/run';

/** Diagnostics as keys and not as words, and names checked although the imports have failed. */
const FLAGS = ['-proc:none', '-XDrawDiagnostics', '-XDshould-stop.ifError=FLOW', '-Xmaxerrs', '100000'];
const DIAGNOSTIC = /^(\w+\.java):\d+:\d+: compiler\.err\.([\w.]+)(?:: (?:kindname\.\w+, )?([\w.]+))?/gm;
const IMPORT = /^import (?:static )?([\w.]+);/gm;

export async function ensureJavac(): Promise<void> {
  if (!findOnPath('javac') && canUseApt()) await installWithApt('default-jdk-headless');
  if (!findOnPath('javac'))
    throw new Error('The tests need javac. Install a JDK, which needs no Android SDK.');
}

export function importsOf(source: string): string[] {
  return [...source.matchAll(IMPORT)].map(([, name = '']) => name);
}

/**
 * What javac finds wrong with these files when it has neither Android's nor React Native's classes, such as
 * `RNWidget.java: cant.resolve Intnet`. A name that its file imports is no fault, and neither is `R`.
 */
export function javaFaults(files: string[]): string[] {
  const classes = mkdtempSync(path.join(tmpdir(), 'javac-'));
  const { stderr, error } = spawnSync('javac', [...FLAGS, '-d', classes, ...files], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  rmSync(classes, { recursive: true });
  if (error) throw error;
  const imported = new Map(files.map((file) => [path.basename(file), importedNames(file)]));
  const faults = [...stderr.matchAll(DIAGNOSTIC)].flatMap(([, file = '', key = '', name = '']) => {
    const isUnresolved = /^(cant\.resolve|doesnt\.exist)/.test(key);
    if (!isUnresolved) return `${file}: ${key} ${name}`.trim();
    const names = imported.get(file);
    return names?.has(name) || names?.has(name.replace(/\..*/, '')) ? [] : `${file}: cant.resolve ${name}`;
  });
  return [...new Set(faults)].sort();
}

/** Each import's package and simple name. */
function importedNames(file: string): Set<string> {
  const imports = importsOf(readFileSync(file, 'utf8'));
  return new Set([
    'R',
    ...imports.flatMap((name) => [name.replace(/\.[A-Z].*/, ''), name.replace(/.*\./, '')]),
  ]);
}
