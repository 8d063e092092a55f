import type { ReactElement } from 'react';
import { AccountEditScreen } from '@/screens/account-edit/AccountEditScreen';
import { goBack } from '@/screens/navigation';

export default function NewAccountRoute(): ReactElement {
  return <AccountEditScreen onClose={goBack} />;
}
