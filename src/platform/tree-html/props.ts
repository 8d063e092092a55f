import type { WidgetTree } from '../widget-types';

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type Sides<T> = Record<'left' | 'top' | 'right' | 'bottom', T>;
export type Corners = Record<'topLeft' | 'topRight' | 'bottomRight' | 'bottomLeft', number>;

/** Where a `FrameLayout` puts a child: at its left and top margins. */
export function areaOf({ type, props }: WidgetTree): Area {
  const { left: x = 0, top: y = 0 } = (props.margin ?? {}) as Partial<Sides<number>>;
  const { width, height } = props;
  if (typeof width !== 'number' || typeof height !== 'number' || !Number.isFinite(x + y + width + height)) {
    throw new Error(`A ${type} needs its size and margins as numbers.`);
  }
  return { x, y, width, height };
}
