import type { Surroundings } from '@/entities/surroundings';
import { isEntityId } from '@/home-assistant/entity';
import type { LineSeries, Point } from '@/scene/chart/chart';
import { drawChart } from '@/scene/chart/draw-chart';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { entityHistory, lastHours, type History } from '@/snapshot/resources/history';
import { floorTo, HOUR } from '@/snapshot/resources/series/range';
import { visibleColor } from '../parts/visible-color';
import { aggregated, evenEdges } from './aggregate';
import { emptyText } from './empty-text';
import { derived, historyPoints, historySamples } from './history-points';
import { bucketPoints } from './bucket-points';

export interface TrendOptions {
  /** 24 by default. */
  hours?: number;
  /** Shows the highs and lows rather than hourly means. */
  detailed?: boolean;
  /** The theme's accent by default. */
  color?: Color;
  /** The scale reaches at least this far. */
  limits?: { min?: number; max?: number };
}

const DEFAULT_HOURS = 24;

/** An entity's recent past as a line without axes. Calling it declares the need; the result draws. */
export function trend(
  s: Surroundings,
  entityId: string,
  options: TrendOptions = {},
): (area: Rect) => SceneNode[] {
  if (!isEntityId(entityId)) return () => [];
  const { hours = 0, detailed, color = s.theme.accent, limits } = options;
  const range = lastHours(s.now, hours > 0 ? hours : DEFAULT_HOURS);
  const resource = entityHistory(entityId, range);
  const history = s.home.read(resource);
  return (area) => {
    const line: LineSeries = {
      kind: 'line',
      points: !history ? [] : detailed ? historyPoints(history) : hourlyMeans(history),
      curve: 'smooth',
      color: visibleColor(s.theme, color),
      width: 2,
      fill: { opacity: 0.3, fade: true },
      grain: 5,
    };
    const chart = {
      start: range.start,
      end: s.now,
      bare: true,
      series: [line],
      axes: [{ softMin: limits?.min, softMax: limits?.max }],
      emptyText: emptyText(s, [resource]),
    };
    return [drawChart(area, chart, s)];
  };
}

function hourlyMeans(history: History): Point[] {
  return derived(history, 'hourly', () => {
    const { from, until } = history;
    const edges = evenEdges({ start: from, end: floorTo(until, HOUR) + HOUR }, HOUR);
    const means = aggregated(historySamples(history), { aggregate: 'avg', edges, until, fill: 'last' });
    return bucketPoints(means, 0.5, until);
  });
}
