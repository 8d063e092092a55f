import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { goBack } from '@/screens/navigation';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsScreen
      onWidgets={() => router.push('/widgets')}
      onLicences={() => router.push('/settings/licences')}
      onDiagnostics={() => router.push('/settings/diagnostics')}
      onClose={goBack}
    />
  );
}
