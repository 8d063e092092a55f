import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';

// Each view has its own time, because a refresh fetches only the view that is shown.
const keyOf = (config: WidgetConfig, view: string): string => `updated/${config.dashboardPath ?? ''}/${view}`;

export function viewUpdatedAt(config: WidgetConfig, view: string): number | undefined {
  return cacheOf(config.accountId).get<number>(keyOf(config, view));
}

export function markViewUpdated(config: WidgetConfig, view: string, time: number): void {
  cacheOf(config.accountId).set(keyOf(config, view), time);
}
