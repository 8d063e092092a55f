import type { PlacedWidget } from '@/platform/widget-types';
import { drawWidget, listPlacedWidgets } from '@/platform/widgets';
import { widgetConfigs } from '@/storage/widget-configs';
import { messagePicture, pictureOf } from './picture';

/** Draws from storage. Android cannot draw at size 0, and reports the real size with an event. */
export function redraw(widget: PlacedWidget): void {
  if (widget.width <= 0 || widget.height <= 0) return;
  const config = widgetConfigs.get(widget.widgetId);
  drawWidget(
    widget,
    config ? pictureOf(config, widget) : messagePicture(widget.widgetId, 'notSetUp', widget),
  );
}

/** Every placed widget, or those of one account. */
export async function redrawAll(accountId?: string): Promise<void> {
  for (const widget of await listPlacedWidgets()) {
    if (accountId === undefined || widgetConfigs.get(widget.widgetId)?.accountId === accountId)
      redraw(widget);
  }
}
