import { lookUp } from '@/entities/lookup';
import { friendlyName } from '@/entities/name';
import { isNumeric } from '@/entities/quantity';
import type { EntityState } from '@/home-assistant/entity';
import { uniqBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { emptyCard } from '../auto-entities/auto-entities';
import { attributeAt } from '../auto-entities/rules';
import { sorted, type Sort } from '../auto-entities/sort';
import type { CardContext, CardKind, RawConfig } from '../card';
import { entitiesCard } from '../entities/entities';
import { flagField, isRecord, listField, numberField, optional, rawField, textField } from '../fields';
import { compares } from '../parts/comparison';
import { entityList } from '../parts/entity-list';
import { patternTest } from '../parts/pattern';
import { LeftToServer } from '../placeholder/left-to-server';

const filters = listField(v.anyRecord);
const sortLevel = v.union([
  v.mapped(v.string(), (by) => ({ by, desc: false })),
  v.object({ by: v.string(), desc: flagField }),
]);
const schema = v.object({
  title: textField,
  entities: entityList(v.looseObject({ entity: v.string() })),
  filter: optional(v.object({ include: filters, exclude: filters })),
  sort: listField(sortLevel),
  collapse: rawField,
  group: rawField,
  bulk_rename: rawField,
});

const ALL_BATTERIES = { name: 'attributes.device_class', value: 'battery' };
const WITHOUT_LEVEL = { name: 'entity_id', value: 'binary_sensor.*' };
/** These work the level out in the card's own language. */
const OWN_LEVEL = ['multiplier', 'state_map', 'value_override'];

function passes(filter: RawConfig, entity: EntityState): boolean {
  const each = (key: string): boolean[] =>
    [filter[key]]
      .flat()
      .filter(isRecord)
      .map((one) => passes(one, entity));
  if (filter.and) return each('and').every(Boolean);
  if (filter.or) return each('or').some(Boolean);
  if (filter.not) return !each('not').every(Boolean);
  const [head, ...path] = String(filter.name).split('.');
  const own = { entity_id: entity.entityId, state: entity.state, 'computed.state': entity.state };
  if (head !== 'attributes' && !lookUp(own, String(filter.name))) throw new LeftToServer();
  const value = lookUp(own, String(filter.name)) ?? attributeAt(entity, path.join(':'));
  const wanted = String(filter.value);
  const operator = v.parse(textField, filter.operator) ?? (filter.value === undefined ? 'exists' : 'matches');
  if (operator.endsWith('exists')) return (value !== undefined) === (operator === 'exists');
  if (value === undefined) return false;
  if (operator === 'contains') return String(value).includes(wanted);
  if (operator !== 'matches') return compares(value, operator, wanted);
  return patternTest(wanted)?.(String(value)) ?? String(value) === wanted;
}

function renamed(name: string, rules: unknown): string {
  const listed = [isRecord(rules) && rules.rules ? rules.rules : rules].flat().filter(isRecord);
  const plain = listed.filter(({ from }) => typeof from === 'string' && !from.startsWith('/'));
  return plain
    .reduce((words, { from, to }) => words.replace(String(from), v.parse(textField, to) ?? ''), name)
    .trim();
}

function levelAttribute(entity: EntityState | undefined, entry: RawConfig): string | undefined {
  const usual = entry.non_battery_entity ? [] : ['battery_level', 'battery'];
  const isGiven = (key: string): boolean => entity?.attributes[key] != null;
  const isLevel = (key: string): boolean => v.parse(numberField, entity?.attributes[key]) !== undefined;
  return (
    v.parse(textField, entry.attribute) ?? usual.find(isNumeric(entity?.state ?? '') ? isLevel : isGiven)
  );
}

function levelOf(entity: EntityState | undefined, entry: RawConfig): number | undefined {
  const attribute = levelAttribute(entity, entry);
  return v.parse(numberField, attribute ? lookUp(entity?.attributes, attribute) : entity?.state);
}

/** By `state` it means the level, and a battery without one counts as less than empty. */
function ordered(
  context: CardContext,
  entries: RawConfig[],
  levels: { by: string; desc?: boolean }[],
): RawConfig[] {
  const charge = (entry: RawConfig): number => levelOf(context.home.state(String(entry.entity)), entry) ?? -1;
  return levels.reduceRight(
    (rows, { by, desc }) =>
      by === 'state'
        ? [...rows].sort((one, other) => (desc ? -1 : 1) * (charge(one) - charge(other)))
        : sorted(rows, [{ method: by.replace(/^entity\./, ''), reverse: desc } as Sort], context),
    entries,
  );
}

function rowOf({ home }: CardContext, entry: RawConfig, rules: unknown): RawConfig {
  const entity = home.state(String(entry.entity));
  const name = entry.name ?? (entity && rules ? renamed(friendlyName(entity), rules) : undefined);
  const attribute = levelAttribute(entity, entry);
  const suffix =
    levelOf(entity, entry) === undefined
      ? undefined
      : (entry.unit ?? entity?.attributes.unit_of_measurement ?? '%');
  // Never the entity's own row, whose controls the card does not have.
  const level = attribute
    ? { type: 'attribute', attribute, suffix, icon: 'mdi:battery' }
    : { type: 'simple-entity' };
  return { entity: entry.entity, name, color: 'state', ...level };
}

export const batteryStateCard: CardKind = (raw, context) => {
  const { home } = context;
  const config = v.parse(schema, { filter: raw.filters, ...raw });
  const named = config.entities ?? [];
  if ([raw, ...named].some((each) => OWN_LEVEL.some((key) => key in each))) throw new LeftToServer();
  const {
    include = config.entities ? [] : [ALL_BATTERIES],
    exclude = config.filter || config.entities ? [] : [WITHOUT_LEVEL],
  } = config.filter ?? {};
  const found = (include.length > 0 ? home.allStates() : [])
    .filter(
      (entity) => include.some((filter) => passes(filter, entity)) && !home.display(entity.entityId)?.hidden,
    )
    .map(({ entityId }) => ({ entity: entityId }));
  const entries = uniqBy([...named, ...found], ({ entity }) => entity).filter(({ entity: id }) => {
    const entity = home.state(id);
    return !entity || !exclude.some((filter) => passes(filter, entity));
  });
  if (entries.length === 0) return emptyCard(context, config.title);

  const levels = config.sort ?? (config.entities ? [] : [{ by: 'state', desc: false }]);
  const most = [config.group, config.collapse].find((limit) => typeof limit === 'number');
  const rows = ordered(context, entries, levels).slice(0, most || undefined);
  return entitiesCard(
    { title: config.title, entities: rows.map((row) => rowOf(context, row, config.bulk_rename)) },
    context,
  );
};
