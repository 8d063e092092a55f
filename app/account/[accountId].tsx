import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountEditScreen } from '@/screens/account-edit/AccountEditScreen';
import { goBack } from '@/screens/navigation';

export default function AccountRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  return <AccountEditScreen key={accountId} accountId={accountId} onClose={goBack} />;
}
