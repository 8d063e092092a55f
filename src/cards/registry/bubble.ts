import { bubbleCard } from '../bubble/bubble-card';
import type { CardFamily } from '../card';

export const bubbleCards: CardFamily = { 'custom:bubble-card': () => bubbleCard };
