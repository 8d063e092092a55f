import { readDevice } from '@/platform/device';
import type { PlacedWidget, WidgetPicture } from '@/platform/widget-types';
import { drawWidget } from '@/platform/widgets';
import { removedWidgets, widgetConfigs } from '@/storage/widget-configs';
import { reportFault } from './life/faults';
import { asLastReported, hasSize, readPlacements } from './life/placements';
import { faultPicture, messagePicture, pictureOf } from './picture';
import { validateNodes } from './tree/validate-tree';

// In memory only: a new process cannot know whether Android finished the last one's drawing.
const sentPictures = new Map<number, string>();

/** Draws from storage, unless the launcher already shows just that. It never throws. */
export function redraw(placed: PlacedWidget): void {
  const widget = asLastReported(placed);
  try {
    if (hasSize(widget)) send(widget, storedPicture(widget));
  } catch (error) {
    showFault(widget, error);
  }
}

/** Every placed widget, or those of one account. */
export async function redrawAll(accountId?: string): Promise<void> {
  for (const widget of await readPlacements()) {
    if (accountId === undefined || widgetConfigs.get(widget.widgetId)?.accountId === accountId)
      redraw(widget);
  }
}

/** An old picture would pass for a true one, so a fault takes its place. It never throws. */
export function showFault(widget: PlacedWidget, error: unknown): void {
  const message = reportFault(error);
  try {
    if (hasSize(widget)) send(widget, faultPicture(message, widget));
  } catch (further) {
    reportFault(further);
  }
}

/** Makes the next draw reach Android even if nothing has changed. */
export function forgetPicture(widgetId: number): void {
  sentPictures.delete(widgetId);
}

function storedPicture(widget: PlacedWidget): WidgetPicture {
  const { widgetId } = widget;
  const config = widgetConfigs.get(widgetId);
  if (config) return pictureOf(config, widget);
  return messagePicture(widgetId, removedWidgets.get(widgetId) ? 'removed' : 'notSetUp', widget);
}

function send(widget: PlacedWidget, picture: WidgetPicture): void {
  // The bitmap is in pixels, so a change of display size makes another picture of the same tree.
  const json = JSON.stringify([picture, readDevice().density]);
  if (json === sentPictures.get(widget.widgetId)) return;
  validateNodes(picture.light);
  if (picture.dark) validateNodes(picture.dark);
  drawWidget(widget, picture);
  sentPictures.set(widget.widgetId, json);
}
