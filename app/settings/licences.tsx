import type { ReactElement } from 'react';
import { goBack } from '@/screens/navigation';
import { LicencesScreen } from '@/screens/settings/LicencesScreen';

export default function LicencesRoute(): ReactElement {
  return <LicencesScreen onClose={goBack} />;
}
