import type { PlacedWidget } from '@/platform/widget-types';
import { requestTask } from '@/platform/widgets';
import { removedWidgets, widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { forgetPicture, redraw } from './draw';
import { asLastReported, forgetPlacement, hasSize, readPlacements } from './life/placements';
import { sweepCaches } from './life/sweep-cache';
import { places } from './place';
import { refreshWidget } from './refresh';
import { forgetTaps } from './taps/tap-state';

/** Stores and draws at once. The refresh is a task, since the screen that saves is about to close. */
export function saveWidget(config: WidgetConfig, widget: PlacedWidget): void {
  const saved = { ...withOneSource(config), surface: widget.surface, failures: undefined };
  widgetConfigs.put(widget.widgetId, saved);
  removedWidgets.remove(widget.widgetId);
  places.remove(widget.widgetId);
  forgetTaps(widget.widgetId);
  forgetPicture(widget.widgetId);
  redraw(widget);
  requestTask(widget, 'saved');
}

/** Call it with the placements read: a configuration screen knows the size from when it opened, often 0. */
export async function refreshSaved(widget: PlacedWidget): Promise<void> {
  const [config, placed] = [widgetConfigs.get(widget.widgetId), asLastReported(widget)];
  redraw(placed);
  if (config && hasSize(placed)) await refreshWidget(config, placed);
}

/** Set-up keeps the view while the owner tries chosen content, which is then the widget's first view. */
function withOneSource(config: WidgetConfig): WidgetConfig {
  const { content, appearance } = config;
  if (!content) return config;
  const dashboardPath = content.kind === 'cards' ? config.dashboardPath : null;
  return {
    ...config,
    dashboardPath,
    viewPath: '',
    memos: undefined,
    appearance: { ...appearance, hiddenSections: [] },
  };
}

/** Deletes the config before it first waits. A widget still on the launcher then offers set-up again. */
export async function removeWidget(widgetId: number): Promise<void> {
  forgetRows(widgetId);
  const widget = (await readPlacements()).find((each) => each.widgetId === widgetId);
  if (widget) {
    removedWidgets.put(widgetId, { widgetId });
    redraw(widget);
  }
  await sweepCaches();
}

export function isRemoved(widgetId: number): boolean {
  return removedWidgets.get(widgetId) !== undefined;
}

/** For a widget that has left the launcher. Its rows are gone before this first waits. */
export function forgetWidget(widgetId: number): Promise<void> {
  forgetRows(widgetId);
  forgetPicture(widgetId);
  forgetPlacement(widgetId);
  return sweepCaches();
}

function forgetRows(widgetId: number): void {
  for (const rows of [widgetConfigs, removedWidgets, places]) rows.remove(widgetId);
  forgetTaps(widgetId);
}
