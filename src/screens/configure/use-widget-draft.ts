import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { PlacedWidget } from '@/platform/widget-types';
import type { Account } from '@/storage/accounts';
import { EVERY_SCRIPT } from '@/storage/appearance';
import { newWidgetConfig, widgetConfigs, type Appearance, type WidgetConfig } from '@/storage/widget-configs';
import { loadAllowances, type Allowance } from '@/widget/allowances';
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
  /** Asked for only on the cover screen. */
  allowances: UseQueryResult<Allowance[]>;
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
  const chosen = known ? draft : withSource(draft, { ...DEFAULT_SOURCE, accountId: account.id });
  const { hiddenSections, iconOnly, coverNavigates } = chosen.appearance;
  const shown = [chosen.dashboardPath, chosen.viewPath, hiddenSections, iconOnly, coverNavigates];
  const allowances = useQuery({
    queryKey: ['allowances', account.id, ...shown],
    queryFn: () => loadAllowances(account, chosen),
    enabled: surface === 'cover',
  });
  const config = withScriptsNamed(chosen, allowances.data);
  const change = (choices: Partial<WidgetConfig>): void => setDraft({ ...config, ...choices });
  const changeSource = (choices: Partial<WidgetConfig>): void => setDraft(withSource(config, choices));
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
    allowances,
    chooseAccount: (accountId) => changeSource({ ...DEFAULT_SOURCE, accountId }),
    chooseDashboard: (dashboardPath) => changeSource({ ...DEFAULT_SOURCE, dashboardPath }),
    chooseView: (viewPath) => changeSource({ ...NOT_FETCHED, viewPath }),
    chooseInterval: (refreshMinutes) => change({ refreshMinutes }),
    chooseAppearance: (choices) => change({ appearance: { ...config.appearance, ...choices } }),
  };
}

function withSource(config: WidgetConfig, source: Partial<WidgetConfig>): WidgetConfig {
  return { ...config, ...source, appearance: { ...config.appearance, hiddenSections: [], coverAllows: [] } };
}

function withScriptsNamed(config: WidgetConfig, allowances: Allowance[] | undefined): WidgetConfig {
  const { coverAllows } = config.appearance;
  if (!allowances || !coverAllows.includes(EVERY_SCRIPT)) return config;
  const named = allowances.flatMap(({ id, isScript }) => (isScript ? id : []));
  return { ...config, appearance: { ...config.appearance, coverAllows: named } };
}
