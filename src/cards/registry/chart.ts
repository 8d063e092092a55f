import type { CardFamily } from '../card';

export const chartCards: CardFamily = {};
