import { pie } from '@/libraries/d3';
import type { Color, Rect, SceneNode, VectorPath } from '@/scene/nodes';
import { box, centred, rect, vector } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { iconLabel, type IconLabel } from '../../text/icon-label';

export interface StationLine {
  text: string;
  /** An arrow before the text. */
  icon?: string;
  color?: Color;
}

/** One circle of a flow diagram. */
export interface Station {
  name: string;
  icon: string;
  /** Beside the icon. */
  note?: string;
  color: Color;
  lines: StationLine[];
  /** Divides the ring, in place of its one colour. */
  shares?: { value: number; color: Color }[];
}

export const DIAMETER = 80;
const LINE = 15;

function ring({ color, shares = [] }: Station): VectorPath[] {
  const radius = DIAMETER / 2;
  const parts = shares.filter(({ value }) => value > 0);
  const middle = radius - (parts.length > 0 ? 2 : 1);
  const point = (angle: number): string =>
    `${(radius + middle * Math.sin(angle)).toFixed(2)} ${(radius - middle * Math.cos(angle)).toFixed(2)}`;
  const reach = (angle: number): string => `A${middle} ${middle} 0 0 1 ${point(angle)}`;
  return pie<{ value: number; color: Color }>()
    .sort(null)
    .value(({ value }) => value)(parts.length > 0 ? parts : [{ value: 1, color }])
    .map(({ startAngle, endAngle, data }) => ({
      // In two halves, since one arc cannot describe a whole circle.
      d: `M${point(startAngle)}${reach((startAngle + endAngle) / 2)}${reach(endAngle)}`,
      stroke: data.color,
      strokeWidth: 2 * (radius - middle),
    }));
}

export function drawStation(area: Rect, station: Station, theme: Theme): SceneNode[] {
  const iconSize = station.lines.length > 1 ? 20 : 24;
  const top = area.y + (DIAMETER - iconSize - station.lines.length * LINE) / 2 - 2;
  const row = (
    y: number,
    height: number,
    parts: Omit<IconLabel, 'gap' | 'style'>,
    color: Color = theme.text,
  ): SceneNode[] => {
    const label = iconLabel({ ...parts, gap: 1, style: { size: 12, minSize: 8, color } });
    return label.draw(
      centred(rect(area.x, y, DIAMETER, height), Math.min(label.width + 0.5, DIAMETER - 14), height),
    );
  };
  return [
    box(area, { fill: theme.card, radius: DIAMETER / 2 }),
    vector(area, ring(station)),
    ...row(top, iconSize, { icon: station.icon, iconSize, label: station.note }),
    ...station.lines.flatMap(({ text, icon, color }, at) =>
      row(top + iconSize + 1 + at * LINE, LINE, { icon, iconSize: 11, label: text }, color),
    ),
  ];
}
