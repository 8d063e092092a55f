import * as v from '@/libraries/valibot';
import { defineCard, type CardKind } from '../card';
import { placeholderCard } from '../placeholder/placeholder';

export const wrapperSchema = v.object({ card: v.anyRecord });

/** For wrappers that only add styling. */
export const styleWrapper: CardKind = defineCard(wrapperSchema, ({ card }, context) => context.card(card));

export const huiElement: CardKind = (config, context) =>
  typeof config.card_type === 'string'
    ? context.card({ ...config, type: config.card_type })
    : placeholderCard(config, context);

/** For cards that draw nothing in the view, such as the definition of a dialog. */
export const invisibleCard: CardKind = () => null;
