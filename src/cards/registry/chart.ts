import { apexchartsCard } from '../apexcharts/apexcharts';
import type { CardFamily } from '../card';
import { historyGraphCard } from '../history-graph/history-graph';
import { miniGraphCard } from '../mini-graph/mini-graph';
import { sensorCard } from '../sensor/sensor';
import { statisticCard } from '../statistic/statistic';
import { statisticsGraphCard } from '../statistics-graph/statistics-graph';

export const chartCards: CardFamily = {
  'custom:apexcharts-card': () => apexchartsCard,
  'custom:mini-graph-card': () => miniGraphCard,
  'history-graph': () => historyGraphCard,
  sensor: () => sensorCard,
  statistic: () => statisticCard,
  'statistics-graph': () => statisticsGraphCard,
};
