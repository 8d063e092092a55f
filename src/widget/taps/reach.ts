import { targetOf } from '@/entities/call-target';
import { domainOf, isEntityId, textListAttribute, type EntityState } from '@/home-assistant/entity';
import type { ServiceCall } from '@/scene/tap';
import type { Home } from '@/snapshot/home';
import { entitiesIn } from '@/snapshot/resources/target';

/** What a call can act on, with groups and scenes opened up. */
export interface Reach {
  /** Only entities that can matter to safety. `byScene` ones are put in a state that is not known here. */
  entities: { entity: EntityState; byScene: boolean }[];
  /** False if some part of the target could not be looked up. */
  isComplete: boolean;
}

export const GUARDED_DOMAINS = ['lock', 'cover', 'valve', 'siren', 'alarm_control_panel'];
/** Nothing tells what running one of these does. */
export const OPAQUE_DOMAINS = ['script', 'button', 'input_button'];
const FOLLOWED_DOMAINS = new Set([...GUARDED_DOMAINS, ...OPAQUE_DOMAINS, 'group', 'scene']);
const MEMBER_LISTS = ['entity_id', 'group_entities'];

/** Their scenes list no members, and can hold nothing but lamps and plugs. */
const LIGHTING_PLATFORMS = ['hue', 'lifx_cloud', 'deconz', 'litejet'];

/** A generic service acts on entities of other domains than its own. */
export function reachOf(call: ServiceCall, home: Home, isGeneric: boolean): Reach {
  const reach: Reach = { entities: [], isComplete: true };
  if (!isGeneric && !FOLLOWED_DOMAINS.has(call.domain)) return reach;
  const seen = new Set<string>();

  function visit(entityId: string, byScene: boolean): void {
    const domain = domainOf(entityId);
    const isPassedOver =
      !FOLLOWED_DOMAINS.has(domain) || !(byScene || isGeneric || [call.domain, 'group'].includes(domain));
    if (seen.has(`${entityId} ${byScene}`) || (isEntityId(entityId) && isPassedOver)) return;
    seen.add(`${entityId} ${byScene}`);
    const entity = home.state(entityId);
    if (!entity) return void (reach.isComplete = false);
    reach.entities.push({ entity, byScene });
    if (hidesItsMembers(entity, home)) reach.isComplete = false;
    membersOf(entity).forEach((member) => visit(member, byScene || domain === 'scene'));
  }

  const { entityIds, places } = targetOf(call);
  const inPlaces = places ? home.read(entitiesIn(places)) : [];
  if (!inPlaces) reach.isComplete = false;
  [...entityIds, ...(inPlaces ?? [])].forEach((entityId) => visit(entityId, false));
  if (call.domain === 'scene' && call.service === 'apply')
    Object.keys(call.data?.entities ?? {}).forEach((entityId) => visit(entityId.toLowerCase(), true));
  return reach;
}

export function membersOf(entity: EntityState): string[] {
  return MEMBER_LISTS.flatMap((name) => textListAttribute(entity, name));
}

export function listsMembers({ attributes }: EntityState): boolean {
  return MEMBER_LISTS.some((name) => Array.isArray(attributes[name]));
}

export function hidesItsMembers(entity: EntityState, home: Home): boolean {
  if (listsMembers(entity)) return false;
  const { entityId } = entity;
  const platform = home.display(entityId)?.platform ?? '';
  // A group of covers lists none while it is unavailable, and may be back by the time of the tap.
  if (platform === 'group') return true;
  return ['group', 'scene'].includes(domainOf(entityId)) && !LIGHTING_PLATFORMS.includes(platform);
}
