import type { PlacedWidget } from '@/platform/widget-types';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { redraw } from './draw';
import { places } from './place';
import { refreshWidget } from './refresh';

/** Stores and draws before it first waits, so that a configuration screen can close right after the call. */
export function saveWidget(config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  const saved = { ...config, surface: widget.surface };
  widgetConfigs.put(widget.widgetId, saved);
  places.remove(widget.widgetId);
  redraw(widget);
  return refreshWidget(saved, widget, undefined, () => redraw(widget));
}

export function forgetWidget(widgetId: number): void {
  widgetConfigs.remove(widgetId);
  places.remove(widgetId);
}
