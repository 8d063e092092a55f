import { readLiveState } from '@/platform/live-service';
import type { PlacedWidget, WidgetEvent } from '@/platform/widget-types';
import { widgetConfigs } from '@/storage/widget-configs';
import { forgetPicture, redraw, showFault } from './draw';
import { awaitNetwork, forgetOutage } from './life/outage';
import { asLastReported, notePlacement, readPlacements } from './life/placements';
import { refreshOrRedraw } from './life/refresh-due';
import { sweepIfDue } from './life/sweep-cache';
import { attend } from './live/follow-live';
import { forgetWidget, refreshSaved } from './save-widget';
import { handleTap } from './taps/handle-tap';

/** Android stops a task's timers after 30 seconds. */
const TASK_LIMIT_MS = 25_000;

/** All that Android asks of the app's widgets comes through here. It never throws, and ends in time. */
export async function handleWidgetEvent(event: WidgetEvent): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeIsUp = new Promise<void>((resolve) => {
    timer = setTimeout(() => {
      redraw(event.widget);
      resolve();
    }, TASK_LIMIT_MS);
  });
  const work = respond(event).catch((error: unknown) => showFault(asLastReported(event.widget), error));
  await Promise.race([work, timeIsUp]);
  clearTimeout(timer);
}

async function respond(event: WidgetEvent): Promise<void> {
  const { widget } = event;
  if (event.type === 'deleted') return forgetWidget(widget.widgetId);
  if (event.type === 'click') await respondToTap(event.data, widget, event.tappedAt);
  else {
    const placed = await readPlacements();
    // A task can outlive its widget in Android's queue.
    if (!placed.some(({ widgetId }) => widgetId === widget.widgetId)) return;
    // Nobody is looking, so the next tick does the fetching.
    if (event.type === 'network' && !readLiveState().isScreenOn) return forgetOutage(widget);
    await bringUpToDate(event, placed);
  }
  await awaitNetwork(widget);
}

async function bringUpToDate({ type, widget }: WidgetEvent, placed: PlacedWidget[]): Promise<void> {
  if (type === 'saved') return refreshSaved(widget);
  if (type !== 'tick' && type !== 'network') {
    forgetPicture(widget.widgetId);
    redraw(widget);
  }
  // Stores update apps at night. The tick that is overdue by morning fetches.
  if (type === 'update' && !readLiveState().isScreenOn) return;
  await refreshOrRedraw(widget, placed, type === 'network');
  if (type === 'tick') await sweepIfDue(widget.widgetId);
}

async function respondToTap(
  data: Record<string, unknown>,
  widget: PlacedWidget,
  tappedAt: number = Date.now(),
): Promise<void> {
  notePlacement(widget);
  attend();
  const config = widgetConfigs.get(widget.widgetId);
  return config ? handleTap(data, config, widget, tappedAt) : redraw(widget);
}
