import type { Size } from '@/scene/nodes';
import { CARD_GAP } from './container';

/** On a lower page no section has a background, whose padding would shrink the cards. */
export const LOWEST_WITH_BACKDROPS = 120;

/** The height that a part of a card can count on, even within the padding of a section's background. */
export function roomOnPage({ height }: Size): number {
  return Math.max(Math.min(height, LOWEST_WITH_BACKDROPS - 2 * CARD_GAP), height - 2 * CARD_GAP);
}
