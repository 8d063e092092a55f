import { digest } from '@/digest';
import { attempt } from '@/libraries/es-toolkit';
import { cacheStore } from '@/storage/store';

/** `json` is unknown for a picture that an earlier process sent. */
type Sent = { json: string; isDrawn: Promise<boolean> } | { json?: undefined; fingerprint: string };

const lastSent = new Map<number, Sent>();

const keyOf = (widgetId: number): string => `shown-picture/${widgetId}`;
const fingerprintOf = (json: string): string => `${json.length} ${digest(json)}`;

/** Hands a picture to Android with `draw`, unless the launcher already shows it. */
export function sendIfNew(widgetId: number, json: () => string, draw: () => Promise<boolean>): void {
  const last = lastSent.get(widgetId);
  if (last && (last.json === undefined ? last.fingerprint === fingerprintOf(json()) : last.json === json()))
    return;
  // First, since the process may die with the new picture on its way.
  forgetSent(widgetId);
  const sent = { isDrawn: draw(), json: json() };
  lastSent.set(widgetId, sent);
  void sent.isDrawn.then((isDrawn) => !isDrawn && lastSent.get(widgetId) === sent && forgetSent(widgetId));
}

export function forgetSent(widgetId: number): void {
  lastSent.delete(widgetId);
  // The picture that says that storage has failed must still be shown.
  attempt(() => cacheStore().getString(keyOf(widgetId)) && cacheStore().remove(keyOf(widgetId)));
}

/**
 * For a tick, whose process seldom lasts until the next: `redraw` is spared the picture that the last such
 * call left. Other draws are nearly always new, so they pay for no fingerprint.
 */
export async function acrossProcesses(widgetId: number, redraw: () => void): Promise<void> {
  const fingerprint = cacheStore().getString(keyOf(widgetId));
  if (fingerprint && !lastSent.has(widgetId)) lastSent.set(widgetId, { fingerprint });
  redraw();
  const sent = lastSent.get(widgetId);
  if (sent?.json === undefined || !(await sent.isDrawn) || lastSent.get(widgetId) !== sent) return;
  const shown = fingerprintOf(sent.json);
  if (shown !== cacheStore().getString(keyOf(widgetId)))
    attempt(() => cacheStore().set(keyOf(widgetId), shown));
}
