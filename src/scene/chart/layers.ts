import type { Chart, Reading, ValueAxis } from './chart';
import type { LineLayer } from './line-paths';
import { visibleRuns } from './reduce';
import { stackBars, stackLines, type BarLayer } from './stack';
import { FINEST, type Extent } from './value-scale';

/** A chart's series, stacked, cut to its span and reduced to its width. */
export interface Layers {
  lines: LineLayer[];
  bars: BarLayer[];
}

export function layersOf(chart: Chart, width: number): Layers {
  const lines = stackLines(chart.series.filter((series) => series.kind === 'line')).map((series) => {
    const columns = width / (series.grain ?? 1);
    return {
      series,
      runs: visibleRuns(series.points, series.curve, chart, columns),
      baseRuns: series.base && visibleRuns(series.base, series.curve, chart, columns),
    };
  });
  const barSeries = chart.series
    .filter((series) => series.kind === 'bar')
    .map((series) => ({
      ...series,
      bars: series.bars.filter(({ start, end }) => end > chart.start && start < chart.end),
    }));
  return { lines, bars: stackBars(barSeries) };
}

/** Where a layer's marks end. */
export function readingsOf(layer: LineLayer | BarLayer): Reading[] {
  if ('runs' in layer) return [...layer.runs, ...(layer.baseRuns ?? [])].flat();
  return layer.bars.map(({ start, end, base, value }) => ({ time: (start + end) / 2, value: base + value }));
}

/** Undefined if nothing is plotted against the axis. */
export function extentOf({ lines, bars }: Layers, axis: ValueAxis, index: number): Extent | undefined {
  const layers = [...lines, ...bars].filter(({ series }) => (series.axis ?? 0) === index);
  let [low, high] = [Infinity, -Infinity];
  let isEmpty = true;
  for (const layer of layers) {
    for (const { value } of readingsOf(layer)) {
      isEmpty = false;
      if (axis.logarithmic && value <= FINEST) continue;
      if (value < low) low = value;
      if (value > high) high = value;
    }
  }
  if (isEmpty) return undefined;
  if (low > high) return [0, 0];
  const standsOnZero = layers.some(({ series }) => series.kind === 'bar' || series.stack !== undefined);
  if (!standsOnZero) return [low, high];
  if (axis.logarithmic) return [low / 2, high];
  if (!axis.floatingBars || low <= 0) return [Math.min(0, low), Math.max(0, high)];
  // The shortest bar keeps a stub.
  return [Math.max(0, low - (high - low) / 8), high];
}
