import { entityCard } from '@/cards/built-in/entity/entity';
import type { CardKind } from '@/cards/core/card';
import { entityField, textField } from '@/cards/core/fields';
import * as v from '@/libraries/valibot';

const schema = v.object({
  entity: v.pipe(entityField, v.regex(/^(counter|input_number|number|sensor)\./)),
  graph: textField,
});

/** An entity card whose footer can be a graph. */
export const sensorCard: CardKind = (config, context) => {
  const { entity, graph } = v.parse(schema, config);
  const { hours_to_show, detail, limits } = config;
  const footer = graph === 'line' ? { type: 'graph', entity, hours_to_show, detail, limits } : config.footer;
  return entityCard({ ...config, footer }, context);
};
sensorCard.takesTheme = true;
sensorCard.asTile = { leastHeight: 90 };
