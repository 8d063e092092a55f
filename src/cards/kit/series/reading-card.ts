import type { Card, CardContext, GridOptions } from '@/cards/core/card';
import type { Block } from '@/cards/core/row';
import type { Control } from '@/entities/actions';
import { paletteColor } from '@/entities/palette';
import { icon } from '@/scene/icon';
import type { Color } from '@/scene/nodes';
import { rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import { controlArea } from '../actions/control';
import { iconEmblem } from '../cell/emblem';
import type { Visual } from '../cell/gist';
import { gistShape } from '../cell/gist-shape';
import { placed } from '../layout/block';
import { CARD_INSET } from '../layout/block-card';
import { cardSurface } from '../layout/surface';
import { figure } from './figure';

export interface ReadingCardParts {
  name: string;
  icon?: string;
  iconColor?: Color;
  value: string;
  unit?: string;
  /** The two together. */
  text?: string;
  /** Along the bottom edge. */
  footer?(width: number): Block;
  /** In a cell, in place of the footer. */
  visuals?(): Visual[];
  body: Control | undefined;
}

export const READING_GRID: GridOptions = { columns: 6, rows: 2, min_columns: 6, min_rows: 2 };

const VALUE_TOP = 45;
const OWN_HEIGHT = 95.6;

/** A name, an icon and one large value. */
export function readingCard({ theme }: CardContext, parts: ReadingCardParts): Card {
  const iconColor = parts.iconColor ?? paletteColor(theme, 'state-icon') ?? theme.secondaryText;
  const { name, value: shown, unit, text: words = [shown, unit].filter(Boolean).join(' '), body } = parts;
  return {
    grid: READING_GRID,
    masonrySize: parts.footer ? 5 : 2,
    height: (width) => OWN_HEIGHT + (parts.footer?.(width).height ?? 0),
    draw(size) {
      const { width, height } = size;
      const inner = Math.max(1, width - 2 * CARD_INSET);
      const value = figure(theme, { value: parts.value, unit: parts.unit, size: 28 }, inner);
      const nameArea = rect(CARD_INSET, 9, Math.max(1, inner - (parts.icon ? 28 : 0)), 40);
      const footer = parts.footer?.(width);
      return [
        cardSurface(size, theme),
        ...controlArea(whole(size), parts.body, theme.cardRadius),
        ...(footer ? [placed(footer, 0, height - footer.height)] : []),
        text(nameArea, parts.name, { size: 16, minSize: 14, weight: 500, color: theme.secondaryText }),
        ...(parts.icon ? [icon(rect(width - CARD_INSET - 24, 9, 24, 40), parts.icon, iconColor)] : []),
        placed(
          value,
          CARD_INSET,
          footer ? VALUE_TOP : Math.max(VALUE_TOP, height - CARD_INSET - value.height),
        ),
      ];
    },
    forCell: () =>
      gistShape(theme, {
        name,
        emblem: parts.icon ? iconEmblem(theme, { icon: parts.icon, color: iconColor }) : undefined,
        ...(/\p{Nd}/u.test(shown) ? { figure: { value: shown, unit, text: words } } : { state: words }),
        visuals: parts.visuals?.(),
        body,
      }),
  };
}
