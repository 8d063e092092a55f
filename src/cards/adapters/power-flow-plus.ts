import { sortBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import type { CardKind } from '../card';
import { powerFlowCard } from '../energy/flow/power-flow-card';
import { wattsOf } from '../energy/model/rates';
import { isRecord, recordField } from '../fields';

/** power-flow-card-plus, which has renamed the options for its numbers and starts in watts. */
export const powerFlowPlusCard: CardKind = (config, context) => {
  const entities = v.parse(recordField, config.entities);
  const devices = [entities?.individual].flat().filter(isRecord);
  const sorted = config.sort_individual_devices === true && {
    entities: {
      ...entities,
      individual: sortBy(devices, [({ entity }) => -Math.abs(wattsOf(context, String(entity)) ?? 0)]),
    },
  };
  const numbers = {
    watt_threshold: config.kilo_threshold ?? config.watt_threshold ?? 1000,
    w_decimals: config.base_decimals ?? config.w_decimals,
    kw_decimals: config.kilo_decimals ?? config.kw_decimals,
  };
  return powerFlowCard({ ...config, ...sorted, ...numbers }, context);
};
