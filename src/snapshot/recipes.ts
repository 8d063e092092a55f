import { rolledTo, type RollingRange } from '@/time';
import type { Recipe, Resource } from './resource';
import { dashboardConfig, frontendData, panels } from './resources/dashboards';
import { entityHistory } from './resources/history';
import { areaRegistry, deviceRegistry, floorRegistry, labelRegistry } from './resources/registries';
import { currentUser, serverConfig } from './resources/server';
import { statistics, type StatisticsQuery } from './resources/statistics';
import { statisticMetadata } from './resources/statistics-metadata';
import { templateRendering } from './resources/template';
import { serverThemes } from './resources/themes';
import { todoItems } from './resources/todo';

/** The resources that most views need. Each is behind a function, so that only those in use are evaluated. */
const MAKERS = {
  dashboard: (urlPath: string) => dashboardConfig(urlPath),
  frontendData: (...given: Parameters<typeof frontendData>) => frontendData(...given),
  panels: () => panels,
  themes: () => serverThemes,
  serverConfig: () => serverConfig,
  user: () => currentUser,
  device: () => deviceRegistry,
  area: () => areaRegistry,
  floor: () => floorRegistry,
  label: () => labelRegistry,
  template: (...given: Parameters<typeof templateRendering>) => templateRendering(...given),
  todo: (entityId: string) => todoItems(entityId),
  history: (entityId: string, range: RollingRange, attributes: string[]) =>
    entityHistory(entityId, rolledTo(Date.now(), range), attributes),
  statistics: (statisticId: string, range: RollingRange, query: Omit<StatisticsQuery, 'range'>) =>
    statistics(statisticId, { ...query, range: rolledTo(Date.now(), range) }),
  metadata: (statisticId: string) => statisticMetadata(statisticId),
};

export type Makers = typeof MAKERS;

export function resourceFrom([kind, ...given]: Recipe): Resource<unknown> {
  return (MAKERS[kind] as (...given: unknown[]) => Resource<unknown>)(...given);
}
