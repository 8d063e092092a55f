import type { Card, RawConfig } from '@/cards/core/card';
import { LEAST_TAP, type Cell, type CellNeeds } from '@/cards/core/cell';
import { stacked } from '@/cards/kit/layout/arrangements';
import { leastWidthOf, resolveAll } from '@/cards/kit/layout/container';
import { heightOfRows } from '@/cards/kit/layout/section-grid';
import { mapSurfaces } from '@/cards/kit/layout/surfaces';
import { createCardContext, type CardSetting } from '@/cards/registry/resolve-card';
import { enforce } from '@/limits';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { paginate } from '../paginate';
import type { PageItem } from '../pieces';
import { leavesOf } from '../placed';
import { arrange } from './arrange';
import { withFloors } from './floors';
import { markOnCard, marksBesideCards, type MarkRoom } from './mark-room';

export interface OnePage {
  items: PageItem[];
  mark: MarkRoom;
  /** A lone card's colour is the widget's own. */
  theme: Theme;
}

export interface FittedView {
  /** All the cards on the whole of the widget, if they fit there. */
  onOnePage(): OnePage | undefined;
  onPages(page: Size): PageItem[][];
}

/** Chosen cards, laid out for the widget's size in the owner's order. Stacks and grids give up their own arrangement. */
export function fittedView(view: RawConfig, setting: CardSetting): FittedView {
  const { viewport: canvas, locale, theme } = setting;
  const context = createCardContext({ ...setting, page: undefined, isFitted: true });
  const cards = leavesOf(stacked(resolveAll(view.cards, context), canvas.width)).map(({ card }) => card);

  function onOnePage(): OnePage | undefined {
    const [lone] = cards.length === 1 ? cards : [];
    const plain = { ...theme, background: theme.card };
    const bare = (card: Card, cell: Cell): SceneNode[] => mapSurfaces(card.draw(cell), cell, theme, () => []);
    if (lone?.cell) {
      const mark = markOnCard(canvas, locale, lone.cell.isPicture);
      const item = itemOf(lone, whole(canvas), (size) => bare(lone, { ...size, corner: mark }));
      return { items: [item], mark, theme: plain };
    }
    for (const { mark, area } of marksBesideCards(canvas, locale)) {
      const items = arranged(cards, area);
      if (items && lone)
        return { items: [itemOf(lone, area, (size) => bare(lone, size))], mark, theme: plain };
      if (items) return { items, mark, theme };
    }
    return undefined;
  }
  return { onOnePage, onPages: (page) => onPages(cards, page) };
}

/** A card without a shape for cells needs the height that it has in a view, unless it is a chart or the like. */
function needsOf(card: Card): CellNeeds {
  if (card.cell) return card.cell;
  const width = Math.max(leastWidthOf(card), card.breaks ? 300 : 160);
  function leastHeight(given: number): number {
    if (given < Math.min(150, leastWidthOf(card))) return Infinity;
    const rows = card.breaks?.(given).length ? 0 : (card.grid?.min_rows ?? 0);
    return Math.max(LEAST_TAP, Math.min(card.height(given), rows >= 2 ? heightOfRows(rows) : Infinity));
  }
  return { leastHeight, wish: { width, height: card.height(width) } };
}

function itemOf(card: Card, area: Rect, draw: Card['draw'] = card.draw): PageItem {
  const floored = { ...card, draw: (size: Size) => withFloors(draw(size), size) };
  return { ...area, card: floored, section: area, backdrops: [] };
}

function arranged(cards: Card[], area: Rect): PageItem[] | undefined {
  const cells = arrange(cards.map(needsOf), area);
  return cells && cards.map((card, at) => ({ ...itemOf(card, cells[at] as Rect), section: area }));
}

/** Each page takes as many cards as fit it. One that is too long for a page goes over several. */
function onPages(cards: Card[], page: Size): PageItem[][] {
  const area = whole(page);
  const pages: PageItem[][] = [];
  for (let from = 0; from < cards.length;) {
    let items: PageItem[] | undefined;
    for (let count = 1; from + count <= cards.length; count += 1) {
      const more = arranged(cards.slice(from, from + count), area);
      if (!more) break;
      items = more;
    }
    pages.push(...(items ? [items] : inParts(cards[from] as Card, area)));
    enforce('pages', pages.length);
    from += items?.length ?? 1;
  }
  return pages;
}

function inParts(card: Card, area: Rect): PageItem[][] {
  const item = itemOf(card, area);
  if (card.cell) return [[item]];
  return paginate([{ ...item, height: card.height(area.width) }], area.height);
}
