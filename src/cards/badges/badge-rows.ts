import type { Badge } from '@/cards/core/badge';
import type { Card } from '@/cards/core/card';
import { stacked } from '@/cards/kit/layout/arrangements';
import { CARD_GAP, container } from '@/cards/kit/layout/container';
import { group, rect } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { BADGE_HEIGHT, badgeWidth, drawBadge } from './badge';

/** How much of a row's spare room lies before its badges. */
const ALIGNMENT = { start: 0, center: 0.5, end: 1 };

export type BadgeAlignment = keyof typeof ALIGNMENT;

/** Badges wrapped into rows, between which a page may break. */
export function badgeRows(badges: Badge[], alignment: BadgeAlignment, theme: Theme): Card {
  return container([], (width) => {
    const rows: { badge: Badge; x: number; width: number }[][] = [];
    let x = Infinity;
    for (const badge of badges) {
      const own = Math.min(width, badgeWidth(badge));
      if (x + own > width) {
        rows.push([]);
        x = 0;
      }
      rows.at(-1)?.push({ badge, x, width: own });
      x += own + CARD_GAP;
    }
    const cards = rows.map((row): Card => {
      const used = Math.max(...row.map((each) => each.x + each.width));
      return {
        role: 'badges',
        height: () => BADGE_HEIGHT,
        draw: (size) =>
          row.map((each) => {
            const left = (size.width - used) * ALIGNMENT[alignment];
            const area = rect(0, 0, each.width, BADGE_HEIGHT);
            return group({ ...area, x: left + each.x }, drawBadge(area, each.badge, theme), {
              role: 'badge',
            });
          }),
      };
    });
    return stacked(cards, width);
  });
}
