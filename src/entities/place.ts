import type { EntityDisplay } from '@/home-assistant/entity';
import type { Home } from '@/snapshot/home';
import {
  areaRegistry,
  deviceRegistry,
  floorRegistry,
  type Area,
  type Device,
  type Floor,
} from '@/snapshot/resources/registries';
import type { Resource } from '@/snapshot/resource';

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
  const display = home.display(entityId);
  return areaWith(home, display, display?.areaId ? undefined : deviceWith(home, display));
}

/** For a caller that has looked the entity up already, as one that lists thousands does. */
export function deviceWith(home: Home, display: EntityDisplay | undefined): Device | undefined {
  return entryOf(home, deviceRegistry, display?.deviceId);
}

export function areaWith(home: Home, display?: EntityDisplay, device?: Device): Area | undefined {
  const areaId = display?.areaId ?? device?.areaId ?? entryOf(home, deviceRegistry, device?.parentId)?.areaId;
  return entryOf(home, areaRegistry, areaId);
}

export function floorOf(home: Home, entityId: string): Floor | undefined {
  return entryOf(home, floorRegistry, areaOf(home, entityId)?.floorId);
}
