import { formatNumber } from '@/i18n/format';
import { pie } from '@/libraries/d3';
import { faded } from '../color';
import type { Color, GroupNode, Rect, SceneNode, VectorPath } from '../nodes';
import { centred, group, rect, vector, whole } from '../shapes';
import { text } from '../text';
import type { ChartStyle } from './chart';
import { inkOn } from './paint';

export interface Share {
  value: number;
  color: Color;
}

const TURN = 2 * Math.PI;
const SMALLEST_LABELLED = 0.07;

/** Angles run clockwise from the top, around the middle of a square whose side is twice `middle`. */
function pointAt(middle: number, radius: number, angle: number): [x: number, y: number] {
  const place = (offset: number): number => Math.round((middle + radius * offset) * 100) / 100;
  return [place(Math.sin(angle)), place(-Math.cos(angle))];
}

/** In two halves, since one arc cannot describe a whole circle. */
function arcTo(middle: number, radius: number, from: number, to: number): string {
  const half = (angle: number): string =>
    `A${radius},${radius} 0 0 ${to > from ? 1 : 0} ${pointAt(middle, radius, angle).join()}`;
  return `${pointAt(middle, radius, from).join()}${half((from + to) / 2)}${half(to)}`;
}

function squareIn(area: Rect): { square: Rect; middle: number } {
  const middle = Math.max(0, Math.floor(Math.min(area.width, area.height) / 2));
  return { square: centred(area, 2 * middle), middle };
}

function middleText(
  square: Rect,
  room: number,
  label: string | undefined,
  { theme }: ChartStyle,
): SceneNode[] {
  if (!label || room < 30) return [];
  const style = { size: 20, minSize: 9, weight: 500, color: theme.text, align: 'center' } as const;
  return [text(centred(whole(square), room, 26), label, style)];
}

/** A pie, or a donut whose hole is a share of its radius. Values of zero or less take no room. */
export function drawPie(
  area: Rect,
  shares: Share[],
  hole: number,
  label: string | undefined,
  style: ChartStyle,
): GroupNode {
  const { square, middle } = squareIn(area);
  const inner = Math.round(middle * hole);
  const slices = pie<Share>()
    .sort(null)
    .value(({ value }) => value)(shares.filter(({ value }) => value > 0));
  const ring = (from: number, to: number): string =>
    `M${arcTo(middle, middle, from, to)}L${inner ? arcTo(middle, inner, to, from) : `${middle},${middle}`}Z`;
  const border = slices.length > 1 ? { stroke: style.theme.card, strokeWidth: 2 } : {};
  const paths = slices.map(({ startAngle, endAngle, data }) => ({
    d: ring(startAngle, endAngle),
    fill: data.color,
    ...border,
  }));
  const percentages = slices.flatMap(({ startAngle, endAngle, data }) => {
    const share = (endAngle - startAngle) / TURN;
    if (share < SMALLEST_LABELLED || middle - inner < 26) return [];
    const [x, y] = pointAt(middle, inner ? (middle + inner) / 2 : middle * 0.65, (startAngle + endAngle) / 2);
    const color = inkOn(data.color);
    const words = formatNumber(style.locale, share, { style: 'percent' });
    return text(rect(x - 20, y - 8, 40, 16), words, { size: 11, weight: 500, color, align: 'center' });
  });
  const disc = vector(
    whole(square),
    paths.length > 0 ? paths : [{ d: ring(0, TURN), fill: style.theme.control }],
  );
  return group(square, [disc, ...percentages, ...middleText(square, inner * 1.7, label, style)], {
    leftToRight: true,
  });
}

/** A ring for each share, from the outside in, filled by its value from 0 to 1. */
export function drawRings(
  area: Rect,
  shares: Share[],
  label: string | undefined,
  style: ChartStyle,
): GroupNode {
  const { square, middle } = squareIn(area);
  const pitch = Math.min(middle / 4, (middle * 0.65) / shares.length);
  const paths = shares.flatMap(({ value, color }, at): VectorPath[] => {
    const radius = middle - (at + 0.5) * pitch;
    const stroke = (to: number, paint: Color): VectorPath => ({
      d: `M${arcTo(middle, radius, 0, to)}`,
      stroke: paint,
      strokeWidth: pitch * 0.75,
      cap: 'round',
    });
    return [
      stroke(TURN, faded(color, 0.18)),
      ...(value > 0 ? [stroke(TURN * Math.min(1, value), color)] : []),
    ];
  });
  const room = (middle - shares.length * pitch) * 1.7;
  return group(square, [vector(whole(square), paths), ...middleText(square, room, label, style)], {
    leftToRight: true,
  });
}
