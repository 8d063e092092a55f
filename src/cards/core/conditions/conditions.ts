import { listOf } from '../fields';
import { isEntityId } from '@/home-assistant/entity';
import { serverCondition } from '@/snapshot/resources/conditions';
import { currentUser } from '@/snapshot/resources/server';
import type { CardContext, RawConfig } from '../card';
import { numberInRange, stateMatches, type EntityCheck, type Outcome, type Rules } from './entity-checks';
import { userIsAt } from './location';
import { matchesScreen } from './screen';
import { timeInRange } from './time';
import { isRecord } from '../fields';

interface Scope {
  /** What a condition that names no entity means. */
  entityId?: string;
  rules: Rules;
}

type Check = (condition: RawConfig, context: CardContext, scope: Scope) => Outcome;

/**
 * Whether all of a `visibility` or `conditions` list hold. One that names no entity means `entityId`.
 * The frontend never asks the server about a list that picks entities, so such a list has its `rules`.
 */
export function conditionsMet(
  conditions: unknown,
  context: CardContext,
  entityId?: string,
  rules: Rules = 'server',
): boolean {
  if (conditions == null) return true;
  return allHold({ conditions }, context, { entityId, rules }) === true;
}

function enabled(conditions: unknown): RawConfig[] {
  return listOf(conditions)
    .filter(isRecord)
    .filter((each) => each.enabled !== false);
}

/** What can be judged from stored states is judged here, so that it follows a tap at once. */
function holds(condition: RawConfig, context: CardContext, scope: Scope): Outcome {
  const check = needsServer(condition) ? undefined : CHECKS.get(String(condition.condition ?? 'state'));
  return check
    ? check(condition, context, scope)
    : (context.home.read(serverCondition(condition)) ?? undefined);
}

/** The options that only the conditions of automations have. */
function needsServer({ entity_id, for: duration, value_template }: RawConfig): boolean {
  return entity_id !== undefined && Boolean(!isEntityId(entity_id) || duration || value_template);
}

function ofEntity(check: EntityCheck): Check {
  return (condition, { home }, { entityId, rules }) => {
    const id = condition.entity_id || condition.entity || entityId;
    return id ? check(condition, home.state(String(id)), home, rules) : false;
  };
}

const columnsInRange: Check = ({ min, max }, { viewColumns }) =>
  viewColumns === 0 || !(viewColumns < Number(min ?? 0) || viewColumns > Number(max ?? Infinity));

/** Each is judged, even once the outcome is known, so that a refresh fetches for whichever a tap flips. */
function decidedBy(decisive: boolean): Check {
  return ({ conditions }, context, scope) => {
    const outcomes = enabled(conditions).map((each) => holds(each, context, scope));
    return outcomes.includes(decisive) ? decisive : outcomes.includes(undefined) ? undefined : !decisive;
  };
}

const allHold = decidedBy(false);
const anyHolds = decidedBy(true);
const opposite = (outcome: Outcome): Outcome => (outcome === undefined ? undefined : !outcome);

const CHECKS = new Map<string, Check>([
  ['state', ofEntity(stateMatches)],
  ['numeric_state', ofEntity(numberInRange)],
  ['screen', ({ media_query }, context) => matchesScreen(media_query, context)],
  ['time', timeInRange],
  ['location', userIsAt],
  ['user', ({ users }, { home }) => listOf(users).includes(home.read(currentUser)?.id)],
  ['view_columns', columnsInRange],
  ['and', allHold],
  ['not', (...given) => !given[0].conditions || opposite(allHold(...given))],
  ['or', (...given) => !given[0].conditions || anyHolds(...given)],
]);
