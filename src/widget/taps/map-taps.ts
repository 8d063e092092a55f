import type { Rect, SceneNode, TapNode } from '@/scene/nodes';

/** Where a tap area lies on the canvas before mirroring. */
export interface TapPlace {
  area: Rect;
  /** It is in a group that mirroring leaves alone, so its own left and right are the canvas's reversed. */
  isReversed: boolean;
}

/** Replaces each tap area, at any depth, in drawing order. */
export function mapTaps(
  nodes: SceneNode[],
  rightToLeft: boolean,
  replace: (node: TapNode, place: TapPlace) => TapNode[],
): SceneNode[] {
  const inside = (children: SceneNode[], parent: Rect, isReversed: boolean): SceneNode[] =>
    children.flatMap((node): SceneNode[] => {
      if (node.kind !== 'tap' && node.kind !== 'group') return [node];
      const { width, height } = node;
      const x = parent.x + (isReversed ? parent.width - node.x - width : node.x);
      const area = { x, y: parent.y + node.y, width, height };
      if (node.kind === 'tap') return replace(node, { area, isReversed });
      const reverses = isReversed || (rightToLeft && node.leftToRight === true);
      return [{ ...node, children: inside(node.children, area, reverses) }];
    });
  return inside(nodes, { x: 0, y: 0, width: 0, height: 0 }, false);
}
