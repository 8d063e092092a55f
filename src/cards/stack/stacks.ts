import * as v from '@/libraries/valibot';
import { defineCard, type CardKind } from '../card';
import { textField } from '../fields';
import { column, row } from './arrangements';
import { resolveAll } from './container';
import { withTitle } from './title';

export const stackSchema = v.object({ title: textField, cards: v.array(v.unknown()) });

function stackOf(arrange: typeof column): CardKind {
  return defineCard(stackSchema, (config, context) => {
    const cards = resolveAll(config.cards, context);
    return cards.length > 0 ? withTitle(arrange(cards), config.title, context) : null;
  });
}

export const verticalStack: CardKind = stackOf(column);
export const horizontalStack: CardKind = stackOf(row);
