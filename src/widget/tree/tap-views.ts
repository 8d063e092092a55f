import type { WidgetTree } from '@/platform/widget-types';
import type { Rect, TapNode } from '@/scene/nodes';
import type { Tap } from '@/scene/tap';
import { contains, moved } from './areas';
import { frame, shapeProps } from './props';

export type ClickOf = (tap: Tap) => { clickAction: string; clickActionData: Record<string, unknown> };

/** A tap node with the part of it that can be seen, from the widget's top left. */
export interface VisibleTap {
  node: TapNode;
  area: Rect;
}

interface Nest extends VisibleTap {
  inside: Nest[];
}

/**
 * Empty frames that take the taps. Android puts a child above its parent but sorts siblings as text,
 * 10 below 2, so an area that lies in an earlier one becomes its child.
 */
export function tapViews(taps: VisibleTap[], clickOf: ClickOf): WidgetTree[] {
  const outermost: Nest[] = [];
  for (const { node, area } of taps) insert(outermost, { node, area, inside: [] });

  const view = ({ node, area, inside }: Nest, left: number, top: number): WidgetTree =>
    frame(
      Object.assign(shapeProps(moved(area, -left, -top), node.radius), clickOf(node.tap), {
        accessibilityLabel: node.label,
      }),
      inside.map((child) => view(child, area.x, area.y)),
    );
  return outermost.map((nest) => view(nest, 0, 0));
}

function insert(siblings: Nest[], nest: Nest): void {
  const parent = siblings.find((sibling) => contains(sibling.area, nest.area));
  if (parent) insert(parent.inside, nest);
  else siblings.push(nest);
}
