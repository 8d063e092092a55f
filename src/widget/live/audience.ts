import type { Session } from '@/home-assistant/session';
import type { States } from '@/home-assistant/states';
import { fetchResource } from '@/snapshot/fetch-resource';
import { snapshotKeys, type StoredResource } from '@/snapshot/keys';
import type { Needs } from '@/snapshot/open-home';
import { storeStates } from '@/snapshot/store-states';
import { cacheOf } from '@/storage/account-cache';
import { accounts } from '@/storage/accounts';
import { widgetConfigs } from '@/storage/widget-configs';
import { redraw } from '../draw';
import { readPlacements } from '../life/placements';
import { placeOf } from '../place';
import { rehearseStored } from '../rehearse';

/** One account's widgets, with what each shows. */
export interface Audience {
  entityIds: string[];
  /** Some widget generates a list, which any entity can join. */
  showsAll: boolean;
  /** Stores states, and marks the widgets that show one that is news. */
  hear(states: States): void;
  /** Marks the widgets that show one of the entities. */
  mark(entityIds: string[], exceptWidgetId?: number): void;
  /** Fetches the resources that follow states, and marks the widgets that show one that has changed. */
  fetchFollowers(session: Session): Promise<void>;
  drawMarked(): Promise<void>;
}

export async function audienceOf(accountId: string): Promise<Audience> {
  const cache = cacheOf(accountId);
  const shown = new Map<number, Needs>();
  const marked = new Set<number>();
  for (const widget of await readPlacements()) {
    const config = widgetConfigs.get(widget.widgetId);
    if (config?.accountId !== accountId) continue;
    shown.set(widget.widgetId, rehearseStored(config, widget, placeOf(widget.widgetId).view).needs);
  }

  function mark(entityIds: string[], exceptWidgetId?: number): void {
    for (const [widgetId, needs] of shown) {
      const isShown = entityIds.some((entityId) => needs.allEntities || needs.entityIds.has(entityId));
      if (isShown && widgetId !== exceptWidgetId) marked.add(widgetId);
    }
  }

  return {
    entityIds: [...new Set([...shown.values()].flatMap((needs) => [...needs.entityIds]))].sort(),
    showsAll: [...shown.values()].some((needs) => needs.allEntities),
    mark,
    hear(states) {
      const stored = (entityId: string): unknown => cache.get(snapshotKeys.state(entityId));
      const before = new Map([...states.keys()].map((entityId) => [entityId, stored(entityId)]));
      storeStates(cache, states);
      // The cache keeps the identity of a value that has not changed.
      mark([...states.keys()].filter((entityId) => stored(entityId) !== before.get(entityId)));
    },
    async fetchFollowers(session) {
      const account = accounts.get(accountId);
      const all = new Map([...shown.values()].flatMap((needs) => [...needs.resources]));
      const requests = [...all.values()].map(async (resource) => {
        if (!account || !resource.followsStates) return;
        const key = snapshotKeys.resource(resource.key);
        const before = cache.get<StoredResource>(key);
        const after = await fetchResource(resource, before, session, account);
        if (JSON.stringify(after.value) === JSON.stringify(before?.value)) return;
        cache.set(key, after);
        shown.forEach((needs, widgetId) => needs.resources.has(resource.key) && marked.add(widgetId));
      });
      await Promise.all(requests);
    },
    async drawMarked() {
      if (marked.size === 0) return;
      for (const widget of await readPlacements()) if (marked.delete(widget.widgetId)) redraw(widget);
    },
  };
}
