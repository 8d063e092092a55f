import type { Backdrop, Card, CardArea } from '@/cards/core/card';
import { columns as cellsAcross, rect } from '@/scene/shapes';
import { CARD_GAP, container, leastWidthOf } from './container';

/** Beside a neighbour that is taller than this, a card keeps its own height. */
const TALLEST_STRETCH = 320;

export interface StackStyle {
  gap?: number;
  backdrop?: Backdrop;
}

export function stacked(cards: Card[], width: number, gap: number = CARD_GAP): CardArea[] {
  let y = 0;
  return cards.map((card) => {
    const area = { card, x: 0, y, width, height: card.height(width) };
    y += area.height + gap;
    return area;
  });
}

export function column(cards: Card[], { gap, backdrop }: StackStyle = {}): Card {
  return {
    ...container(cards, (width) => stacked(cards, width, gap), backdrop),
    masonrySize: sumOfSizes(cards),
  };
}

/** Side by side while each stays legible, and otherwise in rows of nearly equal length. */
export function row(cards: Card[], { gap = CARD_GAP, backdrop }: StackStyle = {}): Card {
  function arrangement(width: number, leastHeight: number): CardArea[] {
    const most = mostAcross(cards, width, gap);
    // Spacers hold places on one line. In wrapped rows they would only make holes.
    const solid = cards.length > most ? cards.filter((card) => !isSpacer(card, width)) : cards;
    if (solid.length === 0) return [];
    const rows = chunks(solid, evenLength(solid.length, most));
    return inRows(rows, width, gap, { leastRowHeight: rows.length === 1 ? leastHeight : 0 });
  }
  const sizes = cards.map((card) => card.masonrySize ?? NaN);
  return { ...container(cards, arrangement, backdrop), masonrySize: Math.max(...sizes) || undefined };
}

function isSpacer(card: Card, width: number): boolean {
  return leastWidthOf(card) <= 1 && !card.arrange?.(width).length;
}

export function mostAcross(cards: Card[], width: number, gap: number = CARD_GAP): number {
  const widest = cards.reduce((most, card) => Math.max(most, leastWidthOf(card)), 1);
  return Math.max(1, Math.floor((width + gap) / (widest + gap)));
}

function evenLength(count: number, most: number): number {
  return Math.ceil(count / Math.ceil(count / most));
}

export function chunks<T>(items: T[], length: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, at) =>
    items.slice(at * length, (at + 1) * length),
  );
}

/** Equal cells in each row. Without `across`, a short row's cards share its whole width. */
export function inRows(
  rows: Card[][],
  width: number,
  gap: number,
  { across, leastRowHeight = 0 }: { across?: number; leastRowHeight?: number } = {},
): CardArea[] {
  let y = 0;
  return rows.flatMap((cards) => {
    const cells = cellsAcross(rect(0, y, width, 0), across ?? cards.length, gap);
    const cellWidth = cells[0]?.width ?? width;
    const height = Math.max(leastRowHeight, ...cards.map((card) => card.height(cellWidth)));
    y += height + gap;
    return cards.map((card, at) => ({
      ...rect(cells[at]?.x ?? 0, cells[at]?.y ?? 0, cellWidth, 0),
      card,
      height: Math.max(leastRowHeight, stretched(card.height(cellWidth), height)),
    }));
  });
}

export function stretched(ownHeight: number, rowHeight: number): number {
  return rowHeight <= TALLEST_STRETCH ? rowHeight : ownHeight;
}

/** Unknown if any card's is. */
function sumOfSizes(cards: Card[]): number | undefined {
  return cards.reduce((sum, card) => sum + (card.masonrySize ?? NaN), 0) || undefined;
}
