import type { Rect, SceneNode } from '@/scene/nodes';
import { intersection, moved, overlaps } from '../tree/areas';

export interface Shown {
  node: SceneNode;
  /** What its clips leave of it, from the widget's top left. */
  area: Rect;
}

/** The nodes other than groups that can be seen, in drawing order. */
export function shownNodes(nodes: SceneNode[], clip: Rect, left: number = 0, top: number = 0): Shown[] {
  return nodes.flatMap((node) => {
    const area = moved(node, left, top);
    if (node.kind !== 'group') return overlaps(area, clip) ? [{ node, area: intersection(area, clip) }] : [];
    return shownNodes(
      node.children,
      node.clip === undefined ? clip : intersection(area, clip),
      area.x,
      area.y,
    );
  });
}

export function holdsMiddleOf(outer: Rect, { x, y, width, height }: Rect): boolean {
  const [across, down] = [x + width / 2 - outer.x, y + height / 2 - outer.y];
  return across >= 0 && across <= outer.width && down >= 0 && down <= outer.height;
}
