import type { CardContext } from '@/cards/core/card';
import { numberText, quantity } from '@/entities/quantity';
import { range } from '@/libraries/d3-array';
import { faded } from '@/scene/color';
import { textWidth } from '@/scene/measure';
import { mixed } from '@/scene/mix';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, rect, vector } from '@/scene/shapes';
import { text } from '@/scene/text';
import { byMode } from '@/scene/theme';
import { serverConfig } from '@/snapshot/resources/server';
import { mapTile } from '@/snapshot/resources/tile';
import type { Viewport } from './projection';

/** In a lower map the ruler would lie on a marker's name. */
const LOWEST_WITH_RULER = 110;

const GRID = 32;
const LONGEST_RULER = 72;
const CREDIT_LINE = 14;

/** A plain canvas, and over it whichever tiles have come. `above` is drawn over all that is on the map. */
export function mapBackground(
  context: CardContext,
  area: Rect,
  viewport: Viewport,
  alwaysRuler: boolean,
): { below: SceneNode[]; above: SceneNode[] } {
  const { home, theme, tileTemplate } = context;
  const tiles = viewport.tiles.flatMap((tile): SceneNode[] => {
    const stored = tileTemplate ? home.read(mapTile(tileTemplate, tile)) : undefined;
    // Each reaches a little under the next, since Android rounds them to whole pixels.
    const side = tile.area.width + 0.5;
    return stored ? [{ kind: 'image', ...tile.area, width: side, height: side, uri: stored.uri }] : [];
  });
  const hasTiles = tiles.length > 0;
  const dusk = byMode(theme, '#00000000', faded(theme.background, 0.62));
  return {
    below: [...canvas(context, area), ...tiles, ...(hasTiles ? [box(area, { fill: dusk })] : [])],
    above: [
      ...(alwaysRuler || (!hasTiles && area.height >= LOWEST_WITH_RULER)
        ? ruler(context, area, viewport)
        : []),
      ...(hasTiles ? credit(context, area) : []),
    ],
  };
}

function canvas({ theme }: CardContext, area: Rect): SceneNode[] {
  const lines = [
    ...range((area.width / 2) % GRID, area.width, GRID).map(
      (x) => `M${x.toFixed(1)} 0v${Math.ceil(area.height)}`,
    ),
    ...range((area.height / 2) % GRID, area.height, GRID).map(
      (y) => `M0 ${y.toFixed(1)}h${Math.ceil(area.width)}`,
    ),
  ];
  return [
    box(area, { fill: mixed(theme.card, '#5b8bb0', 0.1) }),
    vector(area, [{ d: lines.join(''), stroke: faded(theme.text, 0.05), strokeWidth: 1 }]),
  ];
}

/** Without streets, only this tells how far apart the dots are. */
function ruler({ home, locale, theme }: CardContext, area: Rect, { metresPerDp }: Viewport): SceneNode[] {
  const longest = LONGEST_RULER * metresPerDp;
  const isImperial = home.read(serverConfig)?.unitSystem.length === 'mi';
  const [small, large] = isImperial
    ? ([
        ['ft', 0.3048],
        ['mi', 1609.344],
      ] as const)
    : ([
        ['m', 1],
        ['km', 1000],
      ] as const);
  const [unit, metres] = longest >= large[1] ? large : small;
  const magnitude = 10 ** Math.floor(Math.log10(longest / metres));
  const amount = magnitude * ([5, 2].find((step) => step * magnitude * metres <= longest) ?? 1);
  const length = (amount * metres) / metresPerDp;
  const color = theme.secondaryText;
  return [
    vector(rect(10, area.height - 14, length + 2, 6), [
      { d: `M1 0v4.5h${length.toFixed(1)}v-4.5`, stroke: color, strokeWidth: 1.2 },
    ]),
    text(
      rect(14, area.height - 25, LONGEST_RULER, 14),
      quantity(locale, numberText(locale, amount), unit).text,
      { size: 10, color },
    ),
  ];
}

function credit({ locale, theme }: CardContext, area: Rect): SceneNode[] {
  const words = locale.t('picture.map.attribution');
  const style = { size: 9, minSize: 7, color: theme.text };
  const width = Math.min(area.width, textWidth(words, style) + 14);
  const plate = rect(area.width - width, area.height - CREDIT_LINE, width, CREDIT_LINE);
  return [
    box(plate, { fill: faded(theme.card, 0.8) }),
    text({ ...plate, x: plate.x + 4, width: width - 12 }, words, style),
  ];
}
