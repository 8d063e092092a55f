import { groups } from '@/libraries/d3-array';
import type { Color, VectorPath } from '../nodes';
import { tenths, type Projection } from './line-paths';
import { thresholdColor } from './paint';
import type { BarLayer } from './stack';

interface Shape {
  left: number;
  width: number;
  /** In dp from the top: where it stands, and where it ends. */
  foot: number;
  head: number;
  rounded: boolean;
  color: Color;
}

const FILLED_SHARE = 0.76;
const WIDEST = 44;
const CORNER = 3;
/** Thinner bars share a column of this width, in which the longest shows. */
const THINNEST = 1;

export function barPaths(layer: BarLayer, places: number, projection: Projection): VectorPath[] {
  const byColor = groups(shapesOf(layer, places, projection), ({ color }) => color);
  return byColor.map(([fill, shapes]) => ({ d: shapes.map(outline).join(''), fill }));
}

function shapesOf({ series, bars, place }: BarLayer, places: number, { x, y, height }: Projection): Shape[] {
  const shapes = new Map<string | number, Shape>();
  const inSight = (value: number): number => Math.min(height, Math.max(0, y(value)));
  bars.forEach(({ start, end, value, base, outermost }, at) => {
    const [foot, head] = [inSight(base), inSight(base + value)];
    if (foot === head) return;
    const period = x(end) - x(start);
    const room = Math.min(period * FILLED_SHARE, WIDEST * places) / places;
    const left = x(start) + (period - room * places) / 2 + room * place;
    const color = (series.thresholds && thresholdColor(series.thresholds, value)) ?? series.color;
    if (room >= THINNEST) {
      const gap = places > 1 && room > 4 ? 1 : 0;
      return void shapes.set(at, {
        left: left + gap / 2,
        width: room - gap,
        foot,
        head,
        rounded: outermost,
        color,
      });
    }
    const column = Math.floor(left / THINNEST);
    const key = `${column}/${value < 0}`;
    const rival = shapes.get(key);
    if (rival && (value < 0 ? rival.head >= head : rival.head <= head)) return;
    // A period of a little over one column skips one now and then, which would look like missing data.
    const columns = places > 1 ? 1 : Math.max(1, Math.floor((left + period) / THINNEST) - column);
    shapes.set(key, {
      left: column * THINNEST,
      width: columns * THINNEST,
      foot,
      head,
      rounded: false,
      color,
    });
  });
  return [...shapes.values()];
}

function outline({ left, width, foot, head, rounded }: Shape): string {
  const [from, to, end] = [tenths(left), tenths(left + width), tenths(head)];
  const start = `M${from},${tenths(foot)}`;
  const radius = rounded ? Math.min(CORNER, width / 2, Math.abs(foot - head)) : 0;
  if (radius < 1) return `${start}V${end}H${to}V${tenths(foot)}Z`;
  const shoulder = tenths(head + Math.sign(foot - head) * radius);
  const cap = `Q${from},${end} ${tenths(from + radius)},${end}H${tenths(to - radius)}Q${to},${end} ${to},${shoulder}`;
  return `${start}V${shoulder}${cap}V${tenths(foot)}Z`;
}
