import type { CardKind } from '@/cards/core/card';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { Block } from '@/cards/core/row';
import { padded } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { rowKind } from './kinds';
import { createRowContext } from './resolve-row';

/** Custom rows are also used where a card is expected, as by auto-entities. */
export const loneRowCard: CardKind = (config, context) => {
  const kind = rowKind(String(config.type).trim(), context);
  if (!kind) throw new LeftToServer();
  const row = kind(config, createRowContext(context, 'state'));
  const layOut = (width: number): Block =>
    padded(row!(width - 2 * CARD_INSET, true), { left: CARD_INSET, right: CARD_INSET, top: 8, bottom: 8 });
  return row && blockCard(context, { layOut, masonrySize: 1 });
};
