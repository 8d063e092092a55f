import type { CardFamily } from '../card';

export const energyCards: CardFamily = {};
