import { router } from 'expo-router';
import { MINUTE } from '@/time';
import {
  changeLauncher,
  placeWidget,
  readLauncher,
  sendEvent,
  setEventHandler,
  startConfiguring,
} from './browser/launcher';
import { startingSize } from './browser/widget-sizes';
import { onLiveStateChanged, readLiveState } from './live-service.web';
import type { PlacedWidget, TaskCause, WidgetEvent, WidgetPicture } from './widget-types';

const TICK_MS = 5 * MINUTE;

const awaitingNetwork = new Map<number, PlacedWidget>();

export async function drawWidget({ widgetId }: PlacedWidget, picture: WidgetPicture): Promise<boolean> {
  changeLauncher({ pictures: { ...readLauncher().pictures, [widgetId]: picture } });
  return true;
}

export function requestTask(widget: PlacedWidget, cause: TaskCause): void {
  if (cause === 'saved') queueMicrotask(() => sendEvent({ type: 'saved', widget }));
  else awaitingNetwork.set(widget.widgetId, widget);
}

export async function listPlacedWidgets(): Promise<PlacedWidget[]> {
  return readLauncher().widgets;
}

export async function requestPinWidget(): Promise<boolean> {
  startConfiguring(placeWidget(startingSize()), true);
  router.dismissTo('/home-screen');
  return true;
}

/** Loading the page is like starting the phone: every widget is asked for its picture. */
export function onWidgetEvent(handler: (event: WidgetEvent) => Promise<void>): void {
  const sendAll = (type: 'tick' | 'update'): void =>
    readLauncher().widgets.forEach((widget) => sendEvent({ type, widget }));
  let isOverdue = false;
  function tick(): void {
    isOverdue = !readLiveState().isScreenOn;
    if (!isOverdue) sendAll('tick');
  }
  setEventHandler(handler);
  setInterval(tick, TICK_MS);
  onLiveStateChanged(() => isOverdue && tick());
  addEventListener('online', () => {
    awaitingNetwork.forEach((widget) => sendEvent({ type: 'network', widget }));
    awaitingNetwork.clear();
  });
  sendAll('update');
}
