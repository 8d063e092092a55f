import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfigureByIdScreen } from '@/screens/configure/ConfigureByIdScreen';
import { goBack } from '@/screens/navigation';

export default function ConfigureRoute(): ReactElement {
  const { widgetId } = useLocalSearchParams();
  return <ConfigureByIdScreen widgetId={Number(widgetId)} onClose={goBack} />;
}
