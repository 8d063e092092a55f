import type { ReactElement } from 'react';
import { goBack } from '@/screens/navigation';
import { DiagnosticsScreen } from '@/screens/settings/DiagnosticsScreen';

export default function DiagnosticsRoute(): ReactElement {
  return <DiagnosticsScreen onClose={goBack} />;
}
