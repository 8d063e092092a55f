export type Surface = 'home' | 'cover';

/** The names of the two Android providers. */
export const providerNames = { home: 'Dashboard', cover: 'DashboardCover' } as const;

/** A widget as the launcher reports it. Its size is in dp, and 0 until the launcher has told it. */
export interface PlacedWidget {
  widgetId: number;
  surface: Surface;
  width: number;
  height: number;
}

export type WidgetEvent =
  /** `tick` is the app's own alarm. `update` is Android asking for a picture, which it may have lost. */
  | { type: 'added' | 'tick' | 'update' | 'resized' | 'deleted'; widget: PlacedWidget }
  /** Asked for with `requestTask`. The size is from then, and so may be old. */
  | { type: 'saved' | 'network'; widget: PlacedWidget }
  /** `data` is the `clickActionData` of the tap area. `tappedAt` is left out where no queue lies between. */
  | { type: 'click'; widget: PlacedWidget; data: Record<string, unknown>; tappedAt?: number };

/** When a task that is asked for runs: at once, or as soon as there is such a network. */
export type TaskCause = 'saved' | 'connected' | 'unmetered';

export interface LiveState {
  /** `off` also while it starts. `refused`: it is wanted, but Android did not let it start, or ended it. */
  service: 'off' | 'running' | 'refused';
  isScreenOn: boolean;
  /** When Android last began to refuse, or 0. It stays for as long as the service is wanted. */
  refusedAt: number;
}

/** The JSON that react-native-android-widget hands to its Java. */
export interface WidgetTree {
  type: 'FrameLayoutWidget' | 'LinearLayoutWidget' | 'TextWidget' | 'SvgWidget' | 'ImageWidget';
  props: Record<string, unknown>;
  children?: WidgetTree[];
}

/** The launcher shows `dark`, if there is one, while the system is dark. Tap areas come from `light`. */
export interface WidgetPicture {
  light: WidgetTree;
  dark: WidgetTree | null;
}
