import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { tabbed, tabbedOptions } from '@/cards/custom/shared/tabs';

export const tabbedCard: CardKind = adapt(
  { project: 'kinghat/tabbed-card', release: '0.3.3', options: tabbedOptions('label') },
  tabbed,
);
