import * as v from '@/libraries/valibot';
import { defineCard, type Card, type CardContext, type CardKind } from '../card';
import { adapt } from '../declared-options';
import { loneRowCard } from '../entities/entities';
import { usualRowType } from '../entities/row-registry';
import { isRecord } from '../fields';
import { LeftToServer } from '../placeholder/left-to-server';

const styleWrapper = defineCard(v.object({ card: v.anyRecord }), ({ card }, context) => context.card(card));

export const modCard: CardKind = adapt(
  {
    project: 'thomasloven/lovelace-card-mod',
    release: '4.2.1',
    options: { followed: 'card', style: 'card_mod style report_size' },
  },
  styleWrapper,
);

export const cardModder: CardKind = adapt(
  {
    project: 'thomasloven/lovelace-card-modder',
    release: '592b14e',
    options: { followed: 'card', style: 'style extra_styles recurse entities report_size' },
  },
  styleWrapper,
);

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

/** It defines a dialog, and draws nothing in the view whatever its options are. */
export const popupCard: CardKind = adapt(
  { project: 'thomasloven/hass-browser_mod', release: '3.6.1', options: {} },
  () => null,
);

/** For the containers that take the divider of an entities card among their cards. */
export function cardOrDivider(config: unknown, context: CardContext): Card | null {
  return isRecord(config) && config.type === 'divider' ? loneRowCard(config, context) : context.card(config);
}
