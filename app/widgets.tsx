import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { goBack } from '@/screens/navigation';
import { WidgetListScreen } from '@/screens/widgets/WidgetListScreen';

export default function WidgetsRoute(): ReactElement {
  return (
    <WidgetListScreen
      onEdit={(widgetId) => router.push(`/configure/${widgetId}`)}
      onEditAccount={(accountId) => router.push(`/account/${accountId}`)}
      onClose={goBack}
    />
  );
}
