import type { Block } from '@/cards/core/row';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import { box, centred, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { stacked, wrapped } from '../../layout/block';
import { iconLabel } from '../../text/icon-label';
import type { Station } from './station';

const NARROWEST = 132;
const DISC = 32;
const TEXT_LEFT = DISC + 16;
const LINE = 16;
const MARGIN = 3;

/** A diagram's stations without their lines, for a page on which the diagram could not be read. */
export function stationList(stations: Station[], width: number, theme: Theme): Block {
  const cellWidth = width / Math.max(1, Math.floor(width / NARROWEST));
  const cells = stations.map((station) => cellOf(station, cellWidth, theme));
  return wrapped(cells, width, { gap: 0 });
}

function cellOf({ name, note, icon: symbol, color, lines }: Station, width: number, theme: Theme): Block {
  const area = rect(TEXT_LEFT, 0, Math.max(1, width - TEXT_LEFT - 4), LINE);
  const title = text(area, note ? `${name} · ${note}` : name, { size: 12, color: theme.secondaryText });
  const amounts = lines.map((line) => {
    const style = { size: 13, minSize: 11, weight: 500, color: theme.text } as const;
    return iconLabel({ icon: line.icon, iconSize: 12, gap: 2, label: line.text, style }).draw(area);
  });
  const words = stacked([[title], ...amounts].map((nodes) => ({ width, height: LINE, nodes })));
  const height = words.height + 2 * MARGIN;
  const disc = centred(rect(8, 0, DISC, height), DISC);
  return {
    width,
    height,
    nodes: [
      box(disc, { fill: faded(color, 0.2), radius: DISC / 2 }),
      icon(disc, symbol, color, 20),
      ...words.nodes.map((node) => ({ ...node, y: node.y + MARGIN })),
    ],
  };
}
