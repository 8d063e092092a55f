import type { Rect, SceneNode } from '@/scene/nodes';
import { intersection, isDrawable, moved } from '../tree/areas';

export interface Shown {
  node: SceneNode;
  /** What its clips leave of it, from the widget's top left. */
  area: Rect;
}

/** The nodes other than groups that can be seen, in drawing order. */
export function shownNodes(all: SceneNode[], canvas: Rect): Shown[] {
  const shown: Shown[] = [];
  function add(nodes: SceneNode[], clip: Rect, left: number, top: number): void {
    for (const node of nodes) {
      const area = moved(node, left, top);
      const visible = node.kind === 'group' && node.clip === undefined ? clip : intersection(area, clip);
      if (node.kind === 'group') add(node.children, visible, area.x, area.y);
      else if (isDrawable(visible)) shown.push({ node, area: visible });
    }
  }
  add(all, canvas, 0, 0);
  return shown;
}

export function holdsMiddleOf(outer: Rect, { x, y, width, height }: Rect): boolean {
  const [across, down] = [x + width / 2 - outer.x, y + height / 2 - outer.y];
  return across >= 0 && across <= outer.width && down >= 0 && down <= outer.height;
}
