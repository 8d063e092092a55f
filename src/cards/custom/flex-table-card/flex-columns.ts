import type { CardContext } from '@/cards/core/card';
import { flagField, isRecord, optional, rawField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { asText } from '@/cards/kit/templates/template';
import { attributeText } from '@/entities/attribute-text';
import { clockDuration } from '@/entities/duration';
import { entityIcon } from '@/entities/icon';
import { friendlyName } from '@/entities/name';
import { isNumeric } from '@/entities/quantity';
import { timeSpan } from '@/entities/relative-time';
import { stateText } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { HOUR } from '@/time';

export const columnSchema = v.object({
  data: textField,
  // The earlier names of `data`.
  attr: textField,
  prop: textField,
  attr_as_list: textField,
  id: textField,
  name: textField,
  hidden: flagField,
  align: optional(v.picklist(['left', 'center', 'right'])),
  prefix: textField,
  suffix: textField,
  fmt: textField,
  modify: rawField,
  tap_action: rawField,
  multi_delimiter: textField,
  no_auto_format: flagField,
  sort_unmodified: flagField,
});

export type Column = v.InferOutput<typeof columnSchema>;

const FROM_REGISTRIES = /^(area|floor|platform|device(_(?!class$).+)?)$/;

export function selectorOf({ data, attr, prop, attr_as_list }: Column): string {
  const selector = data ?? attr ?? prop ?? attr_as_list;
  if (!selector) throw new LeftToServer();
  return selector;
}

/** What a column holds of an entity. A list gives a row for each of its items. */
export function columnData(
  context: CardContext,
  entity: EntityState,
  column: Column,
  isWorded: boolean,
): unknown {
  const values = selectorOf(column)
    .split(',')
    .map((key) => selected(context, entity, key.trim(), isWorded && !column.no_auto_format));
  return values.length > 1
    ? values.map((each) => asText(each)).join(column.multi_delimiter ?? ' ')
    : values[0];
}

function selected(context: CardContext, entity: EntityState, key: string, isWorded: boolean): unknown {
  const { entityId, attributes } = entity;
  const own: Record<string, () => unknown> = {
    name: () => friendlyName(entity),
    entity_id: () => entityId,
    object_id: () => entityId.split('.')[1],
    state: () => (isWorded ? stateText(context, entity) : entity.state),
    icon: () => `mdi:${entityIcon(context, entity).replace(/^\w+:/, '')}`,
    last_changed: () => entity.lastChanged,
    last_updated: () => entity.lastUpdated,
    _name: () => attributes.name,
    _state: () => attributes.state,
  };
  const read = lookUp(own, key);
  if (read) return read();
  const value = lookUp(attributes, key);
  if (value != null) return isWorded && !Array.isArray(value) ? attributeText(context, entity, key) : value;
  if (FROM_REGISTRIES.test(key)) throw new LeftToServer();
  return key.split('.').reduce<unknown>(stepInto, attributes);
}

function stepInto(value: unknown, key: string): unknown {
  if (!Array.isArray(value)) return isRecord(value) ? lookUp(value, key) : undefined;
  return /^\d+$/.test(key) ? value[Number(key)] : value.map((item) => stepInto(item, key));
}

const sinceThen = (text: string, context: CardContext): string | undefined =>
  Date.parse(text) ? timeSpan(context, Date.parse(text)) : undefined;

const asClock = (text: string): string | undefined =>
  isNumeric(text) && Number(text) >= 0 ? clockDuration(Number(text)) : undefined;

export const FORMATS: Record<string, (text: string, context: CardContext) => unknown> = {
  number: (text) => parseFloat(text),
  full_datetime: (text) => Date.parse(text),
  hours_passed: (text, { now }) => Math.round((100 * (now - Date.parse(text))) / HOUR) / 100,
  hours_mins_passed: sinceThen,
  time_passed: sinceThen,
  duration: asClock,
  duration_h: asClock,
  icon: (text) => text,
};

/** Undefined where the entity has nothing for the cell. */
export function cellText(context: CardContext, { fmt }: Column, value: unknown): string | undefined {
  const format = lookUp(FORMATS, fmt);
  const text = asText(value);
  const formatted = text !== undefined && format ? format(text, context) : text;
  return Number.isNaN(formatted) ? undefined : asText(formatted);
}
