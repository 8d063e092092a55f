import type { Measures } from '@/dashboard/measures';
import type { Locale } from '@/i18n/locale';
import type { Size } from '@/scene/nodes';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';

export const MEASURES = 'measures/';

/** All that a view's measures depend on, besides the snapshot. */
interface Format {
  config: WidgetConfig;
  canvas: Size;
  locale: Locale;
}

export interface StoredMeasures {
  view: string;
  stamp: string;
  measures: Measures;
}

export function measuresKey({ widgetId }: WidgetConfig, view: string): string {
  return `${MEASURES}${widgetId}/${view}`;
}

function stampOf({ config, canvas, locale }: Format): string {
  return JSON.stringify([config.dashboardPath, canvas, locale.tag]);
}

export function stampedMeasures(format: Format, view: string, measures: Measures): StoredMeasures {
  return { view, stamp: stampOf(format), measures };
}

/** They hold until the view is fetched again or shown otherwise. */
export function readMeasures(format: Format, view: string): Measures | undefined {
  const stored = cacheOf(format.config.accountId).get<StoredMeasures>(measuresKey(format.config, view));
  return stored?.stamp === stampOf(format) ? stored.measures : undefined;
}

export function storeMeasures(config: WidgetConfig, stored: StoredMeasures): void {
  cacheOf(config.accountId).set(measuresKey(config, stored.view), stored);
}
