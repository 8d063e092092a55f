import { CommandError } from '@/home-assistant/errors';
import type { Session } from '@/home-assistant/session';
import { version as release } from '@/libraries/release';
import type { Account } from '@/storage/accounts';
import type { StoredResource } from './keys';
import type { Resource } from './resource';

export function isFresh(
  { keep, language }: Resource<unknown>,
  stored: StoredResource | undefined,
  session: Session,
): boolean {
  if (!keep || stored?.release !== release || stored.failure || stored.language !== language) return false;
  if (keep === 'server-version') return stored.serverVersion === session.version;
  return stored.fetchedAt <= Date.now() && Date.now() < goodUntil(keep, stored);
}

export function goodUntil(keep: Resource<unknown>['keep'], { fetchedAt }: StoredResource): number {
  if (keep === 'server-version') return Infinity;
  return keep && 'until' in keep ? Math.max(keep.until, fetchedAt) : fetchedAt + (keep?.ms ?? 0);
}

/** A refusal concerns one resource and is stored with it. A broken connection concerns the whole refresh. */
export async function fetchResource(
  resource: Resource<unknown>,
  stored: StoredResource | undefined,
  session: Session,
  account: Account,
): Promise<StoredResource> {
  const stamp = {
    fetchedAt: Date.now(),
    serverVersion: session.version,
    release,
    language: resource.language,
  };
  const previous = stored?.release === release ? stored.value : undefined;
  try {
    const value = await resource.fetch({ session, account, previous, now: stamp.fetchedAt });
    // An unchanged value keeps its identity, which lets work that was derived from it be reused.
    const isSame =
      stored && (value === stored.value || JSON.stringify(value) === JSON.stringify(stored.value));
    return { ...stamp, value: isSame ? stored.value : value };
  } catch (error) {
    const isExpected =
      error instanceof CommandError && (resource.expectedRefusals?.includes(error.code) ?? true);
    if (!isExpected && !resource.late) throw error;
    const failure = {
      code: error instanceof CommandError ? error.code : 'failed',
      message: error instanceof Error ? error.message : String(error),
    };
    return { ...stamp, failure, value: resource.late ? stored?.value : undefined };
  }
}
