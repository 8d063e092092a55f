import type { WidgetEvent } from '@/platform/widget-types';
import type { Tap } from '@/scene/tap';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { redraw } from './draw';
import { refreshWidget } from './refresh';
import { forgetWidget } from './save-widget';
import { handleTap } from './taps/handle-tap';

/** Ticks are inexact, and one that comes a little early must not cost a whole interval. */
const SLACK_MS = 90_000;

/** All that Android asks of the app's widgets comes through here. */
export async function handleWidgetEvent(event: WidgetEvent): Promise<void> {
  const { widget } = event;
  if (event.type === 'deleted') return forgetWidget(widget.widgetId);
  const config = widgetConfigs.get(widget.widgetId);
  if (!config) return redraw(widget);
  if (event.type === 'click') return handleTap(event.data.tap as Tap, config, widget);
  if (event.type !== 'update' || !isDue(config)) redraw(widget);
  if (isDue(config)) await refreshWidget(config, widget, undefined, () => redraw(widget));
}

function isDue({ refreshMinutes, lastUpdated }: WidgetConfig): boolean {
  if (lastUpdated === null) return true;
  const age = Date.now() - Date.parse(lastUpdated);
  return refreshMinutes !== null && (age < 0 || age >= refreshMinutes * 60_000 - SLACK_MS);
}
