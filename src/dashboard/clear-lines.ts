import type { SceneNode } from '@/scene/nodes';
import { walk } from '@/scene/transform';

/** Shapes that merely touch leave a line between them. */
const GRAZE = 1;

/**
 * The heights at which a drawing can be cut without harm to any text, symbol, diagram or control. Grounds
 * and tap areas that are taller than `room` must be cut somewhere, so they do not count.
 */
export function clearLines(nodes: SceneNode[], room: number): number[] {
  const spans: { top: number; bottom: number }[] = [];
  let lastWords = 0;
  walk(nodes, (node, { y, height }) => {
    if (node.kind === 'text') lastWords = Math.max(lastWords, y + height / 2);
    if (node.kind === 'group' || ((node.kind === 'box' || node.kind === 'tap') && height > room)) return;
    const margin = node.kind === 'text' ? Math.max(0, height / 2 - node.size * 0.6) : 0;
    spans.push({ top: y + margin, bottom: y + height - margin });
  });
  const lines: number[] = [];
  let reached: number | undefined;
  for (const { top, bottom } of spans.sort((one, other) => one.top - other.top)) {
    if (reached !== undefined && top >= reached - GRAZE && bottom - top > 2 * GRAZE)
      lines.push((reached + top) / 2);
    reached = Math.max(reached ?? bottom, bottom);
  }
  // A page of a card's last marks and rules would say nothing.
  return lines.filter((at) => at < lastWords);
}
