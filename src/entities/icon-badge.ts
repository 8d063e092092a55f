import { domainOf, textAttribute, textListAttribute, type EntityState } from '@/home-assistant/entity';
import { isKnownIcon } from '@/scene/icon';
import type { Color } from '@/scene/nodes';
import { namedColor, stateColor } from './color';
import { attributeIcon } from './icon';
import { lookUp } from './lookup';
import { friendlyName } from './name';
import type { Surroundings } from './surroundings';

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

export function iconBadge(s: Surroundings, entity: EntityState): IconBadge | undefined {
  if (entity.state === 'unknown') return undefined;
  if (entity.state === 'unavailable') {
    return { icon: 'mdi:exclamation-thick', color: namedColor(s.theme, 'orange') ?? s.theme.warning };
  }
  switch (domainOf(entity.entityId)) {
    case 'person':
    case 'device_tracker':
      return { icon: whereaboutsIcon(s, entity), color: stateColor(s, entity) ?? s.theme.primary };
    case 'climate':
      return actionBadge(s, entity, 'hvac_action');
    case 'humidifier':
      return actionBadge(s, entity, 'action');
    default:
      return undefined;
  }
}

function actionBadge(s: Surroundings, entity: EntityState, attribute: string): IconBadge | undefined {
  const action = textAttribute(entity, attribute);
  if (!action || action === 'off') return undefined;
  const state = lookUp(STATE_BY_ACTION[domainOf(entity.entityId)], action);
  return {
    icon: attributeIcon(s, entity, attribute),
    color: stateColor(s, entity, state) ?? s.theme.primary,
  };
}

function whereaboutsIcon({ home }: Surroundings, entity: EntityState): string {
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
