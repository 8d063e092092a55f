import type { WidgetTree } from '@/platform/widget-types';
import type { BoxNode, GroupNode, ImageNode, Rect, SceneNode, TapNode } from '@/scene/nodes';
import { rounded } from './areas';
import { allRound, androidColor, frame, placeProps, radiusProps } from './props';
import { svgOf } from './svg';
import { iconView, textView } from './text-view';

/** The view that draws a node at the given place in its parent. Undefined if there is nothing to see. */
export function leafView(node: Exclude<SceneNode, GroupNode | TapNode>, area: Rect): WidgetTree | undefined {
  switch (node.kind) {
    case 'box':
      return node.fill || node.border ? boxView(node, area) : undefined;
    case 'text':
      return node.text.trim() && node.size >= 1 && Number.isFinite(node.size)
        ? textView(node, area)
        : undefined;
    case 'icon':
      return iconView(node, area);
    case 'image':
      // Scaling a bitmap to no pixels throws, and that would cost the whole picture.
      return area.width >= 1 && area.height >= 1 ? imageView(node, area) : undefined;
    case 'vector': {
      const svgString = svgOf(node);
      return svgString
        ? { type: 'SvgWidget', props: { ...placeProps(area), svgString }, children: [] }
        : undefined;
    }
  }
}

function boxView({ fill, border, radius }: BoxNode, area: Rect): WidgetTree {
  return frame({
    ...placeProps(area),
    ...radiusProps(area, radius),
    ...(fill && { backgroundColor: androidColor(fill) }),
    ...(border && { borderColor: allRound(androidColor(border)), borderWidth: allRound(1) }),
  });
}

function imageView({ uri }: ImageNode, area: Rect): WidgetTree {
  const bitmap = { image: { uri }, imageWidth: rounded(area.width), imageHeight: rounded(area.height) };
  return {
    type: 'ImageWidget',
    props: { ...placeProps(area), ...bitmap, resizeMode: 'stretch' },
    children: [],
  };
}
