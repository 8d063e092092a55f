import type { PlacedWidget } from '@/platform/widget-types';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { refreshPlaced } from '../refresh-placed';
import { asLastReported, hasSize } from './placements';
import { isDue } from './schedule';

const running = new Map<number, Promise<void>>();

/**
 * Refreshes the widget if it is due, and with it every other due widget of its account, since Android
 * may start their tasks one after another and each would then open a connection of its own.
 * Says whether it did, in which case the widget has been drawn.
 */
export async function refreshIfDue(widget: PlacedWidget, placed: PlacedWidget[]): Promise<boolean> {
  // A refresh that is under way may be for another size, so the question is asked after it.
  while (running.has(widget.widgetId)) await running.get(widget.widgetId);
  const config = dueConfig(asLastReported(widget));
  if (!config) return false;
  const companions = placed.flatMap((other) => {
    const isCompanion = other.widgetId !== widget.widgetId && !running.has(other.widgetId);
    const due = isCompanion && dueConfig(other, config.accountId);
    return due ? [start(due, other)] : [];
  });
  await Promise.all([start(config, widget), ...companions]);
  return true;
}

function dueConfig(widget: PlacedWidget, accountId?: string): WidgetConfig | undefined {
  const config = widgetConfigs.get(widget.widgetId);
  if (!config || !hasSize(widget) || (accountId ?? config.accountId) !== config.accountId) return undefined;
  return isDue(config, widget) ? config : undefined;
}

function start(config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  const refresh = refreshPlaced(config, widget).finally(() => running.delete(widget.widgetId));
  running.set(widget.widgetId, refresh);
  return refresh;
}
