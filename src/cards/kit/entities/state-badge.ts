import type { CardContext } from '@/cards/core/card';
import { flagField, rawField, textField } from '@/cards/core/fields';
import { isActive } from '@/entities/active';
import { lightColor, namedColor, stateColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { iconBadge } from '@/entities/icon-badge';
import { paletteColor } from '@/entities/palette';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import type * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import { inEachMode } from '@/scene/modes';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';
import { entityPicture, serverPicture } from '../pictures/picture';

export const BADGE_SIZE = 40;

export const badgeFields = { icon: textField, image: textField, color: rawField, state_color: flagField };

export type BadgeConfig = Partial<v.InferOutput<v.Mapping<typeof badgeFields>>>;

/** `state`, `none` or a colour. `state_color` is the earlier way to choose between the first two. */
export function colorChoice({ color, state_color }: BadgeConfig): unknown {
  return color || (state_color === undefined ? undefined : state_color ? 'state' : 'none');
}

export function plainIconColor(theme: Theme): Color {
  return paletteColor(theme, 'state-icon') ?? theme.secondaryText;
}

/** Unlike a tile's, this icon is never grey for being off. Without a choice only lights are coloured. */
export function badgeColor(context: CardContext, entity: EntityState, choice: unknown): Color {
  const { theme } = context;
  const plain = plainIconColor(theme);
  const domain = domainOf(entity.entityId);
  if (entity.state === 'unavailable') return stateColor(context, entity) ?? plain;
  if ((choice ?? (domain === 'light' && 'state')) !== 'state') {
    return (isActive(entity) && namedColor(theme, choice)) || plain;
  }
  const ofAction = domain === 'climate' ? iconBadge(context, entity)?.color : undefined;
  const color = lightColor(entity) ?? ofAction ?? stateColor(context, entity);
  return inEachMode([color, paletteColor(theme, 'state-inactive')], (hex, inactive) =>
    hex && hex !== inactive ? hex : plain,
  );
}

/** An entity's picture or icon, as rows and glances show it. */
export function stateBadge(
  context: CardContext,
  entity: EntityState,
  config: BadgeConfig,
  area: Rect,
): SceneNode[] {
  const radius = ['media_player', 'update'].includes(domainOf(entity.entityId)) ? 4 : area.width / 2;
  const picture = config.image
    ? serverPicture(context, config.image, area, { radius })
    : config.icon
      ? undefined
      : entityPicture(context, entity, area, radius);
  if (picture) return picture;
  const color = badgeColor(context, entity, colorChoice(config));
  const isPending = context.home.isPending(entity.entityId);
  return [icon(area, entityIcon(context, entity, config.icon), isPending ? faded(color, 0.6) : color)];
}
