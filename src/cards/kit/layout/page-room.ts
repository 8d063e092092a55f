import type { Size } from '@/scene/nodes';
import { CARD_GAP } from './container';

/** On a lower page no section has a background, whose padding would shrink the cards. */
export const LOWEST_WITH_BACKDROPS = 120;

/** Below this, as in a widget of two rows, cards give up padding and large titles. */
const LOWEST_ROOMY_PAGE = 200;
/** Below this, as in a widget of one row, there is room for a line of content and for no title above it. */
const LOWEST_TITLED_PAGE = 88;

export function isLowPage(page: Size | undefined): boolean {
  return !!page && page.height < LOWEST_ROOMY_PAGE;
}

export function isOneRowPage(page: Size | undefined): boolean {
  return !!page && page.height < LOWEST_TITLED_PAGE;
}

/** The height that a part of a card can count on, even within the padding of a section's background. */
export function roomOnPage({ height }: Size): number {
  return Math.max(Math.min(height, LOWEST_WITH_BACKDROPS - 2 * CARD_GAP), height - 2 * CARD_GAP);
}
