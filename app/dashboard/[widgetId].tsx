import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { goBack } from '@/screens/navigation';

export default function DashboardRoute(): ReactElement {
  const { widgetId, view, entity, link } = useLocalSearchParams<Record<string, string>>();
  const target = { widgetId: Number(widgetId), view, entity, link };
  // A tap on another card can arrive while this screen is open.
  return <DashboardScreen key={JSON.stringify(target)} {...target} onClose={goBack} />;
}
