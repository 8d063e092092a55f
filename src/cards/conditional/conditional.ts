import * as z from '@/libraries/zod';
import { defineCard, type Card, type CardKind } from '../card';
import { conditionsMet } from '../conditions';
import { textField } from '../fields';
import { leastWidthOf } from '../stack/container';
import { wrapperSchema } from '../stack/wrappers';

/** A wrapper has a place of its own on the section grid, whatever the card inside it asks for. */
export function wrapped(card: Card | null): Card | null {
  return card && { ...card, grid: undefined, leastWidth: leastWidthOf(card) };
}

export const conditionalCard: CardKind = defineCard(
  z.extend(wrapperSchema, { conditions: z.array(z.unknown()) }),
  ({ card, conditions }, context) =>
    conditionsMet(conditions, context) ? wrapped(context.card(card)) : null,
);

/** Only the browser can change whether it shows, so it stays as it starts. */
export const localConditionalCard: CardKind = defineCard(
  z.extend(wrapperSchema, { default: textField }),
  (config, context) =>
    config.default === 'show' || context.ignoreConditions ? wrapped(context.card(config.card)) : null,
);
