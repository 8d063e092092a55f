import { isNumeric } from '@/entities/quantity';
import { domainOf } from '@/home-assistant/entity';
import * as z from '@/libraries/zod';
import { amountSlider, amountSteppers, type Amount } from '../controls/amounts';
import { humidityTarget, temperatureTargets } from '../controls/domains/climate';
import { positionAmount, tiltAmount } from '../controls/domains/cover';
import { fanSpeed } from '../controls/domains/fan';
import { numberAmount } from '../controls/domains/helpers';
import { brightnessSlider, colorSlider, colorTemperatureSlider } from '../controls/domains/light';
import { volumeAmount } from '../controls/domains/media-player';
import type { SliderModel } from '../controls/model';
import { shareOf } from '../controls/slider-stops';
import type { Subject } from '../controls/subject';
import { flagField, numberField, textField } from '../fields';

export const sliderSchema = z.object({
  min_value: numberField,
  max_value: numberField,
  step: numberField,
  read_only_slider: flagField,
  light_slider_type: textField,
  cover_slider_type: textField,
  allow_light_slider_to_0: flagField,
});

type SliderConfig = Partial<z.output<typeof sliderSchema>>;

export function bounded<Scale extends Pick<Amount, 'min' | 'max' | 'step'>>(
  scale: Scale,
  { min_value: min = scale.min, max_value: max = scale.max, step = 0 }: SliderConfig,
): Scale {
  return min < max ? { ...scale, min, max, step: step > 0 ? step : scale.step } : scale;
}

/** The config gives a volume in percent. */
export function volumeSlider(
  subject: Subject,
  { min_value: min = 0, max_value: max = 100, step }: SliderConfig,
): SliderModel | undefined {
  const whole = volumeAmount(subject.entity, step);
  const amount = whole && bounded(whole, { min_value: min / 100, max_value: Math.min(1, max / 100) });
  return amount && { ...amountSlider(subject, amount), whenCramped: amountSteppers(subject, [amount]) };
}

function lightSlider(subject: Subject, config: SliderConfig): SliderModel | undefined {
  const type = config.light_slider_type;
  if (type === 'hue' || type === 'saturation') return colorSlider(subject, type);
  if (type === 'white_temp') return colorTemperatureSlider(subject);
  const slider = brightnessSlider(subject);
  return (
    slider && { ...bounded(slider, config), skipsMin: !config.allow_light_slider_to_0 && !config.min_value }
  );
}

function amountOf(subject: Subject, config: SliderConfig): Amount | undefined {
  const { entity } = subject;
  switch (domainOf(entity.entityId)) {
    case 'cover':
    case 'valve':
      return config.cover_slider_type === 'tilt_position' ? tiltAmount(entity) : positionAmount(entity);
    case 'number':
    case 'input_number':
      return numberAmount(subject);
    case 'humidifier':
      return humidityTarget(subject);
    case 'climate':
      return temperatureTargets(subject).find((target) => !target.alongside);
    default:
      return undefined;
  }
}

/** Undefined for an entity that has nothing to slide. */
export function sliderOf(subject: Subject, config: SliderConfig): SliderModel | undefined {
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
