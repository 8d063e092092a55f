import type { GroupNode, Rect, Scene, SceneNode } from '@/scene/nodes';
import { textsOf, walk } from '@/scene/transform';
import type { FrontendCard } from '../frontend/cards';

/** What is compared of one card. */
export interface CardFacts {
  type: string;
  /** From the corner of the section's first card. */
  box: Rect;
  /** For a tile: its name, then its state. */
  texts: string[];
  /** For a tile: its own icon, then its badge's. */
  icons: string[];
  /** Of a tile's icon. */
  color?: string;
}

const TOLERANCE_DP = 1;

/** The two sides are read moments apart, and their ICU versions differ in the spaces that they use. */
function comparable(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/\b(Now|(In )?\d+ seconds?( ago)?)\b/g, 'Within a minute');
}

/** The frontend puts a time in an element of its own, which cuts a line of state content at its dots. */
function rejoined(texts: string[]): string[] {
  return texts.join('\n').replace(/\s·\s/g, ' · ').split('\n').filter(Boolean);
}

function fromFirstCard(cards: CardFacts[]): CardFacts[] {
  const { x = 0, y = 0 } = cards[0]?.box ?? {};
  return cards.map((card) => ({ ...card, box: { ...card.box, x: card.box.x - x, y: card.box.y - y } }));
}

export function frontendFacts(cards: FrontendCard[]): CardFacts[] {
  return fromFirstCard(
    cards.map(({ type, box, texts, icons, tile }) => ({
      type,
      box,
      texts: rejoined(texts).map(comparable),
      icons,
      ...(tile && { color: tile.color }),
    })),
  );
}

function find<Node extends SceneNode>(
  nodes: SceneNode[],
  wanted: (node: SceneNode) => node is Node,
): { node: Node; area: Rect }[] {
  const found: { node: Node; area: Rect }[] = [];
  walk(nodes, (node, area) => wanted(node) && found.push({ node, area }));
  return found;
}

const isSection = (node: SceneNode): node is GroupNode => node.kind === 'group' && node.role === 'section';
const isCard = (node: SceneNode): node is GroupNode => node.kind === 'group' && node.card !== undefined;

/** The leaf cards of each section that the widget shows. */
export function widgetFacts(scene: Scene): CardFacts[][] {
  return find(scene.nodes, isSection).map(({ node: section }) =>
    fromFirstCard(
      find(section.children, isCard)
        .filter(({ node }) => find(node.children, isCard).length === 0)
        .map(({ node, area }) => {
          const type = node.card?.type ?? '';
          const icons = find(node.children, (child) => child.kind === 'icon').map((icon) => icon.node);
          return {
            type,
            box: area,
            texts: textsOf(node.children).map(comparable),
            icons: icons.map((icon) => `mdi:${icon.name}`),
            ...(type === 'tile' && { color: icons[0]?.color }),
          };
        }),
    ),
  );
}

/** Takes over each of the other box's measures that is close enough, so that equality can be asked for. */
export function snapped(box: Rect, to: Rect = box): Rect {
  const measure = (key: keyof Rect): number =>
    Math.abs(box[key] - to[key]) <= TOLERANCE_DP ? to[key] : box[key];
  return { x: measure('x'), y: measure('y'), width: measure('width'), height: measure('height') };
}
