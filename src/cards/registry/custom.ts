import type { CardFamily } from '../card';

export const customCards: CardFamily = {};
