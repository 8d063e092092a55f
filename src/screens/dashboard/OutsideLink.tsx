import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { originOf } from '@/home-assistant/address';
import { Button } from '../parts/Button';
import { FaultNotice } from '../parts/FaultNotice';
import { Notice } from '../parts/Notice';
import { Screen } from '../parts/Screen';
import { Fact, SecondaryText } from '../parts/text';
import { useTranslate } from '../use-records';

/** Hands a web page to the browser. Another app's link can act, so that takes a tap to open. */
export function OutsideLink({ url, onClose }: { url: string; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const kind = originOf(url) ? 'page' : 'app';
  const { mutate: open, error } = useMutation({ mutationFn: () => Linking.openURL(url) });
  useEffect(() => void (kind === 'page' && open()), [kind, open]);
  return (
    <Screen
      title={t('app.dashboard.title')}
      footer={
        <>
          <Button onPress={() => open()}>{t('app.open')}</Button>
          <Button mode="contained" onPress={onClose}>
            {t('app.close')}
          </Button>
        </>
      }
    >
      <Notice tone="secondaryText" title={t(`app.dashboard.${kind}.title`)}>
        <SecondaryText>{t(`app.dashboard.${kind}.text`)}</SecondaryText>
        <Fact>{url}</Fact>
      </Notice>
      {error && <FaultNotice error={error} />}
    </Screen>
  );
}
