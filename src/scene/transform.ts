import { contains } from './areas';
import type { Rect, SceneNode, TextNode, VectorNode } from './nodes';

const OPPOSITE: Record<TextNode['align'], TextNode['align']> = {
  left: 'right',
  center: 'center',
  right: 'left',
};

/** Lays nodes out from the right, inside a parent of the given width. */
export function mirrored(nodes: SceneNode[], width: number): SceneNode[] {
  return nodes.map((node) => {
    const x = width - node.x - node.width;
    if (node.kind === 'text') return { ...node, x, align: OPPOSITE[node.align] };
    if (node.kind !== 'group' || node.leftToRight) return { ...node, x };
    return { ...node, x, children: mirrored(node.children, node.width) };
  });
}

export function times({ x, y, width, height }: Rect, factor: number): Rect {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}

export function scaled(nodes: SceneNode[], factor: number): SceneNode[] {
  if (factor === 1) return nodes;
  return nodes.map((node): SceneNode => {
    const area = times(node, factor);
    switch (node.kind) {
      case 'text':
        return { ...node, ...area, size: node.size * factor };
      case 'box':
      case 'tap':
        return { ...node, ...area, radius: node.radius && node.radius * factor };
      case 'vector':
        return { ...node, ...area, zoom: (node.zoom ?? 1) * factor } satisfies VectorNode;
      case 'group':
        return {
          ...node,
          ...area,
          clip: node.clip && node.clip * factor,
          children: scaled(node.children, factor),
        };
      default:
        return { ...node, ...area };
    }
  });
}

/** Visits every node with its place measured from the top left of the outermost parent. */
export function walk(
  nodes: SceneNode[],
  visit: (node: SceneNode, area: Rect) => void,
  left: number = 0,
  top: number = 0,
): void {
  for (const node of nodes) {
    visit(node, { x: left + node.x, y: top + node.y, width: node.width, height: node.height });
    if (node.kind === 'group') walk(node.children, visit, left + node.x, top + node.y);
  }
}

/** Whether anything that is not clipped lies outside an area, which is measured as the nodes are. */
export function reachesBeyond(nodes: SceneNode[], area: Rect): boolean {
  return nodes.some((node) =>
    node.kind === 'group' && node.clip === undefined
      ? reachesBeyond(node.children, { ...area, x: area.x - node.x, y: area.y - node.y })
      : !contains(area, node),
  );
}

/** Every text among the nodes, unshortened, in drawing order. */
export function textsOf(nodes: SceneNode[]): string[] {
  const texts: string[] = [];
  walk(nodes, (node) => {
    const content = node.kind === 'text' ? (node.fullText ?? node.text) : '';
    if (content) texts.push(content);
  });
  return texts;
}
