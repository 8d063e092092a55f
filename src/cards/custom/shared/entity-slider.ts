import { flagField, numberField, textField } from '@/cards/core/fields';
import { amountSlider, amountSteppers, type Amount } from '@/cards/kit/controls/amounts';
import { temperatureTargets } from '@/cards/kit/controls/domains/climate';
import { positionAmount, tiltAmount } from '@/cards/kit/controls/domains/cover';
import { fanSpeed } from '@/cards/kit/controls/domains/fan';
import { numberAmount } from '@/cards/kit/controls/domains/helpers';
import { brightnessSlider, colorSlider, colorTemperatureSlider } from '@/cards/kit/controls/domains/light';
import { volumeAmount } from '@/cards/kit/controls/domains/media-player';
import type { SliderModel } from '@/cards/kit/controls/model';
import { shareOf } from '@/cards/kit/controls/slider-stops';
import type { Subject } from '@/cards/kit/controls/subject';
import { isNumeric } from '@/entities/quantity';
import { domainOf } from '@/home-assistant/entity';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';

export const sliderSchema = v.object({
  min_value: numberField,
  max_value: numberField,
  step: numberField,
  read_only_slider: flagField,
  light_slider_type: textField,
  cover_slider_type: textField,
  allow_light_slider_to_0: flagField,
  min_volume: numberField,
  max_volume: numberField,
  invert_slider_value: flagField,
  slider_fill_orientation: textField,
  light_transition: flagField,
  light_transition_time: numberField,
  hue_force_saturation: flagField,
  hue_force_saturation_value: numberField,
});

export const SLIDER_CHOICES = {
  light_slider_type: 'brightness hue saturation white_temp',
  cover_slider_type: 'position tilt_position',
  slider_fill_orientation: 'left right top bottom',
};

type SliderConfig = Partial<v.InferOutput<typeof sliderSchema>>;

export function bounded<Scale extends Pick<Amount, 'min' | 'max' | 'step'>>(
  scale: Scale,
  { min_value: min = scale.min, max_value: max = scale.max, step = 0 }: SliderConfig,
): Scale {
  return min < max ? { ...scale, min, max, step: step > 0 ? step : scale.step } : scale;
}

/** The config gives a volume in percent. */
export function volumeSlider(
  subject: Subject,
  {
    min_volume = 0,
    max_volume = 100,
    min_value: min = min_volume,
    max_value: max = max_volume,
    step,
  }: SliderConfig,
): SliderModel | undefined {
  const whole = volumeAmount(subject.entity, step);
  const amount = whole && bounded(whole, { min_value: min / 100, max_value: Math.min(1, max / 100) });
  return amount && { ...amountSlider(subject, amount), whenCramped: amountSteppers(subject, [amount]) };
}

/** The slider with more data in each of its calls. */
function sending(slider: SliderModel, dataFor: (value: number) => Record<string, unknown>): SliderModel {
  return {
    ...slider,
    set(value) {
      const { tap, label } = slider.set(value);
      return { label, tap: tap.kind === 'call' ? { ...tap, data: { ...tap.data, ...dataFor(value) } } : tap };
    },
  };
}

/** The highest value at the start of the track. */
function inverted(slider: SliderModel): SliderModel {
  const mirrored = (value: number): number => Number((slider.min + slider.max - value).toFixed(8));
  const least = slider.skipsMin ? slider.min + slider.step : slider.min;
  return {
    ...slider,
    skipsMin: false,
    value: mirrored(slider.value ?? slider.min),
    set: (value) => slider.set(Math.max(least, mirrored(value))),
  };
}

/** Below this a hue would not be seen. */
const LEAST_SATURATION = 10;

function colorSliderOf(subject: Subject, config: SliderConfig): SliderModel | undefined {
  if (config.light_slider_type === 'white_temp') return colorTemperatureSlider(subject);
  if (config.light_slider_type === 'saturation') return colorSlider(subject, 'saturation');
  const slider = colorSlider(subject, 'hue');
  const present = Number([subject.entity.attributes.hs_color].flat()[1]);
  const forced = clamp(config.hue_force_saturation_value ?? 100, 0, 100);
  const saturation = config.hue_force_saturation ? forced : present >= LEAST_SATURATION ? present : 100;
  return slider && sending(slider, (hue) => ({ hs_color: [hue, saturation] }));
}

function lightSlider(subject: Subject, config: SliderConfig): SliderModel | undefined {
  const whole = brightnessSlider(subject);
  if (!whole) return undefined;
  const slider = {
    ...bounded(whole, config),
    skipsMin: !config.allow_light_slider_to_0 && !config.min_value,
  };
  const transition = (config.light_transition_time ?? 500) / 1000;
  return config.light_transition ? sending(slider, () => ({ transition })) : slider;
}

function amountOf(subject: Subject, config: SliderConfig): Amount | undefined {
  const { entity } = subject;
  switch (domainOf(entity.entityId)) {
    case 'cover':
      return config.cover_slider_type === 'tilt_position' ? tiltAmount(entity) : positionAmount(entity);
    case 'number':
    case 'input_number':
      return numberAmount(subject);
    case 'climate':
      // The card switches the device on before it sets the target, which takes two calls.
      return entity.state === 'off'
        ? undefined
        : temperatureTargets(subject).find((target) => !target.alongside);
    default:
      return undefined;
  }
}

/** Undefined for an entity that has nothing to slide. */
export function sliderOf(subject: Subject, config: SliderConfig): SliderModel | undefined {
  const isLight = domainOf(subject.entity.entityId) === 'light';
  if (isLight && ['hue', 'saturation', 'white_temp'].includes(config.light_slider_type ?? ''))
    return colorSliderOf(subject, config);
  const slider = levelSlider(subject, config);
  return slider && config.invert_slider_value ? inverted(slider) : slider;
}

function levelSlider(subject: Subject, config: SliderConfig): SliderModel | undefined {
  const domain = domainOf(subject.entity.entityId);
  if (domain === 'light') return lightSlider(subject, config);
  if (domain === 'media_player') return volumeSlider(subject, config);
  const speed = domain === 'fan' ? fanSpeed(subject, 'slider') : undefined;
  if (speed?.kind === 'slider') return bounded(speed, config);
  const amount = amountOf(subject, config);
  return amount && amountSlider(subject, bounded(amount, config));
}

/** How full a slider is, from 0 to 1. A sensor fills one too. */
export function levelOf({ entity }: Subject, slider: SliderModel | undefined, config: SliderConfig): number {
  if (slider) return slider.value === undefined ? 0 : shareOf(slider, slider.value);
  if (!isNumeric(entity.state)) return entity.state === 'on' ? 1 : 0;
  return shareOf(bounded({ min: 0, max: 100, step: 1 }, config), Number(entity.state));
}
