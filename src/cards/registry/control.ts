import type { CardFamily } from '../card';

export const controlCards: CardFamily = {};
