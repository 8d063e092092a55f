import type { ReactElement } from 'react';
import { originOf } from '@/home-assistant/address';
import { readSettings } from '@/storage/settings';
import { Button } from '../parts/Button';
import { Notice } from '../parts/Notice';
import { StateMark } from '../parts/StateMark';
import { SecondaryText } from '../parts/text';
import { changeSettings } from '../settings/change-settings';
import { useRecords, useTranslate } from '../use-records';
import type { ViewSummary } from './view-summary';

/** What the preview's one page cannot show about the view. */
export function ViewNotes({ onServer, hasMap }: ViewSummary): ReactElement {
  const t = useTranslate();
  const { mapEnabled, tileTemplate } = useRecords(readSettings);
  const host = originOf(tileTemplate)?.split('//')[1];
  return (
    <>
      <StateMark tone={onServer > 0 ? 'warning' : 'good'}>
        {onServer > 0 ? t('app.configure.onServer', { count: onServer }) : t('app.configure.allDrawn')}
      </StateMark>
      {hasMap && !mapEnabled && (
        <Notice tone="secondaryText" title={t('app.configure.map.title')}>
          <SecondaryText>{t('app.configure.map.text', { host })}</SecondaryText>
          <Button onPress={() => changeSettings({ mapEnabled: true })}>{t('app.configure.map.yes')}</Button>
        </Notice>
      )}
    </>
  );
}
