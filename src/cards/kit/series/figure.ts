import type { Block } from '@/cards/core/row';
import { textWidth } from '@/scene/measure';
import type { Color } from '@/scene/nodes';
import { box, group, rect } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { FIGURE_CONTRAST, visibleColor } from '../entities/visible-color';

export interface Figure {
  value: string;
  unit?: string;
  color?: Color;
  size: number;
  caption?: string;
  /** Before the caption. */
  dot?: Color;
}

const CAPTION_LINE = 15;
const DOT = 7;

/** A large value with its unit on the same baseline, and a caption below. */
export function figure(theme: Theme, parts: Figure, mostWidth: number): Block {
  const { value, unit = '', caption = '', size } = parts;
  const color = parts.color ? visibleColor(theme, parts.color, FIGURE_CONTRAST) : theme.text;
  const valueStyle: TextStyle = { size, minSize: size / 2, color };
  const unitStyle: TextStyle = { size: Math.max(10, size * 0.55), color: theme.secondaryText };
  const captionStyle: TextStyle = { size: 11, color: theme.secondaryText };
  const unitWidth = unit ? Math.min(mostWidth / 2, textWidth(unit, unitStyle) + 4) : 0;
  const valueWidth = Math.min(mostWidth - unitWidth, textWidth(value, valueStyle) + 1);
  const indent = parts.dot && caption ? DOT + 4 : 0;
  const width = Math.min(
    mostWidth,
    Math.max(valueWidth + unitWidth, indent + textWidth(caption, captionStyle) + 1),
  );
  const line = size * 1.25;
  // Roboto's baseline lies about a third of its size below the middle of a line.
  const drop = (size - unitStyle.size) * 0.34;
  const quantity = [
    text(rect(0, 0, valueWidth, line), value, valueStyle),
    ...(unit ? [text(rect(valueWidth + 3, 2 * drop, unitWidth - 3, line - 2 * drop), unit, unitStyle)] : []),
  ];
  const nodes = [
    group(rect(0, 0, valueWidth + unitWidth, line), quantity, { leftToRight: true }),
    ...(indent
      ? [box(rect(0, line + (CAPTION_LINE - DOT) / 2, DOT, DOT), { fill: parts.dot, radius: DOT / 2 })]
      : []),
    ...(caption ? [text(rect(indent, line, width - indent, CAPTION_LINE), caption, captionStyle)] : []),
  ];
  return { width, height: line + (caption ? CAPTION_LINE : 0), nodes };
}
