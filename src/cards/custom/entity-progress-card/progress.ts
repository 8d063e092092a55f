import type { CardContext } from '@/cards/core/card';
import { flagField, isRecord, listField, numberField, rawField, textField } from '@/cards/core/fields';
import { gaugeShare } from '@/cards/kit/dials/gauge';
import { stateWith } from '@/cards/kit/entities/own-number';
import { renderedValue } from '@/cards/kit/templates/template';
import { attributeUnit } from '@/entities/attribute-unit';
import { numberText, quantity } from '@/entities/quantity';
import { stateText } from '@/entities/state-text';
import {
  domainOf,
  isEntityId,
  numberAttribute,
  textAttribute,
  type EntityState,
} from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

export const progressSchema = v.object({
  attribute: textField,
  unit: textField,
  decimal: numberField,
  min_value: rawField,
  max_value: rawField,
  max_value_attribute: textField,
  reverse: flagField,
  disable_unit: flagField,
  hide: listField(v.string()),
  theme: textField,
});

type Config = v.InferOutput<typeof progressSchema>;

export interface Progress {
  /** From 0 to 1. */
  share: number;
  text: string;
}

/** What the bar shows where the state is no number. */
const MEASURES = {
  climate: 'temperature',
  cover: 'current_position',
  fan: 'percentage',
  humidifier: 'current_humidity',
  light: 'brightness',
  media_player: 'volume_level',
  valve: 'current_position',
  water_heater: 'current_temperature',
  weather: 'temperature',
};

/** These attributes are told as a share of their full scale. */
const FULL_SCALES = { 'light.brightness': 255, 'media_player.volume_level': 1 };
/** These themes bring a scale of their own. */
const THEME_TOPS = { pm25: 200, voc: 50_000 };

const sourceOf = (limit: unknown): string | undefined =>
  [isRecord(limit) ? limit.entity : limit].filter(isEntityId).find((id) => Number.isNaN(Number(id)));

/** A number, an entity's state or attribute, or Jinja. */
function limitOf(context: CardContext, limit: unknown, attribute?: string): number | undefined {
  const source = sourceOf(limit);
  if (!source) return v.parse(numberField, isRecord(limit) ? renderedValue(context, limit.jinja) : limit);
  const entity = context.home.state(source);
  const key = isRecord(limit) ? v.parse(textField, limit.attribute) : attribute;
  return v.parse(numberField, key ? lookUp(entity?.attributes, key) : entity?.state);
}

/** A helper has a range of its own, which only another entity's maximum replaces. */
function rangeOf(context: CardContext, entity: EntityState, config: Config): { min?: number; max?: number } {
  const max = limitOf(
    context,
    config.max_value ?? lookUp(THEME_TOPS, config.theme) ?? 100,
    config.max_value_attribute,
  );
  const domain = domainOf(entity.entityId);
  if (!['counter', 'number', 'input_number'].includes(domain))
    return { min: limitOf(context, config.min_value ?? 0), max };
  const [least, most] = domain === 'counter' ? ['minimum', 'maximum'] : ['min', 'max'];
  return {
    min: numberAttribute(entity, least) ?? 0,
    max: sourceOf(config.max_value) ? max : (numberAttribute(entity, most) ?? max),
  };
}

function unitOf(context: CardContext, entity: EntityState, config: Config, attribute?: string): string {
  if (config.unit) return config.unit;
  if (sourceOf(config.max_value)) return '%';
  const domain = domainOf(entity.entityId);
  if (domain === 'counter') return '';
  if (attribute && ['climate', 'water_heater', 'weather'].includes(domain))
    return attributeUnit(context, entity, attribute) ?? '';
  return textAttribute(entity, 'unit_of_measurement') ?? '%';
}

/** Under the unit %, the card tells the share of the range and not the value. */
export function progressOf(context: CardContext, entity: EntityState, config: Config): Progress {
  const { locale } = context;
  const attribute = config.attribute || lookUp(MEASURES, domainOf(entity.entityId));
  const read = v.parse(numberField, attribute ? lookUp(entity.attributes, attribute) : entity.state);
  if (read === undefined || entity.state === 'unavailable')
    return { share: 0, text: stateText(context, entity) };
  const full = lookUp(FULL_SCALES, `${domainOf(entity.entityId)}.${attribute}`);
  const { min, max } = rangeOf(
    context,
    entity,
    config.max_value === full ? { ...config, max_value: undefined } : config,
  );
  if (min === undefined || max === undefined || min === max) return { share: 0, text: '—' };

  const level = full ? (100 * read) / full : read;
  const amount = config.reverse ? max - level : level;
  const unit = unitOf(context, entity, config, attribute);
  const share = gaugeShare({ min, max }, amount);
  const hidesUnit = config.disable_unit || config.hide?.includes('unit');
  const worded = (value: number, decimals?: number): string =>
    quantity(locale, numberText(locale, value, decimals), hidesUnit ? undefined : unit).text;
  if (unit === '%') {
    const decimals = config.decimal ?? context.home.display(entity.entityId)?.displayPrecision ?? 0;
    return { share, text: worded((100 * (amount - min)) / (max - min), decimals) };
  }
  if (attribute || config.reverse) return { share, text: worded(amount, config.decimal) };
  return {
    share,
    text: stateWith(context, entity, { unit: hidesUnit ? '' : config.unit, decimals: config.decimal }),
  };
}
