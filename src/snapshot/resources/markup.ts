import * as v from '@/libraries/valibot';
import type { Element } from '@/markdown/markup';
import { readMarkdown } from '@/markdown/read';
import type { Home } from '../home';
import type { Resource } from '../resource';

/** Enough to tell cards apart. Two that share a key only cost each other a reading. */
const KEY_CHARACTERS = 200;

const element: v.Schema<Element> = v.object({
  name: v.string(),
  attribs: v.record(v.string(), v.string()),
  children: v.array(v.union([v.string(), v.lazy(() => element)])),
});
const reading = v.object({ source: v.string(), root: element });

type Reading = v.InferOutput<typeof reading>;

/**
 * What a card's `content` has been rendered to, read. The parsers are a quarter of all the code that a
 * refresh would evaluate, so the reading is stored, and they run only when the text has changed.
 */
export function keptMarkup(home: Home, content: string, source: string): Element {
  const name = JSON.stringify([content.length, content.slice(0, KEY_CHARACTERS)]);
  return readingOf(source, home.read(markupReading(name, source))).root;
}

export function markupReading(name: string, source: string): Resource<Reading> {
  return {
    key: `markdown/${name}`,
    request: ['markup', name, source],
    late: true,
    fetch: async ({ previous }) => readingOf(source, previous),
  };
}

function readingOf(source: string, stored: unknown): Reading {
  const known = v.parsed(reading, stored);
  return known?.source === source ? known : { source, root: readMarkdown(source) };
}
