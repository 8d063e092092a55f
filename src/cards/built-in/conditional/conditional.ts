import { defineCard, type CardKind } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import { conditionally } from '@/cards/kit/layout/container';
import * as v from '@/libraries/valibot';

export const conditionalCard: CardKind = defineCard(
  v.object({ card: v.anyRecord, conditions: v.array(v.unknown()) }),
  ({ card, conditions }, context) =>
    conditionsMet(conditions, context) ? conditionally(context.card(card)) : null,
);
