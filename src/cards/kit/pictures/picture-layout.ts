import type { Card } from '@/cards/core/card';
import type { Control } from '@/entities/actions';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, group, inset, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { controlArea } from '../actions/control';
import { CARD_BORDER } from '../layout/block-card';
import { cardSurface } from '../layout/surface';
import type { PictureFace } from './picture-face';

/** A dark band over the foot of a picture. */
export interface Footer {
  height(width: number): number;
  draw(area: Rect): SceneNode[];
}

export const ON_PICTURE = '#ffffff';
/** Dark enough for white text over a white picture. */
const BAND = '#00000090';

export function pictureLayout(theme: Theme, face: PictureFace, control?: Control, footer?: Footer): Card {
  function draw(size: Size): SceneNode[] {
    const frame = inset(whole(size), CARD_BORDER);
    const height = Math.min(frame.height, footer?.height(frame.width) ?? 0);
    const band = rect(0, frame.height - height, frame.width, height);
    const picture = [
      ...face.draw(whole(frame), { covered: height }),
      ...(footer ? [box(band, { fill: BAND })] : []),
    ];
    return [
      cardSurface(size, theme),
      group(frame, picture, { clip: Math.max(0, theme.cardRadius - CARD_BORDER) }),
      ...controlArea(whole(size), control, theme.cardRadius),
      group(frame, footer?.draw(band) ?? []),
    ];
  }
  const height = (width: number): number => {
    const inner = width - 2 * CARD_BORDER;
    return Math.max(inner / face.ratio(inner), footer?.height(inner) ?? 0) + 2 * CARD_BORDER;
  };
  return { grid: { crops: true }, masonrySize: 3, height, draw };
}

/** A name and a state at the two ends of the band, or either alone in its middle. */
export function captionFooter(name: string | undefined, state: string | undefined): Footer | undefined {
  if (!name && !state) return undefined;
  const isNarrow = (width: number): boolean => width < 240;
  return {
    height: (width) => (isNarrow(width) ? 28 : 40),
    draw(band) {
      const style = { size: isNarrow(band.width) ? 12 : 15, weight: 500, color: ON_PICTURE } as const;
      const area = inset(band, isNarrow(band.width) ? 10 : 14, 0);
      if (!name || !state) return [text(area, name || state || '', { ...style, align: 'center' })];
      const stateWidth = Math.min(area.width / 2, textWidth(state, { size: style.size }));
      const stateArea = { ...area, x: area.x + area.width - stateWidth, width: stateWidth };
      return [
        text({ ...area, width: area.width - stateWidth - 8 }, name, style),
        text(stateArea, state, { ...style, weight: 400, minSize: 11, align: 'right' }),
      ];
    },
  };
}
