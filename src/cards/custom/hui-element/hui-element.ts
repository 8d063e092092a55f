import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { LeftToServer } from '@/cards/core/left-to-server';
import { usualRowType } from '@/cards/rows/kinds';
import { loneRowCard } from '@/cards/rows/row-card';

export const huiElement: CardKind = adapt(
  {
    project: 'thomasloven/lovelace-hui-element',
    release: '1.1.2',
    options: { followed: '*', unsupported: 'element_type' },
  },
  ({ card_type: card, row_type: row, ...config }, context) => {
    if (typeof card === 'string') return context.card({ ...config, type: card });
    if (typeof row !== 'string') throw new LeftToServer();
    return loneRowCard(
      { ...config, type: row === 'default' ? usualRowType(String(config.entity)) : row },
      context,
    );
  },
);
