/** An app that does only what the tests of the virtual phone itself ask for. */
import { openStore } from '@/platform/key-value';
import { onLiveEvent, readLiveState } from '@/platform/live-service';
import { createSocket } from '@/platform/socket';
import type { LiveState, WidgetEvent, WidgetPicture } from '@/platform/widget-types';
import { drawWidget, onWidgetEvent } from '@/platform/widgets';

export { readLiveState, wantLiveService } from '@/platform/live-service';
export { onNetworkChanged } from '@/platform/network-state';
export { drawWidget, listPlacedWidgets, requestTask } from '@/platform/widgets';
export { createSocket };

export const store = openStore('probe');
export const events: WidgetEvent[] = [];
export const liveEvents: LiveState[] = [];
/** The next resize draws these, and does not wait for them. */
export const toDraw: WidgetPicture[] = [];
export const later = (callback: () => void, ms: number): unknown => setTimeout(callback, ms);
export const every = (callback: () => void, ms: number): unknown => setInterval(callback, ms);
export const now = (): Date => new Date();

onLiveEvent(async () => void liveEvents.push(readLiveState()));

onWidgetEvent(async (event) => {
  events.push(event);
  if (event.type === 'resized') toDraw.splice(0).forEach((picture) => void drawWidget(event.widget, picture));
  if (event.type !== 'tick') return;
  store.set('update', 'started');
  await new Promise((resolve) => setTimeout(resolve, 10_000));
  store.set('update', 'finished');
});
