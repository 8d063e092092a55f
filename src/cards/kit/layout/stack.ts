import { defineCard, type CardKind } from '@/cards/core/card';
import { textField } from '@/cards/core/fields';
import * as v from '@/libraries/valibot';
import { column, row } from './arrangements';
import { resolveAll } from './container';
import { withTitle } from './stack-title';

export const stackSchema = v.object({ title: textField, cards: v.array(v.unknown()) });

function stackOf(arrange: typeof column): CardKind {
  return defineCard(stackSchema, (config, context) => {
    const cards = resolveAll(config.cards, context);
    return cards.length > 0
      ? withTitle((context.fullWidth ? column : arrange)(cards), config.title, context)
      : null;
  });
}

export const verticalStack: CardKind = stackOf(column);
export const horizontalStack: CardKind = stackOf(row);
