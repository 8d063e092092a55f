import type { Surroundings } from '@/entities/surroundings';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import type { RawConfig } from '../card';
import { chosenValue } from './matcher';
import { filterTest, membersOf } from './rules';

/** The entities that a filter lets in. One that names an entity or a group spares the download of all. */
export function included(filter: RawConfig, s: Surroundings): EntityState[] {
  const { home } = s;
  const test = filterTest(filter, s);
  const [entityId, group] = [chosenValue(filter.entity_id), chosenValue(filter.group)];
  if (isEntityId(entityId)) return [home.state(entityId) ?? []].flat().filter(test);
  const candidates = isEntityId(group)
    ? membersOf(group, s).flatMap((id) => home.state(id) ?? [])
    : home.allStates();
  // Groups hide their members on purpose, and such a filter asks for exactly those.
  const wantsHidden = 'hidden_by' in filter || isEntityId(group);
  return candidates.filter(
    (entity) => test(entity) && (wantsHidden || !home.display(entity.entityId)?.hidden),
  );
}

export function withoutExcluded(entries: RawConfig[], filters: RawConfig[], s: Surroundings): RawConfig[] {
  const tests = filters.map((filter) => filterTest(filter, s));
  return entries.filter(({ entity: id }) => {
    const entity = tests.length > 0 && isEntityId(id) ? s.home.state(id) : undefined;
    return !entity || !tests.some((test) => test(entity));
  });
}
