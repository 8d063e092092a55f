import type { Card } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import type { Control } from '@/entities/actions';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, group, inset, rect, vector, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { controlArea } from '../actions/control';
import { CARD_BORDER } from '../layout/block-card';
import { cardSurface } from '../layout/surface';
import type { PictureFace } from './picture-face';

/** A dark band over the foot of a picture. */
export interface Footer {
  height(width: number, isLow?: boolean): number;
  draw(area: Rect): SceneNode[];
}

export const ON_PICTURE = '#ffffff';
/** Dark enough for white text over a white picture. */
const BAND = '#00000090';
const SHADE_REACH = 16;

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
    return Math.max(inner / face.slotRatio(inner), footer?.height(inner) ?? 0) + 2 * CARD_BORDER;
  };
  const forCell = (): CellShape => ({
    isPicture: true,
    leastHeight: (width) => (width < 100 ? Infinity : 64),
    wish: { width: 280, height: 170 },
    draw(cell) {
      const area = whole(cell);
      const clear = cell.height - (cell.corner?.height ?? 0);
      const asked = footer?.height(cell.width, cell.height < 240) ?? 0;
      // A cell that is taller than the picture shows only its middle, so the whole must be wider.
      face.fetchWidth(Math.max(cell.width, (cell.height * 4) / 3));
      // Controls on the band must not reach under the mark.
      const band = rect(0, cell.height - Math.min(asked, clear), cell.width, Math.min(asked, clear));
      const picture = [
        ...face.draw(area, { covered: band.height, hasMark: !!cell.corner }),
        ...(footer ? [shade(band)] : []),
      ];
      return [
        group(area, picture, { clip: theme.cardRadius }),
        ...controlArea(area, control, theme.cardRadius),
        ...(footer?.draw(band) ?? []),
      ];
    },
  });
  return { grid: { crops: true }, masonrySize: 3, height, draw, forCell };
}

/** The band with a soft upper edge, so that the picture seems to go on to the foot. */
function shade(band: Rect): SceneNode {
  const { width } = band;
  const height = band.height + SHADE_REACH;
  const stops = [
    { offset: 0, color: '#00000000' },
    { offset: (SHADE_REACH + 8) / height, color: BAND },
    { offset: 1, color: BAND },
  ];
  const fill = { from: { x: 0, y: 0 }, to: { x: 0, y: height }, stops };
  return vector(rect(0, band.y - SHADE_REACH, width, height), [{ d: `M0 0H${width}V${height}H0Z`, fill }]);
}

/** A name and a state at the two ends of the band, or either alone in its middle. */
export function captionFooter(name: string | undefined, state: string | undefined): Footer | undefined {
  if (!name && !state) return undefined;
  const isNarrow = (width: number): boolean => width < 240;
  return {
    height: (width, isLow) => (isLow || isNarrow(width) ? 28 : 40),
    draw(band) {
      const style = {
        size: isNarrow(band.width) || band.height < 40 ? 12 : 15,
        weight: 500,
        color: ON_PICTURE,
      } as const;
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
