import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, group, rect, whole } from '@/scene/shapes';

export interface Meter {
  /** From 0 to 1. */
  share: number;
  color: Color;
  radius: number;
  /** It fills from the bottom. */
  upright?: boolean;
  /** Where a target is marked, from 0 to 1. */
  mark?: number;
  /** The fill is a tint, so that text can be read on it. */
  pale?: boolean;
}

export function meter(area: Rect, { share, color, radius, upright, mark, pale }: Meter): SceneNode {
  const { width, height } = area;
  const span = (from: number, length: number): Rect =>
    upright ? rect(0, height - from - length, width, length) : rect(from, 0, length, height);
  const full = upright ? height : width;
  const parts = [
    box(whole(area), { fill: faded(color, pale ? 0.14 : 0.2) }),
    ...(share * full >= 0.5 ? [box(span(0, share * full), { fill: faded(color, pale ? 0.42 : 1) })] : []),
    ...(mark === undefined ? [] : [box(span(mark * (full - 2), 2), { fill: color })]),
  ];
  return group(area, parts, { clip: radius });
}
