import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { listField, rawField, recordField, textField } from '@/cards/core/fields';
import { lockedCard } from '@/cards/custom/shared/locked';
import { filteredEntries } from '@/cards/kit/entities/filter';
import * as v from '@/libraries/valibot';
import { currentUser } from '@/snapshot/resources/server';

const upstream: Upstream = {
  project: 'iantrich/restriction-card',
  release: '2.1.0',
  options: {
    followed: 'card restrictions exemptions',
    // These tell how and when the lock opens, which only ever happens on the server.
    style: 'condition action duration delay row locked_icon unlocked_icon css_variables',
  },
};

const schema = v.object({
  card: v.looseObject({ type: textField, entity: textField }),
  restrictions: recordField,
  exemptions: rawField,
});
const exemptionsField = listField(v.object({ user: v.string() }));

/** Its PIN and its lock live in the browser, so each control under them opens the server. */
export const restrictionCard: CardKind = adapt(
  upstream,
  defineCard(schema, ({ card: inner, restrictions, exemptions }, context) => {
    if (applies(restrictions?.hide, context)) return null;
    const card = context.card(inner.type ? inner : { ...inner, type: 'tile' });
    return isExempt(exemptions, context) ? card : lockedCard(card, context);
  }),
);

function isExempt(exemptions: unknown, { home }: CardContext): boolean {
  return !!v.parse(exemptionsField, exemptions)?.some(({ user }) => user === home.read(currentUser)?.id);
}

function applies(restriction: unknown, context: CardContext): boolean {
  if (!restriction) return false;
  const { exemptions, condition } = v.parse(recordField, restriction) ?? {};
  if (isExempt(exemptions, context)) return false;
  const filter = v.parse(recordField, condition);
  const entity = v.parse(textField, filter?.entity);
  // What cannot be judged stays hidden.
  if (!entity || !context.home.state(entity)) return true;
  const passing = { entities: [{ entity }], state_filter: [{ operator: '==', ...filter }] };
  return filteredEntries(passing, context).length > 0;
}
