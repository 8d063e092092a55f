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
export function ViewNotes({ onServer, hasMap, fit }: ViewSummary): ReactElement {
  const t = useTranslate();
  const { mapEnabled, tileTemplate } = useRecords(readSettings);
  const host = originOf(tileTemplate)?.split('//')[1];
  return (
    <>
      {fit && fit.pages > 1 && (
        <Notice tone="warning" title={t('app.content.tooMuch')}>
          <SecondaryText>
            {fit.wouldFit ? t('app.content.wouldFit', { ...fit.wouldFit }) : t('app.content.neverFits')}
          </SecondaryText>
        </Notice>
      )}
      {onServer > 0 && (
        <StateMark tone="warning">{t('app.configure.onServer', { count: onServer })}</StateMark>
      )}
      {onServer === 0 && (fit?.pages ?? 1) === 1 && (
        <StateMark tone="good">{fit ? t('app.content.fits') : t('app.configure.allDrawn')}</StateMark>
      )}
      {hasMap && !mapEnabled && (
        <Notice tone="secondaryText" title={t('app.configure.map.title')}>
          <SecondaryText>{t('app.configure.map.text', { host })}</SecondaryText>
          <Button onPress={() => changeSettings({ mapEnabled: true })}>{t('app.configure.map.yes')}</Button>
        </Notice>
      )}
    </>
  );
}
