import { stateWith } from '@/cards/kit/entities/own-number';
import { clockDuration } from '@/entities/duration';
import type { Environment } from '@/entities/environment';
import { isNumeric, numberText, quantity } from '@/entities/quantity';
import { parseTime, timeText } from '@/entities/time-text';
import { textAttribute, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import { inCase } from './letter-case';

export interface ValueConfig {
  attribute?: string;
  /** False hides the entity's own. */
  unit?: string | false;
  format?: string;
}

const TIME_FORMATS = ['relative', 'total', 'date', 'time', 'datetime'];
const CASES = ['upper', 'lower', 'capitalize', 'title'];
const SECONDS_IN: Record<string, number> = { duration: 1, 'duration-m': 0.001, 'duration-h': 3600 };
const CONVERSIONS: Record<string, (value: number) => number> = {
  brightness: (value) => Math.round((value / 255) * 100),
  percent: (value) => value * 100,
  kilo: (value) => value / 1000,
  mega: (value) => value / 1_000_000,
  milli: (value) => value * 1000,
  invert: (value) => 0 - value,
  position: (value) => 100 - value,
  celsius_to_fahrenheit: (value) => Math.round(value * 1.8 + 32),
  fahrenheit_to_celsius: (value) => Math.round(((value - 32) * 50) / 9) / 10,
};

/** These keep the value's own digits. */
const EXACT = ['invert', 'position'];

/** A format is a list of conversions, such as `invert, kilo1`, in which a digit sets the decimals. */
function converted(env: Environment, raw: unknown, format: string, unit: string | undefined): string {
  const steps = format.split(',').map((step) => /^(\D*)(\d*)$/.exec(step.trim()) ?? []);
  const conversions = steps.flatMap(([, name = '']) => (lookUp(CONVERSIONS, name) ? name : []));
  const value = conversions.reduce((before, name) => CONVERSIONS[name]?.(before) ?? before, Number(raw));
  const chosen = steps.flatMap(([, , digits]) => (digits ? Number(digits) : [])).at(-1);
  const keepsDigits = typeof raw === 'string' && conversions.every((name) => EXACT.includes(name));
  const decimals = chosen ?? (keepsDigits ? raw.split('.')[1]?.length : undefined);
  const isShare = /\b(brightness|percent)\b/.test(format);
  return quantity(env.locale, numberText(env.locale, value, decimals), isShare ? '%' : unit).text;
}

export function rawValue(entity: EntityState, attribute: string | undefined): unknown {
  if (!attribute) return entity.state;
  if (/^last[-_]changed$/.test(attribute)) return entity.lastChanged;
  return /^last[-_]updated$/.test(attribute) ? entity.lastUpdated : lookUp(entity.attributes, attribute);
}

/** A state or an attribute by the `format` and `unit` options of multiple-entity-row. */
export function formattedValue(env: Environment, entity: EntityState, config: ValueConfig): string {
  const { attribute, format = '' } = config;
  const raw = rawValue(entity, attribute);
  if (raw == null) return '—';
  const isTime = TIME_FORMATS.includes(format) || /^last[-_](changed|updated)$/.test(attribute ?? '');
  const time = isTime ? parseTime(raw) : undefined;
  if (time !== undefined) return timeText(env, time, format);

  const ownUnit = attribute ? undefined : textAttribute(entity, 'unit_of_measurement');
  const unit = config.unit === false ? '' : config.unit || ownUnit;
  if (CASES.includes(format)) return quantity(env.locale, inCase(String(raw), format), unit).text;
  if (format && isNumeric(String(raw))) {
    const seconds = lookUp(SECONDS_IN, format);
    return seconds ? clockDuration(Number(raw) * seconds) : converted(env, raw, format, unit);
  }
  if (!attribute) return stateWith(env, entity, { unit: config.unit === undefined ? undefined : unit });
  return isNumeric(String(raw))
    ? converted(env, raw, '', unit)
    : quantity(env.locale, String(raw), unit).text;
}
