import { curveLinear, curveMonotoneX, line } from '@/libraries/d3';
import { faded } from '../color';
import type { VectorPath } from '../nodes';
import type { Curve, LineSeries, Position, Reading } from './chart';
import { fadingGradient, thresholdGradient } from './paint';

export interface LineLayer {
  series: LineSeries;
  runs: Reading[][];
  baseRuns?: Reading[][];
}

export interface Projection {
  x: Position;
  y: Position;
  width: number;
  height: number;
}

/** A run shorter than this is drawn as a dot, since its line would not be seen. */
const SHORTEST_LINE = 1;
/** The radius of a dot that is all there is of its series. */
const LONE_DOT = 3;

/** Narrower steps are drawn as slopes: as stairs they would only make the line ragged. */
const NARROWEST_STEP = 4;

type Corner = [x: number, y: number];

function corners(run: Reading[], curve: Curve, { x, y }: Projection): Corner[] {
  const all: Corner[] = [];
  for (const { time, value } of run) {
    const [across, last] = [x(time), all.at(-1)];
    if (curve === 'step' && last && across - last[0] >= NARROWEST_STEP) all.push([across, last[1]]);
    all.push([across, y(value)]);
  }
  return all;
}

function trace(through: Corner[], curve: Curve): string {
  // A monotone curve never swings beyond its points, so it shows no value that was not recorded.
  const generate = line().curve(curve === 'smooth' ? curveMonotoneX : curveLinear);
  return (generate.digits(1)(through) ?? '').replace(/Z$/, '');
}

export function tenths(dp: number): number {
  return Math.round(dp * 10) / 10;
}

function dotPath(x: number, y: number, radius: number): string {
  const half = (direction: number): string => `a${radius},${radius} 0 1 0 ${2 * radius * direction},0`;
  return `M${tenths(x - radius)},${tenths(y)}${half(1)}${half(-1)}`;
}

/** Fills and strokes apart, so that no series' fill veils another's line. */
export function linePaths(
  layer: LineLayer,
  projection: Projection,
): { fills: VectorPath[]; strokes: VectorPath[] } {
  const { series, runs } = layer;
  const { x, y } = projection;
  const { width, dash, thresholds, dots } = series;
  const traces = runs.map((run) => trace(corners(run, series.curve, projection), series.curve));
  const paint = thresholds ? thresholdGradient(thresholds, y, 1) : series.color;
  const isLone = runs.length === 1 && runs[0]?.every(({ value }, _, [first]) => value === first?.value);
  const isSpeck = (run: Reading[]): boolean =>
    x((run.at(-1) as Reading).time) - x((run[0] as Reading).time) < (isLone ? LONE_DOT : SHORTEST_LINE);
  const dotted = dots ? runs.flat() : width > 0 ? runs.filter(isSpeck).flat() : [];
  const radius = dots ?? Math.max(isLone ? LONE_DOT : 2, width);
  // A new entity's only reading lies on the plot's edge, which would cut its dot in half.
  const centre = (time: number): number =>
    dots ? x(time) : Math.max(radius, Math.min(projection.width - radius, x(time)));
  const strokes: VectorPath[] = [
    {
      d: width > 0 ? traces.join('') : '',
      stroke: paint,
      strokeWidth: width,
      cap: dash ? 'butt' : 'round',
      dash,
    },
    { d: dotted.map(({ time, value }) => dotPath(centre(time), y(value), radius)).join(''), fill: paint },
  ];
  return { fills: fillPaths(layer, traces, projection), strokes: strokes.filter(({ d }) => d) };
}

function fillPaths(
  { series, runs, baseRuns }: LineLayer,
  traces: string[],
  projection: Projection,
): VectorPath[] {
  const { fill, thresholds, color, curve } = series;
  if (!fill || runs.length === 0) return [];
  const { x, y, height } = projection;
  const baseline = fill.toBottom ? height : tenths(Math.min(height, Math.max(0, y(0))));
  const wayBack = (run: Reading[], base: Reading[] | undefined): string =>
    base
      ? `L${trace(corners(base, curve, projection).reverse(), curve).slice(1)}`
      : `V${baseline}H${tenths(x((run[0] as Reading).time))}`;
  const d = runs.map((run, at) => `${traces[at]}${wayBack(run, baseRuns?.[at])}Z`).join('');
  if (thresholds) return [{ d, fill: thresholdGradient(thresholds, y, fill.opacity / (fill.fade ? 2 : 1)) }];
  return [
    {
      d,
      fill: fill.fade ? fadingGradient(color, fill.opacity, baseline, height) : faded(color, fill.opacity),
    },
  ];
}
