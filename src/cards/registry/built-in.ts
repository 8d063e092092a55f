import { alarmPanelCard } from '@/cards/built-in/alarm-panel/alarm-panel';
import { alertCard } from '@/cards/built-in/alert/alert';
import { areaCard } from '@/cards/built-in/area/area';
import { buttonCard } from '@/cards/built-in/button/button';
import { calendarCard } from '@/cards/built-in/calendar/calendar';
import { clockCard } from '@/cards/built-in/clock/clock';
import { conditionalCard } from '@/cards/built-in/conditional/conditional';
import { dateCard } from '@/cards/built-in/date/date';
import { distributionCard } from '@/cards/built-in/distribution/distribution';
import { emptyStateCard } from '@/cards/built-in/empty-state/empty-state';
import { compareCard, dateSelectionCard } from '@/cards/built-in/energy/date-selection';
import { energyDistributionCard } from '@/cards/built-in/energy/flow/distribution';
import {
  carbonConsumedCard,
  gridNeutralityCard,
  selfSufficiencyCard,
  solarConsumedCard,
} from '@/cards/built-in/energy/gauges';
import { devicesDetailCard } from '@/cards/built-in/energy/graphs/devices-detail-graph';
import { devicesGraphCard } from '@/cards/built-in/energy/graphs/devices-graph';
import { powerGraphCard } from '@/cards/built-in/energy/graphs/power-graph';
import { sourceGraphCard } from '@/cards/built-in/energy/graphs/source-graph';
import { usageGraphCard } from '@/cards/built-in/energy/graphs/usage-graph';
import { gridBalanceCard } from '@/cards/built-in/energy/grid-balance';
import { sourcesTableCard } from '@/cards/built-in/energy/sources-table';
import { entitiesCard } from '@/cards/built-in/entities/entities';
import { entityFilterCard } from '@/cards/built-in/entity-filter/entity-filter';
import { entityCard } from '@/cards/built-in/entity/entity';
import { gaugeCard } from '@/cards/built-in/gauge/gauge';
import { glanceCard } from '@/cards/built-in/glance/glance';
import { gridCard } from '@/cards/built-in/grid/grid';
import { headingCard } from '@/cards/built-in/heading/heading';
import { historyGraphCard } from '@/cards/built-in/history-graph/history-graph';
import { homeSummaryCard } from '@/cards/built-in/home-summary/home-summary';
import { humidifierCard } from '@/cards/built-in/humidifier/humidifier';
import { lightCard } from '@/cards/built-in/light/light';
import { logbookCard } from '@/cards/built-in/logbook/logbook';
import { mapCard } from '@/cards/built-in/map/map';
import { markdownCard } from '@/cards/built-in/markdown/markdown';
import { mediaControlCard } from '@/cards/built-in/media-control/media-control';
import { pictureElementsCard } from '@/cards/built-in/picture-elements/picture-elements';
import { pictureEntityCard } from '@/cards/built-in/picture-entity/picture-entity';
import { pictureGlanceCard } from '@/cards/built-in/picture-glance/picture-glance';
import { pictureCard } from '@/cards/built-in/picture/picture';
import { plantStatusCard } from '@/cards/built-in/plant-status/plant-status';
import {
  energySankeyCard,
  flowSankeyCard,
  powerSankeyCard,
  volumeSankeyCard,
} from '@/cards/built-in/sankey/sankey';
import { sectionCard } from '@/cards/built-in/section/section';
import { sensorCard } from '@/cards/built-in/sensor/sensor';
import { shortcutCard } from '@/cards/built-in/shortcut/shortcut';
import { statisticCard } from '@/cards/built-in/statistic/statistic';
import { statisticsGraphCard } from '@/cards/built-in/statistics-graph/statistics-graph';
import { thermostatCard } from '@/cards/built-in/thermostat/thermostat';
import { tileCard } from '@/cards/built-in/tile/tile';
import { timerListCard } from '@/cards/built-in/timer-list/timer-list';
import { shoppingListCard, todoListCard } from '@/cards/built-in/todo-list/todo-list';
import { toggleGroupCard } from '@/cards/built-in/toggle-group/toggle-group';
import { discoveredDevicesCard, repairsCard, updatesCard } from '@/cards/built-in/upkeep/upkeep';
import { weatherForecastCard } from '@/cards/built-in/weather-forecast/weather-forecast';
import type { CardFamily } from '@/cards/core/card';
import { horizontalStack, verticalStack } from '@/cards/kit/layout/stack';

