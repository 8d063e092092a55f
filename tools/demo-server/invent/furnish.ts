import { deviceKinds } from '@/demo/devices';
import { describeEntity } from '@/demo/devices/describe';
import { bestMatch } from '@/demo/devices/kind';
import { measuring, metering } from '@/demo/devices/readings';
import type { Behaviour, EntitySpec } from '@/demo/model/entity-spec';
import { domainOf, isEntityId, isRandomId, nameOf, objectIdOf, slugOf } from '@/demo/model/names';
import type { WorldOptions } from '@/demo/model/world';
import { dailyCycle } from '@/demo/time/curves';
import { consumption } from '@/demo/time/flows';
import { seedOf } from '@/demo/time/noise';
import { inventAttribute } from './attributes';
import { describedEntities, groupWithMembers } from './described';
import { filledIds } from './filled-ids';
import { behaviourOfIntegration } from './integrations';
import { findMentions, type Expectations } from './mentions';

const ROOMS: [RegExp, string][] = [
  [/living|lounge|soggiorno|salotto/, 'Living room'],
  [/kitchen|dining|cucina/, 'Kitchen'],
  [/hall|entr|front_door|corrid/, 'Hall'],
  [/garage/, 'Garage'],
  [/_bed/, 'Bedroom'],
  [/office|study|studio|desk/, 'Office'],
  [/bath|bagno|shower/, 'Bathroom'],
  [/garden|outside|outdoor|yard|patio|porch/, 'Garden'],
];

const isWord = (state: string): boolean =>
  Number.isNaN(Number(state)) &&
  !/^(unknown|unavailable|undefined|none|null)$|[{[]/i.test(state) &&
  !isEntityId(state);

function sensorAsExpected(
  spec: EntitySpec,
  { isNumeric, range, states, statistics }: Expectations,
): Behaviour {
  const { unit_of_measurement, device_class, state_class } = spec.attributes ?? {};
  const [word] = [...states].filter(isWord);
  if (word && !isNumeric && !unit_of_measurement)
    return { state: word, attributes: {}, precision: undefined };
  const asks = (...types: string[]): boolean => types.some((type) => statistics.has(type));
  const unit = unit_of_measurement as string | undefined;
  const [asksSums, asksMeans] = [asks('change', 'sum'), asks('mean', 'min', 'max')];
  if (asksSums && !asksMeans && !spec.sumAt) return metering({ unit, digits: 1 }, consumption);
  const lacksMeans = asksMeans && !asksSums && spec.sumAt;
  const sample = typeof spec.state === 'string' ? NaN : Number(spec.state(Date.UTC(2026, 0, 1, 12)));
  const fits = range ? sample >= range[0] && sample <= range[1] : !isNumeric || state_class;
  if (fits && !lacksMeans) return spec;
  const [min, max] = range ?? [0, 100];
  const quantity = {
    unit,
    deviceClass: state_class ? (device_class as string | undefined) : undefined,
    digits: max - min > 20 ? 0 : 1,
  };
  const curve = dailyCycle(seedOf(spec.id), (min + max) / 2, (max - min) / 3, 16);
  return { ...measuring(quantity, curve), sumAt: undefined };
}

function inventEntity(id: string, expected?: Expectations): EntitySpec {
  const spec = describeEntity(id, { area: bestMatch(`_${objectIdOf(id)}_`, ROOMS) });
  const ofIntegration = behaviourOfIntegration(id);
  if (!expected || ofIntegration) return { ...spec, ...ofIntegration };
  const domain = domainOf(id);
  const [first, ...others] = [...expected.states].filter(isWord);
  if (domain === 'sensor') return { ...spec, ...sensorAsExpected(spec, expected) };
  if (first && domain.endsWith('text')) return { ...spec, state: first };
  if (first && domain.endsWith('select'))
    return { ...spec, state: first, attributes: { options: [...new Set([first, ...others, 'Auto'])] } };
  return spec;
}

function withAttributes(spec: EntitySpec, shapes: Expectations['attributes']): EntitySpec {
  const state = typeof spec.state === 'string' ? spec.state : spec.state(0);
  const own = { ...spec.attributes, ...spec.attributesAt?.(0) };
  const shown = deviceKinds[domainOf(spec.id)]?.shows?.({ state, attributes: own }) ?? {};
  const missing = [...shapes].filter(([name]) => !(name in own) && !(name in shown));
  if (missing.length === 0) return spec;
  const invented = missing.map(([name, shape]) => [name, inventAttribute(spec, name, shape)] as const);
  return {
    ...spec,
    attributesAt: (time) => ({
      ...spec.attributesAt?.(time),
      ...Object.fromEntries(invented.map(([name, valueAt]) => [name, valueAt?.(time)])),
    }),
  };
}

/** An area exists only through what stands in it. */
function furnitureOf(areaId: string, at: number): EntitySpec[] {
  const room = isRandomId(areaId) ? `room_${at + 1}` : areaId;
  return [`light.${room}_ceiling`, `sensor.${room}_temperature`, `sensor.${room}_humidity`]
    .filter(isEntityId)
    .map((id) => describeEntity(id, { area: nameOf(room), areaId }));
}

/** The house, with all that the config names and the house lacks. */
export function furnishFor(
  config: object,
  house: EntitySpec[],
): Pick<WorldOptions, 'specs' | 'inventMissing'> {
  const { entities, patterns, areaIds } = findMentions(config);
  const houseAreas = new Set(house.map(({ area }) => slugOf(area ?? '')));
  const furniture = [...areaIds].filter((id) => !houseAreas.has(id)).flatMap(furnitureOf);
  const groups = [...entities.keys()].filter(
    (id) => domainOf(id) === 'group' && !house.some((spec) => spec.id === id),
  );
  const specs = new Map(
    [...furniture, ...groups.flatMap(groupWithMembers), ...describedEntities(config), ...house].map(
      (spec) => [spec.id, spec],
    ),
  );
  for (const [id, expected] of entities)
    specs.set(id, withAttributes(specs.get(id) ?? inventEntity(id, expected), expected.attributes));
  for (const id of filledIds(config)) if (!specs.has(id)) specs.set(id, inventEntity(id));
  return {
    specs: [...specs.values()],
    inventMissing: (id) =>
      isEntityId(id) && patterns.some((pattern) => pattern.test(id)) ? inventEntity(id) : undefined,
  };
}
