import type { MarkRoom } from '@/dashboard/fitted/mark-room';
import type { Rect, Size } from '@/scene/nodes';
import { rect } from '@/scene/shapes';

export const BAR_HEIGHT = 40;
const PADDING = 8;
const TILE_HEIGHT = 56;
const LOWEST_WITH_TABS = 200;
export const LOWEST_WITH_FOOTER = PADDING + TILE_HEIGHT + BAR_HEIGHT;
const LOWEST_WITH_CAPTION = PADDING + TILE_HEIGHT + 18;

export interface FrameAreas {
  tabs?: Rect;
  content: Rect;
  footer?: Rect;
  /** Below the one row of a widget that is too low for a footer, if a line of text fits there. */
  caption?: Rect;
  /** Beside the content of a widget that is too low for a footer. */
  rail?: Rect;
  /** In place of all these, on chosen cards that fit one page. */
  mark?: MarkRoom;
}

/** A low widget sheds its tabs first and then its footer. */
export function frameAreas({ width, height }: Size, wantsTabs: boolean): FrameAreas {
  if (height < LOWEST_WITH_CAPTION) {
    const top = Math.max(0, (height - TILE_HEIGHT) / 2);
    const left = Math.min(PADDING, top);
    return { content: rect(left, top, width - 2 * left, height - 2 * top) };
  }
  const tabs = wantsTabs && height >= LOWEST_WITH_TABS ? rect(0, 0, width, BAR_HEIGHT) : undefined;
  const top = (tabs?.height ?? 0) + PADDING;
  const bottom = Math.max(top + TILE_HEIGHT, height - BAR_HEIGHT);
  const content = rect(PADDING, top, width - 2 * PADDING, bottom - top);
  const below = rect(0, bottom, width, height - bottom);
  return height >= LOWEST_WITH_FOOTER ? { tabs, content, footer: below } : { content, caption: below };
}

/** Two cells across have no room for a full button beside a tile. */
export function withRail({ content, caption }: FrameAreas, { width }: Size): FrameAreas {
  const railWidth = width >= 220 ? BAR_HEIGHT : 28;
  const rail = rect(width - railWidth, 0, railWidth, 2 * content.y + content.height);
  return {
    rail,
    content: { ...content, width: rail.x - content.x },
    caption: caption && { ...caption, width: rail.x },
  };
}
