import { chipRows } from '@/cards/badges/chip-rows';
import { resolveBadges } from '@/cards/badges/resolve-badges';
import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';

/** badge-horizontal-container-card, which puts a view's kinds of badge among the cards. */
export const badgeContainerCard: CardKind = adapt(
  {
    project: 'selvalt7/badge-horizontal-container-card',
    release: '0.5.0',
    // Without badges it is always hidden, as `hide_empty` asks, since the server only shows a warning.
    options: { followed: 'badges badges_align hide_empty', style: 'badges_wrap' },
  },
  ({ badges, badges_align: side }, context) =>
    chipRows(
      context,
      resolveBadges(badges, context),
      side === 'left' ? 'start' : side === 'right' ? 'end' : 'center',
    ),
);
