import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { entityField, flagField, numberField, rawField, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import { entityList, listedState, timeFormatFields } from '@/cards/kit/entities/entity-list';
import { BADGE_SIZE, badgeFields, colorChoice, stateBadge } from '@/cards/kit/entities/state-badge';
import { padded, stacked, wrapped } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { cardTop, edgeInset } from '@/cards/kit/text/card-title';
import { nameLines } from '@/cards/kit/text/name-lines';
import { BODY_LINE } from '@/cards/kit/text/text-block';
import { tileControls, withUsualKind } from '@/cards/kit/tile/tile-controls';
import { hasTimestampState } from '@/entities/domains';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { centred, rect } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';

const entrySchema = v.object({
  entity: entityField,
  name: rawField,
  show_state: flagField,
  show_last_changed: flagField,
  tap_action: rawField,
  ...badgeFields,
  ...timeFormatFields,
});

const schema = v.object({
  title: textField,
  entities: entityList(entrySchema),
  columns: numberField,
  show_name: flagField,
  show_icon: flagField,
  show_state: flagField,
  color: rawField,
  state_color: flagField,
});

type GlanceConfig = v.InferOutput<typeof schema>;

interface Item {
  entry: v.InferOutput<typeof entrySchema>;
  entity: EntityState | undefined;
  name: string;
  state: string;
}

const USUAL_COLUMNS = 5;
const NARROWEST_COLUMN = 40;
/** In a widget of two cells, fewer columns leave room for whole values. */
const NARROW_PAGE = 200;
const COLUMN_ON_NARROW_PAGE = 56;
const ICON_HEIGHT = BADGE_SIZE + 16;
const ROW_GAP = 12;
const TEXT_INSET = 2;
/** One row of icons with names and states, in its padding. */
const LOWEST_PAGE = 114;
const TITLE_ROOM = 34;
const LOW_INSET = 4;
/** A name's second line borrows from the empty room above it and around the icon. */
const TALLEST_NAME = 30;

export const glanceCard: CardKind = defineCard(schema, (config, context) => {
  const { entities = [], title } = config;
  const wanted = Math.max(1, Math.floor(config.columns || Math.min(entities.length, USUAL_COLUMNS)));
  const items = entities.map((entry) => itemOf(context, entry));
  const narrowest =
    (context.page?.width ?? Infinity) < NARROW_PAGE ? COLUMN_ON_NARROW_PAGE : NARROWEST_COLUMN;
  function cellsOf(room: number, card: GlanceConfig): Block {
    const columns = Math.max(1, Math.min(wanted, Math.floor(room / narrowest)));
    const cellWidth = room / columns;
    // All names have one size, and so have all states, unless one is longer still.
    const sizeOf = (key: 'name' | 'state'): number =>
      items.every((item) => textWidth(item[key], { size: 14 }) <= cellWidth - 2 * TEXT_INSET) ? 14 : 12;
    const sizes = { name: sizeOf('name'), state: sizeOf('state') };
    const cells = items.map((item) => cell(context, card, item, cellWidth, sizes));
    return wrapped(cells, room, { gap: 0, lineGap: ROW_GAP });
  }
  function layOut(width: number): Block {
    const grid = cellsOf(width - 2 * CARD_INSET, config);
    return stacked([
      cardTop(context.theme, width, { title, page: context.page }),
      padded(grid, { left: CARD_INSET, bottom: edgeInset(context.page) }),
    ]);
  }
  const lines = [config.show_name, config.show_icon, config.show_state].filter((flag) => flag !== false);
  const masonrySize = (title ? 2 : 0) + lines.length * Math.ceil(entities.length / wanted);
  /** Without icons if there are words to show. */
  function layOutLow(width: number): Block {
    const hasWords = config.show_name !== false || config.show_state !== false;
    const grid = cellsOf(width - 2 * LOW_INSET, { ...config, show_icon: !hasWords });
    return stacked([
      cardTop(context.theme, width, { title, page: context.page }),
      padded(grid, { left: LOW_INSET, bottom: edgeInset(context.page) }),
    ]);
  }
  return {
    ...blockCard(context, { layOut, masonrySize }),
    forPage: (page) =>
      page.height < LOWEST_PAGE + (title ? TITLE_ROOM : 0)
        ? blockCard(context, { layOut: layOutLow })
        : undefined,
  };
});
glanceCard.takesTheme = true;
glanceCard.asTiles = (config) =>
  v
    .parse(schema, config)
    .entities?.map(({ entity, name, icon, show_state, show_last_changed, tap_action }) => ({
      type: 'tile',
      entity,
      name,
      icon,
      hide_state: (show_state ?? config.show_state) === false,
      state_content: show_last_changed ? 'last_changed' : undefined,
      // A glance switches nothing unless its config says so.
      tap_action: withUsualKind(tap_action, 'more-info'),
      icon_tap_action: { action: 'none' },
    }));

function itemOf(context: CardContext, entry: Item['entry']): Item {
  const { locale, home } = context;
  const entity = readEntity(context, entry.entity);
  const name = entity ? entityName(context, entity, entry.name) : entry.entity;
  const state = !entity
    ? locale.t(home.isFetched(entry.entity) ? 'list.notFound' : 'card.loading')
    : entry.show_last_changed && !hasTimestampState(entity)
      ? stateContent(context, entity, 'last_changed')
      : listedState(context, entity, entry);
  return { entry, entity, name, state };
}

function cell(
  context: CardContext,
  card: GlanceConfig,
  { entry, entity, name, state }: Item,
  width: number,
  sizes: { name: number; state: number },
): Block {
  const { theme } = context;
  const lineArea = rect(TEXT_INSET, 0, width - 2 * TEXT_INSET, BODY_LINE);
  const style = (size: number): TextStyle => ({ size, color: theme.text, align: 'center' });
  const line = (nodes: SceneNode[]): Block => ({ width, height: BODY_LINE, nodes });
  const color = colorChoice(entry) ?? colorChoice(card) ?? 'state';
  const face = (area: Rect): SceneNode[] =>
    entity
      ? stateBadge(context, entity, { ...entry, color }, area)
      : [icon(area, 'alert-outline', theme.warning)];
  const { height, nodes } = stacked([
    ...(card.show_name !== false && name
      ? [line(nameLines(lineArea, name, style(sizes.name), TALLEST_NAME))]
      : []),
    ...(card.show_icon !== false
      ? [{ width, height: ICON_HEIGHT, nodes: face(centred(rect(0, 0, width, ICON_HEIGHT), BADGE_SIZE)) }]
      : []),
    ...(card.show_state !== false && entry.show_state !== false
      ? [line([text(lineArea, state, { ...style(sizes.state), minSize: 10 })])]
      : []),
  ]);
  const control = entity && tileControls(context, entity, entry, { name, state }).body;
  const reach = rect(0, -ROW_GAP / 2, width, height + ROW_GAP);
  return { width, height, nodes: [...nodes, ...controlArea(reach, control, theme.cardRadius)] };
}
