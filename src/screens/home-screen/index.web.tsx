import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HeaderAction } from '../parts/Screen';
import { useTranslate } from '../use-records';

export { HomeScreen } from './HomeScreen';

export function HomeScreenAction(): ReactElement | null {
  const t = useTranslate();
  return (
    <HeaderAction
      icon="cellphone"
      label={t('app.home.title')}
      onPress={() => router.dismissTo('/home-screen')}
    />
  );
}
