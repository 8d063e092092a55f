import { defineCard } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { entityField, flagField, numberField, rawField, textField } from '@/cards/core/fields';
import { READING_GRID, readingCard } from '@/cards/kit/series/reading-card';
import { asText } from '@/cards/kit/templates/template';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { tileControls } from '@/cards/kit/tile/tile-controls';
import { entityName } from '@/entities/name';
import { numberText, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateParts } from '@/entities/state-text';
import { textAttribute } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

const schema = v.object({
  entity: entityField,
  title: rawField,
  attribute: textField,
  display_entity: textField,
  display_attribute: textField,
  unit: textField,
  round: numberField,
  hideunit: flagField,
  noneString: textField,
  tap_action: rawField,
});

const UPSTREAM: Upstream = {
  project: 'sxdjt/bignumber-card-continued',
  release: '2027.1.1',
  options: {
    followed: `entity attribute display_entity display_attribute title unit round hideunit noneString
      tap_action`,
    // The number is written in the owner's own format, and no bar lies behind it.
    style: `number_format use_grouping unit_position unit_space min max min_entity min_entity_attribute
      max_entity max_entity_attribute from severity color text_color bnStyle fill_color background_color scale
      opacity card_padding full_height title_font_size value_font_size unit_font_size noneCardClass
      noneValueClass`,
  },
};

/** It puts the entity's unit after an attribute too. */
export const bigNumberCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, context) => {
    const { round, display_entity: displayed = config.entity } = config;
    const attribute = config.display_entity ? config.display_attribute : config.attribute;
    const [own, entity] = [readEntity(context, config.entity), readEntity(context, displayed)];
    if (!own || !entity)
      return { ...missingEntityCard(context, own ? displayed : config.entity), grid: READING_GRID };
    const written = asText(attribute ? entity.attributes[attribute] : entity.state);
    const amount = v.parse(numberField, written);
    const value =
      amount === undefined
        ? (config.noneString ?? (attribute ? (written ?? '—') : stateParts(context, entity).text))
        : numberText(context.locale, amount, round ?? written?.split('.')[1]?.length ?? 0);
    const hasUnit = amount !== undefined && !config.hideunit;
    const unit = hasUnit ? (config.unit ?? textAttribute(entity, 'unit_of_measurement')) : undefined;
    const name = entityName(context, own, config.title);
    const state = quantity(context.locale, value, unit).text;
    return readingCard(context, {
      name,
      value,
      unit,
      body: tileControls(context, own, config, { name, state }).body,
    });
  }),
);
