import type { Control } from '@/entities/actions';
import { paletteColor } from '@/entities/palette';
import { icon } from '@/scene/icon';
import { rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Card, CardContext, GridOptions } from '../card';
import { placed, type Block } from '../parts/block';
import { controlArea } from '../parts/control';
import { cardSurface } from '../parts/surface';
import { figure } from './figure';

export interface ReadingCardParts {
  name: string;
  icon?: string;
  value: string;
  unit?: string;
  /** Along the bottom edge. */
  footer?(width: number): Block;
  body: Control | undefined;
}

export const READING_GRID: GridOptions = { columns: 6, rows: 2, min_columns: 6, min_rows: 2 };

const INSET = 17;

/** A name, an icon and one large value. */
export function readingCard({ theme }: CardContext, parts: ReadingCardParts): Card {
  return {
    grid: READING_GRID,
    masonrySize: parts.footer ? 5 : 2,
    height: (width) => 96 + (parts.footer?.(width).height ?? 0),
    draw(size) {
      const { width, height } = size;
      const inner = Math.max(1, width - 2 * INSET);
      const value = figure(theme, { value: parts.value, unit: parts.unit, size: 28 }, inner);
      const nameArea = rect(INSET, 9, Math.max(1, inner - (parts.icon ? 28 : 0)), 40);
      const iconColor = paletteColor(theme, 'state-icon') ?? theme.secondaryText;
      const footer = parts.footer?.(width);
      return [
        cardSurface(size, theme),
        text(nameArea, parts.name, { size: 16, weight: 500, color: theme.secondaryText }),
        ...(parts.icon ? [icon(rect(width - INSET - 24, 9, 24, 40), parts.icon, iconColor)] : []),
        placed(value, INSET, footer ? 45 : Math.max(45, height - INSET - value.height)),
        ...controlArea(whole(size), parts.body, theme.cardRadius),
        ...(footer ? [placed(footer, 0, height - footer.height)] : []),
      ];
    },
  };
}
