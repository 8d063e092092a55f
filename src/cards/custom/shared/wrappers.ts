import { defineCard, type Card, type CardContext } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { loneRowCard } from '@/cards/rows/row-card';
import * as v from '@/libraries/valibot';

export const styleWrapper = defineCard(v.object({ card: v.anyRecord }), ({ card }, context) =>
  context.card(card),
);

/** For the containers that take the divider of an entities card among their cards. */
export function cardOrDivider(config: unknown, context: CardContext): Card | null {
  return isRecord(config) && config.type === 'divider' ? loneRowCard(config, context) : context.card(config);
}
