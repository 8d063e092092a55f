import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { expanding } from '@/cards/core/expansion';
import { isRecord } from '@/cards/core/fields';
import { filled, options, templateOf, variablesOf } from '@/cards/custom/shared/card-templates';
import { unscriptedCard } from '@/cards/custom/shared/scripted';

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
