import type { Locale } from '@/i18n/locale';
import { textWidth } from '../measure';
import type { Rect, Size } from '../nodes';
import { rect, whole } from '../shapes';
import type { Chart, ChartStyle, ValueAxis } from './chart';
import { extentOf, type Layers } from './layers';
import { TIME_AXIS_HEIGHT } from './time-axis';
import { TICK_FONT } from './time-ticks';
import { powerLabels, tickLabels, valueScale, type ValueScale } from './value-scale';

export interface PlacedAxis {
  axis: ValueAxis;
  scale: ValueScale;
  /** One for each tick. */
  labels: string[];
  /** The column beside the plot that the labels take, gap included. */
  left: number;
  width: number;
}

export interface PlotFrame {
  plot: Rect;
  /** By index, and undefined where nothing is plotted against the axis. */
  axes: (PlacedAxis | undefined)[];
  hasUnitRow: boolean;
  hasTimeAxis: boolean;
}

export const LABEL_GAP = 6;
export const UNIT_ROW = 14;
const HALF_LABEL = 7;

/** Shares a chart's room among its axes and its plot. */
export function plotFrame(
  size: Size,
  chart: Chart,
  layers: Layers,
  { locale, isFitted }: ChartStyle,
): PlotFrame {
  const { axes: wanted = [{}], bare } = chart;
  const hasTimeAxis = !bare && size.height >= (isFitted ? 76 : 48);
  const hasUnitRow =
    !bare &&
    size.height >= (isFitted ? 160 : 80) &&
    wanted.some(({ unit, labels }) => unit && labels !== 'none');
  const top = (hasUnitRow ? UNIT_ROW : 0) + HALF_LABEL;
  const height = bare ? size.height : size.height - top - (hasTimeAxis ? TIME_AXIS_HEIGHT : HALF_LABEL);
  const stroke = Math.max(
    0,
    ...layers.lines.map(({ series }) => Math.max(series.width, 2 * (series.dots ?? 0))),
  );
  const headroom = bare ? Math.min(height / 4, stroke / 2 + 2) : 0;
  const footroom = bare && layers.bars.length === 0 ? Math.max(headroom, height / 10) : 0;

  const taken = { left: 0, right: 0 };
  const axes = wanted.map((given, index) => {
    const axis: ValueAxis = bare ? { labels: 'none', ...given } : given;
    const extent = extentOf(layers, axis, index);
    if (!extent) return undefined;
    const scale = valueScale(axis, extent, height - footroom, headroom, isFitted);
    const labels = scale.ticks.length > 0 ? labelsWithin(size.width / 4, scale.ticks, axis, locale) : [];
    const widest = columnFor(labels);
    const side = axis.side ?? 'left';
    const width = Math.min(size.width / 3, Math.max(widest, index === 0 ? (chart.leastLeftMargin ?? 0) : 0));
    const left = side === 'left' ? taken.left : size.width - taken.right - width;
    taken[side] += width;
    return { axis, scale, labels, left, width };
  });
  const plot = bare ? whole(size) : rect(taken.left, top, size.width - taken.left - taken.right, height);
  return { plot, axes, hasUnitRow, hasTimeAxis };
}

function columnFor(labels: string[]): number {
  return Math.max(0, ...labels.map((label) => textWidth(label, TICK_FONT) + 1 + LABEL_GAP));
}

/** Numbers are written in full unless they take more than the room and can be shorter. */
function labelsWithin(room: number, ticks: number[], axis: ValueAxis, locale: Locale): string[] {
  const full = tickLabels(ticks, axis, locale);
  const short = columnFor(full) > room ? powerLabels(ticks, axis, locale) : undefined;
  return short && columnFor(short) < columnFor(full) ? short : full;
}
