import type { Control } from '@/entities/actions';
import { attributeText } from '@/entities/attribute-text';
import { numberText, quantity } from '@/entities/quantity';
import { numberAttribute, textListAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { CallTap } from '@/scene/tap';
import type { Choice } from '../choices';
import { entityOption } from '../entity-options';
import type { ButtonsModel, PairModel, SliderModel } from '../model';
import { callOn, settingControl, type Subject } from '../subject';
import { defaultFavorites, favoriteSchema, hueColor, kelvinColor, shownColor } from './light-colors';

export const LIGHT_EFFECT: Choice = {
  attribute: 'effect',
  list: 'effect_list',
  service: 'turn_on',
  field: 'effect',
  feature: 4,
  wakes: 'on',
};

const COLOR_MODES = ['hs', 'xy', 'rgb', 'rgbw', 'rgbww'];

const hasMode = (light: EntityState, modes: string[]): boolean =>
  textListAttribute(light, 'supported_color_modes').some((mode) => modes.includes(mode));

const spread = (count: number, from: number, to: number): number[] =>
  Array.from({ length: count }, (_, at) => from + ((to - from) * at) / (count - 1));

const lit = (light: EntityState, data: Record<string, unknown>): CallTap =>
  callOn(light, 'turn_on', data, { state: 'on', attributes: data });

function kelvinRange(light: EntityState): [min: number, max: number] {
  return [
    numberAttribute(light, 'min_color_temp_kelvin') ?? 2700,
    numberAttribute(light, 'max_color_temp_kelvin') ?? 6500,
  ];
}

/** In percent. */
export function brightnessSlider(subject: Subject): SliderModel | undefined {
  const { env, entity } = subject;
  if (!hasMode(entity, [...COLOR_MODES, 'brightness', 'color_temp', 'white'])) return undefined;
  const level = entity.state === 'on' ? numberAttribute(entity, 'brightness') : undefined;
  return {
    kind: 'slider',
    value: level === undefined ? undefined : Math.max(1, Math.round((level * 100) / 255)),
    min: 0,
    max: 100,
    step: 1,
    skipsMin: true,
    set(percent) {
      const brightness = Math.round((percent * 255) / 100);
      const text = attributeText(env, entity, 'brightness', brightness);
      return settingControl(subject, 'brightness', text, lit(entity, { brightness }));
    },
  };
}

export function colorTemperatureSlider(subject: Subject): SliderModel | undefined {
  const { env, entity } = subject;
  if (!hasMode(entity, ['color_temp'])) return undefined;
  const [min, max] = kelvinRange(entity);
  return {
    kind: 'slider',
    value: numberAttribute(entity, 'color_temp_kelvin'),
    min,
    max,
    step: 100,
    gradient: spread(6, min, max).map(kelvinColor),
    set(kelvin) {
      const text = attributeText(env, entity, 'color_temp_kelvin', kelvin);
      return settingControl(subject, 'color_temp_kelvin', text, lit(entity, { color_temp_kelvin: kelvin }));
    },
  };
}

const hueAndSaturation = v.strictTuple([v.number(), v.number()]);
/** The wheel is cut short of red, which would otherwise take both end zones. */
const LAST_HUE = 300;

export function colorSlider(
  { env, entity, name }: Subject,
  axis: 'hue' | 'saturation',
): SliderModel | undefined {
  if (!hasMode(entity, COLOR_MODES)) return undefined;
  const { t } = env.locale;
  const [hue, saturation] = v.parsed(hueAndSaturation, entity.attributes.hs_color) ?? [];
  const control = (value: number, unit: string, hs_color: number[]): Control => ({
    tap: lit(entity, { hs_color }),
    label: t('control.set', {
      name: t('control.setting', { name, setting: t(`control.${axis}`) }),
      value: quantity(env.locale, numberText(env.locale, value), unit).text,
    }),
  });
  const scale = { kind: 'slider', min: 0, step: 1 } as const;
  if (axis === 'saturation') {
    const gradient = ['#ffffff', hueColor(hue ?? 0)];
    return { ...scale, max: 100, value: saturation, gradient, set: (to) => control(to, '%', [hue ?? 0, to]) };
  }
  // A white light's slight saturation would hide the hue that was chosen.
  const kept = (COLOR_MODES.includes(String(entity.attributes.color_mode)) && saturation) || 100;
  const gradient = spread(6, 0, LAST_HUE).map((each) => hueColor(each));
  return { ...scale, max: LAST_HUE, value: hue, gradient, set: (to) => control(to, '°', [to, kept]) };
}

/** The frontend opens one axis at a time. A widget keeps no such state, so it shows both. */
export function colorSliders(subject: Subject): PairModel | undefined {
  const [hue, saturation] = [colorSlider(subject, 'hue'), colorSlider(subject, 'saturation')];
  return hue && saturation && { kind: 'pair', sliders: [hue, saturation] };
}

export function favoriteColors(subject: Subject): ButtonsModel | undefined {
  const { env, entity } = subject;
  const [hasWhites, hasColors] = [hasMode(entity, ['color_temp']), hasMode(entity, COLOR_MODES)];
  if (!hasWhites && !hasColors) return undefined;
  const favorites =
    entityOption(subject, 'favorite_colors', v.array(favoriteSchema)) ??
    defaultFavorites(spread(4, ...kelvinRange(entity)), hasColors);
  const buttons = favorites.map((favorite, at) => {
    const text = env.locale.t('control.favoriteColor', { number: at + 1 });
    return {
      ...settingControl(subject, undefined, text, lit(entity, favorite)),
      color: shownColor(favorite),
    };
  });
  return buttons.length > 0 ? { kind: 'swatches', buttons } : undefined;
}
