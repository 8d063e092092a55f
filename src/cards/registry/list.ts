import type { CardFamily } from '../card';

export const listCards: CardFamily = {};
