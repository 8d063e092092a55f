import type { PlacedWidget } from '@/platform/widget-types';
import { removedWidgets, widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { forgetPicture, redraw } from './draw';
import { asLastReported, forgetPlacement, hasSize, readPlacements } from './life/placements';
import { sweepCaches } from './life/sweep-cache';
import { places } from './place';
import { refreshWidget } from './refresh';
import { forgetTaps } from './taps/tap-state';

/** Stores and draws before it first waits, so that a configuration screen can close right after the call. */
export async function saveWidget(config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  const saved = { ...withOneSource(config), surface: widget.surface, failures: undefined };
  widgetConfigs.put(widget.widgetId, saved);
  removedWidgets.remove(widget.widgetId);
  places.remove(widget.widgetId);
  forgetTaps(widget.widgetId);
  forgetPicture(widget.widgetId);
  redraw(widget);
  // A configuration screen knows the size from when it opened, which is often 0.
  await readPlacements();
  const placed = asLastReported(widget);
  if (placed.width !== widget.width || placed.height !== widget.height) redraw(placed);
  if (hasSize(placed)) await refreshWidget(saved, placed);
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
