import * as v from '@/libraries/valibot';
import { defineCard, type Card, type CardContext, type CardKind, type RawConfig } from '../card';
import { listOf } from '../conditional/list-of';
import { matchesScreen } from '../conditional/screen';
import { flagField, isRecord, numberField, rawField, recordField, textField } from '../fields';
import { clamp } from '../grid/placement';
import { container } from '../stack/container';
import { columnLayout, type ColumnEntry } from './columns';
import { cssGrid, type GridEntry } from './css-grid';

const schema = v.looseObject({
  layout_type: textField,
  /** The options, or in the card's first version the name of the layout. */
  layout: rawField,
  layout_options: recordField,
  card_options: recordField,
  cards: rawField,
  entities: rawField,
});

const columnSchema = v.object({
  width: numberField,
  column_width: numberField,
  max_cols: numberField,
  max_columns: numberField,
  min_height: numberField,
  rtl: flagField,
});

/** Also draws the views whose type is one of its layouts. */
export const layoutCard: CardKind = defineCard(schema, (config, context) => {
  const kind = (config.layout_type ?? String(config.layout)).replace(/^custom:|-layout$/g, '');
  const options = isRecord(config.layout) ? config.layout : (config.layout_options ?? config);
  const entries = [...listOf(config.cards), ...listOf(config.entities)].flatMap(
    (each) => entryOf(each, config.card_options, context) ?? [],
  );
  const cards = entries.filter((entry) => entry !== 'break');
  if (cards.length === 0) return null;
  if (kind === 'grid') return cssGrid(cards, { ...options, ...overrideFor(options.mediaquery, context) });

  const { width, column_width, max_cols, max_columns, min_height, rtl } = v.parse(columnSchema, options);
  const inColumns = entries.map((entry): ColumnEntry =>
    entry === 'break' ? entry : { card: entry.card, column: v.parse(numberField, entry.style.column) },
  );
  return columnLayout(inColumns, {
    flow: kind === 'vertical' || kind === 'horizontal' ? kind : 'masonry',
    columnWidth: width ?? column_width,
    mostColumns: max_cols ?? max_columns,
    leastSize: min_height,
    fromTheRight: rtl,
  });
});

function entryOf(
  config: unknown,
  shared: RawConfig | undefined,
  context: CardContext,
): GridEntry | 'break' | null {
  if (config === 'break' || (isRecord(config) && config.type === 'custom:layout-break')) return 'break';
  const own = isRecord(config) ? config : { entity: config };
  const style = isRecord(own.view_layout) ? own.view_layout : {};
  const card = isShown(style.show, context)
    ? context.card({ type: own.entity ? 'entity' : undefined, ...shared, ...own })
    : null;
  return card && { card, style };
}

function isShown(show: unknown, context: CardContext): boolean {
  if (context.ignoreConditions) return true;
  if (!isRecord(show)) return show !== 'never';
  return show.sidebar !== 'shown' && (!show.mediaquery || matchesScreen(show.mediaquery, context));
}

/** Only the first query that matches counts. */
function overrideFor(queries: unknown, context: CardContext): RawConfig {
  const [, style] =
    Object.entries(isRecord(queries) ? queries : {}).find(([query]) => matchesScreen(query, context)) ?? [];
  return isRecord(style) ? style : {};
}

export const gapCard: CardKind = defineCard(
  v.object({ height: numberField, size: numberField }),
  ({ height = 50, size }): Card => ({
    ...container([], () => []),
    masonrySize: size,
    height: () => clamp(height, 0, 500),
  }),
);
