import type { CardKind } from '@/cards/core/card';
import { adapt, type Options } from '@/cards/core/declared-options';

const STYLE = `card_mod card_layout scrolling_effect hold_action double_tap_action main_buttons_alignment
  main_buttons_full_width cover_background relative_slide slider_live_update slider_value_position
  sub_button_justify_content compact_mode menu_style labels_below hide_button_labels space_between_buttons
  footer_mode footer_full_width footer_width footer_bottom_offset margin width_desktop rise_animation
  highlight_current_view hide_gradient show_progress show_arrow width custom_height content_layout css_class`;

/** Declares the card, or one `card_type` of it. */
export function declared(options: Options, adapter: CardKind): CardKind {
  const style = `${STYLE} ${options.style ?? ''}`;
  return adapt({ project: 'Clooos/Bubble-Card', release: '3.4.3', options: { ...options, style } }, adapter);
}

export const keysOf = (shape: object): string => Object.keys(shape).join(' ');
