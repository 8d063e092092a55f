import type { LiveState, WidgetPicture } from '@/platform/widget-types';

/** What the native side holds, and what it has been asked to do. */
export interface NativeState {
  initialUrl: string | null;
  widgets: { widgetName: string; widgetId: number; width: number; height: number }[];
  pictures: Map<number, WidgetPicture>;
  live: LiveState;
  /** `ok` and `cancel` from the set-up screen, and `exit` for a back gesture that JavaScript left to Android. */
  results: string[];
  /** Each would end the app, or be logged as an error. */
  faults: string[];
  onTaskFinished: Map<number, () => void>;
}

const nothing = (): void => undefined;
const later = async (): Promise<void> => undefined;
const ignoring = (...names: string[]): object => Object.fromEntries(names.map((name) => [name, nothing]));
const constants = (values: object): object => ({ getConstants: () => values });
/** Takes any call, and does nothing. */
const idle = new Proxy({}, { get: () => nothing });
const emitter = ignoring('addListener', 'removeListeners');

const SCREEN = { width: 360, height: 640, scale: 3, fontScale: 1 };

/** The TurboModules that the app reaches. Asking for any other fails, as it would if that were not linked. */
export function turboModules(state: NativeState): Record<string, object> {
  return {
    AccessibilityInfo: ignoring('isReduceMotionEnabled', 'isTouchExplorationEnabled'),
    AndroidWidget: {
      getWidgetInfo: async (name: string) => state.widgets.filter(({ widgetName }) => widgetName === name),
      drawWidgetById: async (picture: WidgetPicture, _name: string, id: number) =>
        !!state.pictures.set(id, picture),
      ...ignoring('requestTask', 'setLiveWanted'),
      getLiveState: () => state.live,
      createPreview: async () => ({ base64Image: '' }),
      finishWidgetConfiguration: (_id: number, result: string) => state.results.push(result),
    },
    Appearance: { ...emitter, getColorScheme: () => 'light' },
    AppState: { ...emitter, ...constants({ initialAppState: 'active' }), getCurrentAppState: nothing },
    DeviceEventManager: { invokeDefaultBackPressHandler: () => state.results.push('exit') },
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    ExceptionsManager: { reportException: ({ message }: Error) => state.faults.push(message) },
    HeadlessJsTaskSupport: { notifyTaskFinished: (id: number) => state.onTaskFinished.get(id)?.() },
    ImageLoader: {},
    IntentAndroid: { getInitialURL: async () => state.initialUrl },
    NativeAnimatedModule: idle,
    NativeDOMCxx: idle,
    // An answer of undefined leaves each flag at its default.
    NativeReactNativeFeatureFlagsCxx: idle,
    RNCWebViewModule: idle,
    NativeMicrotasksCxx: { queueMicrotask: (task: () => void) => Promise.resolve().then(task) },
    PlatformConstants: constants({ Version: 36, reactNativeVersion: { major: 0, minor: 86, patch: 0 } }),
    SoundManager: idle,
    SourceCode: constants({ scriptURL: 'assets://index.android.bundle' }),
    StatusBarManager: {
      ...constants({ HEIGHT: 24 }),
      ...ignoring('setStyle', 'setHidden', 'setColor', 'setTranslucent'),
    },
  };
}

/** The `expo` global. */
export function expoModules(): object {
  class Emitter {
    addListener(): object {
      return { remove: nothing };
    }
  }
  const secrets = new Map<string, string>();
  let ids = 0;
  const modules = {
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoCrypto: { randomUUID: () => `id-${++ids}` },
    ExpoCryptoAES: { EncryptionKey: Emitter, SealedData: Emitter },
    ExpoClipboard: {},
    ExpoLinking: { getLinkingURL: () => null },
    ExponentConstants: { executionEnvironment: 'bare', manifest: { scheme: 'hawidget' } },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ type: 'NONE' }) },
    NetworkGuard: { isVpnActive: async () => false, clearWebData: later },
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: later },
    ExpoLocalization: {
      getLocales: () => [{ languageTag: 'en-US' }],
      getCalendars: () => [{ uses24hourClock: true, timeZone: 'UTC' }],
    },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key: string) => secrets.get(key) ?? null,
      setValueWithKeyAsync: async (value: string, key: string) => void secrets.set(key, value),
    },
    SteadyTimer: { wait: () => new Promise(nothing) },
  };
  for (const module of Object.values(modules)) Object.setPrototypeOf(module, Emitter.prototype);
  return { modules, EventEmitter: Emitter, NativeModule: Emitter, SharedObject: Emitter, SharedRef: Emitter };
}

/** The `NitroModulesProxy` global, through which MMKV is reached. */
export function nitroModules(version: string): object {
  function createMMKV(): object {
    const values = new Map<string, string>();
    return {
      getString: (key: string) => values.get(key),
      getAllKeys: () => [...values.keys()],
      set: (key: string, value: string) => values.set(key, value),
      remove: (key: string) => values.delete(key),
    };
  }
  return {
    version,
    createHybridObject: () => ({ createMMKV, ...ignoring('initializeMMKV', 'getBaseDirectory') }),
  };
}
