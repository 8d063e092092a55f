import { rangeAt, type StoredRange } from '@/time';
import type { Request, Resource } from './resource';
import { calendarEvents } from './resources/calendar';
import { catalogue, presentIn } from './resources/catalogue';
import { commonControls } from './resources/common-controls';
import { personOfUser, serverCondition } from './resources/conditions';
import { dashboardConfig, dashboardList, frontendData, panels } from './resources/dashboards';
import { domainTitles } from './resources/domain-titles';
import { carbonSensors, energySetup, fossilEnergy, solarForecasts } from './resources/energy';
import { entityOptions } from './resources/entity-options';
import { forecast } from './resources/forecast';
import { entityHistory } from './resources/history';
import { domainIcons, integrationIcons } from './resources/icons';
import { logbookEntries } from './resources/logbook';
import { markupReading } from './resources/markup';
import { accountOrigin, picture } from './resources/picture';
import { areaRegistry, deviceRegistry, floorRegistry, labelRegistry } from './resources/registries';
import { scriptFields } from './resources/script-fields';
import { currentUser, serverConfig } from './resources/server';
import { statistics, type StatisticsQuery } from './resources/statistics';
import { statisticMetadata } from './resources/statistics-metadata';
import { statisticSummary } from './resources/statistics-summary';
import { entitiesIn } from './resources/target';
import { templateRendering } from './resources/template';
import { serverThemes } from './resources/themes';
import { mapTile } from './resources/tile';
import { listedTimers } from './resources/timer-list';
import { todoItems } from './resources/todo';
import { translations } from './resources/translations';
import { discoveryCount, repairCount } from './resources/upkeep';

/** What makes each kind of resource. Each is behind a function, so that only those in use are evaluated. */
const MAKERS = {
  dashboard: () => dashboardConfig,
  dashboards: () => () => dashboardList,
  frontendData: () => frontendData,
  panels: () => () => panels,
  themes: () => () => serverThemes,
  serverConfig: () => () => serverConfig,
  user: () => () => currentUser,
  catalogue: () => () => catalogue,
  present: () => presentIn,
  device: () => () => deviceRegistry,
  area: () => () => areaRegistry,
  floor: () => () => floorRegistry,
  label: () => () => labelRegistry,
  translations: () => translations,
  domainTitles: () => domainTitles,
  domainIcons: () => domainIcons,
  integrationIcons: () => integrationIcons,
  entityOptions: () => entityOptions,
  scriptFields: () => scriptFields,
  target: () => entitiesIn,
  template: () => templateRendering,
  markup: () => markupReading,
  condition: () => serverCondition,
  person: () => personOfUser,
  todo: () => todoItems,
  timers: () => listedTimers,
  calendar: () => calendarEvents,
  forecast: () => forecast,
  logbook: () => logbookEntries,
  commonControls: () => () => commonControls,
  repairs: () => () => repairCount,
  discoveries: () => () => discoveryCount,
  origin: () => () => accountOrigin,
  picture: () => picture,
  tile: () => mapTile,
  metadata: () => statisticMetadata,
  summary: () => statisticSummary,
  energySetup: () => () => energySetup,
  carbonSensors: () => () => carbonSensors,
  fossilEnergy: () => fossilEnergy,
  solarForecasts: () => () => solarForecasts,
  history: () => (entityId: string, range: StoredRange, attributes: string[], isOutline: boolean) =>
    entityHistory(entityId, rangeAt(Date.now(), range), attributes, isOutline),
  statistics: () => (statisticId: string, range: StoredRange, query: Omit<StatisticsQuery, 'range'>) =>
    statistics(statisticId, { ...query, range: rangeAt(Date.now(), range) }),
};

export type Makers = { [Kind in keyof typeof MAKERS]: ReturnType<(typeof MAKERS)[Kind]> };

export function resourceFor([kind, ...given]: Request): Resource<unknown> {
  return (MAKERS[kind]() as (...given: unknown[]) => Resource<unknown>)(...given);
}
