import { enforce } from '@/limits';
import { leastHeightOf, partThatFits, piecesOf, SLACK, type PageItem, type Room } from './pieces';
import { paddingOf, type Lane, type PlacedCard } from './placed';

/** A split card starts on a page only if this much of it fits there. */
const LEAST_START = 96;
/** A heading gives way sooner than shrink its card below this. */
const LEAST_SCALE_UNDER_HEADING = 0.75;
const LONGEST_HEADING_RUN = 5;
/** A chart, dial or picture gives up this much of its height sooner than leave so much of a page blank. */
const MOST_GIVEN_UP = 0.2;
const MOST_GIVEN_UP_WHEN_TIED = 0.45;
const LEAST_ROOM_TO_FILL = 128;

/** A card once it has its pages. */
interface Landing {
  placed: PlacedCard;
  /** The index of its row. */
  row: number;
  /** The page of its first piece, from 0. */
  page: number;
  pieces: PageItem[];
  /** A heading with nothing below it yet. */
  awaitsCard: boolean;
  /** A later page would give it no more room. */
  isAnchored: boolean;
}

/**
 * Cuts a view into pages. Each row of cards keeps its distance from what lies above it, or else starts
 * the next page, so columns flow on independently. A heading follows its card to the next page, and is
 * left out where a page is too low for both.
 */
export function paginate(cards: PlacedCard[], pageHeight: number): PageItem[][] {
  const rows = rowsOf(cards);
  /** After each row: its landings, and all those that a later row may lie directly below. */
  const steps: { landed: Landing[]; exposed: Landing[] }[] = [];
  const movedTo = new Map<number, number>();
  const leftOut = new Set<PlacedCard>();
  // The first page is the one that is seen, so it must not end with the header.
  const opening = cards[0]?.isHeader
    ? rows.findIndex((row) => row.some(({ isHeader, card }) => !isHeader && !card.keepWithNext))
    : undefined;

  while (steps.length < rows.length) {
    const at = steps.length;
    const row = (rows[at] ?? []).filter((placed) => !leftOut.has(placed));
    const exposed = steps[at - 1]?.exposed ?? [];
    const above = exposed.filter(({ placed }) => row.some((each) => sharesLane(placed, each)));
    const headings = above.filter(({ awaitsCard }) => awaitsCard);
    const top = Math.max(0, ...row.map(({ backdrops }) => paddingOf(backdrops)));
    const room = { top, bottom: pageHeight - top };
    const start = startOf(row, above, exposed, movedTo.get(at) ?? 0);
    const isTied = at === opening || headings.some((each) => each.isAnchored && each.page === start.page);
    const stays = start.y <= top + SLACK || fitsAt(start.y, row, room, isTied);
    const page = stays ? start.page : start.page + 1;
    const y = stays ? Math.max(start.y, top) : top;
    enforce('pages', page + 1);

    const stranded = headings.find((each) => each.page < page);
    // A heading at the top of a page gains nothing by moving, unless another column holds its card back.
    const isHeldBack = stays && !movedTo.has(at);
    const canFollow = stranded && !movedTo.has(stranded.row) && (!stranded.isAnchored || isHeldBack);
    if (stranded && (canFollow || leadsToCard(rows, at))) {
      if (canFollow) movedTo.set(stranded.row, page);
      else leftOut.add(stranded.placed);
      steps.length = stranded.row;
      continue;
    }

    const isAnchored = y <= top + SLACK || movedTo.has(at) || (isTied && stays);
    const landed = row.map((placed) => {
      const awaitsCard = placed.card.keepWithNext === true;
      return { placed, row: at, page, pieces: piecesOf(placed, y, room), awaitsCard, isAnchored };
    });
    const stillExposed = exposed
      .filter(({ placed }) => !row.some((each) => hides(each, placed)))
      .map((each) => (each.awaitsCard && above.includes(each) ? { ...each, awaitsCard: false } : each));
    steps.push({ landed, exposed: [...stillExposed, ...landed] });
  }
  return pagesOf(
    cards,
    steps.flatMap(({ landed }) => landed),
  );
}

