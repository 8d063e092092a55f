import { isActive } from '@/entities/active';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { amountSlider, type Amount } from '../../controls/amounts';
import { choiceSelect } from '../../controls/choices';
import { humidityTarget, temperatureTargets } from '../../controls/domains/climate';
import { positionAmount, tiltAmount } from '../../controls/domains/cover';
import { fanSpeed } from '../../controls/domains/fan';
import { numberAmount, SELECT_OPTION } from '../../controls/domains/helpers';
import { brightnessSlider, colorSlider, colorTemperatureSlider } from '../../controls/domains/light';
import { volumeAmount } from '../../controls/domains/media-player';
import type { ControlModel } from '../../controls/model';
import { subjectOf, type Subject } from '../../controls/subject';
import { flagField, numberField, textField } from '../../fields';
import { joinedEnds } from '../ends';
import { entityRow, entityRowSchema, fullLine } from '../entity-row';
import { defineRow, type RowKind } from '../row';
import type { RowEnd } from '../row-layout';
import { endFor, toggleEnd } from '../rows/devices';

const schema = v.object({
  ...entityRowSchema.entries,
  attribute: textField,
  min: numberField,
  max: numberField,
  step: numberField,
  toggle: flagField,
  hide_state: flagField,
  hide_when_off: flagField,
  full_row: flagField,
});

type SliderConfig = v.InferOutput<typeof schema>;

export const sliderEntityRow: RowKind = defineRow(schema, (config, context) => {
  const entity = config.full_row ? readEntity(context, config.entity) : undefined;
  if (entity) {
    const subject = subjectOf(context, entity);
    const slider = sliderOf(subject, config);
    if (slider) return (width) => fullLine(endFor(subject, slider.model), width);
    if (config.hide_when_off) return null;
  }
  return entityRow(context, config, (subject) => {
    const slider = sliderOf(subject, config);
    if (!slider) return { end: toggleEnd(subject) };
    const bar = endFor(subject, slider.model);
    return {
      end: config.toggle ? withToggle(bar, toggleEnd(subject)) : bar,
      secondary:
        config.hide_state || config.toggle ? undefined : stateContent(context, subject.entity, slider.shows),
    };
  });
});

/** The bar leaves the name all the room that it can, and fills a line that it has to itself. */
function withToggle(bar: RowEnd, toggle: RowEnd): RowEnd {
  const joinedAt = (width: number): RowEnd => joinedEnds([{ ...bar, width }, toggle]);
  const least = bar.leastWidth ?? bar.width;
  const narrowest = joinedAt(least);
  return {
    ...narrowest,
    draw: (area) => joinedAt(least + Math.max(0, area.width - narrowest.width)).draw(area),
  };
}

/** `shows` is the attribute that it sets, where that is not what the entity's tile shows. */
interface Slider {
  model: ControlModel;
  shows?: string;
}

function sliderOf(subject: Subject, config: SliderConfig): Slider | undefined {
  if (config.hide_when_off && !isActive(subject.entity)) return undefined;
  const { model, shows } = usualSlider(subject, config.attribute);
  if (model?.kind !== 'slider') return model && { model, shows };
  // The card counts volume in percent, and `brightness` up to 255.
  const scale = shows === 'volume_level' ? 0.01 : config.attribute === 'brightness' ? 100 / 255 : 1;
  const limit = (own: number | undefined, usual: number): number => (own === undefined ? usual : own * scale);
  const [min, max] = [
    Math.max(model.min, limit(config.min, model.min)),
    Math.min(model.max, limit(config.max, model.max)),
  ];
  const step = limit((config.step && Math.abs(config.step)) || undefined, model.step);
  return { model: min < max ? { ...model, min, max, step } : model, shows };
}

function usualSlider(subject: Subject, attribute: string | undefined): Partial<Slider> {
  const { entity } = subject;
  const of = (amount: Amount | undefined): Partial<Slider> => ({
    model: amount && amountSlider(subject, amount),
    shows: amount?.attribute,
  });
  switch (domainOf(entity.entityId)) {
    case 'light':
      if (attribute === 'hue' || attribute === 'saturation')
        return { model: colorSlider(subject, attribute) };
      if (attribute?.startsWith('color_temp'))
        return { model: colorTemperatureSlider(subject), shows: 'color_temp_kelvin' };
      return {
        model: !attribute || attribute.startsWith('brightness') ? brightnessSlider(subject) : undefined,
      };
    case 'cover':
    case 'valve':
      return of(attribute === 'tilt' ? tiltAmount(entity) : positionAmount(entity));
    case 'media_player':
      return of(volumeAmount(entity));
    case 'climate':
    case 'water_heater':
      return of(temperatureTargets(subject)[0]);
    case 'humidifier':
      return of(humidityTarget(subject));
    case 'fan':
      return { model: fanSpeed(subject, 'slider') };
    case 'number':
    case 'input_number':
      return of(numberAmount(subject));
    case 'select':
    case 'input_select':
      return { model: choiceSelect(subject, SELECT_OPTION) };
    default:
      return {};
  }
}
