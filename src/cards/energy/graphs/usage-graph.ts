import { sum } from '@/libraries/d3-array';
import type { Supplier } from '@/snapshot/resources/energy';
import type { CardKind } from '../../card';
import { amountText, costText } from '../amounts';
import { channelsOf, type Channel } from '../channels';
import { defineEnergyCard, titled } from '../define-energy-card';
import { flowBars, hourlyFlows } from '../model/electricity';
import { metersOf, netCost } from '../model/energy-day';
import { SUPPLIERS, totalFlows, type Flows } from '../model/flows';
import { negated } from '../model/sum-bars';
import { dayGraph, stackedBars } from './day-graph';

/** What the home used from each source above the axis, and what was stored or sold below it. */
export const usageGraphCard: CardKind = defineEnergyCard(titled, ({ title }, context, day) => {
  const { locale } = context;
  const hours = hourlyFlows(day);

  const isRouted = day.setup.meters.some(({ route }) => route);
  // Unless a battery is known to have had some of it, the import is shown whole even where the meters disagree.
  const layerOf = (hour: Flows, type: Supplier): number =>
    type === 'grid' && !isRouted && hour.sent('grid', 'battery') === 0
      ? hour.given.grid
      : hour.sent(type, 'home');
  const unexplained = (hour: Flows): number =>
    Math.max(0, hour.used - sum(SUPPLIERS, (type) => hour.sent(type, 'home')));

  function usedFrom(type: Supplier): Channel[] {
    const giving = channelsOf(context, day, type).filter(({ takes }) => !takes);
    const [first, second] = giving;
    // With no battery to charge, each of several tariffs is used as it was metered.
    if (!first || (type === 'grid' && metersOf(day.setup, 'battery').length === 0)) return giving;
    const name = second || type === 'solar' ? locale.t(`energy.name.${type}`) : first.name;
    return [{ ...first, name, bars: flowBars(hours, (hour) => layerOf(hour, type)) }];
  }

  const taking = [...channelsOf(context, day, 'battery'), ...channelsOf(context, day, 'grid')]
    .filter(({ takes }) => takes)
    .map((channel) => ({ ...channel, bars: negated(channel.bars) }));
  const homeMeter = channelsOf(context, day, 'home').map((channel) => ({
    ...channel,
    bars: flowBars(hours, unexplained),
  }));
  const layers = [...taking, ...SUPPLIERS.flatMap(usedFrom), ...homeMeter];
  const { used } = totalFlows(hours);
  const cost = title ? netCost(day, metersOf(day.setup, 'grid')) : undefined;
  return dayGraph(context, day, {
    title,
    totals: [
      ...(used > 0 ? [amountText(locale, used, 'kWh')] : []),
      ...(cost === undefined ? [] : [costText(context, cost)]),
    ],
    unit: 'kWh',
    series: stackedBars(layers),
    legend: layers,
  });
});
