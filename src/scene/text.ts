import { fittingStart, textWidth, type Font } from './measure';
import type { Color, Rect, TextNode } from './nodes';

export interface TextStyle extends Font {
  color: Color;
  align?: TextNode['align'];
  italic?: boolean;
  /** The line may shrink to this size before it is shortened. Set it for numbers, which must stay whole. */
  minSize?: number;
}

const ELLIPSIS = '…';
/** More than any widget can show on a line or a screen reader should say for one. */
const LONGEST_LINE = 400;

/** One line, centred vertically in the area and shortened with an ellipsis if it is too wide. */
export function text(area: Rect, content: string, style: TextStyle): TextNode {
  const { weight = 400, align = 'left', color, italic } = style;
  const fullText = content.slice(0, LONGEST_LINE).replace(/[\p{Cc}\u2028\u2029 ]+/gu, ' ');
  const natural = textWidth(fullText, style);
  const fittingSize = Math.floor((style.size * area.width * 10) / natural) / 10;
  const size = natural <= area.width + 0.01 ? style.size : Math.max(style.minSize ?? style.size, fittingSize);
  const { x, y, width, height } = area;
  const node: TextNode = {
    kind: 'text',
    x,
    y,
    width,
    height,
    text: fullText,
    size,
    weight,
    italic,
    color,
    align,
  };
  return (natural * size) / style.size <= width + 0.01 ? node : { ...node, text: shortened(node), fullText };
}

function shortened(node: TextNode): string {
  const room = node.width - textWidth(ELLIPSIS, node);
  return room < 0 ? '' : fittingStart(node.text, node, room).trimEnd() + ELLIPSIS;
}

/** Breaks at spaces where it can. The last allowed line keeps all that is left, for `text` to shorten. */
export function wrap(content: string, font: Font, width: number, maxLines: number = 100): string[] {
  const lines: string[] = [];
  let rest = content.trim();
  while (rest && lines.length < maxLines - 1) {
    const line = firstLine(rest, font, width);
    lines.push(line.trimEnd());
    rest = rest.slice(line.length).replace(/^ *\n?/, '');
  }
  return rest ? [...lines, rest] : lines;
}

function firstLine(content: string, font: Font, width: number): string {
  const fitting = fittingStart(content, font, width) || String.fromCodePoint(content.codePointAt(0) ?? 32);
  if (fitting.includes('\n')) return fitting.slice(0, fitting.indexOf('\n'));
  if (/^[ \n]?$/.test(content.charAt(fitting.length))) return fitting;
  const space = fitting.lastIndexOf(' ');
  return space > 0 ? fitting.slice(0, space) : fitting;
}

/** Wrapped lines from the top of the area, as many as its height holds. */
export function paragraph(area: Rect, content: string, style: TextStyle, lineHeight: number): TextNode[] {
  const maxLines = Math.max(1, Math.floor(area.height / lineHeight + 0.01));
  return wrap(content, style, area.width, maxLines).map((line, at) =>
    text({ ...area, y: area.y + at * lineHeight, height: lineHeight }, line, style),
  );
}
