import { widgetConfigs } from '@/storage/widget-configs';
import { readPlacements } from '../life/placements';
import { refreshPlaced } from '../refresh-placed';

/** Refreshes those of the widgets that are on the launcher. */
export async function refreshEach(widgetIds: number[]): Promise<void> {
  if (widgetIds.length === 0) return;
  const refreshes = (await readPlacements()).map((widget) => {
    const config = widgetIds.includes(widget.widgetId) && widgetConfigs.get(widget.widgetId);
    return config && refreshPlaced(config, widget);
  });
  await Promise.all(refreshes);
}
