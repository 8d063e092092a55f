import { defineCard, type CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { textField } from '@/cards/core/fields';
import { wrapped } from '@/cards/kit/layout/container';
import * as v from '@/libraries/valibot';

/** Only the browser can change whether it shows, so it stays as it starts. */
export const localConditionalCard: CardKind = adapt(
  {
    project: 'PiotrMachowski/Home-Assistant-Lovelace-Local-Conditional-card',
    release: '2.1.4',
    options: { followed: 'card default', style: 'id persist_state hide_in_preview' },
  },
  defineCard(v.object({ card: v.anyRecord, default: textField }), (config, context) =>
    config.default === 'show' ? wrapped(context.card(config.card)) : null,
  ),
);
