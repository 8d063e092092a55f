import type { Card, GridOptions } from '@/cards/core/card';

/** Holds a place among other cards, and shows nothing. */
export function blankCard(grid?: GridOptions): Card {
  return { grid, leastWidth: 1, height: () => 0, draw: () => [] };
}
