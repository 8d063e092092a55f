import { androidWidget } from './android-widget';
import type { Fake } from './fake';

export const reactNative: Fake = (process) => {
  const { settings } = process.device;
  // React Native reads it as it starts, and again only when an activity comes to the front.
  const { fontScale } = settings;
  const NativeModules: Record<string, object> = { AndroidWidget: androidWidget(process) };
  return {
    Platform: { OS: 'android' },
    NativeModules,
    TurboModuleRegistry: { getEnforcing: (name: string) => NativeModules[name] },
    AppRegistry: {
      registerHeadlessTask: process.headlessTasks.set.bind(process.headlessTasks),
      registerComponent: (name: string) => process.components.add(name),
    },
    Appearance: { getColorScheme: () => (settings.dark ? 'dark' : 'light') },
    PixelRatio: { get: () => settings.density, getFontScale: () => fontScale },
    StyleSheet: { create: (styles: object) => styles },
  };
};
