import type { WidgetInfo } from 'react-native-android-widget';
// The library's index would evaluate all its components for every task.
import { getWidgetInfo } from 'react-native-android-widget/src/api/get-widget-info';
import { registerWidgetTaskHandler } from 'react-native-android-widget/src/api/register-widget-task-handler';
import { requestPinWidget as requestPin } from 'react-native-android-widget/src/api/request-pin-widget';
import { nativeWidgets } from './native-widgets';
import { steadyTimeouts } from './steady-timers';
import { holdTasksFor, runTask, type TaskData } from './task';
import { mendTypedArrays } from './typed-arrays';
import {
  providerNames,
  type PlacedWidget,
  type TaskCause,
  type WidgetEvent,
  type WidgetPicture,
} from './widget-types';

const EVENT_TYPES = {
  WIDGET_ADDED: 'added',
  WIDGET_UPDATE: 'update',
  WIDGET_RESIZED: 'resized',
  WIDGET_DELETED: 'deleted',
  WIDGET_CLICK: 'click',
  // From the library's patch.
  WIDGET_TICK: 'tick',
  WIDGET_SAVED: 'saved',
  WIDGET_NETWORK: 'network',
} as const;

const REQUESTS = {
  saved: ['WIDGET_SAVED', 'NOT_REQUIRED'],
  connected: ['WIDGET_NETWORK', 'CONNECTED'],
  unmetered: ['WIDGET_NETWORK', 'UNMETERED'],
} as const;

/**
 * Resolves once the launcher has this picture or a newer one, or with false if Android failed to draw it.
 * The library's own functions take only JSX, so a finished tree goes straight to its native module.
 */
export function drawWidget({ surface, widgetId }: PlacedWidget, picture: WidgetPicture): Promise<boolean> {
  const drawn = nativeWidgets().drawWidgetById(picture, providerNames[surface], widgetId);
  holdTasksFor(drawn);
  return drawn;
}

/** The request outlives the process. One for a network is dropped while its like waits or runs. */
export function requestTask({ surface, widgetId }: PlacedWidget, cause: TaskCause): void {
  const [action, network] = REQUESTS[cause];
  nativeWidgets().requestTask(providerNames[surface], widgetId, action, network);
}

export async function listPlacedWidgets(): Promise<PlacedWidget[]> {
  const byProvider = await Promise.all(Object.values(providerNames).map((name) => getWidgetInfo(name)));
  return byProvider.flat().map(placedWidget);
}

/** Asks the launcher to offer a new home-screen widget. False if it cannot. */
export function requestPinWidget(): Promise<boolean> {
  return requestPin({ widgetName: providerNames.home });
}

/** Call it once, from the entry file. Android keeps the process's timers running until the handler ends. */
export function onWidgetEvent(handler: (event: WidgetEvent) => Promise<void>): void {
  mendTypedArrays();
  steadyTimeouts();
  registerWidgetTaskHandler(({ widgetAction, widgetInfo, clickActionData: data = {} }) => {
    const type = EVENT_TYPES[widgetAction];
    const widget = placedWidget(widgetInfo);
    const task = widgetInfo as TaskData & { tappedAt?: number };
    const { tappedAt } = task;
    return runTask(task, () =>
      handler(type === 'click' ? { type, widget, data, tappedAt } : { type, widget }),
    );
  });
}

function placedWidget({ widgetId, widgetName, width, height }: WidgetInfo): PlacedWidget {
  return { widgetId, surface: widgetName === providerNames.cover ? 'cover' : 'home', width, height };
}
