import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { withSession } from '@/home-assistant/shared-session';
import type { Account } from '@/storage/accounts';
import { readCredentials } from '@/storage/credentials';
import { AccountEditScreen } from '../account-edit/AccountEditScreen';
import { Button } from '../parts/Button';
import { FaultNotice } from '../parts/FaultNotice';
import { Loading } from '../parts/Loading';
import { FullScreen, Screen } from '../parts/Screen';
import { useTranslate } from '../use-records';
import { SignedInPage } from './SignedInPage';

interface ServerDashboardProps {
  account: Account;
  url: string;
  onRetry: () => void;
  onClose: () => void;
}

export function ServerDashboard({ account, url, onRetry, onClose }: ServerDashboardProps): ReactElement {
  const t = useTranslate();
  const [pageError, setPageError] = useState<Error>();
  const [editsAccount, setEditsAccount] = useState(false);
  // Signing in first applies the plain-http rule, and names a fault that the page would only spin on.
  const access = useQuery({
    queryKey: ['page-access', useId()],
    queryFn: () => withSession(account, async () => ({ headers: (await readCredentials(account))?.headers })),
    refetchOnReconnect: false,
  });
  const browser = useMutation({ mutationFn: () => Linking.openURL(url) });
  const error = browser.error ?? pageError ?? access.error;

  if (editsAccount) return <AccountEditScreen accountId={account.id} onClose={onRetry} />;
  if (error)
    return (
      <Screen
        title={account.name}
        onBack={onClose}
        footer={
          <Button mode="contained" onPress={onRetry}>
            {t('app.retry')}
          </Button>
        }
      >
        <FaultNotice error={error}>
          <Button onPress={() => setEditsAccount(true)}>{t('app.account.editTitle')}</Button>
          <Button onPress={() => browser.mutate()}>{t('app.dashboard.inBrowser')}</Button>
        </FaultNotice>
      </Screen>
    );
  return (
    <FullScreen title={account.name} onClose={onClose}>
      {access.data ? (
        <SignedInPage
          account={account}
          url={url}
          headers={access.data.headers}
          onFailed={setPageError}
          onClose={onClose}
        />
      ) : (
        <Loading />
      )}
    </FullScreen>
  );
}
