import { CommandError } from '@/home-assistant/errors';
import * as v from '@/libraries/valibot';
import type { FetchSource, Resource } from '../resource';
import { renderTemplate } from './template';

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
  /** Seconds, by the server's clock. */
  modifiedAt?: number;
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

const deviceList: Resource<Device[]> = registry(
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
      modified_at: v.fallback(v.optional(v.number()), undefined),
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
      modifiedAt: device.modified_at,
    }),
  ),
);

/** When a device that has an entity, or the parent of one, was last changed. */
const LAST_DEVICE_CHANGE =
  "{% set own = states | map(attribute='entity_id') | map('device_id') | select | unique | list %}" +
  "{% set parents = own | map('device_attr', 'parent_device_id') | select | list %}" +
  "{{ (own + parents) | map('device_attr', 'modified_at') | select | map('as_timestamp') | max }}";

/** The list is long and can only be fetched whole, so the server is first asked whether it has changed. */
export const deviceRegistry: Resource<Device[]> = {
  ...deviceList,
  fetch: async (source) =>
    source.previous && !source.isForced && (await holdsLastChange(source))
      ? source.previous
      : deviceList.fetch(source),
};

async function holdsLastChange(source: FetchSource<Device[]>): Promise<boolean> {
  const times = source.previous?.flatMap(({ modifiedAt }) => modifiedAt ?? []) ?? [];
  if (times.length === 0) return false;
  try {
    const { result } = await renderTemplate(source.session, LAST_DEVICE_CHANGE, {});
    return times.some((time) => Math.abs(time - Number(result)) < 1e-5);
  } catch (error) {
    if (error instanceof CommandError) return false;
    throw error;
  }
}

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
