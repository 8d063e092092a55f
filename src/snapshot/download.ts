import { requireRunning } from '@/home-assistant/readiness';
import type { Session } from '@/home-assistant/session';
import { withTimeout } from '@/home-assistant/timeout';
import { groupBy } from '@/libraries/es-toolkit';
import { pause } from '@/pause';
import { steadyNow } from '@/platform/steady-now';
import type { Account } from '@/storage/accounts';
import { openDraft, type Draft } from './draft';
import { entityFetcher } from './fetch-entities';
import { fetchResource, isFresh, type Fetching } from './fetch-resource';
import type { Home } from './home';
import { snapshotKeys, type StoredResource } from './keys';
import { checkNeeds, isPicture, resourceOf, type Need, type Needs } from './needs';
import { openHome } from './open-home';
import type { Resource } from './resource';
import { nextMoment, snapshotStore } from './store';

/** Connecting included. It leaves a task the time to draw the outcome. */
export const DOWNLOAD_LIMIT_MS = 22_000;
export const USUAL_PATIENCE_MS = 2000;
/** Late answers that come within this time are drawn together. */
const GATHER_MS = 1000;
/** Each round trip can reveal further needs. Real dashboards settle in five or fewer when nothing is stored. */
const MOST_ROUND_TRIPS = 10;

/** One refresh's traffic with the server. It asks for each thing once. */
export interface Download {
  draft: Draft;
  /** Whether a picture that has read only this is up to date, but for what may come late. */
  covers(needs: Needs): boolean;
  /** Resolves once states and config have come, and the rest has come or is late. Only those two can fail it. */
  load(needs: Needs): Promise<void>;
  /** Fetches what `read` reads from the home, until it reads nothing new. */
  complete<T>(read: (home: Home) => T): Promise<{ result: T; needs: Needs }>;
  /** Asks for what must not delay a picture. Says whether more has been stored, or else that all is done. */
  fetchLate(resources: Need[]): Promise<boolean>;
}

export function startDownload(
  session: Session,
  account: Account,
  { isForced = false, deadline = steadyNow() + DOWNLOAD_LIMIT_MS } = {},
): Download {
  const draft = openDraft(snapshotStore(account.id));
  const entities = entityFetcher(session, draft);
  const asked = new Map<string, string>();
  const awaited = new Map<Resource<unknown>, Promise<void>>();
  let onAnswer = (): void => undefined;
  const into: Fetching['into'] = { get: draft.get, set: (...entry) => (draft.set(...entry), onAnswer()) };
  const fetching: Fetching = { session, account, deadline, isForced, into };

  function unasked(resources: Need[]): Resource<unknown>[] {
    return resources.filter(({ key, request }) => asked.get(key) !== JSON.stringify(request)).map(resourceOf);
  }

  function urgent({ resources }: Needs): Resource<unknown>[] {
    return unasked(resources.filter((need) => !isPicture(need))).filter(
      (resource) => !resource.late && !isFresh(resource, draft, session),
    );
  }

  function ask(resource: Resource<unknown>): Promise<void> {
    asked.set(resource.key, JSON.stringify(resource.request));
    const answer = fetchResource(resource, fetching).then(() => void awaited.delete(resource));
    // Whoever waits for it next is told of the fault.
    answer.catch(() => undefined);
    awaited.set(resource, answer);
    return answer;
  }

  /** Beside this refresh's states, the last value of a template or a list could be untrue. */
  function blankOut({ key }: Resource<unknown>, askedAt: number): void {
    const stored = draft.get<StoredResource>(snapshotKeys.resource(key));
    if (stored) draft.set(snapshotKeys.resource(key), { ...stored, value: undefined }, askedAt);
  }

  const covers = (needs: Needs): boolean => entities.has(needs) && urgent(needs).length === 0;

  async function load(needs: Needs): Promise<void> {
    checkNeeds(needs);
    const askedAt = nextMoment();
    const wanted = urgent(needs);
    // In this order, so that no card's long reply stands before them on the socket.
    const vital = [
      requireRunning(session),
      entities.fetch(needs),
      ...wanted.filter((resource) => resource.expectedRefusals).map(ask),
    ];
    const others = wanted.filter((resource) => !resource.expectedRefusals);
    const answers = groupBy(
      others.map((resource) => ({ ms: resource.patienceMs ?? USUAL_PATIENCE_MS, answer: ask(resource) })),
      ({ ms }) => ms,
    );
    await withTimeout(Promise.all(vital), deadline - steadyNow());
    const waits = Object.entries(answers).map(([ms, group]) =>
      pause(Number(ms), Promise.all(group.map(({ answer }) => answer))),
    );
    await Promise.all(waits);
    for (const resource of others)
      if (resource.followsStates && awaited.has(resource)) blankOut(resource, askedAt);
  }

  return {
    draft,
    covers,
    load,
    async complete(read) {
      for (let trips = 0; ; trips += 1) {
        const opened = openHome(draft);
        const [result, needs] = [read(opened.home), opened.needs()];
        checkNeeds(needs);
        if (covers(needs) || trips === MOST_ROUND_TRIPS) return { result, needs };
        await load(needs);
      }
    },
    async fetchLate(resources) {
      for (const resource of unasked(resources))
        if (isForced || !isFresh(resource, draft, session)) void ask(resource);
      const all = Promise.all(awaited.values());
      await Promise.race([all, firstNews()]);
      await pause(GATHER_MS, all);
      return hasNews();
    },
  };

  function hasNews(): boolean {
    return [...draft.changed].some((key) => !key.startsWith(snapshotKeys.fetchedAt('')));
  }

  function firstNews(): Promise<void> {
    return new Promise((resolve) => (onAnswer = () => void (hasNews() && resolve()))());
  }
}
