import type { Session } from '@/home-assistant/session';
import { TIMEOUT_MS } from '@/home-assistant/timeout';
import * as v from '@/libraries/valibot';
import { steadyNow } from '@/platform/steady-now';
import { remembered } from '@/remembered';
import { openDraft } from '@/snapshot/draft';
import { fetchResource } from '@/snapshot/fetch-resource';
import { snapshotKeys } from '@/snapshot/keys';
import { resourceOf } from '@/snapshot/needs';
import { snapshotStore } from '@/snapshot/store';
import type { Account } from '@/storage/accounts';
import { widgetConfigs } from '@/storage/widget-configs';
import { isIncomplete, lastDrawing } from '../draw';
import { isBackingOff, isDue } from '../life/schedule';
import { isRefreshing, refreshWidgets } from '../refresh';

export interface Renewals {
  /** Call it after a live draw, which a refresh must not delay. */
  consider(widgetId: number): void;
  stop(): void;
}

/** Refreshes followed widgets for what no subscription brings: charts, pictures, new cards and edits. */
export function renewals(
  session: Session,
  account: Account,
  widgetIds: () => number[],
  onFault: (error: unknown) => void,
): Renewals {
  const checked = new Map<string, Promise<boolean>>();
  const known = new Set<number>();
  let isStopped = false;
  const renew = (ids: number[]): void => void (isStopped || refreshWidgets(ids).catch(onFault));

  const command = { type: 'subscribe_events', event_type: 'lovelace_updated' };
  const edits = session.subscribe(command, v.unknown(), () => renew(widgetIds())).catch(onFault);

  /** While nobody listened. It stores nothing, since a config must be stored with the states that it names. */
  async function wasEdited(widgetId: number): Promise<boolean> {
    const need = lastDrawing(widgetId)
      ?.needs()
      .resources.find(({ request }) => request[0] === 'dashboard');
    if (!need) return false;
    const [store, key] = [snapshotStore(account.id), snapshotKeys.resource(need.key)];
    const [into, stored] = [openDraft(store), store.get(key)];
    const fetching = { session, account, into, isForced: false, deadline: steadyNow() + TIMEOUT_MS };
    return remembered(checked, key, async () => {
      await fetchResource(resourceOf(need), fetching);
      return JSON.stringify(into.get(key)) !== JSON.stringify(stored);
    });
  }

  return {
    consider(widgetId) {
      const config = widgetConfigs.get(widgetId);
      if (!config || isBackingOff(config)) return;
      const isFirst = !known.has(widgetId);
      known.add(widgetId);
      if (isRefreshing(widgetId)) return;
      if (isDue(config) || config.failures || isIncomplete(widgetId)) renew([widgetId]);
      else if (isFirst) wasEdited(widgetId).then((isEdited) => isEdited && renew([widgetId]), onFault);
    },
    stop() {
      isStopped = true;
      void edits.then((stop) => stop?.());
    },
  };
}
