/** Counted in cells, from 0. */
export interface Cell {
  column: number;
  row: number;
  columns: number;
  rows: number;
}

export type CellWish = Pick<Cell, 'columns' | 'rows'> & Partial<Cell>;

/**
 * Places items as a CSS grid does: those with a fixed place first, and then the rest in order. Only
 * `dense` fills an earlier hole. Unlike in CSS, an item whose place is taken is moved on.
 */
export function placeCells(wishes: CellWish[], columnCount: number, dense: boolean = false): Cell[] {
  /** Row after row. */
  const taken: boolean[] = [];
  function isFree({ column, row, columns, rows }: Cell): boolean {
    if (column + columns > columnCount) return false;
    for (let down = row; down < row + rows; down += 1) {
      for (let across = column; across < column + columns; across += 1) {
        if (taken[down * columnCount + across]) return false;
      }
    }
    return true;
  }
  function take(cell: Cell): Cell {
    while (taken.length < (cell.row + cell.rows) * columnCount) taken.push(false);
    for (let down = cell.row; down < cell.row + cell.rows; down += 1) {
      const start = down * columnCount + cell.column;
      taken.fill(true, start, start + cell.columns);
    }
    return cell;
  }

  const fixed = wishes.map(({ column, row, columns, rows }) => {
    const cell = column === undefined || row === undefined ? undefined : { column, row, columns, rows };
    return cell && isFree(cell) ? take(cell) : undefined;
  });
  let cursor = { row: 0, column: 0 };
  return wishes.map((wish, at) => {
    const known = fixed[at];
    if (known) return known;
    const columns = Math.min(wish.columns, columnCount);
    const wantedColumn =
      wish.column !== undefined && wish.column + columns <= columnCount ? wish.column : undefined;
    const cell = { row: dense ? 0 : cursor.row, column: dense ? 0 : cursor.column, columns, rows: wish.rows };
    while ((wantedColumn ?? cell.column) !== cell.column || !isFree(cell)) {
      if (cell.column + columns < columnCount) cell.column += 1;
      else [cell.row, cell.column] = [cell.row + 1, 0];
    }
    cursor = { row: cell.row, column: cell.column + columns };
    return take(cell);
  });
}

/**
 * The top of each row, and last the top of a further one. Rows are as tall as their content, and an
 * item over several shares out what they lack. An empty row takes no room.
 */
export function rowTops(items: (Pick<Cell, 'row' | 'rows'> & { height: number })[], gap: number): number[] {
  const rowCount = items.reduce((count, { row, rows }) => Math.max(count, row + rows), 0);
  const heights = new Array<number | undefined>(rowCount).fill(undefined);
  for (const { row, rows, height } of items) {
    if (rows === 1) heights[row] = clamp(height, heights[row]);
  }
  const spanning = items.filter(({ rows }) => rows > 1).sort((one, other) => one.rows - other.rows);
  for (const { row, rows, height } of spanning) {
    const spanned = heights.slice(row, row + rows);
    const present = spanned.reduce<number>((sum, each) => sum + (each ?? 0), gap * (rows - 1));
    // Rows that no shorter item has sized take all that is lacking.
    const unsized = spanned.filter((each) => each === undefined).length;
    const share = Math.max(0, height - present) / (unsized || rows);
    spanned.forEach(
      (each, at) => (heights[row + at] = each === undefined ? share : each + (unsized ? 0 : share)),
    );
  }
  const tops = [0];
  heights.forEach((height, at) => tops.push((tops[at] ?? 0) + (height === undefined ? 0 : height + gap)));
  return tops;
}

/** A limit that is left out does not apply. Where the two conflict, `most` wins. */
export function clamp(value: number, least?: number, most?: number): number {
  const raised = least !== undefined && value < least ? least : value;
  return most !== undefined && raised > most ? most : raised;
}
