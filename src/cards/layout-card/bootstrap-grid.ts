import type { CardKind } from '../card';
import { listOf } from '../conditional/list-of';
import { isRecord } from '../fields';
import { verticalStack } from '../stack/stacks';

/** bootstrap-grid-card, whose rows and columns are all stacked. */
export const bootstrapGridCard: CardKind = ({ type, cards }, context) => {
  const nested = listOf(cards).map((card) =>
    isRecord(card) && (card.type === 'row' || card.type === 'col') ? { ...card, type } : card,
  );
  return verticalStack({ cards: nested }, context);
};
