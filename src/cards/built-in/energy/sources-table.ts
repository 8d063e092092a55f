import type { CardContext, CardKind } from '@/cards/core/card';
import { flagField, listField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import type { Visual } from '@/cards/kit/cell/gist';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { rowsVisual } from '@/cards/kit/cell/rows';
import { amountText, costText, precisionOf, UNKNOWN } from '@/cards/kit/energy/amounts';
import { channelsOf } from '@/cards/kit/energy/channels';
import { sourceColor } from '@/cards/kit/energy/colors';
import { defineEnergyCard, openControl, titled } from '@/cards/kit/energy/define-energy-card';
import {
  isRecorded,
  metersOf,
  meterTotal,
  netCost,
  total,
  utilityOf,
  type EnergyDay,
} from '@/cards/kit/energy/model/energy-day';
import { placed, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { cardTitle } from '@/cards/kit/text/card-title';
import { max } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import { textWidth } from '@/scene/measure';
import type { Color } from '@/scene/nodes';
import { box, rect } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import type { Meter } from '@/snapshot/resources/energy';

const TYPES = ['home', 'solar', 'battery', 'grid', 'gas', 'water'] as const;
const schema = v.object({
  ...titled.entries,
  types: listField(v.picklist(TYPES)),
  show_only_totals: flagField,
});

interface Row {
  name: string;
  color?: Color;
  amount?: string;
  cost?: string;
  strong?: boolean;
}

const ROW_HEIGHT = 36;
const DOT = 10;
const GAP = 12;

function rowsOf(config: v.InferOutput<typeof schema>, context: CardContext, day: EnergyDay): Row[] {
  const { locale, theme } = context;
  const priceOf = (meters: Meter[]): string | undefined => {
    const cost = netCost(day, meters);
    return cost === undefined ? undefined : costText(context, cost);
  };
  const groups = TYPES.filter((type) => config.types?.includes(type) ?? true)
    .map((type) => ({ type, meters: metersOf(day.setup, type) }))
    .filter(({ meters }) => meters.length > 0);
  const rows = groups.flatMap(({ type, meters }): Row[] => {
    const figures = (counted: Meter[]): Partial<Row> => {
      const amountOf = (takes: boolean): number =>
        meterTotal(
          day,
          counted.filter((meter) => meter.takes === takes),
        );
      const amount = amountText(
        locale,
        amountOf(false) - amountOf(true),
        day.unit(utilityOf(type)),
        precisionOf(context, counted),
      );
      return { amount: isRecorded(day, counted) ? amount : UNKNOWN, cost: priceOf(counted) };
    };
    const channels = channelsOf(context, day, type).filter(({ bars }) => bars.length > 0);
    if (type === 'home') {
      return channels.map(({ name, color, bars }) => ({
        name,
        color,
        amount: amountText(locale, total(bars), 'kWh'),
      }));
    }
    const sum = { name: locale.t(`energy.total.${type}`), ...figures(meters), strong: true };
    if (config.show_only_totals) return [{ ...sum, color: sourceColor(theme, type) }];
    return [...channels.map(({ name, color, meters: own }) => ({ name, color, ...figures(own) })), sum];
  });
  const priced = groups.map(({ meters }) => meters).filter(priceOf);
  const cost = priced.length > 0 ? locale.t('energy.cost') : undefined;
  return [
    { name: locale.t('energy.source'), amount: locale.t('energy.energy'), cost, strong: true },
    ...rows,
    ...(priced.length > 1
      ? [{ name: locale.t('energy.total.cost'), cost: priceOf(priced.flat()), strong: true }]
      : []),
  ];
}

function table(theme: Theme, rows: Row[], width: number): Block {
  const size = width < 300 ? 12 : 14;
  const styleOf = ({ strong }: Row): TextStyle => ({
    size,
    minSize: 9,
    weight: strong ? 500 : 400,
    color: theme.text,
  });
  const columnWidth = (key: 'amount' | 'cost'): number =>
    Math.min(width / 3, max(rows, (row) => (row[key] ? textWidth(row[key], styleOf(row)) + GAP : 0)) ?? 0);
  const costStart = width - CARD_INSET - columnWidth('cost');
  const amountStart = costStart - columnWidth('amount');
  const nameStart = CARD_INSET + DOT + 8;
  return stacked(
    rows.map((row, at): Block => {
      const cell = (
        content: string | undefined,
        from: number,
        to: number,
        more: Partial<TextStyle>,
      ): Block['nodes'] =>
        content && to > from
          ? [text(rect(from, 0, to - from, ROW_HEIGHT), content, { ...styleOf(row), ...more })]
          : [];
      const dot = rect(CARD_INSET, (ROW_HEIGHT - DOT) / 2, DOT, DOT);
      const nodes = [
        ...(rows[at - 1]?.strong ? [box(rect(0, 0, width, 1), { fill: theme.divider })] : []),
        ...(row.color ? [box(dot, { fill: row.color, radius: DOT / 2 })] : []),
        ...cell(row.name, nameStart, amountStart, { minSize: 12 }),
        ...cell(row.amount, amountStart, costStart, { align: 'right' }),
        ...cell(row.cost, costStart, width - CARD_INSET, { align: 'right' }),
      ];
      return { width, height: ROW_HEIGHT, nodes, keepWithNext: at === 0 || !row.strong };
    }),
  );
}

export const sourcesTableCard: CardKind = defineEnergyCard(schema, (config, context, day) => {
  const { theme } = context;
  const { title } = config;
  const rows = rowsOf(config, context, day);
  return blockCard(context, {
    masonrySize: 3,
    body: openControl(context, title),
    forCell() {
      const totals = rowsOf({ ...config, show_only_totals: true }, context, day).slice(1);
      const listed = totals.map(({ name, color, amount, cost }) => ({
        label: name,
        color,
        detail: [amount, cost].filter(Boolean).join(' · '),
      }));
      const least = { width: 300, height: rows.length * ROW_HEIGHT };
      const full: Visual = {
        least,
        draw: (area) => [
          placed(table(theme, rows, area.width + 2 * CARD_INSET), area.x - CARD_INSET, area.y),
        ],
      };
      return gistShape(theme, {
        name: title || context.locale.t('energy.energy'),
        visuals: [full, ...rowsVisual(context, listed)],
        body: openControl(context, title),
      });
    },
    layOut: (width) =>
      stacked([
        ...(title ? [cardTitle(theme, width, { title, overlap: 16, page: context.page })] : []),
        table(theme, rows, width),
      ]),
  });
});
