import { namedEntities } from '@/entities/call-target';
import { domainOf, textAttribute, type EntityState } from '@/home-assistant/entity';
import type { ServiceCall } from '@/scene/tap';
import type { Home } from '@/snapshot/home';
import { GUARDED_DOMAINS, membersOf, OPAQUE_DOMAINS, reachOf } from './reach';

/** `opaque`: the owner's own logic runs, and nothing here can tell what it does. */
export type Risk = 'none' | 'opaque' | 'risky' | 'needs-code';

/** Any other service that reaches a guarded entity is risky, so that a new one is until it is listed. */
const SAFE_SERVICE = /^(lock|close_.+|stop_.+|turn_off|update_entity|reload)$/;
/** Safe only from disarmed, since any other mode may guard more than the new one. */
const ARMING = /^(alarm_)?arm(_.+)?$/;
const ENTRANCES = ['door', 'gate', 'garage'];

/** Domains whose services do just what they say, to the entities that they name. */
const PLAIN_DOMAINS = new Set([
  ...GUARDED_DOMAINS,
  ...`light switch fan climate humidifier water_heater media_player vacuum lawn_mower scene todo timer counter
  number select text date time datetime input_boolean input_number input_select input_text input_datetime`.split(
    /\s+/,
  ),
]);
export const SWITCHING = ['turn_on', 'turn_off', 'toggle', 'update_entity'];
/** Switching these sets off nothing. */
const SWITCHED_DOMAINS = ['homeassistant', 'automation', 'camera', 'remote'];
/** A service of any other domain may act on whatever it is given, as `nuki.lock_n_go` does on a lock. */
const ENTITY_DOMAINS = new Set([
  ...PLAIN_DOMAINS,
  ...OPAQUE_DOMAINS,
  'automation',
  'camera',
  'remote',
  'update',
]);

/** Judges by service and target alone. It reads the same whichever way a toggle points. */
export function riskOf(call: ServiceCall, home: Home): Risk {
  const { domain, service } = call;
  const isGeneric = !ENTITY_DOMAINS.has(domain);
  const { entities, isComplete } = reachOf(call, home, isGeneric);
  if (entities.some(({ entity, byScene }) => !byScene && needsCode(entity, call))) return 'needs-code';
  if (ARMING.test(service)) {
    const panels = entities.map(({ entity }) => entity).filter(({ entityId }) => isAlarm(entityId));
    const isSafe = panels.every(({ state }) => state === 'disarmed' && armsOnePanel(call));
    if (!isComplete || !isSafe) return 'risky';
  } else if (!isSafeDirection(call)) {
    const canOpen = isGeneric || domain === 'cover' || domain === 'scene';
    if (
      canOpen
        ? !isComplete || entities.some(({ entity }) => isGuarded(entity))
        : GUARDED_DOMAINS.includes(domain)
    )
      return 'risky';
    if (entities.some(({ entity }) => OPAQUE_DOMAINS.includes(domainOf(entity.entityId)))) return 'opaque';
  }
  const isPlain =
    PLAIN_DOMAINS.has(domain) ||
    (SWITCHED_DOMAINS.includes(domain) && SWITCHING.includes(service)) ||
    (domain === 'script' && service === 'turn_off');
  return isPlain ? 'none' : 'opaque';
}

function isSafeDirection({ service, data }: ServiceCall): boolean {
  const closesFully = /^set_(cover|valve)_position$/.test(service) && data?.position === 0;
  return closesFully || SAFE_SERVICE.test(service);
}

function isGuarded(entity: EntityState): boolean {
  const domain = domainOf(entity.entityId);
  if (domain !== 'cover') return GUARDED_DOMAINS.includes(domain);
  const deviceClass = textAttribute(entity, 'device_class');
  // A garage's relay usually has no class. Nor has a group, whose members are judged in its place.
  return deviceClass ? ENTRANCES.includes(deviceClass) : membersOf(entity).length === 0;
}

function isAlarm(entityId: string): boolean {
  return domainOf(entityId) === 'alarm_control_panel';
}

/** Only such a call can be held back if the alarm has been armed since its picture was drawn. */
export function armsOnePanel(call: ServiceCall): boolean {
  if (!ARMING.test(call.service)) return false;
  const named = namedEntities(call);
  return named.length === 1 && named.every(isAlarm);
}

function needsCode({ entityId, attributes }: EntityState, { domain, service, data }: ServiceCall): boolean {
  if (domain !== domainOf(entityId) || !attributes.code_format || data?.code != null) return false;
  return !service.startsWith('alarm_arm_') || attributes.code_arm_required !== false;
}
