import type { Rect, Size } from '@/scene/nodes';
import { rect } from '@/scene/shapes';

export const BAR_HEIGHT = 40;
const PADDING = 8;

export interface FrameAreas {
  tabs?: Rect;
  content: Rect;
  footer?: Rect;
}

/** A low widget sheds its tabs first and then its footer. */
export function frameAreas({ width, height }: Size, wantsTabs: boolean): FrameAreas {
  const tabs = wantsTabs && height >= 200 ? rect(0, 0, width, BAR_HEIGHT) : undefined;
  const footer = height >= 104 ? rect(0, height - BAR_HEIGHT, width, BAR_HEIGHT) : undefined;
  const padding = footer ? PADDING : Math.min(PADDING, Math.max(0, (height - 56) / 2));
  const top = (tabs?.height ?? 0) + padding;
  return {
    tabs,
    footer,
    content: rect(padding, top, width - 2 * padding, (footer?.y ?? height - padding) - top),
  };
}
