import { match } from 'css-mediaquery';
import { isEntityId } from '@/home-assistant/entity';
import { formatDate } from '@/i18n/format';
import { currentUser } from '@/snapshot/resources/server';
import type { CardContext, RawConfig } from './card';
import { isRecord } from './fields';

type Check = (condition: RawConfig, context: CardContext, entityId?: string) => boolean;

const listOf = (value: unknown): unknown[] => (value == null ? [] : [value].flat());

/** Whether all of a `visibility` or `conditions` list hold. One that names no entity means `entityId`. */
export function conditionsMet(conditions: unknown, context: CardContext, entityId?: string): boolean {
  return context.ignoreConditions || listOf(conditions).every((each) => holds(each, context, entityId));
}

function holds(condition: unknown, context: CardContext, entityId?: string): boolean {
  if (!isRecord(condition)) return true;
  return (CHECKS.get(String(condition.condition)) ?? stateMatches)(condition, context, entityId);
}

function testedValue({ entity, attribute }: RawConfig, { home }: CardContext, entityId?: string): unknown {
  const id = typeof entity === 'string' && entity ? entity : entityId;
  const state = id ? home.state(id) : undefined;
  return typeof attribute === 'string' && attribute ? state?.attributes[attribute] : state?.state;
}

/** A compared value can be the id of an entity, which then stands for its state. */
function stateNamedBy(value: unknown, { home }: CardContext): string | undefined {
  return isEntityId(value) ? home.state(value)?.state : undefined;
}

const stateMatches: Check = (condition, context, entityId) => {
  const expected = condition.state ?? condition.state_not;
  if (expected == null) return false;
  const actual = String(testedValue(condition, context, entityId) ?? 'unknown');
  const matches = listOf(expected).some(
    (value) => value === actual || stateNamedBy(value, context) === actual,
  );
  return matches === (condition.state != null);
};

const numberInRange: Check = (condition, context, entityId) => {
  const actual = Number(testedValue(condition, context, entityId));
  const bound = (value: unknown): number => Number(stateNamedBy(value, context) ?? value ?? NaN);
  return !Number.isNaN(actual) && !(actual <= bound(condition.above)) && !(actual >= bound(condition.below));
};

const screenMatches: Check = ({ media_query }, { viewport, theme }) => {
  const orientation = viewport.width > viewport.height ? 'landscape' : 'portrait';
  const screen = {
    ...viewport,
    type: 'screen',
    orientation,
    'prefers-color-scheme': theme.dark ? 'dark' : 'light',
  };
  try {
    return typeof media_query === 'string' && match(media_query, screen);
  } catch {
    // A browser treats a query that it cannot read as not matching.
    return false;
  }
};

const timeInRange: Check = ({ after, before, weekdays }, { locale, now }) => {
  const plain = { ...locale, tag: 'en-GB', hour12: false };
  const weekday = formatDate(plain, now, { weekday: 'short' }).toLowerCase();
  if (listOf(weekdays).length > 0 && !listOf(weekdays).includes(weekday)) return false;
  const time = secondsOfDay(
    formatDate(plain, now, { hour: '2-digit', minute: '2-digit', second: '2-digit' }),
  );
  const from = after ? secondsOfDay(after) : 0;
  const to = before ? secondsOfDay(before) : Infinity;
  return to < from ? time >= from || time <= to : time >= from && time <= to;
};

function secondsOfDay(time: unknown): number {
  const [hours = 0, minutes = 0, seconds = 0] = String(time).split(':').map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

const userIsAt: Check = ({ locations }, { home }) => {
  const userId = home.read(currentUser)?.id;
  const person = home
    .allStates()
    .find((each) => each.entityId.startsWith('person.') && each.attributes.user_id === userId);
  return userId !== undefined && listOf(locations).includes(person?.state);
};

const CHECKS = new Map<string, Check>([
  ['numeric_state', numberInRange],
  ['screen', screenMatches],
  ['time', timeInRange],
  ['location', userIsAt],
  ['user', ({ users }, { home }) => listOf(users).includes(home.read(currentUser)?.id)],
  [
    'view_columns',
    ({ min, max }, { viewColumns }) =>
      !(viewColumns < Number(min ?? 0) || viewColumns > Number(max ?? Infinity)),
  ],
  ['and', ({ conditions }, context, id) => conditionsMet(conditions, context, id)],
  ['not', ({ conditions }, context, id) => !conditions || !conditionsMet(conditions, context, id)],
  [
    'or',
    ({ conditions }, context, id) =>
      !conditions || listOf(conditions).some((each) => holds(each, context, id)),
  ],
]);
