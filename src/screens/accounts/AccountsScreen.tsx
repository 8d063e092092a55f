import type { ReactElement, ReactNode } from 'react';
import { Button } from '../parts/Button';
import { IconAction } from '../parts/IconAction';
import { Panel } from '../parts/Panel';
import { Row, RowText } from '../parts/Row';
import { Screen } from '../parts/Screen';
import { Section } from '../parts/Section';
import { useRecords, useTranslate } from '../use-records';
import { NoWidgets } from '../widgets/NoWidgets';
import { usePinWidget } from '../widgets/use-pin-widget';
import { useWidgetEntries } from '../widgets/use-widget-entries';
import { WidgetsRow } from '../widgets/WidgetsRow';
import { AccountRow } from './AccountRow';
import { accountsByAge } from './manage-accounts';
import { Welcome } from './Welcome';

interface AccountsScreenProps {
  onAdd: () => void;
  onEdit: (accountId: string) => void;
  onWidgets: () => void;
  onSettings: () => void;
  actions?: ReactNode;
}

export function AccountsScreen({
  onAdd,
  onEdit,
  onWidgets,
  onSettings,
  actions,
}: AccountsScreenProps): ReactElement {
  const t = useTranslate();
  const accounts = useRecords(accountsByAge);
  const { entries } = useWidgetEntries();
  const [pin, refusal] = usePinWidget();
  const header = {
    title: t('app.name'),
    actions: (
      <>
        {actions}
        <IconAction icon="cog-outline" label={t('app.settings.title')} onPress={onSettings} />
      </>
    ),
  };
  if (accounts.length === 0) return <Welcome {...header} onAddServer={onAdd} />;
  return (
    <Screen
      {...header}
      outcome={refusal}
      footer={
        <Button mode="contained" onPress={pin}>
          {t('app.widgets.add')}
        </Button>
      }
    >
      <Section label={t('app.accounts.title')}>
        <Panel>
          {accounts.map((account) => (
            <AccountRow key={account.id} account={account} onPress={() => onEdit(account.id)} />
          ))}
          <Row icon="plus" onPress={onAdd}>
            <RowText title={t('app.accounts.add')} />
          </Row>
        </Panel>
      </Section>
      <Section label={t('app.widgets.title')}>
        {entries?.length === 0 ? (
          <NoWidgets />
        ) : (
          <Panel>
            <WidgetsRow onPress={onWidgets} />
          </Panel>
        )}
      </Section>
    </Screen>
  );
}
