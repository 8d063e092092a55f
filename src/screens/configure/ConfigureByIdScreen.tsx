import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { listPlacedWidgets } from '@/platform/widgets';
import { Loading } from '../parts/Loading';
import { NotFoundScreen } from '../parts/NotFoundScreen';
import { Screen } from '../parts/Screen';
import { useTranslate } from '../use-records';
import { ConfigureScreen } from './ConfigureScreen';

/** Anyone can send a link, so only a widget that the launcher reports can be set up by one. */
export function ConfigureByIdScreen({
  widgetId,
  onClose,
}: {
  widgetId: number;
  onClose: () => void;
}): ReactElement {
  const t = useTranslate();
  const placed = useQuery({ queryKey: ['placed', widgetId], queryFn: listPlacedWidgets });
  const widget = placed.data?.find((each) => each.widgetId === widgetId);
  if (placed.isPending)
    return (
      <Screen title={t('app.configure.title')} onBack={onClose}>
        <Loading />
      </Screen>
    );
  if (!widget) return <NotFoundScreen onClose={onClose} />;
  return <ConfigureScreen key={widgetId} widget={widget} onSaved={onClose} onCancel={onClose} />;
}
