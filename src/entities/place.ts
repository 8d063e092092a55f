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

// Reading a registry has it downloaded, so each is read only once there is an id to look up.
function entryOf<Entry extends { id: string }>(
  home: Home,
  registry: Resource<Entry[]>,
  id: string | undefined,
): Entry | undefined {
  return id === undefined ? undefined : home.read(registry)?.find((entry) => entry.id === id);
}

export function deviceOf(home: Home, entityId: string): Device | undefined {
  return entryOf(home, deviceRegistry, home.display(entityId)?.deviceId);
}

export function parentDeviceOf(home: Home, entityId: string): Device | undefined {
  return entryOf(home, deviceRegistry, deviceOf(home, entityId)?.parentId);
}

export function areaOf(home: Home, entityId: string): Area | undefined {
  const areaId =
    home.display(entityId)?.areaId ??
    deviceOf(home, entityId)?.areaId ??
    parentDeviceOf(home, entityId)?.areaId;
  return entryOf(home, areaRegistry, areaId);
}

export function floorOf(home: Home, entityId: string): Floor | undefined {
  return entryOf(home, floorRegistry, areaOf(home, entityId)?.floorId);
}
