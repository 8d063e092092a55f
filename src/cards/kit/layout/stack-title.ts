import type { Card, CardContext } from '@/cards/core/card';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { isPlainText } from '../text/plain-text';
import { column } from './arrangements';

const SIDE_PADDING = 8;

/** A line above a container's cards. It is smaller than the frontend's, which takes a tile's room. */
export function titleLine({ theme }: CardContext, title: string, size: number = 20): Card {
  return {
    drawn: 'container',
    keepWithNext: true,
    masonrySize: 1,
    leastWidth: 0,
    height: () => size + 12,
    draw: ({ width, height }) => [
      text(rect(SIDE_PADDING, 4, width - 2 * SIDE_PADDING, height - 4), title, {
        size,
        minSize: 14,
        color: theme.text,
      }),
    ],
  };
}

/** As in the frontend, a title adds nothing to a stack's size in a masonry column. */
export function withTitle(card: Card, title: unknown, context: CardContext): Card {
  if (!isPlainText(title)) return card;
  return { ...column([titleLine(context, title), card]), masonrySize: card.masonrySize };
}
