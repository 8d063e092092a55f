import type { ReactElement } from 'react';
import type { Account } from '@/storage/accounts';
import { shownAddress } from '../accounts/AccountRow';
import { Choice } from '../parts/Choice';
import { Panel } from '../parts/Panel';
import { useTranslate } from '../use-records';
import { dashboardTitle, ownFirst } from './dashboards';
import { refreshChoiceOf, refreshChoices, refreshName } from './refresh-choices';
import type { WidgetDraft } from './use-widget-draft';

export function WidgetChoices({
  draft,
  accounts,
}: {
  draft: WidgetDraft;
  accounts: Account[];
}): ReactElement {
  const t = useTranslate();
  const { config, dashboards, views } = draft;
  return (
    <Panel>
      <Choice
        label={t('app.configure.account')}
        options={accounts.map((each) => ({ value: each.id, label: each.name, fact: shownAddress(each, t) }))}
        value={config.accountId}
        onChange={draft.chooseAccount}
      />
      {(config.content?.kind !== 'devices' || draft.isProposed) && (
        <Choice
          label={t('app.configure.dashboard')}
          options={ownFirst(dashboards.data ?? []).map((each) => ({
            value: each.path,
            label: dashboardTitle(each, t),
            fact: each.path === null ? undefined : `/${each.path}`,
          }))}
          value={config.dashboardPath}
          onChange={draft.chooseDashboard}
          loading={dashboards.isFetching}
        />
      )}
      {!config.content && <ViewChoiceRow views={views} value={draft.viewKey} onChange={draft.chooseView} />}
      <Choice
        label={t('app.configure.refresh')}
        options={refreshChoices.map((choice) => ({
          value: choice,
          label: refreshName(choice, t),
          hint: choice === 'live' ? t('app.configure.liveAbout') : undefined,
        }))}
        value={refreshChoiceOf(config)}
        onChange={draft.chooseRefresh}
      />
    </Panel>
  );
}

interface ViewChoiceRowProps {
  views: WidgetDraft['views'];
  value: string | undefined;
  onChange: (key: string) => void;
}

export function ViewChoiceRow({ views, value = '', onChange }: ViewChoiceRowProps): ReactElement {
  const t = useTranslate();
  return (
    <Choice
      label={t('app.configure.view')}
      options={(views.data ?? []).map(({ key, title, isSubview }) => ({
        value: key,
        label: isSubview ? t('app.configure.subview', { title }) : title,
      }))}
      value={value}
      onChange={onChange}
      loading={views.isFetching}
    />
  );
}
