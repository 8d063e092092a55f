import { cardsDashboard, devicesDashboard } from '@/dashboard/chosen/chosen-view';
import { loadDashboard, type Dashboard } from '@/dashboard/load-dashboard';
import type { View } from '@/dashboard/views';
import type { Environment } from '@/entities/environment';
import type { WidgetConfig } from '@/storage/widget-configs';
import { configuredView } from './configured-view';

export type NoLayout = 'unfetched' | 'missing' | 'empty';

/** The dashboard as the widget has it. Chosen content is its only tab, which the empty key finds. */
export function dashboardOf(
  { dashboardPath, content }: WidgetConfig,
  env: Environment,
): Dashboard | 'unfetched' | 'missing' {
  if (content?.kind === 'devices') return devicesDashboard(content.entityIds, env);
  const dashboard = loadDashboard(env, dashboardPath);
  return content && typeof dashboard !== 'string' ? cardsDashboard(content, dashboard, env) : dashboard;
}

/** A turned-to view that is gone gives way to the configured one. */
export function findShownView(
  config: WidgetConfig,
  env: Environment,
  turnedTo: string | undefined,
): { dashboard: Dashboard; configured: View | undefined; view: View } | NoLayout {
  const dashboard = dashboardOf(config, env);
  if (typeof dashboard === 'string') return dashboard;
  const configured = configuredView(config, dashboard);
  const isTurned = turnedTo !== undefined && turnedTo !== config.viewPath;
  const view = (isTurned && dashboard.views.find(({ key }) => key === turnedTo)) || configured;
  if (!view) return config.viewPath === '' && dashboard.views.length === 0 ? 'empty' : 'missing';
  return { dashboard, configured, view };
}
