import { createCardContext } from '@/cards/resolve-card';
import { layoutView } from '@/dashboard/layout-view';
import { loadDashboard, type Dashboard } from '@/dashboard/load-dashboard';
import { paginate, type PageItem } from '@/dashboard/paginate';
import { findView, type View } from '@/dashboard/views';
import type { Surroundings } from '@/entities/surroundings';
import { readDevice } from '@/platform/device';
import type { Size } from '@/scene/nodes';
import { readSettings } from '@/storage/settings';
import type { WidgetConfig } from '@/storage/widget-configs';
import { frameAreas, type FrameAreas } from './frame/areas';

/** Narrower than this, two tiles side by side have no room for their names. */
const NARROWEST_GRID = 250;

export interface ViewLayout {
  dashboard: Dashboard;
  view: View;
  tabs: View[];
  areas: FrameAreas;
  pages: PageItem[][];
}

/** Finds the view and cuts it into pages. A turned-to view that is gone gives way to the configured one. */
export function layOut(
  config: WidgetConfig,
  canvas: Size,
  s: Surroundings,
  turnedTo: string | undefined,
): ViewLayout | 'unfetched' | 'missing' {
  const dashboard = loadDashboard(s, config.dashboardPath);
  if (typeof dashboard === 'string') return dashboard;
  const view =
    (turnedTo === undefined ? undefined : findView(dashboard.views, turnedTo)) ??
    findView(dashboard.views, config.viewPath);
  if (!view) return 'missing';

  const { showTabs, iconOnly } = config.appearance;
  const tabs = showTabs ? dashboard.views.filter((each) => each.hasTab) : [];
  const areas = frameAreas(canvas, tabs.length > 1 || view !== findView(dashboard.views, config.viewPath));
  const { mapEnabled, tileTemplate } = readSettings();
  const context = createCardContext({
    ...s,
    dashboard: dashboard.config,
    viewport: canvas,
    viewColumns: 1,
    density: readDevice().density,
    tileTemplate: mapEnabled ? tileTemplate : undefined,
    iconOnly,
    ignoreConditions: config.ignoreConditions ?? false,
  });
  const { width, height } = areas.content;
  const cards = layoutView(view.config, context, {
    width,
    fullWidth: config.surface === 'cover' || width < NARROWEST_GRID,
  });
  return { dashboard, view, tabs, areas, pages: paginate(cards, height) };
}
