import { attributeText } from '@/entities/attribute-text';
import { lookUp } from '@/entities/lookup';
import { numberText, quantity } from '@/entities/quantity';
import { stateContent } from '@/entities/state-content';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { levelOf, sliderOf } from '../bubble/sliders';
import { hasScript } from '../button-card/scripts';
import type { Card, CardContext, RawConfig } from '../card';
import type { ControlModel, SliderModel } from '../controls/model';
import type { Subject } from '../controls/subject';
import { subjectCard } from '../controls/subject-card';
import { adapt, type Upstream } from '../declared-options';
import { controlFeatures } from '../features/control-features';
import { entityField, numberField, recordField, textField } from '../fields';
import { actionKind } from '../parts/tile-controls';
import { LeftToServer } from '../placeholder/left-to-server';
import { controlTile } from './control-tile';
import { helperAction } from './early-action';

const BY_DOMAIN: Record<string, string> = {
  light: 'light-brightness',
  cover: 'cover-position',
  fan: 'fan-speed',
  media_player: 'media-player-volume-slider',
  climate: 'target-temperature',
  lock: 'lock-commands',
  number: 'numeric-input',
  input_number: 'numeric-input',
  switch: 'toggle',
  input_boolean: 'toggle',
  automation: 'toggle',
};
const BY_ATTRIBUTE: Record<string, string> = {
  toggle: 'toggle',
  tilt: 'cover-tilt-position',
  color_temp: 'light-color-temp',
  hue: 'light-color',
  saturation: 'light-color',
};

const SWITCHES = ['toggle', 'lock-commands'];

const NO_ACTION = { action: 'none' };

const limitsSchema = v.object({ min: numberField, max: numberField, step: numberField });

interface SliderOptions {
  /** What it sets, or `toggle`. */
  attribute: string | undefined;
  limits: RawConfig;
  name?: unknown;
  icon?: string;
  actions?: { tap_action?: unknown; icon_tap_action?: unknown };
  /** For a cover whose text is the share of the track that is filled: whether that is the closed part. */
  inverted?: boolean;
  hidesName?: boolean;
  hidesState?: boolean;
  /** An attribute to tell after the state. */
  detail?: string;
}

/** Nothing at either end or without a position, where the state's own word says it. */
function shareText(subject: Subject, slider: SliderModel, attribute: string | undefined): string | undefined {
  const { s, entity } = subject;
  const position = entity.attributes[attribute === 'tilt' ? 'current_tilt_position' : 'current_position'];
  const percent = Math.round(100 * levelOf(subject, slider, {}));
  const isTold = typeof position === 'number' && (attribute === 'tilt' || (percent > 0 && percent < 100));
  return isTold ? quantity(s.locale, numberText(s.locale, percent), '%').text : undefined;
}

/** The slider is the whole card there, and a row of the tile here. An upright one lies on its side. */
function sliderTile(entityId: unknown, context: CardContext, options: SliderOptions): Card {
  const entity = v.parse(entityField, entityId);
  const { attribute, inverted, detail } = options;
  const domain = domainOf(entity);
  const type = [lookUp(BY_ATTRIBUTE, attribute), lookUp(BY_DOMAIN, domain)].find((each) =>
    lookUp(controlFeatures, each)?.domains.includes(domain),
  );
  if (!type || (attribute === 'toggle' && !SWITCHES.includes(type))) throw new LeftToServer();
  const { min, max, step } = v.parse(limitsSchema, options.limits);
  const isLimited = min !== undefined || max !== undefined;
  // These count in other units than a widget's sliders, such as mireds.
  const countsOtherwise = type.startsWith('light-color') || attribute === 'brightness';
  if (isLimited && countsOtherwise) throw new LeftToServer();
  const hasOwnScale =
    (isLimited || step !== undefined || inverted !== undefined) &&
    !countsOtherwise &&
    !SWITCHES.includes(type);
  return subjectCard(context, { entity, name: options.name }, {}, (subject) => {
    const cover_slider_type = attribute === 'tilt' ? 'tilt_position' : undefined;
    const scale = { min_value: min, max_value: max, step, cover_slider_type, invert_slider_value: inverted };
    const slider = hasOwnScale ? sliderOf(subject, scale) : undefined;
    const share = inverted !== undefined && slider && shareText(subject, slider, attribute);
    const usual = (feature: string | undefined): ControlModel | undefined =>
      lookUp(controlFeatures, feature)?.control(subject, { style: 'slider', controls: [attribute] });
    const about = [
      !options.hidesState && (share || stateContent(context, subject.entity)),
      detail && subject.entity.attributes[detail] != null && attributeText(context, subject.entity, detail),
    ];
    return controlTile(context, subject, {
      icon: options.icon,
      hidesName: options.hidesName,
      actions: { icon_tap_action: NO_ACTION, ...(type !== 'numeric-input' && options.actions) },
      controls: [hasOwnScale ? slider : (usual(type) ?? (domain === 'light' && usual(BY_DOMAIN.light)))],
      secondary: about.filter(Boolean).join(' · '),
    });
  });
}

const isCover = (entity: unknown): boolean => domainOf(String(entity)) === 'cover';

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

const MY_CARDS = { project: 'AnthonMS/my-cards', release: '2.3.1' };
const MY_MODES = 'brightness temperature hue saturation position tilt volume';

const MY_SLIDER: Upstream = {
  ...MY_CARDS,
  options: {
    followed: 'entity min max step label inverse flipped',
    choices: { mode: MY_MODES, colorMode: MY_MODES, coverMode: MY_MODES },
    style: `vertical showMin sliderMin showValue markers colorFromEntity colorTrack sliderId styles intermediate
      intermediateInterval disableScroll allowTapping allowSliding marginOfError slideDistance minThreshold
      maxThreshold`,
    unsupported: 'attribute presetMode',
  },
};

/** A bare slider. Its `brightness` is in percent, as a slider's is by default. */
export const mySliderCard = adapt(MY_SLIDER, (config, context: CardContext) => {
  const isReversed = (config.inverse || config.flipped) && !isCover(config.entity);
  if (isReversed || hasScript(config)) throw new LeftToServer();
  const mode = v.parse(textField, config.mode ?? config.colorMode ?? config.coverMode);
  return sliderTile(config.entity, context, {
    name: v.parse(textField, config.label),
    attribute: mode === 'temperature' ? 'color_temp' : mode === 'brightness' ? undefined : mode,
    limits: config,
  });
});

const EARLIER_MY_SLIDER: Upstream = {
  ...MY_CARDS,
  options: {
    followed: 'entity function minSet maxSet step',
    style: `minBar maxBar intermediate disabled_scroll toggle_scroll lockTrack width height containerHeight
      radius rotate top bottom left right border mainSliderColor mainSliderColorOff secondarySliderColor
      secondarySliderColorOff thumbColor thumbColorOff thumbWidth thumbHeight thumpTop thumbHorizontalPadding
      thumbVerticalPadding thumbBorderLeft thumbBorderRight thumbBorderTop thumbBorderBotton`,
  },
};

export const earlierMySliderCard = adapt(EARLIER_MY_SLIDER, (config, context: CardContext) =>
  sliderTile(config.entity, context, {
    attribute: config.function === 'Warmth' ? 'color_temp' : undefined,
    limits: { min: config.minSet || undefined, max: config.maxSet || undefined, step: config.step },
  }),
);
