import { z } from 'zod';
import { hasTimestampState } from '@/entities/domains';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode } from '@/scene/nodes';
import { centred, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { defineCard, type CardContext, type CardKind } from '../card';
import { entityField, flagField, numberField, rawField, textField } from '../fields';
import { padded, stacked, wrapped, type Block } from '../parts/block';
import { blockCard, CARD_INSET } from '../parts/block-card';
import { cardTop } from '../parts/card-title';
import { controlArea } from '../parts/control';
import { entityList, listedState, timeFormatFields } from '../parts/entity-list';
import { BADGE_SIZE, badgeFields, colorChoice, stateBadge } from '../parts/state-badge';
import { BODY_LINE } from '../parts/text-block';
import { tileControls } from '../parts/tile-controls';

const entrySchema = z.object({
  entity: entityField,
  name: rawField,
  show_state: flagField,
  show_last_changed: flagField,
  tap_action: rawField,
  ...badgeFields,
  ...timeFormatFields,
});

const schema = z.object({
  title: textField,
  entities: entityList(entrySchema),
  columns: numberField,
  show_name: flagField,
  show_icon: flagField,
  show_state: flagField,
  color: rawField,
  state_color: flagField,
});

type GlanceConfig = z.infer<typeof schema>;

const USUAL_COLUMNS = 5;
const NARROWEST_COLUMN = 40;
const ICON_HEIGHT = BADGE_SIZE + 16;
const ROW_GAP = 12;

export const glanceCard: CardKind = defineCard(schema, (config, context) => {
  const { entities = [], title } = config;
  const wanted = Math.max(1, Math.floor(config.columns || Math.min(entities.length, USUAL_COLUMNS)));
  function layOut(width: number): Block {
    const room = width - 2 * CARD_INSET;
    const columns = Math.max(1, Math.min(wanted, Math.floor(room / NARROWEST_COLUMN)));
    const cells = entities.map((entry) => cell(context, config, entry, room / columns));
    const grid = wrapped(cells, room, { gap: 0, lineGap: ROW_GAP });
    return stacked([
      cardTop(context.theme, width, { title }),
      padded(grid, { left: CARD_INSET, bottom: CARD_INSET }),
    ]);
  }
  const lines = [config.show_name, config.show_icon, config.show_state].filter((flag) => flag !== false);
  const masonrySize = (title ? 2 : 0) + lines.length * Math.ceil(entities.length / wanted);
  return blockCard(context, { layOut, masonrySize });
});

function cell(
  context: CardContext,
  card: GlanceConfig,
  entry: z.infer<typeof entrySchema>,
  width: number,
): Block {
  const { theme, locale, home } = context;
  const entity = readEntity(context, entry.entity);
  const name = entity ? entityName(context, entity, entry.name) : entry.entity;
  const state = !entity
    ? locale.t(home.isFetched(entry.entity) ? 'list.notFound' : 'card.loading')
    : entry.show_last_changed && !hasTimestampState(entity)
      ? stateContent(context, entity, 'last_changed')
      : listedState(context, entity, entry);

  const line = (content: string, minSize: number): Block => {
    const style = { size: 14, minSize, color: theme.text, align: 'center' } as const;
    return { width, height: BODY_LINE, nodes: [text(rect(4, 0, width - 8, BODY_LINE), content, style)] };
  };
  const color = colorChoice(entry) ?? colorChoice(card) ?? 'state';
  const face = (area: Rect): SceneNode[] =>
    entity
      ? stateBadge(context, entity, { ...entry, color }, area)
      : [icon(area, 'alert-outline', theme.warning)];
  const { height, nodes } = stacked([
    ...(card.show_name !== false && name ? [line(name, 12)] : []),
    ...(card.show_icon !== false
      ? [{ width, height: ICON_HEIGHT, nodes: face(centred(rect(0, 0, width, ICON_HEIGHT), BADGE_SIZE)) }]
      : []),
    ...(card.show_state !== false && entry.show_state !== false ? [line(state, 10)] : []),
  ]);
  const control = entity && tileControls(context, entity, entry, { name, state }).body;
  const reach = rect(0, -ROW_GAP / 2, width, height + ROW_GAP);
  return { width, height, nodes: [...nodes, ...controlArea(reach, control, theme.cardRadius)] };
}
