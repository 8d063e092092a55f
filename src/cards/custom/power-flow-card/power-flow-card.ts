import type { CardContext } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { powerDiagram } from '@/cards/kit/energy/flow/power-diagram';

export const powerFlowCard = adapt(
  {
    project: 'ulic75/power-flow-card',
    release: '2.6.2',
    options: {
      followed: 'title dashboard_link inverted_entities watt_threshold w_decimals kw_decimals',
      nested: { entities: { followed: 'grid solar battery battery_charge', unsupported: 'gas water' } },
      style: 'min_flow_rate max_flow_rate card_mod',
    },
  },
  (config, context: CardContext) => powerDiagram({ w_decimals: 1, ...config }, context),
);
