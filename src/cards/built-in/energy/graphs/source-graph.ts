import type { CardContext, CardKind } from '@/cards/core/card';
import { amountText, precisionOf } from '@/cards/kit/energy/amounts';
import { channelsOf } from '@/cards/kit/energy/channels';
import { defineEnergyCard, titled } from '@/cards/kit/energy/define-energy-card';
import { metersOf, meterTotal, utilityOf, type EnergyDay } from '@/cards/kit/energy/model/energy-day';
import { sumBars } from '@/cards/kit/energy/model/sum-bars';
import type { Series } from '@/scene/chart/chart';
import { solarForecasts, type Meter } from '@/snapshot/resources/energy';
import { floorTo, HOUR } from '@/time';
import { dayGraph, midpoints, stackedBars } from './day-graph';

function forecastLine({ home, theme }: CardContext, { range }: EnergyDay, meters: Meter[]): Series[] {
  const hours = meters
    .flatMap(({ forecasts = [] }) => forecasts)
    .flatMap((entry) => Object.entries(home.read(solarForecasts)?.[entry]?.wh_hours ?? {}))
    .map(([time, wh]) => ({ start: floorTo(Date.parse(time), HOUR), value: wh / 1000 }))
    .filter(({ start }) => start >= range.start && start < range.end)
    .map((hour) => ({ ...hour, end: hour.start + HOUR }));
  if (hours.length === 0) return [];
  const points = midpoints(sumBars(hours));
  return [{ kind: 'line', points, curve: 'straight', width: 1.5, dash: [5, 4], color: theme.text }];
}

/** The hours of every source of one type. */
export function sourceGraphCard(type: 'solar' | 'gas' | 'water'): CardKind {
  return defineEnergyCard(titled, ({ title }, context, day) => {
    const meters = metersOf(day.setup, type);
    const unit = day.unit(utilityOf(type));
    const layers = channelsOf(context, day, type);
    const total = meterTotal(day, meters);
    return dayGraph(context, day, {
      title,
      totals: total ? [amountText(context.locale, total, unit, precisionOf(context, meters))] : [],
      unit,
      series: [...stackedBars(layers), ...forecastLine(context, day, meters)],
      legend: layers.length > 1 ? layers : [],
    });
  });
}
