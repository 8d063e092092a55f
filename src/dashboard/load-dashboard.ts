import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import type { Environment } from '@/entities/environment';
import type { Home } from '@/snapshot/home';
import { dashboardConfig, dashboardList, frontendData, panels } from '@/snapshot/resources/dashboards';
import { currentUser } from '@/snapshot/resources/server';
import { generateDashboard, generatedPanels, panelConfig } from './strategies/generate';
import { viewsOf, type View } from './views';

export interface Dashboard {
  /** The first part of its address on the server. */
  path: string;
  config: RawConfig;
  views: View[];
}

/** `unfetched` until the server has been asked, and `missing` if it has no such dashboard for this user. */
export function loadDashboard(
  env: Environment,
  chosenPath: string | null,
): Dashboard | 'unfetched' | 'missing' {
  const path = chosenPath ?? defaultPath(env.home);
  if (path === undefined) return 'unfetched';
  const stored = isWithheld(env.home, path) ? 'missing' : storedConfig(env.home, path);
  if (stored === 'missing' && chosenPath === null)
    return dashboardFrom(panelConfig('home', env.home), 'home', env);
  return typeof stored === 'string' ? stored : dashboardFrom(stored, path, env);
}

function dashboardFrom(stored: RawConfig, path: string, env: Environment): Dashboard {
  const config = isRecord(stored.strategy) ? generateDashboard(stored.strategy, env) : stored;
  return { path, config, views: viewsOf(config, env.home) };
}

function defaultPath(home: Home): string | undefined {
  const settings = [frontendData('user', 'core'), frontendData('system', 'core')];
  const answers = settings.map((resource) => home.read(resource) ?? home.failure(resource));
  if (answers.includes(undefined)) return undefined;
  const chosen = settings.map((resource) => home.read(resource)?.default_panel).find(Boolean);
  if (typeof chosen === 'string') return chosen;
  // Servers from before the Overview was generated as `home` open `lovelace`.
  const available = home.read(panels);
  return (
    available && (available.home && settings.every((resource) => home.read(resource)) ? 'home' : 'lovelace')
  );
}

/** The server gives any user the config of a dashboard that it shows only to administrators. */
function isWithheld(home: Home, path: string): boolean {
  if (generatedPanels.includes(path)) {
    const available = home.read(panels);
    return available !== undefined && !available[path];
  }
  const entry = home.read(dashboardList)?.find(({ url_path }) => url_path === path);
  return !!entry?.require_admin && home.read(currentUser)?.isAdmin === false;
}

function storedConfig(home: Home, path: string): RawConfig | 'unfetched' | 'missing' {
  if (generatedPanels.includes(path)) return panelConfig(path, home);
  const resource = dashboardConfig(path);
  const config = home.read(resource);
  if (config) return config;
  if (!home.failure(resource)) return 'unfetched';
  // The server answers alike for a dashboard that does not exist and for one that was never edited.
  const available = home.read(panels);
  if (!available) return 'unfetched';
  return available[path]?.config ? { strategy: { type: 'original-states' } } : 'missing';
}
