import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { entityField, numberField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { controlFeatures } from '@/cards/features/control-features';
import type { ControlModel, SliderModel } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { attributeText } from '@/entities/attribute-text';
import { numberText, quantity } from '@/entities/quantity';
import { stateContent } from '@/entities/state-content';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { controlTile } from './control-tile';
import { levelOf, sliderOf } from './entity-slider';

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

export const NO_ACTION = { action: 'none' };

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
  const { env, entity } = subject;
  const position = entity.attributes[attribute === 'tilt' ? 'current_tilt_position' : 'current_position'];
  const percent = Math.round(100 * levelOf(subject, slider, {}));
  const isTold = typeof position === 'number' && (attribute === 'tilt' || (percent > 0 && percent < 100));
  return isTold ? quantity(env.locale, numberText(env.locale, percent), '%').text : undefined;
}

/** The slider is the whole card there, and a row of the tile here. An upright one lies on its side. */
export function sliderTile(entityId: unknown, context: CardContext, options: SliderOptions): Card {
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

export const isCover = (entity: unknown): boolean => domainOf(String(entity)) === 'cover';
