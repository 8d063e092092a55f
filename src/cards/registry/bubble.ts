import type { CardFamily } from '../card';

export const bubbleCards: CardFamily = {};
