import { z } from 'zod';
import { actionControl } from '@/entities/actions';
import { attributeParts } from '@/entities/attribute-text';
import { hasNoValue } from '@/entities/domains';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateParts } from '@/entities/state-text';
import { defineCard, type CardKind } from '../card';
import { entityField, numberField, optional, rawField, textField } from '../fields';
import { missingEntityCard } from '../parts/notice';
import { READING_GRID, readingCard } from '../series/reading-card';
import { trend } from '../series/trend';

const schema = z.object({
  entity: entityField.regex(/^(counter|input_number|number|sensor)\./),
  name: rawField,
  icon: textField,
  unit: textField,
  attribute: textField,
  graph: textField,
  detail: numberField,
  hours_to_show: numberField,
  limits: optional(z.object({ min: numberField, max: numberField })),
  tap_action: rawField,
});

export const sensorCard: CardKind = defineCard(schema, (config, context) => {
  const { hours_to_show: hours, detail = 1, limits, attribute } = config;
  const graph =
    config.graph === 'line'
      ? trend(context, config.entity, { hours, limits, detailed: detail > 1 })
      : undefined;
  const entity = readEntity(context, config.entity);
  if (!entity) return { ...missingEntityCard(context, config.entity), grid: READING_GRID };
  const name = entityName(context, entity, config.name);
  const { value, unit } = attribute
    ? attributeParts(context, entity, attribute)
    : stateParts(context, entity);
  return readingCard(context, {
    name,
    icon: config.icon === 'none' ? undefined : entityIcon(context, entity, config.icon),
    value,
    unit: hasNoValue(entity.state) ? undefined : config.unit || unit,
    graph,
    body: actionControl(context, config.tap_action, entity.entityId, name),
  });
});
