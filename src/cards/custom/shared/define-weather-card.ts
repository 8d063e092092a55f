import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { LeftToServer } from '@/cards/core/left-to-server';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { weatherLayout, type WeatherParts } from '@/cards/kit/weather/layout';
import { readEntity } from '@/entities/read';
import type { EntityState } from '@/home-assistant/entity';
import type * as v from '@/libraries/valibot';

/** A custom weather card: its config, turned into the blocks that weather cards share. */
export function defineWeatherCard<Config extends { entity: string; tap_action?: unknown }>(
  upstream: Upstream,
  schema: v.Schema<Config>,
  partsOf: (
    config: Config,
    context: CardContext,
    entity: EntityState,
  ) => Partial<WeatherParts> & Pick<WeatherParts, 'blocks'>,
): CardKind {
  const card = defineCard(schema, (config, context) => {
    const entity = readEntity(context, config.entity);
    if (!entity) return missingEntityCard(context, config.entity);
    return weatherLayout(context, {
      entity,
      tapAction: config.tap_action,
      ...partsOf(config, context, entity),
    });
  });
  return adapt(upstream, card);
}

/** For a card that names its own language: the server's words are fetched only in the widget's. */
export function requireLanguage({ locale }: CardContext, tag: string | undefined): void {
  if (tag && tag.toLowerCase().split(/[-_]/)[0] !== locale.language) throw new LeftToServer();
}
