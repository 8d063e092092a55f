import { backdropBox, bottomOf } from '@/cards/kit/layout/container';
import { mapSurfaces } from '@/cards/kit/layout/surfaces';
import type { Rect, SceneNode } from '@/scene/nodes';
import { group, rect } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { scaled } from '@/scene/transform';
import { drawEnlarged } from './enlarge';
import type { PageItem } from './pieces';
import { paddingOf } from './placed';

export function drawPage(items: PageItem[], theme: Theme): SceneNode[] {
  return [...new Set(items.map((item) => item.section))].map((section) => {
    const inside = items.filter((item) => item.section === section);
    const top = topOf(inside);
    const within = <Area extends Rect>(area: Area): Area => ({
      ...area,
      x: area.x - section.x,
      y: area.y - top,
    });
    const nodes = [
      ...drawBackdrops(inside).map(within),
      ...inside.map((item) => drawItem(within(item), theme)),
    ];
    return group(rect(section.x, top, section.width, bottomOf(inside) - top), nodes, { role: 'section' });
  });
}

function topOf(items: Rect[]): number {
  return items.reduce((top, item) => Math.min(top, item.y), Infinity);
}

/** Each closes around those of its cards that are on this page. */
function drawBackdrops(items: PageItem[]): SceneNode[] {
  return [...new Set(items.flatMap((item) => item.backdrops))].map((backdrop) => {
    const padded = items.flatMap((item) => {
      const depth = item.backdrops.indexOf(backdrop);
      const padding = paddingOf(item.backdrops.slice(depth));
      return depth < 0 ? [] : rect(item.x, item.y - padding, item.width, item.height + 2 * padding);
    });
    const top = topOf(padded);
    return backdropBox(rect(backdrop.x, top, backdrop.width, bottomOf(padded) - top), backdrop);
  });
}

function drawItem(item: PageItem, theme: Theme): SceneNode {
  const { card, width, height, slice, shrunkFrom, corner, scale = 1 } = item;
  const factor = height / (shrunkFrom ?? height);
  const size = { width: width / factor, height: height / factor };
  if (!slice) {
    const nodes = scaled(drawEnlarged(card, { ...size, corner }, scale * factor, false), factor);
    return group(item, item.isRepeat ? nodes.map(unmarked) : nodes);
  }
  // Its breaks hold only at its own width, so a shrunk part lies in the middle.
  const margin = (size.width - width) / 2;
  const entire = rect(margin, -slice.offset, width, slice.wholeHeight);
  const drawn = drawEnlarged(card, { width, height: entire.height }, scale, true);
  const part = between(drawn, slice.offset, slice.offset + size.height, slice.offset === 0);
  // Each part gets a closed outline of its own.
  const nodes = mapSurfaces(part, entire, theme, (surface) => [
    surface.height === entire.height ? { ...surface, ...size, x: -margin, y: slice.offset } : surface,
  ]);
  return group(item, scaled([group(entire, nodes)], factor), { clip: theme.cardRadius * factor });
}

/** So that reports count the card once. */
function unmarked(node: SceneNode): SceneNode {
  return node.kind === 'group' ? { ...node, card: undefined, children: node.children.map(unmarked) } : node;
}

/** How far what a group holds may reach beyond it. */
const OVERHANG = 32;
/** Less of a tap area than this is the fringe of a control on another page. */
const LEAST_TAP = 20;

/**
 * Without what lies well above or below, so that each page of a long card costs only its own share. The
 * first part keeps all but tap areas, since it stands for the card in reports.
 */
function between(nodes: SceneNode[], top: number, bottom: number, isFirst: boolean): SceneNode[] {
  return nodes
    .filter(({ kind, y, height }) =>
      kind === 'tap'
        ? Math.min(y + height, bottom) - Math.max(y, top) >= Math.min(LEAST_TAP, height * 0.9)
        : isFirst || (y < bottom + OVERHANG && y + height > top - OVERHANG),
    )
    .map((node) =>
      node.kind === 'group'
        ? { ...node, children: between(node.children, top - node.y, bottom - node.y, isFirst) }
        : node,
    );
}
