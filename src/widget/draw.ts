import { attempt, once } from '@/libraries/es-toolkit';
import { readDevice } from '@/platform/device';
import type { PlacedWidget, WidgetPicture } from '@/platform/widget-types';
import { drawWidget } from '@/platform/widgets';
import type { Download } from '@/snapshot/download';
import type { Needs } from '@/snapshot/needs';
import { openHome } from '@/snapshot/open-home';
import { readPending } from '@/snapshot/pending';
import { accounts } from '@/storage/accounts';
import { removedWidgets, widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { openStoredHome } from './environment';
import { reportFault } from './life/faults';
import { asLastReported, hasSize, readPlacements } from './life/placements';
import { forgetSent, sendIfNew } from './life/sent-pictures';
import { forgetHeard, shownPageId } from './live/status';
import { drawingOf, faultPicture, messagePicture } from './picture';
import { returnIfIdle } from './place';
import { storeMeasures } from './stored-measures';
import { lacksData } from './stored-needs';
import { noteLayout } from './taps/settling';
import { areaIdsOf } from './tree/tap-views';
import { validatePicture } from './tree/validate-tree';

const lastDrawings = new Map<number, LastDrawing>();
const drawListeners = new Set<() => void>();

/** The page that this process last drew of a widget, and what that read. */
export interface LastDrawing {
  widget: PlacedWidget;
  view: string | undefined;
  page: string;
  needs(): Needs;
}

export function lastDrawing(widgetId: number): LastDrawing | undefined {
  return lastDrawings.get(widgetId);
}

/** Calls back after a widget's page has been drawn from storage. Returns the way to stop. */
export function onDrawn(listener: () => void): () => void {
  drawListeners.add(listener);
  return () => drawListeners.delete(listener);
}

/** Draws from storage, unless the launcher already shows just that. It never throws. */
export function redraw(placed: PlacedWidget): void {
  const widget = asLastReported(placed);
  const { widgetId } = widget;
  lastDrawings.delete(widgetId);
  if (!hasSize(widget)) return;
  try {
    const config = widgetConfigs.get(widgetId);
    if (!config)
      return send(
        widget,
        messagePicture(widgetId, removedWidgets.get(widgetId) ? 'removed' : 'notSetUp', widget),
      );
    // With the storage full it stays where it is.
    attempt(() => returnIfIdle(widgetId));
    const { home, needs } = openStoredHome(config.accountId);
    const { picture, view, remeasured } = drawingOf(config, widget, { home });
    send(widget, picture);
    lastDrawings.set(widgetId, { widget, view, page: shownPageId(widgetId), needs: once(needs) });
    // The other pages must be cut by the same sizes, or a card could fall between two.
    if (remeasured) storeMeasures(config, remeasured);
  } catch (error) {
    showFault(widget, error);
  }
  drawListeners.forEach((listener) => listener());
}

/** Whether the page that was last drawn has read something that only a refresh can bring. */
export function isIncomplete(widgetId: number): boolean {
  const [config, read] = [widgetConfigs.get(widgetId), lastDrawings.get(widgetId)];
  return !!config && !!read && lacksData(config, read.view, read.needs());
}

/**
 * Draws the shown page from a refresh's first answers, if it needs nothing more, so that a long view's other
 * pages do not delay it. A fault is passed over: the draw that ends the refresh meets it, and tells of it.
 */
export function drawFromAnswers(config: WidgetConfig, placed: PlacedWidget, download: Download): void {
  const widget = asLastReported(placed);
  const isWell = config.lastError === null && accounts.get(config.accountId)?.lastStatus === 'ok';
  if (!isWell || config.lastUpdated === null || widgetConfigs.get(widget.widgetId) !== config) return;
  attempt(() => {
    const { home, needs } = openHome(download.draft, readPending(config.accountId, Date.now()));
    const { picture } = drawingOf(config, widget, { home, updatedAt: Date.now() });
    if (download.covers(needs())) send(widget, picture);
  });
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
  lastDrawings.delete(widgetId);
  forgetHeard(widgetId);
  forgetSent(widgetId);
}

function send(widget: PlacedWidget, picture: WidgetPicture): void {
  // The bitmap is in pixels, so a change of display size makes another picture of the same tree.
  const json = once(() => JSON.stringify([picture, readDevice().density]));
  sendIfNew(widget.widgetId, json, () => {
    validatePicture(picture);
    // The picture that says that storage has failed must still be shown.
    attempt(
      () => widgetConfigs.get(widget.widgetId) && noteLayout(widget.widgetId, areaIdsOf(picture.light)),
    );
    return drawWidget(widget, picture);
  });
}
