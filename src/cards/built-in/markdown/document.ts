import type { Block } from '@/cards/core/row';
import { layered, padded, stacked } from '@/cards/kit/layout/block';
import { alertBlock, isAlertType } from '@/cards/kit/text/alert';
import { BODY_LINE, textBlock } from '@/cards/kit/text/text-block';
import type { Environment } from '@/entities/environment';
import { lookUp } from '@/look-up';
import { isTag, type Element, type Markup } from '@/markdown/markup';
import { isKnownIcon } from '@/scene/icon';
import { mixed } from '@/scene/mix';
import type { SceneNode } from '@/scene/nodes';
import { box, centred, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import { walk } from '@/scene/transform';
import { lineBlock, type Run } from './lines';
import { bodyStyle, styleInside, type Style } from './style';
import { tableBlock } from './table';

/** A block and the room that it keeps above and below. Neighbours share the larger of their two. */
interface Piece extends Block {
  margin: number;
}

/** The elements that start a new line, with a browser's margins for them. */
const MARGINS: Record<string, number> = {
  p: 14, ul: 14, ol: 14, dl: 14, blockquote: 14, pre: 14, hr: 16, 'ha-alert': 4,
  h1: 18.8, h2: 16.6, h3: 16.4, h4: 18.6, h5: 19.4, h6: 21.8,
  div: 0, center: 0, table: 0, li: 0, dt: 0, dd: 0, details: 0, summary: 0, section: 0, header: 0, footer: 0,
}; // prettier-ignore

/** What these hold is not meant to be read. */
const UNREADABLE = new Set(['script', 'style', 'svg', 'iframe', 'template', 'head']);
const LIST_INDENT = 32;
const UNBOUNDED = 100_000;

/** Markdown and the HTML in it, laid out for any width. */
export function markdownDocument(env: Environment, root: Element): (width: number) => Block {
  const { theme } = env;
  const naturalWidths = new Map<Element, number>();

  function flow(container: Element, style: Style, width: number): Block {
    return joined(piecesOf(container, style, Math.max(1, width)));
  }

  function piecesOf(container: Element, blockStyle: Style, width: number): Piece[] {
    const pieces: Piece[] = [];
    let runs: Run[] = [];
    function endLines(): void {
      const lines = lineBlock(env, runs, blockStyle, width);
      if (lines.height > 0) pieces.push({ ...lines, margin: 0 });
      runs = [];
    }
    function visit(node: Markup, parent: Element, outer: Style): void {
      if (!isTag(node)) runs.push({ text: readable(node, outer), style: outer });
      if (!isTag(node) || UNREADABLE.has(node.name)) return;
      const style = styleInside(node, outer, theme);
      const margin = lookUp(MARGINS, node.name);
      if (margin === undefined) {
        runs.push(...ownRuns(node, style));
        return node.children.forEach((child) => visit(child, node, style));
      }
      endLines();
      const block = blockOf(node, parent, style, width);
      const isInnerList = /^[ou]l$/.test(node.name) && parent.name === 'li';
      if (block.height > 0)
        pieces.push({ ...block, margin: isInnerList ? 0 : Math.max(margin, block.margin ?? 0) });
    }
    container.children.forEach((node) => visit(node, container, blockStyle));
    endLines();
    return pieces;
  }

  function blockOf(element: Element, parent: Element, style: Style, width: number): Block & Partial<Piece> {
    const { name, attribs } = element;
    switch (name) {
      case 'hr':
        return { width, height: 1, nodes: [box(rect(0, 0, width, 1), { fill: theme.divider })] };
      case 'li': {
        const pieces = piecesOf(element, style, Math.max(1, width - LIST_INDENT));
        return layered(padded(joined(pieces), { left: LIST_INDENT }), listMarker(element, parent, style));
      }
      case 'blockquote': {
        const quote = padded(flow(element, style, width - 32), { left: 18, right: 14 });
        return layered(quote, [box(rect(0, 0, 4, quote.height), { fill: theme.divider })]);
      }
      case 'pre': {
        const code = padded(flow(element, style, width - 32), { top: 16, bottom: 16, left: 16, right: 16 });
        return layered(code, [box(whole(code), { fill: mixed(theme.card, theme.text, 0.04), radius: 4 })]);
      }
      case 'ha-alert': {
        const type = attribs['alert-type'];
        const tight = { ...style, spacing: 1.25 };
        return alertBlock(theme, isAlertType(type) ? type : 'info', width, (room) =>
          stacked([
            { ...textBlock(attribs.title ?? '', { ...style, weight: 700 }, room), keepWithNext: true },
            flow(element, tight, room),
          ]),
        );
      }
      case 'table':
        return table(element, { ...style, align: 'left' }, width);
      default: {
        const pieces = piecesOf(element, style, width);
        const block = joined(pieces);
        return { ...block, margin: pieces[0]?.margin, keepWithNext: /^h\d$/.test(name) };
      }
    }
  }

  function table(element: Element, style: Style, width: number): Block {
    const layOut = (cell: Element, room: number): Block => flow(cell, styleInside(cell, style, theme), room);
    function naturalWidth(cell: Element): number {
      const natural = naturalWidths.get(cell) ?? widestLine(layOut(cell, UNBOUNDED));
      naturalWidths.set(cell, natural);
      return natural;
    }
    return tableBlock(element, width, { layOut, naturalWidth, rule: mixed(theme.card, theme.text, 0.13) });
  }

  return (width) => flow(root, bodyStyle(theme), width);
}

function joined(pieces: Piece[]): Block {
  return stacked(pieces, (above, below) => Math.max(pieces[above]?.margin ?? 0, pieces[below]?.margin ?? 0));
}

function readable(content: string, { preformatted }: Style): string {
  return preformatted ? content.replace(/\t/g, '    ') : content.replace(/[ \t\r\n]+/g, ' ');
}

/** What an element shows besides its children. A picture gives way to its description. */
function ownRuns({ name, attribs }: Element, style: Style): Run[] {
  switch (name) {
    case 'br':
      return [{ text: '\n', style }];
    case 'ha-icon':
      return isKnownIcon(attribs.icon) ? [{ text: '', icon: attribs.icon, style }] : [];
    case 'input':
      return [{ text: '', icon: 'checked' in attribs ? 'checkbox-marked' : 'checkbox-blank-outline', style }];
    case 'img':
      return [attribs.alt ? { text: attribs.alt, style } : { text: '', icon: 'image-outline', style }];
    default:
      return [];
  }
}

function listMarker(item: Element, list: Element, style: Style): SceneNode[] {
  const area = rect(0, 0, LIST_INDENT - 6, BODY_LINE);
  if (item.children.some((child) => isTag(child) && child.name === 'input')) return [];
  if (list.name !== 'ol') return [box(centred({ ...area, x: 6 }, 5), { fill: style.color, radius: 2.5 })];
  const number = (parseInt(list.attribs.start ?? '', 10) || 1) + list.children.filter(isTag).indexOf(item);
  return [text(area, `${number}.`, { ...style, minSize: 10, align: 'right' })];
}

/** Lines are the only groups that set a direction. One far from the start is there by its alignment. */
function widestLine({ nodes }: Block): number {
  let widest = 0;
  walk(nodes, (node, { x, width }) => {
    if (node.kind !== 'group' || node.leftToRight === undefined) return;
    widest = Math.max(widest, width + (x < UNBOUNDED / 4 ? x : 0));
  });
  return widest;
}
