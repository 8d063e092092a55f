import type { EntityState } from '@/home-assistant/entity';
import type { States } from '@/home-assistant/states';
import type { Expectation } from '@/scene/tap';
import { snapshotKeys } from '@/snapshot/keys';
import { clearPending, pendingTaps, setPending } from '@/snapshot/pending';
import { cacheOf } from '@/storage/account-cache';
import {
  hasArrived,
  hasIgnored,
  hasSprungBack,
  isAvailable,
  isAwaited,
  isDefinite,
  isMoving,
} from './arrival';
import { randomId } from './random-id';
import { listsMembers } from './reach';

/** No task lasts longer. */
const PENDING_MS = 25_000;

/** What one tap expects, from its first draw until the server has shown it or the tap gives up. */
export interface Outcome {
  tapId: string;
  entityIds: string[];
  /** Whether the tap says what each of its entities will become. */
  isDefinite: boolean;
  /** Whether it is definite, and none of its entities stands for others. */
  isConfined: boolean;
  /** `news` names the states that differ from the stored ones. */
  hear(states: States, news: string[]): void;
  /** Takes the pending look from the entities that no longer need it, and returns their ids. */
  settle(isAnswered: boolean): string[];
  /** The server has shown all that a definite tap expects. */
  isProven(): boolean;
  isPending(): boolean;
  /** An entity that the tap names, or that has changed since, is between two states. */
  isMoving(): boolean;
  /** Those that the server had given up on when it was first heard. It skips them, and reports success. */
  unavailable(): string[];
  /** All are unavailable. */
  isFutile(): boolean;
  /** Those that show no sign of the call, though no later tap has overruled it. */
  unresponsive(): string[];
  /** Takes the pending look from the rest, and returns their ids. */
  withdraw(): string[];
}

/** From now on the expectations are drawn, marked as pending. */
export function expectOutcome(accountId: string, expectations: Expectation[]): Outcome {
  const tapId = randomId();
  const tappedAt = Date.now();
  const entityIds = expectations.map(({ entityId }) => entityId);
  const stored = (id: string): EntityState | undefined => cacheOf(accountId).get(snapshotKeys.state(id));
  const before = new Map(entityIds.map((entityId) => [entityId, stored(entityId)]));
  const heard: States = new Map();
  const arrived = new Set<string>();
  const unavailable = new Set<string>();
  const overruled = new Set<string>();
  const awaited = expectations.filter(isAwaited);
  const definite = expectations.length > 0 && expectations.every(isDefinite);
  const stillPending = (): string[] => entityIds.filter((id) => pendingTaps(accountId, id).includes(tapId));
  for (const { entityId, ...expected } of expectations)
    setPending(accountId, entityId, { ...expected, tapId, until: tappedAt + PENDING_MS });

  /** Behind an earlier tap a match proves nothing: "off" is still true while "on" is on its way. */
  function noteArrivals(): void {
    for (const expected of awaited) {
      const { entityId } = expected;
      const entity = heard.get(entityId);
      const taps = pendingTaps(accountId, entityId);
      if (taps.includes(tapId) && taps.at(-1) !== tapId) overruled.add(entityId);
      if (!entity || unavailable.has(entityId) || taps.indexOf(tapId) > 0) continue;
      if (hasArrived(expected, entity, before.get(entityId))) arrived.add(entityId);
    }
  }

  return {
    tapId,
    entityIds,
    isDefinite: definite,
    isConfined: definite && ![...before.values()].some((entity) => entity && listsMembers(entity)),
    hear(states, news) {
      for (const { entityId, isIndirect } of expectations)
        if (!isIndirect && !heard.has(entityId) && states.has(entityId) && !isAvailable(states.get(entityId)))
          unavailable.add(entityId);
      for (const entityId of [...entityIds, ...news, ...heard.keys()])
        if (states.has(entityId)) heard.set(entityId, states.get(entityId) ?? null);
      noteArrivals();
    },
    settle(isAnswered) {
      const open = new Set(awaited.map(({ entityId }) => entityId));
      const isKnown = (id: string): boolean => arrived.has(id) || unavailable.has(id);
      const settled = stillPending().filter((id) => (open.has(id) ? isKnown(id) : isAnswered));
      settled.forEach((entityId) => clearPending(tapId, entityId));
      noteArrivals();
      return settled;
    },
    isProven: () => definite && entityIds.every((entityId) => arrived.has(entityId)),
    isPending: () => stillPending().length > 0,
    isMoving: () => [...heard.values()].some((entity) => entity && isMoving(entity)),
    unavailable: () => [...unavailable],
    isFutile: () => entityIds.length > 0 && entityIds.every((entityId) => unavailable.has(entityId)),
    unresponsive: () =>
      awaited.flatMap((expected) => {
        const { entityId } = expected;
        const [entity, earlier] = [heard.get(entityId), before.get(entityId)];
        if (!entity || arrived.has(entityId) || overruled.has(entityId)) return [];
        if (hasArrived(expected, entity, earlier) || hasSprungBack(entity, earlier, tappedAt)) return [];
        return hasIgnored(expected, entity, earlier) ? entityId : [];
      }),
    withdraw() {
      const rest = stillPending();
      clearPending(tapId);
      return rest;
    },
  };
}
