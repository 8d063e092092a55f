import { backdropBox, bottomOf } from '@/cards/kit/layout/container';
import { mapSurfaces } from '@/cards/kit/layout/surfaces';
import type { Rect, SceneNode } from '@/scene/nodes';
import { group, rect } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { scaled } from '@/scene/transform';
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
  const { card, width, height, slice, shrunkFrom } = item;
  if (slice) {
    const entire = rect(0, -slice.offset, width, slice.wholeHeight);
    const drawn = card.draw({ width, height: entire.height });
    // The first part keeps everything, since it stands for the card in reports.
    const near = slice.offset === 0 ? drawn : between(drawn, slice.offset, slice.offset + height);
    // Each part gets a closed outline of its own.
    const nodes = mapSurfaces(near, entire, theme, (surface) => [
      surface.height === entire.height ? { ...surface, y: slice.offset, height } : surface,
    ]);
    return group(item, [group(entire, nodes)], { clip: theme.cardRadius });
  }
  const factor = height / (shrunkFrom ?? height);
  return group(item, scaled(card.draw({ width: width / factor, height: height / factor }), factor));
}

/** How far what a group holds may reach beyond it. */
const OVERHANG = 32;

/** Without what lies well above or below, so that each page of a long card costs only its own share. */
function between(nodes: SceneNode[], top: number, bottom: number): SceneNode[] {
  return nodes
    .filter(({ y, height }) => y < bottom + OVERHANG && y + height > top - OVERHANG)
    .map((node) =>
      node.kind === 'group'
        ? { ...node, children: between(node.children, top - node.y, bottom - node.y) }
        : node,
    );
}
