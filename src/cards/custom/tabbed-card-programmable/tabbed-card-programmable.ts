import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { tabbed, tabbedOptions } from '@/cards/custom/shared/tabs';

export const programmableTabbedCard: CardKind = adapt(
  {
    project: 'EnkodoNL/tabbed-card-programmable',
    release: '0.5.0',
    options: tabbedOptions('label hide disable'),
  },
  tabbed,
);
