import { listField } from '@/cards/core/fields';
import { areaOf, deviceOf } from '@/entities/place';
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
  function isReached(entityId: string): boolean {
    const device = deviceOf(home, entityId);
    const area = byPlace ? areaOf(home, entityId) : undefined;
    const display = home.display(entityId);
    return (
      [display?.deviceId, device?.parentId].some((id) => device_id.includes(id ?? '')) ||
      area_id.includes(area?.id ?? '') ||
      floor_id.includes(area?.floorId ?? '') ||
      [display, device, area].some(isLabelled)
    );
  }
  const candidates = byPlace || device_id.length > 0 ? home.allStates() : [];
  return [
    ...new Set([
      ...entity_id.filter(isEntityId),
      ...candidates.map(({ entityId }) => entityId).filter(isReached),
    ]),
  ];
}
