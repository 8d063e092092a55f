import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { PlacedWidget } from '@/platform/widget-types';
import type { Size } from '@/scene/nodes';
import type { Account } from '@/storage/accounts';
import { EVERY_SCRIPT } from '@/storage/appearance';
import { cardsContent, type Content } from '@/storage/content';
import { newWidgetConfig, widgetConfigs, type Appearance, type WidgetConfig } from '@/storage/widget-configs';
import { loadAllowances, type Allowance } from '@/widget/allowances';
import {
  loadDashboards,
  loadViewParts,
  loadViews,
  withViewFound,
  type DashboardChoice,
  type ViewChoice,
  type ViewParts,
} from '@/widget/choices';
import { loadProposal } from '@/widget/content-choices';
import { withRefresh, type RefreshChoice } from './refresh-choices';

export type ContentKind = 'view' | Content['kind'];

export interface WidgetDraft {
  config: WidgetConfig;
  account: Account;
  /** Undefined until the views are known, and if the config's is not among them. */
  viewKey: string | undefined;
  /** The content is our proposal, which the owner has not touched. */
  isProposed: boolean;
  /** It is not known yet whether a new widget starts with a view or a proposal. */
  awaitsProposal: boolean;
  /** There is nothing that the widget could show. */
  isBlank: boolean;
  dashboards: UseQueryResult<DashboardChoice[]>;
  views: UseQueryResult<ViewChoice[]>;
  parts: UseQueryResult<ViewParts>;
  /** Asked for only on the cover screen. */
  allowances: UseQueryResult<Allowance[]>;
  chooseAccount(accountId: string): void;
  chooseDashboard(dashboardPath: string | null): void;
  chooseView(viewPath: string): void;
  chooseKind(kind: ContentKind): void;
  chooseContent(content: Content): void;
  chooseRefresh(choice: RefreshChoice): void;
  chooseAppearance(choices: Partial<Appearance>): void;
  copy(other: WidgetConfig): void;
  reload(): void;
}

const NOT_FETCHED = { lastUpdated: null, lastError: null };
const DEFAULT_SOURCE = { dashboardPath: null, viewPath: '', content: undefined };
const NOTHING_CHOSEN: Record<ContentKind, Content | undefined> = {
  view: undefined,
  cards: cardsContent([]),
  devices: { kind: 'devices', entityIds: [] },
};

