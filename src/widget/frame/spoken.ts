import type { Rect, SceneNode } from '@/scene/nodes';
import { textsOf } from '@/scene/transform';
import { holdsMiddleOf, shownNodes } from './shown';

/**
 * The widget is a picture, so a screen reader has only labels. A tap area speaks for what lies under
 * it, and this gives the texts that lie under none, for the widget's own label.
 */
export function unspokenTexts(nodes: SceneNode[], canvas: Rect): string[] {
  const shown = shownNodes(nodes, canvas);
  const taps = shown.filter(({ node }) => node.kind === 'tap');
  const texts = shown.filter(
    ({ node, area }) => node.kind === 'text' && !taps.some((tap) => holdsMiddleOf(tap.area, area)),
  );
  return textsOf(texts.map(({ node }) => node));
}
