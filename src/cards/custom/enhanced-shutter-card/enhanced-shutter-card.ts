import type { CardContext } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { shutters } from '@/cards/custom/shared/shutters';

/** For one cover, or for all at the top of the card. */
const ENHANCED_COVER = {
  followed: `passive_mode partial_close_percentage battery_entity signal_entity show_name name_disabled
    show_opening opening_disabled show_standard_buttons disable_standard_buttons show_tilt show_tilt_buttons
    show_tilt_slider`,
  // The preset for an awning turns its texts round.
  choices: { offset_closed_percentage: '0', shutter_preset: 'roller-shutter curtain shade blind compact' },
  style: `stacked show_window show_open_close_slider show_partial_open_buttons disable_partial_open_buttons
    tilt_slider_only image_map window_image view_image shutter_slat_image shutter_bottom_image rotate_slat_image
    stretch_bottom_image base_height_px base_width_px resize_height_pct resize_width_pct top_offset_pct
    bottom_offset_pct closing_direction buttons_position icons_position name_position opening_position
    inline_header scale_texts scale_buttons scale_icons tilt_angle_min tilt_angle_max picker_overlap_px
    always_percentage disable_end_buttons debug`,
  unsupported: `invert_percentage invert_percentage_ui invert_percentage_cover invert_open_close
    invert_open_close_ui invert_open_close_cover invert_percentage_tilt_ui invert_percentage_tilt_cover
    button_up_hide_states button_stop_hide_states button_down_hide_states show_group_members`,
} satisfies Options;

const ENHANCED: Upstream = {
  project: 'marcelhoogantink/enhanced-shutter-card',
  release: '1.6.1',
  options: {
    ...ENHANCED_COVER,
    followed: `title ${ENHANCED_COVER.followed}`,
    nested: { entities: { ...ENHANCED_COVER, followed: `entity name ${ENHANCED_COVER.followed}` } },
  },
};

export const enhancedShutterCard = adapt(ENHANCED, (config, context: CardContext) =>
  shutters(config, context, (own) => {
    const cover = { ...config, ...own };
    return {
      show_name: !cover.name_disabled,
      show_opening: !cover.opening_disabled,
      show_standard_buttons: !cover.disable_standard_buttons,
      can_tilt:
        cover.show_tilt !== false && (cover.show_tilt_buttons !== false || cover.show_tilt_slider !== false),
      ...cover,
    };
  }),
);
