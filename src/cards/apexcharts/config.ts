import parseDuration from 'parse-duration';
import * as z from '@/libraries/zod';
import { PERIODS, STATISTIC_TYPES } from '@/snapshot/resources/statistics';
import {
  entityField,
  flagField,
  isRecord,
  listField,
  numberField,
  optional,
  rawField,
  textField,
} from '../fields';
import { AGGREGATES } from '../series/aggregate';
import { thresholdsField } from '../series/custom-colors';

/** A group of options that may be left out. */
function options<Shape extends z.ZodMiniShape>(
  shape: Shape,
): z.ZodMiniType<Partial<z.output<z.ZodMiniObject<Shape>>>> {
  return z._default(
    z.preprocess((value) => value ?? {}, z.object(shape)),
    {} as never,
  );
}

/** Fields that choose the data are strict: a guess would draw a wrong chart. */
const strict = <T>(schema: z.ZodMiniType<T>): z.ZodMiniType<T | undefined> =>
  z.optional(z.preprocess((value) => value ?? undefined, z.optional(schema)));

const FIFTY_YEARS = 50 * 366 * 24 * 3_600_000;
const milliseconds = z.pipe(
  z.mapped(z.string(), (words) => parseDuration(words)),
  z.number().check(z.gte(-FIFTY_YEARS), z.lte(FIFTY_YEARS)),
);
const shift = strict(milliseconds);
const length = strict(z.pipe(milliseconds, z.number().check(z.gte(1000))));
const calendarUnit = strict(z.enum(['minute', 'hour', 'day', 'week', 'isoWeek', 'month', 'year']));
// YAML reads a bare `null` as no value, where the card wants the word.
const filling = z.optional(
  z.preprocess((value) => (value === null ? 'null' : value), optional(z.enum(['last', 'zero', 'null']))),
);

const seriesOptions = z.object({
  entity: entityField,
  attribute: textField,
  name: textField,
  stack_group: textField,
  color: rawField,
  opacity: numberField,
  stroke_width: numberField,
  stroke_dash: listField(z.number().check(z.positive())),
  type: textField,
  curve: textField,
  extend_to: rawField,
  unit: textField,
  float_precision: numberField,
  fill_raw: filling,
  group_by: options({
    func: strict(z.enum(['raw', ...AGGREGATES])),
    duration: length,
    fill: filling,
    start_with_last: flagField,
  }),
  invert: flagField,
  transform: rawField,
  data_generator: rawField,
  statistics: strict(
    z.object({ type: strict(z.enum(STATISTIC_TYPES)), period: strict(z.enum(PERIODS)), align: textField }),
  ),
  offset: shift,
  time_delta: shift,
  min: numberField,
  max: numberField,
  color_threshold: thresholdsField,
  yaxis_id: textField,
  show: options({
    legend_value: flagField,
    in_legend: flagField,
    as_duration: textField,
    in_header: rawField,
    name_in_header: flagField,
    null_in_header: flagField,
    zero_in_header: flagField,
    header_color_threshold: flagField,
    in_chart: flagField,
    hidden_by_default: flagField,
    extremas: rawField,
    offset_in_name: flagField,
  }),
  /** The widget's own: the offset as it is written. */
  offset_words: textField,
});

const series = z.preprocess(
  (value) => (isRecord(value) ? { ...value, offset_words: value.offset } : value),
  seriesOptions,
);

/** Decoration that is written wrongly is left out, where a wrong choice of data is an error. */
const decoration = <Shape extends z.ZodMiniShape>(
  shape: Shape,
): z.ZodMiniType<z.output<z.ZodMiniObject<Shape>> | undefined> => optional(z.object(shape));

/** One value for all series, or a list with one for each. */
const bySeries = <T>(item: z.ZodMiniType<T>): z.ZodMiniType<T | T[] | undefined> =>
  optional(z.union([z.array(item), item]));

const title = decoration({ text: textField });
const axisLook = { title, labels: decoration({ show: flagField }) };

const axis = z.object({
  ...axisLook,
  id: textField,
  show: flagField,
  opposite: flagField,
  min: rawField,
  max: rawField,
  decimals: numberField,
  align_to: numberField,
  logarithmic: flagField,
  apex_config: options({ ...axisLook, logarithmic: flagField }),
});

const pixels = optional(
  z.preprocess((value) => Number(String(value).replace(/px$/, '')), z.number().check(z.positive())),
);

export const apexSchema = z.object({
  series: z.array(series).check(z.minLength(1)),
  color_list: listField(z.unknown()),
  chart_type: strict(z.enum(['line', 'scatter', 'pie', 'donut', 'radialBar'])),
  graph_span: length,
  span: options({ start: calendarUnit, end: calendarUnit, offset: shift }),
  hours_12: flagField,
  stacked: flagField,
  layout: textField,
  header: options({
    show: flagField,
    title: textField,
    show_states: flagField,
    colorize_states: flagField,
    standard_format: flagField,
  }),
  now: options({ show: flagField, color: rawField, label: textField }),
  yaxis: listField(axis),
  experimental: options({ color_threshold: flagField }),
  apex_config: options({
    series: rawField,
    chart: options({
      type: textField,
      height: pixels,
      stacked: flagField,
      stackType: textField,
      sparkline: decoration({ enabled: flagField }),
    }),
    legend: decoration({ show: flagField, showForSingleSeries: flagField }),
    stroke: decoration({
      width: bySeries(numberField),
      curve: bySeries(z.string()),
      dashArray: bySeries(z.number().check(z.gte(0))),
    }),
    fill: decoration({ type: bySeries(z.string()), opacity: bySeries(z.number().check(z.gte(0), z.lte(1))) }),
    markers: decoration({ size: bySeries(z.number()) }),
    colors: listField(z.unknown()),
    title,
    annotations: decoration({
      yaxis: listField(
        z.object({ y: z.number(), y2: rawField, yAxisIndex: numberField, borderColor: rawField }),
      ),
    }),
    xaxis: options({ min: rawField, max: rawField }),
    yaxis: listField(axis),
  }),
});

export type ApexConfig = z.output<typeof apexSchema>;
export type ApexSeries = z.output<typeof seriesOptions>;

export const isRound = ({ chart_type: type }: ApexConfig): boolean =>
  type === 'pie' || type === 'donut' || type === 'radialBar';

/** Whether JavaScript, or a setting of ApexCharts' own, decides what the chart's data is. */
export function changesData({ series: all, header, apex_config: apex }: ApexConfig): boolean {
  const { type = 'line', stackType } = apex.chart ?? {};
  const isShown = ({ show }: ApexSeries): boolean =>
    (show.in_chart !== false && !show.hidden_by_default) ||
    Boolean(header.show && header.show_states && show.in_header !== false);
  return (
    all.some((each) => (each.transform || each.data_generator) && isShown(each)) ||
    Boolean(apex.series ?? apex.xaxis?.min ?? apex.xaxis?.max) ||
    stackType === '100%' ||
    !['line', 'area', 'bar', 'scatter', 'pie', 'donut', 'radialBar'].includes(type)
  );
}
