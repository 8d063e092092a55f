import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { PlacedWidget } from '@/platform/widget-types';
import type { Account } from '@/storage/accounts';
import { newWidgetConfig, widgetConfigs, type Appearance, type WidgetConfig } from '@/storage/widget-configs';
import {
  loadDashboards,
  loadSections,
  loadViews,
  type DashboardChoice,
  type SectionChoice,
  type ViewChoice,
} from '@/widget/choices';

/** In minutes. Null is manual. */
export const refreshIntervals = [5, 15, 30, 60, null];

export interface WidgetDraft {
  config: WidgetConfig;
  account: Account;
  dashboards: UseQueryResult<DashboardChoice[]>;
  views: UseQueryResult<ViewChoice[]>;
  sections: UseQueryResult<SectionChoice[]>;
  chooseAccount(accountId: string): void;
  chooseDashboard(dashboardPath: string | null): void;
  chooseView(viewPath: string): void;
  chooseInterval(refreshMinutes: number | null): void;
  chooseAppearance(choices: Partial<Appearance>): void;
}

const NOT_FETCHED = { lastUpdated: null, lastError: null };
const DEFAULT_SOURCE = { dashboardPath: null, viewPath: '', ...NOT_FETCHED };

/** A widget's config while it is being chosen. Each choice resets those that depend on it. */
export function useWidgetDraft(
  { widgetId, surface }: PlacedWidget,
  accounts: [Account, ...Account[]],
): WidgetDraft {
  const usual = accounts.find(({ isDemo }) => !isDemo) ?? accounts[0];
  const [draft, setDraft] = useState(
    () =>
      widgetConfigs.get(widgetId) ??
      newWidgetConfig({ widgetId, surface, accountId: usual.id, ...DEFAULT_SOURCE }),
  );
  const known = accounts.find(({ id }) => id === draft.accountId);
  const account = known ?? usual;
  const config = known ? draft : { ...draft, ...DEFAULT_SOURCE, accountId: account.id };
  const change = (choices: Partial<WidgetConfig>): void => setDraft({ ...config, ...choices });
  const changeSource = (choices: Partial<WidgetConfig>): void =>
    change({ ...choices, appearance: { ...config.appearance, hiddenSections: [] } });
  const dashboards = useQuery({
    queryKey: ['dashboards', account.id],
    queryFn: () => loadDashboards(account),
  });
  const views = useQuery({
    queryKey: ['views', account.id, config.dashboardPath],
    queryFn: () => loadViews(account, config.dashboardPath),
  });
  const sections = useQuery({
    queryKey: ['sections', account.id, config.dashboardPath, config.viewPath],
    queryFn: () => loadSections(account, config.dashboardPath, config.viewPath),
  });
  return {
    config,
    account,
    dashboards,
    views,
    sections,
    chooseAccount: (accountId) => changeSource({ ...DEFAULT_SOURCE, accountId }),
    chooseDashboard: (dashboardPath) => changeSource({ ...DEFAULT_SOURCE, dashboardPath }),
    chooseView: (viewPath) => changeSource({ ...NOT_FETCHED, viewPath }),
    chooseInterval: (refreshMinutes) => change({ refreshMinutes }),
    chooseAppearance: (choices) => change({ appearance: { ...config.appearance, ...choices } }),
  };
}
