import { areaOf } from '@/entities/place';
import { isEntityId } from '@/home-assistant/entity';
import * as z from '@/libraries/zod';
import type { Home } from '@/snapshot/home';
import { listField } from '../fields';

const ids = listField(z.string());

export const targetSchema = z.object({
  entity_id: ids,
  device_id: ids,
  area_id: ids,
  floor_id: ids,
  label_id: ids,
});

/** Those that it names, and the unhidden ones of its devices, areas, floors and labels. */
export function targetedEntities(home: Home, target: Partial<z.output<typeof targetSchema>>): string[] {
  const { entity_id = [], device_id = [], area_id = [], floor_id = [], label_id = [] } = target;
  const byPlace = area_id.length + floor_id.length > 0;
  function isReached(entityId: string): boolean {
    const { deviceId = '', labels = [], hidden } = home.display(entityId) ?? {};
    const { id = '', floorId = '' } = (byPlace && areaOf(home, entityId)) || {};
    const isLabelled = labels.some((label) => label_id.includes(label));
    return (
      !hidden &&
      (device_id.includes(deviceId) || area_id.includes(id) || floor_id.includes(floorId) || isLabelled)
    );
  }
  const candidates = byPlace || device_id.length + label_id.length > 0 ? home.allStates() : [];
  return [
    ...new Set([
      ...entity_id.filter(isEntityId),
      ...candidates.map(({ entityId }) => entityId).filter(isReached),
    ]),
  ];
}
