import { defineCard, type Card, type CardContext, type CardKind, type RawConfig } from '@/cards/core/card';
import { matchesScreen } from '@/cards/core/conditions/screen';
import { adapt, type Options } from '@/cards/core/declared-options';
import { flagField, isRecord, listOf, numberField } from '@/cards/core/fields';
import { withEntityKey } from '@/cards/kit/entities/entity-list';
import { column } from '@/cards/kit/layout/arrangements';
import { columnLayout, type ColumnEntry } from '@/cards/kit/layout/columns';
import { container } from '@/cards/kit/layout/container';
import { clamp } from '@/cards/kit/layout/placement';
import * as v from '@/libraries/valibot';
import { cssGrid, type GridEntry } from './css-grid';

const LAYOUT_CARD = { project: 'thomasloven/lovelace-layout-card', release: '2.4.7' };
const LAYOUTS = ['masonry', 'horizontal', 'vertical', 'grid'];

const layoutOptions: Options = {
  followed:
    'width max_cols min_height rtl mediaquery grid-template-columns grid-template-areas grid-auto-flow',
  style: `margin padding height card_margin max_width column_widths reflow place-items place-content grid
    grid-template grid-template-rows grid-auto-rows grid-auto-columns grid-gap grid-row-gap grid-column-gap`,
};

const columnSchema = v.object({
  width: numberField,
  max_cols: numberField,
  min_height: numberField,
  rtl: flagField,
});

export const layoutCard: CardKind = adapt(
  {
    ...LAYOUT_CARD,
    options: {
      followed: 'cards entities',
      choices: {
        layout_type: LAYOUTS.map(
          (name) => `${name} ${name}-layout custom:${name} custom:${name}-layout`,
        ).join(' '),
      },
      nested: { layout: layoutOptions, layout_options: layoutOptions },
    },
  },
  ({ layout_type: type, layout, layout_options, cards, entities }, context) =>
    // Without a type it is Home Assistant's own masonry, which has no options.
    laidOut(
      type,
      type && (layout || layout_options),
      entities ? listOf(entities).map(entityAsCard) : cards,
      context,
    ),
);

function entityAsCard(listed: unknown): unknown {
  const config = withEntityKey(listed);
  return isRecord(config) ? { ...config, type: config.type || 'entity' } : config;
}

/** The cards of a card or a view in the layout that the type names, or else as masonry. */
export function laidOut(type: unknown, layout: unknown, configs: unknown, context: CardContext): Card | null {
  const kind = String(type).replace(/^custom:|-layout$/g, '');
  const options = isRecord(layout) ? layout : {};
  const entries = listOf(configs).flatMap((each) => entryOf(each, context) ?? []);
  const cards = entries.filter((entry) => entry !== 'break');
  if (cards.length === 0) return null;
  if (context.fullWidth) return column(cards.map(({ card }) => card));
  if (kind === 'grid') return cssGrid(cards, { ...options, ...overrideFor(options.mediaquery, context) });

  const { width, max_cols, min_height, rtl } = v.parse(columnSchema, options);
  const inColumns = entries.map((entry): ColumnEntry =>
    entry === 'break'
      ? entry
      : { card: entry.card, column: v.parse(numberField, entry.style.column) || undefined },
  );
  return columnLayout(inColumns, {
    flow: kind === 'vertical' || kind === 'horizontal' ? kind : 'masonry',
    columnWidth: width || undefined,
    mostColumns: max_cols || undefined,
    leastSize: min_height || undefined,
    fromTheRight: rtl,
  });
}

function entryOf(config: unknown, context: CardContext): GridEntry | 'break' | null {
  const { type, view_layout: own } = isRecord(config) ? config : ({} as RawConfig);
  const style = isRecord(own) ? own : {};
  if (!isShown(style.show, context)) return null;
  if (type === 'custom:layout-break') return 'break';
  const card = context.card(config);
  return card && { card, style };
}

function isShown(show: unknown, context: CardContext): boolean {
  if (!isRecord(show)) return show !== 'never';
  return show.sidebar !== 'shown' && (!show.mediaquery || matchesScreen(show.mediaquery, context));
}

/** Only the first query that matches counts. */
function overrideFor(queries: unknown, context: CardContext): RawConfig {
  const [, style] =
    Object.entries(isRecord(queries) ? queries : {}).find(([query]) => matchesScreen(query, context)) ?? [];
  return isRecord(style) ? style : {};
}

export const gapCard: CardKind = adapt(
  { ...LAYOUT_CARD, options: { followed: 'height size' } },
  defineCard(v.object({ height: numberField, size: numberField }), ({ height = 50, size }): Card => ({
    ...container([], () => []),
    masonrySize: size,
    height: () => clamp(height, 0, 500),
  })),
);

/** Outside a layout of columns it does nothing. */
export const layoutBreak: CardKind = adapt({ ...LAYOUT_CARD, options: {} }, () => null);
