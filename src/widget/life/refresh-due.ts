import type { PlacedWidget } from '@/platform/widget-types';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { isIncomplete, redraw } from '../draw';
import { returnIfIdle } from '../place';
import { refreshWidget } from '../refresh';
import { asLastReported, hasSize } from './placements';
import { isBackingOff, isDue } from './schedule';

const running = new Map<number, Promise<void>>();

/** Ticks come about this often. */
const TICK_MINUTES = 5;

/**
 * Refreshes the widget if it is due or lacks data, and otherwise draws it. Each other widget of its account
 * that would be due before this one is again comes along, so that they fall into step and share a socket.
 */
export async function refreshOrRedraw(widget: PlacedWidget, placed: PlacedWidget[]): Promise<void> {
  // A refresh that is under way may be for another size, so the question is asked after it.
  while (running.has(widget.widgetId)) await running.get(widget.widgetId);
  const config = widgetConfigs.get(widget.widgetId);
  // The view that it returns to was not refreshed while another was shown.
  const hasReturned =
    !!config && returnIfIdle(widget.widgetId) && config.refreshMinutes !== null && !isBackingOff(config);
  if (!config || !hasSize(asLastReported(widget)) || !(hasReturned || isDue(config))) {
    redraw(widget);
    if (!config || isBackingOff(config) || !isIncomplete(widget.widgetId)) return;
  }
  const withinMinutes = Math.max(0, (config.refreshMinutes ?? 0) - TICK_MINUTES);
  const companions = placed.flatMap((other) => {
    const own = widgetConfigs.get(other.widgetId);
    const isFree = other.widgetId !== widget.widgetId && hasSize(other) && !running.has(other.widgetId);
    return isFree && own?.accountId === config.accountId && isDue(own, withinMinutes)
      ? start(own, other)
      : [];
  });
  await Promise.all([start(config, widget), ...companions]);
}

function start(config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  returnIfIdle(widget.widgetId);
  const refresh = refreshWidget(config, widget).finally(() => running.delete(widget.widgetId));
  running.set(widget.widgetId, refresh);
  return refresh;
}
