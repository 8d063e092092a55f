import { providerNames, type WidgetPicture } from '@/platform/widget-types';
import { validateTree } from '@/widget/tree/validate-tree';
import type { Fake } from './fake';

/** The Java side of react-native-android-widget. The library's JavaScript runs as it is. */
export const androidWidget: Fake = ({ device, lifetime }) => ({
  drawWidgetById(sent: WidgetPicture, widgetName: string, widgetId: number): void {
    const widget = device.widgets.get(widgetId);
    if (!lifetime.isAlive || !widget) return;
    try {
      // Only what JSON can hold reaches Java.
      const picture = JSON.parse(JSON.stringify(sent)) as WidgetPicture;
      if (widgetName !== providerNames[widget.surface]) {
        throw new Error(`Widget ${widgetId} does not belong to the provider ${widgetName}.`);
      }
      validateTree(picture.light);
      if (picture.dark) validateTree(picture.dark);
      device.drawings.push({ ...picture, widgetId, at: device.clock.now() });
    } catch (error) {
      device.faults.push(error as Error);
    }
  },
  getWidgetInfo: (widgetName: string) =>
    lifetime.call(() =>
      [...device.widgets.values()]
        .filter(({ surface }) => providerNames[surface] === widgetName)
        .map(({ widgetId, width, height }) => ({ widgetName, widgetId, width, height })),
    ),
  requestPinWidget: () => lifetime.call(() => false),
});
