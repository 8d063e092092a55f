import { loadDashboard } from '@/dashboard/load-dashboard';
import { generatedPanels } from '@/dashboard/strategies/generate';
import { ConnectionError } from '@/home-assistant/errors';
import { withSession } from '@/home-assistant/shared-session';
import { fetchSnapshot } from '@/snapshot/fetch-snapshot';
import type { Home } from '@/snapshot/home';
import { panels } from '@/snapshot/resources/dashboards';
import type { Account } from '@/storage/accounts';
import { viewName } from './frame/tabs';
import { storedHome, surroundingsOf } from './surroundings';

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

/** The dashboards that this user may see. */
export function loadDashboards(account: Account): Promise<DashboardChoice[]> {
  return freshOrStored(account, (home) => {
    const available = home.read(panels);
    if (!available) return undefined;
    const dashboards = Object.entries(available)
      .filter(
        ([path, panel]) =>
          generatedPanels.includes(path) || (panel.component_name === 'lovelace' && panel.config),
      )
      .map(([path, { title, icon }]) => ({ path, title: title ?? undefined, icon: icon ?? undefined }));
    return [{ path: null }, ...dashboards];
  });
}

export function loadViews(account: Account, dashboardPath: string | null): Promise<ViewChoice[]> {
  return freshOrStored(account, (home) => {
    const s = surroundingsOf(home);
    const dashboard = loadDashboard(s, dashboardPath);
    if (typeof dashboard === 'string') return dashboard === 'missing' ? [] : undefined;
    return dashboard.views
      .filter((view) => view.hasTab || view.isSubview)
      .map((view) => ({
        key: view.key,
        title: viewName(view, s.locale),
        icon: view.icon,
        isSubview: view.isSubview,
      }));
  });
}

async function freshOrStored<T>(account: Account, read: (home: Home) => T[] | undefined): Promise<T[]> {
  try {
    return (await withSession(account, (session) => fetchSnapshot(session, account, read))).result ?? [];
  } catch (error) {
    const stored = error instanceof ConnectionError ? read(storedHome(account.id)) : undefined;
    if (!stored) throw error;
    return stored;
  }
}
