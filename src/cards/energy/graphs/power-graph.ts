import * as z from '@/libraries/zod';
import type { Bar, LineSeries } from '@/scene/chart/chart';
import type { Color } from '@/scene/nodes';
import type { SourceType } from '@/snapshot/resources/energy';
import type { CardKind } from '../../card';
import { flagField } from '../../fields';
import { powerText } from '../amounts';
import { sourceColor } from '../colors';
import { defineEnergyCard, titled } from '../define-energy-card';
import { presentFlows, ratesOf } from '../model/rates';
import { mapBars, sumBars } from '../model/sum-bars';
import { dayGraph, midpoints } from './day-graph';

const schema = z.extend(titled, { show_legend: flagField });

function line(bars: Bar[], color: Color, limit: (zero: 0, value: number) => number): LineSeries {
  const points = midpoints(mapBars(bars, (value) => limit(0, value)));
  return { kind: 'line', points, curve: 'smooth', width: 1, color };
}

export const powerGraphCard: CardKind = defineEnergyCard(schema, (config, context, day) => {
  const { theme, locale } = context;
  const now = presentFlows(context, day.setup);
  const powerOf = (type: SourceType): Bar[] =>
    sumBars(ratesOf(day.setup, type).flatMap(({ id }) => day.power(id)));
  const sources = (['solar', 'grid', 'battery'] as const)
    .filter((type) => ratesOf(day.setup, type).length > 0)
    .map((type) => ({
      name: locale.t(`energy.name.${type}`),
      color: sourceColor(theme, type),
      value: powerText(locale, now.given[type] - (type === 'solar' ? 0 : now.taken[type])),
      bars: powerOf(type),
    }));
  const areas = (['max', 'min'] as const).flatMap((side) =>
    sources
      .map(({ bars, color }) => ({ ...line(bars, color, Math[side]), stack: side, fill: { opacity: 0.45 } }))
      .filter(({ points }) => points.some(({ value }) => value !== 0)),
  );
  const measured = powerOf('home');
  const used = measured.length > 0 ? measured : sumBars(sources.flatMap(({ bars }) => bars));
  const consumption = {
    name: locale.t('energy.consumption'),
    color: theme.text,
    value: powerText(locale, Math.max(0, now.used)),
  };
  return dayGraph(context, day, {
    title: config.title,
    unit: 'kW',
    series: [...areas, { ...line(used, theme.text, Math.max), width: 1.25, dash: [5, 2] }],
    legend: config.show_legend === false || sources.length === 0 ? [] : [...sources, consumption],
  });
});
