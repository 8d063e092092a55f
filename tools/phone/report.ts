import { tapAreasOf } from '@/platform/tree-html';
import type { WidgetTree } from '@/platform/widget-types';
import type { CardMark, GroupNode, Rect, Scene, SceneNode } from '@/scene/nodes';
import type { Tap } from '@/scene/tap';
import { textsOf, walk } from '@/scene/transform';
import { rounded } from '@/widget/tree/areas';
import { toWidgetTree } from '@/widget/tree/to-widget-tree';
import { validateTree } from '@/widget/tree/validate-tree';

export interface CardReport extends Rect, Pick<CardMark, 'type' | 'drawn'> {
  page: number;
  texts: string[];
  /** What the card draws, measured from its own top left. */
  nodes: SceneNode[];
}

export interface TapReport extends Rect {
  label: string;
  tap: Tap;
}

export interface PageReport {
  footer: string;
  /** Unshortened. */
  texts: string[];
  taps: TapReport[];
  scene: Scene;
  /** The scene's picture. Its tap areas carry their `Tap`, not what the task handler takes. */
  tree: WidgetTree;
}

export function reportPage(scene: Scene): PageReport {
  const tree = toWidgetTree(scene, (tap) => ({ clickAction: 'TAP', clickActionData: { tap } }));
  validateTree(tree);
  const taps = tapAreasOf(tree).map((area) => ({
    label: area.label,
    ...roundedArea(area),
    tap: area.clickActionData.tap as Tap,
  }));
  const footers = groupsOf(scene.nodes, (group) => group.role === 'footer');
  const footer = footers.flatMap(({ group }) => textsOf(group.children)).join(' ');
  return { footer, texts: textsOf(scene.nodes), taps, scene, tree };
}

/** The leaf cards of a view, given the scene of each page. A card that goes on to the next page counts once. */
export function reportCards(pages: Scene[]): CardReport[] {
  const cards: CardReport[] = [];
  const isCard = (group: GroupNode): boolean => group.card !== undefined;
  pages.forEach((scene, at) => {
    for (const { group, area } of groupsOf(scene.nodes, isCard)) {
      if (!group.card || groupsOf(group.children, isCard).length > 0) continue;
      const { type, drawn } = group.card;
      cards.push({
        type,
        drawn,
        page: at + 1,
        ...roundedArea(area),
        texts: textsOf(group.children),
        nodes: group.children,
      });
    }
  });
  return cards;
}

function groupsOf(
  nodes: SceneNode[],
  wanted: (group: GroupNode) => boolean,
): { group: GroupNode; area: Rect }[] {
  const found: { group: GroupNode; area: Rect }[] = [];
  walk(nodes, (node, area) => {
    if (node.kind === 'group' && wanted(node)) found.push({ group: node, area });
  });
  return found;
}

function roundedArea({ x, y, width, height }: Rect): Rect {
  return { x: rounded(x), y: rounded(y), width: rounded(width), height: rounded(height) };
}
