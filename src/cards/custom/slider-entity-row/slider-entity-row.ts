import { adapt, type Upstream } from '@/cards/core/declared-options';
import { flagField, numberField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { RowContext } from '@/cards/core/row';
import { amountSlider, type Amount } from '@/cards/kit/controls/amounts';
import { choiceSelect } from '@/cards/kit/controls/choices';
import { commandButtons } from '@/cards/kit/controls/commands';
import { humidityTarget, temperatureTargets } from '@/cards/kit/controls/domains/climate';
import { positionAmount, tiltAmount } from '@/cards/kit/controls/domains/cover';
import { fanSpeed } from '@/cards/kit/controls/domains/fan';
import { numberAmount, SELECT_OPTION } from '@/cards/kit/controls/domains/helpers';
import { brightnessSlider, colorSlider, colorTemperatureSlider } from '@/cards/kit/controls/domains/light';
import { mediaCommands, volumeAmount } from '@/cards/kit/controls/domains/media-player';
import type { ControlModel } from '@/cards/kit/controls/model';
import { subjectOf, type Subject } from '@/cards/kit/controls/subject';
import { coverRow, endFor, toggleEnd } from '@/cards/rows/devices';
import { joinedEnds } from '@/cards/rows/ends';
import { entityRow, entityRowSchema, fullLine, type RowContent } from '@/cards/rows/entity-row';
import { defineRow } from '@/cards/rows/row';
import type { RowEnd } from '@/cards/rows/row-layout';
import { isActive } from '@/entities/active';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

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
  show_icon: flagField,
});

type SliderConfig = v.InferOutput<typeof schema>;

const upstream: Upstream = {
  project: 'thomasloven/lovelace-slider-entity-row',
  release: '17.5.0',
  options: {
    followed: `entity name icon image color state_color secondary_info tap_action attribute min max step toggle
      hide_state hide_when_off full_row show_icon`,
    style: 'grow dir colorize hold_action double_tap_action',
  },
};

export const sliderEntityRow = adapt(
  upstream,
  defineRow(schema, (config, context) => {
    const entity = config.full_row ? readEntity(context, config.entity) : undefined;
    if (entity && config.hide_when_off && !isActive(entity)) return null;
    if (entity && !config.show_icon) {
      const { end } = contentOf(subjectOf(context, entity), config, context);
      return end ? (width) => fullLine(end, width) : null;
    }
    return entityRow(context, config, contentOf);
  }),
);

function contentOf(subject: Subject, config: SliderConfig, context: RowContext): RowContent {
  const slider = sliderOf(subject, config);
  const toggle = config.toggle ? toggleOf(subject, config, context) : undefined;
  if (!slider) {
    const hidesState = config.hide_state ?? (config.hide_when_off && !isActive(subject.entity));
    return { end: toggle ?? (hidesState ? undefined : endFor(subject, undefined)) };
  }
  const bar = endFor(subject, slider.model);
  if (toggle) return { end: withToggle(bar, toggle) };
  return {
    end: bar,
    secondary: config.hide_state ? undefined : stateContent(context, subject.entity, slider.shows),
  };
}

/** A player's toggle mutes it, and a cover has its buttons. */
function toggleOf(subject: Subject, config: SliderConfig, context: RowContext): RowEnd | undefined {
  switch (domainOf(subject.entity.entityId)) {
    case 'media_player': {
      const mute = commandButtons(subject, mediaCommands(subject.entity), ['volume_mute']);
      return mute && endFor(subject, mute);
    }
    case 'cover':
      return coverRow(subject, config, context).end;
    case 'number':
    case 'input_number':
    case 'select':
    case 'input_select':
      return undefined;
    default:
      return toggleEnd(subject);
  }
}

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
      if (attribute && !attribute.startsWith('brightness')) throw new LeftToServer();
      return { model: brightnessSlider(subject) };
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
      throw new LeftToServer();
  }
}
