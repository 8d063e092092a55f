import type { Backdrop, CardArea } from '@/cards/core/card';
import { CARD_GAP } from '@/cards/kit/layout/container';
import type { Rect } from '@/scene/nodes';

/** On a lower page, room counts for more than the dashboard's spacing. */
export const LOW_PAGE = 320;
/** What is left there of the gap between two cards, if that brings another onto the page. */
export const LEAST_GAP = 4;

/** The stretch of a view's width that something takes. */
export type Lane = Pick<Rect, 'x' | 'width'>;

/** A card that holds no others, at its place in a view before the view is cut into pages. */
export interface PlacedCard extends CardArea {
  /** The section, or the view's own card, that holds it. Those that share a lane lie one below another. */
  section: Lane;
  /** Those of the containers around it, the outermost first. */
  backdrops: (Backdrop & Lane)[];
  /** One of the view's badges, or its header card. */
  isHeader?: boolean;
}

/** Opens the containers among a view's sections or cards, down to the cards that hold no others. */
export function leavesOf(sections: CardArea[]): PlacedCard[] {
  const leaves: PlacedCard[] = [];
  function add(
    area: CardArea,
    left: number,
    top: number,
    section: Lane,
    around: PlacedCard['backdrops'],
  ): void {
    const { card, width, height } = area;
    const x = left + area.x;
    const y = top + area.y;
    if (!card.arrange) {
      if (height > 0) leaves.push({ card, x, y, width, height, section, backdrops: around });
      return;
    }
    const backdrops = card.backdrop ? [...around, { ...card.backdrop, x, width }] : around;
    for (const inner of card.arrange(width, height)) add(inner, x, y, section, backdrops);
  }
  for (const area of sections) add(area, 0, 0, { x: area.x, width: area.width }, []);
  return leaves;
}

/** The room that backdrops take above and below a card. */
export function paddingOf(backdrops: Backdrop[]): number {
  return backdrops.reduce((sum, { padding }) => sum + padding, 0);
}

/** Badges' tap areas reach into the gap, so two rows of them need all of it. */
export function leastGapBetween(upper: PlacedCard | undefined, lower: PlacedCard | undefined): number {
  return upper?.card.role === 'badges' && lower?.card.role === 'badges' ? CARD_GAP : LEAST_GAP;
}
