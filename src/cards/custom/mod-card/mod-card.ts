import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { styleWrapper } from '@/cards/custom/shared/wrappers';

export const modCard: CardKind = adapt(
  {
    project: 'thomasloven/lovelace-card-mod',
    release: '4.2.1',
    options: { followed: 'card', style: 'card_mod style report_size' },
  },
  styleWrapper,
);
