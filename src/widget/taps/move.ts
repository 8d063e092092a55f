import type { PlacedWidget } from '@/platform/widget-types';
import type { WidgetConfig } from '@/storage/widget-configs';
import { MINUTE } from '@/time';
import { isIncomplete, redraw } from '../draw';
import { environmentOf, storedHome } from '../environment';
import { viewAt } from '../links';
import { isLive } from '../live/status';
import { placeBefore, placeOf, putPlace, tappedPlace, type Place, type PlacedTap } from '../place';
import { refreshWidget } from '../refresh';
import { findShownView } from '../shown-view';
import { shownView } from '../stored-needs';
import { viewUpdatedAt } from '../view-updates';

/** Each tap that leads on carries the trail, and Android takes little data for one. */
const LONGEST_TRAIL = 5;

/** Whoever turns a page is looking, and wants what is true now. */
function isStale(config: WidgetConfig): boolean {
  const updatedAt = viewUpdatedAt(config, shownView(config) ?? '') ?? 0;
  return Math.abs(Date.now() - updatedAt) > MINUTE;
}

/** The taps that change what the widget shows, and nothing on the server. */
export async function move(tap: PlacedTap, config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  const { widgetId } = widget;
  // A live widget catches its new page up by itself, and is not live until it has.
  const wasLive = isLive(widgetId);
  const from = tappedPlace(tap);
  const trail = [...from.trail, { view: from.view ?? config.viewPath, page: from.page }].slice(
    -LONGEST_TRAIL,
  );

  function turnTo(place: Place, fetches: () => boolean = () => true): Promise<void> | void {
    const leavesView = place.view !== placeOf(widgetId).view;
    putPlace(widgetId, place);
    redraw(widget);
    if (leavesView || fetches()) return refreshWidget(config, widget);
  }
  switch (tap.kind) {
    case 'refresh':
      return refreshWidget(config, widget, true);
    case 'page':
      return turnTo(
        { ...from, page: tap.page },
        () => isIncomplete(widgetId) || (!wasLive && isStale(config)),
      );
    case 'index':
      return turnTo({ ...from, index: tap.path }, () => false);
    case 'view':
      return turnTo({ view: tap.view, page: 1, trail: trail.slice(-1) });
    case 'back':
      return turnTo(placeBefore(from));
    case 'navigate': {
      const shown = findShownView(config, environmentOf(storedHome(config.accountId)), from.view);
      if (typeof shown === 'string') return redraw(widget);
      const target = viewAt(config, shown.dashboard.views, tap.path, shown.view.key);
      if (!target) return redraw(widget);
      return turnTo({ view: target.key, page: 1, trail, autoCloseMs: target.autoCloseMs });
    }
  }
}
