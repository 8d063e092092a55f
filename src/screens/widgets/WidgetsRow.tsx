import type { ReactElement } from 'react';
import { Row, RowText } from '../parts/Row';
import { StateMark } from '../parts/StateMark';
import { useTranslate } from '../use-records';
import { useWidgetEntries } from './use-widget-entries';

/** Leads to the Widget list, and says whether there is a reason to go. */
export function WidgetsRow({ onPress }: { onPress: () => void }): ReactElement {
  const t = useTranslate();
  const { entries } = useWidgetEntries();
  const count = entries?.filter(({ state }) => state !== 'working' && state !== 'removed').length ?? 0;
  return (
    <Row icon="view-dashboard-outline" onPress={onPress}>
      <RowText
        title={t('app.widgets.manage')}
        hint={entries && t('app.widgets.count', { count: entries.length })}
      />
      {count > 0 && <StateMark tone="warning">{t('app.widgets.attention', { count })}</StateMark>}
    </Row>
  );
}
