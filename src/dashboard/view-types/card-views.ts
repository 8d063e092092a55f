import type { Card, CardArea, CardContext, RawConfig } from '@/cards/core/card';
import { isRecord, listOf } from '@/cards/core/fields';
import { laidOut } from '@/cards/custom/layout-card/layout-card';
import { stacked } from '@/cards/kit/layout/arrangements';
import { columnLayout } from '@/cards/kit/layout/columns';
import { CARD_GAP, resolveAll, shifted } from '@/cards/kit/layout/container';
import type { LayoutOptions } from './options';

const NARROWEST_WITH_SIDEBAR = 744;
const WIDEST_SIDEBAR = 380;

export function masonryView(
  view: RawConfig,
  context: CardContext,
  { width, fullWidth }: LayoutOptions,
): CardArea[] {
  const entries = resolveAll(view.cards, context).map((card) => ({ card }));
  return (
    columnLayout(entries, { flow: 'masonry', mostColumns: fullWidth ? 1 : undefined }).arrange?.(width) ?? []
  );
}

export function panelView(
  view: RawConfig,
  context: CardContext,
  { width, pageHeight }: LayoutOptions,
): CardArea[] {
  const cards = resolveAll(listOf(view.cards).slice(0, 1), context);
  return stacked(cards, width).map((area) =>
    fillsAnyRoom(area.card) ? { ...area, height: pageHeight } : area,
  );
}

/** Such as a map, whose height is a choice and not that of its content. */
function fillsAnyRoom({ grid, arrange }: Card): boolean {
  return !arrange && grid?.columns === 'full' && typeof grid.rows === 'number';
}

export function sidebarView(
  view: RawConfig,
  context: CardContext,
  { width, fullWidth }: LayoutOptions,
): CardArea[] {
  const isInSidebar = (card: unknown): boolean =>
    isRecord(card) && isRecord(card.view_layout) && card.view_layout.position === 'sidebar';
  const configs = listOf(view.cards);
  if (fullWidth || width < NARROWEST_WITH_SIDEBAR) return stacked(resolveAll(configs, context), width);
  const main = resolveAll(
    configs.filter((card) => !isInSidebar(card)),
    context,
  );
  const side = resolveAll(configs.filter(isInSidebar), context);
  const sideWidth = Math.min(WIDEST_SIDEBAR, Math.max(280, width / 3));
  const sideLeft = width - sideWidth;
  return [
    ...stacked(main, side.length > 0 ? sideLeft - CARD_GAP : width),
    ...shifted(stacked(side, sideWidth), sideLeft, 0),
  ];
}

/** The view types that layout-card adds. Any other custom type is laid out as masonry too. */
export function customView(view: RawConfig, context: CardContext, { width }: LayoutOptions): CardArea[] {
  return laidOut(view.type, view.layout ?? view.view_layout, view.cards, context)?.arrange?.(width) ?? [];
}
