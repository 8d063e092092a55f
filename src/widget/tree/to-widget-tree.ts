import { enforce } from '@/limits';
import type { WidgetTree } from '@/platform/widget-types';
import type { Rect, Scene, SceneNode } from '@/scene/nodes';
import { whole } from '@/scene/shapes';
import { intersection, isDrawable, moved, overlaps } from './areas';
import { leafView } from './leaf-view';
import { frame, placeProps, radiusProps } from './props';
import { tapViews, type ClickOf, type VisibleTap } from './tap-views';

/** A frame that is being filled. Both rectangles are measured from the widget's top left. */
interface Layer {
  area: Rect;
  visible: Rect;
  views: WidgetTree[];
}

/** The JSON for the library's Java. Only a group that clips becomes a view; the others add their offset. */
export function toWidgetTree(scene: Scene, clickOf: ClickOf): WidgetTree {
  const taps: VisibleTap[] = [];
  let count = 0;

  function add(nodes: SceneNode[], left: number, top: number, layer: Layer, reach: Rect): void {
    for (const node of nodes) {
      const area = moved(node, left, top);
      if (node.kind === 'group' && node.clip === undefined) {
        // A control may overhang to be easier to hit, but never onto another card or the frame.
        const confines = node.card !== undefined || node.role === 'content';
        add(node.children, area.x, area.y, layer, confines ? intersection(area, reach) : reach);
        continue;
      }
      if (!isDrawable(area) || !overlaps(area, layer.visible)) continue;
      enforce('treeNodes', (count += 1));
      const inLayer = moved(area, -layer.area.x, -layer.area.y);
      if (node.kind === 'tap') {
        // Android would let a tap area reach beyond whatever clips it.
        if (overlaps(area, reach)) taps.push({ node, area: intersection(area, reach) });
      } else if (node.kind === 'group') {
        const inner: Layer = { area, visible: intersection(area, layer.visible), views: [] };
        add(node.children, area.x, area.y, inner, intersection(area, reach));
        const props = { ...placeProps(inLayer), ...radiusProps(area, node.clip), overflow: 'hidden' };
        if (inner.views.length > 0) layer.views.push(frame(props, inner.views));
      } else {
        const view = leafView(node, inLayer);
        if (view) layer.views.push(view);
      }
    }
  }

  const root: Layer = { area: whole(scene), visible: whole(scene), views: [] };
  add(scene.nodes, 0, 0, root, root.area);
  const props = { ...placeProps(root.area), accessibilityLabel: scene.label };
  return frame(props, [...root.views, ...tapViews(taps, clickOf)]);
}
