import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { travelsInClear } from '@/home-assistant/address';
import { ConnectionError } from '@/home-assistant/errors';
import { Button } from '../parts/Button';
import { FaultNotice } from '../parts/FaultNotice';
import { Field } from '../parts/Field';
import { IconAction } from '../parts/IconAction';
import { Notice } from '../parts/Notice';
import { Screen } from '../parts/Screen';
import { Fact, SecondaryText } from '../parts/text';
import { useQuestion } from '../parts/use-question';
import { useBackButton } from '../use-back-button';
import { useTranslate } from '../use-records';
import type { AccountFields } from './account-form';
import { ApprovedNetworks } from './ApprovedNetworks';
import { HeadersField } from './HeadersField';
import { LoginPage } from './LoginPage';
import { useAccountEditor, type EditedAccount } from './use-account-editor';

export function AccountForm(edited: EditedAccount): ReactElement {
  const { account, saved } = edited;
  const t = useTranslate();
  const [ask, dialog] = useQuestion();
  const { control, tested, failure, loginVisit, running, hasRun, run, focus, leave } = useAccountEditor(
    edited,
    ask,
  );
  const [showsToken, setShowsToken] = useState(false);
  useBackButton(loginVisit ? undefined : leave);
  if (loginVisit) return <LoginPage {...loginVisit} />;

  const isDemo = account?.isDemo && saved;
  const needsSignIn = account?.lastStatus === 'unauthorized';
  const leadsTo = (field: keyof AccountFields): TextInputProps => ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => focus(field),
  });
  const error = failure ?? tested?.result.error;
  const success = tested && !tested.result.error && (
    <Notice tone="good" title={t('app.status.ok')}>
      <Fact>{t('app.account.version', { version: tested.result.version })}</Fact>
      {!isDemo && <Fact>{tested.access.baseUrl}</Fact>}
    </Notice>
  );
  return (
    <Screen
      title={account ? t('app.account.editTitle') : t('app.accounts.add')}
      onBack={leave}
      actions={
        account && (
          <IconAction
            icon="trash-can-outline"
            label={t('app.account.delete.action')}
            onPress={() => run('delete')}
          />
        )
      }
      outcome={error ? <FaultNotice error={error} /> : success}
      footer={
        <>
          <Button loading={running === 'test'} onPress={() => run('test')}>
            {t('app.account.test')}
          </Button>
          <Button mode="contained" loading={running === 'save'} onPress={() => run('save')}>
            {t('app.save')}
          </Button>
        </>
      }
    >
      {needsSignIn && !hasRun && <SignInNeeded hasToken={saved !== undefined} />}
      <Field
        control={control}
        name="name"
        label={t('app.account.name')}
        selectTextOnFocus
        {...(!isDemo && leadsTo('address'))}
      />
      {isDemo ? (
        <SecondaryText>{t('app.account.aboutDemo')}</SecondaryText>
      ) : (
        <>
          <Field
            control={control}
            name="address"
            label={t('app.account.address')}
            hint={t('app.account.addressHint')}
            inputMode="url"
            autoFocus={!account && !hasRun}
            isFact
            {...leadsTo('token')}
          />
          <Button mode="tonal" loading={running === 'sign-in'} onPress={() => run('sign-in')}>
            {t('app.account.signIn.action')}
          </Button>
          <Field
            control={control}
            name="token"
            label={t('app.account.token')}
            hint={saved && !needsSignIn ? t('app.account.tokenKept') : t('app.account.tokenHint')}
            secureTextEntry={!showsToken}
            onSubmitEditing={() => run('test')}
            isFact
            trailing={
              <IconAction
                icon={showsToken ? 'eye-off-outline' : 'eye-outline'}
                label={showsToken ? t('app.account.hideToken') : t('app.account.showToken')}
                onPress={() => setShowsToken(!showsToken)}
              />
            }
          />
          <HeadersField control={control} />
          {account && travelsInClear(account.baseUrl) && (
            <ApprovedNetworks account={account} onApprove={() => run('approve')} />
          )}
        </>
      )}
      {dialog}
    </Screen>
  );
}

function SignInNeeded({ hasToken }: { hasToken: boolean }): ReactElement {
  const t = useTranslate();
  if (hasToken) return <FaultNotice error={new ConnectionError('unauthorized')} />;
  return (
    <Notice tone="error" title={t('app.status.unauthorized')}>
      <SecondaryText>{t('app.account.errors.token')}</SecondaryText>
    </Notice>
  );
}
