import type { Badge, BadgeKind } from '@/cards/core/badge';
import type { CardContext } from '@/cards/core/card';
import { flagField, rawField, textField } from '@/cards/core/fields';
import { entityPicture } from '@/cards/kit/pictures/picture';
import { actionControl } from '@/entities/actions';
import { isActive } from '@/entities/active';
import { lightColor, namedColor, stateColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { paletteColor } from '@/entities/palette';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import type { Color } from '@/scene/nodes';

const schema = v.object({
  entity: textField,
  name: rawField,
  icon: textField,
  color: rawField,
  show_name: flagField,
  show_state: flagField,
  show_icon: flagField,
  show_entity_picture: flagField,
  /** The earlier way to say which parts show. */
  display_type: textField,
  state_content: rawField,
  time_format: rawField,
  tap_action: rawField,
});

export const entityBadge: BadgeKind = (raw, context) => {
  const config = v.parse(schema, raw);
  const entity = readEntity(context, config.entity ?? '');
  if (!entity) return [missingBadge(config.entity ?? '', context)];
  const {
    show_name: showsName = config.display_type === 'complete',
    show_state: showsState = config.display_type !== 'minimal',
  } = config;
  const name = entityName(context, entity, config.name);
  const state = stateContent(context, entity, config.state_content, { name, timeFormat: config.time_format });
  const color = badgeColor(entity, config.color, context);
  const control = actionControl(context, config.tap_action, entity.entityId, name);
  const subject = control?.tap.kind === 'open' ? name : control?.label;
  return [
    {
      icon: config.show_icon === false ? undefined : entityIcon(context, entity, config.icon),
      color: context.home.isPending(entity.entityId) ? faded(color, 0.6) : color,
      picture: config.show_entity_picture
        ? (area, radius) => entityPicture(context, entity, area, radius)
        : undefined,
      label: showsState && showsName ? name : undefined,
      content: showsState ? state : showsName ? name : undefined,
      control: control && { ...control, label: context.locale.t('entity.spoken', { name: subject, state }) },
    },
  ];
};

function badgeColor(entity: EntityState, chosen: unknown, context: CardContext): Color {
  const { theme } = context;
  const active = isActive(entity);
  const own = chosen
    ? active
      ? namedColor(theme, chosen)
      : undefined
    : (lightColor(entity) ?? stateColor(context, entity));
  return own ?? (active ? theme.primary : (paletteColor(theme, 'state-inactive') ?? theme.secondaryText));
}

function missingBadge(entityId: string, { home, locale, theme }: CardContext): Badge {
  return home.isFetched(entityId)
    ? {
        icon: 'alert-circle',
        color: paletteColor(theme, 'red'),
        label: entityId,
        content: locale.t('card.entityNotFound'),
      }
    : { icon: 'timer-sand-empty', content: locale.t('card.loading') };
}

export const stateLabelBadge: BadgeKind = ({ entity, show_name = true }, context) =>
  entityBadge({ entity, show_name }, context);

const ALERTING_STATES: Record<string, string[] | undefined> = {
  alarm_control_panel: ['triggered'],
  cover: ['open'],
  lock: ['jammed', 'unlocked', 'open'],
};

/** An entity badge that is tinted while its entity calls for attention. */
export const alertBadge: BadgeKind = (config, context) => {
  const badges = entityBadge({ show_name: true, ...config, state_content: 'state' }, context);
  const entity = context.home.state(String(config.entity));
  if (!entity) return badges;
  const isAlerting = (ALERTING_STATES[domainOf(entity.entityId)] ?? ['on']).includes(entity.state);
  const chosen = isAlerting ? (config.alert_color ?? 'state') : config.clear_color;
  const color = chosen === 'state' ? stateColor(context, entity) : namedColor(context.theme, chosen);
  return badges.map((badge) => ({ ...badge, color, tint: color && faded(color, 0.3) }));
};
