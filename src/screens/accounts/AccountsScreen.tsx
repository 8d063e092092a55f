import type { ReactElement, ReactNode } from 'react';
import { Button } from '../parts/Button';
import { Panel } from '../parts/Panel';
import { Screen } from '../parts/Screen';
import { Section } from '../parts/Section';
import { useRecords, useTranslate } from '../use-records';
import { AccountRow } from './AccountRow';
import { AddWidgetRow } from './AddWidgetRow';
import { accountsByAge } from './manage-accounts';
import { Welcome } from './Welcome';

interface AccountsScreenProps {
  onAdd: () => void;
  onEdit: (accountId: string) => void;
  actions?: ReactNode;
}

export function AccountsScreen({ onAdd, onEdit, actions }: AccountsScreenProps): ReactElement {
  const t = useTranslate();
  const accounts = useRecords(accountsByAge);
  if (accounts.length === 0) return <Welcome title={t('app.name')} actions={actions} onAddServer={onAdd} />;
  return (
    <Screen
      title={t('app.name')}
      actions={actions}
      footer={
        <Button mode="contained" onPress={onAdd}>
          {t('app.accounts.add')}
        </Button>
      }
    >
      <Section label={t('app.accounts.title')}>
        <Panel>
          {accounts.map((account) => (
            <AccountRow key={account.id} account={account} onPress={() => onEdit(account.id)} />
          ))}
        </Panel>
      </Section>
      <Section label={t('app.widgets.title')}>
        <AddWidgetRow />
      </Section>
    </Screen>
  );
}
