import { isEntityId } from '@/home-assistant/entity';
import { serverCondition } from '@/snapshot/resources/conditions';
import { currentUser } from '@/snapshot/resources/server';
import type { CardContext, RawConfig } from './card';
import { listOf } from './conditional/list-of';
import { userIsAt } from './conditional/location';
import { matchesScreen } from './conditional/screen';
import { timeInRange } from './conditional/time';
import { isRecord } from './fields';

type Check = (condition: RawConfig, context: CardContext, entityId?: string) => boolean;

/** Whether all of a `visibility` or `conditions` list hold. One that names no entity means `entityId`. */
export function conditionsMet(conditions: unknown, context: CardContext, entityId?: string): boolean {
  if (conditions == null) return true;
  return context.ignoreConditions || !outcomes({ conditions }, context, entityId).includes(false);
}

function enabled(conditions: unknown): RawConfig[] {
  return listOf(conditions)
    .filter(isRecord)
    .filter((each) => each.enabled !== false);
}

/** What can be judged from stored states is judged here, so that it follows a tap at once. */
function holds(condition: RawConfig, context: CardContext, entityId?: string): boolean {
  const check = needsServer(condition) ? undefined : CHECKS.get(String(condition.condition ?? 'state'));
  return check ? check(condition, context, entityId) : context.home.read(serverCondition(condition)) === true;
}

/** The options that only the conditions of automations have. */
function needsServer({ entity_id, for: duration, value_template }: RawConfig): boolean {
  return entity_id !== undefined && Boolean(!isEntityId(entity_id) || duration || value_template);
}

function testedValue(condition: RawConfig, { home }: CardContext, entityId?: string): unknown {
  const { entity_id, entity, attribute } = condition;
  const state = home.state(String(entity_id || entity || entityId));
  return typeof attribute === 'string' && attribute ? state?.attributes[attribute] : state?.state;
}

/** A compared value can be the id of an entity, which then stands for its state. */
function stateNamedBy(value: unknown, { home }: CardContext): string | undefined {
  return isEntityId(value) ? home.state(value)?.state : undefined;
}

const stateMatches: Check = (condition, context, entityId) => {
  const expected = condition.state ?? condition.state_not;
  if (expected == null) return false;
  const tested = testedValue(condition, context, entityId) ?? 'unknown';
  const matches = listOf(expected).some((value) =>
    [value, stateNamedBy(value, context)].some(
      (each) => each === String(tested) || (condition.entity_id !== undefined && each === tested),
    ),
  );
  return matches === (condition.state != null);
};

const numberInRange: Check = (condition, context, entityId) => {
  const actual = Number(testedValue(condition, context, entityId));
  const bound = (value: unknown): number => Number(stateNamedBy(value, context) ?? value ?? NaN);
  return !Number.isNaN(actual) && !(actual <= bound(condition.above)) && !(actual >= bound(condition.below));
};

const columnsInRange: Check = ({ min, max }, { viewColumns }) =>
  viewColumns === 0 || !(viewColumns < Number(min ?? 0) || viewColumns > Number(max ?? Infinity));

/** Each is judged, even once the outcome is known, so that a refresh fetches for whichever a tap flips. */
function outcomes({ conditions }: RawConfig, context: CardContext, entityId?: string): boolean[] {
  return enabled(conditions).map((each) => holds(each, context, entityId));
}

const CHECKS = new Map<string, Check>([
  ['state', stateMatches],
  ['numeric_state', numberInRange],
  ['screen', ({ media_query }, context) => matchesScreen(media_query, context)],
  ['time', timeInRange],
  ['location', userIsAt],
  ['user', ({ users }, { home }) => listOf(users).includes(home.read(currentUser)?.id)],
  ['view_columns', columnsInRange],
  ['and', (...given) => !outcomes(...given).includes(false)],
  ['not', (...given) => !given[0].conditions || outcomes(...given).includes(false)],
  ['or', (...given) => !given[0].conditions || outcomes(...given).includes(true)],
]);
