import type { Measures } from '@/dashboard/measures';
import type { Locale } from '@/i18n/locale';
import type { Size } from '@/scene/nodes';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';

export const MEASURES = 'measures/';

/** All that a view's measures depend on, besides the snapshot. */
export interface Showing {
  config: WidgetConfig;
  canvas: Size;
  locale: Locale;
}

interface StoredMeasures {
  stamp: string;
  measures: Measures;
}

export function measuresKey({ widgetId }: WidgetConfig, view: string): string {
  return `${MEASURES}${widgetId}/${view}`;
}

function stampOf({ config, canvas, locale }: Showing): string {
  return JSON.stringify([config.dashboardPath, canvas, locale.tag]);
}

/** They hold until the view is fetched again or shown otherwise. */
export function readMeasures(showing: Showing, view: string): Measures | undefined {
  const stored = cacheOf(showing.config.accountId).get<StoredMeasures>(measuresKey(showing.config, view));
  return stored?.stamp === stampOf(showing) ? stored.measures : undefined;
}

export function storeMeasures(showing: Showing, view: string, measures: Measures): void {
  const stored: StoredMeasures = { stamp: stampOf(showing), measures };
  cacheOf(showing.config.accountId).set(measuresKey(showing.config, view), stored);
}
