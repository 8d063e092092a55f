import type { Size } from '@/scene/nodes';
import { CARD_GAP } from '../stack/container';

/** No section on a page this low has a background. */
const LOW_PAGE = 104;

/** The height that a part of a card can count on, even within the padding of a section's background. */
export function roomOnPage({ height }: Size): number {
  return Math.max(Math.min(height, LOW_PAGE), height - 2 * CARD_GAP);
}
