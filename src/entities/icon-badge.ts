import { domainOf, textAttribute, textListAttribute, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import { isKnownIcon } from '@/scene/icon';
import type { Color } from '@/scene/nodes';
import { namedColor, stateColor } from './color';
import type { Environment } from './environment';
import { attributeIcon } from './icon';
import { friendlyName } from './name';

/** The small disc at the corner of a tile's icon. */
export interface IconBadge {
  icon: string | undefined;
  color: Color;
}

/** What a device is doing takes the colour of the state in which it does that. */
const STATE_BY_ACTION: Record<string, Record<string, string>> = {
  climate: {
    cooling: 'cool',
    defrosting: 'heat',
    drying: 'dry',
    fan: 'fan_only',
    heating: 'heat',
    idle: 'off',
    preheating: 'heat',
  },
  humidifier: { drying: 'on', humidifying: 'on', idle: 'off' },
};

export function iconBadge(env: Environment, entity: EntityState): IconBadge | undefined {
  if (entity.state === 'unknown') return undefined;
  if (entity.state === 'unavailable') {
    return { icon: 'mdi:exclamation-thick', color: namedColor(env.theme, 'orange') ?? env.theme.warning };
  }
  switch (domainOf(entity.entityId)) {
    case 'person':
    case 'device_tracker':
      return { icon: whereaboutsIcon(env, entity), color: stateColor(env, entity) ?? env.theme.primary };
    case 'climate':
      return actionBadge(env, entity, 'hvac_action');
    case 'humidifier':
      return actionBadge(env, entity, 'action');
    default:
      return undefined;
  }
}

function actionBadge(env: Environment, entity: EntityState, attribute: string): IconBadge | undefined {
  const action = textAttribute(entity, attribute);
  if (!action || action === 'off') return undefined;
  const state = lookUp(STATE_BY_ACTION[domainOf(entity.entityId)], action);
  return {
    icon: attributeIcon(env, entity, attribute),
    color: stateColor(env, entity, state) ?? env.theme.primary,
  };
}

function whereaboutsIcon({ home }: Environment, entity: EntityState): string {
  if (entity.state === 'not_home') return 'mdi:home-export-outline';
  if (entity.state === 'home') return 'mdi:home';
  // Older servers give only the zone's name. Its id is guessed, as finding it would take every entity.
  const likelyZone = `zone.${
    entity.state
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      ?.join('_') ?? 'home'
  }`;
  const zone = [...textListAttribute(entity, 'in_zones'), likelyZone]
    .map((zoneId) => home.state(zoneId))
    .find((candidate) => candidate && friendlyName(candidate) === entity.state);
  const icon = zone && textAttribute(zone, 'icon');
  return isKnownIcon(icon) ? icon : 'mdi:home';
}
