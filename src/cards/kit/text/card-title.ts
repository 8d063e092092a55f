import type { Block } from '@/cards/core/row';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { CARD_BORDER, CARD_INSET } from '../layout/block-card';
import { isLowPage, isOneRowPage } from '../layout/page-room';

const LARGE = { top: CARD_BORDER + 12, line: 44.8, font: { size: 24, minSize: 18 } };
const COMPACT = { top: 4, line: 32, font: { size: 16, minSize: 14, weight: 500 } } as const;
const LOW_INSET = 6;
const NARROWEST_WITH_ASIDE = 180;
const ICON_ROOM = 56;

/** From the card's top edge to what follows the title. */
export const CARD_TITLE_HEIGHT = LARGE.top + LARGE.line + 16;

export interface CardTitle {
  title?: string;
  icon?: string;
  /** Stands at the end of the line. */
  aside?: { width: number; draw(area: Rect): SceneNode[] };
  /** Lets the content move up into the padding below the title. */
  overlap?: number;
  /** The room on a page, for a card that may go over several. */
  page?: Size;
}

/** The title at the top of a card that is so wide. It is large, unless the page is low. */
export function cardTitle(theme: Theme, width: number, parts: CardTitle): Block {
  const { title, aside, page, overlap = 0 } = parts;
  // A switch for the whole card gets a page of its own, if its title fits beside it.
  if (isOneRowPage(page) && (!aside || width < NARROWEST_WITH_ASIDE)) return topPadding(width, page);
  const shape = isLowPage(page) ? COMPACT : LARGE;
  const left = CARD_INSET + (parts.icon ? ICON_ROOM : 0);
  const right = width - CARD_INSET - (aside?.width ?? 0);
  const room = right - left - (aside ? 8 : 0);
  const line = (x: number, lineWidth: number): Rect => rect(x, shape.top, lineWidth, shape.line);
  return {
    width,
    height: shape === COMPACT ? COMPACT.line + 2 * COMPACT.top : CARD_TITLE_HEIGHT - overlap,
    keepWithNext: !isOneRowPage(page),
    nodes: [
      ...(parts.icon ? [icon(line(CARD_INSET, 40), parts.icon, theme.text)] : []),
      ...(title && room > 0 ? [text(line(left, room), title, { ...shape.font, color: theme.text })] : []),
      ...(aside?.draw(line(right, aside.width)) ?? []),
    ],
  };
}

/** The title, or the card's top padding where there is none. */
export function cardTop(theme: Theme, width: number, parts: CardTitle): Block {
  return parts.title || parts.icon || parts.aside
    ? cardTitle(theme, width, parts)
    : topPadding(width, parts.page);
}

function topPadding(width: number, page: Size | undefined): Block {
  return { width, height: edgeInset(page), nodes: [], keepWithNext: true };
}

/** From a card's top or bottom edge to its content. */
export function edgeInset(page: Size | undefined): number {
  return isLowPage(page) ? LOW_INSET : CARD_INSET;
}
