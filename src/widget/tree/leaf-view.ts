import type { WidgetTree } from '@/platform/widget-types';
import { hexIn, type Mode } from '@/scene/modes';
import type { BoxNode, GroupNode, ImageNode, Rect, SceneNode, TapNode, VectorPath } from '@/scene/nodes';
import { rounded } from './areas';
import { allRound, androidColor, frame, placeProps, shapeProps, type Props } from './props';
import { isGradient, svgOf } from './svg';
import { iconView, textView } from './text-view';

export type Leaf = Exclude<SceneNode, GroupNode | TapNode>;

/** The view that draws a node at the given place in its parent. Undefined if there is nothing to see. */
export function leafView(node: Leaf, area: Rect): WidgetTree | undefined {
  const paint = paintProps(node, 'light');
  const view = paint && unpaintedView(node, area);
  if (view) Object.assign(view.props, paint);
  return view;
}

/** All that a view has of its node's colours. Undefined if it has nothing to paint. */
export function paintProps(node: Leaf, mode: Mode): Props | undefined {
  switch (node.kind) {
    case 'box': {
      const props: Props = {};
      if (node.fill) props.backgroundColor = androidColor(hexIn(mode, node.fill));
      if (node.border) props.borderColor = allRound(androidColor(hexIn(mode, node.border)));
      return node.fill || node.border ? props : undefined;
    }
    case 'text':
    case 'icon':
      return { color: androidColor(hexIn(mode, node.color)) };
    case 'image':
      return {};
    case 'vector': {
      const svgString = svgOf(node, mode);
      return svgString ? { svgString } : undefined;
    }
  }
}

export function differsByMode(node: Leaf): boolean {
  if (node.kind === 'image') return false;
  if (node.kind === 'box') return isTwoTone(node.fill) || isTwoTone(node.border);
  if (node.kind !== 'vector') return isTwoTone(node.color);
  return node.paths.some(({ fill, stroke }) => isTwoTone(fill) || isTwoTone(stroke));
}

function isTwoTone(paint: VectorPath['fill']): boolean {
  return isGradient(paint) ? paint.stops.some(({ color }) => isTwoTone(color)) : typeof paint === 'object';
}

function unpaintedView(node: Leaf, area: Rect): WidgetTree | undefined {
  switch (node.kind) {
    case 'box':
      return boxView(node, area);
    case 'text':
      return node.text.trim() && node.size >= 1 && Number.isFinite(node.size)
        ? textView(node, area)
        : undefined;
    case 'icon':
      return iconView(node, area);
    case 'image':
      // Scaling a bitmap to no pixels throws, and that would cost the whole picture.
      return area.width >= 1 && area.height >= 1 ? imageView(node, area) : undefined;
    case 'vector':
      return { type: 'SvgWidget', props: placeProps(area), children: [] };
  }
}

function boxView({ border, radius }: BoxNode, area: Rect): WidgetTree {
  const props = shapeProps(area, radius);
  if (border) props.borderWidth = allRound(1);
  return frame(props);
}

function imageView({ uri }: ImageNode, area: Rect): WidgetTree {
  const bitmap = { image: { uri }, imageWidth: rounded(area.width), imageHeight: rounded(area.height) };
  return {
    type: 'ImageWidget',
    props: { ...placeProps(area), ...bitmap, resizeMode: 'stretch' },
    children: [],
  };
}
