import { faded } from '../color';
import { textWidth } from '../measure';
import type { Color, Rect, SceneNode } from '../nodes';
import { box, rect } from '../shapes';
import { text, type TextStyle } from '../text';
import type { Theme } from '../theme';

export const PILL_HEIGHT = 16;

/** A label that stays readable over a plot: centred on a point, and moved into the bounds if need be. */
export function pill(
  label: string,
  x: number,
  y: number,
  bounds: Rect,
  theme: Theme,
  border?: Color,
): SceneNode[] {
  const style: TextStyle = { size: 10, weight: 500, color: theme.text, align: 'center' };
  const width = Math.min(bounds.width, textWidth(label, style) + 10);
  const area = rect(
    Math.max(bounds.x, Math.min(bounds.x + bounds.width - width, x - width / 2)),
    Math.max(bounds.y, Math.min(bounds.y + bounds.height - PILL_HEIGHT, y - PILL_HEIGHT / 2)),
    width,
    PILL_HEIGHT,
  );
  return [box(area, { fill: faded(theme.card, 0.85), border, radius: 5 }), text(area, label, style)];
}
