import type { CardKind } from '../card';
import { powerFlowCard } from '../energy/flow/power-flow-card';
import { unitOf } from '../energy/model/rates';
import { placeholderCard } from '../placeholder/placeholder';

/** power-wheel-card as a flow diagram. Its energy and money views are left to the server. */
export const powerWheelCard: CardKind = (config, context) => {
  if ((config.initial_view ?? 'power') !== 'power') return placeholderCard(config, context);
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
  };
  return powerFlowCard({ title: config.title_power ?? config.title, ...numbers, entities }, context);
};
