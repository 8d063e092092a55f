import { fittingStart, textWidth, type Font } from './measure';
import { quantityAt } from './numbers';
import type { Color, Rect, TextNode } from './nodes';

export interface TextStyle extends Font {
  color: Color;
  align?: TextNode['align'];
  italic?: boolean;
  /** The line may shrink to this size before it is shortened. A number that begins it shrinks further. */
  minSize?: number;
}

const ELLIPSIS = '…';
/** A number that would have to be smaller is left out. */
const SMALLEST_NUMBER = 6;
const DIGIT = /\p{Nd}/u;
const LETTER_OR_DIGIT = /[\p{L}\p{Nd}]/u;
/** More than any widget can show on a line or a screen reader should say for one. */
const LONGEST_LINE = 400;
/** How much wider a line's box may become. The gaps around it have that to spare. */
export const MOST_WIDENING = 8;
const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };

/** One line, centred vertically in the area and shortened with an ellipsis if it is too wide. */
export function text(area: Rect, content: string, style: TextStyle): TextNode {
  const { weight = 400, align = 'left', color, italic } = style;
  const fullText = content.slice(0, LONGEST_LINE).replace(/[\p{Cc}\u2028\u2029 ]+/gu, ' ');
  const natural = textWidth(fullText, style);
  const fits = natural <= area.width + 0.01;
  const size = fits
    ? style.size
    : Math.max(style.minSize ?? style.size, fittingSize(fullText, style, area.width));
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
  return (natural * size) / style.size <= width + 0.01 ? node : shortened(node);
}

/** A line's box, as near to the wanted width as it may grow, away from the side that it is aligned to. */
export function widened({ x, width, align }: TextNode, wanted: number): Pick<Rect, 'x' | 'width'> {
  const growth = Math.min(Math.max(0, wanted - width), MOST_WIDENING);
  return { x: x - growth * SHARE_BEFORE[align], width: width + growth };
}

function fittingSize(content: string, font: Font, width: number): number {
  return Math.floor((font.size * width * 10) / textWidth(content, font)) / 10;
}

/** Part of a number reads as another number, so each is shown whole, with its unit, or not at all. */
function shortened(node: TextNode): TextNode {
  const fullText = node.text;
  const room = node.width - textWidth(DIGIT.test(fullText) ? ` ${ELLIPSIS}` : ELLIPSIS, node);
  const cut = fittingStart(fullText, node, room).length;
  const split = quantityAt(fullText, cut);
  if (split && !LETTER_OR_DIGIT.test(fullText.slice(0, split.start))) {
    const isAll = split.end === fullText.length;
    const kept = isAll ? fullText : withEllipsis(fullText.slice(0, split.end));
    const size = Math.min(node.size, fittingSize(kept, node, node.width));
    if (size >= SMALLEST_NUMBER) return isAll ? { ...node, size } : { ...node, size, text: kept, fullText };
  }
  return { ...node, text: room < 0 ? '' : withEllipsis(fullText.slice(0, split?.start ?? cut)), fullText };
}

/** Right after a number, the ellipsis would make it look cut. */
function withEllipsis(start: string): string {
  return start.trimEnd().replace(/\p{Nd}[.,:]?$/u, '$& ') + ELLIPSIS;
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
  return space > 0 ? fitting.slice(0, space) : content.slice(0, breakAround(content, fitting.length));
}

/** Where a word that is too long for its line breaks: at the cut, or else before or after the number there. */
export function breakAround(content: string, cut: number): number {
  const split = quantityAt(content, cut);
  return split ? split.start || split.end : cut;
}

/** Wrapped lines from the top of the area, as many as its height holds. */
export function paragraph(area: Rect, content: string, style: TextStyle, lineHeight: number): TextNode[] {
  const maxLines = Math.max(1, Math.floor(area.height / lineHeight + 0.01));
  return wrap(content, style, area.width, maxLines).map((line, at) =>
    text({ ...area, y: area.y + at * lineHeight, height: lineHeight }, line, style),
  );
}
