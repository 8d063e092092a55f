import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { goBack } from '@/screens/navigation';

export default function DashboardRoute(): ReactElement {
  const { widgetId, view, entity, link } = useLocalSearchParams<Record<string, string>>();
  return (
    <DashboardScreen widgetId={Number(widgetId)} view={view} entity={entity} link={link} onClose={goBack} />
  );
}
