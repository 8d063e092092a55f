import { entityName } from '@/entities/name';
import { isNumeric, quantity } from '@/entities/quantity';
import { textAttribute, type EntityDisplay } from '@/home-assistant/entity';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import type { Card, CardContext, RawConfig } from '../card';
import { adapt, type Options, type Upstream } from '../declared-options';
import { isRecord, listField, numberField, recordField, textField } from '../fields';
import { gaugeCard } from '../gauge/gauge';
import { isPlainText } from '../parts/plain-text';
import { renderedText, renderedValue } from '../parts/template';
import { LeftToServer } from '../placeholder/left-to-server';
import { withAttributes } from './changed-entity';
import { helperAction } from './early-action';
import { readingOf, readingSchema, withReadings, type Reading } from './readings';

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

/** A gauge most of whose options may be Jinja. Its further entities are values below it, and no gauges. */
function templatedGauge(config: RawConfig, context: CardContext, others: unknown[]): Card | null {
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

const CIRCULAR_LOOK = `unit_superscript label_font_size show_in_graph adaptive_graph_range state_font_size
  state_font_family start_from_zero gauge_radius gauge_width smooth_segments gauge_background_style
  gauge_foreground_style adaptive_state_color adaptive_label_color`;

const CIRCULAR_OTHER: Options = {
  followed: 'entity attribute unit label decimals show_state show_unit',
  choices: { state_format: 'default' },
  style: `${CIRCULAR_LOOK} min max needle segments show_gauge state_size inverted_mode show_seconds`,
  unsupported: 'state_text template time_format',
};

const CIRCULAR: Upstream = {
  project: 'selvalt7/modern-circular-gauge',
  release: '0.15.2',
  options: {
    followed:
      'entity attribute name label unit decimals min max needle segments show_unit show_header tap_action',
    choices: { state_format: 'default', show_state: 'true' },
    nested: { secondary: CIRCULAR_OTHER, tertiary: CIRCULAR_OTHER },
    style: `${CIRCULAR_LOOK} icon icon_entity icon_size icon_vertical_position show_icon show_entity_picture
      adaptive_icon_color gauge_type rotate_gauge needle_config header_position header_font_size header_offset
      show_seconds graph_hours_to_show graph_points_per_hour hold_action double_tap_action`,
    unsupported: 'state_text inverted_mode combine_gauges time_format show_graph',
  },
};

export const circularGaugeCard = adapt(CIRCULAR, (config, context: CardContext) => {
  const entity = context.home.state(String(config.entity));
  const heading =
    entity &&
    config.show_header !== false &&
    entityName(context, entity, renderedValue(context, config.name));
  const name = [heading, renderedText(context, config.label)].filter(Boolean).join(' · ');
  return templatedGauge({ ...config, name }, context, [config.secondary, config.tertiary]);
});

const PRO_ARC = `needle_color severity_centered severity_color_mode gradient gradient_background
  gradient_background_opacity gradient_resolution round`;

const PRO_TEXT: Options = {
  followed: 'unit_of_measurement',
  style: 'color font_size_reduction unit_before_value hold_action double_tap_action',
  unsupported: 'value tap_action',
};

const PRO: Upstream = {
  project: 'benjamin-dcs/gauge-card-pro',
  release: '3.1.1',
  options: {
    followed: 'entity entity2 attribute header min max needle segments titles tap_action',
    nested: {
      inner: {
        followed: 'attribute',
        style: `${PRO_ARC} min max mode segments`,
        unsupported: 'value setpoint min_indicator max_indicator',
      },
      value_texts: {
        followed: 'primary_unit secondary_unit',
        nested: { primary: PRO_TEXT, secondary: PRO_TEXT },
        style: `primary_color secondary_color primary_font_size_reduction primary_unit_before_value
          secondary_unit_before_value`,
      },
    },
    style: `${PRO_ARC} layout needle_style hide_background shapes animation_speed entity_id log_debug
      feature_entity hold_action double_tap_action`,
    unsupported: `value setpoint min_indicator max_indicator icon icons features primary_value_text_tap_action
      secondary_value_text_tap_action`,
  },
};

/** gauge-card-pro takes a text both as `primary` and as `primary.value`. */
function textOf(texts: unknown, key: 'primary' | 'secondary'): RawConfig {
  const { [key]: own, [`${key}_unit`]: unit } = v.parse(recordField, texts) ?? {};
  return isRecord(own) ? own : { value: own, unit_of_measurement: unit };
}

export const proGaugeCard = adapt(PRO, (config, context: CardContext) => {
  const [first, second] = [textOf(config.value_texts, 'primary'), textOf(config.value_texts, 'secondary')];
  if (first.value || second.value) throw new LeftToServer();
  const inner = isRecord(config.inner) && {
    ...config.inner,
    entity: config.entity2,
    label: textOf(config.titles, 'secondary').value,
    unit: second.unit_of_measurement,
  };
  const name = textOf(config.titles, 'primary').value ?? config.header;
  return templatedGauge({ ...config, name, unit: first.unit_of_measurement }, context, [inner]);
});

const CANVAS: Upstream = {
  project: 'custom-cards/canvas-gauge-card',
  release: 'd0cb1ba',
  options: {
    followed: 'entity name',
    // Its library has a hundred more, all for the drawing.
    nested: {
      gauge: { followed: 'minValue maxValue units title highlights valueDec', unsupported: 'valueText' },
    },
    style: `card_width card_height card_top card_left shadow_height shadow_bottom dropshadow font_size
      background_color`,
    unsupported: 'show_warning show_error',
  },
};

export const canvasGaugeCard = adapt(CANVAS, ({ entity, name, gauge }, context: CardContext) => {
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
    { entity, name: name ?? (title || undefined), min, max, ...reading, needle: true, segments: highlights },
    context,
  );
});

