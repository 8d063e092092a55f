import type { CardFamily } from '../card';

export const visualCards: CardFamily = {};
