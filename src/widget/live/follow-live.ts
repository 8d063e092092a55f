import { accounts } from '@/storage/accounts';
import { onRecordsChanged } from '@/storage/table';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { refreshesEnded } from '../refresh';
import { followAccount, type FollowedAccount } from './follow-account';
import { noteAttention } from './pace';

/** The open app and the live service each make a claim, and share what both follow. */
const claims = new Set<{ wants(config: WidgetConfig): boolean }>();
/** By the account's id and address. */
const following = new Map<string, { widgetIds: number[]; account: FollowedAccount }>();
const ending = new Set<Promise<void>>();
let stopWatchingRecords: (() => void) | undefined;

/** Keeps the wanted widgets up to date until the returned function is called. */
export function followLive(wants: (config: WidgetConfig) => boolean = () => true): () => void {
  const claim = { wants };
  claims.add(claim);
  stopWatchingRecords ??= onRecordsChanged(adjust);
  adjust();
  attend();
  return () => {
    claims.delete(claim);
    adjust();
    if (claims.size === 0) stopWatchingRecords = void stopWatchingRecords?.();
  };
}

/** Somebody is looking, so restless numbers are drawn more often for a while. */
export function attend(): void {
  noteAttention();
  following.forEach(({ account }) => account.review());
}

/** Resolves once what is no longer followed has closed its sockets and timers. */
export async function followingEnded(): Promise<void> {
  await Promise.all(ending);
  await refreshesEnded();
}

function adjust(): void {
  const configs = widgetConfigs.all().filter((config) => [...claims].some(({ wants }) => wants(config)));
  const wanted = new Set<string>();
  for (const { id, baseUrl, lastStatus } of accounts.all()) {
    const widgetIds = configs.flatMap(({ accountId, widgetId }) => (accountId === id ? widgetId : []));
    if (widgetIds.length === 0 || lastStatus === 'unauthorized') continue;
    const key = `${id} ${baseUrl}`;
    wanted.add(key);
    const entry = following.get(key);
    if (!entry) {
      const added = { widgetIds, account: followAccount(id, (): number[] => added.widgetIds) };
      following.set(key, added);
    } else if (entry.widgetIds.join() !== widgetIds.join()) {
      entry.widgetIds = widgetIds;
      entry.account.review();
    }
  }
  for (const [key, { account }] of following) {
    if (wanted.has(key)) continue;
    following.delete(key);
    const ended: Promise<void> = account.stop().then(() => void ending.delete(ended));
    ending.add(ended);
  }
}
