import { fetchDisplays } from '@/home-assistant/displays';
import { requireRunning } from '@/home-assistant/readiness';
import type { Session } from '@/home-assistant/session';
import { fetchStates, type EntitySelection, type States } from '@/home-assistant/states';
import { cacheOf } from '@/storage/account-cache';
import type { Account } from '@/storage/accounts';
import { checkNeeds } from './check-needs';
import { fetchResource, isFresh } from './fetch-resource';
import type { Home } from './home';
import { snapshotKeys, type SnapshotSource, type StoredResource } from './keys';
import { openHome, type Needs } from './open-home';
import { readPending } from './pending';
import type { Resource } from './resource';
import { presentMoment, storeStates } from './store-states';

/** Each flight can reveal further needs. Real dashboards settle in five or fewer when nothing is stored. */
const MOST_FLIGHTS = 10;

/** What the first flight has brought, before any of it is stored. */
export interface FirstAnswers {
  home: Home;
  /** Whether this refresh has fetched all that has been read from that home. */
  suffice(): boolean;
}

export interface Foresight {
  /** Those of the first flight. */
  needs: Needs;
  /** Not called if other states have been stored meanwhile, since those may be newer than the answers. */
  onAnswers(answers: FirstAnswers): void;
}

export interface Fetched<T> {
  result: T;
  needs: Needs;
  /** Nothing was fetched beyond what was foreseen. */
  wasForeseen: boolean;
}

/**
 * Fetches what `use` reads from the home, until it reads nothing new. The first flight holds all that
 * the stored snapshot calls for, so an unchanged dashboard takes one. Nothing is stored before the last
 * flight, so a refresh that breaks off leaves the old snapshot whole.
 */
export async function fetchSnapshot<T>(
  session: Session,
  account: Account,
  use: (home: Home, needs: Needs) => T,
  foreseen?: Foresight,
): Promise<Fetched<T>> {
  try {
    return await fetchOnto(cacheOf(account.id), session, account, use, foreseen);
  } catch (error) {
    // A stored value of the wrong shape would otherwise fail every refresh that could replace it.
    if (!(error instanceof TypeError || error instanceof RangeError)) throw error;
    return fetchOnto({ get: () => undefined }, session, account, use);
  }
}

/** `known` is what is taken to be stored. */
async function fetchOnto<T>(
  known: SnapshotSource,
  session: Session,
  account: Account,
  use: (home: Home, needs: Needs) => T,
  foreseen?: Foresight,
): Promise<Fetched<T>> {
  const cache = cacheOf(account.id);
  const askedAt = presentMoment();
  const fetched = new Map<string, unknown>();
  const states: States = new Map();
  const source: SnapshotSource = {
    get: <V>(key: string) => (fetched.has(key) ? fetched.get(key) : known.get(key)) as V,
  };

  async function fetchEntities(selection: EntitySelection): Promise<void> {
    const [heard, displays] = await Promise.all([
      fetchStates(session, selection),
      fetchDisplays(session, selection),
    ]);
    if (selection === 'all') fetched.set(snapshotKeys.entityIds, [...heard.keys()]);
    const displayOf = (entityId: string): unknown =>
      displays ? displays.get(entityId) : known.get(snapshotKeys.display(entityId));
    for (const [entityId, state] of heard) keepEntity(entityId, state, displayOf(entityId));
  }

  function keepEntity(
    entityId: string,
    state: ReturnType<States['get']> = null,
    display: unknown = null,
  ): void {
    states.set(entityId, state);
    fetched.set(snapshotKeys.state(entityId), state).set(snapshotKeys.display(entityId), display);
  }

  function unheardOf(needs: Needs): string[] {
    return [...needs.entityIds].filter((entityId) => !states.has(entityId));
  }

  function entityRequests(needs: Needs): Promise<void>[] {
    const unheard = unheardOf(needs);
    if (!fetched.has(snapshotKeys.entityIds)) {
      if (needs.allEntities) return [fetchEntities('all')];
      return unheard.length > 0 ? [fetchEntities(unheard)] : [];
    }
    // The server has listed every entity, so the rest do not exist.
    const wasShown = unheard.some((entityId) => source.get(snapshotKeys.state(entityId)));
    unheard.forEach((entityId) => keepEntity(entityId));
    return wasShown ? [Promise.resolve()] : [];
  }

  function lackingResources({ resources }: Needs): Resource<unknown>[] {
    return [...resources.values()].filter((resource) => {
      const key = snapshotKeys.resource(resource.key);
      return !resource.late && !fetched.has(key) && !isFresh(resource, known.get(key), session);
    });
  }

  async function request(resource: Resource<unknown>): Promise<void> {
    const key = snapshotKeys.resource(resource.key);
    const stored = known.get<StoredResource>(key);
    fetched.set(key, await fetchResource(resource, stored, session, account));
  }

  function isFetched(needs: Needs): boolean {
    if (needs.allEntities && !fetched.has(snapshotKeys.entityIds)) return false;
    return unheardOf(needs).length === 0 && lackingResources(needs).length === 0;
  }

  /** Says whether there was anything to ask for. */
  async function fly(needs: Needs): Promise<boolean> {
    checkNeeds(needs);
    const running = requireRunning(session);
    const requests = [...entityRequests(needs), ...lackingResources(needs).map(request)];
    await Promise.all([running, ...requests]);
    return requests.length > 0;
  }

  if (foreseen) {
    await fly(foreseen.needs);
    const { home, needs } = openHome(source, readPending(account.id, Date.now()));
    if (presentMoment() === askedAt) foreseen.onAnswers({ home, suffice: () => isFetched(needs) });
  }
  for (let flight = 0; ; flight += 1) {
    const { home, needs } = openHome(source);
    const result = use(home, needs);
    if (flight < MOST_FLIGHTS && (await fly(needs))) continue;
    storeStates(cache, states, askedAt);
    for (const entityId of states.keys()) fetched.delete(snapshotKeys.state(entityId));
    fetched.forEach((value, key) => cache.set(key, value));
    return { result, needs, wasForeseen: flight === 0 };
  }
}
