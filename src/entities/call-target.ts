import type { ServiceCall } from '@/scene/tap';

const PLACE_KEYS = ['device_id', 'area_id', 'floor_id', 'label_id'];
export const TARGET_KEYS = ['entity_id', ...PLACE_KEYS];

export interface CallTarget {
  /** As written, so `all`, a registry id or a template can be among them. */
  entityIds: string[];
  /** Devices, areas, floors and labels, by the server's key for each. Undefined if there are none. */
  places?: Record<string, string[]>;
}

/** The server takes a target from the call's data too. */
export function targetOf({ data, target }: ServiceCall): CallTarget {
  const ids = (key: string): string[] =>
    [target?.[key] ?? data?.[key] ?? []]
      .flat()
      .flatMap((value) => String(value).split(','))
      .map((id) => id.trim())
      .filter((id) => id !== '' && id !== 'none');
  const places = PLACE_KEYS.map((key) => [key, ids(key)] as const).filter(([, list]) => list.length > 0);
  return {
    entityIds: ids('entity_id').map((id) => id.toLowerCase()),
    places: places.length > 0 ? Object.fromEntries(places) : undefined,
  };
}

/** The entities of a call that names them and has no other kind of target. */
export function namedEntities(call: ServiceCall): string[] {
  const { entityIds, places } = targetOf(call);
  return places || call.target?.exclude || call.data?.exclude ? [] : entityIds;
}
