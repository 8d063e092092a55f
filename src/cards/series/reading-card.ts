import type { Control } from '@/entities/actions';
import { paletteColor } from '@/entities/palette';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode } from '@/scene/nodes';
import { group, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Card, CardContext, GridOptions } from '../card';
import { placed } from '../parts/block';
import { controlArea } from '../parts/control';
import { cardSurface } from '../parts/surface';
import { figure } from './figure';

export interface ReadingCardParts {
  name: string;
  icon?: string;
  value: string;
  unit?: string;
  /** Along the bottom edge. */
  graph?(area: Rect): SceneNode[];
  body: Control | undefined;
}

export const READING_GRID: GridOptions = { columns: 6, rows: 2, min_columns: 6, min_rows: 2 };

const INSET = 17;
const GRAPH_TOP = 80;

/** A name, an icon and one large value: the face of the sensor and statistic cards. */
export function readingCard({ theme }: CardContext, parts: ReadingCardParts): Card {
  const graphHeight = (width: number): number => (parts.graph ? width / 5 : 0);
  return {
    grid: READING_GRID,
    masonrySize: parts.graph ? 5 : 2,
    height: (width) => 96 + graphHeight(width),
    draw(size) {
      const { width, height } = size;
      const inner = Math.max(1, width - 2 * INSET);
      const value = figure(theme, { value: parts.value, unit: parts.unit, size: 28 }, inner);
      const graphTop = Math.max(GRAPH_TOP, height - 2 * graphHeight(width));
      const nameArea = rect(INSET, 9, Math.max(1, inner - (parts.icon ? 28 : 0)), 40);
      const iconColor = paletteColor(theme, 'state-icon') ?? theme.secondaryText;
      const graph = parts.graph?.(rect(0, graphTop, width, height - graphTop));
      return [
        cardSurface(size, theme),
        text(nameArea, parts.name, { size: 16, weight: 500, color: theme.secondaryText }),
        ...(parts.icon ? [icon(rect(width - INSET - 24, 9, 24, 40), parts.icon, iconColor)] : []),
        placed(value, INSET, graph ? 45 : Math.max(45, height - INSET - value.height)),
        ...(graph ? [group(whole(size), graph, { clip: theme.cardRadius })] : []),
        ...controlArea(whole(size), parts.body, theme.cardRadius),
      ];
    },
  };
}
