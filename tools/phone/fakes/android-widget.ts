import { providerNames, type LiveState, type WidgetPicture } from '@/platform/widget-types';
import { validateTree } from '@/widget/tree/validate-tree';
import type { Fake } from './fake';

/** The Java side of react-native-android-widget. The library's JavaScript runs as it is. */
export const androidWidget: Fake = ({ device, lifetime, handler }) => {
  const waiting = new Map<number, WidgetPicture>();
  let drawingThread = Promise.resolve(true);

  function show(widgetId: number, picture: WidgetPicture): boolean {
    if (device.widgets.has(widgetId)) device.drawings.push({ ...picture, widgetId, at: device.clock.now() });
    return true;
  }

  /** One picture at a time, and of those that wait for a widget only the newest. */
  function showInTurn(widgetId: number, picture: WidgetPicture): Promise<boolean> {
    waiting.set(widgetId, picture);
    return (drawingThread = drawingThread.then(async () => {
      const newest = waiting.get(widgetId);
      if (!waiting.delete(widgetId) || !newest) return true;
      await new Promise<void>((resolve) => handler.start(resolve, device.settings.drawMs));
      return show(widgetId, newest);
    }));
  }

  return {
    async drawWidgetById(sent: WidgetPicture, widgetName: string, widgetId: number): Promise<boolean> {
      const widget = device.widgets.get(widgetId);
      if (!lifetime.isAlive || !widget) return false;
      try {
        // Only what JSON can hold reaches Java.
        const picture = JSON.parse(JSON.stringify(sent)) as WidgetPicture;
        if (widgetName !== providerNames[widget.surface]) {
          throw new Error(`Widget ${widgetId} does not belong to the provider ${widgetName}.`);
        }
        validateTree(picture.light);
        if (picture.dark) validateTree(picture.dark);
        return device.settings.drawMs > 0 ? showInTurn(widgetId, picture) : show(widgetId, picture);
      } catch (error) {
        device.faults.push(error as Error);
        return false;
      }
    },
    requestTask(_widgetName: string, widgetId: number, action: string, network: string): void {
      const widget = device.widgets.get(widgetId);
      if (lifetime.isAlive && widget) device.enqueue({ widget, action, network });
    },
    setLiveWanted(isWanted: boolean): void {
      if (lifetime.isAlive) device.service.want(isWanted, device.isAppOpen);
    },
    getLiveState: (): LiveState => ({
      service: device.service.state,
      isScreenOn: device.screen === 'on',
      refusedAt: device.service.refusedAt,
    }),
    getWidgetInfo: (widgetName: string) =>
      lifetime.call(() =>
        [...device.widgets.values()]
          .filter(({ surface }) => providerNames[surface] === widgetName)
          .map(({ widgetId, width, height }) => ({ widgetName, widgetId, width, height })),
      ),
    requestPinWidget: () => lifetime.call(() => false),
  };
};
