import type { Series } from '@/scene/chart/chart';
import { solarForecasts, type Meter } from '@/snapshot/resources/energy';
import { floorTo, HOUR } from '@/snapshot/resources/series/range';
import type { CardContext, CardKind } from '../../card';
import { amountText, precisionOf } from '../amounts';
import { channelsOf } from '../channels';
import { defineEnergyCard, titled } from '../define-energy-card';
import { metersOf, meterTotal, utilityOf, type EnergyDay } from '../model/energy-day';
import { sumBars } from '../model/sum-bars';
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
