import * as z from '@/libraries/zod';
import type { SceneNode } from '@/scene/nodes';
import { defineCard, type CardKind } from '../card';
import { recordField, textField } from '../fields';
import { placeholderCard } from '../placeholder/placeholder';
import { mapLeaves } from './container';

export const wrapperSchema = z.object({ card: z.record(z.string(), z.unknown()) });

/** For wrappers that only add styling. */
export const styleWrapper: CardKind = defineCard(wrapperSchema, ({ card }, context) => context.card(card));

export const huiElement: CardKind = (config, context) =>
  typeof config.card_type === 'string'
    ? context.card({ ...config, type: config.card_type })
    : placeholderCard(config, context);

/** For cards that draw nothing in the view, such as the definition of a dialog. */
export const invisibleCard: CardKind = () => null;

const restrictionSchema = z.object({
  card: z.looseObject({ type: textField, entity: textField }),
  restrictions: recordField,
});

/** Its PIN, lock and exemptions live in the browser, so each control under it opens the server. */
export const restrictionCard: CardKind = (config, context) => {
  const { card: inner, restrictions } = restrictionSchema.parse(config);
  if (restrictions?.hide) return placeholderCard(config, context);
  const card = context.card(inner.type ? inner : { ...inner, type: 'tile' });
  const label = context.locale.t('card.opensOnServer');
  const locked = (nodes: SceneNode[]): SceneNode[] =>
    nodes.map((node) => {
      if (node.kind === 'group') return { ...node, children: locked(node.children) };
      // The entity's dialog would get round the restriction too.
      return node.kind === 'tap'
        ? { ...node, label: `${node.label}. ${label}`, tap: { kind: 'open' } }
        : node;
    });
  return card && mapLeaves(card, locked);
};
