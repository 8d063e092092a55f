import type { Card } from '@/cards/core/card';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { group, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { controlArea } from '../actions/control';
import { cardSurface } from '../layout/surface';
import { headerHeight } from './tile-header';
import type { TileParts } from './tile-layout';

const CAPTION_LINE = 15;
const SIDE_PADDING = 10;
const TOP_PADDING = 2;
const BOTTOM_PADDING = 6;

/**
 * A tile for pages that are too low for it: a band with its header, then one for each feature. A
 * feature may have a page to itself, so the tile's name stands above it.
 */
export function tileBands(
  theme: Theme,
  parts: TileParts,
  drawHeader: (size: Size) => SceneNode[],
  pageHeight: number,
): Card {
  const { features = [], primary, body } = parts;
  const band = Math.min(pageHeight, headerHeight({ ...parts, vertical: false, wrapsSecondary: false }));
  const tops = features.map((_, at) => (at + 1) * band);
  const controlTop = TOP_PADDING + CAPTION_LINE;
  const captionStyle = { size: 11, weight: 500, color: theme.secondaryText } as const;

  function draw(size: Size): SceneNode[] {
    const line = (y: number, height: number): Rect =>
      rect(SIDE_PADDING, y, size.width - 2 * SIDE_PADDING, height);
    return [
      cardSurface(size, theme),
      ...controlArea(whole(size), body, theme.cardRadius),
      ...drawHeader({ width: size.width, height: band }),
      ...features.map((feature, at) => {
        const nodes = [
          // The header has said the name.
          { ...text(line(TOP_PADDING, CAPTION_LINE), primary, captionStyle), fullText: '' },
          ...feature(line(controlTop, band - controlTop - BOTTOM_PADDING)),
        ];
        // Clipped, so that no tap area reaches into the next page.
        return group(rect(0, tops[at] ?? 0, size.width, band), nodes, { clip: 0 });
      }),
    ];
  }
  return { height: () => band * (features.length + 1), breaks: () => tops, draw };
}
