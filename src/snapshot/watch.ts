import { CommandError } from '@/home-assistant/errors';
import type { EntityState } from '@/home-assistant/entity';
import { requireRunning } from '@/home-assistant/readiness';
import type { Session } from '@/home-assistant/session';
import { fetchStates, watchStates } from '@/home-assistant/states';
import { TIMEOUT_MS } from '@/home-assistant/timeout';
import { steadyNow } from '@/platform/steady-now';
import type { Account } from '@/storage/accounts';
import { USUAL_PATIENCE_MS } from './download';
import { fetchResource, storedForm } from './fetch-resource';
import { snapshotKeys, type StoredResource } from './keys';
import { resourceOf, stateIdsOf, type Needs } from './needs';
import type { Resource } from './resource';
import { nextMoment, snapshotStore } from './store';

export interface Change {
  key: string;
  before: unknown;
  after: unknown;
}

/** States, and the resources that follow them, by subscription. What it hears is held until it is stored. */
export interface Watch {
  /** Subscribes to these and nothing else. Gives for each the keys that will be heard. */
  keepTo(pages: Needs[]): Set<string>[];
  /** Never from a server that is still starting. */
  hasHeard(keys: Set<string>): boolean;
  store(keys: Set<string>): void;
  /** Leaves these states out of the subscription, so that only `sample` brings them. */
  mute(keys: Set<string>): void;
  sample(): Promise<void>;
  stop(): void;
}

export interface WatchListener {
  /** Without a change, the server has confirmed what was known. */
  onHeard(change?: Change): void;
  onFault(error: unknown): void;
}

export function startWatch(session: Session, account: Account, { onHeard, onFault }: WatchListener): Watch {
  const store = snapshotStore(account.id);
  const heard = new Map<string, { value: unknown; at: number; isStored?: boolean }>();
  const resources = new Map<string, { resource: Resource<unknown>; stop(): void }>();
  let [wantedIds, muted] = [[] as string[], new Set<string>()];
  let isRunning = false;
  requireRunning(session).then(() => ((isRunning = true), onHeard()), onFault);
  let states: { ids: string; stop(): void } | undefined;

  const latest = <T>(key: string): T | undefined =>
    heard.has(key) ? (heard.get(key)?.value as T) : store.get<T>(key);

  /** A page that has just come to read a state must not wait for the next sample. */
  const isMuted = (key: string): boolean => muted.has(key) && heard.has(key);

  function hear(key: string, value: unknown, at: number = nextMoment()): void {
    if (!session.isOpen || at < (heard.get(key)?.at ?? 0)) return;
    const before = latest(key);
    heard.set(key, { value, at });
    onHeard(JSON.stringify(before) === JSON.stringify(value) ? undefined : { key, before, after: value });
  }

  /** Returns the way to stop, which silences the subscription before the server has even agreed to it. */
  function subscribed(start: (isOn: () => boolean) => Promise<(() => void) | void>): () => void {
    let isOn = true;
    const stopping = start(() => isOn).catch((error: unknown) => void (isOn && onFault(error)));
    return () => {
      isOn = false;
      void stopping.then((stop) => stop?.());
    };
  }

  function hearState(entityId: string, state: EntityState | null): void {
    const key = snapshotKeys.state(entityId);
    const wasGone = heard.has(key) && isGone(latest(key));
    hear(key, state);
    if (!wasGone || isGone(state)) return;
    // A list's subscription ends without a word when its integration is loaded again.
    for (const { resource } of [...resources.values()])
      if (resource.request[1] === entityId) watchResource(resource);
  }

  function watchResource(resource: Resource<unknown>): void {
    const key = snapshotKeys.resource(resource.key);
    resources.get(key)?.stop();
    let patience: ReturnType<typeof setTimeout> | undefined;
    const stop = subscribed(async (isOn) => {
      function set(_: string, entry: unknown, askedAt?: number): void {
        clearTimeout(patience);
        if (isOn()) hear(key, entry, askedAt);
      }
      function onStale(): void {
        const fetching = { session, account, isForced: false, deadline: steadyNow() + TIMEOUT_MS };
        if (isOn()) fetchResource(resource, { ...fetching, into: { get: latest, set } }).catch(onFault);
      }
      const onValue = (value: unknown): void => set(key, storedForm(resource, session, value));
      // A late value is blank, as in a refresh, so that it neither delays the states nor contradicts them.
      patience = setTimeout(() => (onValue(undefined), onStale()), USUAL_PATIENCE_MS);
      const previous = latest<StoredResource>(key)?.value;
      return resource.watch?.({ session, previous, onValue, onStale }).catch((error: unknown) => {
        if (!(error instanceof CommandError)) throw error;
        // The fetch stores the refusal, for the card to tell of.
        onStale();
      });
    });
    resources.set(key, { resource, stop: () => (clearTimeout(patience), stop()) });
  }

  function subscribeToStates(): void {
    const entityIds = wantedIds.filter((entityId) => !isMuted(snapshotKeys.state(entityId)));
    if (entityIds.join() === (states?.ids ?? '')) return;
    states?.stop();
    const stop = subscribed(async (isOn) => {
      if (entityIds.length === 0) return;
      return watchStates(session, entityIds, (changes) =>
        changes.forEach((state, entityId) => isOn() && hearState(entityId, state)),
      );
    });
    states = { ids: entityIds.join(), stop };
  }

  function keepTo(pages: Needs[]): Set<string>[] {
    const wanted = pages.map((needs) => ({
      entityIds: stateIdsOf(needs),
      watched: needs.resources.map(resourceOf).filter((resource) => resource.watch),
    }));
    const keys = wanted.map(
      ({ entityIds, watched }) =>
        new Set([
          ...entityIds.map(snapshotKeys.state),
          ...watched.map(({ key }) => snapshotKeys.resource(key)),
        ]),
    );
    const isWanted = (key: string): boolean => keys.some((each) => each.has(key));
    for (const key of heard.keys()) if (!isWanted(key)) heard.delete(key);
    for (const [key, { stop }] of resources) if (!isWanted(key) && resources.delete(key)) stop();

    wantedIds = [...new Set(wanted.flatMap((each) => each.entityIds))].sort();
    subscribeToStates();
    for (const resource of wanted.flatMap((each) => each.watched))
      if (!resources.has(snapshotKeys.resource(resource.key))) watchResource(resource);
    return keys;
  }

  return {
    keepTo,
    hasHeard: (keys) => isRunning && [...keys].every((key) => heard.has(key)),
    store(keys) {
      for (const [key, held] of heard) {
        if (held.isStored || !keys.has(key)) continue;
        store.set(key, held.value, held.at);
        held.isStored = true;
      }
    },
    mute(keys) {
      muted = keys;
      subscribeToStates();
    },
    async sample() {
      const entityIds = wantedIds.filter((entityId) => isMuted(snapshotKeys.state(entityId)));
      if (entityIds.length === 0) return;
      const askedAt = nextMoment();
      for (const [entityId, state] of await fetchStates(session, entityIds))
        if (wantedIds.includes(entityId)) hear(snapshotKeys.state(entityId), state, askedAt);
    },
    stop: () => void keepTo([]),
  };
}

const isGone = (entity: EntityState | null | undefined): boolean => !entity || entity.state === 'unavailable';
