import type { PlacedWidget } from '@/platform/widget-types';
import type { WidgetConfig } from '@/storage/widget-configs';
import { drawAhead, redraw } from './draw';
import { asLastReported } from './life/placements';
import { placeOf } from './place';
import { refreshWidget } from './refresh';
import { layOutAhead, warmUp } from './warm-up';

/** Refreshes a widget that is on the launcher, and draws whatever comes of it. */
export function refreshPlaced(config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  const { view } = placeOf(widget.widgetId);
  return refreshWidget(config, asLastReported(widget), view, () => redraw(widget), {
    onAsked: () => layOutAhead(config, widget),
    onWaiting: () => warmUp(config, widget),
    drawAhead: (answers) => placeOf(widget.widgetId).view === view && drawAhead(config, widget, answers),
  });
}
