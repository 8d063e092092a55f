import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { LiveState, WidgetPicture } from './widget-types';

interface NativeWidgets extends TurboModule {
  drawWidgetById(picture: WidgetPicture, widgetName: string, widgetId: number): Promise<boolean>;
  requestTask(widgetName: string, widgetId: number, action: string, network: string): void;
  setLiveWanted(isWanted: boolean): void;
  getLiveState(): LiveState;
}

/** The Java side of react-native-android-widget, as the patch leaves it. */
export function nativeWidgets(): NativeWidgets {
  return TurboModuleRegistry.getEnforcing<NativeWidgets>('AndroidWidget');
}
