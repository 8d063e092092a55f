import { lookUp } from '@/entities/lookup';
import * as v from '@/libraries/valibot';
import type { Card, CardContext, CardKind, RawConfig } from '../card';
import { wrapped } from '../conditional/conditional';
import { isRecord, recordField, textField } from '../fields';
import { expanding } from '../parts/expansion';
import { placeholderCard } from '../placeholder/placeholder';
import { wrapperSchema } from '../stack/wrappers';
import { unscriptedCard } from './scripted';
import { filled, variablesOf, type Variable } from './variables';

/** A template that the dashboard lacks may lie in a file of the card's own, which only the server reads. */
function templateCard(
  shelf: string,
  inOrder: (own: Variable[], defaults: Variable[]) => Variable[],
  resolve: (card: RawConfig, context: CardContext) => Card | null,
): CardKind {
  return (config, context) => {
    const template = lookUp(
      v.parse(recordField, context.dashboard[shelf]),
      v.parse(textField, config.template),
    );
    if (!isRecord(template) || !template.card) return placeholderCard(config, context);
    const variables = inOrder(variablesOf(config.variables), variablesOf(template.default));
    return expanding(context, (spend) => {
      const card = filled(template.card, variables, spend);
      return resolve(isRecord(card) ? card : {}, context);
    });
  };
}

export const declutteringCard: CardKind = templateCard(
  'decluttering_templates',
  (own, defaults) => [...own, ...defaults],
  (card, context) => wrapped(context.card(card)),
);

/** Its defaults are filled in first, so they may use the card's variables. */
export const streamlineCard: CardKind = templateCard(
  'streamline_templates',
  (own, defaults) => [...new Map([...defaults, ...own])],
  (card, context) => unscriptedCard(card, context, (_, key) => key.endsWith('_javascript')),
);

export const configTemplateCard: CardKind = (config, context) => {
  const card = v.parsed(wrapperSchema, config)?.card;
  if (!card) return placeholderCard(config, context);
  return wrapped(unscriptedCard(card, context, (value) => typeof value === 'string' && value.includes('${')));
};
