import type { EntityState } from '@/home-assistant/entity';
import { cacheOf } from '@/storage/account-cache';

export interface PendingState {
  state?: string;
  attributes?: Record<string, unknown>;
  /** Which tap expects it, so that an earlier tap that ends does not take a later one's state away. */
  tapId: string;
  /** It lapses by itself, since the process that waits for the server can die. */
  until: number;
}

export type PendingStates = Record<string, PendingState | undefined>;

// Kept apart from the fetched states: those stay true, and a refresh cannot undo a newer tap.
const KEY = 'pending';

export function readPending(accountId: string, now: number): PendingStates {
  const stored = cacheOf(accountId).get<Record<string, PendingState>>(KEY) ?? {};
  return Object.fromEntries(Object.entries(stored).filter(([, pending]) => pending.until > now));
}

export function setPending(accountId: string, entityId: string, pending: PendingState): void {
  cacheOf(accountId).set(KEY, { ...readPending(accountId, Date.now()), [entityId]: pending });
}

export function clearPending(accountId: string, tapId: string): void {
  const others = Object.entries(readPending(accountId, Date.now())).filter(
    ([, each]) => each?.tapId !== tapId,
  );
  cacheOf(accountId).set(KEY, Object.fromEntries(others));
}

export function withExpectation(entity: EntityState, { state, attributes }: PendingState): EntityState {
  return { ...entity, state: state ?? entity.state, attributes: { ...entity.attributes, ...attributes } };
}
