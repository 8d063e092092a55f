import { group } from '@/libraries/d3-array';
import type { Home } from '@/snapshot/home';
import { areaRegistry, floorRegistry, type Area, type Floor } from '@/snapshot/resources/registries';

export interface Storey {
  /** Absent for the areas that are on no floor. */
  floor?: Floor;
  areas: Area[];
}

/** Every floor with its areas, and last the other areas if there are any. */
export function storeysOf(
  home: Home,
  areas: Area[] = home.read(areaRegistry) ?? [],
  floors: Floor[] = home.read(floorRegistry) ?? [],
): Storey[] {
  const byFloor = group(areas, ({ floorId }) => floorId);
  const others = byFloor.get(undefined);
  return [
    ...floors.map((floor) => ({ floor, areas: byFloor.get(floor.id) ?? [] })),
    ...(others ? [{ areas: others }] : []),
  ];
}