export const builtInCards: CardFamily = {
  'alarm-panel': () => alarmPanelCard,
  alert: () => alertCard,
  area: () => areaCard,
  button: () => buttonCard,
  calendar: () => calendarCard,
  clock: () => clockCard,
  conditional: () => conditionalCard,
  date: () => dateCard,
  'discovered-devices': () => discoveredDevicesCard,
  distribution: () => distributionCard,
  'empty-state': () => emptyStateCard,
  'energy-carbon-consumed-gauge': () => carbonConsumedCard,
  'energy-compare': () => compareCard,
  'energy-date-selection': () => dateSelectionCard,
  'energy-devices-detail-graph': () => devicesDetailCard,
  'energy-devices-graph': () => devicesGraphCard,
  'energy-distribution': () => energyDistributionCard,
  'energy-gas-graph': () => sourceGraphCard('gas'),
  'energy-grid-balance': () => gridBalanceCard,
  'energy-grid-neutrality-gauge': () => gridNeutralityCard,
  'energy-sankey': () => energySankeyCard,
  'energy-self-sufficiency-gauge': () => selfSufficiencyCard,
  'energy-solar-consumed-gauge': () => solarConsumedCard,
  'energy-solar-graph': () => sourceGraphCard('solar'),
  'energy-sources-table': () => sourcesTableCard,
  'energy-usage-graph': () => usageGraphCard,
  'energy-water-graph': () => sourceGraphCard('water'),
  entities: () => entitiesCard,
  entity: () => entityCard,
  'entity-button': () => buttonCard,
  'entity-filter': () => entityFilterCard,
  'gas-flow-sankey': () => flowSankeyCard('gas'),
  'gas-sankey': () => volumeSankeyCard('gas'),
  gauge: () => gaugeCard,
  glance: () => glanceCard,
  grid: () => gridCard,
  heading: () => headingCard,
  'history-graph': () => historyGraphCard,
  'home-summary': () => homeSummaryCard,
  'horizontal-stack': () => horizontalStack,
  humidifier: () => humidifierCard,
  light: () => lightCard,
  logbook: () => logbookCard,
  map: () => mapCard,
  markdown: () => markdownCard,
  'media-control': () => mediaControlCard,
  picture: () => pictureCard,
  'picture-elements': () => pictureElementsCard,
  'picture-entity': () => pictureEntityCard,
  'picture-glance': () => pictureGlanceCard,
  'plant-status': () => plantStatusCard,
  'power-sankey': () => powerSankeyCard,
  'power-sources-graph': () => powerGraphCard,
  repairs: () => repairsCard,
  section: () => sectionCard,
  sensor: () => sensorCard,
  'shopping-list': () => shoppingListCard,
  shortcut: () => shortcutCard,
  statistic: () => statisticCard,
  'statistics-graph': () => statisticsGraphCard,
  thermostat: () => thermostatCard,
  tile: () => tileCard,
  'timer-list': () => timerListCard,
  'todo-list': () => todoListCard,
  'toggle-group': () => toggleGroupCard,
  updates: () => updatesCard,
  'vertical-stack': () => verticalStack,
  'water-flow-sankey': () => flowSankeyCard('water'),
  'water-sankey': () => volumeSankeyCard('water'),
  'weather-forecast': () => weatherForecastCard,
};
