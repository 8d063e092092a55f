import type { ReactElement } from 'react';
import { useTranslate } from '../use-records';
import { Button } from './Button';
import { Screen } from './Screen';
import { SecondaryText } from './text';

/** Where a link ends whose account, widget or page does not exist. */
export function NotFoundScreen({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <Screen title={t('app.notFound.title')} footer={<Button onPress={onClose}>{t('app.close')}</Button>}>
      <SecondaryText>{t('app.notFound.text')}</SecondaryText>
    </Screen>
  );
}
