import { placeOf } from '../place';

/** A page whose changes have been heard. The view's other pages are as old as its last refresh. */
interface Heard {
  /** Its `viewUpdateKey`. */
  view: string;
  page: string;
  until: number;
  isLive: boolean;
}

// In memory, so that a new process falls back on the time of the last refresh.
const heard = new Map<number, Heard>();

/** Tells the pages of one widget apart. */
export function shownPageId(widgetId: number): string {
  const { view, page } = placeOf(widgetId);
  return JSON.stringify([view, page]);
}

function heardOf(widgetId: number): Heard | undefined {
  const known = heard.get(widgetId);
  return known && known.page === shownPageId(widgetId) ? known : undefined;
}

/** Whether this process hears the changes of the widget's shown page as they happen. */
export function isLive(widgetId: number): boolean {
  return heardOf(widgetId)?.isLive ?? false;
}

/** Up to when the shown page's changes have been heard and stored, or 0. */
export function heardUntil(widgetId: number, view: string): number {
  const known = heardOf(widgetId);
  return known?.view === view ? known.until : 0;
}

export function noteLive(widgetId: number, view: string, until: number): void {
  heard.set(widgetId, { view, page: shownPageId(widgetId), until, isLive: true });
}

export function noteNotLive(widgetId: number): void {
  const known = heard.get(widgetId);
  if (known) known.isLive = false;
}

/** At another size, or with other settings, the page holds other cards. */
export function forgetHeard(widgetId: number): void {
  heard.delete(widgetId);
}
