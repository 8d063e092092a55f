import { flagField } from '@/cards/core/fields';
import { levelOf, SLIDER_CHOICES, sliderOf, sliderSchema } from '@/cards/custom/shared/entity-slider';
import { actionKind } from '@/cards/kit/tile/tile-controls';
import { bubbleAction } from './action';
import { isLit, litColor, washed } from './colors';
import { defineBubble } from './define-bubble';

export const buttonBubble = defineBubble(
  { ...sliderSchema.entries, use_accent_color: flagField, tap_to_slide: flagField },
  ({ context, config, subject, spoken }, options) => {
    const type = config.button_type || 'switch';
    if (!subject || type === 'name' || type === 'state') return {};
    const { entity } = subject;
    const color = washed(context.theme, litColor(context.theme, entity, options.use_accent_color));
    const onlySlides = type === 'slider' && options.tap_to_slide;
    const chosen = onlySlides ? 'none' : actionKind(config.button_action?.tap_action);
    const body = onlySlides ? undefined : bubbleAction(context, config.button_action, 'toggle', spoken);
    if (type !== 'slider') return { body, ...(isLit(entity) && { ground: color }) };

    // A widget cannot tell a slide from a tap. So the bar sets the value and the icon switches,
    // unless the config has given the bar another action.
    const iconSwitches = !actionKind(config.tap_action) && config.show_icon !== false;
    const barSwitches = !iconSwitches && body?.tap.kind === 'call' && !body.tap.confirm;
    const slider = sliderOf(subject, {
      ...options,
      ...((barSwitches || onlySlides) && { allow_light_slider_to_0: true }),
    });
    const isTaken = !['toggle', 'none', undefined].includes(chosen);
    const slides = slider && !isTaken && !options.read_only_slider && entity.state !== 'unavailable';
    const hasScale =
      slider ||
      entity.attributes.unit_of_measurement === '%' ||
      (options.min_value !== undefined && options.max_value !== undefined);
    const level = {
      share: hasScale ? levelOf(subject, slider, options) : 0,
      color,
      slider: slides ? slider : undefined,
      // The card has the coldest white where other sliders have their least.
      fromRight:
        (options.slider_fill_orientation === 'right') !== (options.light_slider_type === 'white_temp'),
    };
    if (!slides) return { level, body };
    return {
      level,
      body: body && bubbleAction(context, undefined, 'more-info', spoken),
      ...(iconSwitches && body && { iconControl: body }),
    };
  },
  { choices: { ...SLIDER_CHOICES, button_type: 'switch slider state name custom' } },
);
