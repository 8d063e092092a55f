import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { textField } from '@/cards/core/fields';
import { lockedCard } from '@/cards/custom/shared/locked';
import { readingOf, withReadings } from '@/cards/custom/shared/readings';
import { dial, MODES } from '@/cards/custom/shared/thermostat-dial';
import * as v from '@/libraries/valibot';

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
