import { chipRows } from '@/cards/badges/chip-rows';
import { defineCard, type CardKind } from '@/cards/core/card';
import { listField, textField } from '@/cards/core/fields';
import { unlessScripted } from '@/cards/custom/shared/scripted';
import * as v from '@/libraries/valibot';
import { resolveChip } from './chips';
import { mushroom } from './upstream';

const schema = v.object({ chips: listField(v.unknown()), alignment: textField });

export const chipsCard: CardKind = mushroom(
  { followed: 'chips alignment' },
  unlessScripted(
    defineCard(schema, ({ chips: configs = [], alignment }, context) => {
      const chips = configs.flatMap((config) => resolveChip(config, context));
      return chipRows(context, chips, alignment);
    }),
  ),
);
