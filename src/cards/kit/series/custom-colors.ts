import { listField, numberField, rawField } from '@/cards/core/fields';
import { namedColor } from '@/entities/color';
import * as v from '@/libraries/valibot';
import type { Thresholds } from '@/scene/chart/chart';
import { parseColor } from '@/scene/css-color';
import { inEachMode } from '@/scene/modes';
import type { Color } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';
import { visibleColor } from '../entities/visible-color';

/** What mini-graph-card and apexcharts-card give the series after the first, which has the accent. */
const LATER_COLORS = '#3498db #e74c3c #9b59b6 #f1c40f #2ecc71 #1abc9c #34495e #e67e22 #7f8c8d'.split(' ');

export function defaultColor(theme: Theme, index: number): Color {
  return [theme.accent, ...LATER_COLORS][index % (LATER_COLORS.length + 1)] as Color;
}

/** These cards hand a colour to the browser, so `red` is CSS's and not Home Assistant's. */
export function cssColor(theme: Theme, config: unknown): Color | undefined {
  return (typeof config === 'string' ? parseColor(config) : undefined) ?? namedColor(theme, config);
}

/** A line's colour, shaded if the card would hide it. One that is see-through is meant to be faint. */
export function lineColor(
  theme: Theme,
  config: unknown,
  read: typeof cssColor = cssColor,
): Color | undefined {
  const color = read(theme, config);
  return color && inEachMode([color], (hex) => (hex.length === 7 ? visibleColor(theme, hex) : hex));
}

const stop = v.preprocess(
  (each) => (typeof each === 'string' ? { color: each } : each),
  v.object({ value: numberField, color: rawField }),
);

export const thresholdsField = listField(stop);

/** Stops without a value are spread evenly between their neighbours. */
export function thresholdsOf(
  theme: Theme,
  config: v.InferOutput<typeof thresholdsField> = [],
  { blend, fallback, read }: { blend: boolean; fallback: Color; read?: typeof cssColor },
): Thresholds | undefined {
  const valued = config.flatMap(({ value }, at) => (value === undefined ? [] : { value, at }));
  const stops = config.flatMap(({ value, color }, at) => {
    const [before, after] = [
      valued.filter((each) => each.at < at).at(-1),
      valued.find((each) => each.at > at),
    ];
    const between =
      before &&
      after &&
      before.value + ((after.value - before.value) * (at - before.at)) / (after.at - before.at);
    const level = value ?? between;
    return level === undefined ? [] : { value: level, color: lineColor(theme, color, read) ?? fallback };
  });
  return stops.length > 0 ? { stops: stops.sort((one, other) => one.value - other.value), blend } : undefined;
}
