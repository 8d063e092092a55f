import type { Card } from '@/cards/card';
import type { Rect } from '@/scene/nodes';

/** A card at its place in a view, before the view is cut into pages. */
export interface PlacedCard extends Rect {
  card: Card;
  /** Which section or column holds it. */
  section: number;
}

export function bottomOf(areas: Rect[]): number {
  return areas.reduce((bottom, area) => Math.max(bottom, area.y + area.height), 0);
}
