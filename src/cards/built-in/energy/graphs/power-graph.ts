import type { CardKind } from '@/cards/core/card';
import { flagField } from '@/cards/core/fields';
import { powerText } from '@/cards/kit/energy/amounts';
import { sourceColor } from '@/cards/kit/energy/colors';
import { defineEnergyCard, titled } from '@/cards/kit/energy/define-energy-card';
import { presentUse, ratesOf, sumOfAll, wattsOf } from '@/cards/kit/energy/model/rates';
import { mapBars, sumBars } from '@/cards/kit/energy/model/sum-bars';
import * as v from '@/libraries/valibot';
import type { Bar, LineSeries } from '@/scene/chart/chart';
import type { Color } from '@/scene/nodes';
import type { SourceType } from '@/snapshot/resources/energy';
import { dayGraph, midpoints } from './day-graph';

const schema = v.object({ ...titled.entries, show_legend: flagField });

function line(bars: Bar[], color: Color, limit: (zero: 0, value: number) => number): LineSeries {
  const points = midpoints(mapBars(bars, (value) => limit(0, value)));
  return { kind: 'line', points, curve: 'smooth', width: 1, color };
}

export const powerGraphCard: CardKind = defineEnergyCard(schema, (config, context, day) => {
  const { theme, locale } = context;
  const powerOf = (type: SourceType): Bar[] =>
    sumBars(ratesOf(day.setup, type).flatMap(({ id }) => day.power(id)));
  const wattsNow = (type: SourceType): number | undefined =>
    sumOfAll(ratesOf(day.setup, type).map(({ id }) => wattsOf(context, id)));
  const presentText = (watts: number | undefined): string | undefined =>
    watts === undefined ? undefined : powerText(locale, watts);

  const types = (['solar', 'grid', 'battery'] as const).filter((type) => ratesOf(day.setup, type).length > 0);
  // A source counts as idle in the periods that it missed. Otherwise its line would bridge them.
  const idle = mapBars(sumBars(types.flatMap(powerOf)), () => 0);
  const sources = types.map((type) => ({
    name: locale.t(`energy.name.${type}`),
    color: sourceColor(theme, type),
    value: presentText(wattsNow(type)),
    // What an inverter draws at night is not plotted.
    bars: mapBars(sumBars([...idle, ...powerOf(type)]), (value) =>
      type === 'solar' ? Math.max(0, value) : value,
    ),
  }));
  const areas = (['max', 'min'] as const).flatMap((side) =>
    sources
      .map(({ bars, color }) => ({ ...line(bars, color, Math[side]), stack: side, fill: { opacity: 0.45 } }))
      .filter(({ points }) => points.some(({ value }) => value)),
  );
  const measured = powerOf('home');
  const measuredStarts = new Set(measured.map(({ start }) => start));
  // Only the sun may be missing from a sum, since many inverters go offline for the night.
  const needed = types
    .filter((type) => type !== 'solar')
    .map((type) => new Set(powerOf(type).map(({ start }) => start)));
  const unmeasured = sources
    .flatMap(({ bars }) => bars)
    .filter(({ start }) => !measuredStarts.has(start) && needed.every((starts) => starts.has(start)));
  const used = sumBars([...measured, ...unmeasured]);
  const consumption = {
    name: locale.t('energy.consumption'),
    color: theme.text,
    value: presentText(presentUse(context, day.setup)),
  };
  return dayGraph(context, day, {
    title: config.title,
    unit: 'kW',
    series: [...areas, { ...line(used, theme.text, Math.max), width: 1.25, dash: [5, 2] }],
    legend: config.show_legend === false || sources.length === 0 ? [] : [...sources, consumption],
  });
});
