import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { flagField, rawField, textField } from '@/cards/core/fields';
import { controlArea } from '@/cards/kit/actions/control';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { visibleColor } from '@/cards/kit/entities/visible-color';
import { pixelsIn } from '@/cards/kit/layout/css-length';
import { heightOfRows } from '@/cards/kit/layout/section-grid';
import { cardSurface } from '@/cards/kit/layout/surface';
import { nameLines } from '@/cards/kit/text/name-lines';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { withUsualKind } from '@/cards/kit/tile/tile-controls';
import { actionControl } from '@/entities/actions';
import { inlineIconColor, namedColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';
import { box, rect, whole } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';

const schema = v.object({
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

type ButtonConfig = v.InferOutput<typeof schema>;

const TOGGLED = ['automation', 'fan', 'group', 'humidifier', 'input_boolean', 'light', 'switch', 'valve'];
const PADDING = 8;
const NAME_LINE = 24;
const TWO_NAME_LINES = 36;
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

  const name = entity ? entityName(context, entity, config.name) : v.parse(textField, config.name);
  const state = entity && stateText(context, entity);
  const glyph = show_icon ? (entity ? entityIcon(context, entity, config.icon) : config.icon) : undefined;
  const color = visibleColor(theme, iconColor(context, config, entity));
  const pending = !!entity && home.isPending(entity.entityId);
  const [shownName, shownState] = [show_name ? name : undefined, show_state ? state : undefined];
  const stateLine = shownState ? STATE_LINE : 0;
  const textHeight = (shownName ? NAME_LINE : 0) + stateLine;
  const nameStyle: TextStyle = { size: 16, minSize: 12, color: theme.text, align: 'center' };
  const iconSizeAt = (width: number): number =>
    glyph
      ? Math.min(
          width - PADDING,
          pixelsIn(config.icon_height) ?? Math.min(LARGEST_ICON, Math.max(24, width * 0.4)),
        )
      : 0;

  const toggles = entityId && TOGGLED.includes(domainOf(entityId));
  const action = withUsualKind(config.tap_action, toggles ? 'toggle' : 'more-info');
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
    const width = size.width - PADDING;
    const isLong = textWidth(shownName ?? '', { size: 12 }) > width;
    const nameLine = isLong ? TWO_NAME_LINES : textHeight - stateLine;
    const iconSize = Math.max(
      0,
      Math.min(iconSizeAt(size.width), size.height - nameLine - stateLine - 2 * PADDING),
    );
    const top = (size.height - iconSize - nameLine - stateLine) / 2;
    const line = (y: number, height: number): Rect => rect(PADDING / 2, top + iconSize + y, width, height);
    return [
      cardSurface(size, theme),
      ...(pending ? [box(whole(size), { border: color, radius: theme.cardRadius })] : []),
      ...(glyph && iconSize >= 8
        ? [icon(rect(0, top, size.width, iconSize), glyph, faded(color, pending ? 0.6 : 1), iconSize)]
        : []),
      ...(shownName ? nameLines(line(0, nameLine), shownName, nameStyle, nameLine) : []),
      ...(shownState
        ? [
            text(line(nameLine, stateLine), shownState, {
              ...nameStyle,
              size: 13,
              color: theme.secondaryText,
            }),
          ]
        : []),
      ...controlArea(whole(size), control, theme.cardRadius),
    ];
  }
  return {
    ...sizing,
    height: (width) => Math.max(48, iconSizeAt(width) + textHeight + 3 * PADDING),
    draw,
    forCell: () =>
      gistShape(theme, {
        name: shownName,
        emblem: glyph ? iconEmblem(theme, { icon: glyph, color, pending }) : undefined,
        state: shownState,
        tint: entity?.state === 'on' ? color : undefined,
        body: control,
      }),
    forPage: (page) => (page.height < heightOfRows(rows) ? { height: () => page.height, draw } : undefined),
  };
});
buttonCard.takesTheme = true;

function iconColor(context: CardContext, config: ButtonConfig, entity: EntityState | undefined): Color {
  const { theme } = context;
  const wanted = config.color ?? (config.state_color === false ? 'none' : 'state');
  const color = entity ? inlineIconColor(context, entity, wanted) : namedColor(theme, wanted);
  return color ?? namedColor(theme, 'state-icon') ?? theme.primary;
}
