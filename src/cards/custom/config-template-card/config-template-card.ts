import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { unscriptedCard } from '@/cards/custom/shared/scripted';
import { wrapped } from '@/cards/kit/layout/container';
import * as v from '@/libraries/valibot';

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
