import * as v from '@/libraries/valibot';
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
import { entityEntries } from '../series/graph-options';

const aggregate = optional(v.picklist(AGGREGATES));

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
  smoothing: flagField,
});

/** Parts that the card shows only under a mouse are left out. */
const show = v.object({
  name: flagField,
  icon: flagField,
  state: rawField,
  graph: rawField,
  fill: rawField,
  points: flagField,
  legend: flagField,
  average: flagField,
  extrema: flagField,
  labels: flagField,
  labels_secondary: flagField,
  name_adaptive_color: flagField,
  icon_adaptive_color: flagField,
});

// YAML reads a bare `on` as true.
const stateWord = v.union([
  v.mapped(v.boolean(), (on) => (on ? 'on' : 'off')),
  v.string(),
  v.mapped(v.number(), String),
]);
const mappedState = v.union([
  v.object({ value: stateWord, label: textField }),
  v.mapped(stateWord, (value) => ({ value, label: value })),
]);

const positive = (fallback: number): v.Schema<number> =>
  v.mapped(v.optional(numberField), (value) => (value !== undefined && value > 0 ? value : fallback));

export const miniGraphSchema = v.object({
  entities: entityEntries(entry),
  name: rawField,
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
  show: v.optional(
    v.preprocess((value) => (isRecord(value) ? value : {}), show),
    {},
  ),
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
  smoothing: flagField,
  state_map: listField(mappedState),
  value_factor: numberField,
  logarithmic: flagField,
});

export type MiniGraphConfig = v.InferOutput<typeof miniGraphSchema>;
export type MiniGraphEntry = v.InferOutput<typeof entry>;
