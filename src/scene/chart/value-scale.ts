import { formatNumber } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { scaleLinear, scaleLog } from '@/libraries/d3';
import { range } from '@/libraries/d3-array';
import type { Position, ValueAxis } from './chart';

export interface ValueScale {
  y: Position;
  min: number;
  max: number;
  ticks: number[];
}

/** The lowest and highest values to be shown. */
export type Extent = [low: number, high: number];

const DP_PER_TICK = 24;
const MOST_STEPS = 6;
const SNUG_STEPS = 20;
/** Forgives the last digits of a division, by which 0.3 is not quite three tenths. */
const SLACK = 1e-9;
/** Smaller values and differences are the noise of arithmetic. */
export const FINEST = 1e-7;

/** Spreads values over the dp from `bottom` up to `top`. A snug scale need not end on a tick. */
export function valueScale(
  axis: ValueAxis,
  data: Extent,
  bottom: number,
  top: number,
  isSnug?: boolean,
): ValueScale {
  const hasTicks = (axis.labels ?? 'ticks') === 'ticks';
  const [low, high] = limits(axis, data);
  const isLogarithmic = axis.logarithmic && low > FINEST / 2;
  const scale = (isLogarithmic ? scaleLog() : scaleLinear()).domain([low, high]).range([bottom, top]);
  const step = tickStep(
    low,
    high,
    Math.max(2, Math.min(MOST_STEPS, Math.floor((bottom - top) / DP_PER_TICK))),
  );
  if (hasTicks && !axis.alignTo && !isLogarithmic) {
    const unit = isSnug ? tickStep(low, high, SNUG_STEPS) : step;
    const [first, last] = stepsAround(low, high, unit);
    scale.domain([axis.min === low ? low : first * unit, axis.max === high ? high : last * unit]);
  }
  const [min = low, max = high] = scale.domain();
  const ticks = !hasTicks
    ? []
    : spaced(isLogarithmic ? logTicks(min, max) : multiples(min, max, step), scale);
  return {
    // A logarithmic axis has no place for zero or less, which rest on its floor.
    y: isLogarithmic ? (value) => scale(Math.max(value, min)) : scale,
    min,
    max,
    ticks: hasTicks && ticks.length < 2 ? [min, max] : ticks,
  };
}

function limits(axis: ValueAxis, [least, most]: Extent): Extent {
  const { alignTo, leastRange = 0 } = axis;
  let low = Math.min(least - (axis.marginBelow ?? 0), axis.softMin ?? Infinity);
  let high = Math.max(most + (axis.marginAbove ?? 0), axis.softMax ?? -Infinity);
  if (alignTo) [low, high] = [Math.floor(low / alignTo) * alignTo, Math.ceil(high / alignTo) * alignTo];
  [low, high] = [axis.min ?? low, axis.max ?? high];
  const lacking = Math.max(0, leastRange - Math.max(0, high - low)) / 2;
  [low, high] = [low - lacking, high + lacking];
  if (high - low > Math.max(FINEST, Math.abs(high) * SLACK)) return [low, high];

  // A flat line lies in the middle, or at zero on the floor; a fixed end stays where it is.
  const level = Math.abs(axis.min ?? high);
  const room = level > 100 * FINEST ? level / 10 : 1;
  if (axis.min !== undefined) return [low, low + room];
  if (Math.abs(low) <= FINEST && axis.max === undefined) return [0, room];
  return [(axis.max ?? high) - room, axis.max ?? high + room];
}

function stepsAround(low: number, high: number, step: number): [first: number, last: number] {
  return [Math.floor(low / step + SLACK), Math.ceil(high / step - SLACK)];
}

/** The finest round step that spans the values in so many steps, which wastes the least of the plot. */
function tickStep(low: number, high: number, most: number): number {
  const magnitude = 10 ** Math.floor(Math.log10((high - low) / most));
  const fits = (step: number): boolean => {
    const [first, last] = stepsAround(low, high, step);
    return last - first <= most;
  };
  // Two steps of the usual sizes can leave two thirds of a plot empty, and so low a plot has none to spare.
  const factors = most > 2 ? [1, 2, 5, 10, 20] : [1, 2, 3, 4, 5, 6, 8, 10, 20];
  return factors.map((factor) => factor * magnitude).find(fits) ?? 50 * magnitude;
}

function multiples(min: number, max: number, step: number): number[] {
  return range(Math.ceil(min / step - SLACK), Math.floor(max / step + SLACK) + 1).map(
    (count) => count * step,
  );
}

function logTicks(min: number, max: number): number[] {
  const all = scaleLog().domain([min, max]).ticks();
  const leading = max / min > 300 ? /^1e/ : max / min > 10 ? /^[125]e/ : /./;
  return all.filter((tick) => leading.test(tick.toExponential()));
}

const LEAST_TICK_GAP = 15;

function spaced(ticks: number[], y: Position): number[] {
  let lastY = Infinity;
  return ticks.filter((tick) => {
    if (lastY - y(tick) < LEAST_TICK_GAP) return false;
    lastY = y(tick);
    return true;
  });
}

/** All with as many decimals as it takes to tell the truth about each. */
export function tickLabels(values: number[], axis: ValueAxis, locale: Locale): string[] {
  if (axis.text) return values.map(axis.text);
  const spread = Math.max(...values) - Math.min(...values);
  const telling = Math.max(0, Math.min(9, 2 - Math.floor(Math.log10(spread || 1))));
  const decimalsOf = (value: number): number =>
    value.toFixed(Math.max(telling, axis.logarithmic ? 7 : 0)).replace(/^[^.]*\.?|0+$/g, '').length;
  const needed = Math.max(axis.decimals ?? 0, ...values.map(decimalsOf));
  const digits = { minimumFractionDigits: axis.logarithmic ? 0 : needed, maximumFractionDigits: needed };
  return values.map((value) => formatNumber(locale, value || 0, digits));
}

const RAISED_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/**
 * Millions and more as multiples of a power of ten, and undefined for less. Intl's compact notation would
 * say it in words, but older versions of Android refuse it a negative number.
 */
export function powerLabels(values: number[], axis: ValueAxis, locale: Locale): string[] | undefined {
  const power = 3 * Math.floor(Math.log10(Math.max(...values.map(Math.abs))) / 3);
  if (axis.text || axis.logarithmic || !(power >= 6)) return undefined;
  const raised = String(power).replace(/\d/g, (digit) => RAISED_DIGITS.charAt(Number(digit)));
  const scaled = values.map((value) => value / 10 ** power);
  return tickLabels(scaled, {}, locale).map((label, at) =>
    values[at] ? `${label}×10${raised}` : formatNumber(locale, 0),
  );
}
