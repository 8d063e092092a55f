import { powerFlowCard } from '../adapters/power-flow';
import { powerFlowPlusCard } from '../adapters/power-flow-plus';
import type { CardFamily } from '../card';
import { compareCard, dateSelectionCard } from '../energy/date-selection';
import { energyDistributionCard } from '../energy/flow/distribution';
import {
  carbonConsumedCard,
  gridNeutralityCard,
  selfSufficiencyCard,
  solarConsumedCard,
} from '../energy/gauges';
import { devicesDetailCard } from '../energy/graphs/devices-detail-graph';
import { devicesGraphCard } from '../energy/graphs/devices-graph';
import { powerGraphCard } from '../energy/graphs/power-graph';
import { sourceGraphCard } from '../energy/graphs/source-graph';
import { usageGraphCard } from '../energy/graphs/usage-graph';
import { gridBalanceCard } from '../energy/grid-balance';
import {
  energySankeyCard,
  flowSankeyCard,
  powerSankeyCard,
  volumeSankeyCard,
} from '../energy/sankey/sankeys';
import { sourcesTableCard } from '../energy/sources-table';

export const energyCards: CardFamily = {
  'custom:power-flow-card': () => powerFlowCard,
  'custom:power-flow-card-plus': () => powerFlowPlusCard,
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
  'gas-flow-sankey': () => flowSankeyCard('gas'),
  'gas-sankey': () => volumeSankeyCard('gas'),
  'power-sankey': () => powerSankeyCard,
  'power-sources-graph': () => powerGraphCard,
  'water-flow-sankey': () => flowSankeyCard('water'),
  'water-sankey': () => volumeSankeyCard('water'),
};
