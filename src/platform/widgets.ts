import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { WidgetInfo } from 'react-native-android-widget';
// The library's index would evaluate all its components for every task.
import { getWidgetInfo } from 'react-native-android-widget/src/api/get-widget-info';
import { registerWidgetTaskHandler } from 'react-native-android-widget/src/api/register-widget-task-handler';
import { requestPinWidget as requestPin } from 'react-native-android-widget/src/api/request-pin-widget';
import { setTaskFontScale } from './device';
import { steadyTimeouts } from './steady-timers';
import { mendTypedArrays } from './typed-arrays';
import { providerNames, type PlacedWidget, type WidgetEvent, type WidgetPicture } from './widget-types';

interface NativeWidgets extends TurboModule {
  drawWidgetById(picture: WidgetPicture, widgetName: string, widgetId: number): void;
}

const EVENT_TYPES = {
  WIDGET_ADDED: 'added',
  WIDGET_UPDATE: 'update',
  // From the library's patch.
  WIDGET_TICK: 'tick',
  WIDGET_RESIZED: 'resized',
  WIDGET_DELETED: 'deleted',
  WIDGET_CLICK: 'click',
} as const;

/** The library's own functions take only JSX, so a finished tree goes straight to its native module. */
export function drawWidget({ surface, widgetId }: PlacedWidget, picture: WidgetPicture): void {
  const native = TurboModuleRegistry.getEnforcing<NativeWidgets>('AndroidWidget');
  native.drawWidgetById(picture, providerNames[surface], widgetId);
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
  let runningTasks = 0;
  steadyTimeouts(() => runningTasks > 0);
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, clickActionData: data = {} }) => {
    const type = EVENT_TYPES[widgetAction];
    const widget = placedWidget(widgetInfo);
    // From the library's patch.
    const { tappedAt, screenInfo } = widgetInfo as { tappedAt?: number; screenInfo: { fontScale?: number } };
    setTaskFontScale(screenInfo.fontScale);
    runningTasks++;
    try {
      await handler(type === 'click' ? { type, widget, data, tappedAt } : { type, widget });
    } finally {
      runningTasks--;
    }
  });
}

function placedWidget({ widgetId, widgetName, width, height }: WidgetInfo): PlacedWidget {
  return { widgetId, surface: widgetName === providerNames.cover ? 'cover' : 'home', width, height };
}
