import type { Card, RawConfig } from '@/cards/core/card';
import { LEAST_TAP, type Cell, type CellNeeds } from '@/cards/core/cell';
import { stacked } from '@/cards/kit/layout/arrangements';
import { leastWidthOf, resolveAll } from '@/cards/kit/layout/container';
import { heightOfRows } from '@/cards/kit/layout/section-grid';
import { mapSurfaces } from '@/cards/kit/layout/surfaces';
import { createCardContext, type CardSetting } from '@/cards/registry/resolve-card';
import { once } from '@/libraries/es-toolkit';
import { enforce } from '@/limits';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { centred, whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { scaled, walk } from '@/scene/transform';
import { paginate } from '../paginate';
import type { PageItem } from '../pieces';
import { leavesOf } from '../placed';
import { arrange, GAP } from './arrange';
import { withFloors } from './floors';
import { markOnCard, marksBesideCards, type MarkRoom } from './mark-room';

/** A lone card without a shape for cells is enlarged on the screen by the first of these that it has room for. */
const ZOOMS = [1.5, 1.25];
const LEAST_ZOOM = 0.55;
/** In a narrower widget the rows of a list would have no room for their names. */
const NARROWEST_WITH_LISTS = 280;
const NARROWEST_OWN = 112;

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
export function fittedView(view: RawConfig, setting: CardSetting, enlargement: number): FittedView {
  const scale = Math.max(1, enlargement);
  const { viewport: canvas, locale, theme } = setting;
  function cardsOf(splitsLists: boolean): Card[] {
    const context = createCardContext({ ...setting, page: undefined, isFitted: true, splitsLists });
    return leavesOf(stacked(resolveAll(view.cards, context), canvas.width)).map(({ card }) => card);
  }
  const split = once(() => cardsOf(true));

  function onOnePage(cards: Card[], leastZoom: number): OnePage | undefined {
    const [lone] = cards.length === 1 ? cards : [];
    if (lone) return alone(lone, setting, leastZoom, scale);
    for (const { mark, area } of cards.length > 0 ? marksBesideCards(canvas, locale, GAP, scale) : []) {
      const items = arranged(cards, area, scale);
      if (items) return { items, mark, theme };
    }
    return undefined;
  }
  return {
    onOnePage: () =>
      (canvas.width * scale >= NARROWEST_WITH_LISTS ? onOnePage(cardsOf(false), 1) : undefined) ??
      onOnePage(split(), LEAST_ZOOM),
    onPages: (page) => onPages(split(), page),
  };
}

/** One card is the widget, whose ground takes the place of the card's own. */
function alone(
  card: Card,
  { viewport: canvas, locale, theme }: CardSetting,
  leastZoom: number,
  scale: number,
): OnePage | undefined {
  const bare = (cell: Cell): SceneNode[] => mapSurfaces(card.draw(cell), cell, theme, () => []);
  const plain = { ...theme, background: theme.card };
  if (card.cell) {
    const mark = markOnCard(canvas, locale, card.cell.isPicture);
    const draw = (cell: Cell): SceneNode[] => withFloors(bare(cell), cell);
    return { items: [{ ...itemOf({ ...card, draw }, whole(canvas)), corner: mark }], mark, theme: plain };
  }
  const needs = needsOf(card);
  const places = marksBesideCards(canvas, locale, card.breaks ? 0 : GAP, scale);
  const shareOf = ({ width, height }: Size): number => height / needs.leastHeight(width);
  // A card that cannot be split is drawn smaller sooner than cut.
  const place =
    places.find(({ area }) => shareOf(area) >= 1) ??
    (card.breaks?.(canvas.width).length ? undefined : places.find(({ area }) => shareOf(area) >= leastZoom));
  if (!place) return undefined;
  const { mark, area } = place;
  const heightAt = (zoom: number): number => card.height(area.width / zoom) * zoom;
  const zoom =
    ZOOMS.map((each) => each / scale).find(
      (each) =>
        each > 1 &&
        area.width / each >= 220 &&
        heightAt(each) <= area.height &&
        !cutsWords(card, area.width / each),
    ) ?? Math.min(1, shareOf(area));
  const height = stretches(card, area.width) ? area.height : Math.min(area.height, heightAt(zoom));
  const draw = zoomed(bare, zoom);
  return {
    items: [itemOf(floored({ ...card, draw }), centred(area, area.width, height))],
    mark,
    theme: plain,
  };
}

function cutsWords(card: Card, width: number): boolean {
  let isCut = false;
  walk(card.draw({ width, height: card.height(width) }), (node) => {
    isCut ||= node.kind === 'text' && node.text.endsWith('…');
  });
  return isCut;
}

/** It arranges itself in the height that it is given, as a chart does. */
function stretches(card: Card, width: number): boolean {
  return (card.grid?.min_rows ?? 0) >= 2 && !card.breaks?.(width).length;
}

/** A card without a shape for cells needs the height that it has in a view, unless it stretches. */
function needsOf(card: Card): CellNeeds {
  if (card.cell) return card.cell;
  const width = Math.max(leastWidthOf(card), card.breaks ? 300 : 160);
  function leastHeight(given: number): number {
    if (given < Math.min(NARROWEST_OWN, leastWidthOf(card))) return Infinity;
    const least = stretches(card, given) ? heightOfRows(card.grid?.min_rows ?? 0) : Infinity;
    return Math.max(LEAST_TAP, Math.min(card.height(given), least));
  }
  return { leastHeight, wish: { width, height: card.height(width) }, spansRow: card.keepWithNext };
}

function floored(card: Card): Card {
  return { ...card, draw: (size) => withFloors(card.draw(size), size) };
}

function itemOf(card: Card, area: Rect, section: Rect = area): PageItem {
  return { ...area, card, section, backdrops: [] };
}

function arranged(cards: Card[], area: Rect, scale?: number): PageItem[] | undefined {
  const needs = cards.map(needsOf);
  const cells = arrange(needs, area, scale);
  return (
    cells && cards.map((card, at) => itemOf({ ...floored(card), cell: needs[at] }, cells[at] as Rect, area))
  );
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
    const taken = cards.slice(from, from + (items?.length ?? 1));
    const kept =
      from + taken.length < cards.length
        ? taken.slice(0, taken.map(({ keepWithNext }) => !keepWithNext).lastIndexOf(true) + 1)
        : taken;
    // A heading follows its card to the next page, and is left out where a page is too low for both.
    if (kept[0]) pages.push(...(items ? [arranged(kept, area) ?? items] : inParts(kept[0], area)));
    enforce('pages', pages.length);
    from += kept.length || 1;
  }
  return pages;
}

function inParts(card: Card, area: Rect): PageItem[][] {
  const item = itemOf(floored(card), area);
  if (card.cell) return [[item]];
  const height = stretches(card, area.width) ? area.height : card.height(area.width);
  return paginate([{ ...item, height }], area.height).map((page) =>
    page.map((part) => legiblePart(part, card)),
  );
}

/** A card that was shrunk to its page gets its floors afterwards, and no part of one is lower than a finger. */
function legiblePart(part: PageItem, card: Card): PageItem {
  const { slice, shrunkFrom } = part;
  if (shrunkFrom) {
    const draw = zoomed(card.draw, part.height / shrunkFrom);
    return { ...part, card: floored({ ...card, draw }), shrunkFrom: undefined };
  }
  if (!slice || part.height >= LEAST_TAP) return part;
  const offset = Math.min(slice.offset, slice.wholeHeight - LEAST_TAP);
  return { ...part, height: LEAST_TAP, slice: { ...slice, offset } };
}

function zoomed(draw: Card['draw'], zoom: number): Card['draw'] {
  return ({ width, height }) => scaled(draw({ width: width / zoom, height: height / zoom }), zoom);
}
