import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { folding } from '@/cards/custom/shared/unfolded';

export const expanderCard: CardKind = adapt(
  {
    project: 'MelleD/lovelace-expander-card',
    release: '7.5.2',
    options: {
      followed: 'cards title title-card expanded show-button-users start-expanded-users templates',
      style: `clear clear-children gap expanded-gap padding title-card-padding title-card-button-overlay
        title-card-clickable overlay-margin child-padding child-margin-top auto-close
        auto-close-reset-on-interaction auto-close-pause-on-hover expander-card-background
        expander-card-background-expanded header-color button-background arrow-color expander-card-display
        min-width-expanded max-width-expanded icon storage-id icon-rotate-degree animation haptic style
        close-on-outside-click outside-click-includes-title expander-card-id variables`,
    },
  },
  folding,
);
