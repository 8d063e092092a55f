import { isRecord, listOf } from '@/cards/core/fields';
import { loadDashboard } from '@/dashboard/load-dashboard';
import { mentionedEntities } from '@/dashboard/mentioned-entities';
import { generatedView, sectionsOf, type Section } from '@/dashboard/sections';
import { generatedPanels } from '@/dashboard/strategies/generate';
import { findView } from '@/dashboard/views';
import type { Environment } from '@/entities/environment';
import { entityName } from '@/entities/name';
import { ConnectionError } from '@/home-assistant/errors';
import { withSession } from '@/home-assistant/shared-session';
import { startDownload } from '@/snapshot/download';
import type { Home } from '@/snapshot/home';
import { dashboardList, panels } from '@/snapshot/resources/dashboards';
import type { Account } from '@/storage/accounts';
import type { WidgetConfig } from '@/storage/widget-configs';
import { configuredView, withViewRemembered } from './configured-view';
import { environmentOf, storedHome } from './environment';
import { viewName } from './frame/tabs';
import { showNews } from './refresh';

export interface DashboardChoice {
  /** Null is the user's default dashboard. */
  path: string | null;
  title?: string;
  icon?: string;
}

export interface ViewChoice {
  key: string;
  title: string;
  icon?: string;
  isSubview: boolean;
}

/** What can be left out of a view. */
export interface ViewParts {
  hasHeader: boolean;
  hasBadges: boolean;
  sections: { key: string; title: string }[];
}

/** The dashboards that this user may see. */
export function loadDashboards(account: Account): Promise<DashboardChoice[]> {
  return freshOrStored(account, (home) => {
    const available = home.read(panels);
    if (!available) return listedDashboards(home);
    const dashboards = Object.entries(available)
      .filter(
        ([path, panel]) =>
          generatedPanels.includes(path) || (panel.component_name === 'lovelace' && panel.config),
      )
      .map(([path, { title, icon }]) => ({ path, title: title ?? undefined, icon: icon ?? undefined }));
    return [{ path: null }, ...dashboards];
  });
}

/** An update of the app voids the stored panels, and a widget's refresh brings back only this list. */
function listedDashboards(home: Home): DashboardChoice[] | undefined {
  const listed = home
    .read(dashboardList)
    ?.map(({ url_path: path, title }) => ({ path, title: title ?? path }));
  return listed && [{ path: null }, ...listed];
}

export function loadViews(account: Account, dashboardPath: string | null): Promise<ViewChoice[]> {
  return freshOrStored(account, (home) => {
    const env = environmentOf(home);
    const dashboard = loadDashboard(env, dashboardPath);
    if (typeof dashboard === 'string') return dashboard === 'missing' ? [] : undefined;
    return dashboard.views
      .filter((view) => view.hasTab || view.isSubview)
      .map((view) => ({
        key: view.key,
        title: viewName(view, env.locale),
        icon: view.icon,
        isSubview: view.isSubview,
      }));
  });
}

export function loadViewParts(
  account: Account,
  dashboardPath: string | null,
  viewKey: string,
): Promise<ViewParts> {
  return freshOrStored(account, (home) => {
    const env = environmentOf(home);
    const dashboard = loadDashboard(env, dashboardPath);
    if (dashboard === 'unfetched') return undefined;
    const found = dashboard === 'missing' ? undefined : findView(dashboard.views, viewKey);
    const view = found ? generatedView(found.config, env) : {};
    return {
      hasHeader: isRecord(view.header) && isRecord(view.header.card),
      hasBadges: listOf(view.badges).length > 0,
      sections: sectionsOf(view, env).map((section, at) => ({
        key: section.key,
        title: sectionName(section, at, env),
      })),
    };
  });
}

/** The config with its view and hidden sections under the keys that they have in the stored dashboard. */
export function withViewFound(config: WidgetConfig): { config: WidgetConfig; viewKey: string | undefined } {
  const env = environmentOf(storedHome(config.accountId));
  const dashboard = loadDashboard(env, config.dashboardPath);
  if (typeof dashboard === 'string') return { config, viewKey: undefined };
  return {
    config: withViewRemembered(config, dashboard, env),
    viewKey: configuredView(config, dashboard)?.key,
  };
}

/** A section without a heading is recognised by the first thing in it. */
function sectionName({ title, config }: Section, at: number, env: Environment): string {
  if (title) return title;
  const numbered = env.locale.t('widget.unnamedSection', { number: at + 1 });
  const entity = env.home.state(mentionedEntities(config.cards)[0] ?? '');
  return entity ? `${numbered} · ${entityName(env, entity)}` : numbered;
}

/** `read` gives undefined for as long as the home lacks what it needs. */
export async function freshOrStored<T>(account: Account, read: (home: Home) => T | undefined): Promise<T> {
  try {
    return await withSession(account, async (session) => {
      const { complete, draft } = startDownload(session, account);
      const { result } = await complete(read);
      draft.commit();
      await showNews(account.id, draft.changed);
      if (result === undefined) throw new Error('The server has not answered all that set-up asked.');
      return result;
    });
  } catch (error) {
    const stored = error instanceof ConnectionError ? read(storedHome(account.id)) : undefined;
    if (!stored) throw error;
    return stored;
  }
}
