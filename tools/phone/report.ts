import { tapAreasOf } from '@/platform/tree-html';
import type { WidgetTree } from '@/platform/widget-types';
import type { CardMark, Rect, Scene, SceneNode } from '@/scene/nodes';
import type { Tap } from '@/scene/tap';
import { whole } from '@/scene/shapes';
import { textsOf } from '@/scene/transform';
import { intersection, moved, overlaps, rounded } from '@/widget/tree/areas';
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

/** Both rectangles are measured from the widget's top left. */
interface ShownNode {
  node: SceneNode;
  area: Rect;
  visible: Rect;
}

export function reportPage(scene: Scene): PageReport {
  const tree = toWidgetTree(scene, (tap) => ({ clickAction: 'TAP', clickActionData: { tap } }));
  // A tap that is too long for Android is replaced on its way there, so its length is no fault here.
  validateTree(toWidgetTree(scene, () => ({ clickAction: 'TAP', clickActionData: {} })));
  const taps = tapAreasOf(tree).map((area) => ({
    label: area.label,
    ...roundedArea(area),
    tap: area.clickActionData.tap as Tap,
  }));
  const shown = shownNodes(scene.nodes, whole(scene)).map(({ node }) => node);
  const footer = textsOf(shown.filter((node) => node.kind === 'group' && node.role === 'footer')).join(' ');
  return { footer, texts: textsOf(shown.filter((node) => node.kind === 'text')), taps, scene, tree };
}

/**
 * The leaf cards of a view, given the scene of each page. A card that goes on to further pages is
 * reported where it starts, with the area that it takes there and all of its texts.
 */
export function reportCards(pages: Scene[]): CardReport[] {
  return markedCards(pages).map(({ mark: { type, drawn }, page, visible, nodes }) => ({
    type,
    drawn,
    page,
    ...roundedArea(visible),
    texts: textsOf(nodes),
    nodes,
  }));
}

export function markedCards(
  pages: Scene[],
): { mark: CardMark; page: number; visible: Rect; nodes: SceneNode[] }[] {
  return pages.flatMap((scene, at) =>
    shownNodes(scene.nodes, whole(scene)).flatMap(({ node, area, visible }) => {
      const startedEarlier = visible.y > area.y + 0.5;
      if (node.kind !== 'group' || !node.card || node.children.some(holdsCard) || startedEarlier) return [];
      return { mark: node.card, page: at + 1, visible, nodes: node.children };
    }),
  );
}

function holdsCard(node: SceneNode): boolean {
  return node.kind === 'group' && (node.card !== undefined || node.children.some(holdsCard));
}

/** The nodes at any depth that their clips leave something of. */
function shownNodes(nodes: SceneNode[], clip: Rect, left: number = 0, top: number = 0): ShownNode[] {
  return nodes.flatMap((node) => {
    const area = moved(node, left, top);
    const visible = intersection(area, clip);
    const own = overlaps(area, clip) ? [{ node, area, visible }] : [];
    if (node.kind !== 'group') return own;
    return [...own, ...shownNodes(node.children, node.clip === undefined ? clip : visible, area.x, area.y)];
  });
}

function roundedArea({ x, y, width, height }: Rect): Rect {
  return { x: rounded(x), y: rounded(y), width: rounded(width), height: rounded(height) };
}
