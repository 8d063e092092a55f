import { useEffect, useMemo, useReducer } from 'react';
import type { WidgetPicture } from '@/platform/widget-types';
import type { Size } from '@/scene/nodes';
import { readSettings } from '@/storage/settings';
import type { WidgetConfig } from '@/storage/widget-configs';
import { pictureOf } from '@/widget/picture';
import { refresh } from '@/widget/refresh';
import { useRecords } from '../use-records';
import { summaryOf, type ViewSummary } from './view-summary';

/** No launcher gives this id, so a preview neither shows nor changes where the real widget is turned to. */
const PREVIEW_ID = -1;

/** The picture from storage at once, and again as the server answers. */
export function usePreview(
  config: WidgetConfig,
  { width, height }: Size,
): WidgetPicture & { summary?: ViewSummary } {
  const [answers, countAnswer] = useReducer((count: number) => count + 1, 0);
  const { mapEnabled } = useRecords(readSettings);
  const json = JSON.stringify({ ...config, widgetId: PREVIEW_ID, refreshMinutes: null, live: false });
  const previewed = useMemo(() => JSON.parse(json) as WidgetConfig, [json]);
  useEffect(() => {
    void refresh({ config: previewed, size: { width, height }, view: undefined, draw: countAnswer });
  }, [previewed, width, height, mapEnabled]);
  return useMemo(
    () => ({ ...pictureOf(previewed, { width, height }), summary: summaryOf(previewed, { width, height }) }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- each answer changes the storage that is drawn from
    [previewed, width, height, answers],
  );
}
