import type { CardContext } from '@/cards/core/card';
import type { Block } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import { badgeColor } from '@/cards/kit/entities/state-badge';
import { linesOf, stacked } from '@/cards/kit/layout/block';
import type { Control } from '@/entities/actions';
import { entityIcon } from '@/entities/icon';
import type { EntityState } from '@/home-assistant/entity';
import { clamp, sumBy } from '@/libraries/es-toolkit';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, inset, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';

/** An icon, a value or both, above a name. */
export interface Cell {
  icon?: string;
  color?: Color;
  value?: string;
  name?: string;
  /** In columns. */
  span?: number;
  control?: Control;
}

const LINES = { icon: 28, value: 22, name: 16 };
const LEAST_HEIGHT = 48;
const LEAST_WIDTH = 52;
const PADDING = 6;

const heightOf = (cell: Cell): number =>
  sumBy(['icon', 'value', 'name'] as const, (part) => (cell[part] ? LINES[part] : 0));

/** An entity's icon in the colour of its state, which fades while a tap is unconfirmed. */
export function entitySymbol(
  context: CardContext,
  entity: EntityState,
  ownIcon?: string,
): Pick<Cell, 'icon' | 'color'> {
  const color = badgeColor(context, entity, 'state');
  return {
    icon: entityIcon(context, entity, ownIcon),
    color: context.home.isPending(entity.entityId) ? faded(color, 0.6) : color,
  };
}

/** Rows of at most `across` columns, and of fewer where a finger would not fit. */
export function cellGrid(
  theme: Theme,
  cells: Cell[],
  width: number,
  across: number,
  leastWidth: number = LEAST_WIDTH,
): Block {
  const count = clamp(Math.floor(width / leastWidth), 1, Math.max(1, Math.floor(across)));
  const sized = cells.map((cell) => ({ cell, width: (width / count) * clamp(cell.span ?? 1, 1, count) }));
  return stacked(
    linesOf(sized, width, 0).map((line) => {
      const height = Math.max(LEAST_HEIGHT, ...line.map(({ cell }) => heightOf(cell) + 2 * PADDING));
      const nodes = line.flatMap((each, at) => {
        const left = sumBy(line.slice(0, at), (before) => before.width);
        return drawCell(theme, each.cell, rect(left, 0, each.width, height));
      });
      return { width, height, nodes };
    }),
  );
}

/** A cell that acts lies on a ground, which tells it from one that only informs. */
function drawCell(theme: Theme, cell: Cell, area: Rect): SceneNode[] {
  const { control, color = theme.text } = cell;
  const inner = inset(area, Math.min(4, area.width / 4), 0);
  const top = (area.height - heightOf(cell)) / 2;
  const valueTop = top + (cell.icon ? LINES.icon : 0);
  const nameTop = valueTop + (cell.value ? LINES.value : 0);
  const line = (y: number, height: number): Rect => ({ ...inner, y, height });
  const style = { align: 'center', minSize: 11 } as const;
  return [
    control?.tap.kind === 'call' && box(inset(area, 2), { fill: theme.control, radius: 12 }),
    cell.icon && icon(line(top, LINES.icon), cell.icon, color, 24),
    cell.value &&
      text(line(valueTop, LINES.value), cell.value, { ...style, size: 15, weight: 500, color: theme.text }),
    cell.name &&
      text(line(nameTop, LINES.name), cell.name, { ...style, size: 12, color: theme.secondaryText }),
    ...controlArea(area, control, 12),
  ].filter((node) => typeof node === 'object');
}
