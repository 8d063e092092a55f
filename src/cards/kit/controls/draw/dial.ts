import type { Color, Rect, SceneNode, VectorPath } from '@/scene/nodes';
import { vector } from '@/scene/shapes';

/** Places along a dial are shares from 0 to 1. */
export interface DialArc {
  from: number;
  to: number;
  color: Color;
}

export interface Dial {
  track: Color;
  arcs: DialArc[];
  handles: { at: number; color: Color }[];
  /** A small dot for the measured value. */
  marker?: { at: number; color: Color };
}

const SWEEP = 1.5 * Math.PI;
/** The dial is open at the bottom, so its drawing ends at this share of its diameter. */
export const DIAL_HEIGHT_SHARE = 0.88;

/** Three quarters of a ring, in a square. */
export function drawDial(square: Rect, { track, arcs, handles, marker }: Dial): SceneNode {
  const thickness = Math.max(8, square.width * 0.075);
  const centre = square.width / 2;
  const radius = centre - thickness / 2;
  const point = (share: number): string => {
    const angle = (share - 0.5) * SWEEP;
    return `${(centre + radius * Math.sin(angle)).toFixed(2)} ${(centre - radius * Math.cos(angle)).toFixed(2)}`;
  };
  // A stroke of no length is not drawn everywhere, so a dot is a very short arc.
  const stroke = (from: number, to: number, color: Color, strokeWidth: number): VectorPath => {
    const isLong = (to - from) * SWEEP > Math.PI;
    const d = `M${point(from)}A${radius} ${radius} 0 ${Number(isLong)} 1 ${point(Math.max(to, from + 0.001))}`;
    return { d, stroke: color, strokeWidth, cap: 'round' };
  };
  return vector({ ...square, height: square.width * DIAL_HEIGHT_SHARE + 2 }, [
    stroke(0, 1, track, thickness),
    ...arcs.map(({ from, to, color }) => stroke(from, to, color, thickness)),
    ...(marker ? [stroke(marker.at, marker.at, marker.color, thickness / 3)] : []),
    ...handles.flatMap(({ at, color }) => [
      stroke(at, at, color, thickness),
      stroke(at, at, '#ffffff', thickness * 0.7),
    ]),
  ]);
}
