import type { Row } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import { BADGE_SIZE } from '@/cards/kit/entities/state-badge';
import { fitsTwoLines, nameLines } from '@/cards/kit/text/name-lines';
import { BODY_LINE } from '@/cards/kit/text/text-block';
import type { Control } from '@/entities/actions';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { ROW_GAP, ROW_HEIGHT } from './row';

/** What stands at the end of a row: a value, or controls. */
export interface RowEnd {
  width: number;
  /** It can be drawn this narrow. With less room it takes a line of its own. */
  leastWidth?: number;
  height?: number;
  /** It has tap areas, which the row's own keeps clear of. */
  hasControls?: boolean;
  /** What a screen reader says after the row's name. */
  spoken?: string;
  draw(area: Rect): SceneNode[];
}

export interface RowParts {
  badge?: (area: Rect) => SceneNode[];
  name: string;
  nameColor?: Color;
  secondary?: string;
  end?: RowEnd;
  /** What a tap on the rest of the row does. */
  control?: Control;
}

const NAME_GAP = 16;
const END_GAP = 8;
/** The name keeps this much of the room beside the icon, or all that it needs if that is less. */
const LEAST_NAME_WIDTH = 64;
/** In a narrower row the icon and the name move up to the card's edge. */
const NARROW_ROW = 220;
/** A control this wide would leave too little of a long name to tell its row from the next. */
const WIDE_CONTROL = 110;
const TAP_OVERHANG = 8;

/** An icon, a name over an optional second line, and an end. */
export function rowLayout(theme: Theme, parts: RowParts): Row {
  const { badge, name, secondary, end, control } = parts;
  const nameStyle: TextStyle = { size: 14, color: parts.nameColor ?? theme.text };
  const nameWidth = textWidth(name, nameStyle);
  const wordsWidth = Math.max(nameWidth, textWidth(secondary ?? '', nameStyle));
  const nameFits = (room: number): boolean =>
    nameWidth <= room || (!secondary && fitsTwoLines(name, nameStyle, room));
  return (width) => {
    const [badgeLeft, left] = width < NARROW_ROW ? [-8, BADGE_SIZE - 8] : [0, BADGE_SIZE + NAME_GAP];
    const beside = end
      ? widthBeside(
          end,
          width - left - END_GAP,
          Math.min(wordsWidth, LEAST_NAME_WIDTH, width * 0.3),
          nameFits,
        )
      : 0;
    const isBelow = end !== undefined && beside === 0 && end.width > 0;
    const indent = (end?.width ?? 0) <= width - left ? left : 0;
    // A value that has no room beside the name takes the place of the second line.
    const isSecondLine =
      isBelow && !secondary && !end.hasControls && end.height === BODY_LINE && indent === left;
    const textHeight = BODY_LINE * (secondary || isSecondLine ? 2 : 1);
    const lineHeight = Math.max(ROW_HEIGHT, textHeight, (!isBelow && end?.height) || 0);
    const endArea = isBelow
      ? rect(indent, isSecondLine ? BODY_LINE : lineHeight, width - indent, end.height ?? ROW_HEIGHT)
      : rect(width - beside, 0, beside, lineHeight);
    const height = endArea.y + endArea.height;

    const line = (at: number): Rect =>
      rect(
        left,
        (lineHeight - textHeight) / 2 + at * BODY_LINE,
        width - left - (beside && beside + END_GAP),
        BODY_LINE,
      );
    const lines = [
      ...nameLines(line(0), name, nameStyle, secondary || isSecondLine ? BODY_LINE : ROW_HEIGHT),
      text(line(1), secondary ?? '', { size: 14, minSize: 12, color: theme.secondaryText }),
    ];
    const right = end?.hasControls && !isBelow ? endArea.x - END_GAP : width + TAP_OVERHANG;
    const bottom = end?.hasControls && isBelow ? lineHeight - ROW_GAP / 2 : height + ROW_GAP / 2;
    const reach = rect(-TAP_OVERHANG, -ROW_GAP / 2, right + TAP_OVERHANG, bottom + ROW_GAP / 2);
    const nodes = [
      ...(badge?.(rect(badgeLeft, (lineHeight - BADGE_SIZE) / 2, BADGE_SIZE, BADGE_SIZE)) ?? []),
      ...lines.filter((each) => each.text && each.width > 0),
      ...controlArea(reach, control, 8),
      ...(end && endArea.width > 0 ? end.draw(endArea) : []),
    ];
    return { width, height, nodes };
  };
}

/** The end's share of the room that it has with the name, or 0 if it needs a line of its own. */
function widthBeside(
  end: RowEnd,
  room: number,
  leastName: number,
  nameFits: (width: number) => boolean,
): number {
  const least = end.leastWidth ?? end.width;
  // A wide control has one of two widths, so that those of a list line up.
  if (end.hasControls && least >= WIDE_CONTROL)
    return [end.width, least].find((each) => nameFits(room - each)) ?? 0;
  const most = room - leastName;
  return least > most ? 0 : Math.min(end.width, most);
}
