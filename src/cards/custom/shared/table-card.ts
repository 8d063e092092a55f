import type { Card, CardContext } from '@/cards/core/card';
import type { Block } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { cardTop } from '@/cards/kit/text/card-title';
import { remark } from '@/cards/kit/text/remark';
import type { Control } from '@/entities/actions';
import { max, sum } from '@/libraries/d3-array';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import { box, rect } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';

export interface Table {
  title?: string;
  columns: { name: string; align?: TextStyle['align'] }[];
  /** A cell that names an icon shows it. */
  rows: { cells: string[]; control?: Control }[];
}

const LINE = { plain: 28, tappable: 44 };
const CELL_PADDING = 6;
const ICON = 20;
/** A widget has no room for more, and each row costs views. */
const MOST_ROWS = 60;

const isIcon = (cell: string): boolean => /^mdi:[\w-]+$/.test(cell);

/** Narrow columns get all that they need, and the wide ones share the rest. */
function fitted(wanted: number[], room: number): number[] {
  const spare = room - sum(wanted);
  if (spare >= 0) return wanted.map((each) => each + spare / wanted.length);
  const rising = [...wanted].sort((one, other) => one - other);
  const limit = max(rising, (_, at) => (room - sum(rising.slice(0, at))) / (rising.length - at)) ?? 0;
  return wanted.map((each) => Math.min(each, limit));
}

/** Striped rows under a line of headings. */
export function tableCard(context: CardContext, { title, columns, rows: all }: Table): Card {
  const { theme, locale } = context;
  const rows = all.slice(0, MOST_ROWS);
  const body: TextStyle = { size: 13, minSize: 11, color: theme.text };
  const head: TextStyle = { size: 12, minSize: 10, weight: 500, color: theme.secondaryText };
  const widthOf = (cell: string = ''): number => (isIcon(cell) ? ICON : textWidth(cell, body));
  const wanted = columns.map(
    ({ name }, at) =>
      2 * CELL_PADDING + Math.max(textWidth(name, head), ...rows.map(({ cells }) => widthOf(cells[at]))),
  );

  function line(widths: number[], row: Table['rows'][number], style: TextStyle, isStriped?: boolean): Block {
    const area = rect(0, 0, sum(widths), row.control ? LINE.tappable : LINE.plain);
    const cells = row.cells.flatMap((cell, at) => {
      const width = (widths[at] ?? 0) - 2 * CELL_PADDING + 1;
      const place = { ...area, x: sum(widths.slice(0, at)) + CELL_PADDING, width };
      if (!cell || width <= 0) return [];
      return isIcon(cell)
        ? icon({ ...place, width: ICON }, cell, theme.secondaryText, ICON)
        : text(place, cell, { ...style, align: columns[at]?.align });
    });
    const stripe = isStriped ? [box(area, { fill: theme.control, radius: 6 })] : [];
    return { ...area, nodes: [...stripe, ...cells, ...controlArea(area, row.control, 6)] };
  }

  return blockCard(context, {
    masonrySize: 2 + Math.ceil(rows.length / 2),
    body: spokenControl(context, undefined, { name: title ?? locale.t('custom.list') }),
    layOut(width) {
      const side = CARD_INSET - CELL_PADDING;
      const widths = fitted(wanted, Math.max(1, width - 2 * side));
      const names = columns.map(({ name }) => name);
      const lines = stacked([
        ...(names.some(Boolean) ? [{ ...line(widths, { cells: names }, head), keepWithNext: true }] : []),
        ...rows.map((row, at) => line(widths, row, body, at % 2 === 0)),
      ]);
      const left = all.length - rows.length;
      const note = left > 0 ? locale.t('chart.more', { number: left }) : locale.t('custom.nothingMatches');
      return padded(
        stacked([
          cardTop(theme, width, { title, overlap: 16, page: context.page }),
          padded(lines, { left: side }),
          ...(left > 0 || rows.length === 0 ? [remark(theme, note, width)] : []),
        ]),
        { bottom: 12 },
      );
    },
  });
}
