import { textWidth } from '@/scene/measure';
import type { Rect, TextNode } from '@/scene/nodes';
import { centred } from '@/scene/shapes';
import { text, wrap, type TextStyle } from '@/scene/text';

const LINE_SPACING = 1.2;
/** Chinese and Japanese have no spaces to break at. */
const BREAKS_ANYWHERE = /[\u3000-\u9fff]$/;

/** Two lines that break no word. The second keeps all that is left. */
function twoLines(name: string, style: TextStyle, width: number): string[] | undefined {
  const lines = wrap(name, style, width, 2);
  const [first = '', second] = lines;
  if (!second) return undefined;
  if (name.trim().startsWith(`${first} `) || BREAKS_ANYWHERE.test(first)) return lines;
  // The first word will be cut, and what follows it often tells the name from its neighbours'.
  return /^(\S+) (.+)$/.exec(name.trim())?.slice(1);
}

export function fitsTwoLines(name: string, style: TextStyle, width: number): boolean {
  return (twoLines(name, style, width) ?? [name]).every((line) => textWidth(line, style) <= width);
}

/**
 * A name on one line, or on two around the same middle where it would be cut and `mostHeight` allows.
 * The frontend cuts it and shows the rest on hover, which a widget cannot.
 */
export function nameLines(area: Rect, name: string, style: TextStyle, mostHeight: number): TextNode[] {
  const single = text(area, name, style);
  if (single.fullText === undefined) return [single];
  const smaller = { ...style, size: style.minSize ?? style.size };
  const hasRoom = (each: TextStyle): boolean => 2 * each.size * LINE_SPACING <= mostHeight;
  const chosen = hasRoom(style) && fitsTwoLines(name, style, area.width) ? style : smaller;
  const lines = hasRoom(chosen) ? twoLines(single.fullText, chosen, area.width) : undefined;
  if (!lines) return [single];
  const height = chosen.size * LINE_SPACING;
  const { y } = centred(area, area.width, 2 * height);
  return lines.map((line, at) => ({
    ...text({ ...area, y: y + at * height, height }, line, chosen),
    // Reports and screen readers get the name once, and whole.
    fullText: at === 0 ? single.fullText : '',
  }));
}
