import type { PlacedWidget } from '@/platform/widget-types';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { isIncomplete, redraw } from '../draw';
import { returnIfIdle } from '../place';
import { refreshWidget } from '../refresh';
import { hasLeftOutage } from './outage';
import { asLastReported, hasSize } from './placements';
import { isBackingOff, isDue, isOverdue, TICK_MINUTES } from './schedule';
import { acrossProcesses } from './sent-pictures';

const running = new Map<number, Promise<void>>();

/** After a night, the launcher's picture still looks fresh. A quick answer saves drawing it as old first. */
const OVERDUE_PATIENCE_MS = 1000;

/**
 * Refreshes the widget if it is due or lacks data, and otherwise draws it. Each other widget of its account
 * that would be due before this one is again comes along, so that they fall into step and share a socket.
 * `hasNetworkCome`: Android has announced the network that was awaited.
 */
export async function refreshOrRedraw(
  widget: PlacedWidget,
  placed: PlacedWidget[],
  hasNetworkCome: boolean = false,
): Promise<void> {
  const { widgetId } = widget;
  // A refresh that is under way is already the try on this network.
  const isFreshStart = (await hasLeftOutage(widget, hasNetworkCome)) && !running.has(widgetId);
  // A refresh that is under way may be for another size, so the question is asked after it.
  while (running.has(widgetId)) await running.get(widgetId);
  const config = widgetConfigs.get(widgetId);
  // The view that it returns to was not refreshed while another was shown.
  const hasReturned =
    !!config && returnIfIdle(widgetId) && config.refreshMinutes !== null && !isBackingOff(config);
  if (!config || !hasSize(asLastReported(widget)) || !(isFreshStart || hasReturned || isDue(config))) {
    const drawn = acrossProcesses(widgetId, () => redraw(widget));
    if (!config || isBackingOff(config) || !isIncomplete(widgetId)) return drawn;
  }
  if (isFreshStart) endBackOff(config.accountId);
  const withinMinutes = Math.max(0, (config.refreshMinutes ?? 0) - TICK_MINUTES);
  const companions = placed.flatMap((other) => {
    const own = widgetConfigs.get(other.widgetId);
    const isFree = other.widgetId !== widgetId && hasSize(other) && !running.has(other.widgetId);
    return isFree && own?.accountId === config.accountId && (isFreshStart || isDue(own, withinMinutes))
      ? start(own, other)
      : [];
  });
  await Promise.all([start(config, widget), ...companions]);
}

function endBackOff(accountId: string): void {
  for (const config of widgetConfigs.all())
    if (config.accountId === accountId) widgetConfigs.update(config.widgetId, { failures: undefined });
}

function start(config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  returnIfIdle(widget.widgetId);
  const refresh = refreshWidget(config, widget).finally(() => {
    clearTimeout(patience);
    running.delete(widget.widgetId);
  });
  const isOld = isOverdue(config, Date.parse(config.lastUpdated ?? ''), Date.now());
  const patience = isOld ? setTimeout(() => redraw(widget), OVERDUE_PATIENCE_MS) : undefined;
  running.set(widget.widgetId, refresh);
  return refresh;
}
