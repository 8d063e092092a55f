import { withCardsRemembered } from '@/dashboard/chosen/chosen-cards';
import { loadDashboard } from '@/dashboard/load-dashboard';
import { digest } from '@/digest';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { withViewRemembered } from './configured-view';
import { environmentOf, storedHome } from './environment';

/** Remembers what a widget shows as it is now, so that many small edits never add up to a stranger. */
export function renewMemos({ widgetId, accountId, dashboardPath }: WidgetConfig): void {
  for (const each of widgetConfigs.all()) {
    // One that is seldom refreshed draws from the same dashboard, and needs memos before that is edited.
    const isBare =
      !each.memos && !each.content && each.accountId === accountId && each.dashboardPath === dashboardPath;
    if (each.widgetId === widgetId || isBare) renew(each);
  }
}

function renew(config: WidgetConfig): void {
  if (config.content?.kind === 'devices') return;
  const env = environmentOf(storedHome(config.accountId));
  const dashboard = loadDashboard(env, config.dashboardPath);
  if (typeof dashboard === 'string') return;
  // Remembering reads every card of the dashboard, which most refreshes find unchanged.
  const edition = digest(JSON.stringify(dashboard.config));
  const stampOf = ({ viewPath, appearance, memos, content }: WidgetConfig): string =>
    digest(JSON.stringify([edition, viewPath, appearance.hiddenSections, memos, content]));
  if (config.memoStamp === stampOf(config)) return;
  const renewed = config.content
    ? { ...config, content: withCardsRemembered(config.content, dashboard, env) }
    : withViewRemembered(config, dashboard, env);
  widgetConfigs.put(config.widgetId, { ...renewed, memoStamp: stampOf(renewed) });
}
