import type { Card, RawConfig } from '@/cards/core/card';
import type { Deferral } from '@/cards/registry/resolve-card';
import { remembered } from '@/remembered';

/** All that laying a card out asks of it, with its answers by width. */
interface Measure {
  traits: Pick<Card, 'grid' | 'masonrySize' | 'keepWithNext' | 'role' | 'leastWidth'>;
  heights: Record<number, number>;
  breaks?: Record<number, number[]>;
}

/** By the card's config as JSON. Plain data, so that it can be stored. */
export type Measures = Record<string, Measure>;

export interface Measuring {
  defer: Deferral;
  measures: Measures;
  /** Something was measured that was not known. */
  hasGrown: boolean;
  /** A card that was drawn is no longer as it was measured, so the layout must be made afresh. */
  isOutdated: boolean;
}

const NOTHING: Card = { height: () => 0, draw: () => [] };

const keys = new WeakMap<RawConfig, string>();

/**
 * Lays cards out by what they measured before, and resolves only those that are drawn. So drawing one
 * page costs little more in a long view than in a short one.
 */
export function measuring(known: Measures = {}): Measuring {
  const result: Measuring = { measures: known, hasGrown: false, isOutdated: false, defer };

  function defer(...[config, resolve]: Parameters<Deferral>): Card | null {
    const key = config.cards ? undefined : remembered(keys, config, () => JSON.stringify(config));
    const measure = key === undefined ? undefined : result.measures[key];
    if (key !== undefined && measure) return standIn(key, measure, resolve);
    const card = resolve();
    if (key === undefined || !card || card.arrange || card.hasFailed || card.isConditional) return card;
    const blank = { traits: traitsOf(card), heights: {}, breaks: card.breaks && {} };
    return standIn(key, keep(key, blank), () => card);
  }

  /** Stored values are shared, so the first change copies them. */
  function keep(key: string, measure: Measure): Measure {
    if (!result.hasGrown) result.measures = { ...known };
    result.hasGrown = true;
    return (result.measures[key] = measure);
  }

  function standIn(key: string, first: Measure, resolve: () => Card | null): Card {
    const { grid, masonrySize, keepWithNext, role, leastWidth } = first.traits;
    let card: Card | undefined;
    const measure = (): Measure => result.measures[key] ?? first;
    const real = (): Card => {
      if (card) return card;
      card = resolve() ?? NOTHING;
      if (card === NOTHING || !stillHolds(first, card)) result.isOutdated = true;
      return card;
    };
    function answer<Kind extends 'heights' | 'breaks', Value>(
      kind: Kind,
      width: number,
      ask: () => Value,
    ): Value {
      const answers = measure()[kind] as Record<number, Value> | undefined;
      const value = answers?.[width] ?? ask();
      if (answers?.[width] === undefined) keep(key, { ...measure(), [kind]: { ...answers, [width]: value } });
      return value;
    }
    return {
      // Named one by one, since spreading parsed JSON is slow.
      grid,
      masonrySize,
      keepWithNext,
      role,
      leastWidth,
      drawn: 'container',
      height: (width) => answer('heights', width, () => real().height(width)),
      breaks: first.breaks && ((width) => answer('breaks', width, () => real().breaks?.(width) ?? [])),
      draw: (size) => real().draw(size),
    };
  }
  return result;
}

function traitsOf({ grid, masonrySize, keepWithNext, role, leastWidth }: Card): Measure['traits'] {
  return { grid, masonrySize, keepWithNext, role, leastWidth };
}

function stillHolds({ traits, heights, breaks = {} }: Measure, card: Card): boolean {
  const same = (one: unknown, other: unknown): boolean => JSON.stringify(one) === JSON.stringify(other);
  return (
    !card.arrange &&
    same(traits, traitsOf(card)) &&
    Object.entries(heights).every(([width, height]) => card.height(Number(width)) === height) &&
    Object.entries(breaks).every(([width, each]) => same(card.breaks?.(Number(width)), each))
  );
}
