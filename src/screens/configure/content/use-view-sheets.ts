import { useEffect, useMemo, useReducer } from 'react';
import { useIsDark } from '@/platform/color-scheme';
import { isPicture } from '@/snapshot/needs';
import { newWidgetConfig, type WidgetConfig } from '@/storage/widget-configs';
import { needsOfPage } from '@/widget/picture';
import { refresh } from '@/widget/refresh';
import { viewSheets, type ViewSheets } from '@/widget/view-sheets';

/** No launcher gives this id, and the preview has another. */
const PICKER_ID = -2;
const SHEET_HEIGHT = 640;

/** The sheets of a view, from storage at once and again as the server answers. `page` is the one in sight. */
export function useViewSheets(
  { accountId, dashboardPath }: WidgetConfig,
  viewPath: string,
  width: number,
  page: number,
): ViewSheets | undefined {
  const [answers, countAnswer] = useReducer((count: number) => count + 1, 0);
  const mode = useIsDark() ? 'dark' : 'light';
  const subject = useMemo(() => {
    const appearance = { showTabs: false, showBadges: false };
    const config = newWidgetConfig({ widgetId: PICKER_ID, accountId, dashboardPath, viewPath, appearance });
    return { config, size: { width, height: SHEET_HEIGHT }, view: undefined };
  }, [accountId, dashboardPath, viewPath, width]);
  useEffect(() => void refresh({ ...subject, draw: countAnswer }), [subject]);
  // A refresh brings the pictures of one page only.
  useEffect(() => {
    if (page > 1 && needsOfPage({ ...subject, page }).resources.some(isPicture))
      void refresh({ ...subject, page, draw: countAnswer });
  }, [subject, page]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- each answer changes the storage that is drawn from
  return useMemo(() => viewSheets(subject.config, subject.size, mode), [subject, mode, answers]);
}
