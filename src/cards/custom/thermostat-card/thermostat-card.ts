import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { dial } from '@/cards/custom/shared/thermostat-dial';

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
