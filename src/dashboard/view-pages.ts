import type { Card, RawConfig } from '@/cards/core/card';
import { heightOfRows } from '@/cards/kit/layout/section-grid';
import { createCardContext, type CardSetting, type Deferral } from '@/cards/registry/resolve-card';
import type { Size } from '@/scene/nodes';
import { paginateWithBadges, type Pages } from './badge-pages';
import { layoutView } from './layout-view';
import type { PageItem } from './pieces';
import { LEAST_GAP } from './placed';

export interface PageOptions {
  page: Size;
  /** The keys of sections that are left out. */
  hiddenSections: string[];
  /** How much the canvas is enlarged. */
  scale: number;
  defer?: Deferral;
}

/** A view as pages, each with the view's bars at its foot. A bar that would crowd the cards out stays among them. */
export function viewPages(view: RawConfig, setting: CardSetting, options: PageOptions): Pages {
  const { page, hiddenSections, scale, defer = (_, resolve) => resolve() } = options;
  const { width } = page;
  const bars = new Map<RawConfig, PageItem>();
  let room = page.height;

  function pinned(config: RawConfig, card: Card): boolean {
    if (bars.has(config)) return true;
    const height = card.height(width);
    const y = room - height;
    if (y - LEAST_GAP < Math.max(heightOfRows(1), page.height / 2)) return false;
    bars.set(config, { card, x: 0, y, width, height, section: { x: 0, width }, backdrops: [] });
    room = y - LEAST_GAP;
    return true;
  }
  // Compact shapes have smaller text, so a larger font must not bring them on.
  const onScreen = scale > 1 ? { width: width * scale, height: page.height * scale } : page;
  const context = createCardContext({ ...setting, page: onScreen }, (config, resolve) => {
    const card = defer(config, resolve);
    return card?.role === 'bar' && pinned(config, card) ? null : card;
  });
  const fullWidth = setting.fullWidth ?? false;
  const placed = layoutView(view, context, { width, pageHeight: page.height, fullWidth, hiddenSections });
  // Enlarged text is never traded for a fuller page.
  const { pages, spareBadges } = paginateWithBadges(placed, room, scale <= 1);
  if (bars.size === 0) return { pages, spareBadges };
  const barsOn = (at: number): PageItem[] => [...bars.values()].map((bar) => ({ ...bar, isRepeat: at > 0 }));
  return {
    pages: (pages.length > 0 ? pages : [[]]).map((items, at) => [...items, ...barsOn(at)]),
    spareBadges,
  };
}
