import type { SceneNode, VectorPath } from '../nodes';
import { walk } from '../transform';

export interface Mark {
  path: VectorPath;
  /** The ends of each piece of each unbroken stroke or shape, from the top left of the nodes' parent. */
  shapes: { x: number; y: number }[][];
}

/** Reads drawn paths back, so that tests judge the picture and not the data behind it. */
export function marksOf(nodes: SceneNode[]): Mark[] {
  const marks: Mark[] = [];
  walk(nodes, (node, area) => {
    if (node.kind !== 'vector') return;
    for (const path of node.paths) {
      const shapes: Mark['shapes'] = [];
      let [x, y] = [0, 0];
      for (const [, command, list = ''] of path.d.matchAll(/([MLCQHV])([-\d., ]+)/g)) {
        const numbers = list.split(/[ ,]/).map(Number);
        if (command === 'M') shapes.push([]);
        if (command !== 'V') x = numbers.at(command === 'H' ? -1 : -2) as number;
        if (command !== 'H') y = numbers.at(-1) as number;
        shapes.at(-1)?.push({ x: area.x + x, y: area.y + y });
      }
      marks.push({ path, shapes });
    }
  });
  return marks;
}

/** From a height to the value that a reader would take from the axis' English labels. */
export function axisReader(nodes: SceneNode[]): (y: number) => number {
  const ticks: { y: number; value: number }[] = [];
  walk(nodes, (node, area) => {
    const isTick = node.kind === 'text' && node.align === 'right' && /^-?[\d.,]+$/.test(node.text);
    if (isTick) ticks.push({ y: area.y + area.height / 2, value: Number(node.text.replace(/,/g, '')) });
  });
  const [low, high] = [ticks[0], ticks.at(-1)];
  if (!low || !high || low === high) throw new Error('The chart has no value axis.');
  return (y) => low.value + ((y - low.y) * (high.value - low.value)) / (high.y - low.y);
}

/** The length of each bar of a colour, signed, from left to right. */
export function barValues(nodes: SceneNode[], color: string): number[] {
  const valueAt = axisReader(nodes);
  return marksOf(nodes)
    .filter(({ path }) => path.fill === color)
    .flatMap(({ shapes }) => shapes)
    .map((corners) => {
      const values = corners.map(({ y }) => valueAt(y));
      const foot = values[0] as number;
      return Math.max(...values) + Math.min(...values) - 2 * foot;
    });
}

/** The corners of each unbroken stretch of the line of a colour. */
export function lineOf(nodes: SceneNode[], color: string): Mark['shapes'] {
  return marksOf(nodes).flatMap(({ path, shapes }) => (path.stroke === color ? shapes : []));
}
