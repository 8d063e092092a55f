import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { styleWrapper } from '@/cards/custom/shared/wrappers';

export const cardModder: CardKind = adapt(
  {
    project: 'thomasloven/lovelace-card-modder',
    release: '592b14e',
    options: { followed: 'card', style: 'style extra_styles recurse entities report_size' },
  },
  styleWrapper,
);
