import type { Options, Upstream } from '@/cards/core/declared-options';

/** What a state can change too. */
const OF_STATE = 'name icon label state_display entity_picture custom_fields color styles spinner';

const options: Options = {
  followed: `${OF_STATE} template variables entity hidden units numeric_precision color_type layout size
    aspect_ratio card_size section_mode show_name show_state show_icon show_units show_label
    show_last_changed show_entity_picture show_live_stream lock protect confirmation tap_action
    press_action release_action icon_tap_action icon_hold_action icon_double_tap_action icon_press_action
    icon_release_action`,
  nested: { state: { followed: `${OF_STATE} id operator value`, style: 'rotate tooltip' } },
  style: `hold_action double_tap_action extra_styles rotate tooltip show_ripple disable_kbd group_expand
    update_timer live_stream_aspect_ratio live_stream_fit_mode`,
};

export const BUTTON_CARD: Upstream = { project: 'custom-cards/button-card', release: '7.1.2-dev.1', options };
