import type { CardFamily } from '../card';

export const layoutCards: CardFamily = {};
