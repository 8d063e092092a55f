import type { Card, CardContext, CardKind, RawConfig } from '@/cards/core/card';
import { stacked } from '@/cards/kit/layout/arrangements';
import { container, resolveAll } from '@/cards/kit/layout/container';

/**
 * The card in its shape for a fitted view. The shape is taken here, before any card wraps this one, so
 * that a wrapper which locks or dims its drawing does so in a cell too.
 */
export function inCell(card: Card, kind: CardKind, config: RawConfig, context: CardContext): Card {
  const tiles = resolveAll(context.splitsLists ? kind.asTiles?.(config) : [], context);
  if (tiles.length > 0) return container(tiles, (room) => stacked(tiles, room));
  if (!card.forCell) return card;
  const { draw, ...cell } = card.forCell();
  return {
    ...card,
    height: () => cell.wish.height,
    draw,
    cell,
    grid: undefined,
    breaks: undefined,
    forCell: undefined,
  };
}
