import { entityName } from '@/entities/name';
import { numberText, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateParts } from '@/entities/state-text';
import { textAttribute } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { defineCard } from '../card';
import { adapt, type Upstream } from '../declared-options';
import { entityField, flagField, numberField, rawField, textField } from '../fields';
import { missingEntityCard } from '../parts/notice';
import { asText } from '../parts/template';
import { tileControls } from '../parts/tile-controls';
import { READING_GRID, readingCard } from '../series/reading-card';

const schema = v.object({
  entity: entityField,
  title: rawField,
  attribute: textField,
  round: numberField,
  hideunit: flagField,
  noneString: textField,
});

const UPSTREAM: Upstream = {
  project: 'custom-cards/bignumber-card',
  release: '0.0.6',
  options: {
    followed: 'entity title attribute round hideunit noneString',
    style: 'scale from opacity severity color bnStyle min max noneCardClass noneValueClass',
  },
};

/** It puts the entity's unit after an attribute too. */
export const bigNumberCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, context) => {
    const { attribute, round } = config;
    const entity = readEntity(context, config.entity);
    if (!entity) return { ...missingEntityCard(context, config.entity), grid: READING_GRID };
    const written = asText(attribute ? entity.attributes[attribute] : entity.state);
    const amount = v.parse(numberField, written);
    const value =
      amount === undefined
        ? (config.noneString ?? (attribute ? (written ?? '—') : stateParts(context, entity).text))
        : numberText(context.locale, amount, round ?? written?.split('.')[1]?.length ?? 0);
    const hasUnit = amount !== undefined && !config.hideunit;
    const unit = hasUnit ? textAttribute(entity, 'unit_of_measurement') : undefined;
    const name = entityName(context, entity, config.title);
    const state = quantity(context.locale, value, unit).text;
    return readingCard(context, {
      name,
      value,
      unit,
      body: tileControls(context, entity, {}, { name, state }).body,
    });
  }),
);
