import type { Rect, SceneNode } from '@/scene/nodes';
import { box, inset, rect } from '@/scene/shapes';
import { paragraph, wrap } from '@/scene/text';
import type { Theme } from '@/scene/theme';

const LINE_HEIGHT = 18;

/** At the foot of the area, in the theme's colours reversed. */
export function drawToast(area: Rect, message: string, theme: Theme): SceneNode[] {
  const style = { size: 13, color: theme.card };
  const height = wrap(message, style, area.width - 28, 2).length * LINE_HEIGHT + 20;
  const bar = rect(area.x, area.y + area.height - height, area.width, height);
  return [
    box(bar, { fill: theme.text, radius: 8 }),
    ...paragraph(inset(bar, 14, 10), message, style, LINE_HEIGHT),
  ];
}
