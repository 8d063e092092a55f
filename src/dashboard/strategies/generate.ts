import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import type { Environment } from '@/entities/environment';
import type { Home } from '@/snapshot/home';
import { areaView } from './areas/area-view';
import { areasDashboard } from './areas/dashboard';
import { areasOverview } from './areas/overview';
import { homeAreaView } from './home/area-view';
import { homeDashboard, homePanelOptions } from './home/dashboard';
import { otherDevicesView } from './home/other-devices';
import { overviewView } from './home/overview';
import { iframeView, mapView, oneView } from './one-view';
import { originalStatesView } from './original-states/view';
import { energyView } from './panels/energy-view';
import { panelView, SUMMARY_PANELS, TOPIC_PANELS } from './panels/panel-views';
import { securityView } from './panels/security-view';
import { climateView, lightView, maintenanceView, mediaPlayersView } from './panels/topic-views';
import { commonControlsSection } from './sections/common-controls';
import { deviceSection } from './sections/device';
import { entitiesSection } from './sections/entities';
import type { Strategy } from './strategy';

/** Built-in pages that are dashboards with nothing stored. */
export const generatedPanels: string[] = ['home', ...TOPIC_PANELS];

// Each strategy is behind a function, so that its code is evaluated only when a dashboard uses it.

const dashboardStrategies = new Map<string, () => Strategy>([
  ['areas', () => areasDashboard],
  ['home', () => homeDashboard],
  ['iframe', () => oneView()],
  ['map', () => oneView('map')],
  ['original-states', () => oneView('home')],
  ...TOPIC_PANELS.map((panel): [string, () => Strategy] => [
    panel,
    () => (_, env) => ({ views: [panelView(env, panel)] }),
  ]),
]);

const viewStrategies = new Map<string, () => Strategy>([
  ['area', () => areaView],
  ['areas-overview', () => areasOverview],
  ['climate', () => climateView],
  ['energy', () => energyView],
  ['home-area', () => homeAreaView],
  ['home-media-players', () => mediaPlayersView],
  ['home-other-devices', () => otherDevicesView],
  ['home-overview', () => overviewView],
  ['iframe', () => iframeView],
  ['light', () => lightView],
  ['maintenance', () => maintenanceView],
  ['map', () => mapView],
  ['original-states', () => originalStatesView],
  ['security', () => securityView],
]);

const sectionStrategies = new Map<string, () => Strategy>([
  ['common-controls', () => commonControlsSection],
  ['device', () => deviceSection],
  ['entities', () => entitiesSection],
]);

/** A built-in page that is shown as a view has its address on the server as its path. */
export function isPanelPath(viewPath: string | undefined): boolean {
  return SUMMARY_PANELS.some((panel) => viewPath === `/${panel}`);
}

/** What stands in for the stored config of one of the `generatedPanels`. */
export function panelConfig(path: string, home: Home): RawConfig {
  return { strategy: { type: path, ...(path === 'home' && homePanelOptions(home)) } };
}

/** A strategy that only the server's frontend can run becomes a card that opens it. */
function leftToServer({ type }: RawConfig): RawConfig {
  return { cards: [{ type: `custom:${String(type).replace(/^custom:/, '')}-strategy` }] };
}

/** Older configs keep a strategy's options under `options`. */
function flattened({ options, ...strategy }: RawConfig): RawConfig {
  return isRecord(options) ? { ...options, ...strategy } : strategy;
}

export function generateDashboard(options: RawConfig, env: Environment): RawConfig {
  return (
    dashboardStrategies.get(String(options.type))?.()(flattened(options), env) ?? {
      views: [leftToServer(options)],
    }
  );
}

export function generateView(options: RawConfig, env: Environment): RawConfig {
  return viewStrategies.get(String(options.type))?.()(flattened(options), env) ?? leftToServer(options);
}

export function generateSection(options: RawConfig, env: Environment): RawConfig {
  return sectionStrategies.get(String(options.type))?.()(flattened(options), env) ?? leftToServer(options);
}
