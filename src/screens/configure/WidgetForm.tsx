import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { PlacedWidget } from '@/platform/widget-types';
import type { Account } from '@/storage/accounts';
import { saveWidget } from '@/widget/save-widget';
import { AccountEditScreen } from '../account-edit/AccountEditScreen';
import { Button } from '../parts/Button';
import { FaultNotice } from '../parts/FaultNotice';
import { Screen } from '../parts/Screen';
import { Section } from '../parts/Section';
import { useTranslate } from '../use-records';
import { AppearanceChoices } from './AppearanceChoices';
import { CoverChoices, CoverNotice } from './CoverChoices';
import { Preview } from './Preview';
import { useWidgetDraft } from './use-widget-draft';
import { WidgetChoices } from './WidgetChoices';

interface WidgetFormProps {
  widget: PlacedWidget;
  accounts: [Account, ...Account[]];
  onSaved: () => void;
  onCancel: () => void;
}

export function WidgetForm({ widget, accounts, onSaved, onCancel }: WidgetFormProps): ReactElement {
  const t = useTranslate();
  const draft = useWidgetDraft(widget, accounts);
  const [editsAccount, setEditsAccount] = useState(false);
  // Storing and drawing are over when the call returns, so the screen need not wait for the refresh.
  const save = useMutation({
    mutationFn: async () => void saveWidget(draft.config, widget),
    onSuccess: onSaved,
  });
  const isCover = widget.surface === 'cover';
  const loadError = draft.dashboards.error ?? draft.views.error;

  function reload(): void {
    setEditsAccount(false);
    void draft.dashboards.refetch();
    void draft.views.refetch();
    void draft.sections.refetch();
    if (isCover) void draft.allowances.refetch();
  }

  if (editsAccount) return <AccountEditScreen accountId={draft.account.id} onClose={reload} />;
  return (
    <Screen
      title={t('app.configure.title')}
      onBack={onCancel}
      footer={
        <Button mode="contained" disabled={save.isSuccess} onPress={() => save.mutate()}>
          {t('app.save')}
        </Button>
      }
    >
      {save.error && <FaultNotice error={save.error} />}
      {isCover && <CoverNotice />}
      <WidgetChoices draft={draft} accounts={accounts} />
      {loadError ? (
        <FaultNotice error={loadError}>
          <Button onPress={() => setEditsAccount(true)}>{t('app.account.editTitle')}</Button>
          <Button onPress={reload}>{t('app.retry')}</Button>
        </FaultNotice>
      ) : (
        <Section label={t('app.configure.preview')}>
          <Preview config={draft.config} size={widget} />
        </Section>
      )}
      {isCover && <CoverChoices draft={draft} />}
      <AppearanceChoices draft={draft} />
    </Screen>
  );
}
