import type { Bar } from '@/scene/chart/chart';
import type { Color } from '@/scene/nodes';
import type { Meter, Supplier } from '@/snapshot/resources/energy';
import type { CardKind } from '../../card';
import { amountText, costText } from '../amounts';
import { sourceColor } from '../colors';
import { defineEnergyCard, titled } from '../define-energy-card';
import { meterLook } from '../meter-look';
import { flowBars, hourlyFlows } from '../model/electricity';
import { metersOf, netCost } from '../model/energy-day';
import { SUPPLIERS, totalFlows } from '../model/flows';
import { negated } from '../model/sum-bars';
import { dayGraph, stackedBars } from './day-graph';

interface Layer {
  name: string;
  color: Color;
  bars: Bar[];
}

/** What the home used from each source above the axis, and what was stored or sold below it. */
export const usageGraphCard: CardKind = defineEnergyCard(titled, ({ title }, context, day) => {
  const { theme, locale } = context;
  const { setup } = day;
  const hours = hourlyFlows(day);
  const metered = (meter: Meter): Layer => ({
    ...meterLook(context, setup, meter),
    bars: meter.takes ? negated(day.hours(meter.id)) : day.hours(meter.id),
  });

  function usedFrom(type: Supplier): Layer[] {
    const [first, second] = metersOf(setup, type, false);
    if (!first) return [];
    // With no battery to charge, each of several tariffs is used as it was metered.
    if (type === 'grid' && metersOf(setup, 'battery').length === 0)
      return metersOf(setup, type, false).map(metered);
    const name = second || type === 'solar' ? locale.t(`energy.name.${type}`) : metered(first).name;
    return [
      { name, color: sourceColor(theme, type), bars: flowBars(hours, (hour) => hour.sent(type, 'home')) },
    ];
  }

  const taking = [...metersOf(setup, 'battery', true), ...metersOf(setup, 'grid', true)];
  const layers = [...taking.map(metered), ...SUPPLIERS.flatMap(usedFrom)];
  const { used } = totalFlows(hours);
  const cost = title ? netCost(day, metersOf(setup, 'grid')) : undefined;
  const totals = [
    ...(used > 0 ? [amountText(locale, used, 'kWh')] : []),
    ...(cost === undefined ? [] : [costText(context, cost)]),
  ];
  return dayGraph(context, day, { title, totals, unit: 'kWh', series: stackedBars(layers), legend: layers });
});
