import type { CardContext } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { isRecord, recordField } from '@/cards/core/fields';
import { powerDiagram } from '@/cards/kit/energy/flow/power-diagram';
import { wattsOf } from '@/cards/kit/energy/model/rates';
import { sortBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';

/** A tap anywhere opens the view on the server, so an action that does more cannot be followed. */
const opens: Options = { choices: { action: 'more-info none' } };

const part: Options = {
  followed: `entity name icon color use_metadata invert_state display_zero display_zero_state
    display_zero_tolerance unit_of_measurement decimals state_of_charge show_state_of_charge
    state_of_charge_decimals override_state subtract_individual visibility`,
  choices: { display_state: 'two_way one_way one_way_no_zero', state_of_charge_unit: '%' },
  nested: {
    tap_action: opens,
    power_outage: { followed: 'entity state_alert label_alert icon_alert color_alert entity_generator' },
    secondary_info: {
      followed:
        'entity template icon unit_of_measurement decimals display_zero display_zero_tolerance accept_negative',
      nested: { tap_action: opens },
      style: 'color_value unit_white_space hold_action double_tap_action',
      unsupported: 'sum_total',
    },
  },
  style: `color_icon color_value color_label color_circle color_idle color_state_of_charge_value unit_white_space
    state_of_charge_unit_white_space circle_animation inverted_animation calculate_flow_rate show_direction
    hold_action double_tap_action`,
  unsupported: 'hide accept_negative',
};

const UPSTREAM: Upstream = {
  project: 'flixlix/power-flow-card-plus',
  release: '0.6.2',
  options: {
    followed: `title dashboard_link dashboard_link_label base_decimals kilo_decimals kilo_threshold
      keep_trailing_zeros sort_individual_devices`,
    choices: { topology: 'standard', mega_threshold: '1000000' },
    nested: {
      entities: {
        nested: {
          grid: part,
          solar: part,
          battery: part,
          home: part,
          individual: part,
          fossil_fuel_percentage: { unsupported: 'entity' },
          auxiliary: { unsupported: 'entity' },
        },
        unsupported: 'individual1 individual2',
      },
    },
    style: `min_flow_rate max_flow_rate min_expected_power max_expected_power flow_rate_model
      use_new_flow_rate_model disable_dots dot_animation display_zero_lines full_size clickable_entities
      mega_decimals style_ha_card style_card_content card_mod`,
    unsupported: 'second_dashboard_link buttons no_labels allow_layout_break',
  },
};

/** power-flow-card-plus, which has renamed the options for its numbers and starts in watts. */
export const powerFlowPlusCard = adapt(UPSTREAM, (config, context: CardContext) => {
  const entities = v.parse(recordField, config.entities);
  const devices = [entities?.individual].flat().filter(isRecord);
  const sorted = config.sort_individual_devices === true && {
    entities: {
      ...entities,
      individual: sortBy(devices, [({ entity }) => -Math.abs(wattsOf(context, String(entity)) ?? 0)]),
    },
  };
  const numbers = {
    watt_threshold: config.kilo_threshold ?? 1000,
    w_decimals: config.base_decimals,
    kw_decimals: config.kilo_decimals,
  };
  return powerDiagram({ ...config, ...sorted, ...numbers }, context);
});
