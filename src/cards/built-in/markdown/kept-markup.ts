import type { Element } from '@/cards/kit/markdown/markup';
import { readMarkdown } from '@/cards/kit/markdown/read';
import * as v from '@/libraries/valibot';
import type { Home } from '@/snapshot/home';

/** Enough to tell cards apart. Two that share a key only cost each other a reading. */
const KEY_CHARACTERS = 200;

const element: v.Schema<Element> = v.object({
  name: v.string(),
  attribs: v.record(v.string(), v.string()),
  children: v.array(v.union([v.string(), v.lazy(() => element)])),
});
const reading = v.object({ source: v.string(), root: element });

/**
 * What a card's `content` has been rendered to, read. The parsers are a quarter of all the code that a
 * refresh would evaluate, so the reading is stored, and they run only when the text has changed.
 */
export function keptMarkup(home: Home, content: string, source: string): Element {
  function readingOf(stored: unknown): v.InferOutput<typeof reading> {
    const known = v.parsed(reading, stored);
    return known?.source === source ? known : { source, root: readMarkdown(source) };
  }
  const stored = home.read({
    key: `markdown/${JSON.stringify([content.length, content.slice(0, KEY_CHARACTERS)])}`,
    late: true,
    isDerived: true,
    fetch: async ({ previous }) => readingOf(previous),
  });
  return readingOf(stored).root;
}
