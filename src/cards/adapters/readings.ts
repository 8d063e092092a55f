import { attributeName, attributeParts } from '@/entities/attribute-text';
import { entityName } from '@/entities/name';
import { isNumeric, numberText, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { attributeAt } from '@/snapshot/resources/series/history-rows';
import type { Card, CardContext } from '../card';
import { listField, numberField, textField } from '../fields';
import { padded, wrapped, type Block } from '../parts/block';
import { blockCard } from '../parts/block-card';
import { listedState } from '../parts/entity-list';
import { renderedText } from '../parts/template';
import { stateWith } from './own-number';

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
  /** The widget's own: the value is counted in whole multiples of this, such as seconds in hours. */
  wholes_of: numberField,
});

/** A state or an attribute, of the card's own entity unless it names another. */
export function readingOf(
  context: CardContext,
  own: EntityState,
  config: Partial<v.InferOutput<typeof readingSchema>>,
): Reading[] {
  const { attribute, decimals, unit, wholes_of: divisor } = config;
  const entity = config.entity ? readEntity(context, config.entity) : attribute ? own : undefined;
  if (!entity) return [];
  const name =
    config.name ?? (attribute ? attributeName(context, entity, attribute) : entityName(context, entity));
  if (!attribute && !isNumeric(entity.state)) return [{ name, value: listedState(context, entity, {}) }];
  if (!attribute && !divisor) return [{ name, value: stateWith(context, entity, config) }];
  const raw = attribute ? attributeAt(entity.attributes, attribute) : entity.state;
  const parts = attribute ? attributeParts(context, entity, attribute, raw) : undefined;
  const read = v.parse(numberField, raw);
  const isAsRead = unit === undefined && decimals === undefined && !divisor;
  if (read === undefined || isAsRead) return [{ name, value: parts?.text ?? entity.state }];
  // The config's unit and decimals are for the number as it is, which the frontend may show as a share.
  const keepsUnit = parts?.value === numberText(context.locale, read);
  const digits = numberText(context.locale, divisor ? Math.floor(read / divisor) : read, decimals);
  return [
    { name, value: quantity(context.locale, digits, unit ?? (keepsUnit ? parts.unit : undefined)).text },
  ];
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
    const shown = renderedText(context, stat.value_template, { value });
    return shown ? readings.map(({ name }) => ({ name, value: [shown, config.unit].join(' ').trim() })) : [];
  });
}

const SIDE = 12;
const NARROWEST = 60;

/** Values above their names, side by side. Nothing where there are none. */
export function readingsPart(context: CardContext, readings: Reading[]): Card[] {
  const { theme } = context;
  function layOut(width: number): Block {
    const room = Math.max(1, width - 2 * SIDE);
    const each = room / Math.max(1, Math.min(readings.length, Math.floor(room / NARROWEST)));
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
  return readings.length > 0 ? [blockCard(context, { layOut })] : [];
}
