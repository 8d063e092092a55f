import type { Session } from '@/home-assistant/session';
import type { States } from '@/home-assistant/states';
import type { PlacedWidget } from '@/platform/widget-types';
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
export interface Subscribers {
  entityIds: string[];
  /** The widgets that generate a list, which any entity can join. */
  listing: number[];
  /** Stores states, marks the widgets that show one that is news, and returns the ids of those states. */
  hear(states: States): string[];
  /** Marks the widgets that show one of the entities. */
  mark(entityIds: string[], exceptWidgetId?: number): void;
  /** Fetches the resources that follow states, and marks the widgets that show one that has changed. */
  fetchFollowers(session: Session): Promise<void>;
  drawMarked(): Promise<void>;
  /** Of the widgets marked since this was last asked, those that now need more, as for a revealed card. */
  outgrown(): number[];
}

export async function subscribersOf(accountId: string): Promise<Subscribers> {
  const cache = cacheOf(accountId);
  const shown = new Map<number, Needs>();
  const marked = new Set<number>();
  const changed = new Set<number>();
  const placed = await readPlacements();
  for (const widget of placed) {
    const needs = needsOf(widget, accountId);
    if (needs) shown.set(widget.widgetId, needs);
  }

  function markWidget(widgetId: number): void {
    marked.add(widgetId);
    changed.add(widgetId);
  }

  function mark(entityIds: string[], exceptWidgetId?: number): void {
    for (const [widgetId, needs] of shown) {
      const isShown = entityIds.some((entityId) => needs.allEntities || needs.entityIds.has(entityId));
      if (isShown && widgetId !== exceptWidgetId) markWidget(widgetId);
    }
  }

  return {
    entityIds: [...new Set([...shown.values()].flatMap((needs) => [...needs.entityIds]))].sort(),
    listing: [...shown].flatMap(([widgetId, needs]) => (needs.allEntities ? widgetId : [])),
    mark,
    hear(states) {
      const stored = (entityId: string): unknown => cache.get(snapshotKeys.state(entityId));
      const before = new Map([...states.keys()].map((entityId) => [entityId, stored(entityId)]));
      storeStates(cache, states);
      // The cache keeps the identity of a value that has not changed.
      const news = [...states.keys()].filter((entityId) => stored(entityId) !== before.get(entityId));
      mark(news);
      return news;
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
        shown.forEach((needs, widgetId) => needs.resources.has(resource.key) && markWidget(widgetId));
      });
      await Promise.all(requests);
    },
    async drawMarked() {
      if (marked.size === 0) return;
      for (const widget of await readPlacements()) if (marked.delete(widget.widgetId)) redraw(widget);
    },
    outgrown: () =>
      placed.flatMap((widget) => {
        const before = changed.delete(widget.widgetId) && shown.get(widget.widgetId);
        const now = before && needsOf(widget, accountId);
        return now && exceeds(now, before) ? widget.widgetId : [];
      }),
  };
}

function needsOf(widget: PlacedWidget, accountId: string): Needs | undefined {
  const config = widgetConfigs.get(widget.widgetId);
  if (config?.accountId !== accountId) return undefined;
  try {
    return rehearseStored(config, widget, placeOf(widget.widgetId).view).needs;
  } catch {
    // That widget's own draw tells of the fault, which must not leave the others deaf.
    return undefined;
  }
}

function exceeds(now: Needs, before: Needs): boolean {
  if ([...now.resources.keys()].some((key) => !before.resources.has(key))) return true;
  return (
    !before.allEntities && (now.allEntities || [...now.entityIds].some((id) => !before.entityIds.has(id)))
  );
}
