import { defineCard, type CardKind } from '@/cards/core/card';
import { entityField, rawField, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { rowsVisual } from '@/cards/kit/cell/rows';
import { entityList } from '@/cards/kit/entities/entity-list';
import { padded, stacked, wrapped } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { cardTop } from '@/cards/kit/text/card-title';
import { textBlock } from '@/cards/kit/text/text-block';
import { namedColor } from '@/entities/color';
import { deviceClassOf } from '@/entities/domains';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { domainOf, textAttribute, type EntityState } from '@/home-assistant/entity';
import { sum } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { seriesColor } from '@/scene/chart/paint';
import { faded } from '@/scene/color';
import { textWidth } from '@/scene/measure';
import type { Color } from '@/scene/nodes';
import { box, centred, group, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';

const schema = v.object({
  title: textField,
  entities: entityList(v.object({ entity: entityField, name: rawField, color: rawField })),
});

interface Share {
  name: string;
  state: string;
  /** Zero for one that takes no part of the bar. */
  amount: number;
  color: Color;
}

const BAR_HEIGHT = 12;
const LEGEND_LINE = 19.2;
const PREFIXES: Record<string, number> = { T: 1e12, G: 1e9, M: 1e6, k: 1e3, m: 1e-3, µ: 1e-6, μ: 1e-6 };

export const distributionCard: CardKind = defineCard(schema, ({ title, entities = [] }, context) => {
  const { theme, locale } = context;
  const comparable = areOfOneKind(entities.flatMap(({ entity }) => context.home.state(entity) ?? []));
  const shares = entities.map((entry, at): Share => {
    const entity = readEntity(context, entry.entity);
    return {
      name: entity ? entityName(context, entity, entry.name) : entry.entity,
      state: entity ? stateText(context, entity) : '',
      amount: entity && comparable ? amountOf(entity) : 0,
      color: namedColor(theme, entry.color) ?? seriesColor(theme, at),
    };
  });
  function layOut(cardWidth: number): Block {
    const width = cardWidth - 2 * CARD_INSET;
    const empty = { size: 14, color: theme.secondaryText, align: 'center' } as const;
    const top = shares.some(({ amount }) => amount > 0)
      ? bar(shares, width)
      : textBlock(locale.t('list.distribution.empty'), empty, width);
    const legend = wrapped(
      shares.map((share) => legendItem(theme, share, width)),
      width,
      { gap: 12, lineGap: 6 },
    );
    return stacked([
      cardTop(theme, cardWidth, { title }),
      padded(stacked([{ ...top, keepWithNext: true }, legend], 12), { left: CARD_INSET, bottom: CARD_INSET }),
    ]);
  }
  const label = [title, ...shares.map(({ name, state }) => `${name} ${state}`)].filter(Boolean).join(', ');
  const body = { label: label || locale.t('list.distribution.empty'), tap: { kind: 'open' } } as const;
  const total = sum(shares, ({ amount }) => amount) || 1;
  const rows = shares.map(({ name, state, color, amount }) => ({
    label: name,
    detail: state,
    color,
    share: amount / total,
  }));
  return blockCard(context, {
    layOut,
    grid: { columns: 12, rows: 'auto', min_columns: 3 },
    masonrySize: 3,
    body,
    forCell: () => gistShape(theme, { name: title, visuals: rowsVisual(context, rows), body }),
  });
});

/** Shares of a sum of watts and degrees would mean nothing, and the frontend refuses to draw them. */
function areOfOneKind(entities: EntityState[]): boolean {
  return new Set(entities.map((entity) => `${domainOf(entity.entityId)}.${deviceClassOf(entity)}`)).size <= 1;
}

/** In the unit without its prefix, so that watts and kilowatts can share a bar. */
function amountOf(entity: EntityState): number {
  const prefix = /^(.)(Wh?|VAh?|varh?|V|Ah?|J|cal|bar|g|L|l|B|bit|Hz|Pa|m|s)(\/|$)/.exec(
    textAttribute(entity, 'unit_of_measurement') ?? '',
  )?.[1];
  const amount = Number(entity.state) * (lookUp(PREFIXES, prefix) ?? 1);
  return Number.isFinite(amount) ? Math.max(0, amount) : 0;
}

function bar(shares: Share[], width: number): Block {
  const total = (some: Share[]): number => sum(some, ({ amount }) => amount);
  const endOf = (count: number): number => (width * total(shares.slice(0, count))) / total(shares);
  const area = rect(0, 0, width, BAR_HEIGHT);
  const segments = shares
    .map(({ color }, at) => box(rect(endOf(at), 0, endOf(at + 1) - endOf(at), BAR_HEIGHT), { fill: color }))
    .filter((segment) => segment.width > 0);
  return { ...area, nodes: [group(area, segments, { clip: 4 })] };
}

function legendItem(theme: Theme, { name, state, amount, color }: Share, mostWidth: number): Block {
  const font = { size: 12 };
  const stateWidth = Math.min(textWidth(state, font), mostWidth / 2);
  const nameWidth = Math.max(1, Math.min(textWidth(name, font), mostWidth - 24 - stateWidth));
  const at = (x: number, width: number): ReturnType<typeof rect> => rect(x, 0, width, LEGEND_LINE);
  const nodes = [
    box(centred(at(0, 12), 12), { fill: amount > 0 ? color : faded(color, 0.4), radius: 6 }),
    text(at(16, nameWidth), name, { ...font, color: amount > 0 ? theme.text : theme.secondaryText }),
    ...(state
      ? [text(at(24 + nameWidth, stateWidth), state, { ...font, minSize: 10, color: theme.secondaryText })]
      : []),
  ];
  return { width: 24 + nameWidth + stateWidth, height: LEGEND_LINE, nodes };
}
