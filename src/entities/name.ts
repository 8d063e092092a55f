import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { Home } from '@/snapshot/home';
import type { Environment } from './environment';
import { areaOf, deviceOf, floorOf, parentDeviceOf } from './place';

const namePart = v.object({ type: v.string(), text: v.optional(v.mapped(v.unknown(), String)) });
type NamePart = v.InferOutput<typeof namePart>;

/** A card's `name` is a text, or parts such as `{ type: 'area' }` that are joined by spaces. */
export function entityName({ home }: Environment, entity: EntityState, nameConfig?: unknown): string {
  if (typeof nameConfig === 'string' || typeof nameConfig === 'number') return String(nameConfig);
  if (!nameConfig) return defaultName(home, entity);
  const parts = [nameConfig].flat().flatMap((part) => v.parsed(namePart, part) ?? []);
  if (parts.length === 0) return defaultName(home, entity);
  const namesDevice = parts.some((part) => part.type === 'device');
  return joined(parts.map((part) => partText(home, entity, part, namesDevice)));
}

export function friendlyName({ entityId, attributes }: EntityState): string {
  const name = attributes.friendly_name;
  if (name === null) return '';
  return name === undefined || typeof name === 'object'
    ? entityId.slice(entityId.indexOf('.') + 1).replace(/_/g, ' ')
    : String(name);
}

function joined(names: (string | null | undefined)[]): string {
  return names.filter(Boolean).join(' ');
}

/**
 * Recent frontends show the device's name and then the entity's, or the entity's alone if it has
 * an area of its own. The friendly name nearly always says the same, and spares us the device
 * registry; only a child device's parent goes unnoticed.
 */
function defaultName(home: Home, entity: EntityState): string {
  const friendly = friendlyName(entity);
  const { name, deviceId, areaId } = home.display(entity.entityId) ?? {};
  if (!name || !deviceId) return friendly;
  if (areaId ? friendly === name : friendly.endsWith(` ${name}`)) return friendly;
  const device = deviceOf(home, entity.entityId);
  if (!device?.lendsName) return friendly;
  if (areaId) return name;
  return joined([device.areaId ? undefined : parentDeviceOf(home, entity.entityId)?.name, device.name, name]);
}

function partText(home: Home, entity: EntityState, part: NamePart, namesDevice: boolean): string | undefined {
  switch (part.type) {
    case 'text':
      return part.text;
    case 'entity':
      return ownName(home, entity, namesDevice);
    case 'device':
      return deviceOf(home, entity.entityId)?.name;
    case 'parent_device':
      return parentDeviceOf(home, entity.entityId)?.name;
    case 'area':
      return areaOf(home, entity.entityId)?.name;
    case 'floor':
      return floorOf(home, entity.entityId)?.name;
    default:
      return undefined;
  }
}

/** An entity that is its device's main feature has no name of its own, and goes by the device's. */
function ownName(home: Home, entity: EntityState, namesDevice: boolean): string | undefined {
  const display = home.display(entity.entityId);
  if (!display?.deviceId) return display?.name || friendlyName(entity);
  const { name: deviceName, lendsName } = deviceOf(home, entity.entityId) ?? {};
  const name = lendsName ? display.name : withoutPrefix(display.name ?? '', deviceName);
  return name || (namesDevice ? undefined : (deviceName ?? friendlyName(entity)));
}

/** Older servers leave the device's name at the start of the entity's. */
function withoutPrefix(name: string, prefix: string | undefined): string {
  if (!prefix || !name.toLowerCase().startsWith(prefix.toLowerCase())) return name;
  if (name.length === prefix.length) return '';
  const rest = /^(?::| -)? (.+)/.exec(name.slice(prefix.length))?.[1];
  if (!rest) return name;
  // A first word with a capital inside is a brand's spelling.
  return /^\S*\p{Lu}/u.test(rest) ? rest : rest.charAt(0).toUpperCase() + rest.slice(1);
}
