import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { recordField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { helperAction } from '@/cards/custom/shared/early-action';
import { isCover, NO_ACTION, sliderTile } from '@/cards/custom/shared/slider-tile';
import { actionKind } from '@/cards/kit/tile/tile-controls';
import * as v from '@/libraries/valibot';

const SLIDER_BUTTON: Upstream = {
  project: 'custom-cards/slider-button-card',
  release: '1.13.1',
  options: {
    followed: 'entity name attribute show_name show_state show_attribute',
    nested: {
      slider: {
        followed: 'min max step attribute invert toggle_on_click direction',
        style: 'background use_state_color use_percentage_bg_opacity show_track force_square',
      },
      icon: { followed: 'icon tap_action', style: 'show use_state_color' },
      action_button: { followed: 'mode show tap_action', style: 'icon show_spinner' },
    },
    style: 'compact theme debug',
  },
};

/**
 * The icon stands for the card's action button, which is a switch only by default or by its `mode`, and
 * the name for the card's icon. A cover tells how far it is closed, unless it has `invert: false`.
 */
export const sliderButtonCard = adapt(SLIDER_BUTTON, (config, context: CardContext) => {
  const slider = v.parse(recordField, config.slider) ?? {};
  const icon = v.parse(recordField, config.icon) ?? {};
  const button = v.parse(recordField, config.action_button) ?? { mode: 'toggle' };
  const action =
    button.mode === 'toggle' ? { action: 'toggle' } : (button.tap_action ?? { action: 'more-info' });
  // A tap at the usual place would send the opposite value.
  if (slider.direction === 'right-left' || (slider.invert && !isCover(config.entity)))
    throw new LeftToServer();
  return sliderTile(config.entity, context, {
    name: config.name,
    icon: v.parse(textField, icon.icon) || undefined,
    hidesName: config.show_name === false,
    hidesState: config.show_state === false,
    detail: config.show_attribute ? v.parse(textField, config.attribute) : undefined,
    inverted: isCover(config.entity) ? slider.invert !== false : undefined,
    attribute: slider.toggle_on_click === true ? 'toggle' : v.parse(textField, slider.attribute),
    limits: slider,
    actions: {
      tap_action: actionKind(icon.tap_action) === 'more-info' ? undefined : helperAction(icon.tap_action),
      icon_tap_action: button.show === false ? NO_ACTION : helperAction(action),
    },
  });
});
