import type { PlacedCard } from './placed';

/** A card, or a part of one, with `y` measured from the top of its page. */
export interface PageItem extends PlacedCard {
  /** Set for a card that goes over several pages: how much of it came before, and its whole height. */
  slice?: { offset: number; wholeHeight: number };
  /** Set for a card that is taller than the page and cannot be split: the height it wanted. */
  shrunkFrom?: number;
}

const SLACK = 0.5;

/** Cuts a column of cards into pages, between cards where it can and never right after a heading. */
export function paginate(cards: PlacedCard[], pageHeight: number): PageItem[][] {
  const pages: PageItem[][] = [];
  let rest: PageItem[] = [...cards].sort(byTop);
  while (rest[0]) {
    const top = rest[0].y;
    const { page, later } = fillPage(rest, top + pageHeight, pageHeight);
    pages.push(page.map((item) => ({ ...item, y: item.y - top })));
    rest = later;
  }
  return pages;
}

function byTop(one: PlacedCard, other: PlacedCard): number {
  return one.y - other.y;
}

function fillPage(
  items: PageItem[],
  limit: number,
  pageHeight: number,
): { page: PageItem[]; later: PageItem[] } {
  const overflows = (item: PageItem): boolean => item.y + item.height > limit + SLACK;
  const first = items.find(overflows);
  if (!first) return { page: items, later: [] };

  let count = items.findIndex((item) => item.y >= first.y);
  while (items[count - 1]?.card.keepWithNext) count -= 1;
  const mustSplit = first.height > pageHeight && sliceHeight(first, limit - first.y) !== undefined;
  if (count > 0 && !mustSplit) return { page: items.slice(0, count), later: items.slice(count) };

  // On a page too low for a heading and its card, the card matters more.
  if (limit - first.y < Math.min(first.height, pageHeight) / 2 && !mustSplit) {
    const fromCard = items.filter((item) => item.y >= first.y);
    const lifted = first.y - (items[0]?.y ?? 0);
    const { page, later } = fillPage(fromCard, limit + lifted, pageHeight);
    return { page: page.map((item) => ({ ...item, y: item.y - lifted })), later };
  }

  const page: PageItem[] = [];
  const later: PageItem[] = [];
  for (const item of items) {
    if (!overflows(item)) page.push(item);
    else if (item.y > first.y) later.push(item);
    else {
      const [head, tail] = cut(item, limit - item.y);
      page.push(head);
      if (tail) later.push(tail);
    }
  }
  return { page, later: later.sort(byTop) };
}

/** The height of the longest start of the item that ends at one of its breaks and fits. */
function sliceHeight(item: PageItem, room: number): number | undefined {
  const offset = item.slice?.offset ?? 0;
  const fitting = (item.card.breaks?.(item.width) ?? [])
    .map((at) => at - offset)
    .filter((at) => at > SLACK && at <= room);
  return fitting.length > 0 ? Math.max(...fitting) : undefined;
}

function cut(item: PageItem, room: number): [PageItem, PageItem?] {
  // A card that is already split cannot shrink any more, so it is cut at the page's edge if it must be.
  const height = sliceHeight(item, room) ?? (item.slice || item.height > room * 2.5 ? room : undefined);
  if (height === undefined) return [{ ...item, height: room, shrunkFrom: item.height }];
  const slice = item.slice ?? { offset: 0, wholeHeight: item.height };
  return [
    { ...item, height, slice },
    {
      ...item,
      y: item.y + height,
      height: item.height - height,
      slice: { ...slice, offset: slice.offset + height },
    },
  ];
}
