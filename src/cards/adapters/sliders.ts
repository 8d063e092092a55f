import { lookUp } from '@/entities/lookup';
import { numberText, quantity } from '@/entities/quantity';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { levelOf, sliderOf } from '../bubble/sliders';
import type { Card, CardContext, CardKind, RawConfig } from '../card';
import type { SliderModel } from '../controls/model';
import type { Subject } from '../controls/subject';
import { subjectCard } from '../controls/subject-card';
import { entityField, isRecord, numberField, recordField, textField } from '../fields';
import { withEntityKey } from '../parts/entity-list';
import { placeholderCard } from '../placeholder/placeholder';
import { tileCard } from '../tile/tile';
import { controlTile } from './control-tile';
import { joined } from './joined';

const BY_DOMAIN: Record<string, string> = {
  light: 'light-brightness',
  cover: 'cover-position',
  valve: 'valve-position',
  fan: 'fan-speed',
  media_player: 'media-player-volume-slider',
  climate: 'target-temperature',
  humidifier: 'target-humidity',
  lock: 'lock-commands',
  number: 'numeric-input',
  input_number: 'numeric-input',
};
const BY_ATTRIBUTE: Record<string, string> = {
  toggle: 'toggle',
  tilt: 'cover-tilt-position',
  color_temp: 'light-color-temp',
  temperature: 'light-color-temp',
  hue: 'light-color',
  saturation: 'light-color',
};

const NO_ACTION = { action: 'none' };

/** A tile as wide as its place and as high as its content, as a custom card is. */
function freeTile(config: RawConfig, context: CardContext): Card | null {
  const tile = tileCard(config, context);
  return tile && { ...tile, grid: { min_columns: 6 } };
}

const limitsSchema = v.object({ min: numberField, max: numberField, step: numberField });

interface SliderOptions {
  /** What it sets, or `toggle`. */
  attribute: string | undefined;
  limits: unknown;
  iconAction: unknown;
  /** For a cover whose text is the share of the track that is filled: whether that is the closed part. */
  inverted?: boolean;
}

/** Nothing at either end or without a position, where the state's own word says it. */
function shareText(subject: Subject, slider: SliderModel, attribute: string | undefined): string | undefined {
  const { s, entity } = subject;
  const position = entity.attributes[attribute === 'tilt' ? 'current_tilt_position' : 'current_position'];
  const percent = Math.round(100 * levelOf(subject, slider, {}));
  const isTold = typeof position === 'number' && (attribute === 'tilt' || (percent > 0 && percent < 100));
  return isTold ? quantity(s.locale, numberText(s.locale, percent), '%').text : undefined;
}

/** The slider is the whole card there, and a row of the tile here. */
function sliderTile(config: RawConfig, context: CardContext, options: SliderOptions): Card | null {
  const entity = v.parse(v.fallback(entityField, ''), config.entity);
  const { attribute, iconAction, inverted } = options;
  const type = lookUp(BY_ATTRIBUTE, attribute) ?? lookUp(BY_DOMAIN, domainOf(entity)) ?? 'toggle';
  const icon = v.parse(textField, v.parse(recordField, config.icon)?.icon);
  const hidesState = config.show_state === false;
  const actions = { icon_tap_action: type === 'numeric-input' ? NO_ACTION : iconAction };
  const { min, max, step } = v.parse(limitsSchema, v.parse(recordField, options.limits) ?? {});
  const isUsual = min === undefined && max === undefined && inverted === undefined;
  if (isUsual || type === 'toggle' || type === 'lock-commands') {
    const features = [{ type, style: 'slider', controls: [attribute] }];
    return freeTile(
      { entity, name: config.name, icon, hide_state: hidesState, ...actions, features },
      context,
    );
  }
  // These count their limits in other units than a widget's sliders, such as mireds.
  if (type === 'light-color' || type === 'light-color-temp' || attribute === 'brightness')
    return placeholderCard(config, context);
  return subjectCard(context, { entity, name: config.name }, {}, (subject) => {
    const cover_slider_type = attribute === 'tilt' ? 'tilt_position' : undefined;
    const slider = sliderOf(subject, {
      min_value: min,
      max_value: max,
      step,
      cover_slider_type,
      invert_slider_value: inverted,
    });
    const share = inverted !== undefined && slider && shareText(subject, slider, attribute);
    return controlTile(context, subject, {
      icon,
      actions,
      controls: [slider],
      secondary: hidesState ? '' : share || undefined,
    });
  });
}

/** The icon stands for the card's action button, which is a switch only by default or by its `mode`. */
export const sliderButtonCard: CardKind = (config, context) => {
  const slider = v.parse(recordField, config.slider) ?? {};
  const button = v.parse(recordField, config.action_button) ?? { mode: 'toggle' };
  const action =
    button.mode === 'toggle' ? { action: 'toggle' } : (button.tap_action ?? { action: 'more-info' });
  const isCover = domainOf(String(config.entity)) === 'cover';
  // A tap at the usual place would send the opposite value.
  if (slider.direction === 'right-left' || (slider.invert && !isCover))
    return placeholderCard(config, context);
  return sliderTile(config, context, {
    inverted: isCover ? slider.invert !== false : undefined,
    attribute: slider.toggle_on_click === true ? 'toggle' : v.parse(textField, slider.attribute),
    limits: slider,
    iconAction: button.show === false ? NO_ACTION : action,
  });
};

/** my-slider is a bare slider. Its `brightness` is in percent, as a slider's is by default. */
export const mySliderCard: CardKind = (config, context) => {
  const mode = v.parse(textField, config.mode ?? config.colorMode ?? config.coverMode);
  if (mode === 'seekbar') return placeholderCard(config, context);
  const attribute = mode === 'brightness' ? undefined : mode;
  return sliderTile(config, context, { attribute, limits: config, iconAction: NO_ACTION });
};

/** shutter-card and enhanced-shutter-card, without their drawing of a window. */
export const shutterCard: CardKind = (config, context) => {
  const covers = [config.entities].flat().map(withEntityKey).filter(isRecord);
  // Such a shutter is closed where its state says open.
  if ([config, ...covers].some((each) => each.invert_percentage)) return placeholderCard(config, context);
  const features = [{ type: 'cover-open-close' }, { type: 'cover-position' }];
  const tiles = (covers.length > 0 ? covers : [config]).flatMap(
    ({ entity, name }) => freeTile({ entity, name, features }, context) ?? [],
  );
  return joined(context, tiles);
};
