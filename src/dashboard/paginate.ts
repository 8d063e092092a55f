import type { Backdrop } from '@/cards/core/card';
import { enforce } from '@/limits';
import { leastHeightOf, partThatFits, piecesOf, SLACK, trimmed, type PageItem, type Room } from './pieces';
import { LEAST_GAP, leastGapBetween, LOW_PAGE, paddingOf, type Lane, type PlacedCard } from './placed';

/** A heading gives way sooner than shrink its card below this. */
const LEAST_SCALE_UNDER_HEADING = 0.75;
const LONGEST_HEADING_RUN = 5;
const MOST_GIVEN_UP_WHEN_TIED = 0.45;

/** What a card puts up with sooner than leave the rest of a page blank. */
interface Thrift {
  /** A split card starts on a page only if this much of it fits there. */
  leastStart: number;
  /** A list is split though the next page would hold it whole. */
  splitsAny: boolean;
  /** A chart, dial or picture gives up this share of its height, if so much room is left to it. */
  mostGivenUp: number;
  leastRoomToFill: number;
  /** Any other card is drawn smaller by so much. */
  leastScale: number;
}

const USUAL: Thrift = {
  leastStart: 96,
  splitsAny: false,
  mostGivenUp: 0.2,
  leastRoomToFill: 128,
  leastScale: 1,
};
const ON_LOW_PAGE: Thrift = {
  leastStart: 44,
  splitsAny: true,
  mostGivenUp: 0.35,
  leastRoomToFill: 104,
  leastScale: 0.9,
};

/** A card once it has its pages. */
interface Landing {
  placed: PlacedCard;
  /** The index of its row. */
  row: number;
  /** The page of its first piece, from 0. */
  page: number;
  pieces: PageItem[];
  /** How much lower its first piece would lie if no gap above it had been narrowed. */
  raisedBy: number;
  /** A heading with nothing below it yet. */
  awaitsCard: boolean;
  /** A later page would give it no more room. */
  isAnchored: boolean;
}

/**
 * Cuts a view into pages. Each row of cards keeps its distance from what lies above it, or else starts
 * the next page, so columns flow on independently. A heading follows its card to the next page, and is
 * left out where a page is too low for both. A low page narrows its gaps as far as it must. Without
 * `mayShrink`, a card is drawn smaller only if a whole page is too low for it.
 */
export function paginate(cards: PlacedCard[], pageHeight: number, mayShrink: boolean = true): PageItem[][] {
  const isLow = pageHeight < LOW_PAGE;
  const rules = { ...(isLow ? ON_LOW_PAGE : USUAL), mayShrink };
  const rows = rowsOf(cards);
  /** After each row: its landings, and all those that a later row may lie directly below. */
  const steps: { landed: Landing[]; exposed: Landing[] }[] = [];
  const movedTo = new Map<number, number>();
  /** Each heading that is left out, with the card that it stood above. */
  const leftOut = new Map<PlacedCard, PlacedCard | undefined>();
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
    const start = startOf(row, above, exposed, movedTo.get(at) ?? 0, isLow);
    const sized = row.map((placed) => trimmed(placed, room.bottom - top));
    const isTied = at === opening || headings.some((each) => each.isAnchored && each.page === start.page);
    const stays = start.y <= top + SLACK || fitsAt(start.y, sized, room, isTied, rules);
    const page = stays ? start.page : start.page + 1;
    const y = stays ? Math.max(start.y, top) : top;
    enforce('pages', page + 1);

    const stranded = headings.find((each) => each.page < page);
    // A heading at the top of a page gains nothing by moving, unless another column holds its card back.
    const isHeldBack = stays && !movedTo.has(at);
    const canFollow = stranded && !movedTo.has(stranded.row) && (!stranded.isAnchored || isHeldBack);
    if (stranded && (canFollow || leadsToCard(rows, at))) {
      if (canFollow) movedTo.set(stranded.row, page);
      else
        leftOut.set(
          stranded.placed,
          row.find((each) => sharesLane(stranded.placed, each)),
        );
      steps.length = stranded.row;
      continue;
    }

    const isAnchored = y <= top + SLACK || movedTo.has(at) || (isTied && stays);
    const raisedBy = stays ? Math.max(0, start.spacedY - y) : 0;
    const landed = row.map((placed, across) => {
      const awaitsCard = placed.card.keepWithNext === true;
      const pieces = piecesOf(sized[across] ?? placed, y, room);
      const [heading] = [...leftOut].find(([, below]) => below === placed) ?? [];
      if (heading && pieces[0]) pieces[0].leftOutHeading = heading;
      return { placed, row: at, page, pieces, raisedBy, awaitsCard, isAnchored };
    });
    const stillExposed = exposed
      .filter(({ placed }) => !row.some((each) => hides(each, placed)))
      .map((each) => (each.awaitsCard && above.includes(each) ? { ...each, awaitsCard: false } : each));
    steps.push({ landed, exposed: [...stillExposed, ...landed] });
  }
  return pagesOf(
    cards,
    steps.flatMap(({ landed }) => landed),
    pageHeight,
  );
}

