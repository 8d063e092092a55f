import type { Environment } from '@/entities/environment';
import { isNumeric, numberText, quantity } from '@/entities/quantity';
import { stateParts } from '@/entities/state-text';
import { textAttribute, type EntityState } from '@/home-assistant/entity';

/**
 * A state under the unit or the decimals that a config chooses. A duration is then a plain number,
 * since its usual words, such as "1h 5m", take neither. An empty unit hides the entity's.
 */
export function stateWith(
  env: Environment,
  entity: EntityState,
  { unit, decimals }: { unit?: string; decimals?: number },
): string {
  const parts = stateParts(env, entity);
  if (!isNumeric(entity.state) || (unit === undefined && decimals === undefined)) return parts.text;
  const ownUnit = textAttribute(entity, 'unit_of_measurement');
  const isWorded = !!ownUnit && !parts.unit;
  const digits =
    isWorded || decimals !== undefined ? numberText(env.locale, Number(entity.state), decimals) : parts.value;
  return quantity(env.locale, digits, unit ?? parts.unit ?? ownUnit).text;
}
