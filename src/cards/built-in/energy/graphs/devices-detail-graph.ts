import type { CardKind } from '@/cards/core/card';
import { numberField } from '@/cards/core/fields';
import { amountText } from '@/cards/kit/energy/amounts';
import { untrackedColor } from '@/cards/kit/energy/colors';
import { defineEnergyCard, titled } from '@/cards/kit/energy/define-energy-card';
import { deviceUses } from '@/cards/kit/energy/model/devices';
import { flowBars, hourlyFlows } from '@/cards/kit/energy/model/electricity';
import { total } from '@/cards/kit/energy/model/energy-day';
import { mapBars, negated, sumBars } from '@/cards/kit/energy/model/sum-bars';
import * as v from '@/libraries/valibot';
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
