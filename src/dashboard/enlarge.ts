import type { Card } from '@/cards/core/card';
import type { Cell } from '@/cards/core/cell';
import { textWidth } from '@/scene/measure';
import type { SceneNode, Size, TextNode } from '@/scene/nodes';
import { MOST_WIDENING, widened } from '@/scene/text';
import { scaled, walk } from '@/scene/transform';

/** Android's font sizes from the default up. */
const STEPS = [1, 1.15, 1.3, 1.5, 1.8];
/** Stands for a card's largest text, which another shape may word differently. */
const LARGEST = '';
const UNSEEN = 0.05;

type Sizes = Map<string, number>;

/**
 * A card on a canvas that is enlarged by `scale`. That leaves it less room, in which it may fit its text
 * to a box or take a compact shape. So it is enlarged step by step, and a step that would make some text
 * smaller, cost it half of its controls or outgrow its cell is not taken. A card that is cut into parts
 * must take them all, or its breaks would move.
 */
export function drawEnlarged(card: Card, cell: Cell, scale: number, isCut: boolean): SceneNode[] {
  const full = card.draw(cell);
  // Drawing a picture at another size would have it fetched at that size too.
  if (scale <= 1 || card.grid?.crops || card.cell?.isPicture || isPicture(full, cell)) return full;
  const steps = [...STEPS.filter((step) => step < scale - 0.01), scale];
  const drawings = steps.flatMap((step, at) => {
    const share = step / scale;
    const within = ({ width, height }: Size): Size => ({ width: width / share, height: height / share });
    const room = { ...within(cell), corner: cell.corner && within(cell.corner) };
    if (at > 0 && card.cell && card.cell.leastHeight(room.width) > room.height + 0.01) return [];
    return [step === scale ? full : scaled(card.draw(room), share)];
  });
  return drawings.reduce((before, next) => {
    const least = sizesOf(before);
    const raised = raisedTo(least, sizesOf(next), next);
    const loses = [...sizesOf(raised)].some(([words, size]) => size < (least.get(words) ?? 0) - UNSEEN);
    const shedsControls = tapsIn(next) * 2 <= tapsIn(before) && tapsIn(before) > 1;
    return (loses || shedsControls) && !isCut ? before : raised;
  });
}

function isPicture(nodes: SceneNode[], { width }: Size): boolean {
  let covered = 0;
  walk(nodes, (node) => (covered += node.kind === 'image' ? node.width : 0));
  return covered > width / 2;
}

function tapsIn(nodes: SceneNode[]): number {
  let count = 0;
  walk(nodes, (node) => (count += Number(node.kind === 'tap')));
  return count;
}

function wordsOf(node: TextNode): string {
  return node.fullText ?? node.text;
}

/** The largest size at which each text is drawn. */
function sizesOf(nodes: SceneNode[]): Sizes {
  const sizes: Sizes = new Map();
  walk(nodes, (node) => {
    if (node.kind !== 'text' || !node.text) return;
    for (const key of [wordsOf(node), LARGEST]) sizes.set(key, Math.max(node.size, sizes.get(key) ?? 0));
  });
  return sizes;
}

/** A line that has lost only what its padding gained takes that back. */
function raisedTo(least: Sizes, own: Sizes, nodes: SceneNode[]): SceneNode[] {
  return nodes.map((node) => {
    if (node.kind === 'group') return { ...node, children: raisedTo(least, own, node.children) };
    if (node.kind !== 'text' || node.size !== own.get(wordsOf(node))) return node;
    const size = least.get(wordsOf(node)) ?? 0;
    if (size <= node.size) return node;
    const width = textWidth(node.text, { ...node, size });
    if (width - textWidth(node.text, node) > MOST_WIDENING) return node;
    return { ...node, ...widened(node, width), size };
  });
}
