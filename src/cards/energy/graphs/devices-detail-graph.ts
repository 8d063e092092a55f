import * as v from '@/libraries/valibot';
import type { CardKind } from '../../card';
import { numberField } from '../../fields';
import { amountText } from '../amounts';
import { untrackedColor } from '../colors';
import { defineEnergyCard, titled } from '../define-energy-card';
import { deviceUses } from '../model/devices';
import { flowBars, hourlyFlows } from '../model/electricity';
import { total } from '../model/energy-day';
import { mapBars, negated, sumBars } from '../model/sum-bars';
import { dayGraph, stackedBars } from './day-graph';

export const devicesSchema = v.object({ ...titled.entries, max_devices: numberField });

export const devicesDetailCard: CardKind = defineEnergyCard(devicesSchema, (config, context, day) => {
  const { locale, theme } = context;
  const uses = deviceUses(context, day).slice(0, config.max_devices || undefined);
  const used = flowBars(hourlyFlows(day), (hour) => hour.used);
  const rest = used.length > 0 ? sumBars([...used, ...uses.flatMap(({ bars }) => negated(bars))]) : [];
  const color = untrackedColor(theme);
  const excess = mapBars(rest, (value) => Math.min(0, value));
  const layers = [
    ...uses,
    ...(rest.length > 0
      ? [{ name: locale.t('energy.untracked'), color, bars: mapBars(rest, (value) => Math.max(0, value)) }]
      : []),
    ...(total(excess) < 0 ? [{ name: locale.t('energy.overReported'), color, bars: excess }] : []),
  ];
  return dayGraph(context, day, {
    title: config.title,
    unit: 'kWh',
    series: stackedBars(layers),
    legend: layers.map((layer) => ({ ...layer, value: amountText(locale, total(layer.bars), 'kWh') })),
  });
});
