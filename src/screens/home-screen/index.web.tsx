import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconAction } from '../parts/IconAction';
import { useTranslate } from '../use-records';

export { HomeScreen } from './HomeScreen';

export function HomeScreenAction(): ReactElement | null {
  const t = useTranslate();
  return (
    <IconAction
      icon="cellphone"
      label={t('app.home.title')}
      onPress={() => router.dismissTo('/home-screen')}
    />
  );
}
