import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';

export const VIEW_UPDATES = 'updated/';

// Each view has its own time, because a refresh fetches only the view that is shown.
export const viewUpdateKey = (config: WidgetConfig, view: string): string =>
  `${VIEW_UPDATES}${config.dashboardPath ?? ''}/${view}`;

export function viewUpdatedAt(config: WidgetConfig, view: string): number | undefined {
  const time = cacheOf(config.accountId).get(viewUpdateKey(config, view));
  return typeof time === 'number' ? time : undefined;
}

export function markViewUpdated(config: WidgetConfig, view: string, time: number): void {
  cacheOf(config.accountId).set(viewUpdateKey(config, view), time);
}
