import type { Card, CardArea, RawConfig } from '@/cards/core/card';
import { column, row, stretched } from '@/cards/kit/layout/arrangements';
import { CARD_GAP, container, leastWidthOf } from '@/cards/kit/layout/container';
import { clamp, placeCells, rowTops, type Cell, type CellWish } from '@/cards/kit/layout/placement';
import { columnWidths } from './tracks';

const LAST_LINE = 100;

export interface GridEntry {
  card: Card;
  /** Its `view_layout`. */
  style: RawConfig;
}

const cssText = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';

/** Cards on a CSS grid. Where that squeezes one, each row of the grid wraps as a horizontal stack does. */
export function cssGrid(entries: GridEntry[], style: RawConfig): Card {
  const names = (cssText(style['grid-template-areas']).match(/"[^"]*"|'[^']*'/g) ?? []).map((line) =>
    line.slice(1, -1).trim().split(/\s+/),
  );
  const leastCount = names[0]?.length ?? 0;

  function arrangement(width: number): CardArea[] {
    const template = cssText(style['grid-template-columns']);
    const widths = columnWidths(template, { width, gap: CARD_GAP, cardCount: entries.length, leastCount });
    const edge = (line: number): number =>
      widths.slice(0, line).reduce((sum, each) => sum + each + CARD_GAP, 0);
    const wishes = entries.map((entry) => wishOf(entry.style, names, widths.length));
    const cells = placeCells(wishes, widths.length, cssText(style['grid-auto-flow']).includes('dense'));
    const placed = entries.map(({ card }, at) => {
      const cell = cells[at] as Cell;
      const x = edge(cell.column);
      return { ...cell, card, x, width: edge(cell.column + cell.columns) - CARD_GAP - x };
    });
    const isSqueezed = placed.some((each) => each.width < Math.min(leastWidthOf(each.card), width) - 0.5);
    if (isSqueezed) return wrappedRows(placed, width);

    const measured = placed.map((each) => ({ ...each, height: each.card.height(each.width) }));
    const tops = rowTops(measured, CARD_GAP);
    return measured.map(({ card, x, width, height, row, rows }) => {
      const y = tops[row] ?? 0;
      return { card, x, y, width, height: stretched(height, (tops[row + rows] ?? 0) - CARD_GAP - y) };
    });
  }
  return container(
    entries.map(({ card }) => card),
    arrangement,
  );
}

function wrappedRows(placed: (Cell & { card: Card })[], width: number): CardArea[] {
  const inOrder = [...placed].sort((one, other) => one.row - other.row || one.column - other.column);
  const rows = [...new Set(inOrder.map((each) => each.row))]
    .map((at) => inOrder.filter((each) => each.row === at).map(({ card }) => card))
    // A gap that only held a column open has no purpose once the columns are gone.
    .map((cards) => cards.filter((card) => card.arrange?.(width).length !== 0))
    .filter((cards) => cards.length > 0);
  return column(rows.map((cards) => row(cards))).arrange?.(width) ?? [];
}

function wishOf(style: RawConfig, names: string[][], columnCount: number): CellWish {
  const area = cssText(style['grid-area']);
  const rowsNamed = names.flatMap((line, at) => (line.includes(area) ? at : []));
  const line = names[rowsNamed[0] ?? -1];
  if (line && area !== '.') {
    const first = line.indexOf(area);
    return {
      row: rowsNamed[0],
      rows: rowsNamed.length,
      column: first,
      columns: line.lastIndexOf(area) - first + 1,
    };
  }
  const [rowStart, columnStart, rowEnd, columnEnd] = area.split('/');
  const linesOf = (axis: string, start?: string, end?: string): [string, string] => {
    const [shortStart, shortEnd] = cssText(style[`grid-${axis}`]).split('/');
    return [
      cssText(style[`grid-${axis}-start`] ?? (shortStart || start)),
      cssText(style[`grid-${axis}-end`] ?? shortEnd ?? end),
    ];
  };
  const across = spanOf(...linesOf('column', columnStart, columnEnd), columnCount);
  const down = spanOf(...linesOf('row', rowStart, rowEnd), Math.max(1, names.length));
  return { column: across.start, columns: across.length, row: down.start, rows: down.length };
}

/** Each end is a line's number, which counts from the far side if it is negative, or `span` and a length. */
function spanOf(start: string, end: string, trackCount: number): { start?: number; length: number } {
  const [from, to] = [start, end].map((css) =>
    /^-?\d+$/.test(css)
      ? clamp(Number(css) > 0 ? Number(css) - 1 : trackCount + 1 + Number(css), 0, LAST_LINE)
      : undefined,
  );
  const span = clamp(Number(/span\s+(\d+)/.exec(`${start} ${end}`)?.[1] ?? 1), 1, LAST_LINE);
  if (from !== undefined && to !== undefined)
    return { start: Math.min(from, to), length: Math.abs(to - from) || 1 };
  return { start: from ?? (to === undefined ? undefined : Math.max(0, to - span)), length: span };
}
