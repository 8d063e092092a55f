import type { Backdrop, Card, CardArea, CardContext } from '@/cards/core/card';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, group, whole } from '@/scene/shapes';

/** Between cards, in every kind of container. */
export const CARD_GAP = 8;

/** Gives cards their places in a width, measured from its top left. */
export type Arrangement = (width: number, leastHeight: number) => CardArea[];

/** The visible ones among a container's configs. */
export function resolveAll(configs: unknown, context: CardContext): Card[] {
  return Array.isArray(configs) ? configs.flatMap((config) => context.card(config) ?? []) : [];
}

export function bottomOf(areas: Rect[]): number {
  return areas.reduce((bottom, area) => Math.max(bottom, area.y + area.height), 0);
}

export function shifted(areas: CardArea[], x: number, y: number): CardArea[] {
  return x === 0 && y === 0 ? areas : areas.map((area) => ({ ...area, x: area.x + x, y: area.y + y }));
}

/** A card that consists of other cards. */
export function container(cards: Card[], arrangement: Arrangement, backdrop?: Backdrop): Card {
  const padding = backdrop?.padding ?? 0;
  // Each level of nesting asks for the height and then the places, which would double the work below it.
  const known = new Map<string, CardArea[]>();
  function arrange(width: number, leastHeight: number = 0): CardArea[] {
    const key = `${width}/${leastHeight}`;
    const natural = leastHeight > 0 ? arrange(width) : undefined;
    if (natural && leastHeight <= bottomOf(natural) + padding + 0.5) return natural;
    const areas =
      known.get(key) ??
      shifted(arrangement(Math.max(1, width - 2 * padding), leastHeight - 2 * padding), padding, padding);
    known.set(key, areas);
    return areas;
  }
  return {
    drawn: 'container',
    arrange,
    backdrop,
    leastWidth: cards.reduce((widest, card) => Math.max(widest, leastWidthOf(card)), 0),
    height: (width) => bottomOf(arrange(width)) + padding,
    draw: (size) => [
      ...(backdrop ? [backdropBox(whole(size), backdrop)] : []),
      ...arrange(size.width, size.height).map((area) => group(area, area.card.draw(area))),
    ],
  };
}

export function backdropBox(area: Rect, { fill, border, radius }: Backdrop): SceneNode {
  return box(area, { fill, border, radius });
}

const LEGIBLE_COLUMN = 20;
const LEGIBLE_LIST = 160;

/** A card that can be split is a list or a text, and needs more room than its least columns suggest. */
export function leastWidthOf({ leastWidth, grid, breaks }: Card): number {
  if (leastWidth !== undefined) return leastWidth;
  const columns = grid?.min_columns ?? (typeof grid?.columns === 'number' && grid.columns < 6 ? 2 : 4);
  return Math.max(columns * LEGIBLE_COLUMN, breaks ? LEGIBLE_LIST : 44);
}

/** The same card, with the drawing of each card at the bottom of it changed. */
export function mapLeaves(card: Card, change: (nodes: SceneNode[], size: Size) => SceneNode[]): Card {
  const { arrange } = card;
  if (!arrange) return { ...card, draw: (size) => change(card.draw(size), size) };
  const changed = (width: number, leastHeight?: number): CardArea[] =>
    arrange(width, leastHeight).map((area) => ({ ...area, card: mapLeaves(area.card, change) }));
  return { ...card, arrange: changed, draw: (size) => change(card.draw(size), size) };
}

/** A wrapper has a place of its own on the section grid, whatever the card inside it asks for. */
export function wrapped(card: Card | null): Card | null {
  return card && { ...card, grid: undefined, leastWidth: leastWidthOf(card) };
}

/** A wrapper that shows its card, or parts of it, only while a condition holds. */
export function conditionally(card: Card | null): Card | null {
  return wrapped(card && { ...card, isConditional: true });
}
