import { z } from 'zod';
import { actionControl } from '@/entities/actions';
import { inlineIconColor, namedColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import type { Color, SceneNode, Size } from '@/scene/nodes';
import { box, rect, whole } from '@/scene/shapes';
import { defineCard, type CardContext, type CardKind } from '../card';
import { flagField, rawField, textField } from '../fields';
import { heightOfRows } from '../grid/section-grid';
import { controlArea } from '../parts/control';
import { pixelsIn } from '../parts/css-length';
import { nameLines } from '../parts/name-lines';
import { missingEntityCard } from '../parts/notice';
import { cardSurface } from '../parts/surface';
import { actionKind } from '../parts/tile-controls';
import { visibleColor } from '../parts/visible-color';

const schema = z.object({
  entity: textField,
  name: rawField,
  icon: textField,
  icon_height: textField,
  color: rawField,
  state_color: flagField,
  show_icon: flagField,
  show_name: flagField,
  show_state: flagField,
  tap_action: rawField,
});

type ButtonConfig = z.infer<typeof schema>;

const TOGGLED = ['automation', 'fan', 'group', 'humidifier', 'input_boolean', 'light', 'switch', 'valve'];
const PADDING = 8;
const NAME_LINE = 24;
const TALLEST_NAME = 29;
const STATE_LINE = 18;
const LARGEST_ICON = 96;

export const buttonCard: CardKind = defineCard(schema, (config, context) => {
  const { theme, locale, home } = context;
  const { entity: entityId, show_icon = true, show_name = true, show_state = false } = config;
  const rows = show_icon && (show_name || show_state) ? 2 : 1;
  const sizing = {
    grid: { columns: 3 * rows, rows, min_columns: 2, min_rows: rows },
    masonrySize: (show_icon ? 4 : 0) + (show_name ? 1 : 0),
  };
  const entity = entityId ? readEntity(context, entityId) : undefined;
  if (entityId && !entity) return { ...missingEntityCard(context, entityId), ...sizing };

  const name = entity ? entityName(context, entity, config.name) : textField.parse(config.name);
  const state = entity && stateText(context, entity);
  const glyph = show_icon ? (entity ? entityIcon(context, entity, config.icon) : config.icon) : undefined;
  const color = visibleColor(theme, iconColor(context, config, entity));
  const pending = !!entity && home.isPending(entity.entityId);
  const lines = [
    { content: show_name && name, height: NAME_LINE, mostHeight: TALLEST_NAME, size: 16, color: theme.text },
    {
      content: show_state && state,
      height: STATE_LINE,
      mostHeight: STATE_LINE,
      size: 13,
      color: theme.secondaryText,
    },
  ].filter((line) => line.content);
  const textHeight = lines.reduce((sum, line) => sum + line.height, 0);
  const iconSizeAt = (width: number): number =>
    glyph
      ? Math.min(
          width - PADDING,
          pixelsIn(config.icon_height) ?? Math.min(LARGEST_ICON, Math.max(24, width * 0.4)),
        )
      : 0;

  const toggles = entityId && TOGGLED.includes(domainOf(entityId));
  const action = actionKind(config.tap_action)
    ? config.tap_action
    : { action: toggles ? 'toggle' : 'more-info' };
  const acting = actionControl(context, action, entityId, name);
  // An unavailable entity cannot be toggled, but a screen reader must still hear of it.
  const control =
    entity && (acting?.tap.kind === 'open' || (!acting && entity.state === 'unavailable'))
      ? {
          tap: acting?.tap ?? { kind: 'open' as const, entityId },
          label: locale.t('entity.spoken', { name, state }),
        }
      : acting;

  function draw(size: Size): SceneNode[] {
    const iconSize = Math.max(0, Math.min(iconSizeAt(size.width), size.height - textHeight - 2 * PADDING));
    const top = (size.height - iconSize - textHeight) / 2;
    return [
      cardSurface(size, theme),
      ...(pending ? [box(whole(size), { border: color, radius: theme.cardRadius })] : []),
      ...(glyph && iconSize >= 8
        ? [icon(rect(0, top, size.width, iconSize), glyph, faded(color, pending ? 0.6 : 1), iconSize)]
        : []),
      ...lines.flatMap(({ content, height, mostHeight, ...style }, at) =>
        nameLines(
          rect(4, top + iconSize + at * NAME_LINE, size.width - 8, height),
          content || '',
          {
            ...style,
            minSize: 12,
            align: 'center',
          },
          mostHeight,
        ),
      ),
      ...controlArea(whole(size), control, theme.cardRadius),
    ];
  }
  return {
    ...sizing,
    height: (width) => Math.max(48, iconSizeAt(width) + textHeight + 3 * PADDING),
    draw,
    forPage: (page) => (page.height < heightOfRows(rows) ? { height: () => page.height, draw } : undefined),
  };
});

function iconColor(context: CardContext, config: ButtonConfig, entity: EntityState | undefined): Color {
  const { theme } = context;
  const wanted = config.color ?? (config.state_color === false ? 'none' : 'state');
  const color = entity ? inlineIconColor(context, entity, wanted) : namedColor(theme, wanted);
  return color ?? namedColor(theme, 'state-icon') ?? theme.primary;
}
