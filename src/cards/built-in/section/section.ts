import type { CardKind } from '@/cards/core/card';
import { section, sectionCards } from '@/cards/kit/layout/section';

/** A section used as a card. */
export const sectionCard: CardKind = (config, context) => {
  const cards = sectionCards(config, context);
  return cards.length > 0 ? section(cards, {}) : null;
};
