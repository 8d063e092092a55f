import * as v from '@/libraries/valibot';
import { inset } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { BADGE_HEIGHT, badgeWidth, drawBadge } from '../badges/badge';
import { defineCard, type Card, type CardContext, type CardKind } from '../card';
import { FINGER } from '../controls/draw/style';
import { listField, textField } from '../fields';
import { blockCard } from '../parts/block-card';
import { controlArea } from '../parts/control';
import { flow, type FlowItem } from '../parts/flow';
import { unlessScripted } from '../parts/unless-scripted';
import { resolveChip, type Chip } from './chips';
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

export function chipRows(context: CardContext, chips: Chip[], alignment: string | undefined): Card | null {
  if (chips.every((chip) => chip === 'spacer')) return null;
  const items = chips.map((chip) => chipItem(chip, context.theme));
  return {
    ...blockCard(context, {
      bare: true,
      masonrySize: 1,
      layOut: (width) => flow(items, width, { gap: 8, alignment }),
    }),
    leastWidth: Math.min(160, Math.max(...items.map((item) => item.width))),
  };
}

function chipItem(chip: Chip, theme: Theme): FlowItem {
  if (chip === 'spacer') return { width: 0, height: 0, grows: true, draw: () => [] };
  return {
    width: badgeWidth(chip),
    height: FINGER,
    // A badge's own tap area reaches past it, which would be past the card.
    draw: (area) => [
      ...drawBadge(inset(area, 0, (FINGER - BADGE_HEIGHT) / 2), { ...chip, control: undefined }, theme),
      ...controlArea(area, chip.control, FINGER / 2),
    ],
  };
}
