import { useQuery } from '@tanstack/react-query';
import { listPlacedWidgets } from '@/platform/widgets';
import { widgetConfigs } from '@/storage/widget-configs';
import { useLiveState } from '../use-live-state';
import { useRecords } from '../use-records';
import { widgetEntries, type WidgetEntry } from './widget-entries';

/** `entries` is undefined until the launcher has answered. */
export function useWidgetEntries(): { entries?: WidgetEntry[]; error: Error | null; retry(): void } {
  // Asked again for each new config, which an older answer would make look stale.
  const configured = useRecords(widgetConfigs.all).map(({ widgetId }) => widgetId);
  const { data, error, refetch } = useQuery({
    queryKey: ['placed', 'with', configured],
    queryFn: listPlacedWidgets,
    refetchOnWindowFocus: true,
  });
  const live = useLiveState();
  return { entries: data && widgetEntries(data, live), error, retry: () => void refetch() };
}
