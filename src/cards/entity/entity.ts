import { z } from 'zod';
import { attributeParts } from '@/entities/attribute-text';
import { hasNoValue } from '@/entities/domains';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { quantity, type Quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateParts } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import { icon } from '@/scene/icon';
import type { SceneNode, Size } from '@/scene/nodes';
import { rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import { defineCard, type CardContext, type CardKind } from '../card';
import { headerFooter } from '../entities/header-footer';
import { entityField, rawField, textField } from '../fields';
import { placed } from '../parts/block';
import { CARD_INSET } from '../parts/block-card';
import { controlArea } from '../parts/control';
import { missingEntityCard } from '../parts/notice';
import { badgeColor, badgeFields, colorChoice } from '../parts/state-badge';
import { cardSurface } from '../parts/surface';
import { tileControls } from '../parts/tile-controls';
import { figure } from '../series/figure';
import { READING_GRID } from '../series/reading-card';

const schema = z.object({
  entity: entityField,
  name: rawField,
  attribute: textField,
  unit: textField,
  tap_action: rawField,
  footer: rawField,
  ...badgeFields,
});

const VALUE_TOP = 45;
const OWN_HEIGHT = 95.6;

export const entityCard: CardKind = defineCard(schema, (config, context) => {
  const { theme } = context;
  const entity = readEntity(context, config.entity);
  if (!entity) return { ...missingEntityCard(context, config.entity), grid: READING_GRID };
  const name = entityName(context, entity, config.name);
  const reading = readingOf(context, entity, config);
  const footer = headerFooter(context, config.footer, 'footer');
  const { body } = tileControls(context, entity, config, { name, state: reading.text });

  function draw(size: Size): SceneNode[] {
    const width = size.width - 2 * CARD_INSET;
    const bottom = footer?.(size.width);
    const value = figure(theme, { ...reading, size: 28 }, width);
    const color = badgeColor(context, entity!, colorChoice(config));
    return [
      cardSurface(size, theme),
      ...controlArea(whole(size), body, theme.cardRadius),
      ...(bottom ? [placed(bottom, 0, size.height - bottom.height)] : []),
      text(rect(CARD_INSET, 9, width - 28, 40), name, {
        size: 16,
        minSize: 14,
        weight: 500,
        color: theme.secondaryText,
      }),
      icon(rect(CARD_INSET + width - 24, 9, 24, 40), entityIcon(context, entity!, config.icon), color),
      placed(
        value,
        CARD_INSET,
        bottom ? VALUE_TOP : Math.max(VALUE_TOP, size.height - CARD_INSET - value.height),
      ),
    ];
  }
  return {
    grid: READING_GRID,
    masonrySize: footer ? 5 : 2,
    height: (width) => OWN_HEIGHT + (footer?.(width).height ?? 0),
    draw,
  };
});

function readingOf(context: CardContext, entity: EntityState, config: z.infer<typeof schema>): Quantity {
  const { attribute, unit } = config;
  const parts = attribute ? attributeParts(context, entity, attribute) : stateParts(context, entity);
  const isKnown = attribute ? entity.attributes[attribute] != null : !hasNoValue(entity.state);
  return unit && isKnown ? quantity(context.locale, parts.value, unit) : parts;
}
