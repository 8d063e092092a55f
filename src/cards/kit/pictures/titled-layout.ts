import type { Card } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import type { Control } from '@/entities/actions';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { group, rect, whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { controlArea } from '../actions/control';
import { CARD_BORDER } from '../layout/block-card';
import { cardSurface } from '../layout/surface';
import { CARD_TITLE_HEIGHT, cardTitle } from '../text/card-title';

export interface Stage {
  title?: string;
  control?: Control;
  /** Width over height, at a width. */
  ratio(width: number): number;
  /** Clipped to the area, and never mirrored. */
  draw(area: Rect, hasMark?: boolean): SceneNode[];
}

/** A card that a picture or a map fills, below its title if it has one. */
export function titledLayout(
  theme: Theme,
  { title, control, ratio, draw }: Stage,
): Pick<Card, 'height' | 'draw' | 'forCell'> {
  const fullTop = title ? CARD_TITLE_HEIGHT : CARD_BORDER;
  function drawCard(size: Size): SceneNode[] {
    // In a low card the stage has the greater need of the room.
    const hasTitle = !!title && size.height >= 2 * CARD_TITLE_HEIGHT;
    const top = hasTitle ? fullTop : CARD_BORDER;
    const stage = rect(CARD_BORDER, top, size.width - 2 * CARD_BORDER, size.height - top - CARD_BORDER);
    return [
      cardSurface(size, theme),
      ...(hasTitle ? cardTitle(theme, size.width, { title }).nodes : []),
      ...controlArea(whole(size), control, theme.cardRadius),
      group(stage, draw(whole(stage)), {
        clip: Math.max(0, theme.cardRadius - CARD_BORDER),
        leftToRight: true,
      }),
    ];
  }
  const height = (width: number): number => {
    const inner = width - 2 * CARD_BORDER;
    return fullTop + inner / ratio(inner) + CARD_BORDER;
  };
  const forCell = (): CellShape => ({
    isPicture: true,
    leastHeight: (width) => (width < 120 ? Infinity : 80),
    wish: { width: 280, height: 200 },
    draw: (cell) => [
      cardSurface(cell, theme),
      ...controlArea(whole(cell), control, theme.cardRadius),
      group(whole(cell), draw(whole(cell), !!cell.corner), { clip: theme.cardRadius, leftToRight: true }),
    ],
  });
  return { height, draw: drawCard, forCell };
}
