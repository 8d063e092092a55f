import type { CardContext, RawConfig } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import { entityField, isRecord, listField, listOf, rawField } from '@/cards/core/fields';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

const entrySchema = v.preprocess(
  (entry) => (typeof entry === 'string' ? { entity: entry } : entry),
  v.looseObject({ entity: entityField }),
);

export const filterSchema = v.object({
  entities: listField(entrySchema),
  conditions: rawField,
  state_filter: rawField,
});

/** The entries that pass their own filter, or else the shared one, without the filter's options. */
export function filteredEntries(
  config: v.InferOutput<typeof filterSchema>,
  context: CardContext,
): RawConfig[] {
  return (config.entities ?? []).flatMap(
    ({ conditions: ownConditions, state_filter: ownFilter, ...entry }) => {
      const entity = context.home.state(entry.entity);
      if (!entity) return [];
      const conditions = ownConditions ?? (ownFilter ? undefined : config.conditions);
      const filters = ownFilter ?? config.state_filter;
      const passes =
        conditions || !filters
          ? conditionsMet(conditions, context, entry.entity, 'frontend')
          : listOf(filters).some((filter) => passesFilter(entity, filter));
      return passes ? [entry] : [];
    },
  );
}

const isNumeric = (value: unknown): boolean =>
  typeof value === 'number' ||
  (typeof value === 'string' && value.trim() !== '' && !Number.isNaN(Number(value)));

const equals = (actual: unknown, value: unknown): boolean =>
  isNumeric(actual) && isNumeric(value) ? Number(actual) === Number(value) : actual === value;

/** Undefined unless the value is a text or a list. As in the frontend, a list holds only texts. */
function isAmong(actual: unknown, value: unknown): boolean | undefined {
  if (typeof value === 'string') return value.includes(String(actual));
  return Array.isArray(value) ? value.some((each) => String(each) === actual) : undefined;
}

/** The operands are compared as JavaScript does: as numbers if either is one, and otherwise as text. */
const OPERATORS = new Map<unknown, (actual: number, value: number) => boolean>([
  ['==', equals],
  ['!=', (actual, value) => !equals(actual, value)],
  ['<', (actual, value) => actual < value],
  ['<=', (actual, value) => actual <= value],
  ['>', (actual, value) => actual > value],
  ['>=', (actual, value) => actual >= value],
  ['in', (actual, value) => isAmong(actual, value) === true],
  ['not in', (actual, value) => isAmong(actual, value) === false],
  [
    'regex',
    (actual, value) =>
      typeof value === 'string' &&
      new RegExp(value).test(typeof actual === 'object' ? JSON.stringify(actual) : String(actual)),
  ],
]);

function passesFilter(entity: EntityState, filter: unknown): boolean {
  if (!isRecord(filter)) return equals(entity.state, filter);
  const actual = typeof filter.attribute === 'string' ? entity.attributes[filter.attribute] : entity.state;
  return OPERATORS.get(filter.operator)?.(actual as number, filter.value as number) ?? false;
}
