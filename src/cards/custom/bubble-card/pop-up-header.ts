import type { CardKind } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { buttonBubble } from './button';
import { declared } from './upstream';

const NO_ACTION = { action: 'none' };
const WITHOUT_ACTION = { choices: { action: 'none' } };

/**
 * A pop-up's header is a button, which is worth its room where it shows more than the title. It gives
 * way to a placeholder where the pop-up acts as it opens or closes, or opens by itself.
 */
export const popUpHeader: CardKind = declared(
  {
    followed: '*',
    choices: { popup_style: 'bubble classic home-assistant' },
    nested: { open_action: WITHOUT_ACTION, close_action: WITHOUT_ACTION },
    unsupported: 'trigger trigger_entity',
    style: `popup_mode with_bottom_offset full_width_on_mobile performance_mode auto_close close_on_click
      close_by_clicking_outside slide_to_close margin_top_mobile margin_top_desktop bg_color bg_opacity bg_blur
      backdrop_blur shadow_opacity hide_backdrop background_update show_previous_button show_close_button
      buttons_position`,
  },
  (config, context) => {
    const main = [isRecord(config.sub_button) ? config.sub_button.main : config.sub_button]
      .flat()
      .filter(isRecord);
    const isClassic = Boolean(config.popup_style) && config.popup_style !== 'bubble';
    const showsEntity = config.entity && (isClassic || config.button_type !== 'name' || config.show_state);
    const showsMore = showsEntity || config.state_content || main.length > 0;
    if (!showsMore || config.show_header === false) return null;
    const inert = { button_type: 'switch', tap_action: NO_ACTION, button_action: { tap_action: NO_ACTION } };
    return buttonBubble(
      { ...config, card_type: 'button', sub_button: main, ...(isClassic && inert) },
      context,
    );
  },
);
