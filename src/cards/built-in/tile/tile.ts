import { defineCard, type CardKind } from '@/cards/core/card';
import { entityField, flagField, listField, rawField, textField } from '@/cards/core/fields';
import { resolveFeature, resolveFeatures } from '@/cards/features/draw-feature';
import { entityPicture } from '@/cards/kit/pictures/picture';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { actionKind, tileControls, usualIconKind } from '@/cards/kit/tile/tile-controls';
import { TILE_ICON_SIZE } from '@/cards/kit/tile/tile-icon';
import { tileLayout, tileSizing } from '@/cards/kit/tile/tile-layout';
import { tileColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { iconBadge } from '@/entities/icon-badge';
import { entityName } from '@/entities/name';
import { isNumeric } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { rect } from '@/scene/shapes';

const schema = v.object({
  entity: entityField,
  name: rawField,
  icon: textField,
  color: rawField,
  hide_state: flagField,
  show_entity_picture: flagField,
  state_content: rawField,
  time_format: rawField,
  vertical: flagField,
  tap_action: rawField,
  hold_action: rawField,
  double_tap_action: rawField,
  icon_tap_action: rawField,
  icon_hold_action: rawField,
  icon_double_tap_action: rawField,
  features: listField(v.unknown()),
  features_position: textField,
});

type TileConfig = v.InferOutput<typeof schema>;

const PICTURE_AREA = rect(0, 0, TILE_ICON_SIZE, TILE_ICON_SIZE);
/** Logos and covers would lose too much to a circle. */
const PICTURE_RADII: Record<string, number> = { update: 0, media_player: 4 };

export const tileCard: CardKind = defineCard(schema, (config, context) => {
  const entity = readEntity(context, config.entity);
  const { vertical, features = [] } = config;
  const shape = { vertical, features, inlineFeatures: config.features_position === 'inline' };
  // The warning takes the tile's room, so that the cards around it stay where they were.
  if (!entity) return { ...missingEntityCard(context, config.entity), ...tileSizing(shape) };

  const name = entityName(context, entity, config.name);
  const state = stateContent(context, entity, config.state_content, { timeFormat: config.time_format });
  const color = tileColor(context, entity, config.color);
  const controls = tileControls(context, entity, config, { name, state });
  const host = { context, entity, color, name };
  const layout = tileLayout(context.theme, {
    ...shape,
    ...controls,
    icon: entityIcon(context, entity, config.icon),
    color,
    picture: config.show_entity_picture ? entityPicture(context, entity, PICTURE_AREA) : undefined,
    pictureRadius: lookUp(PICTURE_RADII, domainOf(entity.entityId)),
    disc: Boolean(controls.row ?? controls.iconControl) || hasIconActionOnServer(config),
    badge: iconBadge(context, entity),
    pending: context.home.isPending(entity.entityId),
    isReading: !config.state_content && isNumeric(entity.state) && !controls.row,
    isLit: controls.row !== undefined && entity.state === 'on',
    primary: name,
    secondary: config.hide_state ? undefined : state,
    features: shape.inlineFeatures
      ? features.map((feature) => resolveFeature(feature, host) ?? (() => []))
      : resolveFeatures(features, host),
  });
  // An unsupported feature leaves its room to the header, and the tile keeps its size on the grid.
  return { ...layout, ...tileSizing(shape) };
});

function hasIconActionOnServer(config: TileConfig): boolean {
  return [
    actionKind(config.icon_tap_action) ?? usualIconKind(config.entity),
    actionKind(config.icon_hold_action) ?? 'none',
    actionKind(config.icon_double_tap_action) ?? 'none',
  ].some((kind) => kind !== 'none');
}
