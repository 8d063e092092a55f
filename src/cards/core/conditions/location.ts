import type { Environment } from '@/entities/environment';
import type { Home } from '@/snapshot/home';
import { personOfUser } from '@/snapshot/resources/conditions';
import { areaRegistry } from '@/snapshot/resources/registries';
import { currentUser } from '@/snapshot/resources/server';
import type { RawConfig } from '../card';
import { isRecord, listOf } from '../fields';

/** Whether the signed-in user's person is at one of the `locations`, `away`, or in a zone of the `target`. */
export function userIsAt({ locations, away, target, match_mode }: RawConfig, { home }: Environment): boolean {
  const user = home.read(currentUser);
  const person = user && home.state(home.read(personOfUser(user.id)) ?? '');
  if (!person) return false;
  if (listOf(locations).includes(person.state) || (away === true && person.state === 'not_home')) return true;
  if (!isRecord(target)) return false;

  const inZones = listOf(person.attributes.in_zones).map(String);
  const isActive = (zoneId: string): boolean => zoneName(home, zoneId) === person.state;
  const zones =
    inZones.length === 0
      ? listOf(target.entity_id).map(String).filter(isActive)
      : match_mode === 'active_zone'
        ? inZones.filter(isActive).slice(0, 1)
        : inZones;
  return zones.some((zoneId) => includes(target, zoneId, home) && !includes(target.exclude, zoneId, home));
}

/** The state of a person who is in the zone. */
function zoneName(home: Home, zoneId: string): unknown {
  const zone = home.state(zoneId);
  if (!zone || zone.attributes.passive) return undefined;
  return zoneId === 'zone.home' ? 'home' : zone.attributes.friendly_name;
}

function includes(target: unknown, zoneId: string, home: Home): boolean {
  if (!isRecord(target)) return false;
  const { areaId, deviceId, labels } = home.display(zoneId) ?? {};
  const area = target.floor_id ? home.read(areaRegistry)?.find(({ id }) => id === areaId) : undefined;
  const own = {
    entity_id: zoneId,
    area_id: areaId,
    device_id: deviceId,
    label_id: labels,
    floor_id: area?.floorId,
  };
  return Object.entries(own).some(([key, ids]) => listOf(ids).some((id) => listOf(target[key]).includes(id)));
}
