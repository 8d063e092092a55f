import type { RawConfig } from '@/cards/core/card';
import { membersOf } from '@/cards/custom/shared/entity-lists';
import type { Environment } from '@/entities/environment';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import { chosenValue } from './matcher';
import { filterTest } from './rules';

/** The entities that a filter lets in. One that names an entity or a group spares the download of all. */
export function included(filter: RawConfig, env: Environment): EntityState[] {
  const { home } = env;
  const test = filterTest(filter, env);
  const [entityId, group] = [chosenValue(filter.entity_id), chosenValue(filter.group)];
  if (isEntityId(entityId)) return [home.state(entityId) ?? []].flat().filter(test);
  const candidates = isEntityId(group)
    ? membersOf(group, env).flatMap((id) => home.state(id) ?? [])
    : home.allStates();
  // Groups hide their members on purpose, and such a filter asks for exactly those.
  const wantsHidden = 'hidden_by' in filter || isEntityId(group);
  return candidates.filter(
    (entity) => test(entity) && (wantsHidden || !home.display(entity.entityId)?.hidden),
  );
}

export function withoutExcluded(entries: RawConfig[], filters: RawConfig[], env: Environment): RawConfig[] {
  const tests = filters.map((filter) => filterTest(filter, env));
  return entries.filter(({ entity: id }) => {
    const entity = tests.length > 0 && isEntityId(id) ? env.home.state(id) : undefined;
    return !entity || !tests.some((test) => test(entity));
  });
}
