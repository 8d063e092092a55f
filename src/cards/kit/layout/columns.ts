import type { Card, CardArea } from '@/cards/core/card';
import { stacked } from './arrangements';
import { CARD_GAP, container, shifted } from './container';
import { clamp } from './placement';

export type ColumnFlow = 'masonry' | 'horizontal' | 'vertical';

/** A card, with the column that it asks for, counted from 1. */
export type ColumnEntry = { card: Card; column?: number } | 'break';

export interface ColumnOptions {
  flow: ColumnFlow;
  /** The least width of a column. */
  columnWidth?: number;
  mostColumns?: number;
  /** A masonry column is filled to this size before the next is begun. */
  leastSize?: number;
  fromTheRight?: boolean;
}

const WIDEST_COLUMN = 660;
/** A dashboard's width includes the margins on either side, which the widget's frame has taken. */
const MARGINS = 2 * CARD_GAP;
const MASONRY_UNIT = 50;

/** Cards in as many columns as fit. Columns that stay empty give up their room. */
export function columnLayout(entries: ColumnEntry[], options: ColumnOptions): Card {
  const { columnWidth = 300, mostColumns = 4 } = options;
  function arrangement(width: number): CardArea[] {
    const count = clamp(
      Math.floor((width + MARGINS) / Math.max(100, columnWidth)),
      1,
      Math.max(1, mostColumns),
    );
    const filled = distributed(entries, Math.floor(count), width / count, options).filter(
      (cards) => cards.length > 0,
    );
    const { left, pitch } = centredColumns(width, filled.length, CARD_GAP);
    return (options.fromTheRight ? filled.reverse() : filled).flatMap((cards, at) =>
      shifted(stacked(cards, pitch - CARD_GAP), left + at * pitch, 0),
    );
  }
  return container(
    entries.flatMap((entry) => (entry === 'break' ? [] : entry.card)),
    arrangement,
  );
}

/** Equal columns that fill the width, unless that would make them absurdly wide. */
export function centredColumns(width: number, count: number, gap: number): { left: number; pitch: number } {
  const pitch = Math.min((width + gap) / count, WIDEST_COLUMN + gap);
  return { left: (width + gap - count * pitch) / 2, pitch };
}

function distributed(entries: ColumnEntry[], count: number, width: number, options: ColumnOptions): Card[][] {
  const { flow, leastSize = 5 } = options;
  const columns = Array.from({ length: count }, () => ({ cards: [] as Card[], size: 0 }));
  const shortest = (): number => {
    const sizes = columns.map(({ size }) => size);
    const unfilled = sizes.findIndex((size) => size < leastSize);
    return unfilled >= 0 ? unfilled : sizes.indexOf(Math.min(...sizes));
  };
  let next = 0;
  for (const entry of entries) {
    if (entry === 'break') {
      next = flow === 'vertical' ? next + 1 : 0;
      continue;
    }
    const asked = entry.column === undefined ? next : Math.max(0, Math.round(entry.column) - 1);
    const at = flow === 'masonry' ? shortest() : asked % count;
    const column = columns[at];
    if (!column) continue;
    column.cards.push(entry.card);
    if (count > 1)
      column.size += entry.card.masonrySize ?? Math.ceil(entry.card.height(width) / MASONRY_UNIT);
    next = flow === 'vertical' ? at : at + 1;
  }
  return columns.map(({ cards }) => cards);
}
