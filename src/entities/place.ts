import type { EntityDisplay } from '@/home-assistant/entity';
import type { Home } from '@/snapshot/home';
import {
  areaRegistry,
  deviceList,
  deviceRegistry,
  floorRegistry,
  type Area,
  type Device,
  type Floor,
} from '@/snapshot/resources/registries';
import type { Resource } from '@/snapshot/resource';

/** A registry entry, or an entity as the catalogue lists it. */
type Placed = Pick<EntityDisplay, 'deviceId' | 'areaId'>;

const indexes = new WeakMap<object, Map<string, unknown>>();

// Reading a registry has it downloaded, so each is read only once there is an id to look up.
export function entryOf<Entry extends { id: string }>(
  home: Home,
  registry: Resource<Entry[]>,
  id: string | undefined,
): Entry | undefined {
  const entries = id === undefined ? undefined : home.read(registry);
  if (id === undefined || !entries) return undefined;
  if (!indexes.has(entries)) indexes.set(entries, new Map(entries.map((entry) => [entry.id, entry])));
  return indexes.get(entries)?.get(id) as Entry | undefined;
}

export function deviceOf(home: Home, entityId: string): Device | undefined {
  return deviceWith(home, home.display(entityId));
}

export function parentDeviceOf(home: Home, entityId: string): Device | undefined {
  return entryOf(home, deviceRegistry, deviceOf(home, entityId)?.parentId);
}

export function areaOf(home: Home, entityId: string): Area | undefined {
  return areaWith(home, home.display(entityId));
}

/** The kept list lacks a device that has been added since, and is then fetched anew. */
export function deviceWith(home: Home, placed: Placed | undefined): Device | undefined {
  const id = placed?.deviceId;
  if (id === undefined || !home.read(deviceRegistry)) return undefined;
  return entryOf(home, deviceRegistry, id) ?? entryOf(home, deviceList, id);
}

export function areaWith(home: Home, placed: Placed | undefined): Area | undefined {
  const device = placed?.areaId ? undefined : deviceWith(home, placed);
  const areaId = placed?.areaId ?? device?.areaId ?? entryOf(home, deviceRegistry, device?.parentId)?.areaId;
  return entryOf(home, areaRegistry, areaId);
}

export function floorOf(home: Home, entityId: string): Floor | undefined {
  return entryOf(home, floorRegistry, areaOf(home, entityId)?.floorId);
}
