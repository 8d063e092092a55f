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
  /** `data` is the `clickActionData` of the tap area. `tappedAt` is left out where no queue lies between. */
  | { type: 'click'; widget: PlacedWidget; data: Record<string, unknown>; tappedAt?: number };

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
