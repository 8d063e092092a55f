import { gaugeCard } from '@/cards/built-in/gauge/gauge';
import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { isRecord, listField, numberField, recordField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { renderedText, renderedValue } from '@/cards/kit/templates/template';
import { isPlainText } from '@/cards/kit/text/plain-text';
import { isNumeric, quantity } from '@/entities/quantity';
import type { EntityDisplay } from '@/home-assistant/entity';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { withAttributes } from './changed-entity';
import { readingOf, readingSchema, withReadings, type Reading } from './readings';

const MOST_DECIMALS = 20;

/** The built-in gauge with two options more: `decimals`, and an empty `unit` to hide the entity's. */
export function gaugeWith(config: RawConfig, context: CardContext): Card | null {
  const entity = context.home.state(String(config.entity));
  const wanted = v.parse(numberField, config.decimals);
  const decimals = wanted && clamp(Math.trunc(wanted), 0, MOST_DECIMALS);
  const attribute = v.parse(textField, config.attribute);
  if (!entity || (decimals === undefined && config.unit !== '')) return gaugeCard(config, context);
  const { entityId } = entity;
  if (attribute) {
    const value = v.parse(numberField, entity.attributes[attribute]);
    const rounded =
      value === undefined || decimals === undefined ? undefined : Number(value.toFixed(decimals));
    return gaugeCard(config, withAttributes(context, entityId, { [attribute]: rounded }));
  }
  if (!isNumeric(entity.state)) return gaugeCard(config, context);
  // A plain number, since the words for a duration or a price take neither option.
  const plain = { device_class: null, state_class: 'measurement', unit_of_measurement: config.unit };
  const { home } = withAttributes(context, entityId, plain);
  function display(id: string): EntityDisplay | undefined {
    const own = home.display(id);
    if (id !== entityId || decimals === undefined) return own;
    return { entityId, platform: '', name: null, icon: null, ...own, displayPrecision: decimals };
  }
  return gaugeCard(config, { ...context, home: { ...home, display } });
}

const segmentsField = listField(recordField);

/** A gauge most of whose options may be Jinja. Its further entities are values below it, and no gauges. */
export function templatedGauge(config: RawConfig, context: CardContext, others: unknown[]): Card | null {
  if (!isPlainText(config.entity)) throw new LeftToServer();
  const variables = {
    entity: config.entity,
    ...(isPlainText(config.entity2) && { entity2: config.entity2 }),
  };
  const result = (option: unknown): unknown => renderedValue(context, option, variables);
  const words = (option: unknown): string | undefined => renderedText(context, option, variables);
  const [min, max] = [config.min, config.max].map((limit) => v.parse(numberField, result(limit)));
  // The usual scale in place of one that is not known would put the needle anywhere.
  if ((config.min != null && min === undefined) || (config.max != null && max === undefined))
    throw new LeftToServer();
  // Without their labels, which the built-in gauge would show in place of the value.
  const segments = v
    .parse(segmentsField, result(config.segments))
    ?.map((each) => ({ from: each?.from ?? each?.pos, color: each?.color }));
  const unit = config.show_unit === false ? '' : words(config.unit);
  const gauge = gaugeWith({ ...config, min, max, name: result(config.name), unit, segments }, context);
  const readings = others.flatMap((other): Reading[] => {
    const each: RawConfig = isRecord(other) ? other : { entity: other };
    if (!each.entity || each.show_state === false) return [];
    const [name, ownUnit] = [words(each.label), each.show_unit === false ? '' : words(each.unit)];
    if (isPlainText(each.entity))
      return readingOf(context, undefined, v.parse(readingSchema, { ...each, name, unit: ownUnit }));
    const value = words(each.entity);
    return [{ name: name ?? '', value: value ? quantity(context.locale, value, ownUnit).text : '—' }];
  });
  return gauge && withReadings(context, gauge, readings);
}
