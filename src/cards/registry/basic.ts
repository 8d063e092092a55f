import type { CardFamily } from '../card';
import { headingCard } from '../heading/heading';
import { tileCard } from '../tile/tile';

export const basicCards: CardFamily = {
  heading: () => headingCard,
  tile: () => tileCard,
};
