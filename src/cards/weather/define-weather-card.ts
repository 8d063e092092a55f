import { readEntity } from '@/entities/read';
import type { EntityState } from '@/home-assistant/entity';
import type * as v from '@/libraries/valibot';
import { defineCard, type CardContext, type CardKind } from '../card';
import { missingEntityCard } from '../parts/notice';
import { weatherLayout, type WeatherParts } from './layout';

/** A custom weather card: its config, turned into the blocks that weather cards share. */
export function defineWeatherCard<Config extends { entity: string; tap_action?: unknown }>(
  schema: v.Schema<Config>,
  adapt: (config: Config, context: CardContext, entity: EntityState) => Omit<WeatherParts, 'entity'>,
): CardKind {
  return defineCard(schema, (config, context) => {
    const entity = readEntity(context, config.entity);
    if (!entity) return missingEntityCard(context, config.entity);
    return weatherLayout(context, {
      entity,
      tapAction: config.tap_action,
      ...adapt(config, context, entity),
    });
  });
}
