import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { memoize, uniq } from 'es-toolkit';
import { isRecord } from '@/cards/core/fields';
import { DEMO_DASHBOARD } from '@/demo/dashboard';

// Read from the product's own code and demo, so that a new option is tried without being listed here.

const NEARBY = 200;

const SOURCES = path.join(__dirname, '../../src');

const files = readdirSync(SOURCES, { recursive: true, encoding: 'utf8' })
  .filter((name) => /^(cards|dashboard|entities).*(?<!\.test|testing)\.ts$/.test(name))
  .sort()
  .map((name) => ({
    name,
    text: readFileSync(path.join(SOURCES, name), 'utf8').replace(/^import [^;]+;/gm, ''),
  }));
const source = files.map(({ text }) => text).join('\n');

const captured = (text: string, pattern: RegExp): string[] =>
  uniq([...text.matchAll(pattern)].map((match) => match.slice(1).join('')));

/** The quoted words around each mention of an option, among which are the values that it is compared with. */
export const wordsNear = memoize((option: string): string[] => {
  if (!/^[\w-]+$/.test(option)) return [];
  const passages = [...source.matchAll(new RegExp(`\\b${option}\\b`, 'g'))].map(({ index }) =>
    source.slice(Math.max(0, index - NEARBY / 4), index + NEARBY),
  );
  return captured(passages.join('\n'), /'([a-z][\w-]*)'/g).filter((word) => word !== 'undefined');
});

/** The kind of field that the schemas declare an option as, such as `number` or `list`. */
export const declaredKinds = memoize((option: string): string[] =>
  /^\w+$/.test(option)
    ? captured(source, new RegExp(`\\b${option}: (?:(\\w+)Field|(?:optional\\()?z\\.(array|object))`, 'g'))
    : [],
);

/** The options that are declared in the files which are named after a type, or after its first word. */
export const optionsOf = memoize((type: string): string[] => {
  const stem = type.replace(/^custom:/, '').replace(/(?<!button)-card$/, '');
  const named = (part: string): typeof files => files.filter(({ name }) => name.includes(part));
  const own = named(stem).length > 0 ? named(stem) : named(stem.split('-')[0] ?? stem);
  return captured(own.map(({ text }) => text).join('\n'), /(\w+): (?:\w+Field|optional\(|z\.)/g);
});

export const attributeNames = captured(
  source,
  /Attribute\(\w+(?:\.\w+)?, '(\w+)'\)|attributes\.(\w+)|attributes\['(\w+)'\]/g,
);

export function strategyTypes(level: 'view' | 'section'): string[] {
  const table = new RegExp(`const ${level}Strategies = [^;]+`).exec(source);
  if (!table) throw new Error(`The table of ${level} strategies has moved.`);
  return captured(table[0], /\['([\w-]+)'/g);
}

/** Every object in the demo dashboard. */
export const demoRecords = recordsIn(DEMO_DASHBOARD);

export function recordsIn(value: unknown): Record<string, unknown>[] {
  if (typeof value !== 'object' || value === null) return [];
  return [...(isRecord(value) ? [value] : []), ...Object.values(value).flatMap(recordsIn)];
}
