import { gaugeCard } from '@/cards/built-in/gauge/gauge';
import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { textField } from '@/cards/core/fields';
import { helperAction } from '@/cards/custom/shared/early-action';
import { readingOf, withReadings } from '@/cards/custom/shared/readings';
import { textAttribute } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

const RAIN: Upstream = {
  project: 't1gr0u/rain-gauge-card',
  release: '1.4.0',
  options: {
    followed: 'entity name max_level is_imperial hourly_rate_entity tap_action',
    style: 'border_colour fill_drop_colour language hold_action double_tap_action',
    unsupported: 'show_warning show_error',
  },
};

/** The card labels any number by `is_imperial`. A sensor that names its own unit knows better. */
export const rainGaugeCard = adapt(RAIN, (config, context: CardContext) => {
  const usual = config.is_imperial ? 'in' : 'mm';
  const ownUnit = (id: unknown): string | undefined => {
    const entity = context.home.state(String(id));
    return entity && textAttribute(entity, 'unit_of_measurement');
  };
  const max = config.max_level || (config.is_imperial ? 1.6 : 40);
  const gauge = gaugeCard(
    { ...config, tap_action: helperAction(config.tap_action), unit: ownUnit(config.entity) || usual, max },
    context,
  );
  const entity = v.parse(textField, config.hourly_rate_entity);
  const rate = entity ? readingOf(context, undefined, { entity, unit: ownUnit(entity) || `${usual}/h` }) : [];
  return gauge && withReadings(context, gauge, rate);
});
