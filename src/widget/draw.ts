import { attempt, once } from '@/libraries/es-toolkit';
import { readDevice } from '@/platform/device';
import type { PlacedWidget, WidgetPicture } from '@/platform/widget-types';
import { drawWidget } from '@/platform/widgets';
import type { FirstAnswers } from '@/snapshot/fetch-snapshot';
import { accounts } from '@/storage/accounts';
import { removedWidgets, widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { reportFault } from './life/faults';
import { asLastReported, hasSize, readPlacements } from './life/placements';
import { faultPicture, messagePicture, pictureOf } from './picture';
import { noteLayout } from './taps/settling';
import { areaIdsOf } from './tree/tap-views';
import { validatePicture } from './tree/validate-tree';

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

/**
 * Draws the shown page from a refresh's first answers, so that a long view's other pages do not delay it.
 * Says whether it did, which it does only if the page needs nothing more. It never throws.
 */
export function drawAhead(config: WidgetConfig, placed: PlacedWidget, answers: FirstAnswers): boolean {
  const widget = asLastReported(placed);
  const isWell = config.lastError === null && accounts.get(config.accountId)?.lastStatus === 'ok';
  if (!isWell || widgetConfigs.get(widget.widgetId) !== config) return false;
  try {
    const picture = pictureOf(config, widget, { home: answers.home, updatedAt: Date.now() });
    if (!answers.suffice()) return false;
    send(widget, picture);
    return true;
  } catch {
    // The draw that ends the refresh meets the same fault, and tells of it.
    return false;
  }
}

export function hasDrawn(): boolean {
  return sentPictures.size > 0;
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
  const json = once(() => JSON.stringify([picture, readDevice().density]));
  const sent = sentPictures.get(widget.widgetId);
  if (sent && sent === json()) return;
  validatePicture(picture);
  // The picture that says that storage has failed must still be shown.
  attempt(() => widgetConfigs.get(widget.widgetId) && noteLayout(widget.widgetId, areaIdsOf(picture.light)));
  drawWidget(widget, picture);
  sentPictures.set(widget.widgetId, json());
}