/** Under the header, or a heading that cannot move, a card does its best to stay: it splits, or shrinks a little. */
function fitsAt(
  y: number,
  row: PlacedCard[],
  { top, bottom }: Room,
  isTied: boolean,
  rules: Thrift & { mayShrink: boolean },
): boolean {
  const room = bottom - y;
  const spared = isTied ? MOST_GIVEN_UP_WHEN_TIED : rules.mayShrink ? rules.mostGivenUp : 0;
  return row.every((placed) => {
    const { card, height } = placed;
    if (height <= room + SLACK) return true;
    const isNearMiss = room >= Math.max(rules.leastRoomToFill, height * (1 - spared));
    if (isNearMiss && (leastHeightOf(placed) ?? Infinity) <= room) return true;
    const least = isTied
      ? Math.min(bottom - top, height) * LEAST_SCALE_UNDER_HEADING
      : height * rules.leastScale;
    if (rules.mayShrink && !card.keepWithNext && least <= room + SLACK) return true;
    const maySplit = isTied || rules.splitsAny || height > bottom - top;
    return maySplit && partThatFits(placed, room) >= rules.leastStart;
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
  narrowsGaps: boolean,
): { page: number; y: number; spacedY: number } {
  const { section, y: wanted = 0 } = row[0] ?? {};
  const lastPage = ({ page, pieces }: Landing): number => page + pieces.length - 1;
  const earlier = exposed.filter(({ placed }) => placed.section === section);
  const page = Math.max(leastPage, ...above.map(lastPage), ...earlier.map((each) => each.page));
  if (above.length === 0) {
    // With nothing above it, it keeps its distance from its neighbour's top.
    const beside = exposed.find((each) => each.page === page);
    const y = beside ? (beside.pieces[0]?.y ?? 0) + wanted - beside.placed.y : 0;
    return { page, y, spacedY: y + (beside?.raisedBy ?? 0) };
  }
  const start = { page, y: 0, spacedY: 0 };
  for (const { placed, pieces, raisedBy } of above.filter((each) => lastPage(each) === page)) {
    const { y = 0, height = 0 } = pieces.at(-1) ?? {};
    const gap = wanted - (placed.y + placed.height);
    start.y = Math.max(start.y, y + height + (narrowsGaps ? narrowed(gap, placed, row) : gap));
    start.spacedY = Math.max(start.spacedY, y + height + gap + (pieces.length === 1 ? raisedBy : 0));
  }
  return start;
}

/** The padding of the backdrops that end or begin in a gap stays, and sections stay further apart than cards. */
function narrowed(gap: number, upper: PlacedCard, row: PlacedCard[]): number {
  const around = [upper, ...row].flatMap(({ backdrops }) => backdrops);
  const isShared = (backdrop: Backdrop): boolean =>
    [upper, ...row].every(({ backdrops }) => backdrops.some((each) => each === backdrop));
  const padding = paddingOf([...new Set(around)].filter((each) => !isShared(each)));
  return Math.min(
    gap,
    padding + (gap - padding > 2 * LEAST_GAP ? 2 * LEAST_GAP : leastGapBetween(upper, row[0])),
  );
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
function pagesOf(cards: PlacedCard[], landings: Landing[], pageHeight: number): PageItem[][] {
  // For each page, the share of what its gaps gave up that it has room to give back.
  const shares: number[] = [];
  for (const { page, pieces, raisedBy } of landings) {
    const [first] = pieces;
    if (!first || raisedBy === 0) continue;
    const spare = pageHeight - paddingOf(first.backdrops) - first.y - first.height;
    shares[page] = Math.min(shares[page] ?? 1, Math.max(0, spare) / raisedBy);
  }
  const landingOf = new Map(landings.map((landing) => [landing.placed, landing]));
  const pages: PageItem[][] = [];
  for (const placed of cards) {
    const { page = 0, pieces = [], raisedBy = 0 } = landingOf.get(placed) ?? {};
    const drop = raisedBy * (shares[page] ?? 0);
    pieces.forEach((piece, at) =>
      (pages[page + at] ??= []).push(at === 0 && drop > 0 ? { ...piece, y: piece.y + drop } : piece),
    );
  }
  enforce('pages', pages.length);
  return pages.filter(Boolean);
}
