import * as v from '@/libraries/valibot';
import type { Card, CardContext, CardKind, RawConfig } from '../card';
import { numberField } from '../fields';
import { lockedCard } from '../stack/restriction';
import { thermostatCard } from '../thermostat/thermostat';
import { sensorNumber, withAttributes } from './changed-entity';

// Thermostat cards that are a dial above the modes.

const MODES = [{ type: 'climate-hvac-modes' }];

/** The built-in card, on a scale of the config's own and with the temperature of another sensor. */
function dial(
  config: RawConfig,
  context: CardContext,
  scale: Record<'step' | 'min' | 'max', unknown>,
): Card | null {
  const changed = withAttributes(context, config.entity, {
    target_temp_step: v.parse(numberField, scale.step),
    min_temp: v.parse(numberField, scale.min),
    max_temp: v.parse(numberField, scale.max),
    current_temperature: sensorNumber(context, config.ambient_temperature),
  });
  return thermostatCard({ name: config.title, features: MODES, ...config }, changed);
}

export const darkDialCard: CardKind = (config, context) => {
  const card = dial(config, context, { step: config.step, min: config.range_min, max: config.range_max });
  return config.readonly ? lockedCard(card, context) : card;
};

/** thermostat-card steps by half a degree whatever the entity's step is. */
export const plainDialCard: CardKind = (config, context) =>
  dial(config, context, { step: config.step || 0.5, min: config.min_value, max: config.max_value });

/** Its dial sets the target even where its buttons are switched off. */
export const betterDialCard: CardKind = (config, context) =>
  thermostatCard(
    { ...config, features: config.disable_all_buttons ? [] : (config.features ?? MODES) },
    context,
  );