const UV_INDEX: Upstream = {
  project: 't1gr0u/uv-index-card',
  release: '1.2.1',
  options: {
    followed: 'entity name tap_action',
    style: 'language hold_action double_tap_action',
    unsupported: 'show_warning show_error',
  },
};

/** The World Health Organization's bands of exposure. */
const UV_BANDS = Object.entries({ green: 0, yellow: 3, orange: 6, red: 8, purple: 11 });

export const uvIndexCard = adapt(UV_INDEX, (config, context: CardContext) => {
  const segments = UV_BANDS.map(([color, from]) => ({ color, from }));
  return gaugeCard(
    { ...config, tap_action: helperAction(config.tap_action), max: 12, needle: true, segments },
    context,
  );
});

const RAIN: Upstream = {
  project: 't1gr0u/rain-gauge-card',
  release: '1.4.0',
  options: {
    followed: 'entity name max_level is_imperial hourly_rate_entity tap_action',
    style: 'border_colour fill_drop_colour language hold_action double_tap_action',
    unsupported: 'show_warning show_error',
  },
};

/** The card labels any number by `is_imperial`. A sensor that names its own unit knows better. */
export const rainGaugeCard = adapt(RAIN, (config, context: CardContext) => {
  const usual = config.is_imperial ? 'in' : 'mm';
  const ownUnit = (id: unknown): string | undefined => {
    const entity = context.home.state(String(id));
    return entity && textAttribute(entity, 'unit_of_measurement');
  };
  const max = config.max_level || (config.is_imperial ? 1.6 : 40);
  const gauge = gaugeCard(
    { ...config, tap_action: helperAction(config.tap_action), unit: ownUnit(config.entity) || usual, max },
    context,
  );
  const entity = v.parse(textField, config.hourly_rate_entity);
  const rate = entity ? readingOf(context, undefined, { entity, unit: ownUnit(entity) || `${usual}/h` }) : [];
  return gauge && withReadings(context, gauge, rate);
});
