import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { entityField, recordField } from '@/cards/core/fields';
import { membersOf } from '@/cards/custom/shared/entity-lists';
import { wrapped } from '@/cards/kit/layout/container';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { readEntity } from '@/entities/read';
import * as v from '@/libraries/valibot';

const GROUP: Upstream = {
  project: 'custom-cards/group-card',
  release: '0.0.6',
  options: { followed: 'group card row entities_vars' },
};

/** A list takes no options from `row`. With a `row`, any other card gets a card for each member too. */
export const groupCard = adapt(GROUP, ({ card, group, row, entities_vars }, context: CardContext) => {
  const groupId = v.parse(entityField, group);
  if (!readEntity(context, groupId)) return missingEntityCard(context, groupId);
  const inner = { type: 'entities', ...v.parse(recordField, card) };
  const each = (options?: unknown): RawConfig[] =>
    membersOf(groupId, context).map((entity) => ({ ...v.parse(recordField, options), entity }));
  const isList = !row || ['entities', 'glance'].includes(inner.type);
  const members = isList
    ? { entities: each() }
    : { entities: each(row), cards: each(entities_vars ?? { type: 'entity' }) };
  return wrapped(context.card({ ...inner, ...members }));
});
