import { contrast, faded } from '../color';
import { mixed } from '../mix';
import { inEachMode } from '../modes';
import type { Color, Gradient } from '../nodes';
import type { Theme } from '../theme';
import type { Position, Thresholds } from './chart';

/** Home Assistant's colours for series, in its order. */
const SERIES_COLORS = (
  '#4269d0 #f4bd4a #ff725c #6cc5b0 #a463f2 #ff8ab7 #9c6b4e #97bbf5 #01ab63 #094bad ' +
  '#c99000 #d84f3e #49a28f #048732 #d96895 #8043ce #7599d1 #7a4c31 #6989f4 #ffd444'
).split(' ');

export function seriesColor({ variables }: Theme, index: number): Color {
  const own = variables[`graph-color-${index + 1}`] ?? variables[`color-${index + 1}`];
  return own ?? (SERIES_COLORS[index % SERIES_COLORS.length] as Color);
}

export function thresholdColor({ stops, blend }: Thresholds, value: number): Color | undefined {
  const reached = stops.filter((stop) => stop.value <= value).length;
  const [below, above] = [stops[reached - 1], stops[reached]];
  if (!blend || !below || !above) return (below ?? above)?.color;
  return mixed(below.color, above.color, (value - below.value) / (above.value - below.value));
}

/** Paints each height in the colour of its value. */
export function thresholdGradient({ stops, blend }: Thresholds, y: Position, opacity: number): Gradient {
  const edges = stops.flatMap((stop, at) => {
    const below = stops[at - 1];
    return blend || !below ? [stop] : [{ ...stop, color: below.color }, stop];
  });
  const from = y(edges[0]?.value ?? 0) + 1;
  const to = y(edges.at(-1)?.value ?? 0) - 1;
  return verticalGradient(
    from,
    to,
    edges.map(({ value, color }) => ({
      offset: (from - y(value)) / (from - to),
      color: faded(color, opacity),
    })),
  );
}

/** Strongest far from the baseline, on either side of it, and all but gone there. */
export function fadingGradient(color: Color, opacity: number, baseline: number, height: number): Gradient {
  const strong = faded(color, opacity);
  const stops = [
    { offset: 0, color: strong },
    { offset: Math.min(1, Math.max(0, baseline / height)), color: faded(color, opacity / 12) },
  ];
  return verticalGradient(0, height, baseline < height ? [...stops, { offset: 1, color: strong }] : stops);
}

function verticalGradient(from: number, to: number, stops: Gradient['stops']): Gradient {
  return { from: { x: 0, y: from }, to: { x: 0, y: to }, stops };
}

/** Black or white, whichever reads on the colour. */
export function inkOn(ground: Color): Color {
  return inEachMode([ground], (hex) => (contrast(hex, '#ffffff') >= 4.5 ? '#ffffff' : '#000000'));
}
