import type { Block } from '@/cards/core/row';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { CARD_BORDER, CARD_INSET } from '../layout/block-card';

const LINE_TOP = CARD_BORDER + 12;
const LINE_HEIGHT = 44.8;
const ICON_ROOM = 56;

/** From the card's top edge to what follows the title. */
export const CARD_TITLE_HEIGHT = LINE_TOP + LINE_HEIGHT + 16;

export interface CardTitle {
  title?: string;
  icon?: string;
  /** Stands at the end of the line. */
  aside?: { width: number; draw(area: Rect): SceneNode[] };
  /** Lets the content move up into the padding below the title. */
  overlap?: number;
}

/** The large title at the top of a card that is so wide. */
export function cardTitle(theme: Theme, width: number, parts: CardTitle): Block {
  const { title, aside, overlap = 0 } = parts;
  const left = CARD_INSET + (parts.icon ? ICON_ROOM : 0);
  const right = width - CARD_INSET - (aside?.width ?? 0);
  const room = right - left - (aside ? 8 : 0);
  const line = (x: number, lineWidth: number): Rect => rect(x, LINE_TOP, lineWidth, LINE_HEIGHT);
  const style = { size: 24, minSize: 18, color: theme.text };
  return {
    width,
    height: CARD_TITLE_HEIGHT - overlap,
    keepWithNext: true,
    nodes: [
      ...(parts.icon ? [icon(line(CARD_INSET, 40), parts.icon, theme.text)] : []),
      ...(title && room > 0 ? [text(line(left, room), title, style)] : []),
      ...(aside?.draw(line(right, aside.width)) ?? []),
    ],
  };
}

/** The title, or the card's top padding where there is none. */
export function cardTop(theme: Theme, width: number, parts: CardTitle): Block {
  return parts.title || parts.icon || parts.aside
    ? cardTitle(theme, width, parts)
    : { width, height: CARD_INSET, nodes: [], keepWithNext: true };
}
