import { partThatFits, piecesOf, SLACK, type PageItem } from './pieces';
import { paddingOf, type Lane, type PlacedCard } from './placed';

/** A split card starts on a page only if this much of it fits there. */
const LEAST_START = 96;
/** A heading gives way sooner than shrink its card below this. */
const LEAST_SCALE_UNDER_HEADING = 0.75;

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

  while (steps.length < rows.length) {
    const at = steps.length;
    const row = (rows[at] ?? []).filter((placed) => !leftOut.has(placed));
    const exposed = steps[at - 1]?.exposed ?? [];
    const above = exposed.filter(({ placed }) => row.some((each) => sharesLane(placed, each)));
    const heading = above.findLast(({ awaitsCard }) => awaitsCard);
    const top = Math.max(0, ...row.map(({ backdrops }) => paddingOf(backdrops)));
    const bottom = pageHeight - top;
    let { page, y } = startOf(row, above, exposed, movedTo.get(at) ?? 0);
    y = Math.max(y, top);

    const isTied = heading !== undefined && heading.isAnchored && heading.page === page;
    const fits = (placed: PlacedCard): boolean =>
      placed.height <= bottom - y + SLACK ||
      ((isTied || placed.height > bottom - top) && partThatFits(placed, 0, bottom - y) >= LEAST_START);
    if (y > top + SLACK && !row.every(fits)) {
      const wanted = Math.min(bottom - top, Math.max(...row.map(({ height }) => height)));
      if (!isTied || row.every(({ card }) => card.keepWithNext)) [page, y] = [page + 1, top];
      else if (bottom - y < wanted * LEAST_SCALE_UNDER_HEADING) {
        leftOut.add(heading.placed);
        steps.length = heading.row;
        continue;
      }
    }
    if (heading && page > heading.page && !heading.isAnchored) {
      movedTo.set(heading.row, page);
      steps.length = heading.row;
      continue;
    }

    const isAnchored = y <= top + SLACK || movedTo.has(at) || (isTied && heading.page === page);
    const landed = row.map((placed) => {
      const awaitsCard = placed.card.keepWithNext === true;
      return { placed, row: at, page, pieces: piecesOf(placed, y, top, bottom), awaitsCard, isAnchored };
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
  return pages.filter(Boolean);
}
