import type { Session } from '@/home-assistant/session';
import type { States } from '@/home-assistant/states';
import { TIMEOUT_MS } from '@/home-assistant/timeout';
import { uniqBy } from '@/libraries/es-toolkit';
import { steadyNow } from '@/platform/steady-now';
import { openDraft } from '@/snapshot/draft';
import { fetchResource } from '@/snapshot/fetch-resource';
import { snapshotKeys } from '@/snapshot/keys';
import { isPicture, resourceOf, stateIdsOf, type Needs } from '@/snapshot/needs';
import { snapshotStore, storeStates } from '@/snapshot/store';
import { accounts } from '@/storage/accounts';
import { widgetConfigs } from '@/storage/widget-configs';
import { isIncomplete, redraw } from '../draw';
import { readPlacements } from '../life/placements';
import { readNeeds, shownView } from '../stored-needs';

/** One account's widgets, with what each shows. */
export interface Subscribers {
  entityIds: string[];
  /** Stores states, marks the widgets that show one that is news, and returns the ids of those states. */
  hear(states: States): string[];
  /** Marks the widgets that show one of the entities. */
  mark(entityIds: string[], exceptWidgetId?: number): void;
  /** Fetches the resources that follow states, and marks the widgets that show one that has changed. */
  fetchFollowers(session: Session): Promise<void>;
  drawMarked(): Promise<void>;
  /** Of the widgets drawn since this was last asked, those that now need more, as for a revealed card. */
  outgrown(): number[];
}

export async function subscribersOf(accountId: string): Promise<Subscribers> {
  const shown = new Map<number, Needs>();
  const marked = new Set<number>();
  const drawn = new Set<number>();
  for (const { widgetId } of await readPlacements()) {
    const config = widgetConfigs.get(widgetId);
    const needs = config?.accountId === accountId && readNeeds(config, shownView(config));
    if (needs) shown.set(widgetId, needs);
  }

  function markWhere(isShown: (needs: Needs) => boolean, exceptWidgetId?: number): void {
    shown.forEach((needs, widgetId) => widgetId !== exceptWidgetId && isShown(needs) && marked.add(widgetId));
  }

  function mark(entityIds: string[], exceptWidgetId?: number): void {
    const changed = new Set(entityIds);
    if (changed.size > 0)
      markWhere((needs) => stateIdsOf(needs).some((id) => changed.has(id)), exceptWidgetId);
  }

  const followed = new Set([...shown.values()].flatMap(stateIdsOf));
  return {
    entityIds: [...followed].sort(),
    mark,
    hear(states) {
      const news = storeStates(accountId, states);
      mark(news);
      return news;
    },
    async fetchFollowers(session) {
      const account = accounts.get(accountId);
      if (!account) return;
      const needed = [...shown.values()].flatMap((needs) =>
        needs.resources.filter((need) => !isPicture(need)),
      );
      const followers = uniqBy(needed, ({ key }) => key)
        .map(resourceOf)
        .filter((each) => each.followsStates);
      const into = openDraft(snapshotStore(accountId));
      const fetching = { session, account, into, isForced: false, deadline: steadyNow() + TIMEOUT_MS };
      await Promise.all(followers.map((resource) => fetchResource(resource, fetching)));
      // The last picture stays whole, and the caller finds the socket closed.
      if (session.isOpen) into.commit();
      markWhere((needs) => needs.resources.some(({ key }) => into.changed.has(snapshotKeys.resource(key))));
    },
    async drawMarked() {
      if (marked.size === 0) return;
      for (const widget of await readPlacements()) {
        if (!marked.delete(widget.widgetId)) continue;
        redraw(widget);
        drawn.add(widget.widgetId);
      }
    },
    outgrown: () => [...drawn].filter((widgetId) => drawn.delete(widgetId) && isIncomplete(widgetId)),
  };
}
