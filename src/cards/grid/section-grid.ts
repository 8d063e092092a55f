import type { Card, CardArea } from '../card';
import { CARD_GAP } from '../stack/container';
import { clamp, placeCells, rowTops } from './placement';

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
    return { card, columns, width: cardWidth, ...heightOnGrid(card, cardWidth) };
  });
  const cells = placeCells(sized, columnCount);
  const placed = sized.map((each, at) => ({ ...each, row: 0, column: 0, ...cells[at] }));
  const tops = rowTops(placed, CARD_GAP);
  return placed.map(({ card, column, row, width, height }) => ({
    card,
    x: column * pitch,
    y: tops[row] ?? 0,
    width,
    height,
  }));
}

function heightOnGrid(card: Card, width: number): { rows: number; height: number } {
  const { rows: wanted = 'auto', min_rows, max_rows } = card.grid ?? {};
  if (wanted === 'auto') return { rows: 1, height: card.height(width) };
  const rows = clamp(clamp(wanted, min_rows, max_rows), 0.5, MOST_ROWS);
  const height = rows * (ROW_HEIGHT + CARD_GAP) - CARD_GAP;
  return {
    rows: Number.isInteger(rows) ? rows : 1,
    // In the frontend, a stack with too few rows runs over the cards below it.
    height: card.arrange ? Math.max(height, card.height(width)) : height,
  };
}
