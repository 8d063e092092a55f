import type { Rect, Size } from '@/scene/nodes';
import { rect } from '@/scene/shapes';

export const BAR_HEIGHT = 40;
const PADDING = 8;
const TILE_HEIGHT = 56;
const LOWEST_WITH_TABS = 200;
const LOWEST_WITH_FOOTER = PADDING + TILE_HEIGHT + BAR_HEIGHT;

export interface FrameAreas {
  tabs?: Rect;
  content: Rect;
  footer?: Rect;
  /** Beside the content of a widget that is too low for a footer. */
  rail?: Rect;
}

/** A low widget sheds its tabs first and then its footer. */
export function frameAreas({ width, height }: Size, wantsTabs: boolean): FrameAreas {
  const tabs = wantsTabs && height >= LOWEST_WITH_TABS ? rect(0, 0, width, BAR_HEIGHT) : undefined;
  const footer = height >= LOWEST_WITH_FOOTER ? rect(0, height - BAR_HEIGHT, width, BAR_HEIGHT) : undefined;
  const padding = footer ? PADDING : Math.min(PADDING, Math.max(0, (height - TILE_HEIGHT) / 2));
  const top = (tabs?.height ?? 0) + padding;
  return {
    tabs,
    footer,
    content: rect(padding, top, width - 2 * padding, (footer?.y ?? height - padding) - top),
  };
}

/** Two cells across have no room for a full button beside a tile. */
export function withRail({ content }: FrameAreas, { width, height }: Size): FrameAreas {
  const railWidth = width >= 220 ? BAR_HEIGHT : 28;
  const rail = rect(width - railWidth, 0, railWidth, height);
  return { rail, content: { ...content, width: rail.x - content.x } };
}
