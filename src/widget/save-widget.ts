import type { PlacedWidget } from '@/platform/widget-types';
import { removedWidgets, widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { listPlacedWidgets } from '@/platform/widgets';
import { redraw } from './draw';
import { places } from './place';
import { refreshWidget } from './refresh';

/** Stores and draws before it first waits, so that a configuration screen can close right after the call. */
export function saveWidget(config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  const saved = { ...config, surface: widget.surface };
  widgetConfigs.put(widget.widgetId, saved);
  removedWidgets.remove(widget.widgetId);
  places.remove(widget.widgetId);
  redraw(widget);
  return refreshWidget(saved, widget, undefined, () => redraw(widget));
}

/** Deletes the config before it first waits. A widget still on the launcher then offers set-up again. */
export async function removeWidget(widgetId: number): Promise<void> {
  forgetWidget(widgetId);
  const widget = (await listPlacedWidgets()).find((each) => each.widgetId === widgetId);
  if (!widget) return;
  removedWidgets.put(widgetId, { widgetId });
  redraw(widget);
}

export function isRemoved(widgetId: number): boolean {
  return removedWidgets.get(widgetId) !== undefined;
}

export function forgetWidget(widgetId: number): void {
  removedWidgets.remove(widgetId);
  widgetConfigs.remove(widgetId);
  places.remove(widgetId);
}