/** A widget's config while it is being chosen. Each choice resets those that depend on it. */
export function useWidgetDraft(
  { widgetId, surface }: PlacedWidget,
  size: Size,
  accounts: [Account, ...Account[]],
): WidgetDraft {
  const usual = accounts.find(({ isDemo }) => !isDemo) ?? accounts[0];
  const [draft, setDraft] = useState(
    () =>
      widgetConfigs.get(widgetId) ??
      newWidgetConfig({ widgetId, surface, accountId: usual.id, ...DEFAULT_SOURCE }),
  );
  const [isUndecided, setUndecided] = useState(() => !widgetConfigs.get(widgetId));
  /** What was chosen of each kind, for an owner who looks at another and comes back. */
  const [setAside, putAside] = useState(NOTHING_CHOSEN);
  const account = accounts.find(({ id }) => id === draft.accountId) ?? usual;
  const source = useMemo(
    () =>
      draft.accountId === account.id
        ? draft
        : withSource(draft, { ...DEFAULT_SOURCE, accountId: account.id }),
    [draft, account.id],
  );
  const { dashboardPath } = source;

  const dashboards = useQuery({
    queryKey: ['dashboards', account.id],
    queryFn: () => loadDashboards(account),
  });
  const views = useQuery({
    queryKey: ['views', account.id, dashboardPath],
    queryFn: () => loadViews(account, dashboardPath),
  });
  const proposal = useQuery({
    queryKey: ['proposal', account.id, dashboardPath],
    queryFn: () => loadProposal(account, source, size),
    enabled: isUndecided,
  });
  const proposed = isUndecided ? proposal.data : undefined;
  const { config: found, viewKey } = useMemo(
    () => (views.data ? withViewFound(source) : { config: source, viewKey: undefined }),
    [source, views.data],
  );
  const chosen = proposed ? withSource(found, { viewPath: '', content: proposed }) : found;
  const { content, viewPath, appearance } = chosen;
  const parts = useQuery({
    queryKey: ['parts', account.id, dashboardPath, viewKey],
    queryFn: () => loadViewParts(account, dashboardPath, viewKey ?? ''),
    enabled: !content && viewKey !== undefined,
  });
  const { hiddenSections, showBadges, showHeader, iconOnly, coverNavigates } = appearance;
  const shown = [
    dashboardPath,
    viewPath,
    content,
    hiddenSections,
    showBadges,
    showHeader,
    iconOnly,
    coverNavigates,
  ];
  const allowances = useQuery({
    queryKey: ['allowances', account.id, ...shown],
    queryFn: () => loadAllowances(account, chosen),
    enabled: surface === 'cover',
  });
  const config = withScriptsNamed(chosen, allowances.data);

  /** A proposal stays one until the owner decides what the widget shows. */
  const own = proposed ? { ...config, content: undefined } : config;
  const change = (choices: Partial<WidgetConfig>): void => setDraft({ ...own, ...choices });
  function decide(decided: WidgetConfig): void {
    setUndecided(false);
    setDraft(decided);
  }
  function startOver(choices: Partial<WidgetConfig>): void {
    putAside(NOTHING_CHOSEN);
    setDraft(withSource(own, { ...DEFAULT_SOURCE, content: NOTHING_CHOSEN[kindOf(own)], ...choices }));
  }
  return {
    config,
    account,
    viewKey,
    isProposed: !!proposed,
    awaitsProposal: isUndecided && proposal.isPending,
    isBlank: content ? isEmpty(content) : views.isSuccess && viewKey === undefined,
    dashboards,
    views,
    parts,
    allowances,
    chooseAccount: (accountId) => startOver({ accountId }),
    chooseDashboard: (path) => startOver({ dashboardPath: path }),
    chooseView: (key) => decide(withSource(own, { viewPath: key })),
    chooseKind(kind) {
      if (kind === kindOf(config)) return decide(config);
      // A proposal is no choice to come back to.
      putAside({ ...setAside, [kindOf(own)]: own.content });
      decide(withSource(own, { content: setAside[kind] }));
    },
    chooseContent: (picked) => decide({ ...config, ...NOT_FETCHED, content: picked }),
    chooseRefresh: (choice) => setDraft(withRefresh(own, choice)),
    chooseAppearance: (choices) => change({ appearance: { ...config.appearance, ...choices } }),
    copy(other) {
      putAside(NOTHING_CHOSEN);
      // What may act on a locked phone is allowed for each tile anew.
      const guarded = { ...other.appearance, coverAllows: [], coverNavigates: false };
      decide({ ...other, ...NOT_FETCHED, widgetId, surface, appearance: guarded });
    },
    reload: () =>
      [dashboards, views, proposal, parts, allowances].forEach(
        (query) => query.isEnabled && void query.refetch(),
      ),
  };
}

export function kindOf({ content }: WidgetConfig): ContentKind {
  return content?.kind ?? 'view';
}

function isEmpty(content: Content): boolean {
  return (content.kind === 'cards' ? content.cards : content.entityIds).length === 0;
}

function withSource(config: WidgetConfig, source: Partial<WidgetConfig>): WidgetConfig {
  // A view is found by its memos, which must outlast a look at another kind of content.
  const forgotten = 'viewPath' in source && { memos: undefined };
  const hiddenSections = forgotten ? [] : config.appearance.hiddenSections;
  return {
    ...config,
    ...NOT_FETCHED,
    ...forgotten,
    ...source,
    appearance: { ...config.appearance, hiddenSections, coverAllows: [] },
  };
}

function withScriptsNamed(config: WidgetConfig, allowances: Allowance[] | undefined): WidgetConfig {
  const { coverAllows } = config.appearance;
  if (!allowances || !coverAllows.includes(EVERY_SCRIPT)) return config;
  const named = allowances.flatMap(({ id, isScript }) => (isScript ? id : []));
  return { ...config, appearance: { ...config.appearance, coverAllows: named } };
}
