import type { CardContext, CardKind } from '@/cards/core/card';
import { flagField, listField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { rowsVisual } from '@/cards/kit/cell/rows';
import { amountText, UNKNOWN } from '@/cards/kit/energy/amounts';
import { untrackedColor } from '@/cards/kit/energy/colors';
import { defineEnergyCard, openControl } from '@/cards/kit/energy/define-energy-card';
import { deviceUses } from '@/cards/kit/energy/model/devices';
import { hourlyFlows } from '@/cards/kit/energy/model/electricity';
import { totalFlows } from '@/cards/kit/energy/model/flows';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { cardTop } from '@/cards/kit/text/card-title';
import { remark } from '@/cards/kit/text/remark';
import { max, sum } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import type { Bar } from '@/scene/chart/chart';
import { drawPie } from '@/scene/chart/round-chart';
import { textWidth } from '@/scene/measure';
import { inEachMode } from '@/scene/modes';
import type { Color } from '@/scene/nodes';
import { laidOver } from '@/scene/server-theme';
import { box, rect } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';
import { devicesSchema } from './devices-detail-graph';

const schema = v.object({
  ...devicesSchema.entries,
  hide_compound_stats: flagField,
  modes: listField(v.picklist(['bar', 'pie'])),
});

interface Share {
  name: string;
  color: Color;
  value: number;
  bars?: Bar[];
}

const LINE = 20;
const BAR = 8;
const DONUT = 170;

function amountOf({ locale }: CardContext, share: Share): string {
  return share.bars?.length === 0 ? UNKNOWN : amountText(locale, share.value, 'kWh');
}

/** A name and an amount above a bar, which is full for `largest`. */
function shareRow(context: CardContext, share: Share, largest: number, width: number): Block {
  const { theme } = context;
  const amount = amountOf(context, share);
  const style: TextStyle = { size: 13, weight: 500, color: theme.text, align: 'right' };
  const nameWidth = Math.max(1, width - textWidth(amount, style) - 8);
  const length = Math.max(BAR, (width * share.value) / largest);
  const nodes = [
    text(rect(0, 0, nameWidth, LINE), share.name, { size: 13, color: theme.text }),
    text(rect(nameWidth, 0, width - nameWidth, LINE), amount, style),
    box(rect(0, LINE + 2, width, BAR), { fill: theme.control, radius: BAR / 2 }),
    ...(share.value > 0 ? [box(rect(0, LINE + 2, length, BAR), { fill: share.color, radius: BAR / 2 })] : []),
  ];
  return { width, height: LINE + 2 + BAR, nodes };
}

export const devicesGraphCard: CardKind = defineEnergyCard(schema, (config, context, day) => {
  const { theme, locale } = context;
  const isDonut = config.modes?.[0] === 'pie';
  const uses = deviceUses(context, day).filter((use) => !(config.hide_compound_stats && use.hasChildren));
  const devices = uses.map((use) => ({ ...use, value: use.amount }));
  const rest = isDonut ? totalFlows(hourlyFlows(day)).used - sum(devices, ({ value }) => value) : 0;
  const all: Share[] = [
    ...devices,
    ...(rest > 0 ? [{ name: locale.t('energy.untracked'), color: untrackedColor(theme), value: rest }] : []),
  ].sort((one, other) => other.value - one.value);
  const shares = all.slice(0, config.max_devices || undefined);
  // What `max_devices` leaves out stays in the ring, so that its total and percentages are the home's.
  const unlisted = {
    color: inEachMode([theme.control, theme.card], laidOver),
    value: sum(all.slice(shares.length), ({ value }) => value),
  };
  const largest = max(shares, ({ value }) => value) ?? 0;

  function chart(width: number): Block {
    const whole = amountText(
      locale,
      sum(all, ({ value }) => value),
      'kWh',
    );
    const area = rect(0, 0, width, Math.min(width, DONUT));
    const donut = isDonut
      ? [{ ...area, nodes: [drawPie(area, [...shares, unlisted], 0.62, whole, context)] }]
      : [];
    return stacked([...donut, ...shares.map((share) => shareRow(context, share, largest, width))], 10);
  }

  return blockCard(context, {
    masonrySize: 3,
    body: openControl(context, config.title),
    forCell() {
      const rows = shares.map((share) => ({
        label: share.name,
        color: share.color,
        detail: amountOf(context, share),
        share: share.value / (largest || 1),
      }));
      return gistShape(theme, {
        name: config.title || locale.t('energy.consumption'),
        state: rows.length > 0 ? undefined : locale.t('energy.noDevices'),
        visuals: rowsVisual(context, rows),
        body: openControl(context, config.title),
      });
    },
    layOut(width) {
      const content =
        shares.length > 0
          ? padded(chart(width - 2 * CARD_INSET), { left: CARD_INSET, right: CARD_INSET })
          : remark(theme, locale.t('energy.noDevices'), width);
      const top = cardTop(theme, width, { title: config.title, overlap: 12 });
      return padded(stacked([top, content]), { bottom: CARD_INSET });
    },
  });
});
