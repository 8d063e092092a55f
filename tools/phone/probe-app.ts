/** An app that does only what the tests of the virtual phone itself ask for. */
import { openStore } from '@/platform/key-value';
import { createSocket } from '@/platform/socket';
import type { WidgetEvent } from '@/platform/widget-types';
import { onWidgetEvent } from '@/platform/widgets';

export { drawWidget, listPlacedWidgets } from '@/platform/widgets';
export { createSocket };

export const store = openStore('probe');
export const events: WidgetEvent[] = [];
export const now = (): Date => new Date();

onWidgetEvent(async (event) => {
  events.push(event);
  if (event.type !== 'tick') return;
  store.set('update', 'started');
  await new Promise((resolve) => setTimeout(resolve, 10_000));
  store.set('update', 'finished');
});
