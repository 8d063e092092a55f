import { flagField, listField, numberField, textField } from '@/cards/core/fields';
import { stateWith } from '@/cards/kit/entities/own-number';
import { asText } from '@/cards/kit/templates/template';
import type { Environment } from '@/entities/environment';
import { numberText, quantity } from '@/entities/quantity';
import { stateText } from '@/entities/state-text';
import { capitalised } from '@/entities/words';
import { textAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

export const levelSchema = v.object({
  attribute: textField,
  non_battery_entity: flagField,
  state_map: listField(v.object({ from: v.unknown(), to: textField, display: textField })),
  multiplier: numberField,
  round: numberField,
  unit: textField,
});

/** A battery's level as battery-state-card works it out. There is none where the reading is no number. */
export function batteryLevel(
  env: Environment,
  entity: EntityState,
  config: v.InferOutput<typeof levelSchema>,
): { level?: number; text: string } {
  const { attributes } = entity;
  const candidates = config.attribute
    ? [lookUp(attributes, config.attribute)]
    : [...(config.non_battery_entity ? [] : [attributes.battery_level, attributes.battery]), entity.state];
  const isNumber = (value: unknown): boolean => v.parse(numberField, value) !== undefined;
  const read = asText(candidates.find(isNumber) ?? candidates.find((value) => value != null));
  if (read === undefined) return { text: stateText(env, entity, 'unknown') };
  const mapped = config.state_map?.find(({ from }) => from === read);
  const written = mapped?.to ?? read;
  const amount = v.parse(numberField, written) ?? v.parse(numberField, /\b(\d{1,3}) ?%/.exec(written)?.[1]);
  const level =
    amount === undefined ? undefined : Number((amount * (config.multiplier || 1)).toPrecision(12));
  if (mapped?.display) return { level, text: mapped.display };
  if (level === undefined)
    return { text: written === entity.state ? stateText(env, entity) : capitalised(written) };
  const unit = config.unit ?? textAttribute(entity, 'unit_of_measurement') ?? '%';
  const text =
    level === Number(entity.state)
      ? stateWith(env, entity, { unit, decimals: config.round })
      : quantity(env.locale, numberText(env.locale, level, config.round), unit).text;
  return { level, text };
}
