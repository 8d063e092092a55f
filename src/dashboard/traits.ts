import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { mentionedEntities } from './mentioned-entities';
import type { Traits } from './sketch';

/** Options that say which part of the home a card or strategy is about. */
const SUBJECT_KEY = /^((area|device|floor|label)(s|_id)?|navigation_path|hash)$/;
const ENTITY_IN_TEMPLATE = /(?<=['"]|states\.)[a-z_]+\.\w+/g;
/** Enough to tell one text from another. A config can hold a whole picture as text. */
const LONGEST_TEXT = 400;

const textOf = (value: unknown): string | undefined => (typeof value === 'string' ? value : undefined);

/** Every plain value in a config, with the name of the option that holds it. */
function optionsIn(config: RawConfig): [name: string, value: string][] {
  const found: [string, string][] = [];
  const unread = Object.entries(config);
  for (let next = unread.pop(); next; next = unread.pop()) {
    const [name, value] = next;
    if (Array.isArray(value)) value.forEach((item: unknown) => unread.push([name, item]));
    else if (isRecord(value)) Object.entries(value).forEach((entry) => unread.push(entry));
    else found.push([name, String(value).slice(0, LONGEST_TEXT)]);
  }
  return found;
}

/** The traits that a view, section or card has by its content alone. */
export function contentTraits(config: RawConfig): Pick<Traits, 'subjects' | 'details' | 'whole'> {
  const subjects = [...mentionedEntities(config)];
  const details = new Set<string>();
  for (const [name, value] of optionsIn(config)) {
    if (SUBJECT_KEY.test(name)) subjects.push(value);
    if (/\{[{%]|\[\[\[/.test(value)) subjects.push(...(value.match(ENTITY_IN_TEMPLATE) ?? []));
    if (name !== 'type') for (const word of value.split(/\s+/)) details.add(`${name} ${word}`);
  }
  return { subjects, details: [...details], whole: JSON.stringify(config) };
}

/** The one entity or room that a card is for. */
export function addressOf(card: RawConfig): string | undefined {
  return textOf(card.entity ?? card.camera_image ?? card.area);
}

export function cardTraits(card: RawConfig): Omit<Traits, 'place'> {
  return {
    ...contentTraits(card),
    address: addressOf(card),
    title: textOf(card.title ?? card.name ?? card.heading),
    kind: String(card.type),
  };
}

/** Tells apart things that are alike but for what stands before and after them. */
export function neighboursOf(siblings: unknown[], at: number): string[] {
  const glimpse = (config: unknown): string => JSON.stringify(config ?? null).slice(0, LONGEST_TEXT);
  return [`after ${glimpse(siblings[at - 1])}`, `before ${glimpse(siblings[at + 1])}`];
}
