import type { Rect } from './nodes';

/** Far less than a pixel, and more than rounding to hundredths of a dp can add up to. */
const TOLERANCE = 0.05;

export function isDrawable({ x, y, width, height }: Rect): boolean {
  return width > TOLERANCE && height > TOLERANCE && Number.isFinite(x + y + width + height);
}

export function intersection(one: Rect, other: Rect): Rect {
  const x = Math.max(one.x, other.x);
  const y = Math.max(one.y, other.y);
  const width = Math.min(one.x + one.width, other.x + other.width) - x;
  const height = Math.min(one.y + one.height, other.y + other.height) - y;
  return { x, y, width, height };
}

export function overlaps(one: Rect, other: Rect): boolean {
  return isDrawable(intersection(one, other));
}

export function contains(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}
