import { targetOf } from '@/entities/call-target';
import { domainOf, isEntityId, textAttribute } from '@/home-assistant/entity';
import type { CallTap } from '@/scene/tap';
import type { Home } from '@/snapshot/home';
import { entitiesIn } from '@/snapshot/resources/target';
import { hidesItsMembers, membersOf } from './reach';
import { SWITCHING } from './risk';

const HARMLESS_DOMAINS = ['light', 'fan', 'media_player', 'climate', 'humidifier', 'vacuum'];
/** A plain switch may be a door's relay, and a plain cover a garage. */
const HARMLESS_CLASSES = new Map(
  Object.entries({
    switch: ['outlet'],
    cover: ['awning', 'blind', 'curtain', 'shade', 'shutter'],
  }),
);
const COLLECTIONS = ['group', 'scene'];
/** An area holds many of these, and no service changes them. */
const READINGS = ['sensor', 'binary_sensor', 'event', 'device_tracker'];

/**
 * What the owner must have allowed before the call acts on a screen that may be locked. These are the
 * entities that it names and that are not known to be harmless, and the service itself, as
 * `domain.service`, where entities do not tell all that it does.
 */
export function neededAllowances(call: CallTap, home: Home): string[] {
  const { domain, service } = call;
  const isGuarded = call.confirm !== undefined;
  if (HARMLESS_DOMAINS.includes(domain) && !isGuarded) return [];

  const { entityIds, places } = targetOf(call);
  const found = places ? home.read(entitiesIn(places)) : [];
  const applies = domain === 'scene' && service === 'apply';
  const switchesAny = domain === 'homeassistant' && SWITCHING.includes(service);
  const isOwn = (entityId: string): boolean => applies || switchesAny || domainOf(entityId) === domain;
  const targets = [
    ...entityIds,
    ...(found ?? []).filter((entityId) => isOwn(entityId) && !READINGS.includes(domainOf(entityId))),
    ...(applies ? Object.keys(call.data?.entities ?? {}).map((entityId) => entityId.toLowerCase()) : []),
  ];
  const takesGroups = HARMLESS_CLASSES.has(domain);
  const isTold =
    found !== undefined &&
    targets.length > 0 &&
    targets.every(
      (each) => isEntityId(each) && (isOwn(each) || (takesGroups && domainOf(each) === 'group')),
    ) &&
    (applies || SWITCHING.includes(service) || !['script', ...COLLECTIONS].includes(domain));
  const doubtful = targets.filter(isEntityId).filter((entityId) => !isHarmless(entityId, home) || isGuarded);
  return [...new Set(isTold ? doubtful : [...doubtful, `${domain}.${service}`])];
}

function isHarmless(entityId: string, home: Home, seen: Set<string> = new Set()): boolean {
  const domain = domainOf(entityId);
  if (HARMLESS_DOMAINS.includes(domain) || seen.has(entityId)) return true;
  seen.add(entityId);
  const classes = HARMLESS_CLASSES.get(domain);
  const entity = classes || COLLECTIONS.includes(domain) ? home.state(entityId) : undefined;
  if (!entity || hidesItsMembers(entity, home)) return false;
  const members = membersOf(entity);
  const deviceClass = textAttribute(entity, 'device_class');
  // A group of switches or covers has no class of its own.
  if (classes && (deviceClass ? !classes.includes(deviceClass) : members.length === 0)) return false;
  // Every member is read, so that one round trip fetches them all.
  return members.map((member) => isHarmless(member, home, seen)).every(Boolean);
}
