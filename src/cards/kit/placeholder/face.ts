import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { tileHeader } from '../tile/tile-header';

interface Reading {
  name: string;
  state: string;
}

export interface Face {
  icon: string;
  color: Color;
  title: string;
  state?: string;
  /** Says where a tap leads. */
  hint: string;
  /** Of a card that is about several entities. */
  readings: Reading[];
}

const LEAST_ROW = { width: 130, height: 44 };
const TALLEST_ROW = 96;
const MARK_SIZE = 14;
const MARK_ROOM = MARK_SIZE + 6;
const LIST = { top: 52, line: 22, bottom: 10, side: 16, leastWidth: 160 };
const LEAST_NAME_WIDTH = 48;

export function listHeight(readingCount: number): number {
  return LIST.top + readingCount * LIST.line + LIST.bottom;
}

/** A list where readings fit, a row where the slot is wide and low, and otherwise a column down its middle. */
export function drawFace(size: Size, face: Face, theme: Theme): SceneNode[] {
  const isRow = size.width >= LEAST_ROW.width && size.height >= LEAST_ROW.height && size.height < TALLEST_ROW;
  const isList = face.readings.length > 0 && size.width >= LIST.leastWidth && size.height >= listHeight(1);
  const corner = rect(size.width - MARK_ROOM, MARK_ROOM - MARK_SIZE, MARK_SIZE, MARK_SIZE);
  const hasMark = size.width >= 64 && size.height >= LEAST_ROW.height;
  return [
    ...(isList ? asList : isRow ? asRow : asColumn)(size, face, theme),
    ...(hasMark ? [icon(corner, 'open-in-new', theme.secondaryText, MARK_SIZE)] : []),
  ];
}

function asRow({ width, height }: Size, face: Face, theme: Theme): SceneNode[] {
  const header = { ...face, disc: false, primary: face.title, secondary: face.state ?? face.hint };
  return tileHeader(rect(0, 0, width - MARK_SIZE + 2, height), header, theme, false).nodes;
}

function asList({ width, height }: Size, face: Face, theme: Theme): SceneNode[] {
  const fitting = face.readings.filter((_, at) => listHeight(at + 1) <= height);
  const lineAt = (at: number): Rect =>
    rect(LIST.side, LIST.top + at * LIST.line, width - 2 * LIST.side, LIST.line);
  return [
    ...asRow({ width, height: LIST.top + 2 }, face, theme),
    ...fitting.flatMap((reading, at) => readingLine(lineAt(at), reading, theme)),
  ];
}

function readingLine(line: Rect, { name, state }: Reading, theme: Theme): SceneNode[] {
  const style = { size: 13, minSize: 11, weight: 500, color: theme.text, align: 'right' } as const;
  const width = Math.min(textWidth(state, style) + 1, line.width - LEAST_NAME_WIDTH);
  return [
    text({ ...line, width: line.width - width - 8 }, name, { size: 13, color: theme.secondaryText }),
    text({ ...line, x: line.x + line.width - width, width }, state, style),
  ];
}

function asColumn({ width, height }: Size, face: Face, theme: Theme): SceneNode[] {
  const isNarrow = width < LEAST_ROW.width;
  const iconSize = Math.min(height >= TALLEST_ROW && !isNarrow ? 32 : 24, width, height);
  const showsIcon = width < 48 || height >= LEAST_ROW.height;
  const top = showsIcon ? iconSize + 2 : 0;
  const lineHeight = isNarrow ? 15 : 19;
  const lines = [face.title, face.state, isNarrow ? undefined : face.hint]
    .flatMap((line) => line || [])
    .slice(0, width < 48 ? 0 : Math.max(0, Math.floor((height - top - 3) / lineHeight)));
  const start = (height - top - lines.length * lineHeight) / 2;
  return [
    ...(showsIcon ? [icon(rect(0, start + 1, width, iconSize), face.icon, face.color, iconSize)] : []),
    ...lines.map((line, at) =>
      text(rect(4, start + top + at * lineHeight, width - 8, lineHeight), line, {
        size: at === 0 && !isNarrow ? 14 : 12,
        minSize: 11,
        weight: at === 0 ? 500 : 400,
        color: at === 0 ? theme.text : theme.secondaryText,
        align: 'center',
      }),
    ),
  ];
}
