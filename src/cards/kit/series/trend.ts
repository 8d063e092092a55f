import type { Environment } from '@/entities/environment';
import { isEntityId } from '@/home-assistant/entity';
import type { LineSeries, Point } from '@/scene/chart/chart';
import { drawChart } from '@/scene/chart/draw-chart';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { entityHistory, type History } from '@/snapshot/resources/history';
import { floorTo, HOUR, lastHours, MINUTE } from '@/time';
import { visibleColor } from '../entities/visible-color';
import { aggregated, evenEdges } from './aggregate';
import { bucketPoints } from './bucket-points';
import { caveat, emptyText } from './empty-text';
import { derived, historyPoints, historySamples, orPresentState } from './history-points';

export interface TrendOptions {
  /** 24 by default. */
  hours?: number;
  /** Shows the highs and lows rather than means. */
  detailed?: boolean;
  /** The theme's accent by default. */
  color?: Color;
  /** The scale reaches at least this far. */
  limits?: { min?: number; max?: number };
  hasAxes?: boolean;
}

const DEFAULT_HOURS = 24;
/** A mean spans the longest of these minutes that cuts the range into `LEAST_STEPS`. */
const STEP_MINUTES = [60, 30, 20, 15, 10, 5, 3, 2, 1];
const LEAST_STEPS = 10;

/** An entity's recent past as a line without axes. Calling it declares the need; the result draws. */
export function trend(
  env: Environment,
  entityId: string,
  options: TrendOptions = {},
): (area: Rect) => SceneNode[] {
  if (!isEntityId(entityId)) return () => [];
  const { hours = 0, detailed, color = env.theme.accent, limits } = options;
  const range = lastHours(env.now, hours > 0 ? hours : DEFAULT_HOURS);
  const resource = entityHistory(entityId, range, [], true);
  const stored = env.home.read(resource);
  // Only an entity without a past needs its state.
  const history = stored?.times.length === 0 ? orPresentState(stored, env.home.state(entityId)) : stored;
  return (area) => {
    const line: LineSeries = {
      kind: 'line',
      points: history ? trendPoints(history, env.now - range.start, detailed) : [],
      curve: 'smooth',
      color: visibleColor(env.theme, color),
      width: 2,
      fill: { opacity: 0.3, fade: true },
      grain: 5,
    };
    const chart = {
      start: range.start,
      end: env.now,
      bare: !options.hasAxes,
      series: [line],
      axes: [{ softMin: limits?.min, softMax: limits?.max }],
      emptyText: emptyText(env, [resource]),
    };
    return [drawChart(area, chart, env), ...caveat(env, [resource], area)];
  };
}

function trendPoints(history: History, span: number, detailed: boolean | undefined): Point[] {
  const { from, until, times } = history;
  // Means of fewer readings than steps would only flatten them.
  if (detailed || times.length <= Math.max(LEAST_STEPS, span / HOUR)) {
    return derived(history, 'held', () => withLongHolds(historyPoints(history), span));
  }
  return derived(history, 'means', () => {
    const step = MINUTE * (STEP_MINUTES.find((minutes) => minutes * MINUTE * LEAST_STEPS <= span) ?? 1);
    const edges = evenEdges({ start: from, end: floorTo(until, step) + step }, step);
    const means = aggregated(historySamples(history), { aggregate: 'avg', edges, until, fill: 'last' });
    return bucketPoints(means, 0.5, until);
  });
}

/**
 * Only changes are recorded, so a curve through them would turn a day of rest into a slow rise. A value
 * holds until just before the next if that is far off, and until a gap in any case.
 */
function withLongHolds(points: Point[], span: number): Point[] {
  return points.flatMap((point, at) => {
    const next = points[at + 1];
    if (!next || point.value === null) return point;
    if (next.value === null) return [point, { ...point, time: next.time }];
    const isLong = next.time - point.time > span / LEAST_STEPS;
    return isLong ? [point, { ...point, time: next.time - span / 50 }] : point;
  });
}
