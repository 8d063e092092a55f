import type { BoxNode, GroupNode, Rect, SceneNode, Size, TapNode, VectorNode, VectorPath } from './nodes';
import type { Tap } from './tap';

/** A label is repeated in a tap's question, which must fit in the little data that a tap may carry. */
const LONGEST_LABEL = 400;

export function rect(x: number, y: number, width: number, height: number): Rect {
  return { x, y, width, height };
}

/** The rectangle that fills a size. */
export function whole({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function inset(area: Rect, horizontal: number, vertical: number = horizontal): Rect {
  return rect(
    area.x + horizontal,
    area.y + vertical,
    area.width - 2 * horizontal,
    area.height - 2 * vertical,
  );
}

export function centred(area: Rect, width: number, height: number = width): Rect {
  return rect(area.x + (area.width - width) / 2, area.y + (area.height - height) / 2, width, height);
}

/** Equal cells side by side. */
export function columns(area: Rect, count: number, gap: number = 0): Rect[] {
  const width = (area.width - gap * (count - 1)) / count;
  return Array.from({ length: count }, (_, at) =>
    rect(area.x + at * (width + gap), area.y, width, area.height),
  );
}

export function box(
  { x, y, width, height }: Rect,
  style: Pick<BoxNode, 'fill' | 'border' | 'radius'>,
): BoxNode {
  return { kind: 'box', x, y, width, height, ...style };
}

export function vector({ x, y, width, height }: Rect, paths: VectorPath[]): VectorNode {
  return { kind: 'vector', x, y, width, height, paths };
}

export function tapArea({ x, y, width, height }: Rect, label: string, tap: Tap, radius?: number): TapNode {
  return { kind: 'tap', x, y, width, height, label: label.slice(0, LONGEST_LABEL), tap, radius };
}

export function group(
  { x, y, width, height }: Rect,
  children: SceneNode[],
  options?: Pick<GroupNode, 'clip' | 'leftToRight' | 'card' | 'role'>,
): GroupNode {
  return { kind: 'group', x, y, width, height, children, ...options };
}
