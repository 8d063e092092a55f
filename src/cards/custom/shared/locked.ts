import type { Card, CardContext } from '@/cards/core/card';
import { mapLeaves } from '@/cards/kit/layout/container';
import type { SceneNode } from '@/scene/nodes';

/** The same card, on which every tap opens the server. */
export function lockedCard(card: Card | null, { locale }: CardContext): Card | null {
  const label = locale.t('card.opensOnServer');
  const locked = (nodes: SceneNode[]): SceneNode[] =>
    nodes.map((node) => {
      if (node.kind === 'group') return { ...node, children: locked(node.children) };
      // The entity's dialog would get round the restriction too.
      return node.kind === 'tap'
        ? { ...node, label: `${node.label}. ${label}`, tap: { kind: 'open' } }
        : node;
    });
  return card && mapLeaves(card, locked);
}
