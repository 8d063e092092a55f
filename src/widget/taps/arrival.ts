import type { EntityState } from '@/home-assistant/entity';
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

/** Lamps keep brightness on scales of their own, and report it rounded. */
const BRIGHTNESS_SLACK = 3;

export function isDefinite({ state, attributes = {} }: Expectation): boolean {
  return state !== undefined || Object.keys(attributes).length > 0;
}

export function isMoving({ state }: EntityState): boolean {
  return ENDS[state] !== undefined;
}

/** `before` is the entity as it was stored at the tap: a half-open cover is `open` before it moves, too. */
export function hasArrived(
  expected: Expectation,
  entity: EntityState,
  before: EntityState | undefined,
): boolean {
  const end = ENDS[expected.state ?? ''];
  const hasEnded =
    end !== undefined && entity.state.startsWith(end) && entity.lastUpdated !== before?.lastUpdated;
  return (
    (expected.state === undefined || isAlike(entity.state, expected.state) || hasEnded) &&
    Object.entries(expected.attributes ?? {}).every(([name, value]) =>
      isAlike(entity.attributes[name], value, name === 'brightness' ? BRIGHTNESS_SLACK : undefined),
    )
  );
}

/** The server writes 15 as `15.0`, and leaves out what is null. */
function isAlike(one: unknown, other: unknown, slack: number = 1e-6): boolean {
  return (
    JSON.stringify(one ?? null) === JSON.stringify(other ?? null) ||
    Math.abs(Number(one) - Number(other)) <= slack
  );
}
