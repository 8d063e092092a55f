import { domainOf, type EntityState } from '@/home-assistant/entity';
import type { Locale } from '@/i18n/locale';
import { lookUp } from '@/look-up';
import { attributeUnit } from './attribute-unit';
import { clockDuration } from './duration';
import type { Environment } from './environment';
import { numberText, quantity, type Quantity } from './quantity';
import { dateTimeText, parseTime, wallClockText } from './time-text';
import { capitalised, deviceClassName, serverWords, valueWords } from './words';

/** An attribute's value, or another that it could have, as the frontend words it. */
export function attributeText(
  env: Environment,
  entity: EntityState,
  attribute: string,
  value?: unknown,
): string {
  return attributeParts(env, entity, attribute, value).text;
}

export function attributeParts(
  env: Environment,
  entity: EntityState,
  attribute: string,
  value: unknown = lookUp(entity.attributes, attribute),
): Quantity {
  if (typeof value !== 'number') return quantity(env.locale, wordedValue(env, entity, attribute, value));
  const digits = numericValue(env.locale, `${domainOf(entity.entityId)}.${attribute}`, value);
  return quantity(env.locale, digits, attributeUnit(env, entity, attribute));
}

export function attributeName(env: Environment, entity: EntityState, attribute: string): string {
  return (
    serverWords(env, entity, `state_attributes.${attribute}.name`) ??
    capitalised(attribute.replace(/_/g, ' ').replace(/\b(id|ip|mac|gps)\b/g, (word) => word.toUpperCase()))
  );
}

function numericValue(locale: Locale, qualifiedAttribute: string, value: number): string {
  switch (qualifiedAttribute) {
    case 'light.brightness':
      return numberText(locale, (value / 255) * 100, 0);
    case 'media_player.volume_level':
      return numberText(locale, value * 100, 0);
    case 'media_player.media_duration':
      return clockDuration(value, 2).padStart('00:00'.length, '0');
    case 'input_datetime.year':
      return String(value);
    default:
      return numberText(locale, value);
  }
}

function wordedValue(env: Environment, entity: EntityState, attribute: string, value: unknown): string {
  if (value == null) return env.locale.t('entity.unknown');
  if (Array.isArray(value) && !value.some((item) => item instanceof Object)) {
    return value.map((item) => attributeText(env, entity, attribute, item ?? null)).join(', ');
  }
  if (typeof value === 'object') return JSON.stringify(value);
  const raw = String(value);
  if (attribute === 'device_class') return deviceClassName(env, entity, raw) ?? raw;
  return dateValue(env.locale, raw) ?? valueWords(env, entity, `state_attributes.${attribute}.state`, raw);
}

function dateValue(locale: Locale, value: string): string | undefined {
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return wallClockText(locale, value);
  const time = /^\d{4}-\d\d-\d\d[T ]\d\d:/.test(value) ? parseTime(value) : undefined;
  return time === undefined ? undefined : dateTimeText(locale, time, '2-digit');
}
