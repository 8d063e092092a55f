import { inBothModes } from '@/scene/modes';
import type { BoxNode, SceneNode, Size } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';

/** Replaces the surface of each card among the nodes: a box in the cards' colour that fills its group. */
export function mapSurfaces(
  nodes: SceneNode[],
  size: Size,
  theme: Theme,
  change: (surface: BoxNode) => BoxNode[],
): SceneNode[] {
  return nodes.flatMap((node): SceneNode[] => {
    if (node.kind === 'group')
      return [{ ...node, children: mapSurfaces(node.children, node, theme, change) }];
    const fillsGroup = node.width === size.width && node.height === size.height;
    if (node.kind !== 'box' || !fillsGroup || !node.fill) return [node];
    return inBothModes(theme, [node.fill, theme.card], (fill, card) => fill === card) ? change(node) : [node];
  });
}
