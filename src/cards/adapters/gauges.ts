import { isNumeric } from '@/entities/quantity';
import { textAttribute, type EntityDisplay } from '@/home-assistant/entity';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import type { Card, CardContext, CardKind, RawConfig } from '../card';
import { isRecord, listField, numberField, recordField, textField } from '../fields';
import { gaugeCard } from '../gauge/gauge';
import { isPlainText } from '../parts/plain-text';
import { renderedText, renderedValue } from '../parts/template';
import { placeholderCard } from '../placeholder/placeholder';
import { withAttributes } from './changed-entity';

const MOST_DECIMALS = 20;

/** The built-in gauge with two options more: `decimals`, and an empty `unit` to hide the entity's. */
function gaugeWith(config: RawConfig, context: CardContext): Card | null {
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

/** gauge-card-pro has had its texts both as `primary` and as `primary.value`. */
function primaryOf(texts: unknown): RawConfig {
  const { primary, primary_unit } = v.parse(recordField, texts) ?? {};
  return isRecord(primary) ? primary : { value: primary, unit_of_measurement: primary_unit };
}

/** modern-circular-gauge and gauge-card-pro, most of whose options may be Jinja. */
export const templatedGaugeCard: CardKind = (config, context) => {
  const { value: ownText, unit_of_measurement: ownUnit } = primaryOf(config.value_texts);
  const showsOther =
    config.value !== undefined ||
    ownText ||
    config.state_text ||
    config.inverted_mode ||
    config.combine_gauges;
  if (!isPlainText(config.entity) || showsOther) return placeholderCard(config, context);
  const variables = {
    entity: config.entity,
    ...(isPlainText(config.entity2) && { entity2: config.entity2 }),
  };
  const result = (option: unknown): unknown => renderedValue(context, option, variables);
  const [min, max] = [config.min, config.max].map((limit) => v.parse(numberField, result(limit)));
  // The usual scale in place of one that is not known would put the needle anywhere.
  if ((config.min != null && min === undefined) || (config.max != null && max === undefined))
    return placeholderCard(config, context);
  // Without their labels, which the built-in gauge would show in place of the value.
  const segments = v
    .parse(segmentsField, result(config.segments))
    ?.map((each) => ({ from: each?.from ?? each?.pos, color: each?.color }));
  const name = result(config.name ?? primaryOf(config.titles).value);
  const unit = config.show_unit === false ? '' : renderedText(context, config.unit ?? ownUnit, variables);
  return gaugeWith({ ...config, min, max, name, unit, segments }, context);
};

export const canvasGaugeCard: CardKind = ({ entity, name, gauge }, context) => {
  const {
    minValue: min,
    maxValue: max,
    units,
    title,
    highlights,
    valueDec,
  } = v.parse(recordField, gauge) ?? {};
  const reading = { unit: v.parse(textField, units) || undefined, decimals: valueDec };
  return gaugeWith(
    { entity, name: name ?? title, min, max, ...reading, needle: true, segments: highlights },
    context,
  );
};

/** The World Health Organization's bands of exposure. */
const UV_BANDS = Object.entries({ green: 0, yellow: 3, orange: 6, red: 8, purple: 11 });

export const uvIndexCard: CardKind = (config, context) => {
  const segments = UV_BANDS.map(([color, from]) => ({ color, from }));
  return gaugeCard({ ...config, max: 12, needle: true, segments }, context);
};

/** The card labels any number by `is_imperial`. A sensor that names its own unit knows better. */
export const rainGaugeCard: CardKind = (config, context) => {
  const entity = context.home.state(String(config.entity));
  const unit = (entity && textAttribute(entity, 'unit_of_measurement')) || (config.is_imperial ? 'in' : 'mm');
  return gaugeCard({ ...config, unit, max: config.max_level || (config.is_imperial ? 1.6 : 40) }, context);
};
