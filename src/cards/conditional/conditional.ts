import * as v from '@/libraries/valibot';
import { defineCard, type Card, type CardKind } from '../card';
import { conditionsMet } from '../conditions';
import { adapt } from '../declared-options';
import { textField } from '../fields';
import { leastWidthOf } from '../stack/container';

/** A wrapper has a place of its own on the section grid, whatever the card inside it asks for. */
export function wrapped(card: Card | null): Card | null {
  return card && { ...card, grid: undefined, leastWidth: leastWidthOf(card) };
}

export const conditionalCard: CardKind = defineCard(
  v.object({ card: v.anyRecord, conditions: v.array(v.unknown()) }),
  ({ card, conditions }, context) =>
    conditionsMet(conditions, context) ? wrapped(context.card(card)) : null,
);

/** Only the browser can change whether it shows, so it stays as it starts. */
export const localConditionalCard: CardKind = adapt(
  {
    project: 'PiotrMachowski/Home-Assistant-Lovelace-Local-Conditional-card',
    release: '2.1.4',
    options: { followed: 'card default', style: 'id persist_state hide_in_preview' },
  },
  defineCard(v.object({ card: v.anyRecord, default: textField }), (config, context) =>
    config.default === 'show' || context.ignoreConditions ? wrapped(context.card(config.card)) : null,
  ),
);
