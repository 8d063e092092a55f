import { heightOfRows } from '@/cards/kit/layout/section-grid';
import type { PlacedCard } from './placed';

/** A card, or a part of one, with `y` measured from the top of its page. */
export interface PageItem extends PlacedCard {
  /** Set for a card that goes over several pages: how much of it came before, and its whole height. */
  slice?: { offset: number; wholeHeight: number };
  /** Set for a card that is taller than the page and cannot be split: the height it wanted. */
  shrunkFrom?: number;
}

/** The part of each page that a card may take. */
export interface Room {
  top: number;
  bottom: number;
}

export const SLACK = 0.5;
/** A card that lacks so little shrinks, though it could be split. */
const UNNOTICED_SCALE = 0.9;
/** Below this its text could not be read, so a card is cut at the page's edge instead. */
const LEAST_SCALE = 0.55;
/** So little at the end of a card is its padding. */
const LEAST_REST = 17;

/** The height of the longest part from `offset` on that ends at one of the card's breaks and fits. */
export function partThatFits({ card, width }: PlacedCard, offset: number, room: number): number {
  const parts = (card.breaks?.(width) ?? []).map((at) => at - offset);
  return parts.reduce((longest, part) => (part > longest && part <= room + SLACK ? part : longest), 0);
}

/** Set for a card that arranges itself in the height that it is given, as a chart, dial or picture does. */
export function leastHeightOf({ card, width, height }: PlacedCard): number | undefined {
  const { min_rows: rows, crops } = card.grid ?? {};
  if (crops) return heightOfRows(1);
  if (rows === undefined || card.breaks?.(width).length) return undefined;
  if (rows >= 2) return heightOfRows(rows);
  // A card that can do with one row does so by shedding lines, so it gives up only its spare room.
  const own = card.height(width);
  return own < height ? own : undefined;
}

/** A card from `y` on, as one piece for each page. */
export function piecesOf(placed: PlacedCard, y: number, { top, bottom }: Room): PageItem[] {
  const wholeHeight = placed.height;
  const room = bottom - y;
  if (wholeHeight <= room + SLACK) return [{ ...placed, y }];
  const least = leastHeightOf(placed);
  if (least !== undefined) {
    const drawnAt = Math.min(least, wholeHeight, room / LEAST_SCALE);
    return [{ ...placed, y, height: room, shrunkFrom: drawnAt > room ? drawnAt : undefined }];
  }
  const canSplit = partThatFits(placed, 0, room) > SLACK;
  if (room / wholeHeight >= (canSplit ? UNNOTICED_SCALE : LEAST_SCALE)) {
    return [{ ...placed, y, height: room, shrunkFrom: wholeHeight }];
  }
  const pieces: PageItem[] = [];
  for (let offset = 0; offset === 0 || wholeHeight - offset > LEAST_REST;) {
    const from = offset === 0 ? y : top;
    const left = Math.max(1, bottom - from);
    const rest = wholeHeight - offset;
    const part = partThatFits(placed, offset, left);
    const height = rest <= left + SLACK ? rest : part > SLACK ? part : left;
    pieces.push({ ...placed, y: from, height, slice: { offset, wholeHeight } });
    offset += height;
  }
  return pieces;
}
