import * as v from '@/libraries/valibot';
import type { SceneNode } from '@/scene/nodes';
import { currentUser } from '@/snapshot/resources/server';
import { defineCard, type Card, type CardContext, type CardKind } from '../card';
import { filteredEntries } from '../entity-filter/filter';
import { listField, recordField, textField } from '../fields';
import { mapLeaves } from './container';

const schema = v.object({
  card: v.looseObject({ type: textField, entity: textField }),
  restrictions: recordField,
});
const exemptionsField = listField(v.object({ user: v.string() }));

/** Its PIN, lock and exemptions live in the browser, so each control under it opens the server. */
export const restrictionCard: CardKind = defineCard(schema, ({ card: inner, restrictions }, context) => {
  if (applies(restrictions?.hide, context)) return null;
  return lockedCard(context.card(inner.type ? inner : { ...inner, type: 'tile' }), context);
});

function applies(restriction: unknown, context: CardContext): boolean {
  if (!restriction) return false;
  const { exemptions, condition } = v.parse(recordField, restriction) ?? {};
  if (v.parse(exemptionsField, exemptions)?.some(({ user }) => user === context.home.read(currentUser)?.id))
    return false;
  const filter = v.parse(recordField, condition);
  const entity = v.parse(textField, filter?.entity);
  // What cannot be judged stays hidden.
  if (!entity || !context.home.state(entity)) return true;
  const passing = { entities: [{ entity }], state_filter: [{ operator: '==', ...filter }] };
  return filteredEntries(passing, { ...context, ignoreConditions: false }).length > 0;
}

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
