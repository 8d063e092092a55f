import type { Block } from '@/cards/core/row';
import { placed, stacked } from '@/cards/kit/layout/block';
import { sum } from '@/libraries/d3-array';
import { isTag, type Element } from '@/markdown/markup';
import type { Color } from '@/scene/nodes';
import { box, rect } from '@/scene/shapes';

export interface TableDrawing {
  /** A cell's content at a width. */
  layOut(cell: Element, width: number): Block;
  /** The width of a cell's content if no line of it is broken. */
  naturalWidth(cell: Element): number;
  rule: Color;
}

interface Cell {
  element: Element;
  column: number;
  span: number;
}

const MOST_COLUMNS = 24;

function rowsOf(parent: Element): Element[] {
  return parent.children
    .filter(isTag)
    .flatMap((child) => (child.name === 'tr' ? child : child.name === 'table' ? [] : rowsOf(child)));
}

function cellsOf(row: Element): Cell[] {
  let next = 0;
  return row.children.filter(isTag).map((element) => {
    const span = Math.min(MOST_COLUMNS, Math.max(1, parseInt(element.attribs.colspan ?? '', 10) || 1));
    next += span;
    return { element, column: next - span, span };
  });
}

/** Narrow columns keep their width, and the wide ones share what is left. */
function columnWidths(wanted: number[], room: number, fill: boolean): number[] {
  if (sum(wanted) <= room) return wanted.map((each) => (fill ? (each * room) / sum(wanted) : each));
  let limit = room / wanted.length;
  for (let round = 0; round < wanted.length; round += 1) {
    const narrow = wanted.filter((each) => each <= limit);
    limit = (room - sum(narrow)) / (wanted.length - narrow.length);
  }
  return wanted.map((each) => Math.min(each, limit));
}

export function tableBlock(table: Element, width: number, drawing: TableDrawing): Block {
  const isPlain = table.attribs.role === 'presentation';
  const [side, above] = isPlain ? [2, 1] : [7.5, 4];
  const rows = rowsOf(table).map(cellsOf);
  const wanted: number[] = [];
  for (const { element, column, span } of rows.flat()) {
    const share = (drawing.naturalWidth(element) + 2 * side + 0.1) / span;
    for (let at = column; at < column + span; at += 1) wanted[at] = Math.max(wanted[at] ?? 0, share);
  }
  const widths = columnWidths(wanted, width - 1, table.attribs.width === '100%');

  function drawRow(cells: Cell[]): Block {
    const laid = cells.map(({ element, column, span }) => {
      const cellWidth = sum(widths.slice(column, column + span));
      const content = drawing.layOut(element, Math.max(1, cellWidth - 2 * side));
      return { x: sum(widths.slice(0, column)), cellWidth, content };
    });
    const height = Math.max(0, ...laid.map(({ content }) => content.height)) + 2 * above;
    const rules = [
      ...[0, height].map((y) => rect(0, y, sum(widths) + 1, 1)),
      ...[...laid.map(({ x }) => x), sum(widths)].map((x) => rect(x, 1, 1, height - 1)),
    ];
    return {
      width,
      height,
      nodes: [
        ...(isPlain ? [] : rules.map((rule) => box(rule, { fill: drawing.rule }))),
        ...laid.map(({ x, content }) => placed(content, x + side, (height - content.height) / 2)),
      ],
    };
  }
  const block = stacked(rows.filter((cells) => cells.length > 0).map(drawRow));
  return { ...block, height: block.height + 1 };
}
