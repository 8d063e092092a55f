import type { WidgetTree } from '@/platform/widget-types';
import type { Hex, Rect } from '@/scene/nodes';
import { rounded } from './areas';

export type Props = WidgetTree['props'];

export function placeProps({ x, y, width, height }: Rect): Props {
  return {
    width: rounded(width),
    height: rounded(height),
    margin: { left: rounded(x), top: rounded(y), right: 0, bottom: 0 },
  };
}

export function shapeProps(area: Rect, radius: number | undefined): Props {
  const props = placeProps(area);
  const each = rounded(Math.min(radius ?? 0, area.width / 2, area.height / 2));
  if (each > 0) props.borderRadius = { topLeft: each, topRight: each, bottomRight: each, bottomLeft: each };
  return props;
}

export function allRound<T>(value: T): Record<string, T> {
  return { left: value, top: value, right: value, bottom: value };
}

/** `#aarrggbb`, as `Color.parseColor` reads it. */
export function androidColor(color: Hex): string {
  return `#${color.slice(7) || 'ff'}${color.slice(1, 7)}`;
}

export function frame(props: Props, children: WidgetTree[] = []): WidgetTree {
  return { type: 'FrameLayoutWidget', props, children };
}
