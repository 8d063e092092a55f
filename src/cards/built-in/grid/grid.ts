import { defineCard, type Card, type CardArea, type CardKind } from '@/cards/core/card';
import { flagField, numberField } from '@/cards/core/fields';
import { chunks, inRows, mostAcross } from '@/cards/kit/layout/arrangements';
import { CARD_GAP, container, resolveAll } from '@/cards/kit/layout/container';
import { clamp } from '@/cards/kit/layout/placement';
import { stackSchema } from '@/cards/kit/layout/stack';
import { withTitle } from '@/cards/kit/layout/stack-title';
import { sumBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';

const schema = v.object({ ...stackSchema.entries, columns: numberField, square: flagField });

/** What a row of one, two or three squares counts in a masonry column. */
const SQUARE_ROW_SIZES = [5, 3, 2];

export const gridCard: CardKind = defineCard(schema, (config, context) => {
  const cards = resolveAll(config.cards, context);
  if (cards.length === 0) return null;
  const wanted = clamp(Math.round(config.columns || 3), 1, 24);

  function arrangement(width: number, leastHeight: number): CardArea[] {
    const across = context.fullWidth ? 1 : Math.min(wanted, mostAcross(cards, width));
    const rows = chunks(cards, across);
    const cellWidth = (width + CARD_GAP) / across - CARD_GAP;
    // With fewer columns than its author meant, squares would be far larger than their content.
    const side =
      config.square !== false && across === wanted
        ? Math.max(cellWidth, ...cards.map((card) => card.height(cellWidth)))
        : 0;
    const shareOfHeight = (leastHeight + CARD_GAP) / rows.length - CARD_GAP;
    const fillsHeight = rows.length === 1 || cards.every((card) => card.height(cellWidth) <= shareOfHeight);
    return inRows(rows, width, CARD_GAP, {
      across,
      leastRowHeight: Math.max(side, fillsHeight ? shareOfHeight : 0),
    });
  }
  const size = config.square === false ? sizeOfRows(cards, wanted) : sizeOfSquares(cards.length, wanted);
  const masonrySize = size + (config.title ? 1 : 0);
  return withTitle({ ...container(cards, arrangement), masonrySize }, config.title, context);
});

function sizeOfRows(cards: Card[], across: number): number {
  return sumBy(chunks(cards, across), (row) => Math.max(...row.map(({ masonrySize = 1 }) => masonrySize)));
}

/** The frontend counts a last row that is not full only in part. */
function sizeOfSquares(count: number, across: number): number {
  return Math.max(1, count / across) * (SQUARE_ROW_SIZES[across - 1] ?? 1);
}
