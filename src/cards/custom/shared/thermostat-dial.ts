import { thermostatCard } from '@/cards/built-in/thermostat/thermostat';
import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { numberField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import * as v from '@/libraries/valibot';
import { sensorNumber, withAttributes } from './changed-entity';

// Thermostat cards that are a dial above the modes.

export const MODES = [{ type: 'climate-hvac-modes' }];

/** The built-in card, on a scale of the config's own and with the temperature of another sensor. */
export function dial(
  config: RawConfig,
  context: CardContext,
  scale: Record<'step' | 'min' | 'max', unknown>,
): Card | null {
  // The built-in dial keeps no gap between the two ends of a range.
  if (config.idle_zone && context.home.state(String(config.entity))?.attributes.target_temp_low != null)
    throw new LeftToServer();
  const changed = withAttributes(context, config.entity, {
    target_temp_step: v.parse(numberField, scale.step),
    min_temp: v.parse(numberField, scale.min),
    max_temp: v.parse(numberField, scale.max),
    current_temperature: sensorNumber(context, config.ambient_temperature),
  });
  return thermostatCard({ features: MODES, ...config }, changed);
}
