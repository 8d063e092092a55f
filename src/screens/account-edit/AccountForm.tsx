import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native-paper';
import { Button } from '../parts/Button';
import { FaultNotice } from '../parts/FaultNotice';
import { Field } from '../parts/Field';
import { Notice } from '../parts/Notice';
import { HeaderAction, Screen } from '../parts/Screen';
import { Fact, SecondaryText } from '../parts/text';
import { useQuestion } from '../parts/use-question';
import { useBackButton } from '../use-back-button';
import { useTranslate } from '../use-records';
import { useAccountEditor, type EditedAccount } from './use-account-editor';

export function AccountForm(edited: EditedAccount): ReactElement {
  const { account, saved } = edited;
  const t = useTranslate();
  const [ask, dialog] = useQuestion();
  const { control, result, failure, running, run, leave } = useAccountEditor(edited, ask);
  const [showsToken, setShowsToken] = useState(false);
  useBackButton(leave);
  return (
    <Screen
      title={account ? t('app.account.editTitle') : t('app.accounts.add')}
      onBack={leave}
      actions={
        account && (
          <HeaderAction
            icon="trash-can-outline"
            label={t('app.account.delete.action')}
            onPress={() => run('delete')}
          />
        )
      }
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
      <Field control={control} name="name" label={t('app.account.name')} selectTextOnFocus />
      {account?.isDemo && saved ? (
        <SecondaryText>{t('app.account.aboutDemo')}</SecondaryText>
      ) : (
        <>
          <Field
            control={control}
            name="address"
            label={t('app.account.address')}
            hint={t('app.account.addressHint')}
            inputMode="url"
            isFact
          />
          <Field
            control={control}
            name="token"
            label={t('app.account.token')}
            hint={saved ? t('app.account.tokenKept') : t('app.account.tokenHint')}
            secureTextEntry={!showsToken}
            onSubmitEditing={() => run('test')}
            isFact
            right={
              <TextInput.Icon
                icon={showsToken ? 'eye-off-outline' : 'eye-outline'}
                accessibilityLabel={showsToken ? t('app.account.hideToken') : t('app.account.showToken')}
                onPress={() => setShowsToken(!showsToken)}
              />
            }
          />
        </>
      )}
      {result && 'error' in result && <FaultNotice error={result.error} />}
      {result && 'version' in result && (
        <Notice tone="good" title={t('app.status.ok')}>
          <Fact>{t('app.account.version', { version: result.version })}</Fact>
        </Notice>
      )}
      {failure && <FaultNotice error={failure} />}
      {dialog}
    </Screen>
  );
}
