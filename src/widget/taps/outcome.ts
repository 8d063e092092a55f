import type { EntityState } from '@/home-assistant/entity';
import type { States } from '@/home-assistant/states';
import type { Expectation } from '@/scene/tap';
import { snapshotKeys } from '@/snapshot/keys';
import { clearPending, pendingTaps, setPending } from '@/snapshot/pending';
import { cacheOf } from '@/storage/account-cache';
import { hasArrived, isDefinite, isMoving } from './arrival';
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
  /** Takes the pending look from the rest, and returns their ids. */
  withdraw(): string[];
}

/** From now on the expectations are drawn, marked as pending. */
export function expectOutcome(accountId: string, expectations: Expectation[]): Outcome {
  const tapId = randomId();
  const entityIds = expectations.map(({ entityId }) => entityId);
  const stored = (id: string): EntityState | undefined => cacheOf(accountId).get(snapshotKeys.state(id));
  const before = new Map(entityIds.map((entityId) => [entityId, stored(entityId)]));
  const heard: States = new Map();
  const arrived = new Set<string>();
  const definite = expectations.length > 0 && expectations.every(isDefinite);
  const stillPending = (): string[] => entityIds.filter((id) => pendingTaps(accountId, id).includes(tapId));
  for (const { entityId, ...expected } of expectations)
    setPending(accountId, entityId, { ...expected, tapId, until: Date.now() + PENDING_MS });

  /** Behind an earlier tap a match proves nothing: "off" is still true while "on" is on its way. */
  function noteArrivals(): void {
    for (const expected of expectations) {
      const { entityId } = expected;
      const entity = heard.get(entityId);
      if (!entity || !isDefinite(expected) || pendingTaps(accountId, entityId).indexOf(tapId) > 0) continue;
      if (!hasArrived(expected, entity, before.get(entityId))) continue;
      arrived.add(entityId);
    }
  }

  return {
    tapId,
    entityIds,
    isDefinite: definite,
    isConfined: definite && ![...before.values()].some((entity) => entity && listsMembers(entity)),
    hear(states, news) {
      for (const entityId of [...entityIds, ...news, ...heard.keys()])
        if (states.has(entityId)) heard.set(entityId, states.get(entityId) ?? null);
      noteArrivals();
    },
    settle(isAnswered) {
      const open = new Set(expectations.filter(isDefinite).map(({ entityId }) => entityId));
      const settled = stillPending().filter((id) => (open.has(id) ? arrived.has(id) : isAnswered));
      settled.forEach((entityId) => clearPending(tapId, entityId));
      noteArrivals();
      return settled;
    },
    isProven: () => definite && entityIds.every((entityId) => arrived.has(entityId)),
    isPending: () => stillPending().length > 0,
    isMoving: () => [...heard.values()].some((entity) => entity && isMoving(entity)),
    withdraw() {
      const rest = stillPending();
      clearPending(tapId);
      return rest;
    },
  };
}
