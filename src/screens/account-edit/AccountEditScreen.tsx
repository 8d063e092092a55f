import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { accounts, type Account } from '@/storage/accounts';
import { readCredentials } from '@/storage/credentials';
import { Loading } from '../parts/Loading';
import { NotFoundScreen } from '../parts/NotFoundScreen';
import { Screen } from '../parts/Screen';
import { useTranslate } from '../use-records';
import { AccountForm } from './AccountForm';

interface AccountEditScreenProps {
  /** Absent for a new account. */
  accountId?: string;
  onClose: () => void;
}

export function AccountEditScreen({ accountId, onClose }: AccountEditScreenProps): ReactElement {
  // Read once, so that deleting the account does not turn the closing screen into "not found".
  const [account] = useState(() => (accountId === undefined ? undefined : accounts.get(accountId)));
  if (accountId === undefined) return <AccountForm onClose={onClose} />;
  return account ? (
    <SavedAccount account={account} onClose={onClose} />
  ) : (
    <NotFoundScreen onClose={onClose} />
  );
}

function SavedAccount({ account, onClose }: { account: Account; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const { data: credentials, isPending } = useQuery({
    queryKey: ['credentials', account.id],
    queryFn: async () => (await readCredentials(account)) ?? null,
  });
  if (isPending)
    return (
      <Screen title={t('app.account.editTitle')} onBack={onClose}>
        <Loading />
      </Screen>
    );
  const saved = credentials ? { ...credentials, baseUrl: account.baseUrl } : undefined;
  return <AccountForm account={account} saved={saved} onClose={onClose} />;
}
