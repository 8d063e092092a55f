import { lookUp } from '@/look-up';
import { remembered } from '@/remembered';
import type { RawConfig } from './card';
import { isRecord } from './fields';
import { LeftToServer } from './left-to-server';

/**
 * What the widget does with each option that a custom card's own code reads. A list is words between
 * spaces. A key that stands in none is one that the real card ignores.
 */
export interface Options {
  /** Handed to the adapter. `*` stands for all other keys, where the real card hands them on too. */
  followed?: string;
  /** Followed, with the values that the adapter knows. Any other value makes a placeholder. */
  choices?: Record<string, string>;
  /** Followed, with the options of the mapping, or of each mapping in the list, that the key holds. */
  nested?: Record<string, Options>;
  /** These change no value, text, visibility or action, and are left out. */
  style?: string;
  /** These make a placeholder, unless they are false or empty. */
  unsupported?: string;
}

/** The real card that an adapter was written against. */
export interface Upstream {
  /** Its repository on GitHub, as `owner/name`. */
  project: string;
  release: string;
  options: Options;
}

/** Home Assistant reads these from every card, whatever the card's own code does. */
const SLOT_OPTIONS = 'type grid_options layout_options view_layout';

/** Makes a custom card, row or badge of an adapter, which then sees only the options that it follows. */
export function adapt<Context, Result>(
  upstream: Upstream,
  adapter: (config: RawConfig, context: Context) => Result,
): ((config: RawConfig, context: Context) => Result) & { upstream: Upstream; takesTheme: boolean } {
  const options = { ...upstream.options, followed: `${SLOT_OPTIONS} ${upstream.options.followed ?? ''}` };
  // Schemas remember what they have parsed by the config's identity.
  const followed = new WeakMap<RawConfig, RawConfig>();
  const kind = (config: RawConfig, context: Context): Result =>
    adapter(
      remembered(followed, config, () => followedOptions(options, config)),
      context,
    );
  return Object.assign(kind, { upstream, takesTheme: true });
}

/** The config without what is not followed. Throws `LeftToServer` if it asks for what cannot be. */
export function followedOptions(options: Options, config: RawConfig): RawConfig {
  const entries = Object.entries(config).flatMap(([key, value]): [string, unknown][] => {
    const known = lookUp(options.choices ?? {}, key);
    const nested = lookUp(options.nested ?? {}, key);
    if (lists(options.unsupported, key) && isSet(value)) throw new LeftToServer();
    if (known !== undefined && !isChoice(known, value)) throw new LeftToServer();
    if (nested) return [[key, followedWithin(nested, value)]];
    const isHandedOn = lists(options.followed, '*') && !lists(options.style, key);
    return known !== undefined || lists(options.followed, key) || isHandedOn ? [[key, value]] : [];
  });
  return Object.fromEntries(entries);
}

function followedWithin(options: Options, value: unknown): unknown {
  if (Array.isArray(value)) return value.map((item) => followedWithin(options, item));
  return isRecord(value) ? followedOptions(options, value) : value;
}

export function wordsOf(list: string = ''): string[] {
  return list.split(/\s+/).filter(Boolean);
}

const wordSets = new Map<string, Set<string>>();

function lists(list: string = '', word: string): boolean {
  return remembered(wordSets, list, () => new Set(wordsOf(list))).has(word);
}

function isChoice(known: string, value: unknown): boolean {
  if (value == null || value === '') return true;
  return [value].flat().every((each) => typeof each !== 'object' && lists(known, String(each)));
}

function isSet(value: unknown): boolean {
  if (typeof value === 'object') return value !== null && Object.keys(value).length > 0;
  return value !== undefined && value !== false && value !== '';
}
