import type { CardFamily } from '../card';

export const mushroomCards: CardFamily = {};
