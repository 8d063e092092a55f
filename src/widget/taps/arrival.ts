import { domainOf, numberAttribute, type EntityState } from '@/home-assistant/entity';
import type { Expectation } from '@/scene/tap';

/** States that a device passes through, and how the state begins that each ends in. */
const ENDS: Record<string, string | undefined> = {
  opening: 'open',
  closing: 'closed',
  locking: 'locked',
  unlocking: 'unlocked',
  arming: 'armed',
  disarming: 'disarmed',
};

/** These may obey with another state: a radio that is paused goes idle, and a stopped vacuum goes home. */
const MANY_STATED = ['media_player', 'vacuum', 'lawn_mower', 'climate', 'water_heater'];

/** Lamps keep brightness on scales of their own, and report it rounded. */
const BRIGHTNESS_SLACK = 3;
/** The server's clock may be this far behind the phone's. */
const CLOCK_SLACK_MS = 2000;

export function isDefinite({ state, attributes = {} }: Expectation): boolean {
  return state !== undefined || Object.keys(attributes).length > 0;
}

/** Whether only the entity, and not the call's reply, can show that the call has worked. */
export function isAwaited(expected: Expectation): boolean {
  return isDefinite(expected) || expected.changes === true;
}

export function isAvailable(entity: EntityState | null | undefined): entity is EntityState {
  return !!entity && entity.state !== 'unavailable';
}

export function isMoving({ entityId, state }: EntityState): boolean {
  return ENDS[state] !== undefined || (state === 'on' && domainOf(entityId) === 'script');
}

/** `before` is the entity as it was stored at the tap: a half-open cover is `open` before it moves, too. */
export function hasArrived(
  expected: Expectation,
  entity: EntityState,
  before: EntityState | undefined,
): boolean {
  const hasChanged = entity.lastUpdated !== before?.lastUpdated;
  if (expected.changes) return hasChanged;
  const end = ENDS[expected.state ?? ''];
  const hasEnded = end !== undefined && entity.state.startsWith(end) && hasChanged;
  return (
    (expected.state === undefined || isAlike(entity.state, expected.state) || hasEnded) &&
    unmetAttributes(expected, entity).length === 0
  );
}

/** Of one that has not arrived. A device that rounds or limits a value has still responded. */
export function hasIgnored(
  expected: Expectation,
  entity: EntityState,
  before: EntityState | undefined,
): boolean {
  if (entity.attributes.assumed_state === true) return false;
  if (expected.changes) return true;
  const { state = entity.state } = expected;
  if (!isAlike(entity.state, state) && !isAtEnd(entity, state)) {
    const hasLeeway = !Number.isNaN(Number(state)) || MANY_STATED.includes(domainOf(entity.entityId));
    return !hasLeeway || entity.state === before?.state;
  }
  if (isMoving(entity)) return false;
  const unmet = unmetAttributes(expected, entity).filter((name) => name in entity.attributes);
  return (
    unmet.length > 0 && unmet.every((name) => isAlike(entity.attributes[name], before?.attributes[name]))
  );
}

/** It went and came back before it could be heard, as a switch does that an automation resets. */
export function hasSprungBack(
  entity: EntityState,
  before: EntityState | undefined,
  tappedAt: number,
): boolean {
  const hasChanged = entity.state === before?.state && entity.lastChanged !== before.lastChanged;
  return hasChanged && Date.parse(entity.lastChanged) >= tappedAt - CLOCK_SLACK_MS;
}

/** It has nowhere to go. */
function isAtEnd(entity: EntityState, passing: string): boolean {
  const isPartlyOpen = entity.state === 'open' && (numberAttribute(entity, 'current_position') ?? 100) < 100;
  return entity.state === ENDS[passing] && !isPartlyOpen;
}

function unmetAttributes({ attributes = {} }: Expectation, entity: EntityState): string[] {
  const slackOf = (name: string): number | undefined =>
    name === 'brightness' ? BRIGHTNESS_SLACK : undefined;
  return Object.keys(attributes).filter(
    (name) => !isAlike(entity.attributes[name], attributes[name], slackOf(name)),
  );
}

/** The server writes 15 as `15.0`, and leaves out what is null. */
function isAlike(one: unknown, other: unknown, slack: number = 1e-6): boolean {
  return (
    JSON.stringify(one ?? null) === JSON.stringify(other ?? null) ||
    Math.abs(Number(one) - Number(other)) <= slack
  );
}
