import type { Card, CardContext } from '@/cards/core/card';
import { cardSurface } from '@/cards/kit/layout/surface';
import { mapSurfaces } from '@/cards/kit/layout/surfaces';
import { sum } from '@/libraries/es-toolkit';
import { group, rect } from '@/scene/shapes';

/** Parts of one card, each drawn as a card would be, below one another on one surface. */
export function joined({ theme }: CardContext, parts: Card[]): Card {
  const topsAt = (width: number): number[] => {
    const heights = parts.map((part) => part.height(width));
    return [0, ...heights.map((_, at) => sum(heights.slice(0, at + 1)))];
  };
  return {
    masonrySize: sum(parts.map(({ masonrySize = 1 }) => masonrySize)),
    height: (width) => topsAt(width).at(-1) ?? 0,
    breaks: (width) => topsAt(width).slice(1, -1),
    draw(size) {
      const tops = topsAt(size.width);
      const nodes = parts.flatMap((part, at) => {
        const area = rect(0, tops[at] ?? 0, size.width, part.height(size.width));
        if (at === 0) area.height = Math.min(area.height, size.height);
        // A part that a set height has no room for is left out whole.
        if (area.y + area.height > size.height + 0.5) return [];
        return group(
          area,
          mapSurfaces(part.draw(area), area, theme, () => []),
        );
      });
      return [cardSurface(size, theme), ...nodes];
    },
  };
}
