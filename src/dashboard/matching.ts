import type { RawConfig } from '@/cards/core/card';
import { digest } from '@/digest';
import type { Memo } from '@/storage/memo';
import { difference, distance, readSketch, writeSketch, type Sketch } from './sketch';

/** Things of one sort, among which one is looked for. */
export interface Lineup<Item extends { key: string }> {
  items: Item[];
  /** The config whose text is its `whole`. */
  config(item: Item): RawConfig;
  sketch(item: Item): Sketch;
  /** Whether edits could have turned the one into the other. */
  couldBecome(before: Sketch, after: Sketch): boolean;
  /** Whether the other could be taken for it, once it has its name, its place or some of its content. */
  isRival(own: Sketch, other: Sketch): boolean;
}

/** By how much the best reading of an edit must beat every other. */
const MARGIN = 0.5;
const MOST_RIVALS = 30;

export function memoOf<Item extends { key: string }>(item: Item, lineup: Lineup<Item>): Memo {
  const own = lineup.sketch(item);
  const others = lineup.items.filter(({ key }) => key !== item.key).map(lineup.sketch);
  const rivals = others
    .filter((other) => lineup.isRival(own, other))
    .map((sketch) => ({ sketch, apart: distance(own, sketch) }))
    .sort((one, other) => one.apart - other.apart);
  return {
    key: item.key,
    sketch: writeSketch(own),
    rivals: rivals.slice(0, MOST_RIVALS).map(({ sketch }) => writeSketch(sketch)),
    horizon: rivals[MOST_RIVALS]?.apart,
  };
}

/** Nearly always so, and told without a sketch of anything. */
export function untouched<Item extends { key: string }>(memo: Memo, lineup: Lineup<Item>): Item | undefined {
  const item = lineup.items.find(({ key }) => key === memo.key);
  const [whole] = readSketch(memo.sketch).whole;
  return item && digest(JSON.stringify(lineup.config(item))) === whole ? item : undefined;
}

/**
 * The remembered thing and its rivals each take the present thing that is most like them, the surest
 * first. So a look-alike that is still there is known as itself, and never stands in for one that is gone.
 */
export function match<Item extends { key: string }>(memo: Memo, lineup: Lineup<Item>): Item | undefined {
  const { items } = lineup;
  const same = untouched(memo, lineup);
  if (same) return same;

  const own = readSketch(memo.sketch);
  const rivals = memo.rivals.map(readSketch);
  const present = items.map(lineup.sketch);
  // A title that others had too proves nothing.
  const telling = rivals.some(({ title }) => title[0] === own.title[0]) ? { ...own, title: [] } : own;
  const candidates = present.filter((each) => lineup.couldBecome(telling, each));
  if (candidates.length === 0) return undefined;
  const contested = present.filter((each) => candidates.includes(each) || lineup.isRival(own, each));
  const taken = pairOff([
    ...rivals.flatMap((before) => contested.map((after) => ({ before, after }))),
    ...candidates.map((after) => ({ before: own, after })),
  ]);
  const found = taken.get(own);
  if (!found || rivals.some((rival) => isMergedInto(rival, own, taken))) return undefined;

  const spoken = new Set(taken.values());
  const otherReadings = [
    memo.horizon ?? Infinity,
    ...candidates.filter((each) => !spoken.has(each)).map((each) => distance(own, each)),
    ...rivals.map((rival) => {
      const its = taken.get(rival);
      const swap = its && candidates.includes(its) ? distance(own, its) - distance(rival, its) : 0;
      return distance(rival, found) + swap;
    }),
  ];
  // Of twins, either shows the same.
  const isUnedited = difference(own.whole, found.whole) === 0;
  const isSure = isUnedited || otherReadings.every((cost) => cost >= distance(own, found) + MARGIN);
  return isSure ? items[present.indexOf(found)] : undefined;
}

/** It has the rival's path or title, and more has happened than an exchange of names. */
function isMergedInto(rival: Sketch, own: Sketch, taken: Map<Sketch, Sketch>): boolean {
  const now = (before: Sketch): Sketch => taken.get(before) ?? before;
  const isRivals = (name: 'address' | 'title'): boolean =>
    now(own)[name].some((each) => rival[name].includes(each) && !own[name].includes(each));
  const hasChanged = (before: Sketch): boolean => difference(before.subjects, now(before).subjects) > 0;
  return (isRivals('address') || isRivals('title')) && [own, rival].some(hasChanged);
}

function pairOff(pairs: { before: Sketch; after: Sketch }[]): Map<Sketch, Sketch> {
  const taken = new Map<Sketch, Sketch>();
  const spoken = new Set<Sketch>();
  const measured = pairs.map((pair) => ({ ...pair, apart: distance(pair.before, pair.after) }));
  for (const { before, after } of measured.sort((one, other) => one.apart - other.apart)) {
    if (taken.has(before) || spoken.has(after)) continue;
    taken.set(before, after);
    spoken.add(after);
  }
  return taken;
}
