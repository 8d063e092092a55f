import type { Card, CardArea, CardContext, RawConfig } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import { isRecord, numberField } from '@/cards/core/fields';
import { stacked } from '@/cards/kit/layout/arrangements';
import { centredColumns } from '@/cards/kit/layout/columns';
import { CARD_GAP, shifted } from '@/cards/kit/layout/container';
import { LOWEST_WITH_BACKDROPS } from '@/cards/kit/layout/page-room';
import { clamp, placeCells, rowTops } from '@/cards/kit/layout/placement';
import { isSpacer, section, sectionBackdrop, sectionCards } from '@/cards/kit/layout/section';
import { sumBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { enforce } from '@/limits';
import { sectionsOf } from '../sections';
import type { LayoutOptions } from './options';

const SECTION_GAP = 24;
/** The frontend's least column, and the gap that it keeps between columns and on either side. */
const FRONTEND = { column: 320, gap: 32 };
const MOST_ROW_SPAN = 20;

interface ShownSection {
  config: RawConfig;
  cards: Card[];
  inSidebar: boolean;
}

/** How many columns of sections a widget so wide has room for. */
export function sectionColumns(view: RawConfig, viewportWidth: number): number {
  const most = Math.floor(v.parse(numberField, view.max_columns) ?? 4);
  const fitting = Math.floor((viewportWidth - FRONTEND.gap) / (FRONTEND.column + FRONTEND.gap));
  return Math.max(1, Math.min(most, fitting));
}

export function sectionsView(view: RawConfig, context: CardContext, options: LayoutOptions): CardArea[] {
  const hasSidebar = isRecord(view.sidebar) && conditionsMet(view.sidebar.visibility, context);
  const chosen = sectionsOf(view, context).filter(
    ({ key, inSidebar }) => !options.hiddenSections.includes(key) && (hasSidebar || !inSidebar),
  );
  // Before any is resolved, since what a card reads is fetched.
  enforce(
    'cards',
    sumBy(chosen, ({ config }) => (Array.isArray(config.cards) ? config.cards.length : 0)),
  );
  const shown = chosen
    .map((each) => ({ ...each, cards: sectionCards(each.config, context) }))
    .filter(
      ({ cards, config, inSidebar }) =>
        cards.length > 0 || (context.viewColumns > 1 && !inSidebar && isSpacer(config, context)),
    );
  const side = shown.filter(({ inSidebar }) => inSidebar);
  const main = shown.filter(({ inSidebar }) => !inSidebar);
  const wanted = main.reduce((sum, { config }) => sum + spanOf(config.column_span), side.length > 0 ? 1 : 0);
  const count = clamp(wanted, 1, context.viewColumns);
  const { left, pitch } = centredColumns(options.width, count, SECTION_GAP);
  const cardOf = ({ config, cards }: ShownSection, span: number = 1): Card =>
    section(cards, {
      span,
      fullWidth: options.fullWidth,
      backdrop:
        cards.length === 0 || options.pageHeight < LOWEST_WITH_BACKDROPS
          ? undefined
          : sectionBackdrop(config, context),
    });

  // The frontend has a switch between content and sidebar on a phone. Here the sidebar follows.
  const isBeside = count > 1 && side.length > 0;
  const mainCount = isBeside ? count - 1 : count;
  const flowing = isBeside ? main : shown;
  const cells = placeCells(
    flowing.map(({ config }) => ({
      columns: spanOf(config.column_span),
      rows: mainCount > 1 ? Math.min(spanOf(config.row_span), MOST_ROW_SPAN) : 1,
    })),
    mainCount,
    view.dense_section_placement === true,
  );
  const sized = cells.map((cell, at) => {
    const card = cardOf(flowing[at] as ShownSection, cell.columns);
    const width = cell.columns * pitch - SECTION_GAP;
    return { ...cell, card, width, x: left + cell.column * pitch, ownHeight: card.height(width) };
  });
  // Beside a section with a background, the others move down so that their cards line up.
  const paddedRows = new Set(sized.flatMap(({ card, row }) => (card.backdrop ? row : [])));
  const filled = sized.filter((_, at) => flowing[at]?.cards.length);
  const placed = filled.map((each) => {
    const drop = paddedRows.has(each.row) && !each.card.backdrop ? CARD_GAP : 0;
    return { ...each, drop, height: each.ownHeight + 2 * drop };
  });
  const tops = rowTops(placed, SECTION_GAP);
  const sidebar = stacked(isBeside ? side.map((each) => cardOf(each)) : [], pitch - SECTION_GAP, SECTION_GAP);
  return [
    ...placed.map(({ card, x, row, drop, width, ownHeight }) => ({
      card,
      x,
      y: (tops[row] ?? 0) + drop,
      width,
      height: ownHeight,
    })),
    ...shifted(sidebar, left + mainCount * pitch, 0),
  ];
}

function spanOf(value: unknown): number {
  return Math.max(1, Math.round(v.parse(numberField, value) ?? 1));
}
