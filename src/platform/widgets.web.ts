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
import type { PlacedWidget, WidgetEvent, WidgetPicture } from './widget-types';

const TICK_MS = 5 * MINUTE;

export function drawWidget({ widgetId }: PlacedWidget, picture: WidgetPicture): void {
  changeLauncher({ pictures: { ...readLauncher().pictures, [widgetId]: picture } });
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
  const tick = (): void => readLauncher().widgets.forEach((widget) => sendEvent({ type: 'update', widget }));
  setEventHandler(handler);
  setInterval(tick, TICK_MS);
  tick();
}
