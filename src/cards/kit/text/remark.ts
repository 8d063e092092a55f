import type { Block } from '@/cards/core/row';
import type { Theme } from '@/scene/theme';
import { padded } from '../layout/block';
import { CARD_INSET } from '../layout/block-card';
import { textBlock } from './text-block';

/** Says why a card that is so wide has nothing to list. */
export function remark(theme: Theme, content: string, width: number): Block {
  const lines = textBlock(content, { size: 14, color: theme.secondaryText }, width - 2 * CARD_INSET, 3);
  return padded(lines, { left: CARD_INSET, right: CARD_INSET, top: 8, bottom: 8 });
}
