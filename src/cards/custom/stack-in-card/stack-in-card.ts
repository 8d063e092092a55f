import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { sharedSurface } from '@/cards/custom/shared/shared-surface';

export const stackInCard: CardKind = adapt(
  {
    project: 'custom-cards/stack-in-card',
    release: '0.2.0',
    options: {
      followed: 'title cards',
      choices: { mode: 'vertical horizontal' },
      nested: { keep: { followed: 'background margin outer_padding', style: 'box_shadow border_radius' } },
    },
  },
  sharedSurface,
);
