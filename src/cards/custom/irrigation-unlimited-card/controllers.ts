import { inDomain, statesOf } from '@/entities/inventory';
import { numberAttribute, type EntityState } from '@/home-assistant/entity';
import { sortBy } from '@/libraries/es-toolkit';
import type { Home } from '@/snapshot/home';

export interface Controller {
  entity: EntityState;
  /** Its number, and the name that it has in its entity's id. */
  ids: string[];
  zones: EntityState[];
  sequences: EntityState[];
}

const PREFIX = 'binary_sensor.irrigation_unlimited_';

const indexOf = (entity: EntityState): number => numberAttribute(entity, 'index') ?? 0;

/** Irrigation Unlimited starts the ids of zones and sequences with that of their controller. */
export function irrigationControllers(home: Home): Controller[] {
  const all = sortBy(
    statesOf(
      home,
      inDomain(home, 'binary_sensor').filter(({ id }) => id.startsWith(PREFIX)),
    ),
    [indexOf],
  );
  const under = (stem: string): EntityState[] =>
    all.filter(({ entityId }) => entityId.startsWith(`${PREFIX}${stem}_`));
  return all
    .filter(({ attributes }) => 'zone_count' in attributes && !('schedule_count' in attributes))
    .map((entity) => {
      const name = entity.entityId.slice(PREFIX.length).replace(/^(c\d+)_m$/, '$1');
      const number = String(indexOf(entity) + 1);
      return {
        entity,
        ids: [number, name],
        zones: under(name).filter(({ attributes }) => 'zone_id' in attributes),
        sequences: under(`c${number}`).filter(({ entityId }) => /_s\d+$/.test(entityId)),
      };
    });
}
