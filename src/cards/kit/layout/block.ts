import type { Block } from '@/cards/core/row';
import type { SceneNode, Size } from '@/scene/nodes';
import { group, rect } from '@/scene/shapes';

export interface Padding {
  top?: number;
  bottom?: number;
  left?: number;
  right?: number;
}

export function placed(block: Block, x: number, y: number): SceneNode {
  return group(rect(x, y, block.width, block.height), block.nodes);
}

/** Blocks one below the other. A page may end in the middle of the gap between two. */
export function stacked(
  blocks: Block[],
  gap: number | ((above: number, below: number) => number) = 0,
): Block {
  const stack: Required<Omit<Block, 'lead'>> = {
    width: 0,
    height: 0,
    nodes: [],
    breaks: [],
    keepWithNext: false,
  };
  blocks.forEach((block, at) => {
    const space = at === 0 ? 0 : typeof gap === 'number' ? gap : gap(at - 1, at);
    const top = stack.height + space;
    if (at > 0 && !stack.keepWithNext) stack.breaks.push(top + (block.lead ?? -space / 2));
    stack.breaks.push(...(block.breaks ?? []).map((inside) => top + inside));
    stack.nodes.push(placed(block, 0, top));
    stack.width = Math.max(stack.width, block.width);
    stack.height = top + block.height;
    stack.keepWithNext = block.keepWithNext ?? false;
  });
  return stack;
}

export function padded(block: Block, { top = 0, bottom = 0, left = 0, right = 0 }: Padding): Block {
  return {
    ...block,
    width: left + block.width + right,
    height: top + block.height + bottom,
    nodes: [placed(block, left, top)],
    breaks: block.breaks?.map((at) => top + at),
  };
}

/** The block with more nodes below and above its own. */
export function layered(block: Block, below: SceneNode[], above: SceneNode[] = []): Block {
  return { ...block, nodes: [...below, ...block.nodes, ...above] };
}

export function lineWidth(line: Pick<Size, 'width'>[], gap: number): number {
  return line.reduce((total, each) => total + gap + each.width, -gap);
}

/** As many on each line as fit. */
export function linesOf<Item extends Pick<Size, 'width'>>(
  items: Item[],
  width: number,
  gap: number,
): Item[][] {
  const lines: Item[][] = [];
  for (const item of items) {
    const last = lines.at(-1);
    if (last && lineWidth([...last, item], gap) <= width + 0.01) last.push(item);
    else lines.push([item]);
  }
  return lines;
}

/** Blocks side by side, on as many lines as they take. `align` is the share of spare room before a line. */
export function wrapped(
  blocks: Block[],
  width: number,
  { gap, lineGap = gap, align = 0 }: { gap: number; lineGap?: number; align?: number },
): Block {
  const widthOf = (line: Block[]): number => lineWidth(line, gap);
  const drawLine = (line: Block[]): Block => {
    const height = Math.max(...line.map((block) => block.height));
    const left = (width - widthOf(line)) * align;
    const nodes = line.map((block, at) =>
      placed(block, left + widthOf(line.slice(0, at)) + gap, (height - block.height) / 2),
    );
    return { width, height, nodes };
  };
  return stacked(linesOf(blocks, width, gap).map(drawLine), lineGap);
}
