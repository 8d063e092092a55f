import type { Card, CardArea, CardContext, RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { stacked } from '@/cards/kit/layout/arrangements';
import { bottomOf, CARD_GAP, shifted } from '@/cards/kit/layout/container';
import { leavesOf, LOW_PAGE, type PlacedCard } from './placed';
import { customView, masonryView, panelView, sidebarView } from './view-types/card-views';
import { viewHeader } from './view-types/header';
import type { LayoutOptions } from './view-types/options';
import { sectionColumns, sectionsView } from './view-types/sections-view';

type ViewType = (view: RawConfig, context: CardContext, options: LayoutOptions) => CardArea[];

const VIEW_TYPES = new Map<unknown, ViewType>([
  ['sections', sectionsView],
  ['masonry', masonryView],
  ['panel', panelView],
  ['sidebar', sidebarView],
]);

/** On a low page, a header that leaves no room for a heading and a tile comes after the cards. */
const ROOM_UNDER_HEADER = 112;
const SECTIONS_MARGIN = 16;

function typeOf(view: RawConfig): unknown {
  return view.type || (view.panel ? 'panel' : view.sections ? 'sections' : 'masonry');
}

/** What `view_columns` conditions compare with. */
export function viewColumnsOf(view: RawConfig, viewportWidth: number, fullWidth: boolean): number {
  if (typeOf(view) !== 'sections') return 0;
  return fullWidth ? 1 : sectionColumns(view, viewportWidth);
}

/** Gives every visible card of a view its place, as on a screen that is as tall as it needs to be. */
export function layoutView(view: RawConfig, context: CardContext, options: LayoutOptions): PlacedCard[] {
  const { width } = options;
  const type = typeOf(view);
  const hasSections = type === 'sections';
  const alone = (card: Card | null): CardArea[] => (card ? stacked([card], width) : []);
  const headerConfig = hasSections && isRecord(view.header) ? view.header : {};
  const header = alone(type === 'panel' ? null : viewHeader(view.badges, headerConfig, context, width));
  const body = (VIEW_TYPES.get(type) ?? customView)(view, context, options);
  const footer = alone(
    hasSections && isRecord(view.footer) && view.footer.card ? context.card(view.footer.card) : null,
  );

  const crowdsOut = options.pageHeight < Math.min(LOW_PAGE, bottomOf(header) + ROOM_UNDER_HEADER);
  const parts = crowdsOut ? [body, header, footer] : [header, body, footer];
  let top = 0;
  return parts.flatMap((part) => {
    const areas = shifted(part, 0, top);
    if (part.length > 0) top = bottomOf(areas) + (hasSections ? SECTIONS_MARGIN : CARD_GAP);
    const leaves = leavesOf(areas);
    return part === header ? leaves.map((leaf) => ({ ...leaf, isHeader: true })) : leaves;
  });
}
