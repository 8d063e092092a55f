import type { Block } from '@/cards/core/row';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { linesOf, lineWidth, stacked } from './block';

/** Something on a line, which is drawn once its width is settled. */
export interface FlowItem extends Size {
  /** It takes a share of the line's spare room. */
  grows?: boolean;
  draw(area: Rect): SceneNode[];
}

export interface FlowStyle {
  gap: number;
  /** As CSS names it: `center`, `end`, `justify` or `space-between`. Anything else is the start. */
  alignment?: string;
}

/** Items that are known to fit, each in the middle of the area's height. */
export function flowLine(area: Rect, items: FlowItem[], { gap, alignment = '' }: FlowStyle): SceneNode[] {
  const spare = Math.max(0, area.width - lineWidth(items, gap));
  const growing = items.filter((item) => item.grows).length;
  const unused = growing > 0 ? 0 : spare;
  const spreads = /^(justify|space-)/.test(alignment) && items.length > 1;
  const step = gap + (spreads ? unused / (items.length - 1) : 0);
  let x = area.x + (alignment === 'center' ? unused / 2 : alignment.endsWith('end') ? unused : 0);
  return items.flatMap((item) => {
    const width = Math.min(area.width, item.width + (item.grows ? spare / growing : 0));
    const place = rect(x, area.y + (area.height - item.height) / 2, width, item.height);
    x += width + step;
    return item.draw(place);
  });
}

/** One block for each line that the items take. */
export function flowLines(items: FlowItem[], width: number, style: FlowStyle): Block[] {
  return linesOf(items, width, style.gap).map((line) => {
    const area = rect(0, 0, width, Math.max(...line.map((item) => item.height)));
    return { ...area, nodes: flowLine(area, line, style) };
  });
}

export function flow(items: FlowItem[], width: number, style: FlowStyle): Block {
  return stacked(flowLines(items, width, style), style.gap / 2);
}
