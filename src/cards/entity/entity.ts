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
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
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

const schema = z.object({
  entity: entityField,
  name: rawField,
  attribute: textField,
  unit: textField,
  tap_action: rawField,
  footer: rawField,
  ...badgeFields,
});

const GRID = { columns: 6, rows: 2, min_columns: 6, min_rows: 2 };
const OWN_HEIGHT = 95.6;

export const entityCard: CardKind = defineCard(schema, (config, context) => {
  const { theme } = context;
  const entity = readEntity(context, config.entity);
  if (!entity) return { ...missingEntityCard(context, config.entity), grid: GRID };
  const name = entityName(context, entity, config.name);
  const reading = readingOf(context, entity, config);
  const footer = headerFooter(context, config.footer, 'footer');
  const { body } = tileControls(context, entity, config, { name, state: reading.text });

  function draw(size: Size): SceneNode[] {
    const width = size.width - 2 * CARD_INSET;
    const bottom = footer?.(size.width);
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
      ...largeReading(theme, reading, rect(CARD_INSET, 45, width, 33.6)),
    ];
  }
  return {
    grid: GRID,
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

function largeReading(theme: Theme, { value, unit }: Quantity, area: Rect): SceneNode[] {
  const unitStyle = { size: 16, minSize: 11, color: theme.secondaryText };
  const unitWidth = unit ? Math.min(textWidth(unit, unitStyle), area.width / 3) : 0;
  const room = area.width - (unit ? unitWidth + 4 : 0);
  const number = text({ ...area, width: room }, value, { size: 28, minSize: 14, color: theme.text });
  if (!unit) return [number];
  // Lines are centred in their boxes, so the smaller one moves down to share the baseline.
  const drop = (number.size - unitStyle.size) * 0.34;
  const x = area.x + textWidth(number.text, number) + 4;
  return [number, text({ ...area, x, y: area.y + drop, width: unitWidth }, unit, unitStyle)];
}
