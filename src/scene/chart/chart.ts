import type { Locale } from '@/i18n/locale';
import type { Color } from '../nodes';
import type { Theme } from '../theme';

/** In milliseconds since the epoch. */
export interface TimeSpan {
  start: number;
  end: number;
}

export interface Point {
  time: number;
  /** Null begins a gap. */
  value: number | null;
}

/** A point that is no gap. */
export interface Reading extends Point {
  value: number;
}

/** Words beside a place in the plot. */
export interface Label extends Reading {
  text: string;
  below: boolean;
}

export interface Bar extends TimeSpan {
  value: number;
}

/** Colours by value. Each holds from its value upwards, and the lowest also below. */
export interface Thresholds {
  /** In rising order. */
  stops: { value: number; color: Color }[];
  blend: boolean;
}

export type Curve = 'step' | 'straight' | 'smooth';

interface SeriesBase {
  color: Color;
  thresholds?: Thresholds;
  /** An index into the chart's axes; the first by default. */
  axis?: number;
  /** Series of one kind and one stack pile up, positive values upwards and negative ones downwards. */
  stack?: string;
  /** One that would lie on an earlier one is left out. */
  labels?: Label[];
}

export interface LineSeries extends SeriesBase {
  kind: 'line';
  /** Oldest first. Pass the same array again, and its reduction is reused. */
  points: Point[];
  curve: Curve;
  /** Zero draws no line. */
  width: number;
  dash?: number[];
  /** Fills down to zero, or to the chart's edge if zero is out of sight or `toBottom` is set. */
  fill?: { opacity: number; fade?: boolean; toBottom?: boolean };
  /** The other edge of the fill, with the same times and gaps as the points. This makes a band. */
  base?: Point[];
  /** The radius of a dot on each point. */
  dots?: number;
  /** Keeps only a low and a high for every so many dp, for a calmer line. */
  grain?: number;
}

export interface BarSeries extends SeriesBase {
  kind: 'bar';
  bars: Bar[];
}

export type Series = LineSeries | BarSeries;

export interface ValueAxis {
  min?: number;
  max?: number;
  /** The axis reaches at least this far, and further if the data does. */
  softMin?: number;
  softMax?: number;
  /** Room beyond the data, in its unit. */
  marginBelow?: number;
  marginAbove?: number;
  leastRange?: number;
  /** Ends that are not fixed fall on multiples of this. */
  alignTo?: number;
  logarithmic?: boolean;
  /** Bars rise from the axis' lower end, not from zero. */
  floatingBars?: boolean;
  /** `ticks` by default. `ends` lays the two limits over the chart. */
  labels?: 'ticks' | 'ends' | 'none';
  side?: 'left' | 'right';
  unit?: string;
  decimals?: number;
  /** Words a label in place of the number. */
  text?(value: number): string;
}

export interface Chart extends TimeSpan {
  series: Series[];
  axes?: ValueAxis[];
  /** No grid, ticks or margins: the series fill the area. */
  bare?: boolean;
  /** Lines up the plot with those of other charts. */
  leastLeftMargin?: number;
  marker?: { time: number; color: Color; label?: string };
  /** What to say when there is nothing to plot. */
  emptyText?: string;
}

export interface ChartStyle {
  /** Nobody will see it. */
  isSurvey?: boolean;
  /** In a fitted view an axis ends just beyond its data, and a low chart saves on its margins. */
  isFitted?: boolean;
  theme: Theme;
  locale: Locale;
}

/** From a value or a time to dp within the plot. */
export type Position = (value: number) => number;
