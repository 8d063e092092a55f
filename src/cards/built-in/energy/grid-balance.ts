import type { CardKind } from '@/cards/core/card';
import { iconEmblem } from '@/cards/kit/cell/emblem';
import { plainFigure } from '@/cards/kit/cell/gist';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { amountText, UNKNOWN } from '@/cards/kit/energy/amounts';
import { sourceColor } from '@/cards/kit/energy/colors';
import { defineEnergyCard, openControl, titled } from '@/cards/kit/energy/define-energy-card';
import { isRecorded, metersOf, meterTotal } from '@/cards/kit/energy/model/energy-day';
import { blockCard } from '@/cards/kit/layout/block-card';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, group, inset, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';

const HEIGHT = 120.8;
const SIDE = 13;
const TEXT_START = 60;
const TERM_GAP = 4;

/** Coloured words on one line, made smaller together where they are too wide. */
function equation(area: Rect, terms: [string, Color][]): SceneNode {
  const natural = terms.map(([words]) => textWidth(words, { size: 12 }) + TERM_GAP);
  const factor = Math.min(1, area.width / natural.reduce((all, width) => all + width));
  let x = 0;
  const nodes = terms.map(([words, color], at) => {
    const place = rect(x, 0, (natural[at] as number) * factor, area.height);
    x += place.width;
    return text(place, words, { size: 12 * factor, color });
  });
  return group({ ...area, width: x }, nodes, { leftToRight: true });
}

export const gridBalanceCard: CardKind = defineEnergyCard(titled, (config, context, day) => {
  const { theme, locale } = context;
  const title = config.title || locale.t('energy.gridBalance');
  const bought = meterTotal(day, metersOf(day.setup, 'grid', false));
  const sold = meterTotal(day, metersOf(day.setup, 'grid', true));
  const net = bought - sold;
  const isKnown = isRecorded(day, metersOf(day.setup, 'grid'));
  const words = (kWh: number): string => (isKnown ? amountText(locale, kWh, 'kWh') : UNKNOWN);
  const colorOf = (signed: number): Color => sourceColor(theme, 'grid', signed < 0);

  /** Export grows to the left of the middle, and import to the right. */
  function balance(area: Rect): SceneNode[] {
    const middle = area.width / 2;
    const bar = (signed: number, opacity: number): SceneNode[] => {
      const width = (middle * Math.abs(signed)) / Math.max(...[bought, sold, net].map(Math.abs));
      const place = rect(signed < 0 ? middle - width : middle, 0, width, area.height);
      return width > 0 ? [box(place, { fill: faded(colorOf(signed), opacity) })] : [];
    };
    const bars = [
      box(whole(area), { fill: theme.control }),
      ...bar(-sold, 0.3),
      ...bar(bought, 0.3),
      ...bar(net, 1),
    ];
    return [
      group(area, bars, { clip: 12 }),
      box(rect(area.x + middle - 1, area.y - 4, 2, area.height + 8), { fill: theme.text, radius: 1 }),
    ];
  }

  return blockCard(context, {
    masonrySize: 1,
    body: openControl(context, title),
    forCell: () =>
      gistShape(theme, {
        name: config.title || locale.t(net < 0 ? 'energy.netExport' : 'energy.netImport'),
        emblem: iconEmblem(theme, { icon: 'transmission-tower', color: colorOf(net) }),
        figure: plainFigure(words(Math.abs(net))),
        visuals: [
          { least: { width: 120, height: 44 }, mostHeight: 60, draw: (area) => balance(inset(area, 0, 8)) },
        ],
        body: openControl(context, title),
      }),
    layOut(width) {
      const room = Math.max(1, width - TEXT_START - SIDE);
      const nodes = [
        icon(rect(SIDE, 13, 36, 36), 'transmission-tower', theme.secondaryText),
        text(rect(TEXT_START, 13, room, 20), title, { size: 14, weight: 500, color: theme.text }),
        equation(rect(TEXT_START, 33, room, 16), [
          [words(bought), colorOf(1)],
          ['-', theme.secondaryText],
          [words(sold), colorOf(-1)],
          ['=', theme.secondaryText],
          [words(net), colorOf(net)],
        ]),
        ...balance(rect(SIDE, 63, width - 2 * SIDE, 42)),
      ];
      return { width, height: HEIGHT, nodes };
    },
  });
});
