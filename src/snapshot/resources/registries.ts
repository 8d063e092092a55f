import * as v from '@/libraries/valibot';
import { MINUTE } from '@/time';
import type { Resource } from '../resource';

/** For long lists that rarely change. Short of an hour, so that a refresh on the hour finds them due. */
export const STRUCTURE_KEPT = { ms: 55 * MINUTE };

export interface Device {
  id: string;
  name?: string;
  /** The integration's, if the owner has given another. */
  originalName?: string;
  areaId?: string;
  parentId?: string;
  manufacturer?: string;
  model?: string;
  labels?: string[];
  /** The server is recent enough to build an entity's default name from its device's. */
  lendsName: boolean;
}

export interface Area {
  id: string;
  name: string;
  icon?: string;
  picture?: string;
  floorId?: string;
  temperatureEntityId?: string;
  humidityEntityId?: string;
  labels?: string[];
}

export interface Floor {
  id: string;
  name: string;
  icon?: string;
  level?: number;
}

const labels = v.optional(v.array(v.string()));

const maybeText = v.mapped(v.nullish(v.string()), (value) => value?.trim() || undefined);

function registry<Entry>(
  name: 'device' | 'area' | 'floor' | 'label',
  entry: v.Schema<Entry>,
): Resource<Entry[]> {
  return {
    key: `registry/${name}`,
    request: [name],
    fetch: ({ session }) => session.command({ type: `config/${name}_registry/list` }, v.array(entry)),
  };
}

/** As it is now, at every refresh. */
export const deviceList: Resource<Device[]> = registry(
  'device',
  v.mapped(
    v.object({
      id: v.string(),
      name: maybeText,
      name_by_user: maybeText,
      area_id: maybeText,
      parent_device_id: maybeText,
      manufacturer: v.fallback(maybeText, undefined),
      model: v.fallback(maybeText, undefined),
      next_name_part: v.nullish(v.string()),
      labels,
    }),
    (device) => ({
      id: device.id,
      name: device.name_by_user ?? device.name,
      originalName: device.name_by_user && device.name,
      areaId: device.area_id,
      parentId: device.parent_device_id,
      manufacturer: device.manufacturer,
      model: device.model,
      lendsName: device.next_name_part !== undefined,
      labels: device.labels,
    }),
  ),
);

export const deviceRegistry: Resource<Device[]> = { ...deviceList, keep: STRUCTURE_KEPT };

/** In the owner's order. */
export const areaRegistry: Resource<Area[]> = registry(
  'area',
  v.mapped(
    v.object({
      area_id: v.string(),
      name: v.pipe(v.string(), v.trim()),
      icon: maybeText,
      picture: maybeText,
      floor_id: maybeText,
      temperature_entity_id: maybeText,
      humidity_entity_id: maybeText,
      labels,
    }),
    (area) => ({
      id: area.area_id,
      name: area.name,
      icon: area.icon,
      picture: area.picture,
      floorId: area.floor_id,
      temperatureEntityId: area.temperature_entity_id,
      humidityEntityId: area.humidity_entity_id,
      labels: area.labels,
    }),
  ),
);

/** In the owner's order. */
export const floorRegistry: Resource<Floor[]> = registry(
  'floor',
  v.mapped(
    v.object({
      floor_id: v.string(),
      name: v.pipe(v.string(), v.trim()),
      icon: maybeText,
      level: v.nullish(v.number()),
    }),
    ({ floor_id, name, icon, level }) => ({
      id: floor_id,
      name,
      icon,
      level: level ?? undefined,
    }),
  ),
);

export const labelRegistry: Resource<{ id: string; name: string }[]> = registry(
  'label',
  v.mapped(v.object({ label_id: v.string(), name: v.string() }), ({ label_id, name }) => ({
    id: label_id,
    name,
  })),
);
