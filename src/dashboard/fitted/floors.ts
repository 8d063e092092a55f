import { LEAST_TAP, LEAST_TEXT, type Cell } from '@/cards/core/cell';
import { clamp } from '@/libraries/es-toolkit';
import { contains, overlaps } from '@/scene/areas';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode, TextNode } from '@/scene/nodes';
import { centred, whole } from '@/scene/shapes';
import { text, widened } from '@/scene/text';
import { walk } from '@/scene/transform';

/**
 * A card's drawing with its small print raised to the least size, and its small tap areas to a finger's.
 * A tap area that the widget's mark would partly cover moves out from under it.
 */
export function withFloors(nodes: SceneNode[], cell: Cell): SceneNode[] {
  const mark = cell.corner && { ...whole(cell.corner), x: cell.width - cell.corner.width };
  const taps = new Map<SceneNode, Rect>();
  walk(nodes, (node, area) => node.kind === 'tap' && taps.set(node, area));

  const isUnderMark = (area: Rect): boolean => !!mark && overlaps(area, mark) && !contains(area, mark);
  const clearOfMark = (area: Rect): Rect =>
    mark && isUnderMark(area) ? { ...area, x: mark.x - area.width } : area;

  /** A control that has no room to grow stays as it is, since it must still work. */
  function reach(node: SceneNode, area: Rect): Rect {
    const wanted = centred(area, Math.max(LEAST_TAP, area.width), Math.max(LEAST_TAP, area.height));
    const x = clamp(wanted.x, 0, cell.width - wanted.width);
    const grown = clearOfMark({ ...wanted, x, y: clamp(wanted.y, 0, cell.height - wanted.height) });
    for (const [other, taken] of taps)
      if (other !== node && overlaps(grown, taken) && !contains(taken, grown) && !contains(grown, taken))
        return clearOfMark(area);
    taps.set(node, grown);
    return grown;
  }

  function raised(node: SceneNode): SceneNode {
    if (node.kind === 'group') return { ...node, children: node.children.map(raised) };
    if (node.kind === 'text') return node.size < LEAST_TEXT ? legible(node) : node;
    const area = taps.get(node);
    if (!area || (Math.min(area.width, area.height) >= LEAST_TAP - 0.01 && !isUnderMark(area))) return node;
    const { x, y, width, height } = reach(node, area);
    return { ...node, x: node.x + x - area.x, y: node.y + y - area.y, width, height };
  }
  return nodes.map(raised);
}

function legible(node: TextNode): TextNode {
  const style = { ...node, size: LEAST_TEXT };
  const { y, height } = centred(node, node.width, Math.max(node.height, LEAST_TEXT + 2));
  const area = { ...widened(node, textWidth(node.text, style)), y, height };
  const line = text(area, node.text, style);
  // Only a number is still smaller. It is left out, since part of it would read as another.
  const shown = line.size < LEAST_TEXT ? text(area, '…', style) : line;
  return { ...shown, fullText: node.fullText ?? (shown.text === node.text ? undefined : node.text) };
}
