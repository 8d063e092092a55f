import { membersOf, withMembers } from '@/demo/model/groups';
import { objectIdOf, slugOf } from '@/demo/model/names';
import { areaIdOf, deviceIdOf } from '@/demo/model/registries';
import type { SimulatedEntity } from '@/demo/model/simulated-entity';
import type { World } from '@/demo/model/world';
import { stateText } from '@/demo/resources/translations';
import { Moment } from './dates';
import { isMapping, plain, str, type Callable } from './python';

/** What a template has read, as the server reports it. */
export interface Listeners {
  all: boolean;
  entities: string[];
  domains: string[];
  time: boolean;
}

export interface HomeAccess {
  functions: Record<string, Callable>;
  /** `states`, `states.light` and `states.light.kitchen`. */
  statesAt(path: string[]): unknown;
}

export function homeAccess(world: World, listeners: Listeners): HomeAccess {
  function find(id: unknown): SimulatedEntity | undefined {
    if (!listeners.entities.includes(str(id))) listeners.entities.push(str(id));
    return world.find(str(id));
  }
  const stateOf = (id: unknown): string | undefined => find(id)?.stateAt(world.now());
  const attributeOf = (id: unknown, name: unknown): unknown =>
    find(id)?.present(world.now()).attributes[str(name)] ?? null;
  const inArea = (idOrName: unknown): SimulatedEntity[] =>
    world.all().filter(({ spec }) => areaIdOf(spec) === slugOf(str(idOrName)));
  const placed = (lookup: unknown): SimulatedEntity | undefined =>
    world.find(str(lookup)) ?? inArea(lookup)[0];
  const idsOf = (entities: SimulatedEntity[]): string[] => entities.map(({ id }) => id);

  function stateObject(entity: SimulatedEntity): object {
    const { state, attributes, lastChanged, lastUpdated } = entity.present(world.now());
    return {
      entity_id: entity.id,
      domain: entity.domain,
      object_id: objectIdOf(entity.id),
      name: attributes.friendly_name,
      state,
      state_with_unit: [state, attributes.unit_of_measurement].filter(Boolean).join(' '),
      attributes,
      last_changed: new Moment(lastChanged),
      last_updated: new Moment(lastUpdated),
    };
  }

  return {
    statesAt([domain, objectId]) {
      if (objectId !== undefined) {
        const entity = find(`${domain}.${objectId}`);
        return entity ? stateObject(entity) : null;
      }
      if (domain === undefined) listeners.all = true;
      else listeners.domains.push(domain);
      return world
        .all()
        .flatMap((entity) => (domain === undefined || entity.domain === domain ? stateObject(entity) : []));
    },
    functions: {
      states: ([id], { with_unit }) =>
        [stateOf(id) ?? 'unknown', with_unit && attributeOf(id, 'unit_of_measurement')]
          .filter(Boolean)
          .join(' '),
      is_state: ([id, wanted]) => [wanted].flat().includes(stateOf(id)),
      state_attr: ([id, name]) => attributeOf(id, name),
      is_state_attr: ([id, name, wanted]) => attributeOf(id, name) === plain(wanted),
      has_value: ([id]) => !['unknown', 'unavailable'].includes(stateOf(id) ?? 'unknown'),
      state_translated([id]) {
        const entity = find(id);
        const deviceClass = str(attributeOf(id, 'device_class'));
        return entity ? stateText(entity.domain, entity.stateAt(world.now()), deviceClass) : 'unknown';
      },
      expand(given) {
        const named = given.flat().flatMap((item) => find(isMapping(item) ? item.entity_id : item) ?? []);
        return withMembers(world, named).flatMap((entity) =>
          membersOf(entity).length > 0 ? [] : stateObject(entity),
        );
      },
      areas: () => [...new Set(world.all().flatMap(({ spec }) => areaIdOf(spec) ?? []))],
      area_name: ([lookup]) => placed(lookup)?.spec.area ?? null,
      area_id([lookup]) {
        const spec = placed(lookup)?.spec;
        return (spec && areaIdOf(spec)) ?? null;
      },
      area_entities: ([area]) => idsOf(inArea(area)),
      device_id: ([id]) => world.findAll([str(id)]).map(({ spec }) => deviceIdOf(spec))[0] ?? null,
      device_attr([lookup, name]) {
        const entity = world.all().find(({ id, spec }) => id === lookup || deviceIdOf(spec) === lookup);
        return (name === 'name' && entity?.spec.device) || null;
      },
      device_entities: ([id]) => idsOf(world.all().filter(({ spec }) => deviceIdOf(spec) === id)),
      // The house has no labels, and none of its entities belongs to a named integration.
      label_entities: () => [],
      integration_entities: () => [],
    },
  };
}
