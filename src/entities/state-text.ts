import { domainOf, numberAttribute, textAttribute, type EntityState } from '@/home-assistant/entity';
import { deviceClassOf, hasNoValue, hasTimestampState } from './domains';
import { splitDuration } from './duration';
import type { Environment } from './environment';
import { isNumeric, money, numberText, quantity, type Quantity } from './quantity';
import { dateTimeText, parseTime, wallClockText } from './time-text';
import { integrationWords, valueWords } from './words';

const NUMBER_DOMAINS = ['counter', 'input_number', 'number'];
const WALL_CLOCK_DOMAINS = ['date', 'input_datetime', 'time'];
const NON_NUMERIC_SENSOR_CLASSES = ['date', 'enum', 'timestamp', 'uptime'];

/** The state, or another that the entity could be in, as the frontend words it. */
export function stateText(env: Environment, entity: EntityState, state: string = entity.state): string {
  return stateParts(env, entity, state).text;
}

export function stateParts(env: Environment, entity: EntityState, state: string = entity.state): Quantity {
  if (hasNoValue(state)) return quantity(env.locale, env.locale.t(`entity.${state}`));
  if (hasNumericState(entity)) return numericParts(env, entity, state);
  return quantity(env.locale, wordedState(env, entity, state));
}

export function hasNumericState(entity: EntityState): boolean {
  const domain = domainOf(entity.entityId);
  const deviceClass = deviceClassOf(entity);
  return (
    Boolean(entity.attributes.unit_of_measurement || entity.attributes.state_class) ||
    NUMBER_DOMAINS.includes(domain) ||
    (domain === 'sensor' && !!deviceClass && !NON_NUMERIC_SENSOR_CLASSES.includes(deviceClass))
  );
}

function numericParts(env: Environment, entity: EntityState, state: string): Quantity {
  const { locale } = env;
  const ownUnit = textAttribute(entity, 'unit_of_measurement');
  const unit = integrationWords(env, entity, 'unit_of_measurement') || ownUnit;
  if (!isNumeric(state)) return quantity(locale, state, unit);

  const value = Number(state);
  const precision = precisionOf(env, entity, value);
  if (ownUnit && deviceClassOf(entity) === 'duration') {
    const scale = 10 ** (precision ?? 0);
    const rounded = precision === undefined ? value : Math.round(value * scale) / scale;
    const duration = splitDuration(locale, rounded, ownUnit);
    if (duration) return quantity(locale, duration);
  }
  const price = ownUnit && deviceClassOf(entity) === 'monetary' && money(locale, value, ownUnit, precision);
  return price || quantity(locale, numberText(locale, value, precision ?? decimalsIn(state)), unit);
}

function precisionOf({ home }: Environment, entity: EntityState, value: number): number | undefined {
  const movesInWholes = Number.isInteger(numberAttribute(entity, 'step')) && Number.isInteger(value);
  return home.display(entity.entityId)?.displayPrecision ?? (movesInWholes ? 0 : undefined);
}

/** Python writes small numbers as "1e-05". */
function decimalsIn(state: string): number {
  const [digits = '', exponent = '0'] = state.trim().toLowerCase().split('e');
  return (digits.split('.')[1]?.length ?? 0) - (Number(exponent) || 0);
}

function wordedState(env: Environment, entity: EntityState, state: string): string {
  if (WALL_CLOCK_DOMAINS.includes(domainOf(entity.entityId)))
    return wallClockText(env.locale, state) ?? state;
  if (!hasTimestampState(entity)) return valueWords(env, entity, 'state', state);
  const time = parseTime(state);
  return time === undefined ? state : dateTimeText(env.locale, time);
}
