import type { Block } from '@/cards/core/row';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import type { Color } from '@/scene/nodes';
import { box, centred, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { wrapped } from '../../layout/block';

const NARROWEST = 132;
const DISC = 32;
const TEXT_LEFT = DISC + 16;
const LINE = 16;
const HEIGHT = 40;

interface Amount {
  name: string;
  value: string;
  icon: string;
  color: Color;
}

/** A diagram's amounts without its lines, for a page on which the diagram could not be read. */
export function stationList(amounts: Amount[], width: number, theme: Theme): Block {
  const cellWidth = width / Math.max(1, Math.floor(width / NARROWEST));
  const cells = amounts.map((amount) => cellOf(amount, cellWidth, theme));
  return wrapped(cells, width, { gap: 0 });
}

function cellOf({ name, value, icon: symbol, color }: Amount, width: number, theme: Theme): Block {
  const disc = centred(rect(8, 0, DISC, HEIGHT), DISC);
  const line = rect(TEXT_LEFT, HEIGHT / 2, Math.max(1, width - TEXT_LEFT - 4), LINE);
  const nodes = [
    box(disc, { fill: faded(color, 0.2), radius: DISC / 2 }),
    icon(disc, symbol, color, 20),
    text({ ...line, y: line.y - LINE }, name, { size: 12, minSize: 11, color: theme.secondaryText }),
    text(line, value, { size: 13, minSize: 11, weight: 500, color: theme.text }),
  ];
  return { width, height: HEIGHT, nodes };
}
