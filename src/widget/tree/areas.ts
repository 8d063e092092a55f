import type { Rect } from '@/scene/nodes';

export { contains, intersection, isDrawable, overlaps } from '@/scene/areas';

export function rounded(dp: number): number {
  // Adding zero turns -0 into 0.
  return Math.round(dp * 100) / 100 + 0;
}

export function moved({ x, y, width, height }: Rect, right: number, down: number): Rect {
  return { x: x + right, y: y + down, width, height };
}
