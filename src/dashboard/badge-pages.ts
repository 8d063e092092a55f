import { bottomOf, CARD_GAP } from '@/cards/kit/layout/container';
import { paginate } from './paginate';
import { SLACK, type PageItem } from './pieces';
import { leastGapBetween, paddingOf, type PlacedCard } from './placed';

/** A page is drawn this much smaller sooner than leave badges out. */
const LEAST_SCALE = 0.8;

export interface Pages {
  pages: PageItem[][];
  /** Pages of the badges that no page of cards has room for. The index shows them. */
  spareBadges: PageItem[][];
}

const isBadges = ({ isHeader, card }: PlacedCard): boolean => isHeader === true && card.role === 'badges';

/** Badges stand above the first card while that stays on the first page. The others fill the room that pages leave. */
export function paginateWithBadges(cards: PlacedCard[], pageHeight: number, mayShrink: boolean): Pages {
  const rows = cards.filter(isBadges);
  if (rows.length === 0 || rows.length === cards.length)
    return { pages: paginate(cards, pageHeight, mayShrink), spareBadges: [] };
  let kept = cards[0]?.isHeader ? rows.filter(({ y, height }) => y + height < pageHeight).length : 0;
  const cut = (): PageItem[][] => paginate(without(rows.slice(kept), cards), pageHeight, mayShrink);
  let pages = cut();
  while (kept > 0 && pages[0]?.every(isBadges)) {
    kept -= 1;
    pages = cut();
  }
  const left = rows.slice(kept).filter((row) => !appendTo(pages, row, pageHeight));
  const spare = mayShrink ? left.filter((row) => !appendTo(pages, row, pageHeight / LEAST_SCALE)) : left;
  return {
    pages: pages.map((page) => squeezed(page, pageHeight)),
    spareBadges: paginate(
      spare.map((row, at) => ({ ...row, y: at * (row.height + CARD_GAP) })),
      pageHeight,
    ),
  };
}

/** What lay below the rows moves up. */
function without(rows: PlacedCard[], cards: PlacedCard[]): PlacedCard[] {
  const lift = (y: number): number =>
    rows.reduce((sum, row) => sum + (row.y < y ? row.height + CARD_GAP : 0), 0);
  return cards.filter((each) => !rows.includes(each)).map((each) => ({ ...each, y: each.y - lift(each.y) }));
}

function footOf(page: PageItem[]): number {
  return bottomOf(page.map((item) => ({ ...item, height: item.height + paddingOf(item.backdrops) })));
}

/** Puts the row at the foot of a page that it leaves no taller than `most`, and within no list if it can. Says if there was one. */
function appendTo(pages: PageItem[][], row: PlacedCard, most: number): boolean {
  const topOn = (page: PageItem[]): number => footOf(page) + leastGapBetween(page.at(-1), row);
  const roomy = pages.filter(
    (each) => topOn(each) + row.height <= most && !each.some((item) => item.shrunkFrom),
  );
  const page = roomy.find((each) => !each.some(goesOn)) ?? roomy[0];
  page?.push({ ...row, section: { ...row.section }, y: topOn(page) });
  return page !== undefined;
}

function goesOn({ slice, height }: PageItem): boolean {
  return !!slice && slice.offset + height < slice.wholeHeight - SLACK;
}

function squeezed(page: PageItem[], pageHeight: number): PageItem[] {
  const factor = pageHeight / footOf(page);
  if (factor > 0.99) return page;
  return page.map((item) => ({
    ...item,
    y: item.y * factor,
    height: item.height * factor,
    shrunkFrom: item.height,
  }));
}
