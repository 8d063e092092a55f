import { HOUR } from '@/time';
import { overlaps } from '../areas';
import { faded } from '../color';
import type { GroupNode, Rect, SceneNode, Size, VectorPath } from '../nodes';
import { group, inset, vector, whole } from '../shapes';
import { paragraph } from '../text';
import { barPaths } from './bar-paths';
import type { Chart, ChartStyle, Position, Series } from './chart';
import { layersOf, type Layers } from './layers';
import { linePaths, tenths, type Projection } from './line-paths';
import { pill, PILL_HEIGHT } from './pill';
import { plotFrame, type PlotFrame } from './plot-frame';
import { timeLabels, timePosition } from './time-axis';
import { barTicks, timeTicks, type TimeTick } from './time-ticks';
import { valueLabels } from './value-axis';

const SMALLEST_PLOT = 8;
const NOTE_LINE = 16;

/** Lines, bands and bars over time, which runs to the right in every language. */
export function drawChart(area: Rect, chart: Chart, style: ChartStyle): GroupNode {
  const hasRoom = Math.min(area.width, area.height) >= SMALLEST_PLOT && chart.end > chart.start;
  return group(area, hasRoom && !style.isSurvey ? chartNodes(area, chart, style) : [], {
    leftToRight: true,
  });
}

function chartNodes(size: Size, chart: Chart, style: ChartStyle): SceneNode[] {
  const { theme, locale } = style;
  const layers = layersOf(chart, size.width);
  const frame = plotFrame(size, chart, layers, style);
  const { plot } = frame;
  if (!frame.axes.some(Boolean)) return emptyNote(size, chart.emptyText ?? locale.t('chart.noData'), style);
  if (Math.min(plot.width, plot.height) < SMALLEST_PLOT) return [];

  const x = timePosition(chart, plot.width);
  const ticks = frame.hasTimeAxis ? ticksFor(chart, layers, plot.width, style) : [];
  // Strokes along the plot's upper and lower edges must not be cut in half.
  const bleed = chart.bare ? 0 : 2;
  const project = (series: Series): Projection | undefined => {
    const y = frame.axes[series.axis ?? 0]?.scale.y;
    return y && { x, y: (value) => y(value) + bleed, width: plot.width, height: plot.height + bleed };
  };
  const grid = chart.bare ? [] : gridPaths(frame, layers.bars.length > 0 ? [] : ticks, x, bleed, style);
  const paths = [...grid, ...markPaths(layers, project), ...markerPaths(chart, x, plot.height + bleed)];
  return [
    vector(inset(plot, 0, -bleed), paths),
    ...frame.axes.flatMap((axis) => (axis ? valueLabels(axis, frame, style) : [])),
    ...timeLabels(ticks, x, plot, size.width, theme),
    ...seriesLabels(layers, frame, x, style),
    ...markerLabel(chart, plot, x, style),
  ];
}

function emptyNote(size: Size, words: string, { theme }: ChartStyle): SceneNode[] {
  const look = { size: 12, color: theme.secondaryText, align: 'center' } as const;
  const lineHeight = Math.min(NOTE_LINE, size.height);
  const lines = paragraph(whole(size), words, look, lineHeight);
  const top = (size.height - lines.length * lineHeight) / 2;
  return lines.map((line) => ({ ...line, y: line.y + top }));
}

function ticksFor(chart: Chart, { bars }: Layers, width: number, { locale }: ChartStyle): TimeTick[] {
  const bar = bars.find((layer) => layer.bars.length > 0)?.bars.at(-1);
  const isCalendarBar = bar && bar.end - bar.start >= 23 * HOUR;
  return isCalendarBar ? barTicks(bar, chart, width, locale) : timeTicks(chart, width, locale);
}

function gridPaths(
  frame: PlotFrame,
  ticks: TimeTick[],
  x: Position,
  top: number,
  { theme }: ChartStyle,
): VectorPath[] {
  const { width, height } = frame.plot;
  const scale = frame.axes.find((axis) => axis && axis.labels.length > 0)?.scale;
  const across = (y: number): string => `M0,${tenths(y + top)}H${tenths(width)}`;
  const down = ticks.map(({ time }) => `M${tenths(x(time))},${top}V${tenths(height + top)}`);
  const levels = scale?.ticks.map((tick) => across(scale.y(tick))) ?? [];
  const floor = scale && scale.min < 0 && scale.max >= 0 ? scale.y(0) : height;
  return [
    { d: down.join(''), stroke: faded(theme.divider, 0.45), strokeWidth: 1 },
    { d: levels.join(''), stroke: faded(theme.divider, 0.7), strokeWidth: 1 },
    { d: across(floor), stroke: faded(theme.secondaryText, 0.4), strokeWidth: 1 },
  ].filter(({ d }) => d);
}

function markPaths(
  { lines, bars }: Layers,
  project: (series: Series) => Projection | undefined,
): VectorPath[] {
  const places = Math.max(0, ...bars.map(({ place }) => place)) + 1;
  const drawnBars = bars.flatMap((layer) => {
    const projection = project(layer.series);
    return projection ? barPaths(layer, places, projection) : [];
  });
  const drawnLines = lines.flatMap((layer) => {
    const projection = project(layer.series);
    return projection ? linePaths(layer, projection) : [];
  });
  return [
    ...drawnLines.flatMap(({ fills }) => fills),
    ...drawnBars,
    ...drawnLines.flatMap(({ strokes }) => strokes),
  ];
}

function markerInSight({ marker, start, end }: Chart): Chart['marker'] {
  return marker && marker.time >= start && marker.time <= end ? marker : undefined;
}

function markerPaths(chart: Chart, x: Position, height: number): VectorPath[] {
  const marker = markerInSight(chart);
  if (!marker) return [];
  return [
    {
      d: `M${tenths(x(marker.time))},0V${tenths(height)}`,
      stroke: marker.color,
      strokeWidth: 1,
      dash: [3, 3],
    },
  ];
}

function markerLabel(chart: Chart, plot: Rect, x: Position, { theme }: ChartStyle): SceneNode[] {
  const marker = markerInSight(chart);
  return marker?.label ? pill(marker.label, plot.x + x(marker.time), plot.y, plot, theme, marker.color) : [];
}

function seriesLabels(
  layers: Layers,
  { plot, axes }: PlotFrame,
  x: Position,
  { theme }: ChartStyle,
): SceneNode[] {
  const taken: Rect[] = [];
  return [...layers.lines, ...layers.bars].flatMap((layer) => {
    const { labels = [], axis = 0, color } = layer.series;
    const y = axes[axis]?.scale.y;
    if (!y) return [];
    return labels.flatMap(({ time, value, text, below }) => {
      const beside = plot.y + y(value) + (below ? 0.75 : -0.75) * PILL_HEIGHT;
      const nodes = pill(text, plot.x + x(time), beside, plot, theme, color);
      if (nodes.some((node) => taken.some((other) => overlaps(node, other)))) return [];
      taken.push(...nodes);
      return nodes;
    });
  });
}