/** Under the header, or a heading that cannot move, a card does its best to stay: it splits, or shrinks a little. */
function fitsAt(y: number, row: PlacedCard[], { top, bottom }: Room, isTied: boolean): boolean {
  const spared = isTied ? MOST_GIVEN_UP_WHEN_TIED : MOST_GIVEN_UP;
  return row.every((placed) => {
    if (placed.height <= bottom - y + SLACK) return true;
    const isNearMiss = bottom - y >= Math.max(LEAST_ROOM_TO_FILL, placed.height * (1 - spared));
    if (isNearMiss && (leastHeightOf(placed) ?? Infinity) <= bottom - y) return true;
    const canShrink = isTied && !placed.card.keepWithNext;
    const least = canShrink
      ? Math.min(bottom - top, placed.height) * LEAST_SCALE_UNDER_HEADING
      : placed.height;
    const maySplit = isTied || placed.height > bottom - top;
    return least <= bottom - y + SLACK || (maySplit && partThatFits(placed, 0, bottom - y) >= LEAST_START);
  });
}

/** A longer run of headings is a list in its own right, such as one of links, and none may be left out. */
function leadsToCard(rows: PlacedCard[][], from: number): boolean {
  return rows
    .slice(from, from + LONGEST_HEADING_RUN)
    .some((row) => row.some(({ card }) => !card.keepWithNext));
}

/** The cards of a section that start level, from the top of the view down. */
function rowsOf(cards: PlacedCard[]): PlacedCard[][] {
  const rows: PlacedCard[][] = [];
  for (const placed of [...cards].sort((one, other) => Math.round(one.y) - Math.round(other.y))) {
    const row = rows.at(-1);
    if (row?.[0]?.section === placed.section && Math.abs(row[0].y - placed.y) < 0.01) row.push(placed);
    else rows.push([placed]);
  }
  return rows;
}

/** The earliest place for a row: below all that it lay below, and not before its section's earlier rows. */
function startOf(
  row: PlacedCard[],
  above: Landing[],
  exposed: Landing[],
  leastPage: number,
): { page: number; y: number } {
  const { section, y: wanted = 0 } = row[0] ?? {};
  const lastPage = ({ page, pieces }: Landing): number => page + pieces.length - 1;
  const earlier = exposed.filter(({ placed }) => placed.section === section);
  const page = Math.max(leastPage, ...above.map(lastPage), ...earlier.map((each) => each.page));
  const below = (each: Landing): number => {
    const { y = 0, height = 0 } = each.pieces.at(-1) ?? {};
    return y + height + wanted - (each.placed.y + each.placed.height);
  };
  if (above.length > 0)
    return { page, y: Math.max(0, ...above.filter((each) => lastPage(each) === page).map(below)) };
  // With nothing above it, it keeps its distance from its neighbour's top.
  const beside = exposed.find((each) => each.page === page);
  return { page, y: beside ? (beside.pieces[0]?.y ?? 0) + wanted - beside.placed.y : 0 };
}

/** Between sections their whole width counts, since a backdrop or a later card may take it. */
function lanesOf(one: PlacedCard, other: PlacedCard): [Lane, Lane] {
  return one.section === other.section ? [one, other] : [one.section, other.section];
}

function sharesLane(upper: PlacedCard, lower: PlacedCard): boolean {
  const [one, other] = lanesOf(upper, lower);
  return one.x < other.x + other.width - SLACK && other.x < one.x + one.width - SLACK;
}

function hides(lower: PlacedCard, upper: PlacedCard): boolean {
  const [outer, inner] = lanesOf(lower, upper);
  return outer.x <= inner.x + SLACK && outer.x + outer.width >= inner.x + inner.width - SLACK;
}

/** Each page has its cards in the view's own order, which is the order in which they are read out. */
function pagesOf(cards: PlacedCard[], landings: Landing[]): PageItem[][] {
  const landingOf = new Map(landings.map((landing) => [landing.placed, landing]));
  const pages: PageItem[][] = [];
  for (const placed of cards) {
    const { page = 0, pieces = [] } = landingOf.get(placed) ?? {};
    pieces.forEach((piece, at) => (pages[page + at] ??= []).push(piece));
  }
  enforce('pages', pages.length);
  return pages.filter(Boolean);
}
