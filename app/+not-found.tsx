import type { ReactElement } from 'react';
import { goBack } from '@/screens/navigation';
import { NotFoundScreen } from '@/screens/parts/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen onClose={goBack} />;
}
