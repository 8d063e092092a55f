import type { Card, CardContext } from '@/cards/core/card';
import { listField, numberField, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { listedState } from '@/cards/kit/entities/entity-list';
import { stateWith } from '@/cards/kit/entities/own-number';
import { padded, wrapped } from '@/cards/kit/layout/block';
import { blockCard } from '@/cards/kit/layout/block-card';
import { renderedText } from '@/cards/kit/templates/template';
import { attributeName, attributeParts } from '@/entities/attribute-text';
import { hasNoValue } from '@/entities/domains';
import { entityName } from '@/entities/name';
import { isNumeric, numberText, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { textAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { textWidth } from '@/scene/measure';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { attributeAt } from '@/snapshot/resources/series/history-rows';
import { joined } from './joined';

export interface Reading {
  name: string;
  value: string;
}

export const readingSchema = v.object({
  entity: textField,
  attribute: textField,
  name: textField,
  unit: textField,
  decimals: numberField,
});

/** A state or an attribute, of the card's own entity unless it names another. */
export function readingOf(
  context: CardContext,
  own: EntityState | undefined,
  config: Partial<v.InferOutput<typeof readingSchema>>,
  convert?: (value: number) => number,
): Reading[] {
  const { attribute, decimals, unit } = config;
  const entity = config.entity ? readEntity(context, config.entity) : attribute ? own : undefined;
  if (!entity) return [];
  const name =
    config.name ?? (attribute ? attributeName(context, entity, attribute) : entityName(context, entity));
  if (!attribute && !isNumeric(entity.state)) return [{ name, value: listedState(context, entity, {}) }];
  if (!attribute && !convert) return [{ name, value: stateWith(context, entity, config) }];
  const raw = attribute ? attributeAt(entity.attributes, attribute) : entity.state;
  const parts = attribute ? attributeParts(context, entity, attribute, raw) : undefined;
  const read = v.parse(numberField, raw);
  const isAsRead = unit === undefined && decimals === undefined && !convert;
  if (read === undefined || isAsRead) return [{ name, value: parts?.text ?? entity.state }];
  // The config's unit and decimals are for the number as it is, which the frontend may show as a share.
  const keepsUnit = parts?.value === numberText(context.locale, read);
  const digits = numberText(context.locale, convert?.(read) ?? read, decimals);
  const ownUnit = parts ? (keepsUnit ? parts.unit : undefined) : textAttribute(entity, 'unit_of_measurement');
  return [{ name, value: quantity(context.locale, digits, unit ?? ownUnit).text }];
}

const statsField = listField(
  v.looseObject({
    entity_id: textField,
    subtitle: textField,
    attribute: textField,
    value_template: textField,
  }),
);

/** The `stats` of vacuum-card and purifier-card. */
export function statsOf(context: CardContext, entity: EntityState, listed: unknown): Reading[] {
  return (v.parse(statsField, listed) ?? []).flatMap((stat) => {
    const config = v.parse(readingSchema, { ...stat, entity: stat.entity_id, name: stat.subtitle });
    const readings = readingOf(context, entity, config);
    if (!stat.value_template) return readings;
    const source = stat.entity_id ? context.home.state(stat.entity_id) : entity;
    const value = stat.attribute ? attributeAt(source?.attributes, stat.attribute) : source?.state;
    // A template's default, as in `value | int(0)`, would turn a lost sensor into a number.
    if (value == null || hasNoValue(String(value))) return readings;
    const shown = renderedText(context, stat.value_template, { value });
    return shown ? readings.map(({ name }) => ({ name, value: [shown, config.unit].join(' ').trim() })) : [];
  });
}

const SIDE = 12;
const NARROWEST = 60;

/** The card above a row of values and their names, if there are any. */
export function withReadings(context: CardContext, card: Card, readings: Reading[]): Card {
  return readings.length > 0 ? joined(context, [card, readingsPart(context, readings)]) : card;
}

function readingsPart(context: CardContext, readings: Reading[]): Card {
  const { theme } = context;
  function layOut(width: number): Block {
    const room = Math.max(1, width - 2 * SIDE);
    const needed = Math.max(
      NARROWEST,
      ...readings.map(({ value }) => textWidth(value, { size: 12, weight: 500 }) + 4),
    );
    const each = room / Math.max(1, Math.min(readings.length, Math.floor(room / needed)));
    const line = { align: 'center', minSize: 11 } as const;
    const cells = readings.map(({ name, value }) => ({
      width: each,
      height: 36,
      nodes: [
        text(rect(2, 0, each - 4, 20), value, { ...line, size: 15, weight: 500, color: theme.text }),
        text(rect(2, 20, each - 4, 16), name, { ...line, size: 12, color: theme.secondaryText }),
      ],
    }));
    return padded(wrapped(cells, room, { gap: 0, lineGap: 6, align: 0.5 }), {
      left: SIDE,
      right: SIDE,
      bottom: SIDE,
    });
  }
  return blockCard(context, { layOut });
}
