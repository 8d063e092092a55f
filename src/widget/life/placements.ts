import type { PlacedWidget } from '@/platform/widget-types';
import { listPlacedWidgets } from '@/platform/widgets';

// A task carries the size from when it was queued, and may still be drawing long after a resize.
const reports = new Map<number, PlacedWidget>();

export function notePlacement(widget: PlacedWidget): void {
  reports.set(widget.widgetId, widget);
}

export function forgetPlacement(widgetId: number): void {
  reports.delete(widgetId);
}

/** Asks the launcher for its widgets. */
export async function readPlacements(): Promise<PlacedWidget[]> {
  const placed = await listPlacedWidgets();
  placed.forEach(notePlacement);
  return placed;
}

export function asLastReported(widget: PlacedWidget): PlacedWidget {
  const reported = reports.get(widget.widgetId);
  return reported && hasSize(reported) ? reported : widget;
}

/** Android cannot draw at size 0, and reports the real size with an event. */
export function hasSize({ width, height }: PlacedWidget): boolean {
  return width > 0 && height > 0;
}
