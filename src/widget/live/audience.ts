import type { States } from '@/home-assistant/states';
import { listPlacedWidgets } from '@/platform/widgets';
import { snapshotKeys } from '@/snapshot/keys';
import { openHome, type Needs } from '@/snapshot/open-home';
import { storeStates } from '@/snapshot/store-states';
import { cacheOf } from '@/storage/account-cache';
import { widgetConfigs } from '@/storage/widget-configs';
import { redraw } from '../draw';
import { placeOf } from '../place';
import { rehearse } from '../refresh';

/** One account's widgets, with what each shows. */
export interface Audience {
  entityIds: string[];
  /** Some widget generates a list, which any entity can join. */
  showsAll: boolean;
  /** Stores states, and marks the widgets that show one that is news. */
  hear(states: States): void;
  /** Marks the widgets that show one of the entities. */
  mark(entityIds: string[], exceptWidgetId?: number): void;
  drawMarked(): Promise<void>;
}

export async function audienceOf(accountId: string): Promise<Audience> {
  const cache = cacheOf(accountId);
  const shown = new Map<number, Needs>();
  const marked = new Set<number>();
  for (const widget of await listPlacedWidgets()) {
    const config = widgetConfigs.get(widget.widgetId);
    if (config?.accountId !== accountId) continue;
    const { home, needs } = openHome(cache);
    rehearse(config, widget, home, placeOf(widget.widgetId).view);
    shown.set(widget.widgetId, needs);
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
    async drawMarked() {
      if (marked.size === 0) return;
      for (const widget of await listPlacedWidgets()) if (marked.delete(widget.widgetId)) redraw(widget);
    },
  };
}
