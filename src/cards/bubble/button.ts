import { flagField } from '../fields';
import { actionKind } from '../parts/tile-controls';
import { bubbleAction } from './action';
import { isLit, litColor, washed } from './colors';
import { defineBubble } from './define-bubble';
import { levelOf, sliderOf, sliderSchema } from './sliders';

export const buttonBubble = defineBubble(
  { ...sliderSchema.entries, use_accent_color: flagField },
  ({ context, config, subject, spoken }, options) => {
    const type = config.button_type || 'switch';
    if (!subject || type === 'name' || type === 'state') return {};
    const { entity } = subject;
    const color = washed(context.theme, litColor(context.theme, entity, options.use_accent_color));
    const chosen = config.button_action?.tap_action;
    const body = bubbleAction(context, config.button_action, 'toggle', spoken);
    if (type !== 'slider') return { body, ...(isLit(entity) && { ground: color }) };

    // A widget cannot tell a slide from a tap. So the bar sets the value and the icon switches,
    // unless the config has given the bar another action.
    const iconSwitches = !actionKind(config.tap_action) && config.show_icon !== false;
    const slider = sliderOf(subject, { ...options, ...(!iconSwitches && { allow_light_slider_to_0: true }) });
    const isTaken = !['toggle', 'none', undefined].includes(actionKind(chosen));
    const slides = slider && !isTaken && !options.read_only_slider && entity.state !== 'unavailable';
    const level = {
      share: levelOf(subject, slider, options),
      color,
      slider: slides ? slider : undefined,
      fromRight: options.slider_fill_orientation === 'right',
    };
    if (!slides) return { level, body };
    return {
      level,
      body: bubbleAction(context, undefined, 'more-info', spoken),
      ...(iconSwitches && body && { iconControl: body }),
    };
  },
);
