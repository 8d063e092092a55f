import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { expanding } from '@/cards/core/expansion';
import {
  filled,
  options,
  templateOf,
  variablesOf,
  type Variable,
} from '@/cards/custom/shared/card-templates';
import { cardOrDivider } from '@/cards/custom/shared/wrappers';
import { wrapped } from '@/cards/kit/layout/container';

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
