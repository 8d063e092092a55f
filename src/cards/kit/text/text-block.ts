import type { Block } from '@/cards/core/row';
import { rect } from '@/scene/shapes';
import { text, wrap, type TextStyle } from '@/scene/text';
import { stacked } from '../layout/block';

/** The frontend's line height, as a multiple of the font size. */
export const LINE_SPACING = 1.6;
/** Of running text, which is 14 dp. */
export const BODY_LINE = 14 * LINE_SPACING;

/** Wrapped text. No text takes no height. */
export function textBlock(content: string, style: TextStyle, width: number, maxLines?: number): Block {
  const area = rect(0, 0, width, style.size * LINE_SPACING);
  return stacked(
    wrap(content, style, width, maxLines).map((line) => ({ ...area, nodes: [text(area, line, style)] })),
  );
}
