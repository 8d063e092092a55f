import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { folding } from '@/cards/custom/shared/unfolded';

export const collapsableCards: CardKind = adapt(
  {
    project: 'RossMcMillan92/lovelace-collapsable-cards',
    release: '0.7.0',
    options: { followed: 'cards title title_card', style: 'defaultOpen buttonStyle' },
  },
  folding,
);
