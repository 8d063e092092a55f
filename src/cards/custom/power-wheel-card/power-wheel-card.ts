import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { powerDiagram } from '@/cards/kit/energy/flow/power-diagram';
import { unitOf } from '@/cards/kit/energy/model/rates';

const UPSTREAM: Upstream = {
  project: 'gurbyz/power-wheel-card',
  release: '0.1.5',
  options: {
    followed: `title title_power power_decimals production_is_positive charging_is_positive solar_power_entity
      grid_power_entity grid_power_consumption_entity grid_power_production_entity battery_power_entity
      battery_soc_entity solar_icon grid_icon battery_icon home_icon`,
    // The options of the other views matter only once those are shown.
    choices: { initial_view: 'power' },
    style: 'color_icons consuming_color producing_color active_arrow_color invert_grid_colors debug card_mod',
    unsupported: 'initial_auto_toggle_view',
  },
};

/** power-wheel-card as a flow diagram. Its energy and money views are left to the server. */
export const powerWheelCard = adapt(UPSTREAM, (config, context: CardContext) => {
  const { grid_power_consumption_entity: consumption, grid_power_production_entity: production } = config;
  const entities = {
    solar: { entity: config.solar_power_entity, icon: config.solar_icon },
    grid: {
      entity: consumption ? { consumption, production } : config.grid_power_entity,
      invert_state: config.production_is_positive !== false,
      icon: config.grid_icon,
    },
    battery: {
      entity: config.battery_power_entity,
      invert_state: config.charging_is_positive !== false,
      state_of_charge: config.battery_soc_entity,
      icon: config.battery_icon,
    },
    home: { icon: config.home_icon },
  };
  // The card converts nothing, so its decimals are for the unit of its sensors.
  const isKilo = unitOf(context, String(consumption ?? config.grid_power_entity)) === 'kW';
  const decimals = config.power_decimals ?? 0;
  const numbers = {
    watt_threshold: isKilo ? 0 : Number.MAX_VALUE,
    w_decimals: decimals,
    kw_decimals: decimals,
    keep_trailing_zeros: true,
  };
  return powerDiagram({ title: config.title_power ?? config.title, ...numbers, entities }, context);
});
