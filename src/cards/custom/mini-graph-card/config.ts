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
import { LeftToServer } from '@/cards/core/left-to-server';
import { AGGREGATES, type Aggregate } from '@/cards/kit/series/aggregate';
import { thresholdsField } from '@/cards/kit/series/custom-colors';
import { entityEntries } from '@/cards/kit/series/graph-options';
import * as v from '@/libraries/valibot';

const aggregate = optional(v.picklist(AGGREGATES));

// YAML reads a bare `on` as true.
const stateWord = v.union([
  v.mapped(v.boolean(), (on) => (on ? 'on' : 'off')),
  v.string(),
  v.mapped(v.number(), String),
]);
const mappedState = v.preprocess(
  (each) => (isRecord(each) ? each : { value: each }),
  v.object({ value: stateWord, label: textField, hide_unit: flagField }),
);

export type StateMap = { value: string; label: string; hidesUnit: boolean | undefined }[];

const stateMap: v.Schema<StateMap | undefined> = v.mapped(
  v.preprocess(
    (value) => (isRecord(value) ? value : { map: value }),
    v.object({ map: listField(mappedState), label: textField, hide_unit: flagField }),
  ),
  ({ map, ...all }) =>
    map?.map(({ value, label = all.label ?? value, hide_unit: hidesUnit = all.hide_unit }) => {
      if (label.includes('${')) throw new LeftToServer();
      return { value, label, hidesUnit };
    }),
);

/** A bare number is a power of ten. */
const factor = optional(
  v.mapped(
    v.preprocess(
      (value) => (isRecord(value) ? value : { type: 'exponent', factor: value }),
      v.object({ type: v.picklist(['exponent', 'scale']), factor: numberField }),
    ),
    ({ type, factor }) => (type === 'scale' || factor === undefined ? factor : 10 ** factor),
  ),
);

const group = <Shape extends v.ObjectEntries>(shape: Shape): v.Schema<v.InferOutput<v.Mapping<Shape>>> =>
  v.preprocess((value) => (isRecord(value) ? value : {}), v.object(shape));

const axis = group({
  lower_bound: rawField,
  upper_bound: rawField,
  min_bound_range: numberField,
  decimals: numberField,
  value_factor: factor,
  state_map: stateMap,
});

const entry = v.object({
  entity: entityField,
  attribute: textField,
  name: rawField,
  color: rawField,
  unit: textField,
  aggregate_func: aggregate,
  show_state: flagField,
  show_legend_state: flagField,
  show_indicator: flagField,
  show_graph: flagField,
  show_line: flagField,
  show_fill: flagField,
  show_points: flagField,
  show_legend: flagField,
  state_adaptive_color: flagField,
  y_axis: textField,
  fixed_value: flagField,
  smoothing: rawField,
  graph: textField,
  decimals: numberField,
  baseline: numberField,
  line_width: numberField,
  color_thresholds: thresholdsField,
  color_thresholds_transition: textField,
  state_map: stateMap,
});

/** Parts that the card shows only under a mouse are left out. */
const show = group({
  name: flagField,
  icon: flagField,
  state: rawField,
  graph: rawField,
  fill: rawField,
  points: flagField,
  legend: flagField,
  average: rawField,
  extrema: rawField,
  info_hide_unit: flagField,
  graph_order: textField,
  labels: flagField,
  labels_secondary: flagField,
  name_adaptive_color: flagField,
  icon_adaptive_color: flagField,
});

const positive = (fallback: number): v.Schema<number> =>
  v.mapped(v.optional(numberField), (value) => (value !== undefined && value > 0 ? value : fallback));

const written = v.object({
  entities: entityEntries(entry),
  name: textField,
  icon_color: rawField,
  datetime_format: textField,
  icon: textField,
  icon_image: textField,
  group: flagField,
  hour24: flagField,
  unit: textField,
  tap_action: rawField,
  hours_to_show: positive(24),
  points_per_hour: positive(0.5),
  aggregate_func: aggregate,
  group_by: textField,
  show,
  height: positive(100),
  line_width: numberField,
  line_color: listField(v.unknown()),
  color_thresholds: thresholdsField,
  color_thresholds_transition: textField,
  decimals: numberField,
  font_size: positive(100),
  font_size_header: positive(14),
  align_header: textField,
  align_icon: textField,
  align_state: textField,
  lower_bound: rawField,
  upper_bound: rawField,
  min_bound_range: numberField,
  lower_bound_secondary: rawField,
  upper_bound_secondary: rawField,
  min_bound_range_secondary: numberField,
  decimals_primary_labels: numberField,
  decimals_secondary_labels: numberField,
  y_axis: group({ primary: axis, secondary: axis }),
  baseline: numberField,
  smoothing: rawField,
  state_map: stateMap,
  value_factor: factor,
  value_factor_secondary: factor,
  logarithmic: flagField,
});

export interface MiniGraphAxis {
  lower: unknown;
  upper: unknown;
  leastRange: number | undefined;
  decimals: number | undefined;
  factor: number;
  states: StateMap | undefined;
}

/** What `y_axis` says wins over the older options that say the same. */
function axisFrom(config: v.InferOutput<typeof written>, name: 'primary' | 'secondary'): MiniGraphAxis {
  const own = config.y_axis[name];
  const suffix = name === 'primary' ? '' : '_secondary';
  return {
    lower: own.lower_bound ?? config[`lower_bound${suffix}`],
    upper: own.upper_bound ?? config[`upper_bound${suffix}`],
    leastRange: own.min_bound_range ?? config[`min_bound_range${suffix}`],
    decimals: own.decimals ?? config[`decimals_${name}_labels`] ?? config.decimals,
    factor: own.value_factor ?? config[`value_factor${suffix}`] ?? config.value_factor ?? 1,
    states: own.state_map ?? config.state_map,
  };
}

export const miniGraphSchema = v.mapped(written, (config) => ({
  ...config,
  axes: [axisFrom(config, 'primary'), axisFrom(config, 'secondary')] as const,
}));

export type MiniGraphConfig = v.InferOutput<typeof miniGraphSchema>;
export type MiniGraphEntry = v.InferOutput<typeof entry>;

export const axisOf = ({ y_axis }: MiniGraphEntry): 0 | 1 => (y_axis === 'secondary' ? 1 : 0);

export const isBar = ({ show }: MiniGraphConfig, { graph }: MiniGraphEntry): boolean =>
  graph === 'bar' || (show.graph === 'bar' && graph !== 'line');

export const aggregateOf = (config: MiniGraphConfig, entry: MiniGraphEntry): Aggregate =>
  entry.aggregate_func ?? config.aggregate_func ?? 'avg';
