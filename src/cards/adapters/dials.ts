import * as v from '@/libraries/valibot';
import type { Card, CardContext, RawConfig } from '../card';
import { adapt, type Upstream } from '../declared-options';
import { numberField, textField } from '../fields';
import { LeftToServer } from '../placeholder/left-to-server';
import { lockedCard } from '../stack/restriction';
import { thermostatCard } from '../thermostat/thermostat';
import { sensorNumber, withAttributes } from './changed-entity';
import { readingOf, withReadings } from './readings';

// Thermostat cards that are a dial above the modes.

const MODES = [{ type: 'climate-hvac-modes' }];

/** The built-in card, on a scale of the config's own and with the temperature of another sensor. */
function dial(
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

const DARK: Upstream = {
  project: 'ciotlosm/lovelace-thermostat-dark-card',
  release: '3.3.2',
  options: {
    followed: `entity name hide_name step range_min range_max ambient_temperature status_entity readonly
      show_power_toggle show_current_as_primary idle_zone`,
    style: `skin theme colors diameter num_ticks tick_degrees show_ticks show_preset_indicator preset_icons
      pending edit_timeout`,
  },
};

export const darkDialCard = adapt(DARK, (config, context: CardContext) => {
  const options = {
    name: config.hide_name || config.name === false ? '' : config.name,
    show_current_as_primary: config.show_current_as_primary ?? true,
    features: config.show_power_toggle === false ? [] : MODES,
  };
  const scale = { step: config.step, min: config.range_min, max: config.range_max };
  const status = readingOf(context, undefined, { entity: v.parse(textField, config.status_entity) });
  const bare = dial({ ...config, ...options }, context, scale);
  const card = bare && withReadings(context, bare, status);
  return config.readonly ? lockedCard(card, context) : card;
});

const PLAIN: Upstream = {
  project: 'fineemb/lovelace-thermostat-card',
  release: '1.4.0',
  options: {
    followed: 'entity title step min_value max_value ambient_temperature idle_zone',
    style: 'diameter num_ticks tick_degrees chevron_size highlight_tap no_card pending',
  },
};

/** It steps by half a degree whatever the entity's step is. */
export const plainDialCard = adapt(PLAIN, (config, context: CardContext) =>
  dial({ ...config, name: config.title }, context, {
    step: config.step || 0.5,
    min: config.min_value,
    max: config.max_value,
  }),
);
