import { useState, type ReactElement } from 'react';
import type { PlacedWidget } from '@/platform/widget-types';
import { AccountEditScreen } from '../account-edit/AccountEditScreen';
import { accountsByAge } from '../accounts/manage-accounts';
import { Welcome } from '../accounts/Welcome';
import { useRecords, useTranslate } from '../use-records';
import { WidgetForm } from './WidgetForm';

interface ConfigureScreenProps {
  widget: PlacedWidget;
  onSaved: () => void;
  onCancel: () => void;
}

/** It uses no router, since the launcher's Activity has none, and so shows the account screens itself. */
export function ConfigureScreen(props: ConfigureScreenProps): ReactElement {
  const t = useTranslate();
  const [first, ...others] = useRecords(accountsByAge);
  const [addsAccount, setAddsAccount] = useState(false);
  if (addsAccount) return <AccountEditScreen onClose={() => setAddsAccount(false)} />;
  if (first) return <WidgetForm {...props} accounts={[first, ...others]} />;
  return (
    <Welcome
      title={t('app.configure.title')}
      onBack={props.onCancel}
      onAddServer={() => setAddsAccount(true)}
    />
  );
}
