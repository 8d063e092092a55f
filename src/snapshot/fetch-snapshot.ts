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
import type { Resource } from './resource';
import { presentMoment, storeStates } from './store-states';

/** Each flight can reveal further needs. Real dashboards settle in five or fewer when nothing is stored. */
const MOST_FLIGHTS = 10;

/**
 * Fetches what `use` reads from the home, until it reads nothing new. The first flight holds all that
 * the stored snapshot calls for, so an unchanged dashboard takes one. Nothing is stored before the last
 * flight, so a refresh that breaks off leaves the old snapshot whole. `foreseen` is that first flight's
 * needs, if they have been worked out beforehand.
 */
export async function fetchSnapshot<T>(
  session: Session,
  account: Account,
  use: (home: Home) => T,
  foreseen?: Needs,
): Promise<{ result: T; needs: Needs }> {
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
  use: (home: Home) => T,
  foreseen?: Needs,
): Promise<{ result: T; needs: Needs }> {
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

  function entityRequests(needs: Needs): Promise<void>[] {
    const unheard = [...needs.entityIds].filter((entityId) => !states.has(entityId));
    if (!fetched.has(snapshotKeys.entityIds)) {
      if (needs.allEntities) return [fetchEntities('all')];
      return unheard.length > 0 ? [fetchEntities(unheard)] : [];
    }
    // The server has listed every entity, so the rest do not exist.
    const wasShown = unheard.some((entityId) => source.get(snapshotKeys.state(entityId)));
    unheard.forEach((entityId) => keepEntity(entityId));
    return wasShown ? [Promise.resolve()] : [];
  }

  function resourceRequests(resource: Resource<unknown>): Promise<unknown>[] {
    const key = snapshotKeys.resource(resource.key);
    const stored = known.get<StoredResource>(key);
    if (resource.late || fetched.has(key) || isFresh(resource, stored, session)) return [];
    return [
      fetchResource(resource, stored, session, account).then((value) =>
        fetched.set(key, reusing(stored, value)),
      ),
    ];
  }

  /** Says whether there was anything to ask for. */
  async function fly(needs: Needs): Promise<boolean> {
    checkNeeds(needs);
    const running = requireRunning(session);
    const requests = [...entityRequests(needs), ...[...needs.resources.values()].flatMap(resourceRequests)];
    await Promise.all([running, ...requests]);
    return requests.length > 0;
  }

  if (foreseen) await fly(foreseen);
  for (let flight = 0; ; flight += 1) {
    const { home, needs } = openHome(source);
    const result = use(home);
    if (flight < MOST_FLIGHTS && (await fly(needs))) continue;
    storeStates(cache, states, askedAt);
    for (const entityId of states.keys()) fetched.delete(snapshotKeys.state(entityId));
    fetched.forEach((value, key) => cache.set(key, value));
    return { result, needs };
  }
}

/** An unchanged value keeps its identity, which lets work that was derived from it be reused. */
function reusing(stored: StoredResource | undefined, fetched: StoredResource): StoredResource {
  const isSame = stored && JSON.stringify(stored.value) === JSON.stringify(fetched.value);
  return isSame ? { ...fetched, value: stored.value } : fetched;
}

/** How long one slow resource may keep the others from being drawn. */
const PATIENCE_MS = 1_000;

/**
 * Fetches the resources that must not delay a view. While some are slow, `onProgress` is called for
 * those that have come. Says whether anything has changed since that was last called.
 */
export async function fetchLateResources(
  session: Session,
  account: Account,
  needs: Needs,
  onProgress?: () => void,
): Promise<boolean> {
  const cache = cacheOf(account.id);
  let hasNews = false;
  const requests = [...needs.resources.values()].map(async (resource) => {
    const key = snapshotKeys.resource(resource.key);
    const stored = cache.get<StoredResource>(key);
    if (!resource.late || isFresh(resource, stored, session)) return;
    const fetched = await fetchResource(resource, stored, session, account);
    // Another refresh may have replaced or evicted the value that a failure would keep.
    const present = cache.get<StoredResource>(key);
    const value = fetched.failure ? present?.value : fetched.value;
    hasNews ||= value !== stored?.value || !fetched.failure !== !stored?.failure;
    cache.set(key, { ...fetched, value });
  });
  const reporter = setInterval(() => {
    if (!hasNews || !onProgress) return;
    hasNews = false;
    onProgress();
  }, PATIENCE_MS);
  await Promise.all(requests).finally(() => clearInterval(reporter));
  return hasNews;
}
