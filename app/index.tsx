import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountsScreen } from '@/screens/accounts/AccountsScreen';
import { HomeScreenAction } from '@/screens/home-screen';

export default function AccountsRoute(): ReactElement {
  return (
    <AccountsScreen
      onAdd={() => router.push('/account/new')}
      onEdit={(accountId) => router.push(`/account/${accountId}`)}
      onWidgets={() => router.push('/widgets')}
      onSettings={() => router.push('/settings')}
      actions={<HomeScreenAction />}
    />
  );
}
