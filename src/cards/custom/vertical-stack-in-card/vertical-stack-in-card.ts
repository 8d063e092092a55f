import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { sharedSurface } from '@/cards/custom/shared/shared-surface';

export const verticalStackInCard: CardKind = adapt(
  {
    project: 'ofekashery/vertical-stack-in-card',
    release: '1.1.4',
    options: { followed: 'title cards horizontal', style: 'styles' },
  },
  (config, context) => {
    const card = sharedSurface(config, context);
    return card && { ...card, grid: { min_columns: 3 } };
  },
);
