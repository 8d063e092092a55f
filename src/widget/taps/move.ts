import { loadDashboard } from '@/dashboard/load-dashboard';
import type { PlacedWidget } from '@/platform/widget-types';
import type { Tap } from '@/scene/tap';
import type { WidgetConfig } from '@/storage/widget-configs';
import { isIncomplete, redraw } from '../draw';
import { environmentOf, storedHome } from '../environment';
import { viewAt } from '../links';
import { placeOf, showPlace, type Place } from '../place';
import { refreshWidget } from '../refresh';

/** The taps that change what the widget shows, and nothing on the server. */
export async function move(tap: Tap, config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  const turnTo = (place: Partial<Place>): Promise<void> => {
    showPlace(widget.widgetId, place);
    redraw(widget);
    return refreshWidget(config, widget);
  };
  const { view = config.viewPath, trail } = placeOf(widget.widgetId);
  switch (tap.kind) {
    case 'refresh':
      return refreshWidget(config, widget, true);
    case 'page':
      showPlace(widget.widgetId, { page: tap.page });
      redraw(widget);
      return isIncomplete(widget.widgetId) ? refreshWidget(config, widget) : undefined;
    case 'view':
      return turnTo({ view: tap.view, trail: [] });
    case 'back':
      return turnTo({ view: trail.at(-1) ?? config.viewPath, trail: trail.slice(0, -1) });
    case 'navigate': {
      const dashboard = loadDashboard(environmentOf(storedHome(config.accountId)), config.dashboardPath);
      const target =
        typeof dashboard === 'string' ? undefined : viewAt(config, dashboard.views, tap.path, view);
      return target ? turnTo({ view: target.key, trail: [...trail.slice(-9), view] }) : redraw(widget);
    }
  }
}
