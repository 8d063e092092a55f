import { z } from 'zod';
import type { Resource } from '../resource';

export interface Device {
  id: string;
  name?: string;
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

/** The list of devices is long and can only be fetched whole. Areas and floors are few, and are not kept. */
const DEVICES_KEPT = { ms: 60 * 60 * 1000 };

const labels = z.array(z.string()).optional();

const maybeText = z
  .string()
  .nullish()
  .transform((value) => value?.trim() || undefined);

function registry<Entry>(name: string, entry: z.ZodType<Entry>, keep?: { ms: number }): Resource<Entry[]> {
  return {
    key: `registry/${name}`,
    keep,
    fetch: ({ session }) => session.command({ type: `config/${name}_registry/list` }, z.array(entry)),
  };
}

export const deviceRegistry: Resource<Device[]> = registry(
  'device',
  z
    .object({
      id: z.string(),
      name: maybeText,
      name_by_user: maybeText,
      area_id: maybeText,
      parent_device_id: maybeText,
      manufacturer: maybeText.catch(undefined),
      model: maybeText.catch(undefined),
      next_name_part: z.string().nullish(),
      labels,
    })
    .transform((device) => ({
      id: device.id,
      name: device.name_by_user ?? device.name,
      areaId: device.area_id,
      parentId: device.parent_device_id,
      manufacturer: device.manufacturer,
      model: device.model,
      lendsName: device.next_name_part !== undefined,
      labels: device.labels,
    })),
  DEVICES_KEPT,
);

/** In the owner's order. */
export const areaRegistry: Resource<Area[]> = registry(
  'area',
  z
    .object({
      area_id: z.string(),
      name: z.string().trim(),
      icon: maybeText,
      picture: maybeText,
      floor_id: maybeText,
      temperature_entity_id: maybeText,
      humidity_entity_id: maybeText,
      labels,
    })
    .transform((area) => ({
      id: area.area_id,
      name: area.name,
      icon: area.icon,
      picture: area.picture,
      floorId: area.floor_id,
      temperatureEntityId: area.temperature_entity_id,
      humidityEntityId: area.humidity_entity_id,
      labels: area.labels,
    })),
);

/** In the owner's order. */
export const floorRegistry: Resource<Floor[]> = registry(
  'floor',
  z
    .object({ floor_id: z.string(), name: z.string().trim(), icon: maybeText, level: z.number().nullish() })
    .transform(({ floor_id, name, icon, level }) => ({
      id: floor_id,
      name,
      icon,
      level: level ?? undefined,
    })),
);

export const labelRegistry: Resource<{ id: string; name: string }[]> = registry(
  'label',
  z
    .object({ label_id: z.string(), name: z.string() })
    .transform(({ label_id, name }) => ({ id: label_id, name })),
);
