import type { CardFamily } from '../card';

export const summaryCards: CardFamily = {};
