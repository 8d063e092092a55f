import type { Card, CardArea } from '@/cards/core/card';
import { CARD_GAP } from './container';
import { clamp, placeCells, rowTops, type Cell } from './placement';

const ROW_HEIGHT = 56;
const MOST_ROWS = 100;

export interface SectionGrid {
  width: number;
  /** Twelve for each column of the view that the section spans. */
  columnCount: number;
  /** Every card spans the whole width. */
  fullWidth: boolean;
}

/** Places a section's cards by their `grid_options`. */
export function placeOnGrid(cards: Card[], { width, columnCount, fullWidth }: SectionGrid): CardArea[] {
  const pitch = (width + CARD_GAP) / columnCount;
  const sized = cards.map((card) => {
    const { columns: wanted = 12, min_columns, max_columns } = card.grid ?? {};
    const columns =
      fullWidth || wanted === 'full'
        ? columnCount
        : clamp(Math.round(clamp(wanted, min_columns, max_columns)), 1, columnCount);
    const cardWidth = columns * pitch - CARD_GAP;
    const { rows, height } = heightOnGrid(card, cardWidth);
    return { card, columns, rows, width: cardWidth, height };
  });
  const cells = placeCells(sized, columnCount);
  const tops = rowTops(
    cells.map(({ row, rows }, at) => ({ row, rows, height: sized[at]?.height ?? 0 })),
    CARD_GAP,
  );
  return sized.map(({ card, width, height }, at) => {
    const { column, row } = cells[at] as Cell;
    return { card, x: column * pitch, y: tops[row] ?? 0, width, height };
  });
}

export function heightOfRows(rows: number): number {
  return rows * (ROW_HEIGHT + CARD_GAP) - CARD_GAP;
}

function heightOnGrid(card: Card, width: number): { rows: number; height: number } {
  const { rows: wanted = 'auto', min_rows, max_rows } = card.grid ?? {};
  if (wanted === 'auto') return { rows: 1, height: card.height(width) };
  const rows = clamp(clamp(wanted, min_rows, max_rows), 0.5, MOST_ROWS);
  const height = heightOfRows(rows);
  return {
    rows: Number.isInteger(rows) ? rows : 1,
    // In the frontend, a stack with too few rows runs over the cards below it.
    height: card.arrange ? Math.max(height, card.height(width)) : height,
  };
}
