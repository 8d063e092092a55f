import type { CardKind } from '@/cards/core/card';
import { flagField } from '@/cards/core/fields';
import { amountText, costText } from '@/cards/kit/energy/amounts';
import { channelsOf, type Channel } from '@/cards/kit/energy/channels';
import { sourceColor } from '@/cards/kit/energy/colors';
import { defineEnergyCard, titled } from '@/cards/kit/energy/define-energy-card';
import { flowBars, hourlyFlows, isUseKnown } from '@/cards/kit/energy/model/electricity';
import { metersOf, netCost } from '@/cards/kit/energy/model/energy-day';
import { SUPPLIERS, totalFlows, type Flows } from '@/cards/kit/energy/model/flows';
import { negated } from '@/cards/kit/energy/model/sum-bars';
import { sum } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import type { Supplier } from '@/snapshot/resources/energy';
import { dayGraph, stackedBars } from './day-graph';
import { sharedOut } from './shared-out';

const schema = v.object({ ...titled.entries, show_legend: flagField });

/** What the home used from each source above the axis, and what was stored or sold below it. */
export const usageGraphCard: CardKind = defineEnergyCard(schema, (config, context, day) => {
  const { title } = config;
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
    const bars = flowBars(hours, (hour) => layerOf(hour, type));
    const together = { ...first, name: locale.t(`energy.name.${type}`), bars };
    if (type === 'solar') return [together];
    if (!second) return [{ ...first, bars }];
    return sharedOut(giving, { ...together, color: sourceColor(context.theme, type, false, giving.length) });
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
      ...(used > 0 && isUseKnown(context, day) ? [amountText(locale, used, 'kWh')] : []),
      ...(cost === undefined ? [] : [costText(context, cost)]),
    ],
    unit: 'kWh',
    series: stackedBars(layers),
    legend: config.show_legend === false ? [] : layers,
  });
});
