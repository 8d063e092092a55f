import type { Session } from '@/home-assistant/session';
import { cacheOf } from '@/storage/account-cache';
import type { Account } from '@/storage/accounts';
import { fetchResource, isFresh } from './fetch-resource';
import { snapshotKeys, type StoredResource } from './keys';
import type { Needs } from './open-home';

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
    if (!resource.isDerived) hasNews ||= value !== stored?.value || !fetched.failure !== !stored?.failure;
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
