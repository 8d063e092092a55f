import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '../parts/Button';
import { FaultNotice } from '../parts/FaultNotice';
import { NotFoundScreen } from '../parts/NotFoundScreen';
import { Notice } from '../parts/Notice';
import { Screen } from '../parts/Screen';
import { Fact, SecondaryText } from '../parts/text';
import { useTranslate } from '../use-records';
import { destinationOf, type DashboardLink } from './destination';

/** Hands a tapped card's page to the browser. */
export function DashboardScreen({ onClose, ...link }: DashboardLink & { onClose: () => void }): ReactElement {
  const t = useTranslate();
  const destination = destinationOf(link);
  const { mutate: open, error } = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });
  const page = destination.kind === 'page' ? destination.url : undefined;
  useEffect(() => void (page && open(page)), [page, open]);

  if (destination.kind === 'none') return <NotFoundScreen onClose={onClose} />;
  const url = 'url' in destination ? destination.url : undefined;
  return (
    <Screen
      title={t('app.dashboard.title')}
      footer={
        <>
          {url && <Button onPress={() => open(url)}>{t('app.dashboard.open')}</Button>}
          <Button mode="contained" onPress={onClose}>
            {t('app.close')}
          </Button>
        </>
      }
    >
      <Notice tone="secondaryText" title={t(`app.dashboard.${destination.kind}.title`)}>
        <SecondaryText>{t(`app.dashboard.${destination.kind}.text`)}</SecondaryText>
        {url && <Fact>{url}</Fact>}
      </Notice>
      {error && <FaultNotice error={error} />}
    </Screen>
  );
}
