import { accounts } from '@/storage/accounts';
import { onRecordsChanged } from '@/storage/table';
import { widgetConfigs } from '@/storage/widget-configs';
import { placeOf } from '../place';
import { followAccount } from './follow-account';

/** Keeps every widget up to date until the returned function is called. Timers need the app in front. */
export function followLive(): () => void {
  const following = new Map<string, () => void>();

  function adjust(): void {
    const wanted = subjects();
    for (const [key, stop] of following) if (!wanted.has(key) && following.delete(key)) stop();
    for (const [key, accountId] of wanted)
      if (!following.has(key)) following.set(key, followAccount(accountId));
  }

  const stopWatching = onRecordsChanged(adjust);
  adjust();
  return () => {
    stopWatching();
    following.forEach((stop) => stop());
    following.clear();
  };
}

/** The accounts to follow, by a key that changes with what their widgets show. */
function subjects(): Map<string, string> {
  const configs = widgetConfigs.all();
  return new Map(
    accounts.all().flatMap(({ id, baseUrl, lastStatus }) => {
      const views = configs
        .filter(({ accountId }) => accountId === id)
        .map(({ widgetId, dashboardPath, viewPath, content, appearance }) =>
          JSON.stringify([
            widgetId,
            dashboardPath,
            placeOf(widgetId).view ?? viewPath,
            content?.kind === 'cards' ? content.id : content,
            appearance.hiddenSections,
          ]),
        );
      if (views.length === 0 || lastStatus === 'unauthorized') return [];
      return [[[id, baseUrl, ...views.sort()].join(' '), id] as const];
    }),
  );
}
