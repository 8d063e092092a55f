import parseDuration from 'parse-duration';
import {
  entityField,
  flagField,
  isRecord,
  listField,
  numberField,
  optional,
  rawField,
  textField,
} from '@/cards/core/fields';
import { AGGREGATES } from '@/cards/kit/series/aggregate';
import { thresholdsField } from '@/cards/kit/series/custom-colors';
import * as v from '@/libraries/valibot';
import { PERIODS, STATISTIC_TYPES } from '@/snapshot/resources/statistics';
import { DAY } from '@/time';
import { knownTransform } from './transform';

/** A group of options that may be left out. */
function options<Shape extends v.ObjectEntries>(shape: Shape): v.Schema<v.InferOutput<v.Mapping<Shape>>> {
  return v.preprocess((value) => value ?? {}, v.object(shape));
}

/** Fields that choose the data are strict: a guess would draw a wrong chart. */
const strict = <T>(schema: v.Schema<T>): v.Schema<T | undefined> =>
  v.optional(v.preprocess((value) => value ?? undefined, v.optional(schema)));

/** A length of time. Where it is written in whole months or years, the calendar says how long it is. */
export interface Duration {
  ms: number;
  months?: number;
}

function durationOf(words: string): { ms: number | null; months?: number } {
  const [, count, unit] = /^\s*([+-]?\s*\d+)\s*(mo|mth|month|y|yr|year)s?\s*$/i.exec(words) ?? [];
  const months = count && Number(count.replace(/\s/g, '')) * (/^y/i.test(unit ?? '') ? 12 : 1);
  return { ms: parseDuration(words), months: months || undefined };
}

const FIFTY_YEARS = 50 * 366 * DAY;
const duration = (least: number): v.Schema<Duration | undefined> =>
  strict(
    v.pipe(
      v.mapped(v.string(), durationOf),
      v.custom<Duration>((value) => {
        const { ms } = value as { ms: number | null };
        return ms !== null && ms >= least && ms <= FIFTY_YEARS;
      }),
    ) as v.Schema<Duration>,
  );
const shift = duration(-FIFTY_YEARS);
const length = duration(1000);
const calendarUnit = strict(v.picklist(['minute', 'hour', 'day', 'week', 'isoWeek', 'month', 'year']));
// YAML reads a bare `null` as no value, where the card wants the word.
const filling = v.optional(
  v.preprocess((value) => (value === null ? 'null' : value), optional(v.picklist(['last', 'zero', 'null']))),
);

export const GROUP_FUNCTIONS = ['raw', ...AGGREGATES, 'increase', 'time_avg'] as const;

const actions = options({ tap_action: rawField });
const mappedState = v.object({ value: numberField, label: textField });

const seriesOptions = v.object({
  entity: entityField,
  attribute: textField,
  name: rawField,
  fade: flagField,
  state_map: optional(v.record(v.string(), mappedState)),
  header_actions: actions,
  stack_group: textField,
  color: rawField,
  opacity: numberField,
  stroke_width: numberField,
  stroke_dash: listField(v.pipe(v.number(), v.gtValue(0))),
  type: textField,
  curve: textField,
  extend_to: rawField,
  unit: textField,
  float_precision: numberField,
  fill_raw: filling,
  group_by: options({
    func: strict(v.picklist(GROUP_FUNCTIONS)),
    duration: length,
    fill: filling,
    start_with_last: flagField,
    align: textField,
  }),
  invert: flagField,
  transform: rawField,
  data_generator: rawField,
  statistics: strict(
    v.object({
      type: strict(v.picklist(STATISTIC_TYPES)),
      period: strict(v.picklist(PERIODS)),
      align: textField,
    }),
  ),
  offset: shift,
  time_delta: shift,
  min: numberField,
  max: numberField,
  color_threshold: thresholdsField,
  yaxis_id: textField,
  show: options({
    legend_value: rawField,
    unit: rawField,
    datalabels: flagField,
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

const series = v.preprocess(
  (value) => (isRecord(value) ? { ...value, offset_words: value.offset } : value),
  seriesOptions,
);

/** Decoration that is written wrongly is left out, where a wrong choice of data is an error. */
const decoration = <Shape extends v.ObjectEntries>(
  shape: Shape,
): v.Schema<v.InferOutput<v.Mapping<Shape>> | undefined> => optional(v.object(shape));

/** One value for all series, or a list with one for each. */
const bySeries = <T>(item: v.Schema<T>): v.Schema<T | T[] | undefined> =>
  optional(v.union([v.array(item), item]));

const title = decoration({ text: textField });
const axisLook = { title, labels: decoration({ show: flagField }) };

const axis = v.object({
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
  v.preprocess((value) => Number(String(value).replace(/px$/, '')), v.pipe(v.number(), v.gtValue(0))),
);

export const apexSchema = v.object({
  series: v.pipe(v.array(series), v.nonEmpty()),
  color_list: listField(v.unknown()),
  chart_type: strict(v.picklist(['line', 'scatter', 'pie', 'donut', 'radialBar'])),
  graph_span: length,
  span: options({ start: calendarUnit, end: calendarUnit, offset: shift }),
  hours_12: flagField,
  locale: textField,
  stacked: flagField,
  layout: v.mapped(textField, (name) => name ?? 'modern'),
  header: options({
    show: flagField,
    title: textField,
    show_states: flagField,
    colorize_states: flagField,
    standard_format: flagField,
    show_dots: flagField,
    disable_actions: flagField,
    title_actions: actions,
  }),
  now: options({ show: flagField, color: rawField, label: textField }),
  yaxis: listField(axis),
  apex_config: options({
    chart: options({
      height: pixels,
      stacked: flagField,
      sparkline: decoration({ enabled: flagField }),
    }),
    legend: decoration({ show: flagField, showForSingleSeries: flagField }),
    stroke: decoration({
      width: bySeries(numberField),
      curve: bySeries(v.string()),
      dashArray: bySeries(v.pipe(v.number(), v.minValue(0))),
    }),
    fill: decoration({
      type: bySeries(v.string()),
      opacity: bySeries(v.pipe(v.number(), v.minValue(0), v.maxValue(1))),
    }),
    markers: decoration({ size: bySeries(v.number()) }),
    colors: listField(v.unknown()),
    title,
    annotations: decoration({
      yaxis: listField(
        v.object({ y: v.number(), y2: rawField, yAxisIndex: numberField, borderColor: rawField }),
      ),
    }),
    dataLabels: decoration({ enabled: flagField, enabledOnSeries: listField(v.number()) }),
    yaxis: listField(axis),
  }),
});

export type ApexConfig = v.InferOutput<typeof apexSchema>;
export type ApexSeries = v.InferOutput<typeof seriesOptions>;

export const isRound = ({ chart_type: type }: ApexConfig): boolean =>
  type === 'pie' || type === 'donut' || type === 'radialBar';

export const showsStates = ({ header }: ApexConfig): boolean =>
  header.show !== false && header.show_states !== false;

export const isCharted = ({ show }: ApexSeries): boolean =>
  show.in_chart !== false && !show.hidden_by_default;

/** Whether JavaScript works out the data of a series that is shown. */
export function isScripted(config: ApexConfig): boolean {
  const isShown = (each: ApexSeries): boolean =>
    isCharted(each) || (showsStates(config) && each.show.in_header !== false);
  return config.series.some(
    (each) => ((each.transform && !knownTransform(each.transform)) || each.data_generator) && isShown(each),
  );
}
