import type { Badge } from '@/cards/core/badge';
import type { Card, CardContext } from '@/cards/core/card';
import { controlArea } from '@/cards/kit/actions/control';
import { FINGER } from '@/cards/kit/controls/draw/style';
import { blockCard } from '@/cards/kit/layout/block-card';
import { flow, type FlowItem } from '@/cards/kit/layout/flow';
import { inset } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { BADGE_HEIGHT, badgeWidth, drawBadge } from './badge';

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

/** A chip is a badge. A spacer takes the spare room of its line. */
export type Chip = Badge | 'spacer';
