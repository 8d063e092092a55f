import { widgetConfigs } from '@/storage/widget-configs';
import { redraw } from '@/widget/draw';
import { hasSize, readPlacements } from '@/widget/life/placements';
import { refreshWidget } from '@/widget/refresh';

/** Draws every widget, or those of one account, from storage at once, and again as its server answers. */
export async function updateWidgets(accountId?: string): Promise<void> {
  const updates = (await readPlacements()).filter(hasSize).map(async (widget) => {
    const config = widgetConfigs.get(widget.widgetId);
    if (accountId !== undefined && config?.accountId !== accountId) return;
    redraw(widget);
    if (config) await refreshWidget(config, widget);
  });
  await Promise.all(updates);
}
