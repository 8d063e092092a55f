import { opaque } from '@/scene/color';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, inset, rect, tapArea } from '@/scene/shapes';
import { paragraph, wrap } from '@/scene/text';
import type { Theme } from '@/scene/theme';

const MOST_LINES = 3;

/** At the foot of the area, in the theme's colours reversed. A small area gets small type. */
export function drawToast(area: Rect, message: string, theme: Theme): { bar: Rect; nodes: SceneNode[] } {
  const isTight = area.width < 200 || area.height < 60;
  const [size, lineHeight, side, top] = isTight ? [11, 14, 8, 5] : [13, 18, 14, 10];
  const style = { size, color: opaque(theme.card) };
  const lines = Math.max(1, Math.min(MOST_LINES, Math.floor((area.height - 2 * top) / lineHeight)));
  const height = wrap(message, style, area.width - 2 * side, lines).length * lineHeight + 2 * top;
  const bar = rect(area.x, area.y + area.height - height, area.width, height);
  const nodes = [
    box(bar, { fill: theme.text, radius: 8 }),
    ...paragraph(inset(bar, side, top), message, style, lineHeight),
    tapArea(bar, message, { kind: 'dismiss' }, 8),
  ];
  return { bar, nodes };
}
