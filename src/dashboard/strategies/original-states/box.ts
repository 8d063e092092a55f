import type { RawConfig } from '@/cards/core/card';
import type { Environment } from '@/entities/environment';
import type { Item } from '@/entities/inventory';
import { entityName } from '@/entities/name';
import { textListAttribute } from '@/home-assistant/entity';
import { compact, partition } from '@/libraries/es-toolkit';
import { lookUp } from '@/look-up';
import { READ_ONLY_DOMAINS } from '../domains';
import { byName } from '../ordering';

/** The domains that get a card of their own in place of a row. */
const OWN_CARDS: Record<string, (item: Item) => RawConfig> = {
  alarm_control_panel: ({ id }) => ({ type: 'alarm-panel', entity: id }),
  camera: ({ id }) => ({ type: 'picture-entity', entity: id }),
  image: ({ id }) => ({ type: 'picture', image_entity: id }),
  climate({ id, entity }) {
    const hvac_modes = textListAttribute(entity, 'hvac_modes');
    const features = hvac_modes.length > 1 ? [{ type: 'climate-hvac-modes', hvac_modes }] : undefined;
    return { type: 'thermostat', entity: id, features };
  },
  humidifier: ({ id }) => ({ type: 'humidifier', entity: id, features: [{ type: 'humidifier-toggle' }] }),
  media_player: ({ id }) => ({ type: 'media-control', entity: id }),
  plant: ({ id }) => ({ type: 'plant-status', entity: id }),
  weather: ({ id }) => ({ type: 'weather-forecast', entity: id, show_forecast: false }),
};

/** A list of the entities with the given options, above the cards of those that have their own. */
export function box(env: Environment, items: Item[], listOptions: RawConfig, name?: RawConfig): RawConfig[] {
  const listed = items.filter(({ domain }) => !lookUp(OWN_CARDS, domain));
  const [runnable, others] = partition(listed, ({ domain }) => domain === 'scene' || domain === 'script');
  // Scenes and scripts are buttons under the list, unless they are all that it has.
  const [rows, buttons] = others.length > 0 ? [others, runnable] : [runnable, []];
  const sorted = byName(env.locale, rows, ({ entity }) => entityName(env, entity, name));
  const controlsFirst = partition(sorted, ({ domain }) => !READ_ONLY_DOMAINS.has(domain)).flat();
  const footer = {
    type: 'buttons',
    entities: buttons.map(({ id }) => ({ entity: id, show_icon: true, show_name: true })),
  };
  const list = {
    type: 'entities',
    entities: controlsFirst.map(({ id }) => (name ? { entity: id, name } : id)),
    footer: buttons.length > 0 ? footer : undefined,
    ...listOptions,
  };
  const cards = [
    ...(rows.length > 0 ? [list] : []),
    ...compact(items.map((item) => lookUp(OWN_CARDS, item.domain)?.(item))),
  ];
  return cards.length > 1 ? [{ type: 'grid', square: false, columns: 1, cards }] : cards;
}
