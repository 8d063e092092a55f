import { CommandError, ConnectionError } from '@/home-assistant/errors';
import type { Session } from '@/home-assistant/session';
import { withTimeout } from '@/home-assistant/timeout';
import { version as release } from '@/libraries/release';
import { steadyNow } from '@/platform/steady-now';
import type { Account } from '@/storage/accounts';
import { StorageFullError } from '@/storage/store';
import type { ResourceFailure } from './home';
import { snapshotKeys, type SnapshotSource, type StoredResource } from './keys';
import { isPicture } from './needs';
import type { Resource } from './resource';
import { nextMoment } from './store';

export interface Fetching {
  session: Session;
  account: Account;
  /** By `steadyNow`. */
  deadline: number;
  isForced: boolean;
  into: SnapshotSource & { set(key: string, value: unknown, askedAt: number): unknown };
}

export function isFresh(resource: Resource<unknown>, source: SnapshotSource, session: Session): boolean {
  const { key, keep, language } = resource;
  const stored = keep && source.get<StoredResource>(snapshotKeys.resource(key));
  if (!stored || stored.failure || stored.language !== language) return false;
  if (keep === 'server-version') return stored.serverVersion === session.version;
  const fetchedAt = Number(source.get(snapshotKeys.fetchedAt(key)));
  return fetchedAt <= Date.now() && Date.now() < fetchedAt + keep.ms;
}

/** A failure concerns the resource's cards alone, and is stored with it. Only a vital one's is thrown. */
export async function fetchResource(resource: Resource<unknown>, fetching: Fetching): Promise<void> {
  const { session, account, deadline, isForced, into } = fetching;
  const key = snapshotKeys.resource(resource.key);
  const [askedAt, now] = [nextMoment(), Date.now()];
  const stored = (): unknown => into.get<StoredResource>(key)?.value;
  function store(value: unknown, failure?: ResourceFailure): void {
    into.set(key, storedForm(resource, session, value, failure), askedAt);
  }
  const answer = async (): Promise<unknown> =>
    resource.fetch({
      // Most resources never ask for it, and a dashboard takes long to read.
      get previous() {
        return stored();
      },
      ...{ session, account, now, isForced, deadline, onProgress: store },
    });
  try {
    store(await withTimeout(answer(), deadline - steadyNow()));
  } catch (error) {
    const isRefusal = error instanceof CommandError;
    const isExpected = resource.expectedRefusals?.some((code) => isRefusal && code === error.code) ?? true;
    if (!isExpected || error instanceof StorageFullError) throw error;
    // An answer that did not come leaves the last one, unless that could contradict newer states.
    const stillHolds = resource.late || (error instanceof ConnectionError && !resource.followsStates);
    store(stillHolds && !resource.perishes ? stored() : undefined, failureOf(error));
  }
  if (resource.keep || isPicture(resource)) into.set(snapshotKeys.fetchedAt(resource.key), now, askedAt);
}

export function storedForm(
  { language }: Resource<unknown>,
  session: Session,
  value: unknown,
  failure?: ResourceFailure,
): StoredResource {
  return { value, failure, serverVersion: session.version, language, release };
}

function failureOf(error: unknown): ResourceFailure {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof ConnectionError) return { code: error.fault, message };
  return { code: error instanceof CommandError ? error.code : 'failed', message };
}
