import { domainOf, textAttribute, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import { isKnownIcon } from '@/scene/icon';
import type { Home } from '@/snapshot/home';
import { domainIcons, integrationIcons, type IconChoice, type IconSet } from '@/snapshot/resources/icons';
import { deviceClassOf } from './domains';
import type { Environment } from './environment';
import { fallbackIcon } from './fallback-icons';
import { isNumeric } from './quantity';

/** An icon that the bundled font lacks, such as one of a custom set, gives way to the next choice. */
export function entityIcon(
  { home }: Environment,
  entity: EntityState,
  override?: string,
  state: string = entity.state,
): string {
  const domain = domainOf(entity.entityId);
  const chosen = [override, home.display(entity.entityId)?.icon ?? undefined, textAttribute(entity, 'icon')];
  return (
    chosen.find(isKnownIcon) ??
    iconFor(integrationSet(home, entity), state) ??
    builtInIcon(entity, state) ??
    iconFor(domainSets(home, entity).find(Boolean), state) ??
    fallbackIcon(domain)
  );
}

/** The icon of an attribute's value, such as a fan mode. Most attributes have none. */
export function attributeIcon(
  { home }: Environment,
  entity: EntityState,
  attribute: string,
  value: unknown = entity.attributes[attribute],
): string | undefined {
  return [integrationSet(home, entity), ...domainSets(home, entity)]
    .map((set) => iconFor(lookUp(set?.state_attributes, attribute), String(value)))
    .find(Boolean);
}

function integrationSet(home: Home, { entityId }: EntityState): IconSet | undefined {
  const display = home.display(entityId);
  if (!display?.translationKey) return undefined;
  const sets = lookUp(home.read(integrationIcons(display.platform)), domainOf(entityId));
  return lookUp(sets, display.translationKey);
}

/** The device class's set, then the domain's. */
function domainSets(home: Home, entity: EntityState): (IconSet | undefined)[] {
  const sets = home.read(domainIcons(domainOf(entity.entityId)));
  return [lookUp(sets, deviceClassOf(entity)), sets?._];
}

function iconFor(choice: IconChoice | undefined, value: string): string | undefined {
  const reached = Object.entries(choice?.range ?? {})
    .filter(([threshold]) => isNumeric(value) && Number(threshold) <= Number(value))
    .sort(([one], [other]) => Number(other) - Number(one));
  return [lookUp(choice?.state, value), reached[0]?.[1], choice?.default].find(isKnownIcon);
}

/** These depend on attributes, which the server's icon sets cannot express. */
function builtInIcon({ entityId, attributes }: EntityState, state: string): string | undefined {
  switch (domainOf(entityId)) {
    case 'device_tracker':
      return trackerIcon(attributes.source_type, state);
    case 'input_datetime':
      if (!attributes.has_date) return 'mdi:clock';
      return attributes.has_time ? undefined : 'mdi:calendar';
    case 'sun':
      return state === 'above_horizon' ? 'mdi:white-balance-sunny' : 'mdi:weather-night';
    case 'update':
      if (attributes.in_progress) return 'mdi:package-down';
      return state === 'on' ? 'mdi:package-up' : 'mdi:package';
    default:
      return undefined;
  }
}

function trackerIcon(source: unknown, state: string): string {
  const isHome = state === 'home';
  if (source === 'router') return isHome ? 'mdi:lan-connect' : 'mdi:lan-disconnect';
  if (source === 'bluetooth' || source === 'bluetooth_le') {
    return isHome ? 'mdi:bluetooth-connect' : 'mdi:bluetooth';
  }
  return state === 'not_home' ? 'mdi:account-arrow-right' : 'mdi:account';
}
