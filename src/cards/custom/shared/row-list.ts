import type { Card, CardContext } from '@/cards/core/card';
import type { Row } from '@/cards/core/row';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { cardTop } from '@/cards/kit/text/card-title';
import { remark } from '@/cards/kit/text/remark';
import { ROW_GAP } from '@/cards/rows/row';

/** Rows under a title, spaced as in an entities card. Without any, it says that nothing matches. */
export function rowListCard(context: CardContext, title: string | undefined, rows: Row[]): Card {
  const { theme, locale } = context;
  return blockCard(context, {
    masonrySize: rows.length + (title ? 2 : 0),
    layOut(width) {
      const blocks = rows.map((row) => row(Math.max(1, width - 2 * CARD_INSET)));
      const list =
        rows.length > 0
          ? padded(stacked(blocks, ROW_GAP), { left: CARD_INSET, right: CARD_INSET })
          : remark(theme, locale.t('custom.nothingMatches'), width);
      return stacked([
        cardTop(theme, width, { title, overlap: 8, page: context.page }),
        padded(list, { bottom: CARD_INSET }),
      ]);
    },
  });
}
