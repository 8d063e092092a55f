import type { Card } from '@/cards/card';
import type { Rect } from '@/scene/nodes';

const ROW_HEIGHT = 56;
const GAP = 8;
const MOST_ROWS = 100;

interface Cell {
  card: Card;
  column: number;
  row: number;
  columns: number;
  rows: number;
  height: number;
  x: number;
  width: number;
}

function clamp(value: number, min: number = -Infinity, max: number = Infinity): number {
  return Math.min(Math.max(value, min), max);
}

/** Places cards as the frontend's CSS grid does: in order, never filling an earlier hole. */
export function placeOnGrid(
  cards: Card[],
  { width, columnCount, fullWidth }: { width: number; columnCount: number; fullWidth: boolean },
): (Rect & { card: Card })[] {
  const pitch = (width + GAP) / columnCount;
  const firstFreeRow = new Array<number>(columnCount).fill(0);
  let row = 0;
  let column = 0;
  const cells = cards.map((card): Cell => {
    const { columns: wanted = 12, rows: wantedRows = 'auto', ...limits } = card.grid ?? {};
    const columns =
      fullWidth || wanted === 'full'
        ? columnCount
        : clamp(Math.round(clamp(wanted, limits.min_columns, limits.max_columns)), 1, columnCount);
    const isFree = (): boolean => firstFreeRow.slice(column, column + columns).every((free) => free <= row);
    while (column + columns > columnCount || !isFree()) {
      if (column + columns >= columnCount) [row, column] = [row + 1, 0];
      else column += 1;
    }
    const cardWidth = columns * pitch - GAP;
    const fixedRows =
      wantedRows === 'auto'
        ? undefined
        : clamp(clamp(wantedRows, limits.min_rows, limits.max_rows), 0.5, MOST_ROWS);
    const rows = fixedRows !== undefined && Number.isInteger(fixedRows) ? fixedRows : 1;
    const height = fixedRows === undefined ? card.height(cardWidth) : fixedRows * (ROW_HEIGHT + GAP) - GAP;
    const cell = { card, column, row, columns, rows, height, x: column * pitch, width: cardWidth };
    firstFreeRow.fill(row + rows, column, column + columns);
    column += columns;
    return cell;
  });
  const tops = rowTops(cells, Math.max(...firstFreeRow));
  return cells.map(({ card, x, row, width, height }) => ({ card, x, y: tops[row] ?? 0, width, height }));
}

/** Rows are as tall as their content. A card over several rows shares out what they lack evenly. */
function rowTops(cells: Cell[], rowCount: number): number[] {
  const heights = new Array<number>(rowCount).fill(0);
  for (const { row, rows, height } of [...cells].sort((a, b) => a.rows - b.rows)) {
    const spanned = heights.slice(row, row + rows);
    const lacking = height - GAP * (rows - 1) - spanned.reduce((sum, each) => sum + each, 0);
    // Rows that no shorter card has sized take all of it.
    const empty = spanned.filter((each) => each === 0).length;
    spanned.forEach((each, at) => {
      if (lacking > 0 && (empty === 0 || each === 0)) heights[row + at] = each + lacking / (empty || rows);
    });
  }
  let top = 0;
  return heights.map((height) => (top += height + GAP) - height - GAP);
}
