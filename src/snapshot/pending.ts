import { domainOf, type EntityState } from '@/home-assistant/entity';

export interface PendingState {
  state?: string;
  attributes?: Record<string, unknown>;
  /** Which tap expects it, so that an earlier tap that ends does not take a later one's state away. */
  tapId: string;
  /** It lapses by itself, since Android can freeze the task that waits for the server. */
  until: number;
}

export type PendingStates = Record<string, PendingState | undefined>;

type Layer = PendingState & { accountId: string; entityId: string };

/**
 * The oldest first. They lie apart from the fetched states, so a refresh cannot undo a newer tap, and only
 * in memory, so they end with the process that would have heard the answer.
 */
let layers: Layer[] = [];

function layersOf(accountId: string, now: number): Layer[] {
  return layers.filter((layer) => layer.accountId === accountId && layer.until > now);
}

export function readPending(accountId: string, now: number): PendingStates {
  const pending: PendingStates = {};
  for (const { entityId, state, attributes, tapId, until } of layersOf(accountId, now)) {
    const below = pending[entityId];
    pending[entityId] = {
      state: state ?? below?.state,
      attributes: { ...below?.attributes, ...attributes },
      tapId,
      until,
    };
  }
  return pending;
}

export function setPending(accountId: string, entityId: string, pending: PendingState): void {
  layers = [...layers.filter(({ until }) => until > Date.now()), { ...pending, accountId, entityId }];
}

/** The taps that await something of an entity, the oldest first. */
export function pendingTaps(accountId: string, entityId: string): string[] {
  return layersOf(accountId, Date.now()).flatMap((layer) => (layer.entityId === entityId ? layer.tapId : []));
}

/** Withdraws what a tap expects, of one entity or of all. */
export function clearPending(tapId: string, entityId?: string): void {
  layers = layers.filter((layer) => layer.tapId !== tapId || (entityId ?? layer.entityId) !== layer.entityId);
}

/** What the server reports of a lamp or fan that is off. A tile would otherwise go on showing its level. */
const WHEN_OFF: Record<string, object | undefined> = { light: { brightness: null }, fan: { percentage: 0 } };

export function withExpectation(entity: EntityState, { state, attributes }: PendingState): EntityState {
  const level = state === 'off' ? WHEN_OFF[domainOf(entity.entityId)] : undefined;
  return {
    ...entity,
    state: state ?? entity.state,
    attributes: { ...entity.attributes, ...level, ...attributes },
  };
}
