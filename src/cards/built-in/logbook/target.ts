import { listField } from '@/cards/core/fields';
import { everyListed, type Listed } from '@/entities/inventory';
import { areaWith, deviceWith } from '@/entities/place';
import { isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { Home } from '@/snapshot/home';

const ids = listField(v.string());

export const targetSchema = v.object({
  entity_id: ids,
  device_id: ids,
  area_id: ids,
  floor_id: ids,
  label_id: ids,
});

/** Those that it names, and those of its devices, areas and floors. A label can be on an entity, a device or an area. */
export function targetedEntities(home: Home, target: Partial<v.InferOutput<typeof targetSchema>>): string[] {
  const { entity_id = [], device_id = [], area_id = [], floor_id = [], label_id = [] } = target;
  const byPlace = area_id.length + floor_id.length + label_id.length > 0;
  const isLabelled = (labelled?: { labels?: string[] }): boolean =>
    labelled?.labels?.some((label) => label_id.includes(label)) ?? false;
  function isReached(listed: Listed): boolean {
    const device = deviceWith(home, listed);
    const area = byPlace ? areaWith(home, listed) : undefined;
    return (
      [listed.deviceId, device?.parentId].some((id) => device_id.includes(id ?? '')) ||
      area_id.includes(area?.id ?? '') ||
      floor_id.includes(area?.floorId ?? '') ||
      [listed, device, area].some(isLabelled)
    );
  }
  const candidates = byPlace || device_id.length > 0 ? everyListed(home) : [];
  return [...new Set([...entity_id.filter(isEntityId), ...candidates.filter(isReached).map(({ id }) => id)])];
}
