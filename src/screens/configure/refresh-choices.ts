import type { Translate } from '@/i18n/translator';
import { USUAL_REFRESH_MINUTES, type WidgetConfig } from '@/storage/widget-configs';
import { REFRESH_INTERVALS } from '@/widget/life/schedule';

/** A number is an interval in minutes. */
export type RefreshChoice = 'live' | number | 'manual';

export const refreshChoices: RefreshChoice[] = ['live', ...REFRESH_INTERVALS, 'manual'];

export function refreshChoiceOf({ live, refreshMinutes }: WidgetConfig): RefreshChoice {
  return live ? 'live' : (refreshMinutes ?? 'manual');
}

/** A live widget keeps an interval, for when Android refuses the service. */
export function withRefresh(config: WidgetConfig, choice: RefreshChoice): WidgetConfig {
  if (choice === 'live')
    return { ...config, live: true, refreshMinutes: config.refreshMinutes ?? USUAL_REFRESH_MINUTES };
  return { ...config, live: false, refreshMinutes: choice === 'manual' ? null : choice };
}

export function refreshName(choice: RefreshChoice, t: Translate): string {
  return typeof choice === 'number'
    ? t('app.configure.every', { count: choice })
    : t(`app.configure.${choice}`);
}
