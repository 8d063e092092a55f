import { line } from '@/libraries/d3';
import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode, VectorPath } from '@/scene/nodes';
import { vector } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import type { Point, Viewport } from './projection';
import type { Subject } from './subjects';

/** A trail fades towards its start in this many steps. */
const FADES = 6;
const LEAST_STEP_DP = 2;

export function zoneColor({ entity }: Subject, theme: Theme): Color {
  return entity.attributes.passive ? theme.secondaryText : theme.accent;
}

/** The zones' circles, the circles of accuracy and the trails. */
export function overlays(subjects: Subject[], viewport: Viewport, area: Rect, theme: Theme): SceneNode {
  const circles = subjects.flatMap((subject): VectorPath[] => {
    const { x, y } = viewport.project(subject.place);
    const r = Math.round((subject.place.radius ?? 0) / viewport.metresPerDp);
    const d = `M${(x - r).toFixed(1)} ${y.toFixed(1)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
    const color = subject.isZone ? zoneColor(subject, theme) : subject.color;
    return r > 0
      ? [{ d, fill: faded(color, 0.16), stroke: faded(color, subject.isZone ? 0.8 : 0.35), strokeWidth: 1.2 }]
      : [];
  });
  const trails = subjects.flatMap(({ trail, color }) => fading(thinned(trail.map(viewport.project)), color));
  return vector(area, [...circles, ...trails]);
}

function thinned(points: Point[]): Point[] {
  const kept: Point[] = [];
  for (const point of points) {
    const last = kept.at(-1);
    if (!last || Math.hypot(point.x - last.x, point.y - last.y) >= LEAST_STEP_DP) kept.push(point);
  }
  return kept;
}

function fading(points: Point[], color: Color): VectorPath[] {
  const endOf = (step: number): number => Math.floor(((points.length - 1) * step) / FADES);
  return Array.from({ length: FADES }, (_, step) => step).flatMap((step) => {
    const stretch = points.slice(endOf(step), endOf(step + 1) + 1);
    const d = stretch.length > 1 && line().digits(1)(stretch.map(({ x, y }) => [x, y]));
    return d
      ? { d, stroke: faded(color, 0.25 + (0.75 * (step + 1)) / FADES), strokeWidth: 3, cap: 'round' }
      : [];
  });
}
