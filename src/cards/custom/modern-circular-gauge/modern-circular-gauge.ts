import type { CardContext } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { templatedGauge } from '@/cards/custom/shared/gauge';
import { renderedText, renderedValue } from '@/cards/kit/templates/template';
import { entityName } from '@/entities/name';

const CIRCULAR_LOOK = `unit_superscript label_font_size show_in_graph adaptive_graph_range state_font_size
  state_font_family start_from_zero gauge_radius gauge_width smooth_segments gauge_background_style
  gauge_foreground_style adaptive_state_color adaptive_label_color`;

const CIRCULAR_OTHER: Options = {
  followed: 'entity attribute unit label decimals show_state show_unit',
  choices: { state_format: 'default' },
  style: `${CIRCULAR_LOOK} min max needle segments show_gauge state_size inverted_mode show_seconds`,
  unsupported: 'state_text template time_format',
};

const CIRCULAR: Upstream = {
  project: 'selvalt7/modern-circular-gauge',
  release: '0.15.2',
  options: {
    followed:
      'entity attribute name label unit decimals min max needle segments show_unit show_header tap_action',
    choices: { state_format: 'default', show_state: 'true' },
    nested: { secondary: CIRCULAR_OTHER, tertiary: CIRCULAR_OTHER },
    style: `${CIRCULAR_LOOK} icon icon_entity icon_size icon_vertical_position show_icon show_entity_picture
      adaptive_icon_color gauge_type rotate_gauge needle_config header_position header_font_size header_offset
      show_seconds graph_hours_to_show graph_points_per_hour hold_action double_tap_action`,
    unsupported: 'state_text inverted_mode combine_gauges time_format show_graph',
  },
};

export const circularGaugeCard = adapt(CIRCULAR, (config, context: CardContext) => {
  const entity = context.home.state(String(config.entity));
  const heading =
    entity &&
    config.show_header !== false &&
    entityName(context, entity, renderedValue(context, config.name));
  const name = [heading, renderedText(context, config.label)].filter(Boolean).join(' · ');
  return templatedGauge({ ...config, name }, context, [config.secondary, config.tertiary]);
});
