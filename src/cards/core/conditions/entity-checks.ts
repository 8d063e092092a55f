import { listOf } from '../fields';
import { hasNoValue } from '@/entities/domains';
import { isNumeric } from '@/entities/quantity';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import type { Home } from '@/snapshot/home';
import type { RawConfig } from '../card';

/** Undefined where the server would report an error, which `not` does not turn into a yes. */
export type Outcome = boolean | undefined;

/**
 * The frontend judges some conditions itself and sends the others to the server, which is stricter about
 * missing entities and odd values. Both kinds are judged here, each by its own rules.
 */
export type Rules = 'frontend' | 'server';

export type EntityCheck = (
  condition: RawConfig,
  entity: EntityState | undefined,
  home: Home,
  rules: Rules,
) => Outcome;

function testedValue({ attribute }: RawConfig, entity: EntityState | undefined): unknown {
  return typeof attribute === 'string' && attribute ? entity?.attributes[attribute] : entity?.state;
}

/** A compared value can be the id of an entity, which then stands for its state. */
function stateNamedBy(value: unknown, home: Home): string | undefined {
  return namesEntity(value) ? home.state(value)?.state : undefined;
}

/** "21.5" has the form of an id. */
function namesEntity(value: unknown): value is string {
  return isEntityId(value) && !isNumeric(value);
}

export const stateMatches: EntityCheck = (condition, entity, home, rules) => {
  const { entity_id, attribute, state, state_not } = condition;
  if ((state ?? state_not) == null) return false;
  const expected = listOf(state ?? state_not);
  const isStrict =
    rules === 'server' && (entity_id !== undefined || !(attribute || expected.some(namesEntity)));
  if (isStrict && (!entity || (!attribute && expected.some((value) => typeof value !== 'string'))))
    return undefined;
  const value = testedValue(condition, entity);
  const tested = isStrict ? value : String(value ?? 'unknown');
  const candidates = expected.flatMap((each) => [each, stateNamedBy(each, home) ?? each]);
  return candidates.includes(tested) === (state != null);
};

export const numberInRange: EntityCheck = (condition, entity, home, rules) => {
  const { entity_id, above, below } = condition;
  const value = testedValue(condition, entity);
  const named = [above, below].filter(namesEntity);
  if (rules === 'server' && (entity_id !== undefined || named.length === 0)) {
    const operands = [value, ...named.map((id) => stateNamedBy(id, home))];
    if (!entity || named.some((id) => !home.state(id))) return undefined;
    if (operands.some((each) => each == null || hasNoValue(String(each)))) return false;
    if (operands.some((each) => typeof each !== 'boolean' && !isNumeric(String(each)))) return undefined;
  }
  const actual = Number(value);
  const bound = (each: unknown): number => Number(stateNamedBy(each, home) ?? each ?? NaN);
  return !Number.isNaN(actual) && !(actual <= bound(above)) && !(actual >= bound(below));
};
