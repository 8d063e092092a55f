import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { entityField, flagField, numberField, optional, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { rowsVisual } from '@/cards/kit/cell/rows';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { isLowPage } from '@/cards/kit/layout/page-room';
import { cardTitle } from '@/cards/kit/text/card-title';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { remark } from '@/cards/kit/text/remark';
import { hasNoValue } from '@/entities/domains';
import { inDomain } from '@/entities/inventory';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { supports } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { icon } from '@/scene/icon';
import { box, rect, tapArea } from '@/scene/shapes';
import { text } from '@/scene/text';
import { todoItems } from '@/snapshot/resources/todo';
import { ITEM_HEIGHT, itemColumns, itemRow } from './item-row';
import {
  COMPLETED,
  isDone,
  isDueBy,
  lastDayOf,
  NEEDS_ACTION,
  ordered,
  tickControl,
  withTicks,
  type ShownItem,
} from './items';

const period = v.object({ period: v.picklist(['day', 'week', 'month', 'year']), offset: numberField });

const schema = v.object({
  entity: entityField,
  title: textField,
  hide_completed: flagField,
  hide_create: flagField,
  hide_section_headers: flagField,
  display_order: textField,
  item_tap_action: textField,
  due_date_period: optional(v.object({ calendar: period })),
});

const CAN_CREATE = 1;
const CAN_UPDATE = 4;
const HEADER_HEIGHT = 32;
/** A title, a section's header and an item. On a lower page, the ticks alone tell the sections apart. */
const LOWEST_HEADED_PAGE = 120;

export const todoListCard: CardKind = defineCard(schema, (config, context) => {
  const { home, locale, theme, page } = context;
  const resource = todoItems(config.entity);
  const stored = home.read(resource);
  const list = readEntity(context, config.entity);
  if (!list) return missingEntityCard(context, config.entity);

  const isAvailable = !hasNoValue(list.state);
  const all = withTicks(list, stored ?? []);
  const lastDay = config.due_date_period && lastDayOf(context, config.due_date_period.calendar);
  const shown = ordered(all, config.display_order, locale).filter(
    (item) => !lastDay || isDueBy(locale, item, lastDay),
  );
  // A ticked item keeps its place until the server has answered, so that the next tap finds its own.
  const withStatus = (status: string | null): ShownItem[] =>
    shown.filter((item) => (item.status ?? null) === status);
  const rowTicks = config.item_tap_action ? config.item_tap_action === 'toggle' : !context.iconOnly;
  const canTick = isAvailable && supports(list, CAN_UPDATE);

  function section(title: string, items: ShownItem[], width: number): Block[] {
    const rows = items.map((item) => {
      const tick = canTick && item.status ? tickControl(locale, list!, all, item) : undefined;
      return itemRow(context, item, width, { tick, rowTicks });
    });
    const isHeaded =
      !config.hide_section_headers && rows.length > 0 && (page?.height ?? Infinity) >= LOWEST_HEADED_PAGE;
    return isHeaded ? [header(context, title, width), ...rows] : rows;
  }

  const active = withStatus(NEEDS_ACTION);
  const unmarked = withStatus(null);
  const whyEmpty = !isAvailable
    ? stateText(context, list)
    : locale.t(stored ? 'list.todo.empty' : home.failure(resource) ? 'list.failed' : 'card.loading');
  const canAdd = isAvailable && !config.hide_create && supports(list, CAN_CREATE);
  function layOut(width: number): Block {
    const done = section(
      locale.t('list.todo.completed'),
      config.hide_completed ? [] : withStatus(COMPLETED),
      width,
    );
    const rule = { width, height: 13, nodes: [box(rect(0, 6, width, 1), { fill: theme.divider })] };
    const body = stacked([
      ...(config.title ? [cardTitle(theme, width, { title: config.title, overlap: 16, page })] : []),
      ...(active.length + unmarked.length === 0 ? [remark(theme, whyEmpty, width)] : []),
      ...section(locale.t('list.todo.active'), active, width),
      ...section(locale.t('list.todo.noStatus'), unmarked, width),
      ...(canAdd ? [addRow(context, config.entity, width)] : []),
      ...(done.length > 0 && !isLowPage(page) ? [{ ...rule, keepWithNext: true }] : []),
      ...done,
    ]);
    return padded(body, { top: config.title ? 0 : 8, bottom: 8 });
  }

  const name = config.title ?? entityName(context, list);
  const open = {
    label: locale.t('action.details', { name }),
    tap: { kind: 'navigate', path: pageOf(config.entity) },
  } as const;
  return blockCard(context, {
    layOut,
    masonrySize: config.title ? 5 : 3,
    body: open,
    forCell() {
      const rows = [...active, ...unmarked].map((item) => ({
        label: item.summary ?? '',
        icon: isDone(item) ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline',
        color: theme.primary,
        control: canTick && item.status ? tickControl(locale, list, all, item) : undefined,
      }));
      const add = { label: locale.t('list.todo.add') };
      return gistShape(theme, {
        name,
        emblem: iconEmblem(theme, { icon: 'clipboard-list', color: theme.primary }),
        state: rows.length > 0 ? undefined : whyEmpty,
        visuals: rowsVisual(context, rows, {
          last: canAdd ? { ...add, icon: 'plus', control: { ...open, ...add } } : undefined,
        }),
        body: open,
      });
    },
  });
});
todoListCard.takesTheme = true;

/** It names no list: it shows the shopping list integration's. */
export const shoppingListCard: CardKind = (config, context) => {
  const { home } = context;
  const usual = 'todo.shopping_list';
  const isRenamed = home.isFetched(usual) && !home.state(usual);
  const renamed = (isRenamed ? inDomain(home, 'todo') : []).find(
    ({ platform }) => platform === 'shopping_list',
  );
  return todoListCard({ entity: renamed?.id ?? usual, ...config }, context);
};
shoppingListCard.takesTheme = true;

function pageOf(entityId: string): string {
  return `/todo?entity_id=${entityId}`;
}

function header({ theme }: CardContext, title: string, width: number): Block {
  const area = rect(CARD_INSET, 0, width - 2 * CARD_INSET, HEADER_HEIGHT);
  const nodes = [text(area, title, { size: 14, weight: 500, color: theme.text })];
  return { width, height: HEADER_HEIGHT, nodes, keepWithNext: true };
}

/** A widget takes no typing, so this leads to the list's page on the server. */
function addRow({ theme, locale }: CardContext, entityId: string, width: number): Block {
  const label = locale.t('list.todo.add');
  const { boxLeft, boxWidth, textLeft, room } = itemColumns(width);
  return {
    width,
    height: ITEM_HEIGHT,
    nodes: [
      icon(rect(boxLeft, 0, boxWidth, ITEM_HEIGHT), 'plus', theme.primary),
      text(rect(textLeft, 0, room, ITEM_HEIGHT), label, {
        size: 14,
        color: theme.secondaryText,
      }),
      tapArea(rect(6, 0, width - 12, ITEM_HEIGHT), label, { kind: 'navigate', path: pageOf(entityId) }, 8),
    ],
  };
}
