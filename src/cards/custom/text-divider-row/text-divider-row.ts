import { headingCard } from '@/cards/built-in/heading/heading';
import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { recordField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { renderedValue } from '@/cards/kit/templates/template';
import { actionKind } from '@/cards/kit/tile/tile-controls';
import * as v from '@/libraries/valibot';

// Each of these shows what a built-in card shows, and needs only its options renamed.

const TEXT_DIVIDER: Upstream = {
  project: 'iantrich/text-divider-row',
  release: '2.0.2',
  options: { followed: 'text icon entity tap_action', style: 'align' },
};

export const textDividerCard = adapt(
  TEXT_DIVIDER,
  ({ text, icon, entity, tap_action }, context: CardContext) => {
    // A heading has no entity to switch.
    if (actionKind(tap_action) === 'toggle') throw new LeftToServer();
    const action = { entity, ...v.parse(recordField, tap_action) };
    return headingCard(
      { heading: renderedValue(context, text), heading_style: 'subtitle', icon, tap_action: action },
      context,
    );
  },
);
