import { tapAreaAt } from '@/platform/tree-html';
import { contains, intersection, isDrawable, overlaps } from '@/scene/areas';
import type { GroupNode, Rect, Scene, SceneNode, TapNode } from '@/scene/nodes';
import { inset, rect, whole } from '@/scene/shapes';
import { walk } from '@/scene/transform';
import { moved } from '@/widget/tree/areas';
import { reportPage } from '../../tools/phone/report';

interface Shown<Node extends SceneNode = SceneNode> {
  node: Node;
  area: Rect;
  /** The innermost card around it. */
  card?: Shown<GroupNode>;
}

const LEAKED_VALUE = /NaN|undefined|Infinity|\[object |Invalid Date|native code/;
const EVERYWHERE = rect(-1e12, -1e12, 2e12, 2e12);
const SLACK = 1;

/** What is wrong with a page, each in words that do not depend on positions. `unshown` are texts it must not have. */
export function flawsOf(scene: Scene, unshown: string[]): string[] {
  const { tree } = reportPage(scene);
  // The outermost group's clip would hide a card that leaves the page.
  const shown = shownIn((scene.nodes[0] as GroupNode).children, EVERYWHERE, 0, 0);
  const cards = shown.filter(({ node, card }) => node.kind === 'group' && node.card && !card);
  const footer = shown.find(({ node }) => node.kind === 'group' && node.role === 'footer');
  const taps = shown
    .filter((each): each is Shown<TapNode> => each.node.kind === 'tap')
    .map((each) => ({ ...each, asDrawn: each.area, area: confined(each.area, each.card) }));
  const flaws: string[] = [];
  const flag = (where: Shown, flaw: string): number => flaws.push(`${typeOf(where)} ${flaw}`);

  for (const each of shown) {
    const said = each.node.kind === 'text' ? (each.node.fullText ?? each.node.text) : labelOf(each.node);
    const leak = LEAKED_VALUE.exec(said)?.[0] ?? unshown.find((text) => said.includes(text));
    if (leak) flag(each, `shows ${leak}`);
    if (typeOf(each) === 'custom:button-card' && said.includes('[[[')) flag(each, 'shows a script');
    const isInk = each.node.kind === 'icon' || (each.node.kind === 'text' && each.node.text);
    if (isInk && each.card && !overlaps(each.area, each.card.area)) flag(each, 'draws outside itself');
  }
  cards.forEach((each, at) => {
    const core = inset(each.area, SLACK);
    if (isDrawable(core) && !contains(whole(scene), core)) flag(each, 'leaves the page');
    if (footer && overlaps(core, footer.area)) flag(each, 'covers the footer');
    if (cards.slice(0, at).some((other) => overlaps(core, other.area))) flag(each, 'overlaps another card');
  });
  for (const each of taps) {
    const { area, asDrawn } = each;
    if (area.width < asDrawn.width / 2 || area.height < asDrawn.height / 2)
      flag(each, 'has a control outside itself');
    if (Math.min(area.width, area.height) < SLACK) continue;
    // Off the centre, where the edges of other areas tend to lie.
    const finger = rect(area.x + area.width * 0.437, area.y + area.height * 0.437, 0, 0);
    const near = taps.filter((other) => contains(inset(other.area, -0.1), finger));
    const topmost = near.at(-1) as Shown<TapNode>;
    const isClear = contains(inset(topmost.area, 0.1), finger) && contains(whole(scene), finger);
    if (isClear && tapAreaAt(tree, finger.x, finger.y)?.clickActionData.tap !== topmost.node.tap)
      flag(each, 'has a tap that reaches another control');
  }
  walk(scene.nodes, (node, area) => {
    const isLost =
      node.kind === 'text' && node.text && Number.isNaN(area.x + area.y + area.width + node.size);
    if (isLost) flaws.push('a text has no position');
  });
  return flaws;
}

function confined(area: Rect, card: Shown['card']): Rect {
  return card ? confined(intersection(area, card.area), card.card) : area;
}

function labelOf(node: SceneNode): string {
  return node.kind === 'tap' ? node.label : '';
}

function typeOf({ node, card }: Shown): string {
  return (node.kind === 'group' && node.card?.type) || card?.node.card?.type || 'the view';
}

function shownIn(
  nodes: SceneNode[],
  clip: Rect,
  left: number,
  top: number,
  card?: Shown<GroupNode>,
): Shown[] {
  return nodes.flatMap((node) => {
    const placed = moved(node, left, top);
    const area = intersection(placed, clip);
    const own = isDrawable(area) ? [{ node, area, card }] : [];
    if (node.kind !== 'group') return own;
    const around = node.card ? { node, area, card } : card;
    return [
      ...own,
      ...shownIn(node.children, node.clip === undefined ? clip : area, placed.x, placed.y, around),
    ];
  });
}
