import type { RawConfig } from '@/cards/core/card';
import { numberField, textField } from '@/cards/core/fields';
import { deviceClassOf, hasNoValue } from '@/entities/domains';
import { clockDuration } from '@/entities/duration';
import type { Environment } from '@/entities/environment';
import { isNumeric, money, numberText, quantity } from '@/entities/quantity';
import { stateContent } from '@/entities/state-content';
import { hasNumericState, stateParts, stateText } from '@/entities/state-text';
import { timerText } from '@/entities/timer';
import { domainOf, textAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { DAY, HOUR, MINUTE } from '@/time';

const MILLISECONDS_IN: Record<string, number> = { ms: 1, s: 1000, min: MINUTE, h: HOUR, d: DAY };

/** The card words a state by itself, and not always as the frontend does. */
export function stateOf(env: Environment, config: RawConfig, entity: EntityState): string {
  const domain = domainOf(entity.entityId);
  if (hasNoValue(entity.state)) return stateText(env, entity);
  if (domain === 'timer') return timerText(env, entity);
  if (domain === 'update') return updateText(env, entity);
  if (!hasNumericState(entity)) return stateText(env, entity);
  const { unit_of_measurement: unit, state_class: stateClass } = entity.attributes;
  // A sensor's device class alone does not make it a number here.
  return unit || stateClass || domain !== 'sensor' ? numericText(env, config, entity) : entity.state;
}

/** The version that is on offer, or that was skipped. */
function updateText(env: Environment, update: EntityState): string {
  const { in_progress: isInstalling, skipped_version: skipped } = update.attributes;
  const latest = textAttribute(update, 'latest_version');
  const isOffered = update.state === 'on' ? !isInstalling : skipped === latest;
  return (isOffered && latest) || stateContent(env, update);
}

function numericText(env: Environment, config: RawConfig, entity: EntityState): string {
  const { locale, home } = env;
  const { entityId, state, attributes } = entity;
  const ownUnit = textAttribute(entity, 'unit_of_measurement');
  // Without a unit or a state class of its own, a number takes no `units` either.
  const unit = ownUnit || attributes.state_class ? v.parse(textField, config.units) || ownUnit : undefined;
  const shownUnit = config.show_units ? unit : undefined;
  if (!isNumeric(state)) return quantity(locale, state, shownUnit).text;

  const amount = Number(state);
  const length = deviceClassOf(entity) === 'duration' && lookUp(MILLISECONDS_IN, ownUnit);
  if (length && amount >= 0) return stopwatchText(amount * length);
  const digits =
    v.parse(numberField, config.numeric_precision) ?? home.display(entityId)?.displayPrecision ?? undefined;
  const price = deviceClassOf(entity) === 'monetary' && unit && money(locale, amount, unit, digits);
  if (price) return price.text;
  const plain = { ...entity, attributes: { ...attributes, device_class: undefined } };
  const value = digits === undefined ? stateParts(env, plain).value : numberText(locale, amount, digits);
  return quantity(locale, value, shownUnit).text;
}

/** Below a minute the milliseconds count. */
function stopwatchText(milliseconds: number): string {
  const rest = milliseconds < MINUTE ? Math.floor(milliseconds % 1000) : 0;
  return clockDuration(milliseconds / 1000) + (rest ? `.${String(rest).padStart(3, '0')}` : '');
}
