import type { CardContext } from '@/cards/core/card';
import { readEntity } from '@/entities/read';
import type { EntityState } from '@/home-assistant/entity';
import { entityHistory } from '@/snapshot/resources/history';
import type { SeriesRange } from '@/time';

const DESCRIBING = ['unit_of_measurement', 'state_class', 'device_class', 'friendly_name'];

/** The recorder outlives an entity that is removed or disabled, and its rows still say what it was. */
export function recordedEntity(
  context: CardContext,
  entityId: string,
  range: SeriesRange,
): EntityState | undefined {
  const present = readEntity(context, entityId);
  if (present || !context.home.isFetched(entityId)) return present;
  const past = context.home.read(entityHistory(entityId, range, DESCRIBING));
  const lastTime = past?.times.at(-1);
  if (!past || lastTime === undefined) return undefined;
  const known = DESCRIBING.map((name) => [name, past.attributes[name]?.filter(Boolean).at(-1)]);
  const time = new Date(lastTime).toISOString();
  const attributes = Object.fromEntries(known.filter(([, value]) => value));
  return { entityId, state: 'unavailable', attributes, lastChanged: time, lastUpdated: time };
}
