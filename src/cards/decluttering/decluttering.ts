import { lookUp } from '@/entities/lookup';
import * as v from '@/libraries/valibot';
import type { CardContext, CardKind, RawConfig } from '../card';
import { wrapped } from '../conditional/conditional';
import { adapt } from '../declared-options';
import { isRecord, recordField, textField } from '../fields';
import { expanding } from '../parts/expansion';
import { LeftToServer } from '../placeholder/left-to-server';
import { cardOrDivider } from '../stack/wrappers';
import { unscriptedCard } from './scripted';
import { filled, variablesOf, type Variable } from './variables';

const options = { followed: 'template variables' };

/** A template that the dashboard lacks may lie in a file of the card's own, which only the server reads. */
function templateOf(config: RawConfig, shelf: string, { dashboard }: CardContext): RawConfig {
  const template = lookUp(v.parse(recordField, dashboard[shelf]), v.parse(textField, config.template));
  if (!isRecord(template) || !template.card) throw new LeftToServer();
  return template;
}

/** Of each item in a list, decluttering-card reads the first key alone. */
function firstKeysOf(listed: unknown): Variable[] {
  return Array.isArray(listed)
    ? listed.flatMap((item) => variablesOf(item).slice(0, 1))
    : variablesOf(listed);
}

export const declutteringCard: CardKind = adapt(
  { project: 'custom-cards/decluttering-card', release: '1.0.0', options },
  (config, context) => {
    const template = templateOf(config, 'decluttering_templates', context);
    const variables = [config.variables, template.default].flatMap(firstKeysOf);
    return expanding(context, (spend) =>
      wrapped(cardOrDivider(filled(template.card, variables, spend), context)),
    );
  },
);

export const streamlineCard: CardKind = adapt(
  { project: 'brunosabot/streamline-card', release: '13a220c', options },
  (config, context) => {
    const template = templateOf(config, 'streamline_templates', context);
    const variables = [...new Map([template.default, config.variables].flatMap(variablesOf))];
    return expanding(context, (spend) => {
      const card = filled(template.card, variables, spend, true);
      return unscriptedCard(isRecord(card) ? card : {}, context, (_, key) => key.endsWith('_javascript'));
    });
  },
);

export const configTemplateCard: CardKind = adapt(
  {
    project: 'iantrich/config-template-card',
    release: '2.4.0',
    // Only scripts read the variables, and `entities` tells when they run.
    options: {
      followed: 'card',
      style: 'entities variables staticVariables style',
      unsupported: 'row element',
    },
  },
  ({ card }, context) => {
    const isScript = (value: unknown): boolean => typeof value === 'string' && /\$\{|^\$! /.test(value);
    return wrapped(unscriptedCard(v.parse(v.anyRecord, card), context, isScript));
  },
);
