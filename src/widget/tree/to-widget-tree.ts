import { enforce } from '@/limits';
import type { WidgetPicture, WidgetTree } from '@/platform/widget-types';
import type { Rect, Scene, SceneNode } from '@/scene/nodes';
import { whole } from '@/scene/shapes';
import { intersection, isDrawable, moved, overlaps } from './areas';
import { differsByMode, leafView, paintProps } from './leaf-view';
import { frame, placeProps, shapeProps, type Props } from './props';
import { tapView, type ClickOf } from './tap-views';

/** A frame that is being filled. Both rectangles are measured from the widget's top left. */
interface Layer {
  area: Rect;
  visible: Rect;
  views: WidgetTree[];
}

/** For a scene in one mode. */
export function toWidgetTree(scene: Scene, clickOf: ClickOf): WidgetTree {
  return toWidgetPicture(scene, clickOf).light;
}

/**
 * The JSON for the library's Java. Only a group that clips becomes a view; the others add their offset.
 * There is a dark tree only if it differs, since Android encodes a picture for each.
 */
export function toWidgetPicture(scene: Scene, clickOf: ClickOf): WidgetPicture {
  const tapAreas: WidgetTree[] = [];
  const darkPaints = new Map<WidgetTree, Props | undefined>();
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
        if (overlaps(area, reach)) tapAreas.push(tapView(node, intersection(area, reach), clickOf));
      } else if (node.kind === 'group') {
        const inner: Layer = { area, visible: intersection(area, layer.visible), views: [] };
        add(node.children, area.x, area.y, inner, intersection(area, reach));
        const props = { ...shapeProps(inLayer, node.clip), overflow: 'hidden' };
        if (inner.views.length > 0) layer.views.push(frame(props, inner.views));
      } else {
        const view = leafView(node, inLayer);
        if (view) layer.views.push(view);
        if (view && differsByMode(node)) darkPaints.set(view, paintProps(node, 'dark'));
      }
    }
  }

  const root: Layer = { area: whole(scene), visible: whole(scene), views: [] };
  add(scene.nodes, 0, 0, root, root.area);
  const props = { ...placeProps(root.area), accessibilityLabel: scene.label };
  const inTheDark = (view: WidgetTree): WidgetTree => {
    if (view.children?.length) return frame(view.props, view.children.map(inTheDark));
    const paint = darkPaints.get(view);
    return paint ? { type: view.type, props: { ...view.props, ...paint }, children: [] } : view;
  };
  return {
    light: frame(props, [...root.views, ...tapAreas]),
    dark: darkPaints.size > 0 ? frame(props, [...root.views.map(inTheDark), ...tapAreas]) : null,
  };
}
