import type { Upstream } from '@/cards/core/declared-options';
import { AGGREGATES } from '@/cards/kit/series/aggregate';

const FUNCTIONS = AGGREGATES.join(' ');
const OVERALL = AGGREGATES.map((name) => `overall_${name}`).join(' ');

const stateMap = {
  // A list is the short form of `map`, so its entries' keys stand here too.
  followed: 'map value label hide_unit',
  unsupported: 'keep_values',
};

const axis = {
  followed: 'lower_bound upper_bound min_bound_range decimals value_factor',
  nested: { state_map: stateMap },
  unsupported: 'invert labels',
};

export const MINI_GRAPH: Upstream = {
  project: 'kalkih/mini-graph-card',
  release: '0.14.1',
  options: {
    followed: `name icon icon_image icon_color unit group hour24 datetime_format tap_action hours_to_show
      points_per_hour height line_width line_color color_thresholds color_thresholds_transition decimals
      font_size font_size_header align_header align_icon align_state smoothing logarithmic value_factor
      lower_bound upper_bound min_bound_range decimals_primary_labels value_factor_secondary
      lower_bound_secondary upper_bound_secondary min_bound_range_secondary decimals_secondary_labels`,
    choices: {
      aggregate_func: FUNCTIONS,
      group_by: 'interval week date 12h hour 30min 15min',
      baseline: '0',
    },
    nested: {
      entities: {
        followed: `entity attribute name color unit decimals line_width color_thresholds
          color_thresholds_transition smoothing fixed_value state_adaptive_color y_axis graph show_state
          show_legend_state show_indicator show_graph show_line show_fill show_points show_legend`,
        choices: { aggregate_func: FUNCTIONS, baseline: '0' },
        nested: { state_map: stateMap },
        style: 'animate line_style static static_value_label_offset show_static_inactive',
        unsupported: 'static_value logarithmic show_static_value_label',
      },
      show: {
        followed: `name icon graph fill points legend average extrema info_hide_unit labels labels_secondary
          graph_order name_adaptive_color icon_adaptive_color`,
        choices: { state: `true false last overall ${OVERALL}` },
        style: 'loading_indicator',
        unsupported: 'static_value_labels',
      },
      state_map: stateMap,
      y_axis: { nested: { primary: axis, secondary: axis }, unsupported: 'zero_position' },
    },
    style: `animate line_style tension bar_spacing bar_spacing_group static static_value_label_offset
      update_interval cache compress card_mod`,
  },
};
