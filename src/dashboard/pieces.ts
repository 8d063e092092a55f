import { breaksWithin } from '@/cards/kit/layout/block-card';
import { heightOfRows } from '@/cards/kit/layout/section-grid';
import type { Size } from '@/scene/nodes';
import { clearLines } from './clear-lines';
import type { PlacedCard } from './placed';

/** A card, or a part of one, with `y` measured from the top of its page. */
export interface PageItem extends PlacedCard {
  /** Set for a card that goes over several pages: how much of it came before, and its whole height. */
  slice?: { offset: number; wholeHeight: number };
  /** Set for a card, or a part, that is taller than the page and cannot be split: the height it wanted. */
  shrunkFrom?: number;
  /** The heading above it that its page had no room for, which still names it in the index. */
  leftOutHeading?: PlacedCard;
  /** A bar, on any page but the first. */
  isRepeat?: boolean;
  /** How much the canvas is enlarged. */
  scale?: number;
  /** What the widget's mark takes of a card that is the whole widget. */
  corner?: Size;
}

/** The part of each page that a card may take. */
export interface Room {
  top: number;
  bottom: number;
}

export const SLACK = 0.5;
/** A card that lacks so little shrinks, though it could be split. */
const UNNOTICED_SCALE = 0.9;
/** Below this its text could not be read, so a card is split wherever its drawing allows. */
const LEAST_SCALE = 0.55;
/** So little at either end of a card is its padding. */
const LEAST_PART = 17;

function breaksOf({ card, width, height }: PlacedCard): number[] {
  return card.breaks ? breaksWithin(card.breaks(width), card.height(width), height) : [];
}

/** The height of the longest part from `offset` on that ends at a break and fits. */
function longestPart(breaks: number[], offset: number, room: number): number {
  const parts = breaks.map((at) => at - offset);
  return parts.reduce((longest, part) => (part > longest && part <= room + SLACK ? part : longest), 0);
}

/** How much of a card can go before a page break, in so much room. */
export function partThatFits(placed: PlacedCard, room: number): number {
  return longestPart(breaksOf(placed), 0, room);
}

/** A list that is taller than the page gives up the rows that it does not fill, which would be blank pages. */
export function trimmed(placed: PlacedCard, pageHeight: number): PlacedCard {
  const { card, width, height } = placed;
  const isList = height > pageHeight && card.breaks && leastHeightOf(placed) === undefined;
  return isList ? { ...placed, height: Math.min(height, card.height(width)) } : placed;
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
  const shrunk = [{ ...placed, y, height: room, shrunkFrom: wholeHeight }];
  const canSplit = partThatFits(placed, room) > SLACK;
  if (room / wholeHeight >= (canSplit ? UNNOTICED_SCALE : LEAST_SCALE)) return shrunk;

  const breaks = usableBreaks(placed, bottom - top);
  if (breaks.length === 0) return shrunk;
  const pieces: PageItem[] = [];
  for (let offset = 0; offset < wholeHeight;) {
    const from = offset === 0 ? y : top;
    const left = Math.max(1, bottom - from);
    const rest = wholeHeight - offset;
    const toNextBreak = (breaks.find((at) => at > offset + SLACK) ?? wholeHeight) - offset;
    const part = rest <= left + SLACK ? rest : Math.max(longestPart(breaks, offset, left), toNextBreak);
    const size = part <= left + SLACK ? { height: part } : { height: left, shrunkFrom: part };
    pieces.push({ ...placed, y: from, ...size, slice: { offset, wholeHeight } });
    offset = part === rest ? wholeHeight : offset + part;
  }
  return pieces;
}

/** In order. Where its own lie too far apart for the page, those that its drawing allows are added. */
function usableBreaks(placed: PlacedCard, room: number): number[] {
  const inOrder = (breaks: number[]): number[] =>
    breaks
      .filter((at) => at > LEAST_PART && at < placed.height - LEAST_PART)
      .sort((one, other) => one - other);
  const own = inOrder(breaksOf(placed));
  const tooTall = [0, ...own]
    .map((top, at) => ({ top, bottom: own[at] ?? placed.height }))
    .filter(({ top, bottom }) => room / (bottom - top) < LEAST_SCALE);
  if (tooTall.length === 0) return own;
  const further = clearLines(placed.card.draw(placed), room).filter((at) =>
    tooTall.some(({ top, bottom }) => at > top + LEAST_PART && at < bottom - LEAST_PART),
  );
  return inOrder([...own, ...further]);
}
