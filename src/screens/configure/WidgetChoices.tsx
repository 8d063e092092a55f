import type { ReactElement } from 'react';
import type { Account } from '@/storage/accounts';
import { shownAddress } from '../accounts/AccountRow';
import { Choice } from '../parts/Choice';
import { Panel } from '../parts/Panel';
import { useTranslate } from '../use-records';
import { dashboardTitle, ownFirst } from './dashboards';
import { refreshIntervals, type WidgetDraft } from './use-widget-draft';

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
      <Choice
        label={t('app.configure.view')}
        options={(views.data ?? []).map(({ key, title, isSubview }) => ({
          value: key,
          label: isSubview ? t('app.configure.subview', { title }) : title,
        }))}
        value={config.viewPath || (views.data?.find((view) => !view.isSubview)?.key ?? '')}
        onChange={draft.chooseView}
        loading={views.isFetching}
      />
      <Choice
        label={t('app.configure.refresh')}
        options={refreshIntervals.map((count) => ({
          value: count,
          label: count === null ? t('app.configure.manual') : t('app.configure.every', { count }),
        }))}
        value={config.refreshMinutes}
        onChange={draft.chooseInterval}
      />
    </Panel>
  );
}
