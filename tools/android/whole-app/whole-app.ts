import { version as nitroVersion } from 'react-native-nitro-modules/package.json';
import { expoModules, nitroModules, turboModules, type NativeState } from './native-modules';
import { Renderer, withDescendants, type NativeView } from './renderer';

type Callable = Record<string, (...values: unknown[]) => void>;

export interface Activity {
  views(): NativeView[];
  texts(): string[];
  /** Presses the topmost control with this text or label, as a screen reader does. */
  press(name: string): void;
  destroy(): void;
}

/** Android's side of the bundle: it installs the globals that native code does, and calls as that does. */
export class WholeApp {
  readonly state: NativeState = {
    initialUrl: null,
    widgets: [],
    pictures: new Map(),
    live: { service: 'off', isScreenOn: true, refusedAt: 0 },
    results: [],
    faults: [],
    onTaskFinished: new Map(),
  };
  private readonly renderer = new Renderer();
  private readonly callables = new Map<string, () => Callable>();
  private lastId = 1;

  constructor(private readonly global: { RN$stopSurface?: (rootTag: number) => void }) {
    Object.assign(global, {
      RN$Bridgeless: true,
      RN$registerCallableModule: (name: string, make: () => Callable) => this.callables.set(name, make),
      __nativeComponentRegistry__hasComponent: () => true,
      nativeFabricUIManager: this.renderer.binding,
      nativeModuleProxy: turboModules(this.state),
      NitroModulesProxy: nitroModules(nitroVersion),
      expo: expoModules(),
    });
  }

  startActivity(component: string, initialProps: object = {}): Activity {
    const rootTag = (this.lastId += 10);
    this.call('AppRegistry', 'runApplication', component, { rootTag, initialProps, fabric: true });
    const views = (): NativeView[] => this.renderer.views(rootTag);
    return {
      views,
      texts: () => textsOf(views()),
      destroy: () => this.global.RN$stopSurface?.(rootTag),
      press: (name) => {
        const control = views().findLast(
          (view) =>
            view.props.focusable &&
            (view.props.accessibilityLabel === name || textsOf(withDescendants(view)).includes(name)),
        );
        if (!control) throw new Error(`There is no control "${name}" among: ${textsOf(views()).join(', ')}`);
        this.renderer.send(control, 'topClick');
      },
    };
  }

  runTask(data: object): Promise<void> {
    const id = (this.lastId += 10);
    return new Promise((resolve) => {
      this.state.onTaskFinished.set(id, resolve);
      this.call('AppRegistry', 'startHeadlessTask', id, 'RNWidgetBackgroundTask', data);
    });
  }

  emit(event: 'hardwareBackPress' | 'url', details?: object): void {
    this.call('RCTDeviceEventEmitter', 'emit', event, details);
  }

  private call(module: string, method: string, ...values: unknown[]): void {
    const callable = this.callables.get(module)?.();
    if (!callable?.[method]) throw new Error(`The bundle has not registered ${module}.${method}.`);
    callable[method](...values);
  }
}

function textsOf(views: NativeView[]): string[] {
  return views.flatMap(({ name, props }) => (name === 'RCTRawText' ? String(props.text) : []));
}
