import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { entityField, rawField, textField } from '@/cards/core/fields';
import { badgeColor, badgeFields, colorChoice } from '@/cards/kit/entities/state-badge';
import { READING_GRID, readingCard } from '@/cards/kit/series/reading-card';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { tileControls } from '@/cards/kit/tile/tile-controls';
import { footerVisuals, headerFooter } from '@/cards/rows/header-footer';
import { attributeParts } from '@/entities/attribute-text';
import { deviceClassOf, hasNoValue } from '@/entities/domains';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { quantity, type Quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateParts } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

const schema = v.object({
  entity: entityField,
  name: rawField,
  attribute: textField,
  unit: textField,
  tap_action: rawField,
  footer: rawField,
  ...badgeFields,
});

export const entityCard: CardKind = defineCard(schema, (config, context) => {
  const entity = readEntity(context, config.entity);
  if (!entity) return { ...missingEntityCard(context, config.entity), grid: READING_GRID };
  const name = entityName(context, entity, config.name);
  const reading = readingOf(context, entity, config);
  return readingCard(context, {
    ...reading,
    name,
    icon: entityIcon(context, entity, config.icon),
    iconColor: badgeColor(context, entity, colorChoice(config)),
    footer: headerFooter(context, config.footer, 'footer'),
    visuals: () => footerVisuals(context, config.footer),
    body: tileControls(context, entity, config, { name, state: reading.text }).body,
  });
});
entityCard.takesTheme = true;
entityCard.asTile = { leastHeight: 90 };

function readingOf(
  context: CardContext,
  entity: EntityState,
  config: v.InferOutput<typeof schema>,
): Quantity {
  const { attribute, unit } = config;
  const parts = attribute ? attributeParts(context, entity, attribute) : stateParts(context, entity);
  const isKnown = attribute ? entity.attributes[attribute] != null : !hasNoValue(entity.state);
  // A duration such as "1h 30m" has its units within it.
  const isDuration = !attribute && deviceClassOf(entity) === 'duration';
  return unit && isKnown && !isDuration ? quantity(context.locale, parts.value, unit) : parts;
}
