import { entityField, rawField, textField } from '@/cards/core/fields';
import type { Block, Row, RowContext, RowKind } from '@/cards/core/row';
import type { Subject } from '@/cards/kit/controls/subject';
import { timeFormatFields } from '@/cards/kit/entities/entity-list';
import { badgeFields, colorChoice, stateBadge } from '@/cards/kit/entities/state-badge';
import { stacked } from '@/cards/kit/layout/block';
import { alertBlock } from '@/cards/kit/text/alert';
import { textBlock } from '@/cards/kit/text/text-block';
import { tileControls } from '@/cards/kit/tile/tile-controls';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { rect } from '@/scene/shapes';
import { defineRow, ROW_GAP, ROW_HEIGHT } from './row';
import { rowLayout, type RowEnd, type RowParts } from './row-layout';

export const entityRowSchema = v.object({
  entity: entityField,
  name: rawField,
  secondary_info: rawField,
  tap_action: rawField,
  action_name: textField,
  confirmation: rawField,
  ...badgeFields,
  ...timeFormatFields,
});

export type EntityRowConfig = v.InferOutput<typeof entityRowSchema>;

/** What a kind of row adds to the icon and the name. `secondary` yields to the config's `secondary_info`. */
export interface RowContent extends Pick<RowParts, 'badge' | 'end' | 'secondary'> {
  /** Takes a line of its own. */
  below?: RowEnd;
}

export type ContentOf<Config = EntityRowConfig> = (
  subject: Subject,
  config: Config,
  context: RowContext,
) => RowContent;

/** The earlier names of what `secondary_info` can show. */
const SECONDARY_NAMES: Record<string, string> = {
  'last-triggered': 'last_triggered',
  position: 'current_position',
  'tilt-position': 'current_tilt_position',
  area: 'area_name',
};

export function entityRowKind(contentOf: ContentOf): RowKind {
  return defineRow(entityRowSchema, (config, context) => entityRow(context, config, contentOf));
}

export function entityRow<Config extends EntityRowConfig>(
  context: RowContext,
  config: Config,
  contentOf: ContentOf<Config>,
): Row {
  const entity = readEntity(context, config.entity);
  if (!entity) return missingRow(context, config.entity);
  const subject = { env: context, entity, name: entityName(context, entity, config.name) };
  const { badge, end, secondary, below } = contentOf(subject, config, context);
  const color = colorChoice(config) ?? context.color;
  const row = rowLayout(context.theme, {
    badge: badge ?? ((area) => stateBadge(context, entity, { ...config, color }, area)),
    name: subject.name,
    secondary: secondaryInfo(subject, config) ?? secondary,
    end,
    control: tileControls(context, entity, config, { name: subject.name, state: end?.spoken }).body,
  });
  return below
    ? (width) => ({ ...stacked([row(width), fullLine(below, width)], ROW_GAP / 2), breaks: [] })
    : row;
}

/** An end that has the whole row to itself. */
export function fullLine(end: RowEnd, width: number): Block {
  const area = rect(0, 0, width, ROW_HEIGHT);
  return { ...area, nodes: end.draw(area) };
}

function secondaryInfo({ env, entity, name }: Subject, config: EntityRowConfig): string | undefined {
  if (!config.secondary_info || config.secondary_info === 'none') return undefined;
  const items = [config.secondary_info].flat().map((item) => lookUp(SECONDARY_NAMES, String(item)) ?? item);
  return stateContent(env, entity, items, { name, timeFormat: config.time_format });
}

export function warningRow({ theme }: RowContext, message: string): Row {
  return (width) =>
    alertBlock(theme, 'warning', width, (room) =>
      textBlock(message, { size: 13, color: theme.text }, room, 2),
    );
}

function missingRow(context: RowContext, entityId: string): Row {
  const { home, locale, theme } = context;
  return home.isFetched(entityId)
    ? warningRow(context, locale.t('list.missing', { entity: entityId }))
    : rowLayout(theme, { name: locale.t('card.loading'), nameColor: theme.secondaryText });
}
