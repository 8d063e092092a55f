import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { heardUntil } from './live/status';

export const VIEW_UPDATES = 'updated/';

// Each view has its own time, because a refresh fetches only the view that is shown.
export const viewUpdateKey = (config: WidgetConfig, view: string): string =>
  `${VIEW_UPDATES}${config.dashboardPath ?? ''}/${view}`;

export function viewUpdatedAt(config: WidgetConfig, view: string): number | undefined {
  const time = cacheOf(config.accountId).get(viewUpdateKey(config, view));
  if (typeof time !== 'number') return undefined;
  // Another widget's refresh of the view leaves out the sections that it hides, and pictures of other sizes.
  const refreshedAt = Math.min(time, Date.parse(config.lastUpdated ?? '') || Infinity);
  return Math.max(refreshedAt, heardUntil(config.widgetId, viewUpdateKey(config, view)));
}

export function markViewUpdated(config: WidgetConfig, view: string, time: number): void {
  cacheOf(config.accountId).set(viewUpdateKey(config, view), time);
}
