import { clamp, sumBy } from '@/libraries/es-toolkit';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { text, wrap, type TextStyle } from '@/scene/text';

export interface Line {
  content: string;
  style: TextStyle;
}

export interface Face {
  lines: Line[];
  /** Absent where the button has neither an icon nor a picture. */
  drawIcon?(area: Rect): SceneNode[];
  iconSize(width: number): number;
  /** The icon stands beside the text, where the button is wide enough for that. */
  beside: boolean;
}

const PADDING = 8;
const SIDE_PADDING = 4;
const LEAST_HEIGHT = 48;
const LEAST_ICON = 20;
const LARGEST_ICON_BESIDE = 40;
const LEAST_WIDTH_BESIDE = 130;
const SMALLEST_TEXT = 11;

const heightOf = (lines: Line[]): number => sumBy(lines, ({ style }) => Math.ceil(style.size * 1.3));

/** The name takes a second line where shrinking would not save it. */
function wrappedLines({ lines: [first, ...others] }: Face, width: number): Line[] {
  if (!first) return [];
  const small = { ...first.style, size: Math.min(12, first.style.size) };
  if (textWidth(first.content, small) <= width || !first.content.includes(' ')) return [first, ...others];
  return [...wrap(first.content, small, width, 2).map((content) => ({ content, style: small })), ...others];
}

function arrangement(face: Face, width: number): { isBeside: boolean; iconSize: number; column: Rect } {
  const isBeside = face.beside && !!face.drawIcon && face.lines.length > 0 && width >= LEAST_WIDTH_BESIDE;
  const largest = Math.min(width - PADDING, isBeside ? LARGEST_ICON_BESIDE : Infinity);
  const iconSize = face.drawIcon ? Math.max(0, Math.min(largest, face.iconSize(width))) : 0;
  const left = isBeside ? iconSize + 3 * PADDING : SIDE_PADDING;
  return { isBeside, iconSize, column: rect(left, 0, width - left - (isBeside ? PADDING : SIDE_PADDING), 0) };
}

export function faceHeight(face: Face, width: number): number {
  const { isBeside, iconSize, column } = arrangement(face, width);
  const words = heightOf(wrappedLines(face, column.width));
  return Math.max(LEAST_HEIGHT, 2 * PADDING + (isBeside ? Math.max(iconSize, words) : iconSize + words));
}

/** In a low slot the icon shrinks first, and then the last lines go. */
export function drawFace(face: Face, { width, height }: Size): { nodes: SceneNode[]; iconArea?: Rect } {
  const { isBeside, iconSize: wanted, column } = arrangement(face, width);
  const room = height - SIDE_PADDING - (isBeside ? 0 : Math.min(wanted, LEAST_ICON));
  const unbroken = wrappedLines(face, column.width);
  const lines = (heightOf(unbroken) <= room ? unbroken : face.lines).filter(
    (_, at, all) => column.width > 0 && heightOf(all.slice(0, at + 1)) <= room,
  );
  const words = heightOf(lines);
  const free = height - PADDING - (isBeside ? 0 : words);
  const iconSize = Math.min(wanted, clamp(free, Math.min(LEAST_ICON, height), Infinity));
  const top = (height - words + (isBeside ? 0 : iconSize)) / 2;
  const iconArea = isBeside
    ? rect(1.5 * PADDING, (height - iconSize) / 2, iconSize, iconSize)
    : rect((width - iconSize) / 2, top - iconSize, iconSize, iconSize);
  const texts = lines.map((line, at) =>
    text({ ...column, y: top + heightOf(lines.slice(0, at)), height: heightOf([line]) }, line.content, {
      ...line.style,
      minSize: Math.min(SMALLEST_TEXT, line.style.size),
      align: isBeside ? 'left' : 'center',
    }),
  );
  return iconSize > 0
    ? { nodes: [...(face.drawIcon?.(iconArea) ?? []), ...texts], iconArea }
    : { nodes: texts };
}
