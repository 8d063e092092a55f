import type { Options, Upstream } from '@/cards/core/declared-options';

const node: Options = {
  followed: `id section entity_id children name color attribute unit_of_measurement filters add_entities
    subtract_entities`,
  choices: { type: 'entity passthrough remaining_parent_state remaining_child_state' },
  // A tap anywhere opens the view on the server.
  nested: { tap_action: { choices: { action: 'more-info zoom none' } } },
  style: 'icon hold_action double_tap_action',
  unsupported: 'children_sum parents_sum',
};

export const SANKEY_CHART: Upstream = {
  project: 'MindFreeze/ha-sankey-chart',
  release: '6.5.0',
  options: {
    followed: `title links round height min_state show_names show_states show_units energy_date_selection
      ignore_missing_entities`,
    choices: { unit_prefix: 'auto m k M G T' },
    nested: {
      nodes: node,
      sections: { nested: { entities: node }, style: 'sort_by sort_dir sort_group_by_parent min_width' },
      autoconfig: {
        choices: { mode: 'energy power water water_flow' },
        unsupported: 'print_yaml net_flows carbon_split group_by_floor group_by_area',
      },
    },
    style: `layout wide show_icons min_box_size min_box_distance box_thickness connection_margin static_scale
      sort_by sort_dir throttle card_mod`,
    unsupported: 'time_period_from time_period_to convert_units_to monetary_unit energy_collection_key',
  },
};
