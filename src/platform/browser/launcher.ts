import * as v from '@/libraries/valibot';
import { openStore } from '../key-value';
import type { PlacedWidget, Surface, WidgetEvent, WidgetPicture } from '../widget-types';

export type Size = Pick<PlacedWidget, 'width' | 'height'>;

/** What Android's launcher would hold. Only the placed widgets outlive the page. */
export interface Launcher {
  widgets: PlacedWidget[];
  /** An id is never given twice. */
  lastId: number;
  pictures: Record<number, WidgetPicture>;
  /** The widget whose configuration screen is open. A new one is removed again if that is cancelled. */
  configuring?: { widget: PlacedWidget; isNew: boolean };
}

const storedSchema = v.object({
  widgets: v.array(
    v.object({
      widgetId: v.number(),
      surface: v.picklist(['home', 'cover']),
      width: v.number(),
      height: v.number(),
    }),
  ),
  lastId: v.number(),
});

const store = openStore('launcher');
const listeners = new Set<() => void>();
let launcher: Launcher = { ...readStored(), pictures: {} };
let handler: ((event: WidgetEvent) => Promise<void>) | undefined;

function readStored(): v.InferOutput<typeof storedSchema> {
  try {
    return v.parse(storedSchema, JSON.parse(store.getString('placed') ?? ''));
  } catch {
    return { widgets: [], lastId: 0 };
  }
}

export function readLauncher(): Launcher {
  return launcher;
}

export function onLauncherChanged(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function changeLauncher(change: Partial<Launcher>): void {
  launcher = { ...launcher, ...change };
  if (change.widgets) store.set('placed', JSON.stringify(v.parse(storedSchema, launcher)));
  listeners.forEach((listener) => listener());
}

export function setEventHandler(handle: (event: WidgetEvent) => Promise<void>): void {
  handler = handle;
}

export function sendEvent(event: WidgetEvent): void {
  void handler?.(event);
}

export function placeWidget(size: Size, surface: Surface = 'home'): PlacedWidget {
  const widget: PlacedWidget = { widgetId: launcher.lastId + 1, surface, ...size };
  changeLauncher({ widgets: [...launcher.widgets, widget], lastId: widget.widgetId });
  sendEvent({ type: 'added', widget });
  return widget;
}

export function resizeWidget(placed: PlacedWidget, size: Size): void {
  const widget = { ...placed, ...size };
  changeLauncher({
    widgets: launcher.widgets.map((each) => (each.widgetId === widget.widgetId ? widget : each)),
  });
  sendEvent({ type: 'resized', widget });
}

export function removeWidget(widget: PlacedWidget): void {
  changeLauncher({ widgets: launcher.widgets.filter(({ widgetId }) => widgetId !== widget.widgetId) });
  sendEvent({ type: 'deleted', widget });
}

export function startConfiguring(widget: PlacedWidget, isNew: boolean = false): void {
  changeLauncher({ configuring: { widget, isNew } });
}

export function finishConfiguring(result: 'ok' | 'cancel'): void {
  if (result === 'cancel' && launcher.configuring?.isNew) removeWidget(launcher.configuring.widget);
  changeLauncher({ configuring: undefined });
}
